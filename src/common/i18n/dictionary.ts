// Looking a sentence up. An i18n library would do no more for us, and costs the first page 12 kB.
import {isolated, isolatedIfArabic, readFromTheRight, type Direction} from '#common/domain/direction';
import {intoRoom} from '#common/domain/intoRoom';
import type {Country} from '#common/domain/practice/countries';
import type {Values} from './words';

export type Dictionary = ReadonlyMap<string, string>;

export const flatWords = (words: object, above = ''): [key: string, text: string][] =>
  Object.entries(words as Record<string, string | object>).flatMap(([key, value]) =>
    typeof value === 'string' ? [[above + key, value]] : flatWords(value, `${above}${key}.`),
  );

/** A name, code or number keeps its own order, and the words around it keep theirs. A range counts as one value. */
const withValuesIsolated = (text: string): string =>
  readFromTheRight(text.replace(/\{\{\w+}}(?:–\{\{\w+}})?/g, isolated));

/** Swiss German writes ss for ß. Done on our own words, before any name is filled in. */
export const dictionaryOf = (
  bundles: (object | undefined)[],
  country: Country,
  direction: Direction = 'ltr',
): Dictionary =>
  new Map(
    bundles
      .flatMap(words => flatWords(words ?? {}))
      .map(([key, text]) => [key, country === 'CH' ? text.replace(/ß/g, 'ss') : text] as const)
      .map(([key, text]) => [key, direction === 'rtl' ? withValuesIsolated(text) : text]),
  );

/** `count`, or else `minutes`, chooses among the forms of a plural. German writes `{{room|into}}` for "ins Labor". */
export function sentence(
  dictionary: Dictionary,
  plurals: Intl.PluralRules,
  key: string,
  values: Values,
  direction: Direction = 'ltr',
): string | undefined {
  const count = values.count ?? values.minutes;
  const plural =
    typeof count === 'number'
      ? (dictionary.get(`${key}_${plurals.select(count)}`) ?? dictionary.get(`${key}_other`))
      : undefined;
  return (plural ?? dictionary.get(key))?.replace(/\{\{(\w+)(\|into)?}}/g, (_, name: string, into?: string) => {
    const value = String(values[name] ?? '');
    if (into) return intoRoom(value);
    return direction === 'ltr' ? isolatedIfArabic(value) : value;
  });
}
