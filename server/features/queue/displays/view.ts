import type {DisplayView} from '#common/contract/displays';
import {isActive, isWaiting} from '#common/domain/queue/states';
import {iso, isoOrNull} from '#common/domain/time';
import {settingsView} from '#server/core/practiceSettings';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {pauseEnd} from '../today/queues';
import {loadToday, roomNameOf} from '../today/today';

const NEXT_NUMBERS = 12;

export async function displayView(scope: Scope, services: Services): Promise<DisplayView> {
  const today = await loadToday(scope);
  const {tickets, queues, lastCalls} = today;
  return {
    practice: settingsView(scope, services),
    calls: tickets
      .filter(ticket => isActive(ticket) && !isWaiting(ticket))
      .sort((a, b) => Number(a.callRev) - Number(b.callRev))
      .map(({number, callRev, lastCalledAt, roomId, state}) => ({
        key: `${number}/${callRev}`,
        number,
        roomName: roomNameOf(today, roomId),
        calledAt: iso(Number(lastCalledAt)),
        over: state === 'in_room' || (roomId !== null && lastCalls.get(roomId)?.number !== number),
      })),
    lastCallAt: isoOrNull(Math.max(0, ...tickets.map(({lastCalledAt}) => lastCalledAt ?? 0)) || null),
    queues: queues.map(({queue, waiting}) => ({
      id: queue.id,
      name: queue.access === 'internal' ? null : queue.name,
      length: waiting.length,
      next: waiting.slice(0, NEXT_NUMBERS).map(({number}) => number),
      pausedUntil: isoOrNull(pauseEnd(queue, scope.now)),
    })),
  };
}
