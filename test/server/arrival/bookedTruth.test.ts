// Random booked mornings: whatever desk and patients do, the advice agrees with the booking and with the queue.
import fc from 'fast-check';
import {expect, test} from 'vitest';
import {adviceFor, isAdvice} from '#common/domain/queue/waitAdvice';
import {MINUTE} from '#common/domain/time';
import {lateMorning, tuesday} from '#test/support/lateMorning';
import {testServer} from '#test/support/onBothDatabases';

const HOURS = [
  [],
  [{weekday: 2, from: '08:00', until: '12:00'}],
  [
    {weekday: 2, from: '08:00', until: '10:10'},
    {weekday: 2, from: '15:00', until: '18:00'},
  ],
];

/** It is 09:15. Three patients have booked from home, and the desk has booked the three before them. */
async function openMorning(hours) {
  const scene = await lateMorning(await testServer());
  const {admin, queueId, ayse, book, slotAt, clockAt} = scene;
  await admin.patch(`/queues/${queueId}`, {hours, autoClose: false});
  const patients = [ayse, await book(slotAt('10:15')), await book(slotAt('10:30'))];
  await patients[0].device.patch(patients[0].path, {travelMinutes: 15});
  await patients[1].device.patch(patients[1].path, {travelMinutes: 30});
  await clockAt('09:15');
  for (const time of ['09:15', '09:30', '09:45']) {
    const {id} = await admin.post(`/slots/${slotAt(time).id}/book`, {name: 'Booked by phone'});
    await admin.post(`/bookings/${id}/check-in`);
  }
  return {...scene, patients, undoIds: []};
}

/** `n` picks among an action's variants. A refusal is as good an outcome as any. */
const pick = (n: number, ...values) => values[n % values.length];
const inMinutes = ({server}, minutes: number) => new Date(server.clock.now() + minutes * MINUTE);
const otherSlot = ({room, n}) => ({slotId: room.slotAt(pick(n, '10:45', '11:15', '11:45')).id});
const DESK = {
  callNext: ({room}) => ['POST', `/queues/${room.queueId}/call-next`],
  walkIn: ({room, n}) => [
    'POST',
    '/tickets',
    {queueId: room.queueId, patientName: 'Ben', urgent: pick(n, true, false)},
  ],
  pause: ({room, n}) => ['POST', `/queues/${room.queueId}/pause`, {until: inMinutes(room, pick(n, 8, 30, 60))}],
  resume: ({room}) => ['POST', `/queues/${room.queueId}/pause`, {until: null}],
  moveAtDesk: step => ['PATCH', step.path, otherSlot(step)],
  checkInAtDesk: ({path, n}) => [pick(n, 'POST', 'DELETE'), `${path}/check-in`],
  sendAway: ({room, booking, n}) =>
    pick(n, ['DELETE', `/slots/${booking?.slotId}/booking`], ['POST', `/queues/${room.queueId}/clear`]),
  undo: ({room}) => ['POST', `/undo/${room.undoIds.pop()}`],
};
const PATIENT = {
  travel: ({path, n}) => ['PATCH', path, {travelMinutes: pick(n, null, 5, 20, 60)}],
  move: step => ['PATCH', step.path, otherSlot(step)],
  checkIn: ({path}) => ['POST', `${path}/check-in`],
  leave: ({booking}) => ['PATCH', `/tickets/${booking?.ticketId}`, {state: 'left'}],
};
const OFTEN = ['wait', 'wait', 'wait', 'wait', 'wait', 'pause', 'callNext', 'checkIn'];

const step = fc.record({
  action: fc.constantFrom(...Object.keys(DESK), ...Object.keys(PATIENT), ...OFTEN),
  patient: fc.nat(2),
  n: fc.nat(59),
});

async function play(room, {action, patient, n}) {
  const {server, admin} = room;
  // Each step starts a minute, so that all its answers come from one forecast.
  const minutes = action === 'wait' ? pick(n, 4, 9, 16) : 1;
  server.clock.set((Math.floor(server.clock.now() / MINUTE) + minutes) * MINUTE);
  if (action === 'wait') return;
  const {device, path, mine} = room.patients[patient];
  const [booking] = await mine();
  const request = (DESK[action] ?? PATIENT[action])({room, n, path, booking});
  const {status, body} = await (action in DESK ? admin : device).request(...request);
  expect(status).toBeLessThan(500);
  if (body?.undoId) room.undoIds.push(body.undoId);
}

function checkBooking({start, travelMinutes, excusedUntil, forecast}, card, {now, pausedUntil, settled}) {
  const {comeAt, leaveAt, alertedAt, delayMinutes} = forecast;
  const minutesLate = (instant: string) => (Date.parse(instant) - Date.parse(start)) / MINUTE;
  expect(minutesLate(comeAt)).toBeGreaterThanOrEqual(0);
  if (delayMinutes !== null) expect(minutesLate(comeAt)).toBeLessThanOrEqual(delayMinutes + 2.5);
  // The break for walk-ins ends at 15:00.
  expect(comeAt < tuesday('14:00')).toBe(true);
  if (travelMinutes === null) return expect([comeAt, leaveAt, card]).toEqual([start, null, undefined]);

  const mustLeave = alertedAt !== null || Date.parse(leaveAt) <= now;
  const arrival = now + travelMinutes * MINUTE;
  if (mustLeave && pausedUntil) expect(Date.parse(pausedUntil) - arrival).toBeLessThanOrEqual(14 * MINUTE);
  if (!mustLeave) expect(Date.parse(leaveAt) + travelMinutes * MINUTE).toBe(Date.parse(comeAt));
  if (card) expect([card.kind, card.at]).toEqual(mustLeave ? ['leave_now', undefined] : ['leave_later', leaveAt]);
  if (!settled) return undefined;
  if (mustLeave) expect(card?.kind).toBe('leave_now');
  // Whoever follows the advice is awaited then.
  else expect((excusedUntil ?? start) >= comeAt).toBe(true);
}

function checkTicket(ticket, now: number) {
  const {bookedFor, forecast, presence, startsAt} = ticket;
  expect([startsAt, forecast.vague, forecast.likely < tuesday('14:00')]).toEqual([null, false, true]);
  if (presence === 'home' && now <= Date.parse(bookedFor)) expect(adviceFor(ticket, now).kind).not.toBe('hold');
}

async function check(room, seen: Set<string>, settled: boolean) {
  const now = room.server.clock.now();
  const [{pausedUntil}] = (await room.admin.get('/queues')).items;
  for (const {device, mine, cards} of room.patients) {
    const [[booking], all, [again]] = [await mine(), await cards(), await mine()];
    // The server's own timers may have written in between.
    if (JSON.stringify(booking) !== JSON.stringify(again)) continue;
    const kinds = all.map(({kind}) => kind);
    const advice = all.filter(({kind, bookingId}) => isAdvice(kind) && bookingId);
    for (const name of [...kinds, booking?.state, booking?.excusedUntil && 'excused']) seen.add(name);

    expect(kinds.includes('cancelled')).toBe(
      booking?.state === 'cancelled' && now < Date.parse(booking.excusedUntil ?? booking.start) + 15 * MINUTE,
    );
    for (const {kind, at} of all) if (kind === 'moved') expect(at).toBe(booking.start);
    expect(advice.length).toBeLessThanOrEqual(booking?.forecast ? 1 : 0);
    if (booking?.forecast) {
      expect([booking.state, kinds.includes('queue_cleared')]).toEqual(['booked', false]);
      checkBooking(booking, advice[0], {now, pausedUntil, settled});
    }
    const ticket = booking?.ticketId && (await device.get(`/tickets/${booking.ticketId}`));
    if (ticket?.state === 'waiting') checkTicket(ticket, now);
  }
}

test("no card or alert contradicts a patient's booking and its forecast", async () => {
  const seen = new Set<string>();
  const morning = fc.array(step, {minLength: 25, maxLength: 25});
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...HOURS), morning, async (hours, steps) => {
      const room = await openMorning(hours);
      for (const each of steps) {
        await play(room, each);
        await check(room, seen, false);
        await room.server.catchUp();
        await check(room, seen, true);
      }
      await room.server.stop();
    }),
    {seed: Number(process.env.SEED ?? 15), numRuns: Number(process.env.RUNS ?? 6), endOnFailure: true},
  );
  const reached = ['leave_now', 'leave_later', 'excused', 'moved', 'cancelled', 'checked_in'];
  expect([...seen]).toEqual(expect.arrayContaining(reached));
});
