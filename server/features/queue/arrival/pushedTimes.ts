// A card follows the forecast, but its push stays on a locked phone as it was sent. The card stores that time.
import {wouldLeaveTooSoon} from '#common/domain/queue/leaveAlert';
import type {Scope} from '#server/db/scope';
import {addCard, cardsOfKind, type OpenCard} from '#server/features/notify';
import {readTicketCard} from './ticketCards';

/** With the time that holds now. */
export async function cardsToPushAgain(scope: Scope): Promise<OpenCard[]> {
  const cards = [];
  for (const pushed of await cardsOfKind(scope, 'leave_later')) {
    await scope.letOthersIn();
    const card = await readTicketCard(scope, pushed);
    if (!card) continue;
    // One without a time promised to tell when to leave, which ends once nobody is being called.
    const misleads = pushed.at
      ? wouldLeaveTooSoon(Date.parse(pushed.at), card.at ? Date.parse(card.at) : null, scope.now)
      : card.preset === 'hold' && !pushed.sentOnHold;
    if (misleads) cards.push(card);
  }
  return cards;
}

export async function pushAgain(scope: Scope): Promise<void> {
  for (const {id, deviceRef, refId, ticketId, at, preset, bookingId, expiresAt} of await cardsToPushAgain(scope)) {
    await scope.delete('cards').where('id', '=', id).execute();
    const about = {deviceRef, refId: refId ?? undefined, ticketId: ticketId ?? undefined, expiresAt};
    const content = {at, bookingId, sentOnHold: preset === 'hold'};
    await addCard(scope, {...about, type: 'notice', kind: 'leave_later', content});
  }
}
