import {expect, test} from 'vitest';
import {linesOf, runsOf} from './lines';
import {lettersOf} from './typefaces';

const leftToRight = (text: string) => runsOf(lettersOf(text, 'bold')).map(run => run.text);

test('Arabic words run from right to left, their numbers and Latin neighbours from left to right', () => {
  expect(leftToRight('Zoë D’Angelo (2)')).toEqual(['Zoë D’Angelo (2)']);
  expect(leftToRight('نور مراد')).toEqual(['مراد', ' ', 'نور']);
  expect(leftToRight('Dr. نور مراد')).toEqual(['Dr. ', 'مراد', ' ', 'نور']);
  expect(leftToRight('نور (١٢)')).toEqual(['(', '١', '٢', ')', ' ', 'نور']);
});

test('lines break after spaces and hyphens, and inside a word only when told to', () => {
  const lines = (text: string, anywhere: boolean) =>
    linesOf(lettersOf(text, 'regular'), line => line.length <= 8, anywhere).map(line =>
      line.map(letter => letter.text).join(''),
    );
  expect(lines('Dr. Anna Müller-Lüdenscheidt', false)).toEqual(['Dr. Anna', 'Müller-', 'Lüdenscheidt']);
  expect(lines('Lüdenscheidt', true)).toEqual(['Lüdensch', 'eidt']);
});
