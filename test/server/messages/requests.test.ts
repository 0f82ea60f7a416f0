import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {INBOX_PAGE} from '#common/contract/inbox';
import {LIMITS} from '#common/domain/limits';
import {KINDS, REQUEST_KINDS} from '#common/domain/requests/kinds';
import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {lookAt, phonePhoto} from '#test/support/files';
import {inboxPractice} from '#test/support/inbox';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';
import {tablesQuoting} from '../trust/tables';

const open = async () => inboxPractice(await testServer());

test('each kind takes its own answers, and only a prescription shows under /prescriptions', async () => {
  const {admin, patient, send} = await open();
  for (const kind of REQUEST_KINDS) {
    const path = `/requests/${(await send({kind})).id}`;
    const [own] = KINDS[kind].outcomes;
    expect(await outcome(admin.request('PATCH', path, {state: 'ready', outcome: 'form_done'}))).toBe(
      '400 invalid_input',
    );
    await admin.patch(path, {state: 'ready', outcome: own});
    expect(await patient.get(path)).toMatchObject({kind, state: 'ready', outcome: own});
  }
  const {items} = await admin.get('/requests');
  expect(items.map(({kind}) => kind)).toEqual(REQUEST_KINDS);
  expect((await admin.get('/prescriptions')).items).toMatchObject([{medication: 'Insulin', pickup: 'e_prescription'}]);
  expect(await outcome(admin.request('GET', `/prescriptions/${items[1].id}`))).toBe('404 not_found');
});

test('the practice chooses its kinds, and a prescription has up to 10 medicines', async () => {
  const {admin, patient, request} = await open();
  const tried = (more = {}) => patient.request('POST', '/requests', request(more));
  await admin.patch('/practice', {requestKinds: ['prescription', 'referral']});
  expect(await outcome(tried({kind: 'sick_note'}))).toBe('422 request_not_offered');
  const medicines = (count: number) => ({text: Array(count).fill('a'.repeat(200)).join('\n')});
  expect(await outcome(tried(medicines(10)))).toBe('201');
  expect((await tried({text: 'a\n'.repeat(11)})).body.fields).toEqual({text: {code: 'too_many', limit: 10}});
  expect((await tried({text: 'a'.repeat(201)})).body.fields).toEqual({text: {code: 'too_long', limit: 200}});
  expect((await tried({kind: 'referral', ...medicines(3)})).body.fields.text).toEqual({code: 'too_long', limit: 500});
});

test('everyone sees who has it, and of two who take it at once one is told', async () => {
  const {admin, patient, addStaff, send} = await open();
  const colleague = await addStaff();
  const {id} = await send();
  const take = desk => desk.request('PATCH', `/requests/${id}/assignment`, {taken: true, shown: {takenBy: null}});
  await take(colleague);
  expect((await take(admin)).body).toMatchObject({code: 'changed_meanwhile', current: {takenBy: colleague.email}});
  expect((await colleague.get('/inbox?filter=mine')).items).toHaveLength(1);
  expect((await admin.get('/inbox?filter=mine')).items).toEqual([]);

  await admin.patch(`/requests/${id}/assignment`, {withDoctor: true});
  expect((await admin.get('/inbox?filter=doctor')).items).toMatchObject([{takenBy: colleague.email}]);
  expect(JSON.stringify(await patient.get(`/requests/${id}`))).not.toContain(colleague.email);
  await admin.delete(`/members/${colleague.memberId}`);
  expect((await admin.get(`/requests/${id}`)).takenBy).toBeNull();
});

test('a question and its reply stay with the request, and a form takes them too', async () => {
  const {server, admin, patient, submit, cards} = await open();
  const path = `/requests/${(await submit()).id}`;
  const reply = (more = {}) => outcome(patient.request('POST', `${path}/reply`, {text: 'Nights', ...more}));
  expect(await reply()).toBe('409 no_open_question');
  const first = await admin.post(`${path}/questions`, {text: 'Which shop?'});
  expect(await cards()).toMatchObject([{type: 'request', kind: 'question'}]);
  await admin.delete(`${path}/questions`);
  expect(await cards()).toEqual([]);

  server.clock.advance(MINUTE);
  await admin.post(`${path}/questions`, {text: 'Which shift?'});
  expect((await admin.get('/inbox?filter=waiting')).items).toHaveLength(1);
  expect(await reply({askedAt: first.questions[0].askedAt})).toBe('409 no_open_question');
  expect(await reply()).toBe('200');
  expect(await cards()).toEqual([]);
  expect(await admin.patch(path, {state: 'ready', outcome: 'form_done'})).toMatchObject({
    questions: [{text: 'Which shift?', reply: 'Nights'}],
  });
  expect(await outcome(admin.request('POST', `${path}/questions`, {text: 'More?'}))).toBe('409 already_answered');
});

test('an answer from the last hour can be read whole for a day, and the request is gone on time', async () => {
  const {server, patient, send, cards, atDesk} = await open();
  const {id} = await send({note: 'Large pack'});
  server.clock.advance(23.5 * HOUR);
  const answer = {state: 'declined', reasonPreset: 'too_early', message: 'From March'};
  await (await atDesk()).patch(`/requests/${id}`, answer);
  server.clock.advance(DAY - MINUTE);
  await server.catchUp();
  expect(await outcome(patient.request('GET', `/requests/${id}`))).toBe('404 not_found');
  expect(await cards()).toMatchObject([{kind: 'declined', text: 'Insulin', answer}]);
  expect(await tablesQuoting(server, ['Anna Berg', 'Large pack'])).toEqual([]);
  server.clock.advance(MINUTE);
  await server.catchUp();
  expect(await tablesQuoting(server, ['Insulin', id])).toEqual([]);
});

test('the link opens an answer for as long as it lasts, also once its request is gone', async () => {
  const {server, code, send, atDesk} = await open();
  const birthDate = '1948-03-14';
  const guarded = await send({birthDate, email: 'anna@example.org'});
  const [unguarded, unanswered] = [await send(), await send()];
  const claim = (device, {link}, more = {}) =>
    device.request('POST', `/practices/${code}/claims`, {token: link.split('#')[1], ...more});
  const cardsOf = async device => (await device.get(`/practices/${code}/cards`)).items;
  const [early, late, stranger] = [server.patient(), server.patient(), server.patient()];
  await claim(early, guarded, {birthDate});
  server.clock.advance(23.5 * HOUR);
  const desk = await atDesk();
  const answer = {state: 'ready', outcome: 'paper', message: 'From noon'};
  for (const {id} of [guarded, unguarded]) await desk.patch(`/requests/${id}`, answer);

  server.clock.advance(DAY - MINUTE);
  await server.catchUp();
  expect(await tablesQuoting(server, ['Anna Berg', 'anna@example.org'])).toEqual([]);
  expect(await outcome(claim(late, guarded))).toBe('422 birth_date_needed');
  expect((await claim(late, guarded, {birthDate})).body).toMatchObject({text: 'Insulin', ...answer});
  for (const device of [early, late]) expect(await cardsOf(device)).toMatchObject([{text: 'Insulin', answer}]);
  expect(JSON.stringify(await cardsOf(late))).not.toContain(birthDate);

  const seen = [(await claim(stranger, unguarded)).body, ...(await cardsOf(stranger))];
  expect(seen).toMatchObject([{outcome: 'paper'}, {answer: {outcome: 'paper'}}]);
  expect(JSON.stringify(seen)).not.toMatch(/Insulin|From noon/);
  expect(await outcome(claim(stranger, unanswered))).toBe('404 not_found');

  server.clock.advance(MINUTE);
  await server.catchUp();
  expect(await outcome(claim(late, guarded, {birthDate}))).toBe('404 not_found');
  expect(await tablesQuoting(server, ['Insulin', birthDate, guarded.id])).toEqual([]);
});

test('a reply can add photos, up to the limit of the whole request', async () => {
  const {admin, code, patient, send} = await open();
  const photo = await phonePhoto();
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  for (const id of ids) await patient.put(`/practices/${code}/uploads/${id}`, photo);
  const path = `/requests/${(await send({attachments: ids.slice(0, 4)})).id}`;
  await admin.post(`${path}/questions`, {text: 'A photo of the box, please'});
  const reply = (attachments: string[]) => patient.request('POST', `${path}/reply`, {text: 'Here', attachments});
  expect(await outcome(reply(['e', 'f']))).toBe('422 too_many_files');
  expect((await reply(['e'])).body.attachments.map(({id}) => id)).toEqual(ids.slice(0, 5));
  expect(await lookAt(await admin.get(`${path}/attachments/e`))).toMatchObject({format: 'jpeg'});
});

test('both sides learn what expired unfinished, and what staff read is never among it', async () => {
  const {server, admin, code, patient, send, submit, cards, atDesk} = await open();
  const write = async () => {
    const clientId = randomUUID();
    const {id} = await patient.post(`/practices/${code}/messages`, {patientName: 'Anna', body: 'Hi', clientId});
    return {id: clientId, messageId: id};
  };
  const [answered, cardFirst, readForm, unreadForm] = [await send(), await send(), await submit(), await submit()];
  const [readMessage, unreadMessage] = [await write(), await write()];
  await admin.patch(`/requests/${answered.id}`, {state: 'ready'});
  await admin.patch(`/requests/${cardFirst.id}`, {state: 'open', cardNeeded: true});
  await admin.patch(`/submissions/${readForm.id}`, {read: true});
  await admin.post(`/threads/${(await admin.get('/threads')).items[0].id}/read`, readMessage);

  server.clock.advance(DAY + MINUTE);
  await server.catchUp();
  const expired = (await cards()).filter(({kind}) => kind === 'expired').map(({refId}) => refId);
  expect(expired.sort()).toEqual([cardFirst.id, unreadForm.id].sort());
  expect((await (await atDesk()).get('/unanswered')).items).toMatchObject(
    ['form', 'message', 'prescription'].map(kind => ({kind, count: 1})),
  );

  const ids = [answered, readForm, readMessage, cardFirst, unreadForm, unreadMessage].map(({id}) => id);
  const endings = async () => (await patient.get(`/practices/${code}/endings?ids=${ids},other`)).items;
  server.clock.advance(13 * DAY);
  await server.catchUp();
  expect(await endings()).toEqual(ids.map((id, index) => ({id, finished: index < 3})));
  expect(await tablesQuoting(server, ids)).toEqual([]);
  server.clock.advance(3 * DAY);
  expect(await endings()).toEqual([]);
});

test('a live page stays as it is when one more arrives, and a full practice refuses the next', async () => {
  const {server, id, admin, patient, request, send} = await open();
  const first = await send();
  await server.services.store.write(id, async scope => {
    const row = await scope.findRow('requests', first.id);
    const copies = Array.from({length: LIMITS.requestsInPractice - 2}, () => randomUUID()).map(copyId => ({
      ...row,
      ...{id: copyId, deviceRef: 'another', rev: scope.rev},
      content: scope.seal(copyId, 'content', scope.open(row, 'content')),
    }));
    while (copies.length > 0) await scope.insert('requests', copies.splice(0, 500)).execute();
  });
  const page = await admin.get('/inbox');
  expect(page.items).toHaveLength(INBOX_PAGE);
  const last = await send();
  expect(await admin.get('/inbox')).toEqual(page);
  expect((await admin.get(`/inbox?page=${LIMITS.requestsInPractice / INBOX_PAGE - 1}`)).items.at(-1).id).toBe(last.id);
  expect(JSON.stringify(await admin.get('/inbox/summary')).length).toBeLessThan(3000);
  expect(await outcome(patient.request('POST', '/requests', request()))).toBe('422 inbox_full');
});
