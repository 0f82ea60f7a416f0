import {join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {restoreBackup} from '#server/backup/restoreBackup';
import {withDatabase} from '#server/commands/withDatabase';
import {readConfig} from '#server/config';
import {STEPS} from '#server/migrations';
import {practiceTable} from '#server/migrations/columns';
import {storedData, type Step} from '#server/migrations/storedData';
import {dataOf, fileOf, jsonOf, sqliteFolderOf} from '#test/release/fixture';
import {newDatabaseUrl, onPostgres} from '#test/support/onBothDatabases';
import {query} from '#test/support/postgres';

const RELEASE = '1.0.0';

/** What a later release might do: the name leaves the booking for a table of its own, under another id and field. */
const splitBookings: Step = async (schema, {db, sealerOf}) => {
  await practiceTable(schema, 'attendees').addColumn('fullName', 'text').execute();
  for (const booking of await db.selectFrom('bookings').selectAll().execute()) {
    const sealer = await sealerOf(booking.practiceId);
    const id = `attendee of ${booking.id}`;
    const fullName = sealer.seal(id, 'fullName', sealer.open(booking, 'name'));
    await db.insertInto('attendees').values({id, practiceId: booking.practiceId, fullName}).execute();
  }
  await schema.alterTable('bookings').dropColumn('name').execute();
};

function addStep(name: string, step: Step) {
  STEPS[name] = step;
  onTestFinished(() => void delete STEPS[name]);
}

async function released({empty = false} = {}) {
  const kind = onPostgres && !empty ? 'postgres' : 'sqlite';
  const {folder, remove} = sqliteFolderOf(RELEASE);
  onTestFinished(remove);
  const DATABASE_URL = await newDatabaseUrl();
  if (kind === 'postgres') await query(DATABASE_URL, String(dataOf(RELEASE, kind)));
  const MASTER_KEY_FILE = fileOf(RELEASE, `${kind}.throw-away-key`);
  const {answers, code} = jsonOf(RELEASE, `${kind}.json`);
  const names = answers.find(({path}) => path === `/practices/${code}/bookings`).answer.items.map(({name}) => name);
  return {names, config: readConfig({DATA_DIR: join(folder, empty ? 'empty' : ''), DATABASE_URL, MASTER_KEY_FILE})};
}

const valuesOf = (config, table: string, field: string) =>
  withDatabase(config, 'alone', async database => {
    const {db, sealerOf} = storedData(database.db, config.masterKeyFile);
    const rows = await db.selectFrom(table).selectAll().execute();
    return Promise.all(rows.map(async row => (await sealerOf(row.practiceId)).open(row, field)));
  });

test('a step moves sealed data into a new table', async () => {
  const {config, names} = await released();
  addStep('998-split', splitBookings);

  expect(names.length).toBeGreaterThan(1);
  expect(await valuesOf(config, 'attendees', 'fullName')).toEqual(expect.arrayContaining(names));
});

test('a step that fails takes back the steps before it too', async () => {
  const {config, names} = await released();
  addStep('998-split', splitBookings);
  addStep('999-fails', () => Promise.reject(new Error('no room')));

  await expect(valuesOf(config, 'attendees', 'fullName')).rejects.toThrow(/unchanged \(step 999-fails: no room/);

  delete STEPS['998-split'];
  delete STEPS['999-fails'];
  expect(await valuesOf(config, 'bookings', 'name')).toEqual(expect.arrayContaining(names));
});

test('a backup from before a table was split is restored at its own version, and then migrated', async () => {
  const {config, names} = await released({empty: true});
  addStep('998-split', splitBookings);

  await withDatabase(config, 'alone', database =>
    restoreBackup(database, config.masterKeyFile, fileOf(RELEASE, 'backup'), Date.now(), () => {}),
  );

  expect(await valuesOf(config, 'attendees', 'fullName')).toEqual(expect.arrayContaining(names));
});

test('a database that a newer release has migrated is refused', async () => {
  const {config} = await released();
  addStep('998-split', splitBookings);
  await valuesOf(config, 'attendees', 'fullName');
  delete STEPS['998-split'];

  await expect(valuesOf(config, 'bookings', 'name')).rejects.toThrow('A newer release has used this database');
});
