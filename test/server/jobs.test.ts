import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {DAY} from '#common/domain/time';
import {forEachPractice} from '#server/jobs/eachPractice';
import {sweep} from '#server/jobs/sweep';
import {eventually} from '#test/support/eventually';
import {onPostgres, testServer} from '#test/support/onBothDatabases';

test('a job goes on past a practice that fails or is gone, and reports only the failure', async () => {
  const server = await testServer({logsErrors: true});
  const {services} = server;
  const [broken, sound] = [await server.createPractice(), await server.createPractice()];
  const reached = [];
  await forEachPractice(services, 'trial', [broken.id, 'deleted', sound.id], id =>
    services.store.write(id, async () => {
      if (id === broken.id) throw new Error('Broken');
      reached.push(id);
    }),
  );
  expect(reached).toEqual([sound.id]);
  expect(server.errors().map(line => JSON.parse(line).task)).toEqual(['trial']);
});

test.runIf(onPostgres)('the sweep waits for no counter that a request is renewing, and leaves it', async () => {
  const {services, clock} = await testServer();
  const {database} = services;
  const counters = ['first', 'renewed'].map((id, place) => ({id, count: 1, expiresAt: clock.now() + DAY + place}));
  await database.db.insertInto('counters').values(counters).execute();
  const left = async () => (await database.db.selectFrom('counters').select('id').execute()).map(({id}) => id);

  await database.write(async db => {
    await db
      .updateTable('counters')
      .set({expiresAt: clock.now() + 3 * DAY})
      .where('id', '=', 'renewed')
      .execute();
    clock.advance(2 * DAY);
    await sweep.run(services);
  });
  expect(await left()).toEqual(['renewed']);
});

test('a server that stops amid live updates finishes them first', async () => {
  const server = await testServer();
  const {id, admin} = await server.createPractice();
  await admin.watch('rooms');
  const {store} = server.services;
  const read = store.read.bind(store);
  const reads = [];
  store.read = (practiceId, work) => {
    reads.push(sleep(300).then(() => read(practiceId, work)));
    return reads.at(-1);
  };

  await store.write(id, async scope => scope.touch('rooms'));
  await eventually(() => reads.length);
  await server.stop();
  await expect(reads[0]).resolves.toEqual([]);
});
