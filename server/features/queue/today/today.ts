import {dueForOthers} from '#common/domain/forecast/bookings';
import {LOOK_AHEAD_DAYS, queueDaySpan, type Calendar} from '#common/domain/queue/opening';
import {isActive} from '#common/domain/queue/states';
import {addDays, queueDayOf, type Day} from '#common/domain/time';
import {found} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {absentSpans, bookingsDue, closedDaysOf} from '#server/features/booking';
import {reachOfTickets, type ReachOfTicket} from '#server/features/notify';
import {historyOf} from './history';
import {listQueues} from './queues';
import {QueueToday} from './queueToday';
import {roomRows} from './rooms';
import {returningTo} from './route';
import {asOf, storedTickets, type TicketRow} from './rows';
import {byVisit, plannedMinutesIn, withEarlierCalls} from './visits';

/** A practice's queues as they stand. */
export interface Today {
  day: Day;
  queues: QueueToday[];
  /** Today's, in every state, queue by queue. */
  tickets: TicketRow[];
  /** Yesterday's too. */
  byId: Map<string, TicketRow>;
  roomNames: Map<string, string>;
  /** The ticket of the latest call into each room. */
  lastCalls: Map<string, TicketRow>;
}

/** With what only staff's views need. */
export interface TodayAtDesk extends Today {
  reachOf: ReachOfTicket;
}

/** For the hours from `day` on. */
export const calendarFrom = cached(async (scope, day: Day): Promise<Calendar> => {
  const {timeZone} = scope.practice;
  return {timeZone, closedDays: await closedDaysOf(scope.practice, day, addDays(day, LOOK_AHEAD_DAYS + 1))};
});

async function computeToday(scope: Scope): Promise<Today> {
  const {now, practice} = scope;
  const day = queueDayOf(now, practice.timeZone);
  const rows = asOf(now, await storedTickets(scope));
  const queueRows = await listQueues(scope);
  const roomNames = new Map((await roomRows(scope)).map(({id, name}) => [id, name]));
  const calendar = await calendarFrom(scope, day);
  const bookings = await bookingsDue(scope, day);

  const lastAct = [...rows, ...queueRows].reduce((last, row) => Math.max(last, row.staffActedAt ?? 0), 0);
  const staffActedAt = lastAct >= queueDaySpan(day, practice.timeZone).from ? lastAct : null;
  const calls = rows.filter(({callRev}) => callRev !== null).sort((a, b) => Number(a.callRev) - Number(b.callRev));
  const lastRooms = new Map(
    withEarlierCalls(calls, rows).map(({queueId, roomId}) => [
      queueId,
      roomId && roomNames.has(roomId) ? roomId : null,
    ]),
  );

  const visits = rows.filter(row => row.day === day).flatMap(byVisit);
  const queues: QueueToday[] = [];
  for (const queue of queueRows) {
    const tickets = rows.filter(row => row.queueId === queue.id && row.day === day);
    queues.push(
      new QueueToday(queue, tickets, {
        now,
        day,
        calendar: {...calendar, absent: await absentSpans(scope, queue.id)},
        staffActedAt,
        returning: () => returningTo(queues, queue.id),
        visits: visits.filter(({queueId}) => queueId === queue.id),
        lastRoomId: lastRooms.get(queue.id) ?? null,
        history: await historyOf(scope, queue.id, day),
        bookings: bookings
          .filter(({queueId}) => queueId === queue.id)
          .map(booking => ({dueAt: dueForOthers(booking, now), plannedMinutes: booking.plannedMinutes})),
        plannedMinutes: await plannedMinutesIn(scope, queue.id, day),
      }),
    );
  }
  return {
    day,
    queues,
    tickets: queues.flatMap(({tickets}) => tickets),
    byId: new Map(rows.map(row => [row.id, row])),
    roomNames,
    lastCalls: new Map(calls.flatMap(row => (row.roomId ? [[row.roomId, row]] : []))),
  };
}

export const loadToday = cached(computeToday);

export const loadTodayAtDesk = cached(async (scope): Promise<TodayAtDesk> => ({
  reachOf: await reachOfTickets(scope),
  ...(await loadToday(scope)),
}));

/** The forecast of a longer queue takes milliseconds. */
const LONG_QUEUE = 50;

/** Before a view of all queues: works out the long ones with a pause before and after each. */
export async function forecastLongQueues(scope: Scope): Promise<void> {
  for (const queue of (await loadToday(scope)).queues) {
    if (queue.waiting.length < LONG_QUEUE) continue;
    await scope.letOthersIn();
    if (queue.forecast) await scope.letOthersIn();
  }
}

export const queueIn = ({queues}: Today, queueId: string): QueueToday =>
  found(queues.find(({queue}) => queue.id === queueId));

/** Null is reception, as is a room that has been deleted. */
export const roomNameOf = ({roomNames}: Today, roomId: string | null): string | null =>
  roomNames.get(roomId ?? '') ?? null;

export const loadQueueToday = async (scope: Scope, queueId: string): Promise<QueueToday> =>
  queueIn(await loadToday(scope), queueId);

/** Undefined once it has expired or was erased. */
export const lookUpTicket = async (scope: Scope, id: string): Promise<TicketRow | undefined> =>
  (await loadToday(scope)).byId.get(id);

export const findTicket = async (scope: Scope, id: string): Promise<TicketRow> => found(await lookUpTicket(scope, id));

export const activeTicketOf = (tickets: readonly TicketRow[], deviceRef: string | null): TicketRow | undefined =>
  deviceRef === null ? undefined : tickets.find(ticket => ticket.deviceRef === deviceRef && isActive(ticket));
