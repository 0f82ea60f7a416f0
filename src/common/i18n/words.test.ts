import {describe, expect, test} from 'vitest';
import {commonProblems} from '#common/contract/problems';
import {LANGUAGES, STAFF_LANGUAGES} from '#common/domain/languages';
import {flatWords} from './dictionary';

const bundles = import.meta.glob('./*/{index,late,staff}.ts', {eager: true, import: 'words'});
const contract = import.meta.glob(['../contract/*.ts', '!**/*.test.ts'], {eager: true});
const source = Object.values(
  import.meta.glob(['/App.tsx', '/{src,server,web}/**/*.{ts,tsx}', '!**/*.test.*', '!**/i18n/*/*'], {
    eager: true,
    query: '?raw',
    import: 'default',
  }),
).join('\n');

const wordsOf = (audience: string, language = 'en') =>
  new Map(
    (audience === 'staff' ? ['staff'] : ['index', 'late']).flatMap(name =>
      flatWords(bundles[`./${language}/${name}.ts`]),
    ),
  );

const FORM = /_(zero|one|two|few|many|other)$/;
const codeOf = (key: string) => /(?:^|\.)problems\.(\w+)$/.exec(key)?.[1];
const placeholders = (text = '') => [...new Set(text.replaceAll('|into', '').match(/\{\{.*?}}/g))].sort();

const TRANSLATIONS = [
  ...LANGUAGES.map(language => ['patient', language]),
  ...STAFF_LANGUAGES.map(language => ['staff', language]),
];

describe.each(TRANSLATIONS)('the %s words in %s', (audience, language) => {
  const english = wordsOf(audience);
  const words = wordsOf(audience, language);

  test('have the placeholders of the English ones', () => {
    const differing = [...words].filter(([key, text]) => {
      const wanted = placeholders(
        english.get(key.replace(FORM, '_other')) ?? english.get(key) ?? english.get(key.replace(FORM, '')),
      );
      // "A new message" needs no number, unless the same form also serves 21.
      const isExact = /_(zero|one|two)$/.test(key) && !key.endsWith(`_${new Intl.PluralRules(language).select(21)}`);
      const optional = isExact ? '{{count}}' : '';
      const without = (all: string[]) => all.filter(one => one !== optional).join();
      return !text.trim() || without(placeholders(text)) !== without(wanted);
    });
    expect(differing).toEqual([]);
  });

  test('have a plural form for every count', () => {
    const rules = new Intl.PluralRules(language);
    const forms = new Set(Array.from({length: 1000}, (_, count) => rules.select(count)));
    const plurals = [...english.keys()].filter(key => key.endsWith('_other')).map(key => key.replace(FORM, ''));
    expect(plurals.length).toBeGreaterThan(0);
    expect(plurals.flatMap(key => [...forms].map(form => `${key}_${form}`)).filter(key => !words.has(key))).toEqual([]);
  });
});

describe('refusals', () => {
  const routes = Object.values(contract)
    .flatMap(file => Object.entries(file).filter(([name]) => name.endsWith('Routes')))
    .flatMap(([, group]) => Object.values(group));
  const codesIn = (audience: string) => [...wordsOf(audience).keys()].map(codeOf).filter(Boolean);
  const unworded = (met, worded: string[]) =>
    [...Object.values(commonProblems), ...met.flatMap(route => route.problems ?? [])]
      .map(problem => problem.code)
      .filter(code => !worded.includes(code));

  test('that a patient can meet have words without the staff’s', () => {
    const met = routes.filter(route => route.who.includes('patient'));
    expect(met.length).toBeGreaterThan(20);
    // They answer `unlessTicketHeld`, `ifState` and `endsVisitOf`, which only a desk may send.
    expect(unworded(met, codesIn('patient'))).toEqual(['ticket_held', 'ticket_changed', 'room_occupied']);
  });

  test('that staff can meet have words', () => {
    expect(unworded(routes, [...codesIn('patient'), ...codesIn('staff')])).toEqual([]);
  });

  test.each(['patient', 'staff'])('are worded once for the %s, or one wording would hide the other', audience => {
    expect(codesIn(audience).filter((code, index, all) => all.indexOf(code) !== index)).toEqual([]);
  });
});

test.each(['patient', 'staff'])('no %s word is unused', audience => {
  const names = new Set(source.match(/\w+/g));
  const templates = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replaceAll('.', '\\.').replace(/\$\{.*?}/g, '([\\w.]+)')}$`),
  );
  /** Whatever fills a template's gaps must be named somewhere too. */
  const fits = (key: string, template: RegExp) =>
    template
      .exec(key)
      ?.slice(1)
      .every(gap => gap.split('.').every(name => names.has(name)));
  const isUsed = (key: string) =>
    source.includes(`'${key}'`) || source.includes(`"${key}"`) || templates.some(template => fits(key, template));
  expect(
    [...wordsOf(audience).keys()].filter(key => !names.has(codeOf(key)) && !isUsed(key.replace(FORM, ''))),
  ).toEqual([]);
});
