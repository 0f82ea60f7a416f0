import {expect, test} from 'vitest';
import {isAdvice} from '#common/domain/queue/waitAdvice';
import {MINUTE} from '#common/domain/time';
import {pushing} from '#test/server/push/pushing';
import {eventually} from '#test/support/eventually';
import {openWaitingRoom} from '#test/support/waitingRoom';

const at = (time: string) => `2027-02-01T${time}:00.000Z`;

/** It is 08:00 UTC. Anna has joined behind Ben, and has been told to leave. */
async function annaSentOff(details: object = {travelMinutes: 20}, benIs = 'waiting') {
  const room = await openWaitingRoom();
  const {server, admin, code, queueId} = room;
  await room.change(await room.walkIn('Ben'), {state: benIs});
  const anna = await room.join('Anna', details);
  const cardsNow = async () =>
    (await anna.device.get(`/practices/${code}/cards`)).items.filter(({kind}) => isAdvice(kind));
  const advice = async () => {
    await server.catchUp();
    return cardsNow();
  };
  expect(await advice()).toMatchObject([{kind: 'leave_now'}]);
  const pause = (until: string | null) => admin.post(`/queues/${queueId}/pause`, {until: until && at(until)});
  return {...room, anna, cardsNow, advice, pause};
}

test('a 90-minute pause withdraws "Leave now" at once, names the new time, and it fires again then', async () => {
  const {server, anna, cardsNow, advice, pause} = await annaSentOff();
  await pause('09:30');
  const {alertedAt, forecast} = await anna.view();
  expect([alertedAt, forecast.leaveAt]).toEqual([null, expect.stringMatching(/T09:1/)]);
  expect(await cardsNow()).not.toContainEqual(expect.objectContaining({kind: 'leave_now'}));
  expect(await advice()).toMatchObject([{kind: 'leave_later', at: forecast.leaveAt}]);

  server.clock.set(Date.parse(forecast.leaveAt) - MINUTE);
  expect(await advice()).toMatchObject([{kind: 'leave_later'}]);
  server.clock.advance(MINUTE);
  expect(await advice()).toMatchObject([{kind: 'leave_now'}]);
});

test('the new time on the card follows the queue', async () => {
  const {advice, pause} = await annaSentOff();
  await pause('09:30');
  const [first] = await advice();
  await pause('10:30');
  expect(await advice()).toMatchObject([{id: first.id, at: expect.stringMatching(/T10:1/)}]);
});

test('short pauses that come and go leave the one alert standing', async () => {
  const {server, advice, pause} = await annaSentOff();
  const alert = await advice();
  for (const until of ['08:25', null, '08:26', null]) {
    await pause(until);
    server.clock.advance(MINUTE);
    expect(await advice()).toEqual(alert);
  }
});

test.each([0, 80])('a move to a long queue after %i minutes withdraws it', async minutes => {
  const {server, admin, anna, advice} = await annaSentOff();
  server.clock.advance(minutes * MINUTE);
  const long = await admin.post('/queues', {name: 'Dr. Lang', avgMinutes: 30});
  await admin.post('/tickets', {queueId: long.id, patientName: 'Familie Weiß', persons: 4});
  await admin.post('/tickets', {queueId: long.id, patientName: 'Ben'});
  await admin.post(`${anna.path}/move`, {queueId: long.id});
  const {waitMinutes, alertedAt, forecast} = await anna.view();
  expect([waitMinutes, alertedAt]).toEqual([150, null]);
  expect(await advice()).toMatchObject([{kind: 'leave_later', at: forecast.leaveAt}]);
});

test.each([
  [150, 15, '09:30', '09:15'],
  [null, 2, '08:15', '08:13'],
])('so does a journey corrected from %s to %i minutes', async (before, travelMinutes, firstCall, leaveAt) => {
  const {anna, advice, pause} = await annaSentOff({travelMinutes: before}, 'no_show');
  await pause(firstCall);
  expect(await advice()).toMatchObject([{kind: 'leave_now'}]);
  expect(await anna.device.patch(anna.path, {travelMinutes})).toMatchObject({
    alertedAt: null,
    forecast: {leaveAt: at(leaveAt)},
  });
  expect(await advice()).toMatchObject([{kind: 'leave_later', at: at(leaveAt)}]);
});

test('after closing time it stands only while the desk works the queue off', async () => {
  const {server, admin, queueId, anna, advice, callNext} = await annaSentOff();
  await admin.patch(`/queues/${queueId}`, {hours: [{weekday: 1, from: '08:00', until: '10:00'}]});
  const other = await admin.post('/queues', {name: 'Labor'});
  server.clock.set(at('08:55'));
  await callNext();
  server.clock.set(at('09:20'));
  expect(await advice()).toMatchObject([{kind: 'leave_now'}]);

  server.clock.set(at('09:26'));
  await admin.post('/tickets', {queueId: other.id, patientName: 'Cem'});
  const [card] = await advice();
  expect([card.kind, card.at, card.preset]).toEqual(['leave_later', undefined, 'hold']);
  expect(await anna.view()).toMatchObject({calling: false, alertedAt: null});
});

test('a card says that the journey is assumed, until one is given', async () => {
  const {anna, advice} = await annaSentOff({});
  expect(await advice()).toMatchObject([{kind: 'leave_now', minutes: 15}]);
  await anna.device.patch(anna.path, {travelMinutes: 25});
  expect((await advice()).map(({kind, minutes}) => [kind, minutes])).toEqual([['leave_now', undefined]]);
});

test('someone on the way is told of a delay once, and that goes with the delay', async () => {
  const {server, anna, advice, pause} = await annaSentOff();
  await anna.device.patch(anna.path, {presence: 'on_way'});
  await pause('09:30');
  const told = await advice();
  const {delayed, forecast} = await anna.view();
  expect(delayed).toBe(true);
  expect(told).toMatchObject([{kind: 'delayed', at: forecast.likely}]);
  server.clock.advance(2 * MINUTE);
  expect(await advice()).toEqual(told);

  await pause(null);
  expect(await advice()).toEqual([]);
  expect((await anna.view()).delayed).toBe(false);
});

test('someone who turns back after a delay is sent off anew', async () => {
  const {server, anna, advice, pause} = await annaSentOff();
  await anna.device.patch(anna.path, {presence: 'on_way'});
  await pause('09:30');
  await advice();
  server.clock.set(at('09:20'));
  await anna.device.patch(anna.path, {presence: 'home'});
  expect(await advice()).toMatchObject([{kind: 'leave_now'}]);
});

test('someone who sets off into a pause that they know of is told of no delay', async () => {
  const {anna, advice, pause} = await annaSentOff();
  await pause('09:30');
  await advice();
  await anna.device.patch(anna.path, {presence: 'on_way'});
  expect(await advice()).toEqual([]);
});

test('the push with the new time takes the place of "Time to leave"', async () => {
  const {service, server, admin, queueId, call} = await pushing();
  const patient = server.patient();
  await patient.put('/devices/me/push', {token: 'phone'}, {'accept-language': 'en'});
  await call(await admin.post('/tickets', {queueId, patientName: 'Ben'}));
  await patient.post('/tickets', {queueId, patientName: 'Anna Berg'}, {'accept-language': 'en'});
  await server.catchUp();
  const {message: alert} = await eventually(() => service.tries.find(one => one.message.data.kind === 'leave_now'));
  expect(alert.notification.body).toBe('Time to leave. Your turn is coming soon. We assume a journey of 15 min.');

  await admin.post(`/queues/${queueId}/pause`, {until: at('09:30')});
  await server.catchUp();
  const {notification, android} = await service.message('phone', 'notice');
  expect(notification.body).toBe('No need to leave yet. Leave at about 10:15. We assume a journey of 15 min.');
  expect(android.notification).toEqual(alert.android.notification);
});
