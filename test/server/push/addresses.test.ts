import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {HOUR, MINUTE} from '#common/domain/time';
import {isPushEndpoint} from '#server/adapters/push/pushHosts';
import {lastingRows} from '#server/backup/contents';
import {checkPush} from '#server/features/notify/push/check';
import {testServer} from '#test/support/onBothDatabases';
import {browserSubscription} from '#test/support/pushService';
import {pushing} from './pushing';

test('a device registers as `me` or under its own id, and its token is stored encrypted', async () => {
  const {server, admin, addresses} = await pushing();
  const patient = server.patient();
  const status = async (who, id, body = {token: 'secret-token'}) =>
    (await who.request('PUT', `/devices/${id}/push`, body)).status;
  expect(await status(patient, 'me')).toBe(204);
  expect(await status(patient, patient.deviceId.toUpperCase())).toBe(204);
  expect(await status(patient, randomUUID())).toBe(404);
  expect(await status(patient, 'me', {token: ''})).toBe(400);
  expect(await status(server.nobody, patient.deviceId)).toBe(401);
  expect(await status(admin, 'me')).toBe(403);

  const rows = await addresses();
  expect(rows).toHaveLength(1);
  for (const secret of ['secret-token', patient.deviceId])
    expect(JSON.stringify(rows) + server.log).not.toContain(secret);
  await patient.delete('/devices/me/push');
  expect(await addresses()).toEqual([]);
});

test("without a Firebase project a phone's token is accepted, not kept, and not counted on", async () => {
  const {server, admin, waitingPhone, addresses} = await pushing({env: {FIREBASE_KEY_FILE: undefined}});
  const {ticket} = await waitingPhone();
  expect(await addresses()).toEqual([]);
  expect((await admin.get(`/tickets/${ticket.id}`)).reach).toBe('screen');
  expect((await server.nobody.get('/push')).fcm).toBe(false);
});

test.each([
  ['https://fcm.googleapis.com/fcm/send/a', true],
  ['https://updates.push.services.mozilla.com/wpush/v2/a', true],
  ['https://web.push.apple.com/a', true],
  ['https://wns2-db5p.notify.windows.com/w/?token=a', true],
  ['http://fcm.googleapis.com/a', false],
  ['https://fcm.googleapis.com:8443/a', false],
  ['https://fcm.googleapis.com.example/a', false],
  ['https://fcm.googleapis.com@push.example/a', false],
  ['https://push.example/.push.apple.com', false],
  ['not an address', false],
])('%s is a push endpoint: %s', (endpoint, known) => {
  expect(isPushEndpoint(endpoint)).toBe(known);
});

test('a subscription with an unknown host or broken keys is refused', async () => {
  const {server, service, addresses} = await pushing();
  const {token, keys} = browserSubscription().address;
  const refused = async body =>
    Object.keys((await server.patient().request('PUT', '/devices/me/push', body)).body.fields);
  expect(await refused({keys, token: `https://${service.env.PUSH_STAND_IN_HOST}/a`})).toEqual(['token']);
  expect(await refused({token, keys: {...keys, auth: 'short'}})).toEqual(['keys']);
  expect(await refused({token, keys: {...keys, p256dh: `B${'A'.repeat(86)}`}})).toEqual(['keys']);
  expect(await addresses()).toEqual([]);
});

test('a token lives as long as the last record, in whichever practice', async () => {
  const {server, waitingPhone, addresses, after} = await pushing();
  const other = await server.createPractice();
  const {patient} = await waitingPhone();
  await after(12 * HOUR);
  await patient.post(`/practices/${other.code}/messages`, {patientName: 'Anna Berg', body: 'Hello'});
  await after(24 * HOUR - 2 * MINUTE);
  expect(await addresses()).toHaveLength(1);
  await after(3 * MINUTE);
  expect(await addresses()).toEqual([]);
});

test('a token goes with a cancelled booking, and one without any record after ten minutes', async () => {
  const {server, bookSlot, addresses, after} = await pushing();
  const patient = server.patient();
  const slot = await bookSlot(patient, '2027-03-02');
  await patient.put('/devices/me/push', {token: 'booked'});
  await server.patient().put('/devices/me/push', {token: 'early'});
  await after(9 * MINUTE);
  expect(await addresses()).toHaveLength(2);
  await after(2 * MINUTE);
  expect(await addresses()).toHaveLength(1);
  await patient.delete(`/slots/${slot.id}/booking`);
  await after(0);
  expect(await addresses()).toEqual([]);
});

test('Delete my data takes the token', async () => {
  const {waitingPhone, addresses} = await pushing();
  await (await waitingPhone()).patient.delete('/devices/me');
  expect(await addresses()).toEqual([]);
});

test('a backup holds the tokens of future bookings only', async () => {
  const {server, waitingPhone, bookSlot} = await pushing();
  await waitingPhone();
  const booked = await waitingPhone();
  await bookSlot(booked.patient, '2027-03-02');
  const {database, keys} = server.services;
  const saved = [];
  for await (const {table, rows} of lastingRows(database.db, database.catalog, server.clock.now())) {
    if (table === 'pushAddresses') saved.push(...rows.map(row => keys.open(row as never, 'address')));
  }
  expect(saved).toEqual([{token: booked.token}]);
});

test('a wrong setting stops the start with its name', async () => {
  await expect(testServer({env: {FIREBASE_KEY_FILE: 'missing.json'}})).rejects.toThrow(
    /FIREBASE_KEY_FILE.*cannot be read/,
  );
  await expect(testServer({env: {FIREBASE_KEY_FILE: 'app.json'}})).rejects.toThrow(/not a service account key/);
  await expect(testServer({env: {PUSH_STAND_IN_HOST: 'push.invalid:80'}})).rejects.toThrow(
    /PUSH_STAND_IN_HOST must be/,
  );
});

test('doctor has FCM try a message without delivering it', async () => {
  const {service} = await pushing();
  expect(await checkPush(service)).toContain('FCM accepts the key');
  expect(JSON.parse(String(service.tries[0].bytes)).validate_only).toBe(true);
  service.answer('rehearsal', {status: 403});
  await expect(checkPush(service)).rejects.toThrow(/Check FIREBASE_KEY_FILE/);
});
