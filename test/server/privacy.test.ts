import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {deviceRefOf} from '#server/core/caller';
import type {Client} from '#test/support/client';
import {testServer} from '#test/support/onBothDatabases';
import {tablesHolding} from '#test/support/rows';
import type {TestServer} from '#test/support/server';

const newKey = () => ({'idempotency-key': randomUUID()});

/** A practice where this patient has been called, has booked, has written and has asked for a prescription. */
async function visit(server: TestServer, patient: Client) {
  const practice = await server.createPractice();
  const {admin, id, code, queueId} = practice;
  const patientName = 'Zoë Weiß';
  const room = await admin.post('/rooms', {name: 'Raum 1'});
  const day = {from: '2027-02-02', until: '2027-02-02', weekdays: [2]};
  const slots = await admin.post('/slots/series', {queueId, ...day, startTime: '09:00', endTime: '09:15', minutes: 15});
  await patient.post('/tickets', {queueId, patientName}, newKey());
  await patient.post(`/slots/${slots.items[0].id}/book`, {name: patientName}, newKey());
  await patient.post(`/practices/${code}/messages`, {patientName, body: 'Hallo'}, newKey());
  await patient.post('/prescriptions', {practiceId: id, patientName, medication: 'Ibuprofen 400'}, newKey());
  const key = newKey();
  const callNext = () => admin.request('POST', `/queues/${queueId}/call-next`, {roomId: room.id}, key);
  expect((await callNext()).body).toMatchObject({patientName});
  await server.drainOutbox();
  return {...practice, callNext};
}

test('"Delete my data" leaves nothing of the device in any practice, and frees its slot and room', async () => {
  const server = await testServer();
  const [patient, neighbour] = [server.patient(), server.patient()];
  const [north, suspended] = [await visit(server, patient), await visit(server, patient)];
  await neighbour.post('/tickets', {queueId: north.queueId, patientName: 'Ben'});
  await server.services.store.write(suspended.id, scope => scope.updatePractice({suspendedAt: scope.now}));
  const threads = await north.admin.watch('threads');
  const deviceRef = deviceRefOf(server.services, patient.deviceId);
  expect(await tablesHolding(server, deviceRef)).toEqual(
    expect.arrayContaining(['tickets', 'bookings', 'messages', 'requests', 'cards', 'idempotencyKeys']),
  );

  await patient.delete('/devices/me', undefined, newKey());
  await server.drainOutbox();

  expect(await tablesHolding(server, deviceRef)).toEqual([]);
  await threads.until(view => view.items.length === 0);
  const board = await north.admin.get('/tickets');
  expect(JSON.stringify(board)).not.toContain('Weiß');
  expect(board.items.filter(ticket => ticket.state === 'waiting')).toMatchObject([{patientName: 'Ben'}]);
  expect((await north.admin.get('/rooms')).items).toMatchObject([{status: 'free'}]);
  expect(
    (await server.nobody.get(`/practices/${north.code}/slots?from=2027-02-02&until=2027-02-02`)).items,
  ).toHaveLength(1);
  expect((await north.callNext()).status).toBe(404);
  await patient.delete('/devices/me');
});

test('a practice that is in full use can be deleted', async () => {
  const server = await testServer();
  const {admin, id, code} = await visit(server, server.patient());
  await admin.delete(`/practice?code=${code}`);
  await server.catchUp();
  expect(await tablesHolding(server, `"practiceId":"${id}"`)).toEqual([]);
});

test('the imprint names the practice, and the operator where the settings do', async () => {
  const server = await testServer({env: {OPERATOR_NAME: 'Betrieb GmbH', OPERATOR_EMAIL: 'info@betrieb.example'}});
  const {admin, code} = await server.createPractice();
  await admin.patch('/practice', {imprint: 'Dr. Weiß'});
  expect(await server.nobody.get(`/practices/${code}/imprint`)).toEqual({
    practice: {
      country: 'DE',
      timeZone: 'Europe/Berlin',
      onCallPhone: null,
      name: 'Praxis Nord',
      address: 'Hamburg',
      phone: null,
      email: null,
      imprint: 'Dr. Weiß',
    },
    operator: {name: 'Betrieb GmbH', address: null, phone: null, email: 'info@betrieb.example', imprint: null},
  });
});

test('a suspended practice still shows a patient their own data and its imprint, and nothing else', async () => {
  const server = await testServer();
  const patient = server.patient();
  const {id, code} = await visit(server, patient);
  await server.services.store.write(id, scope => scope.updatePractice({suspendedAt: scope.now}));
  const statusOf = async (part: string) => (await patient.request('GET', `/practices/${code}${part}`)).status;

  for (const part of ['/imprint', '/ticket', '/bookings', '/messages', '/prescriptions', '/submissions'])
    expect([part, await statusOf(part)]).toEqual([part, 200]);
  for (const part of ['', '/slots', '/forms']) expect([part, await statusOf(part)]).toEqual([part, 403]);
  const message = {patientName: 'Zoë Weiß', body: 'Hallo'};
  expect((await patient.request('POST', `/practices/${code}/messages`, message)).status).toBe(403);
  expect(await server.patient().get(`/practices/${code}/bookings`)).toEqual({items: []});
});
