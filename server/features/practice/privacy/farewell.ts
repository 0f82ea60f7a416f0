import {isUnfinished} from '#common/domain/requests/status';
import type {Scope} from '#server/db/scope';
import {bookingPages} from '#server/features/booking';
import {contactOf, leaveLastMessage, screenPath, smsNumberOf} from '#server/features/notify';

/** Appointments first, and the earliest of them, since each patient is told once. */
async function awaited(scope: Scope): Promise<{id: string; start?: number}[]> {
  const booked: {id: string; start: number}[] = [];
  for await (const page of bookingPages(scope, 0)) {
    for (const {id, start, excusedUntil} of page)
      if (Math.max(start, excusedUntil ?? 0) > scope.now) booked.push({id, start});
  }
  const waiting = await scope.rowsWhere('tickets', 'state', 'waiting');
  const requests = await scope.from('requests').select(['id', 'kind', 'state', 'read']).execute();
  return [...booked, ...[...waiting, ...requests.filter(isUnfinished)].map(({id}) => ({id}))];
}

/** Before a practice is deleted: leaves a message for everybody with a booking, a place or an open request who can be reached. */
export async function sayFarewell(scope: Scope): Promise<void> {
  const told = new Set<string>();
  for (const {id, start} of await awaited(scope)) {
    await scope.letOthersIn();
    const contact = await contactOf(scope, id);
    if (!contact) continue;
    // What was stopped for one record tells nobody, so it must not stand in for another record's message.
    const addresses = contact.stopped ? [] : [smsNumberOf(scope, contact.phone) ?? [], contact.email ?? []].flat();
    const ways = [...contact.deviceRefs, ...addresses];
    if (ways.every(way => told.has(way))) continue;
    for (const way of ways) told.add(way);
    // A tap opens the practice's home, where the device says what has gone.
    const push = {type: start ? 'booking' : 'notice', path: screenPath(scope)} as const;
    const due = await leaveLastMessage(scope, {...contact, topic: 'practice_deleted', start, push});
    if (due) scope.enqueue(due);
  }
}
