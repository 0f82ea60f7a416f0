import {parsePhoneNumberFromString} from 'libphonenumber-js/max';
import {cleanFigures} from '#common/domain/input/typed';
import type {Country} from '#common/domain/practice/countries';
import type {Scope} from '#server/db/scope';
import {invalidInput} from './refusal';

export interface PhoneNumber {
  /** `+491713920001`. */
  e164: string;
  /** It can get an SMS. */
  isMobile: boolean;
  /** `DE`. */
  country?: string;
}

/** A number as people type it, dialled from the practice's country. Null where no line can have it. */
export function readPhone(typed: string, country: Country): PhoneNumber | null {
  const figures = cleanFigures(typed).replace(/^\((\+\d+)\)/, '$1');
  const number = parsePhoneNumberFromString(figures, {defaultCountry: country, extract: false});
  if (!number?.isPossible()) return null;
  const type = number.getType();
  return {e164: number.number, country: number.country, isMobile: type === 'MOBILE' || type === 'FIXED_LINE_OR_MOBILE'};
}

/** The contract checks only the characters: the numbering plans are too large for a patient's first page. */
export function refuseImpossiblePhone({practice}: Scope, phone: string | null | undefined): void {
  if (phone && !readPhone(phone, practice.country)) throw invalidInput({phone: {code: 'invalid_phone'}});
}
