import bidiFactory from 'bidi-js';
import {expect, test} from 'vitest';
import {readFromTheRight, withFiguresInOrder} from './direction';

const bidi = bidiFactory();
const fromLeftToRight = (text: string) => bidi.getReorderedString(text, bidi.getEmbeddingLevels(text));

test.each([
  '116 117',
  '+49 40 123456',
  '+49 (0)40 123-456',
  '040 / 123 456',
  '(040) 123 456',
  '8:00–12:00',
  '10–60',
  '1948-03-14',
])('%s stays in order among Arabic words', figures => {
  expect(fromLeftToRight(`رقم ${figures} هنا`)).not.toContain(figures);
  expect(fromLeftToRight(withFiguresInOrder(`رقم ${figures} هنا`))).toContain(figures);
});

test.each([
  'A-012',
  'Hauptstraße 12, 20095 Hamburg',
  '09:30',
  'https://praxis-1-2.example:8080/12/34',
  '6(1)(b)',
  'غرفة 2',
  '',
])('%j needs no marks', text => expect(withFiguresInOrder(readFromTheRight(text))).toBe(text));

test('an Arabic sentence that begins with a Latin name begins at the right', () =>
  expect(fromLeftToRight(readFromTheRight('Anna هنا'))).toMatch(/ Anna\u200f$/));
