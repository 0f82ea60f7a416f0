import {expect, onTestFinished, test} from 'vitest';
import {addCard} from '../../server/features/cards/cards';
import {addRoom, listRooms} from '../../server/features/rooms/rooms';
import {openServices} from '../../server/openServices';
import {testServer} from '../support/onBothDatabases';

async function practiceStore() {
  const server = await testServer();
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
  expect((await store.recall(id, listRooms)).map(room => room.name).sort()).toEqual(['A', 'C']);
});

test('a query that is compiled once keeps to each practice, and to the clock', async () => {
  const {server, id, store} = await practiceStore();
  const other = await server.createPractice();
  const expiresAt = server.clock.now() + 60_000;
  await store.write(id, scope => scope.insertRow('deviceBlocks', {id: 'block', blockedRef: 'ref', expiresAt}));
  const find = (practiceId: string) => store.recall(practiceId, scope => scope.findRow('deviceBlocks', 'block'));

  await store.write(other.id, scope => scope.updateRow('deviceBlocks', 'block', {blockedRef: 'changed'}));

  expect(await find(id)).toMatchObject({blockedRef: 'ref'});
  expect(await find(other.id)).toBeUndefined();
  server.clock.advance(60_000);
  expect(await find(id)).toBeUndefined();
});

test('a read may not use a write that is already compiled', async () => {
  const {id, store, stored} = await practiceStore();
  const insert = (name: string) => scope => scope.insertRow('rooms', {id: name, name, busyUntil: 0, sortIndex: 0});
  await store.write(id, insert('A'));

  await expect(store.read(id, insert('B'))).rejects.toThrow('A read may not write');
  expect(await stored()).toEqual(['A']);
});

test("a write for one device leaves another's view alone, and a write for all does not", async () => {
  const {id, store} = await practiceStore();
  const loads: string[] = [];
  const cardsOf = (deviceRef: string) =>
    store.read(id, scope =>
      scope.remember(deviceRef, fresh => (loads.push(deviceRef), fresh.rowsOfDevice('cards', deviceRef))),
    );
  const counts = async () => [(await cardsOf('01')).length, (await cardsOf('02')).length];
  await counts();

  await store.write(id, scope => addCard(scope, {type: 'notice', kind: 'broadcast', deviceRef: '02'}));
  expect(await counts()).toEqual([0, 1]);
  expect(loads).toEqual(['01', '02', '02']);

  await store.write(id, scope => scope.delete('cards').execute());
  expect(await counts()).toEqual([0, 0]);
});

test.each([
  ['the commit', async () => {}],
  ['another query', scope => listRooms(scope)],
])('a statement that fails unseen before %s fails its write with that cause, and harms no other', async (_, goOn) => {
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
  expect((await store.recall(id, listRooms)).map(({name}) => name)).toEqual(['C']);
});

test('reads that arrive together each get their own practice, as another server has just left it', async () => {
  const {server, id, store} = await practiceStore();
  const other = await server.createPractice({name: 'Praxis Süd'});
  const elsewhere = await openServices(server.services.config);
  onTestFinished(elsewhere.close);
  const names = async () =>
    (
      await Promise.allSettled(
        [id, 'unknown', other.id, id].map(one => store.recall(one, scope => scope.practice.name)),
      )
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
