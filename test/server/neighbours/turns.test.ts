import {expect, test} from 'vitest';
import {addRoom} from '#server/features/queue/today/rooms';
import {onPostgres, testServer} from '#test/support/onBothDatabases';

/** Longer than any turn or step. */
function computeForLong(): void {
  for (const until = performance.now() + 30; performance.now() < until;);
}

async function twoPractices() {
  const server = await testServer();
  const [large, small] = [await server.createPractice(), await server.createPractice()];
  const {store} = server.services;
  const rooms = async () => (await large.admin.get('/rooms')).items.map(({name}) => name).sort();
  return {store, large, small, rooms};
}

test('a long read lets a write in without being asked, and still sees the rows that it began with', async () => {
  const {store, large} = await twoPractices();
  const seen = await store.read(large.id, async scope => {
    let isWritten = false;
    void store.write(large.id, other => addRoom(other, 'A')).then(() => (isWritten = true));
    while (!isWritten) await scope.from('queues').select('id').execute();
    return scope.from('rooms').select('name').execute();
  });
  expect(seen).toEqual([]);
});

test('a read that fails while its other query has paused leaves the connection free', async () => {
  const {store, large, rooms} = await twoPractices();
  const reading = store.read(large.id, scope => {
    computeForLong();
    return Promise.all([scope.from('rooms').selectAll().execute(), Promise.reject(new Error('failed'))]);
  });
  await expect(reading).rejects.toThrow('failed');
  await large.addRoom('A');
  expect(await rooms()).toEqual(['A']);
});

test("a long write lets another practice's write in, and keeps its own practice's out", async () => {
  const {store, large, small, rooms} = await twoPractices();
  const order: string[] = [];
  let own: Promise<unknown>;
  await store.write(large.id, async scope => {
    await addRoom(scope, 'A');
    own = store.write(large.id, async () => order.push('own'));
    void store.write(small.id, async () => order.push('other'));
    while (order.length === 0) {
      await scope.from('queues').select('id').execute();
      await scope.commitSoFar();
    }
    await addRoom(scope, 'B');
    order.push('long');
  });
  await own;
  expect(order).toEqual(['other', 'long', 'own']);
  expect(await rooms()).toEqual(['A', 'B']);
});

test('a long write that fails keeps its committed steps on SQLite, and frees its practice', async () => {
  const {store, large, rooms} = await twoPractices();
  const writing = store.write(large.id, async scope => {
    await addRoom(scope, 'A');
    computeForLong();
    await scope.commitSoFar();
    await addRoom(scope, 'B');
    throw new Error('failed');
  });
  await expect(writing).rejects.toThrow('failed');
  await large.addRoom('C');
  expect(await rooms()).toEqual(onPostgres ? ['C'] : ['A', 'C']);
});
