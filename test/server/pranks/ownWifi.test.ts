import {expect, test} from 'vitest';
import {HOUR, MINUTE, SECOND} from '#common/domain/time';
import {countUse} from '#server/db/counters';
import {READ_LIMITS, readLimitsOf} from '#server/http/readLimits';
import {HOME, outcomeOf, practiceBehindProxy, tally, WIFI} from './practice';

const REFUSED = '429 address_limit';

async function practiceWithWifi() {
  const practice = await practiceBehindProxy();
  await practice.admin.get('/queues', undefined, WIFI);
  const waiting = async () =>
    (await practice.admin.get('/tickets')).items.filter(({state}) => state === 'waiting').map(one => one.patientName);
  return {...practice, waiting};
}

test('it holds 90 persons, and reception still adds a walk-in', async () => {
  const {phone, walkIn} = await practiceWithWifi();
  expect(await tally(30, () => phone(WIFI).join(4))).toEqual({201: 22, [REFUSED]: 8});
  expect(await walkIn('Anna')).toMatchObject({ahead: 88});
});

test('one step removes a rush of devices, spares everyone else, and keeps new devices out for an hour', async () => {
  const {server, admin, code, phone, walkIn, waiting} = await practiceWithWifi();
  const [anna, ben, cem] = ['Anna', 'Ben', 'Cem'].map(name => phone(WIFI, name));
  await anna.join();
  server.clock.advance(3 * MINUTE);
  const pranks = [];
  for (const step of ['book', 'join', 'write', 'join', 'ask']) {
    server.clock.advance(100 * SECOND);
    pranks.push((await phone(WIFI, `Duck ${step}`)[step]()).body.id);
    if (step === 'write') await Promise.all([ben.join(), anna.write()]);
  }
  await phone(HOME, 'Hanna').join();
  server.clock.advance(3 * MINUTE);
  await cem.join();
  const before = await waiting();

  const {alongside} = await admin.get(`/sources/${pranks[1]}`);
  expect(alongside.flatMap(({names}) => names).sort()).toEqual([
    'Ben',
    'Duck ask',
    'Duck book',
    'Duck join',
    'Duck write',
  ]);
  const body = {alongside: alongside.filter(({names}) => names[0] !== 'Ben').map(({id}) => id)};
  const remove = () => admin.post(`/sources/${pranks[1]}/remove`, body);
  const {count, undoId} = await remove();
  expect([count, await waiting()]).toEqual([5, ['Anna', 'Ben', 'Hanna', 'Cem']]);
  expect(await tally(4, turn => phone(WIFI)[['join', 'book', 'write', 'ask'][turn]]())).toEqual({[REFUSED]: 4});
  expect([await ben.write(), await cem.book(), await phone(HOME).write()].map(outcomeOf)).toEqual([
    '201',
    '201',
    '201',
  ]);
  await phone(WIFI).get(`/practices/${code}`, undefined, WIFI);

  await admin.post(`/undo/${undoId}`);
  expect([await waiting(), outcomeOf(await phone(WIFI).write())]).toEqual([before, '201']);

  await remove();
  await walkIn('Dora');
  server.clock.advance(HOUR - SECOND);
  expect(outcomeOf(await phone(WIFI).join())).toBe(REFUSED);
  server.clock.advance(SECOND);
  expect(outcomeOf(await phone(WIFI).join())).toBe('201');
});

test('an id from another address takes nobody along', async () => {
  const {admin, phone, waiting} = await practiceWithWifi();
  const [duck, hanna] = [await phone(WIFI, 'Duck').join(), await phone(HOME, 'Hanna').join()];
  await admin.post(`/sources/${duck.body.id}/remove`, {alongside: [hanna.body.id]});
  expect(await waiting()).toEqual(['Hanna']);
});

/** As if that many requests had been made. */
async function useUp({services, clock}, key: string, most: number, window: number) {
  await services.database.write(async db => {
    await countUse(db, services.keys, clock.now(), [{key, most, window}]);
    const id = services.keys.hash('counters', `${window} ${key}`);
    await db.updateTable('counters').set({count: most}).where('id', '=', id).execute();
  });
}

test('a flood of pairing codes is stopped elsewhere, but keeps no TV on that Wi-Fi from being paired', async () => {
  const {server, admin} = await practiceWithWifi();
  for (const from of [WIFI, HOME]) await useUp(server, `anonymous writes ${from['x-forwarded-for']}`, 5000, HOUR);
  expect((await server.nobody.request('POST', '/pairings', undefined, HOME)).status).toBe(429);
  const {code, secret} = await server.nobody.post('/pairings', undefined, WIFI);
  await admin.post('/displays', {code, name: 'Wartezimmer'}, WIFI);
  expect((await server.nobody.post('/pairings/token', {secret}, WIFI)).token).toEqual(expect.any(String));
});

test("invitations from a prankster's own practices leave this one twenty", async () => {
  const {server, admin} = await practiceWithWifi();
  const invite = (by: typeof admin) => (turn: number) =>
    by.request('POST', '/members', {email: `kollegin${turn}@praxis.example`}, WIFI);
  for (let count = 0; count < 4; count++)
    expect(await tally(25, invite((await server.createPractice()).admin))).toEqual({201: 25});
  expect(await tally(21, invite(admin))).toEqual({201: 20, '429 too_many_requests': 1});
});

test('staff still look their practice up when guesses and reads of the Wi-Fi are used up', async () => {
  const {server, admin, code} = await practiceWithWifi();
  const other = await server.createPractice();
  const lookUp = async (by: typeof server.nobody, typed: string) =>
    (await by.request('GET', `/practices/${typed}`, undefined, WIFI)).status;
  for (let miss = 0; miss <= 100; miss++) await lookUp(server.nobody, `000${100 + miss}`);
  expect([await lookUp(server.nobody, other.code), await lookUp(server.nobody, code)]).toEqual([429, 200]);

  const wifi = {key: WIFI['x-forwarded-for'], isExempt: false};
  for (let read = 103; read < READ_LIMITS.aMinute; read++) readLimitsOf(server.services).count(wifi);
  expect([await lookUp(server.nobody, code), await lookUp(admin, code)]).toEqual([429, 200]);
});
