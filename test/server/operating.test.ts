import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {readFileSync, writeFileSync} from 'node:fs';
import {get} from 'node:https';
import {join} from 'node:path';
import {generate} from 'selfsigned';
import {expect, onTestFinished, test} from 'vitest';
import {DAY} from '#common/domain/time';
import {createMailer} from '#server/adapters/mail';
import {readConfig} from '#server/config';
import {startMailbox} from '#test/support/mailbox';
import {testServer} from '#test/support/onBothDatabases';
import {reservePort} from '#test/support/ports';
import {runCommand} from '#test/support/process';
import {scratchFolder} from '#test/support/scratchFolder';
import {version} from '../../package.json';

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
    SMTP_URL: `smtp://127.0.0.1:${await reservePort()}`,
    ...(await certificate(3)),
    SENTRY_DSN: 'key',
    ANDROID_APP_ID: 'de.example.app',
  });
  expect(broken.status).toBe(1);
  expect(broken.stdout).toMatch(
    /ok +Database.*\nok +Backups.*\nok +Clock.*\nMEND +Master key.*is missing.*\nMEND +Mail.*SMTP_URL.*\nok +SMS: off.*\nMEND +TLS.*Renew/,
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

test('npm start names a Node that is too old', () => {
  const refuses = (node: string) => {
    const code = `Object.defineProperty(process.versions, 'node', {value: '${node}'}); import('./scripts/setUp.mjs')`;
    return spawnSync(process.execPath, ['-e', code]).stderr.includes(`This is Node ${node}. Install`);
  };
  const tooOld = ['18.20.5', '20.18.0', '21.7.3', '22.11.0'];
  expect([...tooOld, '20.19.0', '22.12.0', '24.0.0'].filter(refuses)).toEqual(tooOld);
});

test('metrics are on a port of their own, by route template, with sweep and outbox lag', async () => {
  const METRICS_PORT = String(await reservePort());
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
