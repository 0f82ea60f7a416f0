import {linkProblems} from '#common/contract/links';
import {BIRTH_DATE_TRIES} from '#common/domain/practice/personalLink';
import type {Day} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Contact} from '#server/features/notify';

export const triesLeft = ({wrongDates}: Contact): number => BIRTH_DATE_TRIES - wrongDates.length;

/** A ticket shows neither name nor reason, and whoever was just told to leave should not have to type. */
export const asksBirthDate = ({kind, birthDate}: Contact): boolean => kind !== 'ticket' && birthDate !== null;

/**
 * Returns the refusal instead of throwing it, which would roll the count back.
 * The same wrong date counts once, so a second press costs nothing.
 */
export async function tryBirthDate(scope: Scope, contact: Contact, tried: Day): Promise<Refusal | undefined> {
  if (triesLeft(contact) <= 0) return new Refusal(linkProblems.link_locked);
  if (tried === contact.birthDate) return undefined;
  const wrongDates = [...new Set([...contact.wrongDates, tried])];
  await scope.updateRow('contacts', contact.id, {wrongDates: scope.seal(contact.id, 'wrongDates', wrongDates)});
  const left = triesLeft({...contact, wrongDates});
  return new Refusal(linkProblems[left > 0 ? 'birth_date_wrong' : 'link_locked'], {details: {triesLeft: left}});
}
