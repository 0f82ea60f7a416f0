import fc from 'fast-check';
import {expect, test} from 'vitest';
import {filledIn} from '#common/contract/filledIn';
import {check} from '#common/contract/problems';
import {askedFields, type FormField} from '#common/domain/requests/formFields';
import {STARTER_FORMS} from '#common/domain/requests/starterForms';
import {SIGNATURE} from '#test/support/files';
import {testServer} from '#test/support/onBothDatabases';

const optionsOf = (...labels: string[]) => labels.map(label => ({key: label.toLowerCase(), label}));

const FIELDS = [
  {key: 'about', type: 'info', label: 'Please read.\n\nIt is voluntary.', required: true},
  {key: 'smokes', type: 'bool', label: 'Do you smoke?', required: true},
  {
    key: 'what',
    type: 'choices',
    label: 'What?',
    options: optionsOf('Pipe', 'Cigars'),
    showIf: {key: 'smokes', anyOf: [true]},
  },
  {
    key: 'many',
    type: 'number',
    label: 'How many?',
    unit: 'a day',
    required: true,
    showIf: {key: 'what', anyOf: ['cigars']},
  },
  {key: 'side', type: 'choice', label: 'Which knee?', options: optionsOf('Left', 'Right')},
  {key: 'sign', type: 'signature', label: 'Sign'},
];

async function practiceWith(fields: object[]) {
  const server = await testServer();
  const {admin} = await server.createPractice();
  const form = await admin.post('/forms', {title: 'Form', fields, published: true});
  /** The stored answers by key, or else the problems. */
  async function send(answers: object) {
    const {body} = await server
      .patient()
      .request('POST', `/forms/${form.id}/submissions`, {patientName: 'Zoë', answers});
    if (body.fields) return Object.values<{code: string}>(body.fields).map(({code}) => code);
    return Object.fromEntries((await admin.get(`/submissions/${body.id}`)).answers.map(({key, value}) => [key, value]));
  }
  return {admin, send};
}

test('each type of answer is stored as it was meant, and only if its question was asked', async () => {
  const {send} = await practiceWith(FIELDS);
  const all = {smokes: true, what: ['cigars', 'pipe'], many: '2,5 a day', side: 'right', sign: SIGNATURE};
  expect(await send(all)).toEqual({...all, about: null, what: ['Pipe', 'Cigars'], many: 2.5, side: 'Right'});
  expect(await send({...all, smokes: false, sign: {strokes: []}})).toEqual({
    about: null,
    smokes: false,
    side: 'Right',
    sign: null,
  });
  expect(await send({...all, many: 0})).toMatchObject({many: 0});
  expect(await send({...all, many: null})).toEqual(['required']);
  expect(await send({...all, many: '1.250'})).toEqual(['ambiguous_number']);
  expect(await send({...all, many: '3 packs'})).toEqual(['invalid_number']);
  expect(await send({...all, side: 'both', what: ['snuff']})).toEqual(['invalid', 'invalid']);
  expect(await send({...all, sign: {strokes: [[5, 5]]}})).toEqual(['signature_too_short']);
  for (const sign of [{strokes: [[0, 0, 9000, 0]]}, 'Zoë', true]) expect(await send({...all, sign})).toHaveLength(1);
});

test.each([
  [{key: 'a', label: 'Due date'}, '14.03.2090', '2090-03-14'],
  [{key: 'a', label: 'When?', dateRange: 'birth'}, '14.03.2090', ['born_in_future']],
  [{key: 'a', label: 'When?', dateRange: 'birth'}, '14.03.48', '1948-03-14'],
  [{key: 'a', label: 'When?', dateRange: 'past'}, '02.02.2027', ['date_in_future']],
  [{key: 'a', label: 'When?', dateRange: 'future'}, '31.01.2027', ['date_in_past']],
  [{key: 'a', label: 'When?', dateRange: 'future'}, '01.02.2027', '2027-02-01'],
  // As release 1.0 stored them.
  [{key: 'birthDate', label: 'Wann sind Sie geboren?'}, '14.03.2090', ['born_in_future']],
  [{key: 'a', label: 'Geburtsdatum:'}, '14.03.2090', ['born_in_future']],
  [{key: 'a', label: 'Wann sind Sie geboren?'}, '14.03.2090', ['born_in_future']],
  [{key: 'a', label: 'Birthday'}, '14.03.2090', ['born_in_future']],
  [{key: 'a', label: 'Voraussichtliches Geburtsdatum'}, '14.03.2027', '2027-03-14'],
])('the date question %o reads %s as %s', (field, typed, expected) => {
  const rule = filledIn([{...field, type: 'date', required: true} as FormField], '2027-02-01');
  const {value, fields} = check(rule, {patientName: 'Zoë', answers: {[field.key]: typed}});
  expect(value?.answers[field.key] ?? Object.values(fields).map(({code}) => code)).toEqual(expected);
});

test('the consent starter is a valid form, and takes no birthday in 2090', async () => {
  const {send} = await practiceWith(STARTER_FORMS.consent.map(field => ({...field, label: field.key})));
  const answers = {birthDate: '14.03.2020', mayShare: true, mayRemind: false, forAnother: true, signature: SIGNATURE};
  expect(await send({...answers, birthDate: '14.03.2090'})).toEqual(['born_in_future', 'required']);
  expect(await send({...answers, signer: 'Ana, mother'})).toMatchObject({signer: 'Ana, mother', signature: SIGNATURE});
});

test('a form that could not be filled in is refused, at the part that is wrong', async () => {
  const {admin} = await practiceWith(FIELDS);
  const [, smokes, what, many, side] = FIELDS;
  const problems = async (...fields: object[]) =>
    (await admin.request('POST', '/forms', {title: 'T', fields})).body.fields;
  const broken = {code: 'broken_condition'};
  expect(await problems(what, smokes)).toEqual({'fields.0.showIf.key': broken});
  expect(await problems(smokes, {...what, options: optionsOf('Pipe')}, many)).toEqual({'fields.2.showIf.key': broken});
  expect(await problems({...side, options: undefined})).toEqual({'fields.0.options': {code: 'no_options'}});
  expect(await problems({...side, options: optionsOf('A', 'A')})).toEqual({
    'fields.0.options': {code: 'same_option_twice'},
  });
  expect(await problems({...smokes, label: 'x'.repeat(201)})).toEqual({
    'fields.0.label': {code: 'too_long', limit: 200},
  });
  const photos = [...'abcdef'].map(key => ({key, label: key, type: 'photo', required: true}));
  expect(await problems(...photos)).toEqual({fields: {code: 'too_many_photo_questions'}});
});

test('a question is asked exactly if every question that leads to it got its answer', () => {
  const step = fc.record({parent: fc.option(fc.nat()), wanted: fc.boolean(), given: fc.option(fc.boolean())});
  fc.assert(
    fc.property(fc.array(step, {maxLength: 12}), steps => {
      const parentOf = (index: number) =>
        index > 0 && steps[index].parent !== null ? steps[index].parent % index : null;
      const isAsked = (index: number) =>
        parentOf(index) === null || (isAsked(parentOf(index)) && steps[parentOf(index)].given === steps[index].wanted);
      const fields = steps.map(({wanted}, index): FormField => ({
        ...{key: `q${index}`, label: 'Q', type: 'bool', required: false},
        showIf: parentOf(index) === null ? undefined : {key: `q${parentOf(index)}`, anyOf: [wanted]},
      }));
      const answers = Object.fromEntries(steps.map(({given}, index) => [`q${index}`, given]));
      expect(askedFields(fields, answers)).toEqual(fields.filter((_, index) => isAsked(index)));
    }),
    {seed: 2027},
  );
});
