import {findBooking} from '#server/features/booking';
import type {CardReader} from '#server/features/notify';
import {kindOfTicket} from './recipients';

/** A reminder names the referral only where the visit's kind, as it is now, needs one. */
export const readReminderCard: CardReader = async (scope, card) => {
  const {kind: wording, refId, ticketId} = card;
  if (wording !== 'insurance_card_and_referral' || !refId) return card;
  const kind = ticketId ? await kindOfTicket(scope, ticketId) : (await findBooking(scope, refId))?.kind;
  return kind?.needsReferral === false ? {...card, kind: 'insurance_card'} : card;
};
