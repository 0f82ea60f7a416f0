import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';

test('a ticket is given up for a slip only if the slip is taken, and only by its own phone', async () => {
  const server = await testServer();
  const {code, queueId, walkIn} = await server.createPractice();
  const [used, slip] = [await walkIn('Ben'), await walkIn('Clara')];
  const [anna, ben] = [server.patient(), server.patient()];
  await ben.post(`/practices/${code}/claims`, {token: used.claimToken});
  const own = await anna.post('/tickets', {queueId, patientName: 'Anna'});
  const claim = async (token: string, insteadOfId: string) =>
    (await anna.request('POST', `/practices/${code}/claims`, {token, insteadOfId})).body;

  expect(await claim(used.claimToken, own.id)).toMatchObject({code: 'claim_used'});
  expect(await claim(slip.claimToken, used.id)).toMatchObject({code: 'not_found'});
  expect((await anna.get(`/tickets/${own.id}`)).state).toBe('waiting');
  expect((await ben.get(`/tickets/${used.id}`)).state).toBe('waiting');

  expect(await claim(slip.claimToken, own.id)).toMatchObject({id: slip.id, ahead: 1});
  expect((await anna.get(`/tickets/${own.id}`)).state).toBe('left');
});
