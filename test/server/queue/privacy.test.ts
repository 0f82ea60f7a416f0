import {readdirSync, readFileSync} from 'node:fs';
import {join as joinPath} from 'node:path';
import {expect, test} from 'vitest';
import {onPostgres} from '#test/support/onBothDatabases';
import type {TestServer} from '#test/support/server';
import {openWaitingRoom} from '#test/support/waitingRoom';

const NAMES = ["Zoë D'Angelo-Weiß", 'Mia & Ben <Kind>', 'Олена Коваленко', 'Ayşe Yılmaz'];

/** SQLite's files byte by byte; on PostgreSQL, every row of every table. */
async function everythingStored({env, services}: TestServer) {
  if (!onPostgres)
    return readdirSync(env.DATA_DIR)
      .map(file => readFileSync(joinPath(env.DATA_DIR, file), 'utf8'))
      .join();
  const {db} = services.database;
  const tables = await db.introspection.getTables();
  return JSON.stringify(
    await Promise.all(
      tables.map(({name}) =>
        db
          .selectFrom(name as 'tickets')
          .selectAll()
          .execute(),
      ),
    ),
  );
}

test('names arrive unchanged, however they were composed', async () => {
  const {join, waiting} = await openWaitingRoom();
  for (const name of NAMES) await join(` ${name.normalize('NFD')} `);
  expect(await waiting()).toEqual(NAMES);
});

test('nothing personal can be found in the database or the log', async () => {
  const {server, admin, queueId, join, change, callNext} = await openWaitingRoom();
  const patient = await join(NAMES[0]);
  const details = {patientName: NAMES[2], phone: '040 7654321', birthDate: '1948-03-14', note: 'Verdacht auf Masern'};
  const walkIn = await admin.post('/tickets', {queueId, ...details}, {'idempotency-key': 'stored-answer'});
  await change(patient, {patientName: NAMES[3], infectious: true});
  await admin.post('/broadcasts', {text: 'Notfall im Haus'});
  await callNext();
  await admin.request('POST', '/tickets', {queueId, patientName: NAMES[1], persons: 9});

  const stored = (await everythingStored(server)) + server.log.join();
  expect(stored).toContain(walkIn.id);
  const secrets = [
    ...NAMES,
    ...Object.values(details),
    'infectious',
    'Notfall',
    patient.device.deviceId,
    walkIn.claimToken.slice(4),
  ];
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
});
