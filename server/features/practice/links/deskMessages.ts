import {deskMessageRoutes} from '#common/contract/contacts';
import {awaitedUntil} from '#common/domain/booking/booking';
import {HOUR, iso} from '#common/domain/time';
import {implement} from '#server/core/feature';
import {reachableBooking} from '#server/features/booking';
import {addCard} from '#server/features/notify';

/** A card and no chat message, since a chat belongs to one device and a caller has none. */
export const deskMessageEndpoints = implement(deskMessageRoutes, {
  async list({scope, caller, params}) {
    const {id} = await reachableBooking(scope, caller, params.id);
    const cards = scope.from('cards').selectAll().where('refId', '=', id).where('kind', '=', 'message');
    const items = (await cards.orderBy('rev').execute()).map(card => ({
      id: card.id,
      text: scope.open(card, 'content')?.text ?? '',
      sentAt: iso(card.createdAt),
      expiresAt: iso(card.expiresAt),
    }));
    return {items};
  },
  async send({scope, caller, params, body}) {
    const booking = await reachableBooking(scope, caller, params.id);
    // The desk may also write to someone who is late or did not come, and who needs time to open it.
    const expiresAt = awaitedUntil(booking) > scope.now + HOUR ? awaitedUntil(booking) : booking.expiresAt;
    const {deviceRef, id: refId} = booking;
    await addCard(scope, {type: 'booking', kind: 'message', deviceRef, refId, content: body, expiresAt});
  },
});
