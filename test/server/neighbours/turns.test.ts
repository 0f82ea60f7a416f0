import {expect, test} from 'vitest';
import {addRoom} from '#server/features/queue/today/rooms';
import {testServer} from '#test/support/onBothDatabases';
import {computeForLong} from './longWork';

async function onePractice() {
  const server = await testServer();
  const large = await server.createPractice();
  const {store} = server.services;
  const rooms = async () => (await large.admin.get('/rooms')).items.map(({name}) => name).sort();
  return {store, large, rooms};
}

test('a long read lets a write in without being asked, and still sees the rows that it began with', async () => {
  const {store, large} = await onePractice();
  const seen = await store.read(large.id, async scope => {
    let isWritten = false;
    void store.write(large.id, other => addRoom(other, 'A')).then(() => (isWritten = true));
    while (!isWritten) await scope.from('queues').select('id').execute();
    return scope.from('rooms').select('name').execute();
  });
  expect(seen).toEqual([]);
});

test('a read that fails while its other query has paused leaves the connection free', async () => {
  const {store, large, rooms} = await onePractice();
  const reading = store.read(large.id, scope => {
    computeForLong();
    return Promise.all([scope.from('rooms').selectAll().execute(), Promise.reject(new Error('failed'))]);
  });
  await expect(reading).rejects.toThrow('failed');
  await large.addRoom('A');
  expect(await rooms()).toEqual(['A']);
});
