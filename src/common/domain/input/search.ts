import type {Day} from '../time';
import {readDate, readInCentury, withWesternDigits, writeDate} from './typed';

/** Letters that Unicode does not take apart into a plain letter and a mark. */
const PLAIN: Record<string, string> = {ı: 'i', ß: 'ss', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', æ: 'ae', œ: 'oe'};

const fold = (text: string): string =>
  withWesternDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(/[ıßøłđðþæœ]/g, letter => PLAIN[letter] ?? letter);

const umlautsSpelledOut = (text: string): string => text.normalize('NFD').replace(/([aou])\u0308/gi, '$1e');

/** A test for texts that hold every typed word, whatever the accents, case and punctuation. */
export function searchFor(typed: string): (...texts: (string | null)[]) => boolean {
  const words = typed.split(/\s+/).map(word => [fold(word), fold(umlautsSpelledOut(word))]);
  return (...texts) => {
    const spellings = texts.flatMap(text => (text ? [fold(text), fold(umlautsSpelledOut(text))] : [])).join(' ');
    return words.every(forms => forms.some(form => spellings.includes(form)));
  };
}

const spellingsOf = (name: string): string[] =>
  [name, umlautsSpelledOut(name)].map(text =>
    text
      .split(/[\s,-]+/)
      .map(fold)
      .filter(Boolean)
      .sort()
      .join(' '),
  );

/** Whether a name may be that of the patient who has these: "Müller, Jürgen" and "juergen mueller". */
export function isPersonNamed(...names: string[]): (name: string) => boolean {
  const known = names.flatMap(spellingsOf);
  return name => spellingsOf(name).some(spelling => spelling !== '' && known.includes(spelling));
}

export const isSamePerson = (one: string, other: string): boolean => isPersonNamed(one)(other);

/** A number that was saved with its country code is also found as people there dial it. */
const asDialled = (phone: string | null): string | null => phone?.replace(/^\D*(?:\+|00)\s*4[139]\D*0?/, '0') ?? null;

interface Patient {
  number?: string;
  name: string;
  phone: string | null;
  birthDate: Day | null;
}

function daysMeantBy(typed: string): Day[] {
  const {value, doubt} = readDate(typed);
  if (value) return [value];
  return doubt === 'short_year' ? [19, 20].flatMap(century => readInCentury(typed, century) ?? []) : [];
}

/** How the desk finds anyone: by ticket number, name, phone, or a date of birth in any form that its field takes. */
export function searchForPatient(typed: string): (patient: Patient) => boolean {
  const withDatesInFull = [typed, ...typed.split(/\s+/)].flatMap(part =>
    daysMeantBy(part).map(day => typed.replace(part, writeDate(day))),
  );
  const readings = [...new Set([typed, ...withDatesInFull])].map(searchFor);
  return ({number, name, phone, birthDate}) =>
    readings.some(matches => matches(number ?? null, name, phone, asDialled(phone), birthDate && writeDate(birthDate)));
}
