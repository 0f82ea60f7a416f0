import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test, vi} from 'vitest';
import {DAY, HOUR, MINUTE} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {readArchive} from '#server/backup/archive';
import {backupsIn} from '#server/db/backupFolder';
import {readState, saveState} from '#server/db/serverState';
import {confirmClock} from '#server/jobs/clockWatch';
import {newDatabaseUrl, testServer} from '#test/support/onBothDatabases';
import {runCommand} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';
import {openWaitingRoom} from '#test/support/waitingRoom';

const DAY_OF_BOOKING = {from: '2027-03-15', until: '2027-03-15'};

async function practiceWithBackups(options = {}) {
  const BACKUP_DIR = join(scratchFolder(), 'backups');
  const room = await openWaitingRoom({env: {BACKUP_DIR}, ...options});
  const {server, admin, queueId} = room;
  const series = {queueId, ...DAY_OF_BOOKING, weekdays: [1], startTime: '08:00', endTime: '09:00', minutes: 15};
  const [slot] = (await admin.post('/slots/series', series)).items;
  const patient = server.patient();
  await patient.post(`/slots/${slot.id}/book`, {name: 'Ayşe Yılmaz', phone: '0171 3920001'});
  await patient.put('/devices/me/push', {token: 'a-token'});

  const backups = (kind: string) => backupsIn(BACKUP_DIR).filter(backup => backup.kind === kind);
  async function countsIn({file}) {
    const counts = {};
    for await (const part of readArchive(file, readMasterKey(server.env.MASTER_KEY_FILE)))
      if ('rows' in part) counts[part.table] = (counts[part.table] ?? 0) + part.rows.length;
    return counts as Record<string, number>;
  }
  async function pass(time: number) {
    server.clock.advance(time);
    // The second round meets what the outbox noted in the first.
    await server.catchUp();
    await server.catchUp();
  }
  async function restored({file}) {
    const env = {...server.env, BACKUP_DIR: 'off', DATA_DIR: scratchFolder(), DATABASE_URL: await newDatabaseUrl()};
    const {stdout} = await runCommand(['restore', file], env);
    const {MASTER_KEY_FILE, DATA_DIR, DATABASE_URL} = env;
    const next = await testServer({clock: server.clock, env: {MASTER_KEY_FILE, DATA_DIR, DATABASE_URL}});
    await next.catchUp();
    return {stdout, next};
  }
  return {...room, BACKUP_DIR, patient, slot, backups, countsIn, pass, restored};
}

test('an hourly backup with bookings is kept for a day, and a daily one without for 30', async () => {
  const {backups, countsIn, pass, BACKUP_DIR} = await practiceWithBackups();
  await pass(MINUTE);
  writeFileSync(join(BACKUP_DIR, 'mine.backup'), '');
  expect(await countsIn(backups('hourly')[0])).toMatchObject({bookings: 1, contacts: 1, slots: 4, members: 1});
  const daily = await countsIn(backups('daily')[0]);
  expect(daily).toMatchObject({slots: 4, members: 1});
  expect(Object.keys(daily).join()).not.toMatch(/bookings|contacts|cards|pushAddresses/);

  for (let hour = 0; hour < 30; hour += 3) await pass(3 * HOUR + 1000);
  expect([backups('hourly').length, backups('daily').length]).toEqual([8, 2]);
  for (let day = 0; day < 32; day += 2) await pass(2 * DAY + 1000);
  expect([backups('hourly').length, backups('daily').length]).toEqual([1, 15]);
  expect(readdirSync(BACKUP_DIR)).toHaveLength(17);
});

test('within a minute of a removal or an erasure, the newest backup no longer holds it', async () => {
  const {admin, addStaff, pairTv, patient, backups, countsIn, pass} = await practiceWithBackups();
  const {memberId} = await addStaff('admin');
  await pairTv();
  await pass(MINUTE);
  const newest = () => countsIn(backups('hourly')[0]);
  expect(await newest()).toMatchObject({members: 2, displays: 1, bookings: 1});

  await admin.delete(`/members/${memberId}`);
  await pass(MINUTE);
  expect((await newest()).members).toBe(1);
  await admin.delete(`/displays/${(await admin.get('/displays')).items[0].id}`);
  await pass(MINUTE);
  expect(await newest()).not.toHaveProperty('displays');
  await patient.delete('/devices/me');
  await pass(MINUTE);
  expect(await newest()).not.toHaveProperty('bookings');

  const before = backups('hourly');
  await pass(MINUTE);
  expect([before.length, backups('hourly')]).toEqual([1, before]);
});

test("a restore says from when it is, tells the admins, frees the rooms and keeps today's figures and numbers", async () => {
  const {admin, code, addStaff, walkIns, callNext, addRoom, change, queueId, backups, pass, restored} =
    await practiceWithBackups();
  const colleague = await addStaff();
  const [first] = await walkIns('Ben', 'Mia');
  await callNext();
  await pass(10 * MINUTE);
  await change(first, {state: 'done'});
  await change(await callNext(await addRoom('Raum 1')), {state: 'in_room'});
  await pass(HOUR);
  const {seen} = (await admin.get('/statistics?days=1')).total;
  expect(seen).toBe(2);

  const {stdout, next} = await restored(backups('hourly')[0]);
  expect(stdout).toMatch(/as they were at 2027-02-01T09:10:.*Z\./);
  expect(next.mailbox.triesTo(colleague.email)).toBe(0);
  expect((await next.mailbox.take(admin.email, /Sicherung vom 01\.02\.2027, 10:10/)).text).toContain(
    'since then are missing',
  );
  const staff = await next.signIn(admin.email);
  expect((await staff.get('/rooms')).items).toMatchObject([{status: 'free'}]);
  expect((await staff.get('/statistics?days=1')).total.seen).toBe(seen);
  expect((await staff.post('/tickets', {queueId, patientName: 'Eva'})).number).toBe('A03');

  const daily = await restored(backups('daily')[0]);
  expect(daily.stdout).toContain('without bookings');
  expect((await daily.next.mailbox.take(admin.email, /Sicherung/)).text).toContain('all bookings are missing');
  expect((await daily.next.nobody.get(`/practices/${code}/slots?from=2027-03-15&until=2027-03-15`)).items).toHaveLength(
    3,
  );
});

test('a clock that jumps a year ahead and back destroys nothing, repeats no number and loses nobody', async () => {
  const {server, admin, code, queueId, patient, join, backups, pass} = await practiceWithBackups({clockJumps: true});
  const anna = await join('Anna');
  await pass(MINUTE);
  const [before, bookings] = [backups('hourly'), await patient.get(`/practices/${code}/bookings`)];

  await pass(364 * DAY);
  expect(server.log.join()).toMatch(/The clock went from 2027-02-01.* to 2028-01-31/);
  expect((await patient.get(`/practices/${code}/bookings`)).items).toEqual([]);
  const ben = await join('Ben');
  await ben.device.post(`/practices/${code}/messages`, {patientName: 'Ben', body: 'Hello'});
  await pass(2 * HOUR);
  expect(backups('hourly')).toEqual(expect.arrayContaining(before));

  await pass(-364 * DAY);
  expect((await patient.get(`/practices/${code}/bookings`)).items).toMatchObject([{id: bookings.items[0].id}]);
  const eva = await admin.post('/tickets', {queueId, patientName: 'Eva'});
  const board = (await admin.get('/tickets')).items.map(
    ({patientName, number, state}) => `${number} ${patientName} ${state}`,
  );
  expect(board).toEqual(['A01 Anna waiting', 'A02 Ben waiting', 'A03 Eva waiting']);
  expect([(await anna.view()).ahead, (await ben.view()).ahead, eva.ahead]).toEqual([0, 1, 2]);
  for (let hour = 0; hour < 3; hour++) await pass(HOUR);
  expect(backups('hourly').filter(({madeAt}) => madeAt > server.clock.now())).toEqual([]);

  await pass(DAY);
  const {db} = server.services.database;
  for (const table of ['tickets', 'messages', 'threads'] as const)
    expect(await db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('after ten days the 24-hour records go at once, and the calendar when nobody has objected', async () => {
  const {server, join, pass} = await practiceWithBackups({clockJumps: true});
  server.clock.advance(39 * DAY);
  await server.services.database.write(db => confirmClock(db, server.clock.now()));
  await pass(MINUTE);
  const count = async table => (await server.services.database.db.selectFrom(table).selectAll().execute()).length;
  expect(await count('bookings')).toBe(1);
  await join('Anna');
  await pass(10 * DAY);
  expect([await count('tickets'), await count('retiredNumbers'), await count('bookings')]).toEqual([0, 1, 1]);
  for (let step = 0; step < 4; step++) await pass(19 * HOUR);
  expect([await count('retiredNumbers'), await count('bookings')]).toEqual([0, 0]);
});

async function bookedAt(room: Awaited<ReturnType<typeof practiceWithBackups>>, day: string, startTime: string) {
  const series = {from: day, until: day, weekdays: [1, 2, 3, 4, 5, 6, 7], startTime, endTime: '16:00', minutes: 15};
  const [slot] = (await room.admin.post('/slots/series', {queueId: room.queueId, ...series})).items;
  const patient = room.server.patient();
  await patient.post(`/slots/${slot.id}/book`, {name: 'Ben'});
  return {listed: async () => (await patient.get(`/practices/${room.code}/bookings`)).items};
}

test.each(['running', 'stopped'])(
  'a jump of two days beside a %s server destroys no booking or backup',
  async state => {
    const room = await practiceWithBackups({clockJumps: true});
    const {server, backups, pass} = room;
    const booking = await bookedAt(room, '2027-02-01', '15:00');
    await pass(MINUTE);
    const before = backups('hourly');
    if (state === 'stopped') await server.stop();
    server.clock.advance(2 * DAY);
    if (state === 'stopped') await server.restart();
    await pass(MINUTE);
    expect(server.log.join()).toMatch(/The clock went from 2027-02-01.* to 2027-02-03/);
    expect(backups('hourly')).toEqual(expect.arrayContaining(before));
    await pass(-2 * DAY);
    expect(await booking.listed()).toMatchObject([{name: 'Ben'}]);
  },
);

test('a server that is off every other day still deletes past bookings and old backups, and fills schedules', async () => {
  const room = await practiceWithBackups({clockJumps: true});
  const {server, admin, queueId, backups, pass} = room;
  const {db} = server.services.database;
  const stored = async () => (await db.selectFrom('bookings').select('id').execute()).length;
  const fillFrom = async () => (await db.selectFrom('schedules').select('fillFrom').executeTakeFirst()).fillFrom;
  await bookedAt(room, '2027-02-01', '10:00');
  await bookedAt(room, '2027-02-02', '10:00');
  await admin.put(`/queues/${queueId}/schedule`, {week: [{weekday: 2, from: '08:00', until: '08:30', minutes: 15}]});
  await pass(3 * HOUR);
  const [[first], filled] = [backups('hourly'), await fillFrom()];
  await pass(50 * HOUR);
  // The one that was over before the gap goes on time.
  expect([await stored(), (await fillFrom()) > filled]).toEqual([2, true]);
  for (let round = 0; round < 5; round++) for (const hours of [20, 28]) await pass(hours * HOUR);
  expect(await stored()).toBe(1);
  expect(backups('hourly')).not.toContainEqual(first);
});

test('putting a year right dates nothing back that was made after the weekend before', async () => {
  const {server, admin, queueId, pass} = await practiceWithBackups({clockJumps: true});
  await pass(MINUTE);
  await pass(2 * DAY);
  const staff = await server.signIn(admin.email);
  const {id, expiresAt} = await staff.post('/tickets', {queueId, patientName: 'Eva'});
  await pass(364 * DAY);
  await pass(-364 * DAY);
  expect(await staff.get(`/tickets/${id}`)).toMatchObject({state: 'waiting', expiresAt});
});

test('a practice that could not be told of a restore is told later, and no other twice', async () => {
  const {server, admin, id, pass} = await practiceWithBackups({logsErrors: true});
  const other = await server.createPractice();
  const {database} = server.services;
  const restore = {madeAt: server.clock.now(), hasBookings: true, untold: [id, other.id, 'deleted']};
  await database.write(db => saveState(db, 'restore', restore));
  vi.spyOn(database, 'notify').mockImplementation(async (_, {practiceId}) => {
    if (practiceId === id) throw new Error('The disk is full');
  });
  await pass(MINUTE);
  await server.mailbox.take(other.admin.email, /Sicherung/);
  expect(server.mailbox.unread).toEqual([]);

  vi.restoreAllMocks();
  await pass(MINUTE);
  await server.mailbox.take(admin.email, /Sicherung/);
  expect([server.mailbox.unread, await readState(database.db, 'restore')]).toEqual([[], undefined]);
});

test('whoever joined under a clock that was hours ahead, in its tomorrow, comes onto the board', async () => {
  const {admin, join, pass} = await practiceWithBackups({clockJumps: true});
  await pass(22 * HOUR);
  await join('Ben');
  await pass(-22 * HOUR);
  expect((await admin.get('/tickets')).items).toMatchObject([{patientName: 'Ben', state: 'waiting'}]);
});

test('a reminder that a wrong clock sent early goes again on the real eve', async () => {
  const {server, code, patient, pass} = await practiceWithBackups({clockJumps: true});
  const reminders = async () =>
    (await patient.get(`/practices/${code}/cards`)).items.filter(({trigger}) => trigger === 'slot_tomorrow');
  const untilEve = Date.parse('2027-03-14T17:00:00Z') - server.clock.now();
  await pass(untilEve);
  expect(await reminders()).toHaveLength(1);
  await pass(-untilEve);
  expect(await reminders()).toEqual([]);
  await pass(untilEve);
  expect(await reminders()).toHaveLength(1);
});

test('after a year ahead, a new schedule fills the real days, an invitation ends in time, and backups rest', async () => {
  const {server, admin, code, queueId, backups, pass} = await practiceWithBackups({clockJumps: true});
  const {id} = await admin.post('/members', {email: 'neu@praxis.example', role: 'staff'});
  await pass(364 * DAY);
  const later = await server.signIn(admin.email);
  await later.put(`/queues/${queueId}/schedule`, {week: [{weekday: 2, from: '08:00', until: '08:30', minutes: 15}]});
  await later.post(`/members/${id}/invitation`);
  await later.patch(`/members/${id}`, {role: 'staff'});
  await pass(MINUTE);
  await pass(-364 * DAY);

  const {items} = await admin.get('/members');
  expect(items.find(member => member.id === id).invitation.endsAt).toMatch(/^2027-02-15/);
  await pass(MINUTE);
  const settled = backups('hourly');
  await pass(MINUTE);
  expect(backups('hourly')).toEqual(settled);
  const {fillFrom} = await server.services.database.db.selectFrom('schedules').select('fillFrom').executeTakeFirst();
  expect(fillFrom).toMatch(/^2028-02/);
  expect((await server.nobody.get(`/practices/${code}/slots?from=2027-02-02&until=2027-02-02`)).items).toHaveLength(2);
});

test("the desk's cancellation and a withdrawn link are each followed by a backup", async () => {
  const {admin, code, patient, backups, pass} = await practiceWithBackups();
  const [{id}] = (await patient.get(`/practices/${code}/bookings`)).items;
  await pass(MINUTE);
  for (const act of [
    () => admin.post(`/practices/${code}/contacts/${id}/new-link`),
    () => admin.delete(`/bookings/${id}`),
  ]) {
    await pass(MINUTE);
    const [before] = backups('hourly');
    await act();
    await pass(MINUTE);
    expect(backups('hourly')[0].madeAt).toBeGreaterThan(before.madeAt);
  }
});

test('what outlives a booking or a request is in the hourly backup, but not in the daily one', async () => {
  const {server, id: practiceId, queueId, backups, countsIn, pass} = await practiceWithBackups();
  const row = {id: 'gone', practiceId, expiresAt: server.clock.now() + 14 * DAY};
  const copy = {...row, bookingId: 'gone', queueId, start: row.expiresAt, minutes: 15, isEntered: true};
  await server.services.database.write(async db => {
    await db.insertInto('calendarCopies').values(copy).execute();
    await db
      .insertInto('endings')
      .values({...row, finished: true})
      .execute();
  });
  await pass(DAY);
  expect(await countsIn(backups('hourly')[0])).toMatchObject({calendarCopies: 1, endings: 1});
  expect(Object.keys(await countsIn(backups('daily')[0])).join()).not.toMatch(/calendarCopies|endings/);
});
