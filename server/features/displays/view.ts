import type {DisplayView} from '../../../src/common/contract/displays';
import {isActive, isWaiting} from '../../../src/common/domain/queue/states';
import {iso, isoOrNull} from '../../../src/common/domain/time';
import {settingsView} from '../../core/practiceSettings';
import type {Scope} from '../../core/scope';
import type {Services} from '../../core/services';
import {pauseEnd} from '../queues/queues';
import {loadToday, roomNameOf} from '../tickets/today';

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
      name: queue.name,
      length: waiting.length,
      next: waiting.slice(0, NEXT_NUMBERS).map(({number}) => number),
      pausedUntil: isoOrNull(pauseEnd(queue, scope.now)),
    })),
  };
}
