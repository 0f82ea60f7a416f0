import {statisticsRoutes} from '#common/contract/statistics';
import {staffLanguageFor} from '#common/domain/languages';
import {countByHour, summarise, totalsByHour} from '#common/domain/queue/statistics';
import {addDays, queueDayOf, type Day} from '#common/domain/time';
import {implement, type Feature} from '#server/core/feature';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import {openDays} from '../arrival/queueDays';
import {findQueue, listQueues} from '../today/queues';
import {csvOf, type CountedDay} from './csv';
import {countErasedTickets, countVisitsElsewhere} from './erasedCounts';

type QueueDayCounts = CountedDay & {queueId: string};

interface Period {
  from: Day;
  until: Day;
  /** Undefined for all queues. */
  queueId?: string;
}

async function periodOf(scope: Scope, {days, queueId}: {days: number; queueId?: string}): Promise<Period> {
  const until = queueDayOf(scope.now, scope.practice.timeZone);
  if (queueId !== undefined) await findQueue(scope, queueId);
  return {from: addDays(until, 1 - days), until, queueId};
}

const within = ({from, queueId}: Period, counted: QueueDayCounts[]): QueueDayCounts[] =>
  counted.filter(row => row.day >= from && (queueId === undefined || row.queueId === queueId));

const DAYS_AT_ONCE = 14;

/** A few days at a time, so that two years keep nobody waiting. */
async function* storedCounts(scope: Scope, period: Period): AsyncGenerator<QueueDayCounts[]> {
  for (let from = period.from; from <= period.until; from = addDays(from, DAYS_AT_ONCE)) {
    const read = (table: 'queueDays' | 'erasedCounts'): Promise<QueueDayCounts[]> =>
      scope
        .from(table)
        .select(['queueId', 'queueName', 'day', 'hours'])
        .where('day', '>=', from)
        .where('day', '<', addDays(from, DAYS_AT_ONCE))
        .execute();
    yield within(period, [...(await read('queueDays')), ...(await read('erasedCounts'))]);
  }
}

/** Days that are not over are counted afresh from their tickets, so an undo corrects them. */
async function openCounts(scope: Scope, period: Period): Promise<QueueDayCounts[]> {
  const counted = (await openDays(scope)).map(({queue, day, tickets}) => ({
    queueId: queue.id,
    queueName: queue.name,
    day,
    hours: countByHour(tickets, scope.practice.timeZone),
  }));
  return within(period, counted);
}

/** One row for all that share a key. */
function merged(counted: QueueDayCounts[], keyOf: (row: QueueDayCounts) => string): QueueDayCounts[] {
  const rows = new Map<string, QueueDayCounts>();
  for (const row of counted) {
    const earlier = rows.get(keyOf(row));
    rows.set(keyOf(row), earlier ? {...earlier, hours: totalsByHour([...earlier.hours, ...row.hours])} : row);
  }
  return [...rows.values()];
}

/** An open screen is rebuilt at each change of a ticket, which must not read a year's rows again. */
const storedByDay = cached(async (scope, from: Day, until: Day, queueId?: string) => {
  const days: QueueDayCounts[] = [];
  for await (const counted of storedCounts(scope, {from, until, queueId}))
    days.push(...merged(counted, ({day}) => day));
  return days;
});

export const statistics: Feature = {
  endpoints: implement(statisticsRoutes, {
    async summary({scope, query}) {
      const period = await periodOf(scope, query);
      const stored = await storedByDay(scope, period.from, period.until, period.queueId);
      return summarise([...stored, ...(await openCounts(scope, period))], period.from, period.until);
    },
    async csv({scope, query, language}) {
      const period = await periodOf(scope, query);
      const names = new Map((await listQueues(scope)).map(({id, name}) => [id, name]));
      const all: QueueDayCounts[] = [];
      for await (const stored of storedCounts(scope, period)) all.push(...stored);
      all.push(...(await openCounts(scope, period)));
      await scope.letOthersIn();
      const counted = merged(all, ({day, queueId}) => `${day}/${queueId}`)
        .map(row => ({...row, queueName: names.get(row.queueId) ?? row.queueName}))
        .sort((a, b) => a.day.localeCompare(b.day) || a.queueName.localeCompare(b.queueName));
      const bytes = await csvOf(counted, staffLanguageFor(language), () => scope.letOthersIn());
      return {bytes, name: `statistics_${period.from}_${period.until}.csv`};
    },
  }),
  listeners: {
    tickets_erasing: (scope, {ticketIds}) => countErasedTickets(scope, ticketIds),
    queue_deleting: (scope, {queueId}) => countVisitsElsewhere(scope, queueId),
  },
};
