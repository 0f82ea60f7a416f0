import {randomUUID} from 'node:crypto';
import {learnFromDay} from '#common/domain/forecast';
import {queueDaySpan} from '#common/domain/queue/opening';
import {countByHour} from '#common/domain/queue/statistics';
import {MINUTE, type Day} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {absentSpans} from '#server/features/booking';
import {forEachPractice} from '#server/jobs/eachPractice';
import {throttled} from '#server/db/throttled';
import {historyOf, queueDayExpiry} from '../today/history';
import {listQueues, type QueueRow} from '../today/queues';
import {blockedOn} from '../today/queueToday';
import {asOf, storedTickets, type TicketRow} from '../today/rows';
import {calendarFrom} from '../today/today';
import {byVisit, plannedMinutesIn, withPlan} from '../today/visits';

export interface OpenDay {
  queue: QueueRow;
  day: Day;
  tickets: TicketRow[];
}

/**
 * The day's end also ends the calls that nobody closed. Whoever was in the practice is taken to have gone in;
 * the call of anybody else stays unanswered.
 */
function asItHappened(ticket: TicketRow): TicketRow {
  if (ticket.endReason !== 'day_ended' || ticket.calledAt === null) return ticket;
  return {...ticket, state: ticket.presence === 'here' ? 'in_room' : 'called', doneAt: null};
}

type Which = (ticket: TicketRow) => boolean;

/** The days that still exist only as tickets, the earliest first. */
export async function openDays(scope: Scope, isMeant?: Which): Promise<OpenDay[]> {
  // Forked, since rows that have expired would mark the result as out of date.
  const expired = await scope.fork().fetchInTurns('tickets', scope.expired('tickets'), some => some.selectAll());
  return openDaysAmong(scope, [...expired, ...(await storedTickets(scope))], isMeant);
}

async function openDaysAmong(scope: Scope, rows: TicketRow[], isMeant: Which = () => true): Promise<OpenDay[]> {
  const days = [...new Set(rows.map(({day}) => day))].sort();
  if (days.length === 0) return [];
  const kept = await scope.from('queueDays').select(['queueId', 'day']).where('day', 'in', days).execute();
  const all = asOf(scope.now, rows).filter(isMeant).map(asItHappened).flatMap(byVisit);
  const queues = await listQueues(scope);
  return days
    .flatMap(day =>
      queues.map(queue => ({queue, day, tickets: all.filter(row => row.queueId === queue.id && row.day === day)})),
    )
    .filter(
      ({queue, day, tickets}) => tickets.length > 0 && !kept.some(row => row.queueId === queue.id && row.day === day),
    );
}

async function keep(scope: Scope, {queue, day, tickets}: OpenDay): Promise<void> {
  await scope.letOthersIn();
  const {timeZone} = scope.practice;
  const {from, until} = queueDaySpan(day, timeZone);
  const lesson = learnFromDay({
    now: Math.min(scope.now, until),
    dayStartsAt: from,
    avgMinutes: queue.avgMinutes,
    doctors: queue.doctors,
    tickets: withPlan(tickets, await plannedMinutesIn(scope, queue.id, day)),
    blocked: blockedOn(day, queue, {...(await calendarFrom(scope, day)), absent: await absentSpans(scope, queue.id)}),
    history: await historyOf(scope, queue.id, day),
  });
  await scope.insertRow('queueDays', {
    id: randomUUID(),
    queueId: queue.id,
    queueName: queue.name,
    day,
    lesson: lesson && JSON.stringify(lesson),
    hours: JSON.stringify(countByHour(tickets, timeZone)),
    expiresAt: queueDayExpiry(until),
  });
}

const isFinished = ({practice, now}: Scope, {day}: OpenDay): boolean =>
  queueDaySpan(day, practice.timeZone).until <= now;

async function keepFinishedDays(scope: Scope): Promise<void> {
  for (const open of await openDays(scope)) if (isFinished(scope, open)) await keep(scope, open);
}

/** The sweep takes a few tickets at a time, whose days are nearly always stored by then. */
export async function keepDaysOfExpiring(scope: Scope, ids: readonly string[]): Promise<void> {
  const open = await openDaysAmong(scope, await scope.expiredAmong('tickets', ids).selectAll().execute());
  if (open.some(day => isFinished(scope, day))) await keepFinishedDays(scope);
}

/** Its tickets are about to go with it, today's too. */
export async function keepDaysOfQueue(scope: Scope, queueId: string): Promise<void> {
  for (const open of await openDays(scope)) if (open.queue.id === queueId) await keep(scope, open);
}

/** Stores each finished day's sums soon after it ends. The sweep would do so too late for the morning's first forecast. */
export const keepDays: Job = {
  name: 'keepDays',
  every: MINUTE,
  async run(services) {
    const {database, store, clock} = services;
    // A practice stores all its finished days at once, so it is enough to look at each queue's latest.
    const latest = database.db
      .selectFrom('queues')
      .select(eb => [
        'id',
        'practiceId',
        eb
          .selectFrom('tickets')
          .select('day')
          .whereRef('queueId', '=', 'queues.id')
          .where('dayEndsAt', '<=', clock())
          .orderBy('dayEndsAt', 'desc')
          .limit(1)
          .as('day'),
      ]);
    const due = await database.db
      .selectFrom(latest.as('latest'))
      .select('latest.practiceId')
      .distinct()
      .where('latest.day', 'is not', null)
      // As a join, PostgreSQL may read every practice's days.
      .where(
        eb =>
          eb
            .selectFrom('queueDays')
            .select('id')
            .whereRef('queueId', '=', 'latest.id')
            .whereRef('queueDays.day', '=', 'latest.day')
            .limit(1),
        'is',
        null,
      )
      .execute();
    const ids = due.map(({practiceId}) => practiceId);
    await forEachPractice(services, 'keepDays', ids, id =>
      throttled(database, () => store.write(id, keepFinishedDays)),
    );
  },
};
