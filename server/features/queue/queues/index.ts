import {queueRoutes, type Queue} from '#common/contract/queues';
import {byId, implement, type Feature} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {staffQueue} from '../today/queueViews';
import {forecastLongQueues, loadQueueToday, loadToday} from '../today/today';
import {addQueue, changeQueue, removeQueue, setAllHours} from './settings';

const viewOf = async (scope: Scope, id: string): Promise<Queue> => staffQueue(scope, await loadQueueToday(scope, id));

async function viewsOf(scope: Scope): Promise<Queue[]> {
  await forecastLongQueues(scope);
  return (await loadToday(scope)).queues.map(today => staffQueue(scope, today));
}

export const queues: Feature = {
  endpoints: implement(queueRoutes, {
    list: async ({scope}) => ({items: await viewsOf(scope)}),
    add: async ({scope, body}) => viewOf(scope, await addQueue(scope, body)),
    change: {
      current: byId(viewOf),
      async run({scope, params, body}) {
        const undoId = await changeQueue(scope, params.id, body);
        return {...(await viewOf(scope, params.id)), undoId};
      },
    },
    setAllHours: {
      current: async ({scope}) => ({
        queues: Object.fromEntries((await viewsOf(scope)).map(queue => [queue.id, queue])),
      }),
      async run({scope, body}) {
        await setAllHours(scope, body);
        return {items: await viewsOf(scope)};
      },
    },
    remove: {current: byId(viewOf), run: byId(removeQueue)},
  }),
  listeners: {practice_created: scope => addQueue(scope, {name: 'Sprechstunde'})},
};
