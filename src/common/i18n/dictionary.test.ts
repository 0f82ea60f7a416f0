import bidiFactory from 'bidi-js';
import {expect, test} from 'vitest';
import {dictionaryOf, sentence} from './dictionary';

const WORDS = {
  greeting: 'Grüße an {{name}}',
  call: 'Bitte {{room|into}}',
  due: '{{name}}: {{time}} Uhr',
  queue: {
    days_one: '{{count}} день',
    days_few: '{{count}} дні',
    days_many: '{{count}} днів',
    days_other: '{{count}} дня',
  },
};
const say = (key, values, country = 'DE') =>
  sentence(dictionaryOf([WORDS, undefined], country), new Intl.PluralRules('uk'), key, values);

test('the count chooses the plural form', () => {
  expect([21, 3, 0].map(count => say('queue.days', {count}))).toEqual(['21 день', '3 дні', '0 днів']);
  expect(say('greeting', {count: 2, name: 'Ben'})).toBe('Grüße an Ben');
});

test('a room gets the preposition that its name needs', () => {
  expect(['Raum 2', 'Labor'].map(room => say('call', {room}))).toEqual(['Bitte in Raum 2', 'Bitte ins Labor']);
});

test('what is filled in stays as it was typed', () => {
  expect(say('greeting', {name: '$& {{name}} <Weiß>'}, 'CH')).toBe('Grüsse an $& {{name}} <Weiß>');
});

test('an Arabic name neither turns a German sentence round nor takes its figures along', () => {
  const bidi = bidiFactory();
  const text = say('due', {name: 'ليلى', time: '09:30'});
  expect(bidi.getReorderedString(text, bidi.getEmbeddingLevels(text)).replace(/\p{Cf}/gu, '')).toBe('ىليل: 09:30 Uhr');
  // A browser goes by the first letter or mark, isolated or not.
  expect(text[0]).toBe('\u200e');
});

test('an unknown key has no sentence', () => expect(say('queue', {})).toBeUndefined());

test('from the right, each value keeps its own order, and a Latin name does not turn the sentence round', () => {
  const words = {call: 'اتصل على {{number}}', open: '{{name}} من {{from}}–{{until}}'};
  const arabic = (key, values) =>
    sentence(dictionaryOf([words], 'DE', 'rtl'), new Intl.PluralRules('ar'), key, values, 'rtl');
  expect(arabic('call', {number: '116 117'})).toBe('اتصل على \u2068116 117\u2069');
  expect(arabic('open', {name: 'Dr. Alt', from: '8:00', until: '12:00'})).toBe(
    '\u200f\u2068Dr. Alt\u2069 من \u20688:00–12:00\u2069',
  );
});
