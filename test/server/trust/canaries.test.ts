import {readdirSync, readFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {expect, onTestFinished, test} from 'vitest';
import {HOUR, MINUTE, RETENTION} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {readArchive} from '#server/backup/archive';
import {deviceRefOf} from '#server/core/caller';
import {eventually} from '#test/support/eventually';
import {NO_EMULATOR, startFirestoreEmulator} from '#test/support/firestoreEmulator';
import {tokenOf} from '#common/domain/practice/personalLink';
import {newDatabaseUrl, onPostgres, testServer} from '#test/support/onBothDatabases';
import {reservePort} from '#test/support/ports';
import {query, startCluster} from '#test/support/postgres';
import {spawnCommand} from '#test/support/process';
import {browserSubscription, startPushService} from '#test/support/pushService';
import type {TestServer} from '#test/support/server';
import {startSevenStandIn} from '#test/support/sevenStandIn';
import {busyPractice, stoppedClock, type BusyPractice} from './busyPractice';
import {atTimeOf} from './processes';
import {allRows, tablesQuoting} from './tables';

const e164 = (phone: string) => phone.replace(/^0/, '+49');

const secretsOf = ({canaries, patients}: BusyPractice) => [...canaries, ...patients.map(({device}) => device.deviceId)];

/** As it is, in hex, and in base64 at each of its three alignments. */
function spellings(secret: string) {
  const inBase64 = [0, 1, 2].map(skip => Buffer.from(secret.slice(skip)).toString('base64').slice(0, -4));
  return [secret, Buffer.from(secret).toString('hex'), ...inBase64.filter(text => text.length >= 8)];
}

const leaked = (place: Buffer | string, secrets: string[]) =>
  secrets.filter(secret => spellings(secret).some(spelling => place.includes(spelling)));

const bytesUnder = (folder: string) =>
  Buffer.concat(
    readdirSync(folder, {recursive: true, withFileTypes: true})
      // Closing the lock file would release the server's lock on it.
      .filter(entry => entry.isFile() && entry.name !== 'server.lock')
      .map(entry => readFileSync(join(entry.parentPath, entry.name))),
  );

async function run(server: TestServer, args: string[], env = {}) {
  const {status, stderr} = await spawnCommand(args, {...server.env, ...env}, {nodeArgs: atTimeOf(server)}).ended;
  expect(status, stderr).toBe(0);
}

async function backUp(server: TestServer) {
  const file = join(dirname(server.env.DATA_DIR), `backup-${server.clock.now()}`);
  await run(server, ['backup', file]);
  const parts = [];
  for await (const part of readArchive(file, readMasterKey(server.env.MASTER_KEY_FILE))) parts.push(part);
  return {file, parts};
}

test('what patients type, and their device ids, are in no file, log, metric, mail, SMS, backup or push', async () => {
  const cluster = onPostgres ? await startCluster() : undefined;
  const pushes = await startPushService();
  const gateway = await startSevenStandIn();
  onTestFinished(() => (pushes.close(), gateway.close(), cluster?.remove()));
  const METRICS_PORT = String(await reservePort());
  const env = {...pushes.env, ...gateway.env, METRICS_PORT, DATABASE_URL: cluster?.url};
  const server = await testServer({clock: stoppedClock(), env});
  const practice = await busyPractice(server);
  const secrets = secretsOf(practice);

  const [{device, records, canaries}] = practice.patients;
  const browser = browserSubscription();
  await device.put('/devices/me/push', browser.address);
  await practice.staff.patch(`/tickets/${records.ticket.id}`, {state: 'called'});
  // The faults of the gateway and the mail server are logged.
  const {phone, email} = practice.patients[1].canaries;
  gateway.answer(e164(practice.walkIn.phone), {code: '202'});
  server.mailbox.refusing.set(email, 550);
  await practice.staff.patch(`/tickets/${practice.walkIn.id}`, {state: 'called'});
  await practice.staff.post('/tickets', {queueId: practice.queueId, patientName: canaries.words, phone, email});
  await server.drainOutbox();
  // Refusals and unknown addresses are logged too.
  await device.request('POST', `/prescriptions?${canaries.words}`, {patientName: canaries.words.repeat(9)});
  await device.request('GET', `/${device.deviceId}/${canaries.words}`);
  await device.watch(`tickets/${canaries.words}`);
  if (cluster) await query(cluster.url, 'checkpoint');

  const webPushes = pushes.acceptedFor(browser.address.token).map(({bytes}) => browser.decrypt(bytes));
  const tokens = [browser.address.token, ...practice.patients.map(({records}) => `token-of-${records.ticket.id}`)];
  const places = {
    files: [bytesUnder(cluster?.dataDir ?? server.env.DATA_DIR), 'Praxis Nord'],
    log: [server.log.join(), '/prescriptions'],
    metrics: [await (await fetch(`http://127.0.0.1:${METRICS_PORT}/metrics`)).text(), '/prescriptions'],
    mail: [JSON.stringify(server.mailbox.unread), 'Praxis Nord'],
    SMS: [JSON.stringify(gateway.tries), 'Sie sind dran'],
    backup: [JSON.stringify((await backUp(server)).parts), records.nextBooking.id],
    FCM: [JSON.stringify(pushes.tries.map(({message, headers}) => [message, headers])), '"type":"chat"'],
    'Web Push': [JSON.stringify(webPushes), '"type":"called"'],
  };
  const links = [practice.walkIn, records.ticket, records.nextBooking].map(tokenOf);
  const addresses = practice.canaries.filter(canary => canary.includes('@'));
  const numbers = [...new Set(gateway.tries.map(({to}) => to))];
  for (const [name, [place, expected]] of Object.entries(places)) {
    expect(leaked(place, [expected]), `the search reaches the ${name}`).toEqual([expected]);
    // A mail or SMS has to name its recipient, and is there to carry the link.
    const allowed = {FCM: tokens, mail: [...addresses, ...links], SMS: [...numbers, ...links]}[name] ?? [];
    const forbidden = [...secrets, ...tokens, ...links, ...numbers].filter(secret => !allowed.includes(secret));
    expect(leaked(place, forbidden), name).toEqual([]);
  }
  for (const canary of practice.canaries) expect(await tablesQuoting(server, [canary]), 'was stored').not.toEqual([]);
  expect(leaked(await device.get(`/requests/${records.held.id}/attachments/held`), secrets)).toEqual([canaries.words]);
  expect(await tablesQuoting(server, [device.deviceId])).toEqual([]);
});

test('a backup of a busy practice holds no 24-hour record, and restores whole after a reminded visit', async () => {
  const server = await testServer({clock: stoppedClock()});
  const {patients, walkIn} = await busyPractice(server);
  const {ticket, message, prescription, submission, nextBooking, cancelled} = patients[0].records;
  const fresh = JSON.stringify((await backUp(server)).parts);
  expect(fresh).not.toMatch(/"table":"(requests|uploads|blobs|blobParts)"/);
  expect([walkIn, ticket, message, prescription, submission].filter(({id}) => fresh.includes(id))).toEqual([]);

  server.clock.set(Date.parse(nextBooking.start) + HOUR);
  const {file, parts} = await backUp(server);
  expect([nextBooking, cancelled].map(({id}) => JSON.stringify(parts).includes(id))).toEqual([false, true]);
  await run(server, ['restore', file], {DATA_DIR: `${server.env.DATA_DIR}-new`, DATABASE_URL: await newDatabaseUrl()});
});

test.skipIf(NO_EMULATOR)(
  NO_EMULATOR ?? 'the mirror holds nothing typed, and a day later no patient',
  {timeout: 300_000},
  async () => {
    const emulator = await startFirestoreEmulator();
    const project = await emulator.project();
    onTestFinished(() => (project.close(), emulator.stop()));
    // Its pushes have nowhere to go, and each is logged as refused.
    const server = await testServer({clock: stoppedClock(), env: project.env, logsErrors: true});
    const practice = await busyPractice(server);
    const mirror = async () => JSON.stringify(await project.everything());
    const mirrored = (text: string) => async () => (await mirror()).includes(text);

    await eventually(mirrored(practice.call.id), 'the last ticket in the mirror', 60_000);
    await eventually(mirrored(practice.patients[1].records.reply.id), 'the last message in the mirror', 60_000);
    expect(leaked(await mirror(), secretsOf(practice))).toEqual([]);

    const {tickets, messages} = await allRows(server);
    const devices = practice.patients.map(({device}) => deviceRefOf(server.services, device.deviceId));
    const traces = [...devices, ...[...tickets, ...messages].map(({id}) => String(id))];
    server.clock.advance(RETENTION + MINUTE);
    await server.catchUp();
    await expect.poll(async () => leaked(await mirror(), traces), {timeout: 60_000}).toEqual([]);
  },
);
