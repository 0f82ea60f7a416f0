import type {Board} from '#common/contract/desk';
import type {BoardTicket, StaffTicket, Ticket, TicketForecast} from '#common/contract/tickets';
import type {Forecast} from '#common/domain/forecast';
import {cannotBeHereYet, departure} from '#common/domain/forecast/arrival';
import {LIMITS} from '#common/domain/limits';
import {waitMinutes} from '#common/domain/queue/estimate';
import {isActive, isWaiting, UNANSWERED_CALL_MINUTES} from '#common/domain/queue/states';
import {iso, isoOrNull, MINUTE, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {reachOfTicket} from '#server/features/notify';
import {alertStepOf, isDelayed} from '../today/advice';
import {awaitsRing, awaitsRingAboutDelay} from '../today/callers';
import {pauseEnd} from '../today/queues';
import {staffQueue} from '../today/queueViews';
import {listRooms} from '../today/rooms';
import {routeForPatient, routeForStaff} from '../today/route';
import type {TicketRow} from '../today/rows';
import {
  forecastLongQueues,
  findTicket,
  loadToday,
  loadTodayAtDesk,
  queueIn,
  roomNameOf,
  type Today,
  type TodayAtDesk,
} from '../today/today';

type Shared = Omit<Pick<Ticket, keyof Ticket & keyof BoardTicket>, 'roomName'>;
type Place = Omit<StaffTicket, Exclude<keyof BoardTicket, 'alertedAt'>>;

const sharedFields = (row: TicketRow): Shared => ({
  id: row.id,
  queueId: row.queueId,
  number: row.number,
  state: row.state,
  endReason: row.endReason,
  persons: row.persons,
  presence: row.presence,
  arrived: row.presence === 'here',
  travelMinutes: row.travelMinutes,
  alertedAt: isoOrNull(row.alertedAt),
  wantsFetching: row.wantsFetching,
  passedOver: isWaiting(row) && row.passedOver,
  bookedFor: isoOrNull(row.bookedFor),
  createdAt: iso(row.createdAt),
  calledAt: isoOrNull(row.calledAt),
  lastCalledAt: isoOrNull(row.lastCalledAt),
  callSeen: row.callRev !== null && row.callRev === row.seenCallRev,
  doneAt: isoOrNull(row.doneAt),
  expiresAt: iso(row.expiresAt),
});

const forecastView = (
  {earliest, likely, latest, vague, reason}: Forecast,
  leaveAt: Instant | null,
): TicketForecast => ({
  earliest: iso(earliest),
  likely: iso(likely),
  latest: iso(latest),
  vague,
  leaveAt: isoOrNull(leaveAt),
  reason: reason && ('until' in reason ? {...reason, until: iso(reason.until)} : reason),
});

function placeOf(today: Today, scope: Scope, row: TicketRow): Place {
  const queue = queueIn(today, row.queueId);
  const ahead = queue.aheadOf(row.id);
  const forecast = isWaiting(row) ? queue.forecast.tickets.get(row.id) : undefined;
  const etaMinutes = queue.etaMinutes(ahead);
  // The job that withdraws an alert is a moment behind, and nobody may read "Leave now" meanwhile.
  const alertedAt = alertStepOf(queue, row, scope.now) === 'withdraw' ? null : row.alertedAt;
  return {
    alertedAt: isoOrNull(alertedAt),
    ahead,
    etaMinutes,
    waitMinutes: forecast ? waitMinutes(etaMinutes, forecast, scope.now) : etaMinutes,
    forecast: forecast
      ? forecastView(
          forecast,
          departure(forecast.departAt, alertedAt === row.alertedAt ? row : {...row, alertedAt}).leaveAt,
        )
      : null,
    rev: scope.rev,
  };
}

export function patientTicket(today: Today, scope: Scope, row: TicketRow): Ticket {
  const queueToday = queueIn(today, row.queueId);
  const {queue, opening, waiting} = queueToday;
  // Someone who still waits after closing time is not waiting for tomorrow, nor is an appointment for the opening.
  const waitsForOpening = opening.startsAt !== null && opening.startsAt <= (row.bookedFor ?? row.dayEndsAt - 1);
  return {
    roomName: roomNameOf(today, row.roomId),
    queueName: queue.name,
    calling: queueToday.calls(row),
    pausedUntil: isoOrNull(pauseEnd(queue, scope.now)),
    startsAt: isoOrNull(waitsForOpening ? opening.startsAt : null),
    delayed: isDelayed(queueToday, row, scope.now),
    canLetOneAhead: isWaiting(row) && waiting.at(-1)?.id !== row.id,
    ...routeForPatient(today.queues, row),
    ...sharedFields(row),
    ...placeOf(today, scope, row),
  };
}

export function boardTicket(today: TodayAtDesk, scope: Scope, row: TicketRow): BoardTicket {
  const {language, roomId, urgent} = row;
  const {claimSecret, reason = null, ...details} = scope.open(row, 'details');
  const {hasPush, textChannel, told} = today.reachOf(row, details.phone);
  const onDevice = hasPush ? 'push' : 'screen';
  // A mail or SMS that is about to leave saves the ring. Should its first try fail, the desk is asked at once.
  const isBeingTold = told.state === 'pending';
  const reach = row.deviceRef ? onDevice : details.phone ? 'phone' : 'none';
  const waiting = isWaiting(row);
  const called = row.state === 'called';
  const notRung = awaitsRing(scope, row);
  return {
    patientName: scope.open(row, 'patientName'),
    claimToken: claimSecret && isActive(row) && !row.deviceRef ? `${row.number}-${claimSecret}` : null,
    language,
    roomId,
    urgent,
    reason,
    roomName: roomNameOf(today, row.roomId),
    reach,
    textChannel,
    told,
    cannotBeHereYet: waiting && cannotBeHereYet({awaitsRing: notRung, ...row}, scope.now),
    ringNow: notRung && !isBeingTold && (called || row.alertedAt !== null),
    ringAboutDelay: !isBeingTold && awaitsRingAboutDelay(scope, row),
    unanswered: called && scope.now - Number(row.lastCalledAt) >= UNANSWERED_CALL_MINUTES * MINUTE,
    overtaken: called && row.roomId !== null && today.lastCalls.get(row.roomId)?.id !== row.id,
    ...sharedFields(row),
    ...routeForStaff(today.queues, row),
    ...details,
  };
}

export const staffTicket = (today: TodayAtDesk, scope: Scope, row: TicketRow): StaffTicket => ({
  ...boardTicket(today, scope, row),
  ...placeOf(today, scope, row),
});

export const patientView = async (scope: Scope, id: string): Promise<Ticket> =>
  patientTicket(await loadToday(scope), scope, await findTicket(scope, id));

export async function staffView(scope: Scope, id: string): Promise<StaffTicket> {
  const row = await findTicket(scope, id);
  return staffTicket({reachOf: await reachOfTicket(scope, row), ...(await loadToday(scope))}, scope, row);
}

export async function boardView(scope: Scope): Promise<Board> {
  await forecastLongQueues(scope);
  const today = await loadTodayAtDesk(scope);
  const rowOf = (row: TicketRow): BoardTicket => boardTicket(today, scope, row);
  const waiting = new Map<string, BoardTicket[]>();
  for (const queue of today.queues) waiting.set(queue.queue.id, await scope.mapInTurns(queue.waiting, rowOf));
  return {
    day: today.day,
    rooms: await listRooms(scope),
    queues: today.queues.map(queue => ({
      ...staffQueue(scope, queue),
      called: queue.tickets
        .filter(row => isActive(row) && !isWaiting(row))
        .sort((a, b) => Number(a.calledAt) - Number(b.calledAt))
        .map(rowOf),
      waiting: waiting.get(queue.queue.id) ?? [],
    })),
  };
}

export async function finishedView(scope: Scope): Promise<BoardTicket[]> {
  const today = await loadTodayAtDesk(scope);
  return today.tickets
    .filter(row => !isActive(row))
    .sort((a, b) => Number(b.doneAt) - Number(a.doneAt))
    .slice(0, LIMITS.finishedListed)
    .map(row => boardTicket(today, scope, row));
}
