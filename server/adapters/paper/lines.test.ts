import {expect, test} from 'vitest';
import {linesOf, paragraphOf, runsOf, sideBySide} from './lines';

const leftToRight = (text: string) => runsOf(paragraphOf(text, 'bold').letters).map(run => run.text);

test('Arabic words run from right to left, their numbers and Latin neighbours from left to right', () => {
  expect(leftToRight('Zoë D’Angelo (2)')).toEqual(['Zoë D’Angelo (2)']);
  expect(leftToRight('نور مراد')).toEqual(['مراد', ' ', 'نور']);
  expect(leftToRight('Dr. نور مراد')).toEqual(['Dr. ', 'مراد', ' ', 'نور']);
  expect(leftToRight('نور (١٢)')).toEqual(['(', '١', '٢', ')', ' ', 'نور']);
});

test('a phone number, and each of several parts, keeps its order beside Arabic', () => {
  expect(leftToRight('هاتفي 0171 3920000')).toEqual(['0171 3920000', ' ', 'هاتفي']);
  expect(leftToRight(sideBySide(['نور', '14.03.1948', 'شكرًا.'])).join('|')).toBe('نور| · |14.03.1948| · |.|شكرًا');
});

test('a line that begins with a Latin word still reads as its Arabic paragraph does', () => {
  const {letters, direction} = paragraphOf('أتناول دواء Aspirin يوميًا.', 'regular');
  const lines = linesOf(letters, line => line.length <= 14, false).map(line => runsOf(line).map(run => run.text));
  expect(direction).toBe('rtl');
  expect(lines).toEqual([
    ['دواء', ' ', 'أتناول'],
    ['.', 'يوميًا', ' ', 'Aspirin'],
  ]);
});

test('lines break after spaces and hyphens, and inside a word only when told to', () => {
  const lines = (text: string, anywhere: boolean) =>
    linesOf(paragraphOf(text, 'regular').letters, line => line.length <= 8, anywhere).map(line =>
      line.map(letter => letter.text).join(''),
    );
  expect(lines('Dr. Anna Müller-Lüdenscheidt', false)).toEqual(['Dr. Anna', 'Müller-', 'Lüdenscheidt']);
  expect(lines('Lüdenscheidt', true)).toEqual(['Lüdensch', 'eidt']);
});
