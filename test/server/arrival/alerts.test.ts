import {expect, test} from 'vitest';
import {MINUTE} from '#common/domain/time';
import {eventually} from '#test/support/eventually';
import {secondServer} from '#test/support/onBothDatabases';
import {openWaitingRoom} from '#test/support/waitingRoom';

/** One visit under way and five waiting: about an hour to go. */
async function busyMorning() {
  const room = await openWaitingRoom();
  await room.walkIns('A', 'B', 'C', 'D', 'E', 'F');
  await room.admin.patch(`/queues/${room.queueId}`, {avgMinutes: 15});
  await room.callNext();
  return room;
}

async function alertsOf({code, server}, {device}) {
  await server.catchUp();
  return (await device.get(`/practices/${code}/cards`)).items.filter(card => card.kind === 'leave_now');
}

/** Lets whole minutes pass, with nothing happening in the queue, until the alert has fired. */
async function waitForAlert(room, patient) {
  for (let minutes = 0; minutes < 100; minutes++) {
    if ((await alertsOf(room, patient)).length > 0) return minutes;
    room.server.clock.advance(MINUTE);
  }
  throw new Error('no alert');
}

test('the alert fires at the time that was shown, though nothing else happens, and once', async () => {
  const room = await openWaitingRoom();
  await room.admin.post(`/queues/${room.queueId}/pause`, {until: '2027-02-01T09:00:00Z'});
  const anna = await room.join('Anna', {travelMinutes: 20});
  expect(anna.ticket.forecast).toMatchObject({
    likely: '2027-02-01T09:00:00.000Z',
    leaveAt: '2027-02-01T08:40:00.000Z',
    reason: {kind: 'break', until: '2027-02-01T09:00:00.000Z'},
  });
  const other = await secondServer(room.server);

  room.server.clock.set('2027-02-01T08:39:00Z');
  expect(await alertsOf(room, anna)).toEqual([]);
  room.server.clock.set('2027-02-01T08:40:00Z');
  // No catching up: the servers' own timers must do it.
  const {alertedAt} = await eventually(async () => {
    const view = await anna.view();
    return view.alertedAt && view;
  });
  expect(alertedAt).toMatch(/T08:40/);

  await other.catchUp();
  await room.server.restart();
  room.server.clock.advance(5 * MINUTE);
  expect(await alertsOf(room, anna)).toMatchObject([{type: 'reminder', refId: anna.id}]);
});

test('it fires when the queue moves up, and goes when that is undone', async () => {
  const room = await busyMorning();
  const anna = await room.join('Anna', {travelMinutes: 20});
  expect(await alertsOf(room, anna)).toEqual([]);

  const {undoId} = await room.change(anna, {urgent: true});
  expect(await alertsOf(room, anna)).toHaveLength(1);
  await room.admin.post(`/undo/${undoId}`);
  expect(await alertsOf(room, anna)).toEqual([]);
  expect(await anna.view()).toMatchObject({
    ahead: 5,
    alertedAt: null,
    forecast: {leaveAt: anna.ticket.forecast.leaveAt},
  });
});

test('without travel minutes it is timed for 15', async () => {
  const room = await openWaitingRoom();
  await room.admin.post(`/queues/${room.queueId}/pause`, {until: '2027-02-01T08:30:00Z'});
  const anna = await room.join('Anna');
  await waitForAlert(room, anna);
  expect(await anna.view()).toMatchObject({alertedAt: expect.stringMatching(/T08:15/), forecast: {leaveAt: null}});
});

test('nobody is sent to a practice that is not calling', async () => {
  const room = await openWaitingRoom();
  const anna = await room.join('Anna', {travelMinutes: 30});
  expect(anna.ticket.forecast.leaveAt).not.toBeNull();
  expect(await alertsOf(room, anna)).toEqual([]);

  await room.walkIns('Ben');
  expect(await alertsOf(room, anna)).toHaveLength(1);
});

test('someone who is already here gets no alert', async () => {
  const room = await busyMorning();
  const anna = await room.join('Anna', {travelMinutes: 5});
  await anna.device.patch(anna.path, {arrived: true});
  await room.change(anna, {urgent: true});
  expect(await alertsOf(room, anna)).toEqual([]);
});

test('the desk is asked to ring a patient who has only a phone number', async () => {
  const room = await busyMorning();
  const {queueId, admin, server} = room;
  const caller = await admin.post('/tickets', {
    queueId,
    patientName: 'Frau Roth',
    phone: '040 123456',
    presence: 'home',
  });
  await server.catchUp();
  expect((await room.row(caller)).ringNow).toBe(false);

  for (let calls = 0; calls < 5; calls++) {
    server.clock.advance(15 * MINUTE);
    await room.callNext();
  }
  await server.catchUp();
  expect((await room.row(caller)).ringNow).toBe(true);
});

test('Call next passes over someone on the way only until their travel time is up', async () => {
  const room = await openWaitingRoom();
  const anna = await room.join('Anna', {travelMinutes: 20});
  await room.walkIns('Ben', 'Cem');
  expect(await alertsOf(room, anna)).toHaveLength(1);

  expect((await room.callNext()).patientName).toBe('Ben');
  expect(await anna.view()).toMatchObject({ahead: 0, passedOver: true});
  room.server.clock.advance(20 * MINUTE);
  expect((await room.callNext()).patientName).toBe('Anna');
});
