import {execFile} from 'node:child_process';
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, test, type TestContext} from 'vitest';
import {addDays, dayOf} from '#common/domain/time';
import {peopleOf} from '#test/support/client';
import {csvOf, manyRows, xlsxOf} from '#test/support/imports';
import {startMailbox} from '#test/support/mailbox';
import {readPdf} from '#test/support/pdf';
import {spawnServer} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';
import {version} from '../../package.json';

/** Where the SQLite driver has to be compiled, optimising it would take most of the test's time. */
const env = {...process.env, CFLAGS: '-O0', CXXFLAGS: '-O0'};
const run = (cwd: string, program: string, ...args: string[]) =>
  promisify(execFile)(program, args, {cwd, env, maxBuffer: 1e8});

/** `name@version` of each package that this folder's lock file has below a place. */
const lockedIn = (folder: string, below = '') =>
  Object.entries<{version: string}>(JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8')).packages)
    .filter(([place]) => place.startsWith(`${below}node_modules/`))
    .map(([place, {version}]) => `${place.split('node_modules/').at(-1)}@${version}`);

async function expectWhole(folder: string) {
  const home = join(folder, 'node_modules/waiting-room');
  const [tested, installed] = [lockedIn('.'), lockedIn(folder)];
  const bundled = lockedIn(folder, 'node_modules/waiting-room/');
  const native = installed.filter(one => /^(better-sqlite3|sharp)@/.test(one));
  expect(bundled).toContainEqual(expect.stringMatching(/^fastify@/));
  expect(native).toHaveLength(2);
  expect([...bundled, ...native].filter(one => !tested.includes(one))).toEqual([]);
  expect(installed.filter(one => /react/.test(one))).toEqual([]);
  expect(existsSync(join(home, 'src'))).toBe(false);
  // One that was compiled here would not run on another kind of machine.
  expect(readdirSync(home, {recursive: true, encoding: 'utf8'}).filter(file => file.endsWith('.node'))).toEqual([]);

  // Also those that only an outside service needs.
  const lateParts = readdirSync(join(home, 'dist/server')).filter(file => file.includes('-'));
  await run(home, process.execPath, ...lateParts.map(file => `--import=./dist/server/${file}`), '--eval', '0');
  expect((await run(folder, 'node_modules/.bin/waiting-room', '--version')).stdout.trim()).toBe(version);
}

async function expectToRunMainJob(folder: string, {onTestFinished}: TestContext) {
  const mailbox = await startMailbox();
  const settings = {DATA_DIR: join(folder, 'data'), MASTER_KEY_FILE: join(folder, 'key'), SMTP_URL: mailbox.url};
  const server = await spawnServer(settings, {bin: join(folder, 'node_modules/.bin/waiting-room')});
  onTestFinished(async () => void (await Promise.all([server.stop(), mailbox.close()])));

  const {nobody, createPractice, patient} = peopleOf(server.url, mailbox);
  const {id: practiceId, admin, code, queueId, addRoom, callNext} = await createPractice();
  const phone = patient();
  const ticket = await phone.post('/tickets', {queueId, patientName: 'Mia', email: 'mia@example.org'});
  const screen = await phone.watch(`tickets/${ticket.id}`);
  await mailbox.take('mia@example.org', /http\S+#\w+/);
  await callNext(await addRoom('Raum 2'));
  expect(await screen.until(view => view.state === 'called')).toMatchObject({roomName: 'Raum 2'});

  const page = String(await nobody.get(`/p/${code}`));
  const script = /<script type="module"[^>]* src="([^"]+)"/.exec(page)[1];
  expect((await nobody.request('GET', script)).headers.get('content-type')).toContain('javascript');

  const asFile = {'content-type': 'application/octet-stream'};
  const rowsIn = (days: number) => manyRows(2, ['Dr. Albers'], addDays(dayOf(Date.now(), 'Europe/Berlin'), days));
  for (const file of [xlsxOf({Termine: rowsIn(7)}), csvOf(...rowsIn(8).map(row => `"${row.join('";"')}"`))])
    await admin.post(`/imports?doctors=${queueId}`, file, asFile);
  expect((await admin.get('/bookings')).items).toHaveLength(4);

  const poster = await admin.get('/practice/poster');
  expect((await readPdf(poster)).link).toBe(`${server.url}/p/${code}`);
  await phone.put(`/practices/${code}/uploads/photo`, readFileSync('test/fixtures/photo.heic'), asFile);
  await phone.put(`/practices/${code}/uploads/letter`, poster, asFile);
  const request = {practiceId, kind: 'referral', patientName: 'Олена', text: 'Knie', attachments: ['photo', 'letter']};
  const {id} = await phone.post('/requests', request);
  const record = await readPdf(await admin.get(`/requests/${id}/pdf?language=de`));
  expect(record).toMatchObject({pages: 3, text: expect.stringContaining('Олена')});
}

async function expectToInstallAndRun(folder: string, source: string, context: TestContext) {
  writeFileSync(join(folder, 'package.json'), '{}');
  await run(folder, 'npm', 'install', '--prefer-offline', '--loglevel=error', source);
  await expectWhole(folder);
  await expectToRunMainJob(folder, context);
}

test.concurrent("installs from npm pack's tarball, and runs the main job", async context => {
  const folder = scratchFolder(context.onTestFinished);
  await run('.', 'npm', 'pack', '--loglevel=error', '--pack-destination', folder);
  await expectToInstallAndRun(folder, `./waiting-room-${version}.tgz`, context);
});

test.concurrent('installs from a git URL, and runs the main job', async context => {
  await expectToInstallAndRun(
    scratchFolder(context.onTestFinished),
    `git+${pathToFileURL(process.cwd()).href}`,
    context,
  );
});
