import type {PublicQueue, Queue} from '#common/contract/queues';
import {waitMinutes} from '#common/domain/queue/estimate';
import {iso, isoOrNull} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {pauseEnd} from './queues';
import type {QueueToday} from './queueToday';
import {forecastLongQueues, loadToday} from './today';

function publicQueue(scope: Scope, today: QueueToday): PublicQueue {
  const {queue, opening, length} = today;
  const open = queue.access === 'walk_in' && opening.closedReason === null;
  const {newcomer} = today.forecast;
  const etaMinutes = today.etaMinutes(length);
  return {
    id: queue.id,
    name: queue.name,
    access: queue.access,
    open,
    length,
    closedReason: opening.closedReason,
    opensAt: isoOrNull(opening.opensAt),
    hasHours: queue.hours.length > 0,
    withinHours: opening.withinHours,
    startsAt: isoOrNull(opening.startsAt),
    pausedUntil: isoOrNull(pauseEnd(queue, scope.now)),
    calling: today.calling,
    etaMinutes,
    waitMinutes: waitMinutes(etaMinutes, newcomer, scope.now),
    likelyAt: open ? iso(newcomer.likely) : null,
    latestAt: open ? iso(newcomer.latest) : null,
    vague: newcomer.vague,
  };
}

export async function publicQueues(scope: Scope): Promise<PublicQueue[]> {
  await forecastLongQueues(scope);
  const {queues} = await loadToday(scope);
  return queues.filter(({queue}) => queue.access !== 'internal').map(today => publicQueue(scope, today));
}

export const staffQueue = (scope: Scope, today: QueueToday): Queue => ({
  ...today.queue,
  ...publicQueue(scope, today),
  open: today.queue.open && today.opening.closedReason !== 'day_closed',
  lastRoomId: today.lastRoomId,
});
