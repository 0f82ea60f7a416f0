import {isPersonNamed, isSamePerson} from '../input/search';
import {LIMITS} from '../limits';
import type {Day} from '../time';

/** A patient as the practice software names them. */
export interface SentPerson {
  firstName: string | null;
  /** "von", "de la". */
  namePrefix: string | null;
  lastName: string | null;
  birthDate: Day | null;
}

const joined = (...parts: (string | null | undefined)[]): string => parts.filter(Boolean).join(' ');

export const fullName = ({firstName, namePrefix, lastName}: SentPerson): string =>
  joined(firstName, namePrefix, lastName);

/** For a ticket or booking. A name that is too long for them loses its further first names, and then its end. */
export function shortName({firstName, namePrefix, lastName}: SentPerson): string {
  const whole = joined(firstName, namePrefix, lastName);
  const name = [...whole].length <= LIMITS.name ? whole : joined(firstName?.split(' ')[0], namePrefix, lastName);
  return [...name].slice(0, LIMITS.name).join('').trim();
}

/** `same_name` where a date of birth is missing, and `similar` where it agrees and only a part of the name does. */
export type Likeness = 'same' | 'same_name' | 'similar' | 'other';

export function likenessTo(sent: SentPerson): (record: {name: string; birthDate: Day | null}) => Likeness {
  const {firstName, lastName, birthDate} = sent;
  const isNamed = isPersonNamed(fullName(sent), joined(firstName, lastName), shortName(sent));
  return record => {
    const hasSameName = isNamed(record.name);
    if (!birthDate || !record.birthDate) return hasSameName ? 'same_name' : 'other';
    if (birthDate !== record.birthDate) return 'other';
    if (hasSameName) return 'same';
    const wordsOf = (name: string): string[] => name.split(/[\s,-]+/);
    const sentWords = wordsOf(joined(firstName, lastName));
    return wordsOf(record.name).some(word => sentWords.some(other => isSamePerson(word, other))) ? 'similar' : 'other';
  };
}

export const likenessOf = (sent: SentPerson, record: {name: string; birthDate: Day | null}): Likeness =>
  likenessTo(sent)(record);
