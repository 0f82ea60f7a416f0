import {expect, test} from 'vitest';
import {LIMITS} from '#common/domain/limits';
import {MINUTE} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

async function pair({server, admin}, asTyped = (code: string) => code) {
  const {code, secret} = await server.nobody.post('/pairings');
  const {id} = await admin.post('/displays', {code: asTyped(code), name: 'Wartezimmer'});
  return {id, code, tv: clientOf(server.url, await server.nobody.post('/pairings/token', {secret}))};
}

test('a TV gets its token only after staff have entered its code, and only with its secret', async () => {
  const {server, admin} = await openWaitingRoom();
  const {code, secret} = await server.nobody.post('/pairings');
  expect(await server.nobody.post('/pairings/token', {secret})).toEqual({token: null});
  await admin.post('/displays', {code, name: 'Flur'});
  expect(await outcome(server.nobody.request('POST', '/pairings/token', {secret: code}))).toBe('404 not_found');
  const tv = clientOf(server.url, await server.nobody.post('/pairings/token', {secret}));
  expect((await tv.get('/display')).practice.name).toBe('Praxis Nord');
});

test('a code works as people type it, once, and for ten minutes', async () => {
  const room = await openWaitingRoom();
  const {server, admin} = room;
  const {code: used} = await pair(room, code => ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase());
  const late = await server.nobody.post('/pairings');
  const refusalOf = async (code: string) =>
    (await admin.request('POST', '/displays', {code, name: 'Flur'})).body.fields;
  const unknown = {code: {code: 'unknown_pairing_code'}};
  expect(await refusalOf(used)).toEqual(unknown);
  expect(await refusalOf('abc')).toEqual(unknown);
  server.clock.advance(10 * MINUTE);
  expect(await refusalOf(late.code)).toEqual(unknown);
  expect(await outcome(server.nobody.request('POST', '/pairings/token', late))).toBe('404 not_found');
  expect((await admin.get('/displays')).items).toHaveLength(1);
});

test('a TV learns numbers and rooms in the order of the calls, and never a name', async () => {
  const room = await openWaitingRoom();
  const {tv} = await pair(room);
  const [one, two] = [await room.addRoom('Raum 1'), await room.addRoom('Raum 2')];
  const tickets = await room.walkIns('Canary Eins', 'Canary Zwei', 'Canary Drei');
  const live = await tv.watch('display');
  await room.change(tickets[1], {state: 'called', roomId: two});
  await room.callNext(one);

  const {calls, queues} = await live.until(view => view.calls.length === 2);
  expect(calls).toMatchObject([
    {number: 'A02', roomName: 'Raum 2', over: false},
    {number: 'A01', roomName: 'Raum 1', over: false},
  ]);
  expect(queues).toMatchObject([{next: ['A03'], length: 1}]);

  await room.admin.post(`/tickets/${tickets[1].id}/call-again`);
  expect((await live.until(view => view.calls[1].number === 'A02')).calls[1].key).not.toBe(calls[0].key);
  await room.callNext(one);
  await live.until(view => view.calls[0].number === 'A01' && view.calls[0].over);

  const heard = JSON.stringify(live.messages);
  for (const secret of ['Canary', ...tickets.map(({id}) => id)]) expect(heard).not.toContain(secret);
  expect(await outcome(tv.request('GET', '/board'))).toBe('403 forbidden');
});

test('a revoked TV loses its socket and its token at once', async () => {
  const room = await openWaitingRoom();
  const {id, tv} = await pair(room);
  const live = await tv.watch('display');
  const {admin: stranger} = await room.server.createPractice();
  expect(await outcome(stranger.request('DELETE', `/displays/${id}`))).toBe('404 not_found');
  await room.admin.delete(`/displays/${id}`);
  expect(await live.refusal()).toMatchObject({code: 'unauthorized'});
  expect(await outcome(tv.request('GET', '/display'))).toBe('401 unauthorized');
});

test('one TV past the limit is refused', async () => {
  const room = await openWaitingRoom();
  for (let count = 0; count < LIMITS.displays; count++) await pair(room);
  await expect(pair(room)).rejects.toThrow('display_limit');
});
