// A push stays on a locked phone until one with the same tag takes its place.
import {expect, test} from 'vitest';
import {lateMorning} from '#test/support/lateMorning';
import {pushing} from './pushing';

const ENGLISH = {'accept-language': 'en'};
const at = (time: string) => `2027-02-01T${time}:00.000Z`;

/** What the phone shows about the patient's turn and appointment, once all that is due has been sent. */
const lockScreenOf =
  ({server, service}, token: string) =>
  async () => {
    await server.catchUp();
    await server.drainOutbox();
    const pushes = service
      .acceptedFor(token)
      .map(({message}) => [message.android.notification.tag, message.notification.body]);
    return [...new Map<string, string>(pushes).values()].filter(body => !body.includes('insurance card'));
  };

/** It is 09:00 in the practice, and Anna has been told to leave. */
async function annaSentOff() {
  const room = await pushing();
  const {server, admin, queueId} = room;
  const anna = server.patient();
  await anna.put('/devices/me/push', {token: 'phone'}, ENGLISH);
  await admin.post('/tickets', {queueId, patientName: 'Ben'});
  const ticket = await anna.post('/tickets', {queueId, patientName: 'Anna', travelMinutes: 30}, ENGLISH);
  const lockScreen = lockScreenOf(room, 'phone');
  expect(await lockScreen()).toEqual([expect.stringMatching(/^Time to leave/)]);
  return {
    ...room,
    ticket,
    lockScreen,
    pause: (until: string) => admin.post(`/queues/${queueId}/pause`, {until: at(until)}),
  };
}

test('a call that is taken back does not stay', async () => {
  const {admin, ticket, call, lockScreen} = await annaSentOff();
  const {undoId} = await call(ticket);
  expect(await lockScreen()).toEqual(['Please come to reception']);
  await admin.post(`/undo/${undoId}`);
  expect(await lockScreen()).toEqual(['It is not your turn yet after all. You keep your place.']);
});

test('a call that an undo brings back is there again', async () => {
  const {admin, ticket, call, lockScreen} = await annaSentOff();
  await call(ticket);
  const {undoId} = await admin.post(`/tickets/${ticket.id}/back-to-waiting`);
  expect(await lockScreen()).toEqual([expect.stringMatching(/^It is not your turn/)]);
  await admin.post(`/undo/${undoId}`);
  expect(await lockScreen()).toEqual(['Please come to reception']);
});

test('"Time to leave" does not outlast the place in the queue', async () => {
  const {admin, lockScreen} = await annaSentOff();
  await admin.post('/close-day');
  expect(await lockScreen()).toEqual([expect.not.stringMatching(/leave/)]);
});

test('a pushed time to leave that has moved on is corrected once, before it comes', async () => {
  const {server, service, pause, lockScreen} = await annaSentOff();
  await pause('09:30');
  const first = await lockScreen();
  expect(first).toEqual([expect.stringMatching(/Leave at about 10:0\d/)]);
  await pause('10:30');
  expect(await lockScreen()).toEqual(first);

  server.clock.set(at('08:59'));
  expect(await lockScreen()).toEqual([expect.stringMatching(/Leave at about 11:0\d/)]);
  const sent = service.tries.length;
  server.clock.set(at('09:30'));
  await lockScreen();
  expect(service.tries).toHaveLength(sent);
});

test("so is an appointment's, and its cancellation ends the advice", async () => {
  const room = await pushing();
  const {admin, ayse, clockAt, pauseUntil} = await lateMorning(room.server);
  await ayse.device.put('/devices/me/push', {token: 'phone'}, ENGLISH);
  await ayse.device.patch(ayse.path, {travelMinutes: 15});
  const lockScreen = lockScreenOf(room, 'phone');
  await clockAt('09:30');
  await pauseUntil('10:25');
  expect(await lockScreen()).toEqual(['No need to leave yet. Leave at about 10:07.']);
  await pauseUntil('11:00');
  await clockAt('09:57');
  expect(await lockScreen()).toEqual(['No need to leave yet. Leave at about 10:42.']);
  await admin.delete(`/slots/${ayse.slotId}/booking`);
  expect(await lockScreen()).toEqual([expect.not.stringMatching(/leave/)]);
});
