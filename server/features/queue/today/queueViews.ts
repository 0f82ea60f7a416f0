import type {PublicQueue, Queue} from '#common/contract/queues';
import {waitMinutes} from '#common/domain/queue/estimate';
import {combinedHours, type OpeningTime} from '#common/domain/queue/hours';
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

const listedQueues = async (scope: Scope): Promise<QueueToday[]> =>
  (await loadToday(scope)).queues.filter(({queue}) => queue.access !== 'internal');

export async function publicQueues(scope: Scope): Promise<PublicQueue[]> {
  await forecastLongQueues(scope);
  return (await listedQueues(scope)).map(today => publicQueue(scope, today));
}

export const publicHours = async (scope: Scope): Promise<OpeningTime[]> =>
  combinedHours((await listedQueues(scope)).flatMap(({queue}) => queue.hours));

export const staffQueue = (scope: Scope, today: QueueToday): Queue => ({
  ...today.queue,
  ...publicQueue(scope, today),
  open: today.queue.open && today.opening.closedReason !== 'day_closed',
  lastRoomId: today.lastRoomId,
});
