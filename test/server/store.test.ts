import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, test} from 'vitest';
import {cached} from '#server/db/cached';
import {addCard} from '#server/features/notify/cards/cards';
import {addRoom, listRooms} from '#server/features/queue/today/rooms';
import {openServices} from '#server/openServices';
import {testServer} from '#test/support/onBothDatabases';
import {stoppedClock} from './trust/busyPractice';

async function practiceStore(options?) {
  const server = await testServer(options);
  const {id} = await server.createPractice();
  const {store, database} = server.services;
  const stored = async () =>
    (await database.db.selectFrom('rooms').select('name').orderBy('name').execute()).map(room => room.name);
  return {server, id, store, stored};
}

test('of writes that arrive together, one that fails takes back only its own work', async () => {
  const {id, store, stored} = await practiceStore();
  const add = (name: string) =>
    store.write(id, async scope => {
      await addRoom(scope, name);
      const seen = (await listRooms(scope)).map(room => room.name);
      if (name === 'B') throw new Error('refused');
      return seen;
    });

  const outcomes = await Promise.allSettled(['A', 'B', 'C'].map(add));

  expect(outcomes.map(({status}) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  const seen = outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? [outcome.value.sort().join('')] : []));
  expect(seen).toContain('AC');
  expect(await stored()).toEqual(['A', 'C']);
  expect((await store.read(id, listRooms)).map(room => room.name).sort()).toEqual(['A', 'C']);
});

test('a query keeps to each practice, and to the clock', async () => {
  const {server, id, store} = await practiceStore();
  const other = await server.createPractice();
  const expiresAt = server.clock.now() + 60_000;
  await store.write(id, scope => scope.insertRow('deviceBlocks', {id: 'block', blockedRef: 'ref', expiresAt}));
  const find = (practiceId: string) => store.read(practiceId, scope => scope.findRow('deviceBlocks', 'block'));

  await store.write(other.id, scope => scope.updateRow('deviceBlocks', 'block', {blockedRef: 'changed'}));

  expect(await find(id)).toMatchObject({blockedRef: 'ref'});
  expect(await find(other.id)).toBeUndefined();
  server.clock.advance(60_000);
  expect(await find(id)).toBeUndefined();
});

test('a read may not write', async () => {
  const {id, store, stored} = await practiceStore();
  const insert = (name: string) => scope => scope.insertRow('rooms', {id: name, name, busyUntil: 0, sortIndex: 0});
  await store.write(id, insert('A'));

  await expect(store.read(id, insert('B'))).rejects.toThrow('A read may not write');
  expect(await stored()).toEqual(['A']);
});

test('a cached result is loaded again after a write to its table, and only then', async () => {
  const {id, store} = await practiceStore({clock: stoppedClock()});
  const loads: string[] = [];
  const load = cached(
    (scope, deviceRef: string) => (loads.push(deviceRef), scope.rowsWhere('cards', 'deviceRef', deviceRef)),
  );
  const cardsOf = (deviceRef: string) => store.read(id, scope => load(scope, deviceRef));
  const counts = async () => [(await cardsOf('01')).length, (await cardsOf('02')).length];
  await counts();
  await store.write(id, scope => addRoom(scope, 'A'));
  await counts();
  expect(loads).toEqual(['01', '02']);

  await store.write(id, scope => addCard(scope, {type: 'notice', kind: 'broadcast', deviceRef: '02'}));
  expect(await counts()).toEqual([0, 1]);

  await store.write(id, scope => scope.delete('cards').execute());
  expect(await counts()).toEqual([0, 0]);
});

test('a cached result ends with the minute, and with the first of its rows to expire, also inside another', async () => {
  const {server, id, store} = await practiceStore({clock: stoppedClock()});
  const start = server.clock.now();
  await store.write(id, scope => scope.insertRow('deviceBlocks', {id: 'a', blockedRef: 'a', expiresAt: start + 5000}));
  const blocks = cached(scope => scope.from('deviceBlocks').selectAll().execute());
  const summary = cached(async scope => [(await blocks(scope)).length, scope.now - start]);
  const at = (milliseconds: number) => (server.clock.set(start + milliseconds), store.read(id, summary));

  expect(await at(0)).toEqual([1, 0]);
  expect(await at(4999)).toEqual([1, 0]);
  expect(await at(5000)).toEqual([0, 5000]);
  expect(await at(59_999)).toEqual([0, 5000]);
  expect(await at(60_000)).toEqual([0, 60_000]);
});

test("a table's cached rows follow each write, its expiry, and a write that is taken back", async () => {
  const {server, id, store} = await practiceStore({clock: stoppedClock()});
  const block = (name: string, minutes: number) => ({
    id: name,
    blockedRef: name,
    expiresAt: server.clock.now() + minutes * 60_000,
  });
  const refs = () =>
    store.read(id, async scope => (await scope.allRows('deviceBlocks')).map(row => row.blockedRef).sort());
  expect(await refs()).toEqual([]);

  await store.write(id, async scope => {
    await scope.insertRow('deviceBlocks', block('a', 5));
    await scope.insertRow('deviceBlocks', block('b', 10));
    await scope.updateRow('deviceBlocks', 'b', {blockedRef: 'c'});
  });
  const refused = store.write(id, async scope => {
    await scope.insertRow('deviceBlocks', block('d', 10));
    throw new Error('refused');
  });
  await expect(refused).rejects.toThrow('refused');

  expect(await refs()).toEqual(['a', 'c']);
  server.clock.advance(5 * 60_000);
  expect(await refs()).toEqual(['c']);
  await store.write(id, scope => scope.delete('deviceBlocks').execute());
  expect(await refs()).toEqual([]);
});

test.each([
  ['the commit', async () => {}],
  ['another query', scope => listRooms(scope)],
])('a statement that fails before %s fails its write with that cause, and harms no other', async (_, goOn) => {
  const {id, store, stored} = await practiceStore();
  const room = (name: string) => ({id: name, name, busyUntil: 0, sortIndex: 0});
  const write = (...names: string[]) =>
    store.write(id, async scope => {
      for (const name of names) await scope.insertRow('rooms', room(name));
      await goOn(scope);
    });

  await expect(write('A', 'A', 'B')).rejects.toThrow(/unique/i);
  await write('C');

  expect(await stored()).toEqual(['C']);
  expect((await store.read(id, listRooms)).map(({name}) => name)).toEqual(['C']);
});

test('reads that arrive together each get their own practice, as another server has just left it', async () => {
  const {server, id, store} = await practiceStore();
  const other = await server.createPractice({name: 'Praxis Süd'});
  const elsewhere = await openServices(server.services.config);
  onTestFinished(elsewhere.close);
  const names = async () =>
    (
      await Promise.allSettled([id, 'unknown', other.id, id].map(one => store.read(one, scope => scope.practice.name)))
    ).map(outcome => (outcome.status === 'fulfilled' ? outcome.value : outcome.reason.status));
  expect(await names()).toEqual(['Praxis Nord', 404, 'Praxis Süd', 'Praxis Nord']);

  await elsewhere.services.store.write(id, scope => scope.updatePractice({name: 'Praxis West'}));

  expect(await names()).toEqual(['Praxis West', 404, 'Praxis Süd', 'Praxis West']);
});

test('a call that no rule and no push is waiting for leaves nothing in the outbox', async () => {
  const server = await testServer();
  const {admin, queueId, callNext} = await server.createPractice();
  for (const patientName of ['Anna', 'Ben']) await server.patient().post('/tickets', {queueId, patientName});
  await server.drainOutbox();
  const queued = [];
  server.services.store.on('enqueued', consumer => queued.push(consumer));

  await callNext();
  expect(queued).toEqual([]);

  await admin.post('/workflows', {trigger: 'ticket_called', action: 'send_reminder', payload: 'insurance_card'});
  await callNext();
  await server.drainOutbox();
  expect(queued).toEqual(['workflows']);
});

test('a long read lets others write, and goes on with the rows that it began with', async () => {
  const server = await testServer();
  const {id, admin} = await server.createPractice();
  const rooms = await server.services.store.read(id, async scope => {
    let written = false;
    const writing = admin.post('/rooms', {name: 'Raum 1'}).finally(() => (written = true));
    while (!written) await sleep(1).then(() => scope.letOthersIn());
    await writing;
    return scope.from('rooms').selectAll().execute();
  });
  expect(rooms).toEqual([]);
  expect((await admin.get('/rooms')).items).toHaveLength(1);
});
