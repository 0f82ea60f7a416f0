import {once} from 'node:events';
import {copyFileSync, existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {get} from 'node:https';
import {dirname, join} from 'node:path';
import {generate} from 'selfsigned';
import {expect, onTestFinished, test} from 'vitest';
import {version} from '../../package.json';
import {createMailer} from '../../server/adapters/mail';
import {readConfig} from '../../server/config';
import {addDays, DAY, dayOf, MINUTE} from '../../src/common/domain/time';
import {clientOf} from '../support/client';
import {startMailbox} from '../support/mailbox';
import {newDatabaseUrl, testServer} from '../support/onBothDatabases';
import {freePort} from '../support/postgres';
import {runCommand} from '../support/process';
import {movableClock} from '../support/server';
import {scratchFolder} from '../support/scratchFolder';

// The commands run on the real clock, so these servers do too.
const realClock = () => movableClock(Date.now());

async function busyPractice(env = {}) {
  const server = await testServer({clock: realClock(), env});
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

  const restored = await testServer({clock: realClock(), env});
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

test('a backup leaves out a ticket that a server stamped after the backup began', async () => {
  const {server, queueId, file} = await busyPractice();
  server.clock.advance(MINUTE);
  await server.patient().post('/tickets', {queueId, patientName: 'Mia'});
  const {stdout} = await runCommand(['backup', file], server.env);
  expect(stdout).toContain(' bookings ');
  expect(stdout).not.toMatch(/ (tickets|idempotencyKeys) /);
});

test('a backup that cannot be written says so in one line, and leaves nothing behind', async () => {
  const {server, folder} = await busyPractice();
  for (const file of [join(folder, 'missing', 'backup'), '']) {
    const {status, stderr} = await runCommand(['backup', file], server.env);
    expect([status, stderr]).toEqual([1, expect.stringMatching(/^Cannot write .*\n$/)]);
    expect(existsSync(`${file}.unfinished`)).toBe(false);
  }
});

test('a folder without a database does not pass for an empty server, and no command but serve fills it', async () => {
  const folder = scratchFolder();
  const env = {DATA_DIR: folder, MASTER_KEY_FILE: join(folder, 'master.key')};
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
  expect((await runCommand(['doctor'], {...env, DATA_DIR: 'package.json'})).stdout).toMatch(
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
  const keyFile = server.env.MASTER_KEY_FILE;
  const oldKey = readFileSync(keyFile, 'utf8');
  expect((await runCommand(['rotate-key'], server.env)).stderr).toMatch(/Another server/);

  await server.stop();
  expect(await runCommand(['rotate-key'], server.env)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('1 of 1'),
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
});

async function certificate(days: number) {
  const folder = scratchFolder();
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    algorithm: 'sha256',
    notAfterDate: new Date(Date.now() + days * DAY),
  });
  const files = {TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem')};
  writeFileSync(files.TLS_CERT_FILE, pems.cert);
  writeFileSync(files.TLS_KEY_FILE, pems.private);
  return files;
}

test('with its own certificate the server speaks TLS, and tells browsers to keep to it', async () => {
  const env = await certificate(90);
  const {url} = await testServer({env});
  const [response] = await once(
    get(`${url}/health`, {ca: readFileSync(env.TLS_CERT_FILE), servername: 'localhost'}),
    'response',
  );
  response.resume();
  expect(response).toMatchObject({
    statusCode: 200,
    headers: {'strict-transport-security': expect.stringContaining('max-age'), 'cache-control': 'no-store'},
  });
});

test('doctor passes a sound set-up, and names what to mend in a broken one', async () => {
  const {env} = await testServer();
  const sound = await runCommand(['doctor'], env);
  expect(sound).toMatchObject({status: 0, stdout: expect.stringContaining('fits the data')});

  const broken = await runCommand(['doctor'], {
    ...env,
    MASTER_KEY_FILE: `${env.MASTER_KEY_FILE}.lost`,
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    ...(await certificate(3)),
    SENTRY_DSN: 'key',
    ANDROID_APP_ID: 'de.example.app',
  });
  expect(broken.status).toBe(1);
  expect(broken.stdout).toMatch(
    /ok +Database.*\nMEND +Master key.*is missing.*\nMEND +Mail.*SMTP_URL.*\nMEND +TLS.*Renew/,
  );
  expect(broken.stdout).toMatch(/MEND +Crash reports: SENTRY_DSN must be.*\nMEND +Links: Set both/);
});

test.each([
  ['100%sure', '100%sure'],
  ['p%40ss%2Fw%C3%B6rt', 'p@ss/wört'],
])('the mail password %s is sent as %s', async (inUrl, password) => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  await createMailer(readConfig({SMTP_URL: mailbox.url.replace('//', `//anna@praxis.example:${inUrl}@`)})).verify();
  expect(mailbox.logins).toEqual([['anna@praxis.example', password]]);
});

test('--help and --version behave as people expect', async () => {
  expect(await runCommand(['--version'])).toMatchObject({status: 0, stdout: `${version}\n`});
  expect(await runCommand(['--help'])).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(/serve[^]*doctor[^]*backup[^]*DATA_DIR/),
  });
  expect(await runCommand(['serv'])).toMatchObject({status: 1, stderr: expect.stringContaining('Did you mean serve?')});
});

test('metrics are on a port of their own, by route template, with sweep and outbox lag', async () => {
  const METRICS_PORT = String(await freePort());
  const server = await testServer({env: {METRICS_PORT}});
  const {code, queueId} = await server.createPractice();
  await server.patient().post('/tickets', {queueId, patientName: 'Olena'});
  await server.nobody.get(`/practices/${code}`);
  server.clock.advance(2 * DAY);
  await server.catchUp();

  const text = await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text();
  expect(text).toContain('route="/practices/:code",status="200"');
  expect(text).toContain('waiting_room_sweep_lag_seconds{table="tickets"} 0');
  expect(text).toContain('waiting_room_outbox_lag_seconds{consumer="code-mail"} 0');
  expect(text).not.toContain(code);
  expect((await server.nobody.request('GET', '/metrics')).status).toBe(404);
});
