import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isSamePerson, searchFor, searchForPatient} from './search';

test.each([
  ['yilmaz', 'Ayşe Yılmaz'],
  ['YILMAZ ayse', 'Ayşe Yılmaz'],
  ['ismail', 'İsmail Öz'],
  ['weiss dangelo', "Zoë D'Angelo-Weiß"],
  ['d’angelo', "Zoë D'Angelo-Weiß"],
  ['коваленко', 'Олена Коваленко'],
  ['mueller', 'Jürgen Müller'],
  ['muller', 'Jürgen Müller'],
  ['Müller', 'Juergen Mueller'],
  ['<kind>', 'Mia & Ben <Kind>'],
  ['lukasz', 'Łukasz'],
  ['040123', '040 / 123 456'],
])('%s finds %s', (typed, text) => expect(searchFor(typed)(null, text)).toBe(true));

test('every word must be found, and none may straddle two texts', () => {
  expect(searchFor('ayse meier')('Ayşe Yılmaz')).toBe(false);
  expect(searchFor('07ay')('A07', 'Ayşe')).toBe(false);
  expect(searchFor('a07 ay')('A07', 'Ayşe')).toBe(true);
});

test('a number with its country code is found as it is dialled', () => {
  expect(searchForPatient('0171 392')({name: 'Eva', phone: '(+49) 171 3920001', birthDate: null})).toBe(true);
});

test.each(['04.03.1948', '4.3.1948', '4.3.48', '04.03.48', '1948-03-04', '4. März 1948', 'roth 4.3.48', '04.03.'])(
  '%s finds the patient who was born that day',
  typed => {
    const finds = (birthDate: string) => searchForPatient(typed)({name: 'Eva Roth', phone: null, birthDate});
    expect(['1948-03-04', '1948-03-14'].map(finds)).toEqual([true, false]);
  },
);

test.each([
  ['Müller, Jürgen', 'juergen mueller', true],
  ['Ayşe Yılmaz', 'YILMAZ Ayse', true],
  ['Anna Meyer-Roth', 'Anna Meyer Roth', true],
  ['Anna Roth', 'Hanna Roth', false],
  ['Anna Roth', 'Roth', false],
  ['?', '!', false],
])('%s and %s may be one patient: %s', (one, other, same) => expect(isSamePerson(one, other)).toBe(same));

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => searchFor(text)(text)),
    {seed: 1},
  );
});
