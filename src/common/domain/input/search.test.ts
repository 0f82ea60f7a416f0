import fc from 'fast-check';
import {expect, test} from 'vitest';
import {searchFor} from './search';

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

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), text => searchFor(text)(text)),
    {seed: 1},
  );
});
