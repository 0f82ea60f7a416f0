import fc from 'fast-check';
import {expect, test} from 'vitest';
import {filledIn} from '#common/contract/filledIn';
import {check} from '#common/contract/problems';
import {DAY, MINUTE} from '#common/domain/time';
import {testServer} from '#test/support/onBothDatabases';

const FIELDS = [
  {key: 'born', label: 'Born', type: 'date', required: true},
  {key: 'smokes', label: 'Do you smoke?', type: 'bool', required: true},
  {key: 'note', label: 'Anything else?', type: 'text', required: false},
];
const ANSWERS = {born: '14.3.1948', smokes: false};

async function practiceWithForm() {
  const server = await testServer();
  const practice = await server.createPractice();
  const form = await practice.admin.post('/forms', {title: 'New patient', fields: FIELDS, published: true});
  const patient = server.patient();
  const send = (answers: object = ANSWERS, more = {}) =>
    patient.request('POST', `/forms/${form.id}/submissions`, {patientName: 'Mia & Ben <Kind>', answers, ...more});
  return {...practice, server, form, patient, send};
}

test('a sent form reaches the inbox, and the patient sees it read', async () => {
  const {admin, code, patient, send, server} = await practiceWithForm();
  const inbox = await admin.watch('submissions');
  const {id} = (await send()).body;
  await inbox.until(({items}) => items[0]?.patientName === 'Mia & Ben <Kind>');
  expect((await admin.get(`/submissions/${id}`)).answers.map(answer => answer.value)).toEqual([
    '1948-03-14',
    false,
    null,
  ]);
  await admin.patch(`/submissions/${id}`, {read: true});
  expect((await patient.get(`/practices/${code}/submissions`)).items).toMatchObject([{id, read: true}]);
  expect((await server.patient().get(`/practices/${code}/submissions`)).items).toEqual([]);
});

test('a blocked device cannot send a form', async () => {
  const {admin, queueId, patient, send} = await practiceWithForm();
  const {id} = await patient.post('/tickets', {queueId, patientName: 'Donald Duck'});
  await admin.post(`/tickets/${id}/remove`, {block: true});
  expect(await send()).toMatchObject({status: 403, body: {code: 'device_blocked'}});
});

test('each bad answer is named', async () => {
  const {send} = await practiceWithForm();
  expect((await send({born: '03/04/48', smokes: null, note: 'x'.repeat(501)})).body.fields).toEqual({
    'answers.born': {code: 'ambiguous_date'},
    'answers.smokes': {code: 'required'},
    'answers.note': {code: 'too_long', limit: 500},
  });
  expect((await send({...ANSWERS, unasked: 'would be lost'})).status).toBe(400);
});

test('answers keep the labels that they were given under', async () => {
  const {admin, form, send} = await practiceWithForm();
  const before = (await send()).body;
  await admin.patch(`/forms/${form.id}`, {
    title: 'Other',
    fields: [{key: 'smokes', label: 'Are you pregnant?', type: 'bool'}],
  });
  const meanwhile = (await send(ANSWERS, {version: form.version})).body;
  await admin.delete(`/forms/${form.id}`);
  for (const {id} of [before, meanwhile]) {
    expect(await admin.get(`/submissions/${id}`)).toMatchObject({
      title: 'New patient',
      answers: FIELDS.map(({label}) => ({label})),
    });
  }
});

test('only published forms are listed and taken', async () => {
  const {admin, form, send, code, server} = await practiceWithForm();
  const listed = await server.patient().watch(`practices/${code}/forms`);
  await listed.until(({items}) => items.length === 1);
  expect(await admin.patch(`/forms/${form.id}`, {published: false})).toMatchObject({version: 1, fields: FIELDS});
  await listed.until(({items}) => items.length === 0);
  expect((await send()).status).toBe(404);
});

test('a form needs 1 to 50 fields with keys of their own', async () => {
  const {admin} = await practiceWithForm();
  const add = async (keys: string[]) =>
    (await admin.request('POST', '/forms', {title: 'F', fields: keys.map(key => ({key, label: 'Q', type: 'text'}))}))
      .status;
  const many = (count: number) => Array.from({length: count}, (_, index) => `q${index}`);
  expect([
    await add([]),
    await add(['a', 'a']),
    await add(['constructor']),
    await add(many(51)),
    await add(many(50)),
  ]).toEqual([400, 400, 400, 400, 201]);
});

test('after 24 hours a form is gone, and staff get a count of the unread', async () => {
  const {admin, send, server} = await practiceWithForm();
  const {id} = (await send()).body;
  await admin.patch(`/submissions/${(await send()).body.id}`, {read: true});
  server.clock.advance(DAY + MINUTE);
  expect((await admin.request('GET', `/submissions/${id}`)).status).toBe(404);
  await server.catchUp();
  expect(await server.services.database.db.selectFrom('requests').selectAll().execute()).toEqual([]);
  expect((await admin.get('/unanswered')).items).toMatchObject([{kind: 'form', count: 1}]);
});

test('a form is accepted exactly when every required field has an answer', () => {
  const GOOD = {text: 'Ja', bool: false, date: '1.2.2003'};
  const question = fc.record({
    type: fc.constantFrom('text', 'bool', 'date'),
    required: fc.boolean(),
    answer: fc.constantFrom('good', null, undefined, ' '),
  });
  fc.assert(
    fc.property(fc.array(question, {minLength: 1, maxLength: 50}), questions => {
      const fields = questions.map((one, index) => ({...one, key: `q${index}`, label: 'Q'}));
      const valueOf = ({answer, type}) => (answer === 'good' ? GOOD[type] : type === 'bool' ? null : answer);
      const result = check(filledIn(fields, '2027-02-01'), {
        patientName: 'A',
        answers: Object.fromEntries(fields.map(field => [field.key, valueOf(field)])),
      });
      const missing = fields.filter(field => field.required && field.answer !== 'good');
      expect(result.fields ?? {}).toEqual(
        Object.fromEntries(missing.map(({key}) => [`answers.${key}`, {code: 'required'}])),
      );
    }),
    {seed: 2027},
  );
});
