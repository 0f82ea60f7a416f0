import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {PATIENT_WORDS} from '#test/support/words';
import {words as de} from './de/staff';
import {words as en} from './en/staff';

const labelsIn = (words: object): string[] =>
  Object.values(words).flatMap(one => (typeof one === 'string' ? one.replace(/ ?\{\{.*?}}/g, '') : labelsIn(one)));

test.each([
  ['guide', [en, PATIENT_WORDS.en.common]],
  ['anleitung', [de, PATIENT_WORDS.de.common]],
])('docs/%s.md names buttons as the screens do', (page, words) => {
  const text = readFileSync(`docs/${page}.md`, 'utf8').replace(/\s+/g, ' ');
  // Headings and warnings are bold too: they have a full stop or a comma.
  const named = [...text.matchAll(/\*\*(.+?)\*\*/g)].map(([, bold]) => bold).filter(bold => !/[.,]/.test(bold));
  const labels = labelsIn(words);
  expect(named.length).toBeGreaterThan(30);
  expect(named.filter(bold => !labels.includes(bold))).toEqual([]);
});
