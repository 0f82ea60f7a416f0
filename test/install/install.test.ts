import {execFile} from 'node:child_process';
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {promisify} from 'node:util';
import {expect, onTestFinished, test} from 'vitest';
import {peopleOf} from '#test/support/client';
import {startMailbox} from '#test/support/mailbox';
import {spawnServer} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';

const npm = (cwd: string, ...args: string[]) =>
  promisify(execFile)('npm', [...args, '--loglevel=error'], {cwd, maxBuffer: 1e8});

async function expectToInstallAndRun(source: string) {
  const folder = scratchFolder();
  writeFileSync(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefer-offline', source);
  const installed = Object.keys(JSON.parse(readFileSync(join(folder, 'package-lock.json'), 'utf8')).packages);
  expect(installed).toContain('node_modules/fastify');
  expect(installed.filter(path => /react/.test(path))).toEqual([]);
  expect(existsSync(join(folder, 'node_modules/waiting-room/src'))).toBe(false);

  const mailbox = await startMailbox();
  const env = {DATA_DIR: join(folder, 'data'), MASTER_KEY_FILE: join(folder, 'key'), SMTP_URL: mailbox.url};
  const server = await spawnServer(env, {bin: join(folder, 'node_modules/.bin/waiting-room')});
  onTestFinished(async () => void (await Promise.all([server.stop(), mailbox.close()])));

  const {nobody, createPractice, patient} = peopleOf(server.url, mailbox);
  const {admin, code, queueId} = await createPractice();
  const phone = patient();
  const ticket = await phone.post('/tickets', {queueId, patientName: 'Mia'});
  const screen = await phone.watch(`tickets/${ticket.id}`);
  await admin.post(`/queues/${queueId}/call-next`, {roomId: (await admin.post('/rooms', {name: 'Raum 2'})).id});
  expect(await screen.until(view => view.state === 'called')).toMatchObject({roomName: 'Raum 2'});

  const page = String(await nobody.get(`/p/${code}`));
  const script = /<script type="module"[^>]* src="([^"]+)"/.exec(page)[1];
  expect((await nobody.request('GET', script)).headers.get('content-type')).toContain('javascript');
  // The poster needs the late-loaded libraries and the font.
  expect(String(await admin.get('/practice/poster'))).toMatch(/^%PDF/);
}

test("installs from npm pack's tarball, and runs the main job", async () => {
  const folder = scratchFolder();
  const {stdout} = await npm('.', 'pack', '--pack-destination', folder);
  await expectToInstallAndRun(join(folder, stdout.trim().split('\n').at(-1)));
});

test('installs from a git URL, and runs the main job', async () => {
  await expectToInstallAndRun(`git+${pathToFileURL(process.cwd()).href}`);
});
