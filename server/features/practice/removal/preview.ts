import type {FromSource} from '#common/contract/sources';
import type {Scope} from '#server/db/scope';
import {newcomersAt, rushAround} from '#server/features/identity';
import {devicesOf, gather, type Gathered, type Sender} from './gather';

type Kind = 'tickets' | 'bookings' | 'chats' | 'requests';
type Named = {deviceRef: string | null; name: string}[];

/** Staff may not read a request before it is delivered, so that has no name. */
async function namesIn(scope: Scope, {tickets, bookings, threads, requests}: Gathered): Promise<Record<Kind, Named>> {
  const chats: Named = [];
  for (const {deviceRef, namingMessageId} of threads) {
    const naming = await scope.findRow('messages', namingMessageId ?? '');
    chats.push({deviceRef, name: (naming && scope.open(naming, 'patientName')) ?? ''});
  }
  return {
    tickets: tickets.map(row => ({deviceRef: row.deviceRef, name: scope.open(row, 'patientName')})),
    bookings: bookings.map(row => ({deviceRef: row.deviceRef, name: scope.open(row, 'name')})),
    chats,
    requests: requests.map(row => ({
      deviceRef: row.deviceRef,
      name: row.deliverAt <= scope.now ? scope.open(row, 'content').patientName : '',
    })),
  };
}

async function previewRush(scope: Scope, sender: Sender, sourceRef: string): Promise<FromSource['alongside']> {
  const [own] = sender.deviceRefs;
  const rush = rushAround(await newcomersAt(scope, sourceRef), own);
  const gathered = await gather(scope, {...sender, deviceRefs: [own, ...rush.map(({deviceRef}) => deviceRef)]});
  const named = Object.values(await namesIn(scope, gathered)).flat();
  return rush.flatMap(({id, deviceRef}) => {
    const names = [...new Set(named.filter(one => one.deviceRef === deviceRef).map(({name}) => name))];
    return names.length > 0 ? [{id, names}] : [];
  });
}

export async function preview(scope: Scope, sender: Sender): Promise<FromSource> {
  const gathered = await gather(scope, sender);
  const delivered = gathered.requests.filter(({deliverAt}) => deliverAt <= scope.now);
  const named = await namesIn(scope, {...gathered, requests: delivered});
  const names = (kind: Kind): string[] => named[kind].map(({name}) => name);
  return {
    tickets: names('tickets'),
    bookings: names('bookings'),
    chats: names('chats'),
    requests: names('requests'),
    held: gathered.requests.length - delivered.length,
    devices: devicesOf(sender, gathered).length,
    byAddress: sender.sourceRefs.length > 0,
    alongside: sender.ownSourceRef ? await previewRush(scope, sender, sender.ownSourceRef) : null,
  };
}
