import {expect, test} from 'vitest';
import {isOver} from '#common/domain/booking/booking';
import {MINUTE} from '#common/domain/time';
import {actionFor, KINDS, stepsOf, type Step} from './model/actions';
import {
  expectFairOutcome,
  expectLiveAsRead,
  expectOnePatientARoom,
  expectQueuesInOrder,
  expectWaysOn,
  takeEveryWayOn,
} from './model/invariants';
import {openModelPractice, type ModelPractice} from './model/practice';

/** `RANDOM_DAYS=4-40` plays other seeds. */
const [FIRST_SEED, LAST_SEED] = (process.env.RANDOM_DAYS ?? '1-2').split('-').map(Number);
const SEEDS = Array.from({length: LAST_SEED - FIRST_SEED + 1}, (_, index) => FIRST_SEED + index);
const STEPS = 300;

async function passTime({server}: ModelPractice, {kind, a, b}: Step) {
  if (kind === 'night') server.clock.set('2027-02-02T08:00:00Z');
  else server.clock.advance((a % 12) * MINUTE);
  // No read may depend on the jobs having run.
  if (b % 2) await server.catchUp();
  // Stands for the hub's timer, which runs on the real clock.
  server.services.store.emit('resync');
}

test.each(SEEDS)('two desks and 20 patients get through random day %i', {timeout: 180_000}, async seed => {
  const practice = await openModelPractice();
  const {server, desks, patients, owners} = practice;
  const states = [await practice.read()];
  const succeeded = new Set<string>(['wait']);
  const mayBeHeld = new Set<string>();

  async function play(step: Step, index: number) {
    const before = states.at(-1);
    const action = actionFor(practice, states.at(step.stale ? -4 : -1) ?? before, step);
    const passesTime = step.kind === 'wait' || step.kind === 'night';
    if (passesTime) await passTime(practice, step);
    else if (!action) return;
    if (step.kind === 'night') mayBeHeld.clear();
    const answer = await action?.who.client.request(action.method, action.path, action.body);
    const after = await practice.read();
    states.push(after);

    if (answer) expectFairOutcome(before, after, step, action, answer);
    if (answer?.status < 300) {
      const {id, undoId} = answer.body;
      succeeded.add(step.kind);
      if (undoId) action.who.steps.push({kind: step.kind, id, undoId});
      if (step.kind === 'join' || step.kind === 'book') owners.set(id, action.who);
      if (step.kind === 'markRoom') mayBeHeld.add(id);
    }
    for (const {booking} of after.slots) {
      const ticket = after.tickets.find(({id}) => id === booking?.ticketId);
      if (['push', 'screen'].includes(ticket?.reach)) owners.set(ticket.id, owners.get(booking.id));
    }
    for (const {id, state, roomId} of step.kind === 'erase' ? before.tickets : []) {
      if (state !== 'in_room' || !roomId || after.tickets.some(ticket => ticket.id === id)) continue;
      expect(after.board.rooms.find(room => room.id === roomId).status).toBe('busy');
      mayBeHeld.add(roomId);
    }
    // The desk can always check in, or cancel, a booking that is still to be seen today.
    const booking = before.slots.find(slot => slot.booking && slot.booking.id === action?.target?.id)?.booking;
    const isDue = booking?.state === 'booked' && booking.start.startsWith(before.board.day) && !step.stale;
    if (isDue && ['checkIn', 'cancel'].includes(step.kind) && !isOver(booking, server.clock.now())) {
      expect(answer.status).toBeLessThan(300);
    }

    expectQueuesInOrder(practice, after);
    expectOnePatientARoom(after, mayBeHeld);
    expectWaysOn(practice, after);
    // The desks, whoever the step concerned, and the other patients in turn.
    const concerned = [action?.who, owners.get(action?.target?.id ?? answer?.body.id), patients[index % 20]];
    await expectLiveAsRead([...desks, ...concerned.filter(Boolean)]);
  }

  for (const [index, step] of stepsOf(seed, STEPS).entries()) {
    await play(step, index).catch(error => {
      error.message = `Step ${index}, ${JSON.stringify(step)}: ${error.message}`;
      throw error;
    });
  }
  expect(succeeded.size).toBeGreaterThanOrEqual(KINDS.length - 4);

  // A restart forgets what was cached, so this compares that with what was written.
  await server.catchUp();
  await expectLiveAsRead([...desks, ...patients]);
  const facts = ({id, state, queueId, ahead, roomId, urgent, calledAt}) => [
    id,
    state,
    queueId,
    ahead,
    roomId,
    urgent,
    calledAt,
  ];
  const cached = (await practice.read()).tickets;
  await server.restart();
  const stored = (await practice.read()).tickets;
  expect(stored.map(facts)).toEqual(cached.map(facts));
  for (const {id, state, ahead} of stored.filter(ticket => owners.has(ticket.id))) {
    expect(await owners.get(id).client.get(`/tickets/${id}`)).toMatchObject({state, ahead});
  }
  await takeEveryWayOn(practice);
});
