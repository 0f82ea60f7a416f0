import type {CardReader} from '#server/features/notify';
import {isDoctorAbsent} from './absentTime';
import {announcedSlot, earlierOffers} from './earlierSlots';
import {findBooking} from './queries';

/** A card about a booking names its person, since one device may hold a whole family's. */
export const readBookingCard: CardReader = async (scope, card) => {
  const isAboutBooking = card.type === 'booking' || card.trigger?.startsWith('slot_');
  const id = card.type === 'form' ? card.bookingId : card.refId;
  const booking = isAboutBooking && id ? await findBooking(scope, id) : undefined;
  if (!booking) return card;
  const named = {...card, person: scope.open(booking, 'name')};
  // In an answer, `bookingId` marks the advice to leave.
  if (card.type === 'form') return {...named, bookingId: undefined};
  // Nobody is reminded to come to a doctor who is away.
  if (card.type === 'reminder' && (await isDoctorAbsent(scope, booking))) return undefined;
  if (card.kind === 'moved') {
    const queues = await scope.allRows('queues');
    const text = queues.length > 1 ? queues.find(({id}) => id === booking.queueId)?.name : undefined;
    return {...named, text, preset: card.movedFrom?.start === booking.start ? 'same_time' : undefined};
  }
  if (card.kind !== 'earlier_slot') return named;
  const offers = await earlierOffers(scope, booking);
  const announced = await announcedSlot(scope, booking);
  const offer = offers.find(({id}) => id === announced?.id) ?? offers[0];
  return offer && {...named, at: offer.start};
};
