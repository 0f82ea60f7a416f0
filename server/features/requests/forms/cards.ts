import {bareName} from '#common/domain/input/sameName';
import type {Scope} from '#server/db/scope';
import {findBooking} from '#server/features/booking';
import type {CardReader} from '#server/features/notify';
import {publishedForm} from './forms';

/** An invitation carries the form's present title. */
export const readFormCard: CardReader = async (scope, card) => {
  if (card.type !== 'form' || !card.refId) return card;
  const form = await publishedForm(scope, card.refId);
  return form && {...card, text: form.title};
};

/**
 * A form that was sent settles the invitations of one person, so a family's others stay. Where the name is nobody's,
 * that is the person of the newest, which is the one on screen.
 */
export async function withdrawInvitations(
  scope: Scope,
  deviceRef: string,
  formId: string,
  patientName: string,
): Promise<void> {
  const cards = (await scope.rowsWhere('cards', 'deviceRef', deviceRef)).filter(({refId}) => refId === formId);
  const invitations: {id: string; person?: string}[] = [];
  for (const card of cards.sort((a, b) => b.rev - a.rev || (a.id < b.id ? 1 : -1))) {
    const bookingId = scope.open(card, 'content')?.bookingId;
    const booking = bookingId ? await findBooking(scope, bookingId) : undefined;
    invitations.push({id: card.id, person: booking && bareName(scope.open(booking, 'name'))});
  }
  const typed = bareName(patientName);
  const persons = invitations.flatMap(({person}) => person ?? []);
  const settled = persons.includes(typed) ? typed : (persons.find(person => person.includes(typed)) ?? persons[0]);
  const ids = invitations.filter(({person = settled}) => person === settled).map(({id}) => id);
  if (ids.length > 0) await scope.delete('cards').where('id', 'in', ids).execute();
}
