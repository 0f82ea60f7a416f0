import {expect, test} from 'vitest';
import {clientOf} from '#test/support/client';
import {secondServer} from '#test/support/onBothDatabases';
import {openWaitingRoom, outcome} from '#test/support/waitingRoom';

/** Sends the requests at once, to two servers in turn where the database allows two. */
async function racing() {
  const practice = await openWaitingRoom();
  const urls = [practice.server.url, (await secondServer(practice.server)).url];
  const atOnce = (
    times: number,
    {token, deviceId}: {token?: string; deviceId?: string},
    path: string,
    body = {},
    headers = {},
  ) =>
    Array.from({length: times}, (_, index) =>
      clientOf(urls[index % 2], {token, deviceId}).request('POST', path, body, headers),
    );
  return {...practice, atOnce};
}

const names = (count: number) => Array.from({length: count}, (_, index) => `Patient ${index}`);

test('20 simultaneous presses of Call next call 20 different patients', async () => {
  const {admin, queueId, walkIns, waiting, atOnce} = await racing();
  await walkIns(...names(22));
  const answers = await Promise.all(atOnce(20, admin, `/queues/${queueId}/call-next`));
  expect(new Set(answers.map(({body}) => body.patientName))).toEqual(new Set(names(20)));
  expect(await waiting()).toEqual(['Patient 20', 'Patient 21']);
});

test('one press that is retried calls one patient', async () => {
  const {admin, queueId, walkIns, waiting, atOnce} = await racing();
  await walkIns(...names(5));
  const answers = await Promise.all(
    atOnce(4, admin, `/queues/${queueId}/call-next`, {}, {'idempotency-key': 'one-press'}),
  );
  expect(answers.map(({body}) => body.patientName)).toEqual(Array(4).fill('Patient 0'));
  expect(await waiting()).toHaveLength(4);
});

test('racing makes no 11th queue', async () => {
  const {admin, atOnce} = await racing();
  const answers = await Promise.all(atOnce(15, admin, '/queues', {name: 'Labor'}).map(outcome));
  expect(answers.sort()).toEqual([...Array(9).fill('201'), ...Array(6).fill('422 queue_limit')]);
  expect(new Set((await admin.get('/queues')).items.map(queue => queue.letter)).size).toBe(10);
});

test('racing makes no second ticket', async () => {
  const {server, queueId, atOnce} = await racing();
  const answers = await Promise.all(
    atOnce(10, server.patient(), '/tickets', {queueId, patientName: 'Anna'}).map(outcome),
  );
  expect(answers.sort()).toEqual(['201', ...Array(9).fill('409 active_ticket')]);
});

test('a call on one server reaches the patient on the other', async () => {
  const {server, join, callNext} = await openWaitingRoom();
  const anna = await join('Anna');
  const elsewhere = clientOf((await secondServer(server)).url, {deviceId: anna.device.deviceId});
  const live = await elsewhere.watch(`tickets/${anna.id}`);
  const call = await callNext();
  expect((await live.until(view => view.state === 'called')).rev).toBeGreaterThanOrEqual(call.rev);
});
