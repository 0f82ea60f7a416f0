import {expect, test} from 'vitest';
import {MINUTE} from '#common/domain/time';
import {onPostgres} from '#test/support/onBothDatabases';
import {actionFor, KINDS, stepsOf, type Kind, type Step} from './model/actions';
import {roomHolds} from './model/holds';
import {
  expectFairOutcome,
  expectLiveAsRead,
  expectOnePatientARoom,
  expectQueuesInOrder,
  expectWaysOn,
  takeEveryWayOn,
} from './model/invariants';
import {outcomesOf} from './model/outcomes';
import {openModelPractice, type ModelPractice} from './model/practice';

/** Each database plays a day of its own. `RANDOM_DAYS=4-40` plays other seeds. */
const [FIRST_SEED, LAST_SEED] = (process.env.RANDOM_DAYS ?? (onPostgres ? '2-2' : '1-1')).split('-').map(Number);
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
  const holds = roomHolds();

  async function play(step: Step) {
    const before = states.at(-1);
    const action = actionFor(practice, states.at(step.stale ? -4 : -1) ?? before, step);
    const passesTime = step.kind === 'wait' || step.kind === 'night';
    if (passesTime) await passTime(practice, step);
    else if (!action) return;
    const answer = await action?.who.client.request(action.method, action.path, action.body);
    const after = await practice.read();
    states.push(after);

    if (answer) {
      const outcome = answer.status < 300 ? 'ok' : answer.body.code;
      expect(outcomesOf(practice, before, step.kind as Kind, action)).toContain(outcome);
      expectFairOutcome(before, after, step, action, answer);
    }
    if (answer?.status < 300) {
      const {id, undoId} = answer.body;
      succeeded.add(step.kind);
      if (undoId) action.who.steps.push({kind: step.kind, id, undoId});
      if (step.kind === 'join' || step.kind === 'book') owners.set(id, action.who);
    }
    for (const {booking} of after.slots) {
      const ticket = after.tickets.find(({id}) => id === booking?.ticketId);
      if (['push', 'screen'].includes(ticket?.reach)) owners.set(ticket.id, owners.get(booking.id));
    }
    holds.follow(before, after, step, action, answer);

    expectQueuesInOrder(practice, after);
    expectOnePatientARoom(after, holds.held);
    expectWaysOn(practice, after);
    await expectLiveAsRead([...desks, ...patients]);
  }

  for (const [index, step] of stepsOf(seed, STEPS).entries()) {
    await play(step).catch(error => {
      error.message = `Step ${index}, ${JSON.stringify(step)}: ${error.message}`;
      throw error;
    });
  }
  expect(succeeded.size).toBeGreaterThanOrEqual(KINDS.length - (process.env.RANDOM_DAYS ? 4 : 1));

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
