import {join} from 'node:path';
import {beforeEach, expect, onTestFinished, test} from 'vitest';
import {DAY, iso} from '#common/domain/time';
import {restoreBackup} from '#server/backup/restoreBackup';
import {withDatabase} from '#server/commands/withDatabase';
import {readConfig} from '#server/config';
import {STEPS} from '#server/migrations';
import {practiceTable} from '#server/migrations/columns';
import {storedData, type Step} from '#server/migrations/storedData';
import {dataOf, fileOf, jsonOf, sqliteFolderOf} from '#test/release/fixture';
import {clientOf} from '#test/support/client';
import {newDatabaseUrl, onPostgres, templateDatabase, testServer} from '#test/support/onBothDatabases';
import {query} from '#test/support/postgres';
import {movableClock} from '#test/support/server';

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

// Later files share it, so it must be made before a step is added.
beforeEach(async () => void (await templateDatabase()));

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
  const {now, answers, code} = jsonOf(RELEASE, `${kind}.json`);
  const names = answers.find(({path}) => path === `/practices/${code}/bookings`).answer.items.map(({name}) => name);
  const env = {DATA_DIR: join(folder, empty ? 'empty' : ''), DATABASE_URL, MASTER_KEY_FILE};
  return {names, now, env, admin: answers[0].credential, config: readConfig(env)};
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

/** A server that opens the release's data, after `prepare` has added to it as that release would have. */
async function upgraded(prepare: Step) {
  const {now, env, admin} = await released();
  addStep('099-prepare', prepare);
  const server = await testServer({clock: movableClock(now), env});
  return {server, now, admin: clientOf(server.url, admin)};
}

test('a room that release 1.0 marked busy by hand is free the next day', async () => {
  const {server, admin} = await upgraded(async (_, {db}) => {
    await db.updateTable('rooms').set({busyUntil: Number.MAX_SAFE_INTEGER}).execute();
  });
  const status = async () => (await admin.get('/rooms')).items[0].status;
  server.clock.set('2027-02-02T02:59:00Z');
  expect(await status()).toBe('busy');
  server.clock.set('2027-02-02T03:00:00Z');
  expect(await status()).toBe('free');
});

test("release 1.0's invitations get 14 days from the upgrade, and a queued mail still goes", async () => {
  const {server, now, admin} = await upgraded(async (_, {db}, now) => {
    const pending = db.updateTable('members').set({joined: false, createdAt: now - 60 * DAY});
    const {id, practiceId} = await pending.where('role', '=', 'staff').returningAll().executeTakeFirstOrThrow();
    const event = JSON.stringify({type: 'member_invited', memberId: id, language: 'de'});
    const times = {attempts: 0, createdAt: now, dueAt: now, expiresAt: now + DAY};
    await db
      .insertInto('outbox')
      .values({id, practiceId, consumer: 'invitation-mail', event, ...times})
      .execute();
  });
  await server.drainOutbox();
  const {email, invitation} = (await admin.get('/members')).items.find(({joined}) => !joined);
  expect(invitation).toEqual({state: 'sent', endsAt: expect.stringContaining(iso(now + 14 * DAY).slice(0, 16))});
  expect(server.mailbox.triesTo(email)).toBe(1);
});
