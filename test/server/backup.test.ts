import {copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {expect, test} from 'vitest';
import {addDays, dayOf, MINUTE} from '#common/domain/time';
import {clientOf} from '#test/support/client';
import {phonePhoto} from '#test/support/files';
import {newDatabaseUrl, testServer} from '#test/support/onBothDatabases';
import {runCommand, spawnCommand} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';
import {realClock} from '#test/support/server';

async function busyPractice(env = {}) {
  const server = await testServer({clock: await realClock(), env});
  const practice = await server.createPractice();
  const {admin, queueId} = practice;
  const day = addDays(dayOf(Date.now(), 'Europe/Berlin'), 7);
  await admin.post('/rooms', {name: 'Raum 2'});
  const series = {
    queueId,
    from: day,
    until: day,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    startTime: '08:00',
    endTime: '09:00',
    minutes: 15,
    includeHolidays: true,
  };
  const [slot] = (await admin.post('/slots/series', series)).items;
  const patient = server.patient();
  await patient.post(`/slots/${slot.id}/book`, {name: 'Ayşe Yılmaz', reason: 'Husten'});
  await server.patient().post('/tickets', {queueId, patientName: 'Olena'});
  const folder = dirname(server.env.MASTER_KEY_FILE);
  return {...practice, server, patient, folder, file: join(folder, 'backup')};
}

test('a backup made on SQLite, beside the running server, restores into either database', async () => {
  const {server, admin, patient, code, folder, file} = await busyPractice({DATABASE_URL: ''});
  const backup = await runCommand(['backup', file], server.env);
  expect(backup).toMatchObject({status: 0, stdout: expect.stringContaining('bookings')});
  expect(backup.stdout).not.toMatch(/ (tickets|idempotencyKeys|sessions|outbox) /);
  expect(readFileSync(file, 'utf8')).not.toMatch(/Praxis Nord|praxis\.example/);
  await admin.post('/rooms', {name: 'Made after the backup'});
  const revisionBefore = Number((await admin.request('GET', '/rooms')).headers.get('x-revision'));

  const env = {
    MASTER_KEY_FILE: server.env.MASTER_KEY_FILE,
    DATA_DIR: join(folder, 'restored'),
    DATABASE_URL: await newDatabaseUrl(),
  };
  expect(await runCommand(['restore', file], env)).toMatchObject({status: 0, stderr: ''});

  const restored = await testServer({clock: await realClock(), env});
  const staff = await restored.signIn(admin.email);
  const rooms = await staff.request('GET', '/rooms');
  expect(rooms.body.items.map(room => room.name)).toEqual(['Raum 2']);
  expect(Number(rooms.headers.get('x-revision'))).toBeGreaterThan(revisionBefore);
  expect((await staff.get('/tickets')).items).toEqual([]);
  expect((await clientOf(restored.url, {token: admin.token}).request('GET', '/rooms')).status).toBe(401);
  const mine = `/practices/${code}/bookings`;
  expect(await restored.patient(patient.deviceId).get(mine)).toEqual(await patient.get(mine));
  expect(JSON.stringify(await patient.get(mine))).toContain('Ayşe Yılmaz');
});

test("after a restore, a calendar entry's SEQUENCE is above that of a move which the backup lacks", async () => {
  const {server, admin, patient, code, folder, file} = await busyPractice();
  expect(await runCommand(['backup', file], server.env)).toMatchObject({status: 0});
  const [{id}] = (await patient.get(`/practices/${code}/bookings`)).items;
  const [free] = (await patient.get(`/practices/${code}/slots`)).items;
  await patient.patch(`/bookings/${id}`, {slotId: free.id});
  const sequences = async (device, staff) => {
    const files = [await device.get(`/bookings/${id}/calendar`), await staff.post('/exports/bookings.ics')];
    return files.map(file => Number(/^SEQUENCE:(\d+)/m.exec(file.toString())[1]));
  };
  expect(await sequences(patient, admin)).toEqual([1, 1]);

  const {MASTER_KEY_FILE} = server.env;
  const env = {MASTER_KEY_FILE, DATA_DIR: join(folder, 'restored'), DATABASE_URL: await newDatabaseUrl()};
  expect(await runCommand(['restore', file], env)).toMatchObject({status: 0, stderr: ''});
  const restored = await testServer({clock: await realClock(), env});
  const after = await sequences(restored.patient(patient.deviceId), await restored.signIn(admin.email));
  expect(Math.min(...after)).toBeGreaterThan(1);
});

test('a backup leaves out a ticket that a server stamped after the backup began', async () => {
  const {server, queueId, file} = await busyPractice();
  server.clock.advance(MINUTE);
  await server.patient().post('/tickets', {queueId, patientName: 'Mia'});
  const {stdout} = await runCommand(['backup', file], server.env);
  expect(stdout).toContain(' bookings ');
  expect(stdout).not.toMatch(/ (tickets|idempotencyKeys) /);
});

test('a backup is finished though nobody reads what it prints', async () => {
  const {server, file} = await busyPractice();
  const {child, ended} = spawnCommand(['backup', file], server.env);
  child.stdout.destroy();
  expect(await ended).toMatchObject({status: 0, stderr: ''});
  expect(existsSync(file)).toBe(true);
});

test('a backup that cannot be written says so in one line, and leaves nothing behind', async () => {
  const {server, folder} = await busyPractice();
  for (const file of [join(folder, 'missing', 'backup'), '']) {
    const {status, stderr} = await runCommand(['backup', file], server.env);
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^Cannot write .*\n$/)]);
    expect(readdirSync('.').filter(name => name.endsWith('.unfinished'))).toEqual([]);
  }
});

test('a folder or database that no server has used does not pass for an empty server, and is given no key', async () => {
  const folder = scratchFolder();
  const env = {DATA_DIR: folder, DATABASE_URL: await newDatabaseUrl(), MASTER_KEY_FILE: join(folder, 'master.key')};
  for (const args of [
    ['practices', 'list'],
    ['sign-up', 'close'],
    ['backup', join(folder, 'backup')],
    ['rotate-key'],
  ]) {
    expect(await runCommand(args, env)).toMatchObject({status: 1, stderr: expect.stringContaining('There is no data')});
  }
  expect(await runCommand(['doctor'], env)).toMatchObject({status: 0, stdout: expect.stringContaining('first start')});
  expect(readdirSync(folder)).toEqual([]);
  expect((await runCommand(['doctor'], {...env, DATABASE_URL: '', DATA_DIR: 'package.json'})).stdout).toMatch(
    /^MEND +Database.*DATA_DIR/,
  );
});

test('a restore refuses a cut file, another key and a database in use, and changes nothing', async () => {
  const {server, folder, file, admin} = await busyPractice();
  await runCommand(['backup', file], server.env);
  expect((await runCommand(['backup', file], server.env)).stderr).toMatch(/exists already/);
  const env = {...server.env, DATA_DIR: join(folder, 'restored'), DATABASE_URL: await newDatabaseUrl()};
  const refusal = async (path: string, more = {}) => (await runCommand(['restore', path], {...env, ...more})).stderr;

  writeFileSync(`${file}.cut`, readFileSync(file, 'utf8').split('\n').slice(0, -2).join('\n'));
  expect(await refusal(`${file}.cut`)).toMatch(/cut short/);
  expect(await refusal(`${file}.missing`)).toMatch(/Cannot read/);
  expect(await refusal(env.MASTER_KEY_FILE)).toMatch(/is not a backup/);
  expect(await refusal(file, {MASTER_KEY_FILE: (await testServer()).env.MASTER_KEY_FILE})).toMatch(/does not fit/);
  expect(await refusal(file)).toBe('');
  expect(await refusal(file)).toMatch(/in use/);
  expect(await refusal(file, {DATABASE_URL: undefined, ...server.env})).toMatch(/Another server/);
  expect((await admin.get('/tickets')).items).toHaveLength(1);
});

test('after rotate-key everything opens with the new key, and nothing with the old', async () => {
  const {server, admin, folder} = await busyPractice();
  const [closed, patient] = [await server.createPractice(), server.patient()];
  await patient.put(`/practices/${closed.code}/uploads/box`, await phonePhoto());
  const weekday = ((new Date(server.clock.now()).getUTCDay() + 2) % 7) + 1;
  await closed.admin.put('/hours', {
    hours: [{weekday, from: '08:00', until: '18:00'}],
    earlyJoinMinutes: 0,
    autoClose: true,
  });
  const request = {
    practiceId: closed.id,
    kind: 'prescription',
    patientName: 'Ana',
    text: 'Insulin',
    attachments: ['box'],
  };
  const {id, held} = await patient.post('/requests', {...request, deliver: 'when_open'});
  const photo = await patient.get(`/requests/${id}/attachments/box`);
  const keyFile = server.env.MASTER_KEY_FILE;
  const oldKey = readFileSync(keyFile, 'utf8');
  expect((await runCommand(['rotate-key'], server.env)).stderr).toMatch(/Another server/);

  await server.stop();
  expect(await runCommand(['rotate-key'], server.env)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('2 of 2'),
  });
  const kept = join(
    folder,
    readdirSync(folder).find(name => name.includes('.until-')),
  );
  expect(readFileSync(kept, 'utf8')).toBe(oldKey);
  expect((await runCommand(['serve'], {...server.env, MASTER_KEY_FILE: kept})).stderr).toMatch(/does not fit/);

  // As if it had been cut off between the commit and the rename.
  copyFileSync(keyFile, `${keyFile}.next`);
  copyFileSync(kept, keyFile);
  expect((await runCommand(['rotate-key'], server.env)).status).toBe(0);

  await server.restart();
  expect((await admin.get('/tickets')).items[0].patientName).toBe('Olena');
  expect([held, (await patient.get(`/requests/${id}`)).text]).toEqual([true, 'Insulin']);
  expect(await patient.get(`/requests/${id}/attachments/box`)).toEqual(photo);
});
