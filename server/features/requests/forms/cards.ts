import {bareName} from '#common/domain/input/sameName';
import type {Scope} from '#server/db/scope';
import {findBooking} from '#server/features/booking';
import {storedCards, type CardReader, type OpenCard} from '#server/features/notify';
import {lookUpTicket} from '#server/features/queue';
import {publishedForm} from './forms';

/** The name on the booking or ticket that an invitation came with. A walk-in's card does not show it. */
async function inviteeOf(scope: Scope, {bookingId, ticketId}: OpenCard): Promise<{name?: string; isShown: boolean}> {
  const booking = bookingId ? await findBooking(scope, bookingId) : undefined;
  if (booking) return {name: bareName(scope.open(booking, 'name')), isShown: true};
  const ticket = ticketId ? await lookUpTicket(scope, ticketId) : undefined;
  if (!ticket) return {isShown: false};
  return {name: bareName(scope.open(ticket, 'patientName')), isShown: ticket.bookedFor !== null};
}

/** An invitation carries the form's present title. */
export const readFormCard: CardReader = async (scope, card) => {
  if (card.type !== 'form' || !card.refId) return card;
  const form = await publishedForm(scope, card.refId);
  const invitee = card.person ? bareName(card.person) : (await inviteeOf(scope, card)).name;
  return form && {...card, text: form.title, invitee};
};

/**
 * A form that was sent settles the invitations of the one person whose name, or part of it, it bears. A family's others
 * stay. Where the name is nobody's, it settles those that name nobody on screen.
 */
export async function withdrawInvitations(
  scope: Scope,
  deviceRef: string,
  formId: string,
  patientName: string,
): Promise<void> {
  const invitations: {id: string; name?: string; isShown: boolean}[] = [];
  for (const card of await storedCards(scope, deviceRef)) {
    if (card.refId === formId) invitations.push({id: card.id, ...(await inviteeOf(scope, card))});
  }
  const typed = bareName(patientName);
  const fitting = [...new Set(invitations.flatMap(({name}) => (name?.includes(typed) ? name : [])))];
  const meant = fitting.length === 1 ? fitting[0] : fitting.find(name => name === typed);
  const ids = invitations.filter(({name = meant, isShown}) => (meant ? name === meant : !isShown)).map(({id}) => id);
  if (ids.length > 0) await scope.delete('cards').where('id', 'in', ids).execute();
}
