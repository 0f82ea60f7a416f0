import {describe, expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';

async function savedReply() {
  const server = await testServer();
  const practice = await server.createPractice();
  const {id} = await practice.admin.post('/saved-replies', {text: 'Bis gleich'});
  const text = async () => (await practice.admin.get('/saved-replies')).items.find(reply => reply.id === id)?.text;
  return {server, desk: practice.admin, path: `/saved-replies/${id}`, text};
}

describe('a write that says what was shown', () => {
  test('is refused with what changed, and writes nothing', async () => {
    const {desk, path, text} = await savedReply();
    await desk.patch(path, {text: 'Bis bald', shown: {text: 'Bis gleich'}});
    const refusal = {status: 409, body: {code: 'changed_meanwhile', current: {text: 'Bis bald'}}};
    const shown = {text: 'Bis gleich', preset: null};
    const change = await desk.request('PATCH', path, {text: 'Bis morgen', shown});
    expect(change).toMatchObject(refusal);
    expect(Object.keys(change.body.current)).toEqual(['text']);
    expect(await desk.request('DELETE', path, {shown})).toMatchObject(refusal);
    expect(await text()).toBe('Bis bald');
    await desk.delete(path, {shown: {text: 'Bis bald'}});
    expect((await desk.request('PATCH', path, {text: 'Bis morgen', shown})).status).toBe(404);
  });

  test('lets one of many at once through', async () => {
    const {desk, path, text} = await savedReply();
    const answers = await Promise.all(
      [...'abcdef'].map(letter => desk.request('PATCH', path, {text: letter, shown: {text: 'Bis gleich'}})),
    );
    expect(answers.map(({status}) => status).sort()).toEqual([200, 409, 409, 409, 409, 409]);
    expect(await text()).toBe(answers.find(({status}) => status === 200).body.text);
  });

  test('passes where a colleague made the same change, and is replayed by its key', async () => {
    const {desk, path, text} = await savedReply();
    const change = {text: 'Bis bald', shown: {text: 'Bis gleich'}};
    await desk.patch(path, change);
    await desk.patch(path, change, {'idempotency-key': 'one'});
    await desk.patch(path, {text: 'Bis morgen'});
    expect((await desk.patch(path, change, {'idempotency-key': 'one'})).text).toBe('Bis bald');
    expect(await text()).toBe('Bis morgen');
  });

  test.each([{txet: 'Bis gleich'}, {constructor: 1}, 'Bis gleich', 7, null])('refuses %j as invalid', async shown => {
    const {desk, path} = await savedReply();
    expect((await desk.request('PATCH', path, {text: 'Bis bald', shown})).status).toBe(400);
  });

  test('tells another practice nothing', async () => {
    const {server, path} = await savedReply();
    const {admin} = await server.createPractice();
    expect((await admin.request('DELETE', path, {shown: {text: '?'}})).status).toBe(404);
  });
});
