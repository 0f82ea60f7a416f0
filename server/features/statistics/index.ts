import {statisticsRoutes} from '../../../src/common/contract/statistics';
import {staffLanguageFor} from '../../../src/common/domain/languages';
import {countByHour, summarise} from '../../../src/common/domain/statistics';
import {addDays, queueDayOf, type Day} from '../../../src/common/domain/time';
import {implement, type Feature} from '../../core/feature';
import type {Scope} from '../../core/scope';
import {openDays} from '../arrival/queueDays';
import {findQueue, listQueues} from '../queues/queues';
import {csvOf, type CountedDay} from './csv';

interface Period {
  from: Day;
  until: Day;
  counted: CountedDay[];
}

/** Days that are not over are counted afresh from their tickets, so an undo corrects them. */
async function periodOf(scope: Scope, {days, queueId}: {days: number; queueId?: string}): Promise<Period> {
  const {timeZone} = scope.practice;
  const until = queueDayOf(scope.now, timeZone);
  const from = addDays(until, 1 - days);
  const only = queueId === undefined ? undefined : await findQueue(scope, queueId);
  const names = new Map((await listQueues(scope)).map(({id, name}) => [id, name]));

  const kept = await scope
    .from('queueDays')
    .select(['queueId', 'queueName', 'day', 'hours'])
    .where('day', '>=', from)
    .execute();
  const open = (await openDays(scope)).map(({queue, day, tickets}) => ({
    queueId: queue.id,
    queueName: queue.name,
    day,
    hours: countByHour(tickets, timeZone),
  }));
  const counted = [...kept, ...open]
    .filter(row => row.day >= from && (!only || row.queueId === only.id))
    .map(row => ({...row, queueName: names.get(row.queueId) ?? row.queueName}))
    .sort((a, b) => a.day.localeCompare(b.day) || a.queueName.localeCompare(b.queueName));
  return {from, until, counted};
}

export const statistics: Feature = {
  endpoints: implement(statisticsRoutes, {
    async summary({scope, query}) {
      const {counted, from, until} = await periodOf(scope, query);
      return summarise(counted, from, until);
    },
    async csv({scope, query, language}) {
      const {counted, from, until} = await periodOf(scope, query);
      return {bytes: csvOf(counted, staffLanguageFor(language)), name: `statistics_${from}_${until}.csv`};
    },
  }),
};
