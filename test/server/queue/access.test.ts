import {expect, test} from 'vitest';
import {clientOf} from '#test/support/client';
import {testServer} from '#test/support/onBothDatabases';
import {outcome} from '#test/support/waitingRoom';
import {readPdf} from '#test/support/pdf';

test.each(['appointments', 'internal'])('only the desk adds to a queue whose access is %s', async access => {
  const server = await testServer();
  const {admin, queueId, walkIn} = await server.createPractice();
  const join = () => outcome(server.patient().request('POST', '/tickets', {queueId, patientName: 'Ben'}));
  expect(await admin.patch(`/queues/${queueId}`, {access})).toMatchObject({access, closedReason: null});
  expect(await join()).toBe('409 queue_closed');
  expect(await walkIn('Anna')).toMatchObject({state: 'waiting'});
  await admin.patch(`/queues/${queueId}`, {access: 'walk_in'});
  expect(await join()).toBe('201');
});

test('a doctor who takes no walk-ins is not closed, even if the queue was switched off to that end', async () => {
  const server = await testServer();
  const {admin, code, queueId} = await server.createPractice();
  await admin.patch(`/queues/${queueId}`, {open: false});
  await admin.patch(`/queues/${queueId}`, {access: 'appointments'});
  expect((await server.nobody.get(`/practices/${code}`)).queues).toMatchObject([
    {access: 'appointments', open: false, closedReason: null},
  ]);
  expect((await readPdf(await admin.get('/practice/poster?language=en'))).text).toContain('Book your appointment.');
});

test('the lab is listed nowhere, yet a patient who is sent there follows the wait', async () => {
  const server = await testServer();
  const {admin, code, queueId, pairTv, callNext} = await server.createPractice();
  const lab = await admin.post('/queues', {name: 'Labor', access: 'internal'});
  const patient = server.patient();
  const ticket = await patient.post('/tickets', {queueId, patientName: 'Ben'});
  await admin.post(`/queues/${queueId}/move`, {queueId: lab.id});
  expect((await patient.get(`/practices/${code}`)).queues).toMatchObject([{id: queueId}]);
  const moved = await patient.get(`/tickets/${ticket.id}`);
  expect(moved).toMatchObject({queueId: lab.id, state: 'waiting'});

  const tv = clientOf(server.url, {token: await pairTv()});
  expect((await tv.get('/display')).queues).toMatchObject([{name: 'Sprechstunde'}, {name: null, next: [moved.number]}]);
  await callNext(undefined, lab.id);
  expect((await tv.get('/display')).calls).toMatchObject([{number: moved.number}]);
});
