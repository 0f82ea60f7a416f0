// Records what this release stores, for every later release to open. Run it last, after a build, with pg_dump on PATH:
//   npx tsx test/release/record.ts
import {execFileSync} from 'node:child_process';
import {copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {chromium} from '@playwright/test';
import {encryptedStore} from '#common/platform/storage/encryptedStore';
import {saveBackup} from '#server/backup/saveBackup';
import {latestStep} from '#server/db/migrate';
import {busyPractice, stoppedClock} from '#test/server/trust/busyPractice';
import {cutOffApi, writeOnScreen} from '#test/support/chatScreens';
import {eventually} from '#test/support/eventually';
import {createDatabase, startCluster} from '#test/support/postgres';
import {startTestServer} from '#test/support/server';
import {version} from '../../package.json';
import {launchOptions} from '../../scripts/chromium.cjs';
import {API_FIXTURES, FIXTURES, rowCounts, stored, TYPED} from './fixture';
import {leaveTraces} from './traces';

const folder = join(FIXTURES, version);
const save = (name: string, value: unknown) => writeFileSync(join(folder, name), `${JSON.stringify(value)}\n`);

async function recordAnswers({admin, code, patients, tv, form}, now: number) {
  const [{device, records}] = patients;
  const days = 'from=2027-02-01&until=2027-02-07';
  const paths = new Map([
    [
      admin,
      [
        '/account',
        '/practice',
        '/members',
        '/queues',
        '/rooms',
        '/tickets',
        '/threads',
        `/threads/${records.thread.id}/messages`,
        '/saved-replies',
        '/prescriptions',
        '/forms',
        `/submissions/${records.submission.id}`,
        '/workflows',
        `/slots?${days}`,
        '/cancellations',
        '/displays',
        '/audit',
        '/kinds',
        '/schedules',
        '/absences',
        '/holidays',
        '/bookings',
        `/agenda?${days}`,
        '/imports',
        '/second-calendar',
        '/requests',
        '/inbox',
      ],
    ],
    [
      device,
      [
        `/tickets/${records.ticket.id}`,
        ...[
          '',
          '/cards',
          '/messages',
          '/prescriptions',
          '/submissions',
          '/bookings',
          `/slots?${days}`,
          '/requests',
          '/uploads',
        ].map(end => `/practices/${code}${end}`),
      ],
    ],
    [tv, ['/display']],
  ]);
  const answers = [];
  for (const [{token, deviceId, get}, list] of paths) {
    for (const path of list) answers.push({credential: {token, deviceId}, path, answer: stored(await get(path))});
  }
  return {now, code, formId: form.id, adminEmail: admin.email, answers};
}

async function recordDevice(server, {code, patients: [{device, records}]}) {
  const browser = await chromium.launch(launchOptions());
  const localStorage = [
    {name: 'device', value: JSON.stringify({state: {deviceId: device.deviceId, typedName: TYPED.name}, version: 0})},
  ];
  const page = await browser.newPage({
    baseURL: server.url,
    locale: 'en-GB',
    serviceWorkers: 'block',
    storageState: {cookies: [], origins: [{origin: server.url, localStorage}]},
  });
  await page.clock.setSystemTime(server.clock.now());
  const saved = () => page.evaluate(() => ({...window.localStorage}));
  const onceSaved = (text: string) => eventually(async () => JSON.stringify(await saved()).includes(text), text);

  await page.goto(`/p/${code}/wait/${records.ticket.id}`);
  await onceSaved(`tickets/${records.ticket.id}`);
  await page.goto(`/p/${code}/prescription`);
  await page.getByRole('button', {name: 'Ask for another'}).click();
  await page.getByLabel('Which medicine do you need?').fill(TYPED.draft);
  await onceSaved(TYPED.draft);
  await cutOffApi(page);
  await page.goto(`/p/${code}/chat`);
  await writeOnScreen(page, TYPED.unsent);
  await onceSaved(TYPED.unsent);
  const values = await saved();
  await browser.close();
  save('browser.json', values);

  const [key, disk] = [crypto.getRandomValues(new Uint8Array(32)), {}];
  const phone = encryptedStore({setItem: async (name, value) => void (disk[name] = value)} as never, async () => key);
  for (const [name, value] of Object.entries(values)) await phone.setItem(name, value);
  save('phone.json', {now: server.clock.now(), deviceId: device.deviceId, key: Buffer.from(key).toString('hex'), disk});
}

async function record(kind: 'sqlite' | 'postgres', DATABASE_URL?: string) {
  const server = await startTestServer({clock: stoppedClock(), env: {DATABASE_URL, TRUST_PROXY: '127.0.0.1'}});
  await leaveTraces(server);
  const practice = await busyPractice(server);
  const week = [{weekday: 2, from: '08:00', until: '08:30', minutes: 30}];
  await practice.admin.put(`/queues/${practice.spareQueue.id}/schedule`, {week});
  if (kind === 'sqlite') await recordDevice(server, practice);
  const answers = await recordAnswers(practice, server.clock.now());
  const rows = await rowCounts(server);
  console.log(
    `Empty on ${kind}: ${
      Object.keys(rows)
        .filter(table => rows[table] === 0)
        .join(', ') || 'no table'
    }`,
  );
  save(`${kind}.json`, {...answers, rows, lastStep: latestStep()});
  writeFileSync(
    join(API_FIXTURES, `${version}.gz`),
    gzipSync(JSON.stringify(await server.nobody.get('/openapi.json'))),
  );
  if (kind === 'sqlite') await saveBackup(server.services, join(folder, 'backup'));
  await server.stop();

  const data = DATABASE_URL
    ? String(execFileSync('pg_dump', ['--inserts', '--no-owner', DATABASE_URL])).replace(/^\\.*$/gm, '')
    : readFileSync(join(server.env.DATA_DIR, 'waiting-room.sqlite'));
  writeFileSync(join(folder, `${kind}.gz`), gzipSync(data));
  copyFileSync(server.env.MASTER_KEY_FILE, join(folder, `${kind}.throw-away-key`));
  await server.close();
}

async function main() {
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder);
  await record('sqlite');
  const cluster = await startCluster();
  await record('postgres', await createDatabase(cluster.url)).finally(cluster.remove);
}

void main();
