import {cpSync, rmSync} from 'node:fs';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {withDatabase} from '#server/commands/withDatabase';
import {readConfig} from '#server/config';
import {addToOutbox, type Queued} from '#server/db/outboxRows';
import type {Scope} from '#server/db/scope';
import {addRoom} from '#server/features/queue/today/rooms';
import {OutboxWorker} from '#server/jobs/outbox';
import {onPostgres, testServer} from '#test/support/onBothDatabases';
import {scratchFolder} from '#test/support/scratchFolder';
import type {TestServer} from '#test/support/server';
import {busyPractice, stoppedClock} from '../trust/busyPractice';
import {allRows} from '../trust/tables';
import {computeForLong, endStep} from './longWork';

async function openPractice(options = {}) {
  const server = await testServer(options);
  const practice = await server.createPractice();
  const rooms = async () => (await practice.admin.get('/rooms')).items.map(({name}) => name).sort();
  const write = (work: (scope: Scope) => Promise<unknown>) => server.services.store.write(practice.id, work);
  return {server, practice, rooms, write};
}

const journalEntries = async ({services}: TestServer) =>
  (await sql`select undo from undo_journal`.execute(services.database.db)).rows;

/** Goes on, step after step, until something else has happened. */
async function workUntil(scope: Scope, hasHappened: () => unknown) {
  while (!(await hasHappened())) await scope.from('queues').select('id').execute();
}

test("a long write lets another practice's write in, while its own practice sees nothing of it until it is whole", async () => {
  const {server, practice, rooms, write} = await openPractice();
  const small = await server.createPractice();
  const order: string[] = [];
  let own: Promise<unknown>, seen: Promise<string[]>;
  await write(async scope => {
    await addRoom(scope, 'A');
    await endStep(scope);
    own = write(async () => order.push('own'));
    seen = server.services.store.read(practice.id, async other => (await other.allRows('rooms')).map(({name}) => name));
    void server.services.store.write(small.id, async () => order.push('other'));
    await workUntil(scope, () => order.length > 0);
    if (onPostgres) await seen;
    await addRoom(scope, 'B');
    order.push('long');
  });
  await own;
  expect(order).toEqual(['other', 'long', 'own']);
  expect((await seen).sort()).toEqual(onPostgres ? [] : ['A', 'B']);
  expect(await rooms()).toEqual(['A', 'B']);
  if (!onPostgres) expect(await journalEntries(server)).toEqual([]);
});

test('a long write that fails leaves every row of every table as it was', async () => {
  const server = await testServer({clock: stoppedClock()});
  const {id} = await busyPractice(server);
  await server.catchUp();
  await server.background.stop();
  const before = await allRows(server);
  const writing = server.services.store.write(id, async scope => {
    await addRoom(scope, "Dr. O'Neill; -- ?");
    await scope.update('slots').set({state: 'cancelled', kindIds: '["a"]'}).execute();
    await scope.update('tickets').set({position: 0.1, deviceRef: null}).execute();
    await scope.updatePractice({wrappedKey: ''});
    await endStep(scope);
    await scope.shared.deleteFrom('practices').where('id', '=', id).execute();
    await endStep(scope);
    throw new Error('failed');
  });
  await expect(writing).rejects.toThrow('failed');
  expect(await allRows(server)).toEqual(before);
  if (!onPostgres) expect(await journalEntries(server)).toEqual([]);
});

test('independent items are each written once, however long they take', async () => {
  const {server, practice, rooms} = await openPractice();
  await server.services.store.writeEach(practice.id, ['A', 'B', 'C'], async (scope, name) => {
    await addRoom(scope, name);
    if (name === 'B') await endStep(scope);
    else computeForLong();
  });
  expect(await rooms()).toEqual(['A', 'B', 'C']);
});

test.skipIf(onPostgres)('what a crash left of a long write is gone for the next server or command', async () => {
  const {server, practice, rooms, write} = await openPractice();
  await practice.addRoom('Old');
  const [atCrash, {DATA_DIR}] = [scratchFolder(), server.env];
  await write(async scope => {
    await scope.delete('rooms').execute();
    await addRoom(scope, 'New');
    await endStep(scope);
    cpSync(DATA_DIR, atCrash, {recursive: true, filter: name => !/\.lock|-shm/.test(name)});
  });
  await server.stop();
  rmSync(DATA_DIR, {recursive: true});
  cpSync(atCrash, DATA_DIR, {recursive: true});
  await server.restart();
  expect(await rooms()).toEqual(['Old']);

  const config = readConfig({...server.env, DATA_DIR: atCrash});
  const found = await withDatabase(config, 'beside', ({db}) => db.selectFrom('rooms').select('name').execute());
  expect(found).toEqual([{name: 'Old'}]);
});

test.skipIf(onPostgres)(
  'a long write that fills the disk is taken back, at the latest when there is room',
  async () => {
    const {server, practice, rooms, write} = await openPractice({logsErrors: true});
    const other = await server.createPractice();
    const {db} = server.services.database;
    const writing = write(async scope => {
      await addRoom(scope, 'A');
      await endStep(scope);
      let isLocked = false;
      void sql`pragma query_only = on`.execute(db).then(() => (isLocked = true));
      await workUntil(scope, () => isLocked);
      await sql`pragma max_page_count = 1`.execute(scope.shared);
      await scope
        .update('rooms')
        .set({name: 'x'.repeat(1e6)})
        .execute();
    });
    await expect(writing).rejects.toMatchObject({code: 'SQLITE_FULL'});
    expect((await practice.admin.request('GET', '/rooms')).status).toBe(503);
    expect((await other.admin.request('GET', '/rooms')).status).toBe(200);

    await sql`pragma query_only = off`.execute(db);
    expect(await rooms()).toEqual([]);
  },
);

test.skipIf(onPostgres)('a backup holds no part of a long write', async () => {
  const {server, write} = await openPractice();
  let saved: Promise<unknown>;
  await write(async scope => {
    await addRoom(scope, 'A');
    await endStep(scope);
    saved = server.services.database.snapshot(db => db.selectFrom('rooms').select('name').orderBy('name').execute());
    await endStep(scope);
    await addRoom(scope, 'B');
  });
  expect(await saved).toEqual([{name: 'A'}, {name: 'B'}]);
});

test.skipIf(onPostgres)('nothing is delivered for a long write until it is whole', async () => {
  const {server, practice} = await openPractice();
  const {database, clock} = server.services;
  const delivered: string[] = [];
  const deliver = async (event): Promise<void> => void delivered.push(event.practiceId);
  const worker = new OutboxWorker({name: 'test', events: [], deliver}, server.services);
  const rowOf = (practiceId: string): Queued[] => [
    {consumer: 'test', practiceId: null, event: {type: 'practice_deleted', practiceId}},
  ];
  await database.write(db => addToOutbox(db, clock(), rowOf('whole')));
  await database.longWrites.run(practice.id, async (db, {mark, pauseIfDue}) => {
    await addToOutbox(db, clock(), rowOf('long'), mark);
    computeForLong();
    await pauseIfDue();
    let isDrained = false;
    void worker.drain().then(() => (isDrained = true));
    while (!isDrained) await db.selectFrom('queues').select('id').execute();
    expect(delivered).toEqual(['whole']);
  });
  await worker.drain();
  expect(delivered).toEqual(['whole', 'long']);
});
