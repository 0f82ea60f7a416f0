import {expect, test} from 'vitest';
import {forEachPractice} from '../../server/jobs/eachPractice';
import {testServer} from '../support/onBothDatabases';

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
