import {expect, test} from 'vitest';
import {addCard} from '../../server/features/cards/cards';
import {addRoom, listRooms} from '../../server/features/rooms/rooms';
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
