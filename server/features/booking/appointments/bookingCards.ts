import {awaitedUntil, endOf} from '#common/domain/booking/booking';
import {isAdvice} from '#common/domain/queue/waitAdvice';
import {dayOf, iso, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {addCard, type FormerPlace} from '#server/features/notify';
import type {BookingRow} from './tables';

type CardRow = Row<'cards'>;

/** A form card's `refId` is the form, not the booking. One that 1.0 stored names no booking, but expires at its end. */
async function cardsOf(scope: Scope, booking: BookingRow): Promise<CardRow[]> {
  const ofDevice = booking.deviceRef ? await scope.rowsWhere('cards', 'deviceRef', booking.deviceRef) : [];
  const forms = ofDevice
    .filter(({type, trigger}) => type === 'form' && trigger?.startsWith('slot_'))
    .filter(card => {
      const bookingId = scope.open(card, 'content')?.bookingId;
      return bookingId ? bookingId === booking.id : card.expiresAt === endOf(booking);
    });
  return [...(await scope.rowsWhere('cards', 'refId', booking.id)), ...forms];
}

export async function removeCards(
  scope: Scope,
  booking: BookingRow,
  which: (card: CardRow) => boolean = () => true,
): Promise<void> {
  const ids = (await cardsOf(scope, booking)).filter(which).map(({id}) => id);
  if (ids.length > 0) await scope.delete('cards').where('id', 'in', ids).execute();
}

/** Reminders follow the booking to its new time. News of the old time goes, as does the reminder for another day. */
export async function moveCards(scope: Scope, before: BookingRow, after: BookingRow): Promise<void> {
  const {timeZone} = scope.practice;
  const otherDay = dayOf(before.start, timeZone) !== dayOf(after.start, timeZone);
  await removeCards(
    scope,
    before,
    ({type, kind, trigger}) =>
      (type === 'booking' && kind !== 'message') || isAdvice(kind) || (otherDay && trigger === 'slot_tomorrow'),
  );
  await retimeCards(scope, before, after);
}

/** A booking's cards name its start, and live until its end. */
export async function retimeCards(scope: Scope, before: BookingRow, after: BookingRow): Promise<void> {
  for (const card of await cardsOf(scope, before)) {
    if (card.kind === 'earlier_slot') continue;
    const content = scope.seal(card.id, 'content', {...scope.open(card, 'content'), at: iso(after.start)});
    await scope.updateRow('cards', card.id, {content, expiresAt: endOf(after)});
  }
}

export async function tellPatient(
  scope: Scope,
  booking: BookingRow,
  kind: 'cancelled' | 'moved' | 'earlier_slot',
  details: {at?: Instant; expiresAt?: Instant; movedFrom?: FormerPlace} = {},
): Promise<void> {
  const {deviceRef, id: refId} = booking;
  const {at = booking.start, expiresAt = awaitedUntil(booking), movedFrom} = details;
  if (expiresAt <= scope.now) return;
  await addCard(scope, {type: 'booking', kind, deviceRef, refId, content: {at: iso(at), movedFrom}, expiresAt});
}
