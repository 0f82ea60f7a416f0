import fc from 'fast-check';
import {expect, test} from 'vitest';
import {searchFor} from '#common/domain/input/search';
import {readNumber} from '#common/domain/input/typed';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {readNumberAnswer} from '#common/domain/requests/formFields';
import {SignInCode} from './accounts';
import {BirthDateInput, DayInput, Email, Phone, TimeInput} from './fields';

const parsed = schema => (typed: string) => schema.safeParse(typed).data;
const DATE = /^([1-9]|1\d|2[0-8])\.([1-9]|1[0-2])\.19\d\d$/;

const READERS: [string, RegExp, (typed: string) => unknown][] = [
  ['a phone number', /^(\+49 |0)1\d\d \d{7}$/, parsed(Phone)],
  ['a date of birth', DATE, parsed(BirthDateInput)],
  ['a day', DATE, parsed(DayInput)],
  ['a time', /^1?\d:[0-5]\d$/, parsed(TimeInput)],
  ['a sign-in code', /^\d{4} ?\d{4}$/, parsed(SignInCode)],
  ['a mail address', /^nur\d{1,4}@example\.org$/, parsed(Email)],
  ["a practice's code", /^[A-H2-9]{6}$/, readPracticeCode],
  ['minutes', /^[1-9]\d?( min)?$/, readNumber],
  ["a form's number", /^[1-9]\d?([.,]\d)?( kg)?$/, typed => readNumberAnswer(typed, 'kg').value],
  ['a search', /^(0171|392|14\.03|1948)$/, typed => searchFor(typed)('0171 3920001', '14.03.1948')],
];

/** Western, Arabic-Indic and Persian. */
const ZEROS = [0x30, 0x660, 0x6f0];

test.each(READERS)('%s reads the same in any digits', (_, form, read) =>
  fc.assert(
    fc.property(fc.stringMatching(form), fc.infiniteStream(fc.constantFrom(...ZEROS)), (western, zeros) => {
      const typed = western.replace(/\d/g, digit => String.fromCharCode(zeros.next().value + Number(digit)));
      expect(read(western)).toBeTruthy();
      expect(read(typed)).toEqual(read(western));
    }),
    {seed: 2027},
  ),
);
