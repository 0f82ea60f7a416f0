// Remove and block: all that one prankster has sent goes in one step, and one undo brings it back.
import {sourceRoutes} from '#common/contract/sources';
import {endOf} from '#common/domain/booking/booking';
import {RETENTION} from '#common/domain/time';
import {implement, type Feature} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {freeTimeOf} from '#server/features/booking';
import {block, newcomersAt, pauseNewcomers} from '#server/features/identity';
import {addCard} from '#server/features/notify';
import {removeWithBlock} from '#server/features/queue';
import {devicesOf, gather, senderOf, type Gathered, type Sender} from './gather';
import {preview} from './preview';
import {removeRecords, restoreRecords, type ToRemove} from './removedRecords';

interface Removal {
  count: number;
  undoId: string | null;
}

/** A real patient may share the prankster's address, and must not come to an appointment that is gone. */
async function tellDevices(scope: Scope, {bookings, threads, requests}: Gathered): Promise<void> {
  for (const deviceRef of new Set([...bookings, ...threads, ...requests].map(row => row.deviceRef))) {
    const ends = bookings.filter(booking => booking.deviceRef === deviceRef).map(endOf);
    const expiresAt = Math.max(scope.now + RETENTION, ...ends);
    await addCard(scope, {type: 'notice', kind: 'all_removed', deviceRef, expiresAt});
  }
}

async function remove(scope: Scope, sender: Sender, pausedRef?: string): Promise<Removal> {
  const gathered = await gather(scope, sender);
  const {tickets, bookings, threads, requests} = gathered;
  const blockId = await block(scope, [...devicesOf(sender, gathered), ...sender.sourceRefs]);
  if (pausedRef) await pauseNewcomers(scope, blockId, pausedRef);
  const undoId = await removeWithBlock(scope, tickets, blockId);

  const records: ToRemove[] = [
    ...bookings.map(({id}) => ({table: 'bookings' as const, id})),
    ...requests.map(({id}) => ({table: 'requests' as const, id})),
    ...threads.map(({id}) => ({table: 'threads' as const, id})),
  ];
  for (const thread of threads) {
    const messages = await scope.from('messages').select('id').where('threadId', '=', thread.id).execute();
    records.push(...messages.map(({id}) => ({table: 'messages' as const, id})));
  }
  await removeRecords(scope, blockId, records);
  for (const booking of bookings) await freeTimeOf(scope, booking);
  if (bookings.length > 0) await scope.emit({type: 'removed'});
  await tellDevices(scope, gathered);
  return {count: tickets.length + bookings.length + threads.length + requests.length, undoId};
}

async function removeRush(scope: Scope, sender: Sender, sourceRef: string, ids: readonly string[]): Promise<Removal> {
  const ticked = (await newcomersAt(scope, sourceRef)).filter(({id}) => ids.includes(id));
  return remove(scope, {...sender, deviceRefs: [...sender.deviceRefs, ...ticked.map(one => one.deviceRef)]}, sourceRef);
}

export const removal: Feature = {
  endpoints: implement(sourceRoutes, {
    preview: async ({scope, caller, params}) => preview(scope, await senderOf(scope, caller, params.id)),
    async remove({scope, caller, params, body}) {
      const sender = await senderOf(scope, caller, params.id);
      if (body.alongside && sender.ownSourceRef) return removeRush(scope, sender, sender.ownSourceRef, body.alongside);
      return remove(scope, body.onlyDevice ? {...sender, sourceRefs: []} : sender);
    },
  }),
  listeners: {
    async block_lifted(scope, {blockId}) {
      for (const deviceRef of await restoreRecords(scope, blockId)) {
        await scope.delete('cards').where('deviceRef', '=', deviceRef).where('kind', '=', 'all_removed').execute();
      }
    },
  },
};
