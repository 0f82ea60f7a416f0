import {expect, vi} from 'vitest';
import {isOver} from '#common/domain/booking/booking';
import type {Action, Step} from './actions';
import {ACTIVE, idsOf, waitingIn, type ModelPractice, type Person, type State} from './practice';

const isActive = ({state}) => ACTIVE.includes(state);
const hasNoRepeats = (values: unknown[]) => new Set(values).size === values.length;

/** A view is not sent again for a new revision alone. */
const withoutRevisions = view => JSON.parse(JSON.stringify(view, (key, value) => (key === 'rev' ? undefined : value)));

export async function expectLiveAsRead(people: Person[]) {
  const feeds = [...new Set(people)].flatMap(({client, feeds}) => feeds.map(feed => ({client, ...feed})));
  await Promise.all(
    feeds.map(({client, topic, live}) =>
      vi.waitFor(
        async () => {
          const fresh = await client.get(`/${topic}`);
          expect(withoutRevisions(live.messages.at(-1).view), topic).toEqual(withoutRevisions(fresh));
        },
        {interval: 5, timeout: 15_000},
      ),
    ),
  );
}

/** What one answered request may have done to the order, and to the ticket that its desk saw. */
export function expectFairOutcome(before: State, after: State, {kind}: Step, action: Action, {status, body}) {
  const queues = idsOf(before.board.queues);
  const orderOf = ({tickets}: State, leaveOut?: string) =>
    queues.map(id => idsOf(waitingIn(tickets, id)).filter(each => each !== leaveOut));
  const facts = ({tickets, slots, board}: State) => [
    tickets.map(({id, state, queueId, roomId}) => [id, state, queueId, roomId]),
    slots.map(({state, booking}) => [state, booking?.id, booking?.state]),
    board.rooms,
  ];
  if (status >= 400) return expect(facts(after)).toEqual(facts(before));

  const found = before.tickets.find(({id}) => id === action.target?.id);
  for (const [name, value] of Object.entries((found && action.body?.shown) ?? {})) {
    expect([value, action.body[name]], `the desk had seen another ${name}`).toContain(found[name]);
  }
  if (!body.number) return;
  // An action on one ticket never shuffles the others.
  expect(orderOf(after, body.id)).toEqual(orderOf(before, body.id));
  const line = idsOf(waitingIn(after.tickets, body.queueId));
  if (kind === 'callNext') {
    const inFront = waitingIn(before.tickets, body.queueId);
    // Those who cannot be here yet are passed over only while somebody is.
    const inReach = inFront.find(({urgent, cannotBeHereYet}) => urgent || !cannotBeHereYet);
    expect(body.id).toBe((inFront.some(({presence}) => presence === 'here') ? inReach : inFront[0]).id);
  }
  if (kind === 'join' || kind === 'walkIn') expect(line.at(-1)).toBe(body.id);
  const beforeId = action.body?.beforeId;
  if (kind === 'reorder' && beforeId !== body.id) expect(line[line.indexOf(body.id) + 1] ?? null).toBe(beforeId);
}

export function expectQueuesInOrder({owners}: ModelPractice, {tickets, board}: State) {
  for (const queue of board.queues) {
    expect(idsOf(queue.waiting)).toEqual(idsOf(waitingIn(tickets, queue.id)));
    let persons = 0;
    for (const ticket of waitingIn(tickets, queue.id)) {
      expect(ticket.ahead).toBe(persons);
      persons += ticket.persons;
    }
    expect(queue.length).toBe(persons);
  }
  expect(tickets.map(({number}) => number)).toSatisfy(hasNoRepeats);
  // A phone joins once. The appointments that it checks in are its family's, and stand beside that.
  const joined = tickets.filter(ticket => isActive(ticket) && ticket.bookedFor === null);
  expect(joined.flatMap(({id}) => owners.get(id)?.client.deviceId ?? [])).toSatisfy(hasNoRepeats);
}

/** `held` are the rooms that were marked busy today, or whose patient was erased, and that nobody has used since. */
export function expectOnePatientARoom({tickets, board}: State, held: ReadonlySet<string>) {
  for (const room of board.rooms) {
    const using = tickets.filter(ticket => ticket.roomId === room.id && isActive(ticket));
    expect(using.filter(({state}) => state === 'in_room').length, room.name).toBeLessThanOrEqual(1);
    expect(room.status, room.name).toBe(using.length > 0 || held.has(room.id) ? 'busy' : 'free');
  }
}

/** Every slot is free, cancelled or somebody's, and a booking counts as checked in exactly while its ticket stands or led to a visit. */
export function expectWaysOn({server}: ModelPractice, {tickets, slots, board}: State) {
  for (const {state, booking, ...slot} of slots) {
    if (state === 'booked' && !isOver(slot, server.clock.now())) expect(booking, 'a booked slot').toBeTruthy();
    if (state === 'free') expect(booking).toBeNull();
    if (booking?.state !== 'checked_in' || !slot.start.startsWith(board.day)) continue;
    const ticket = tickets.find(({id}) => id === booking.ticketId);
    if (ticket?.waitingSince) expect(booking.visited, 'seen and sent on').toBe(!isActive(ticket));
    else expect([...ACTIVE, 'done'], 'the ticket of a check-in').toContain(ticket?.state);
  }
  const checkedIn = slots.flatMap(({booking}) => (booking?.state === 'checked_in' ? booking.ticketId : []));
  for (const {id, bookedFor} of tickets.filter(isActive)) if (bookedFor) expect(checkedIn).toContain(id);
}

/** Takes each of those ways: every visit is finished, and every slot to come is offered and booked anew. */
export async function takeEveryWayOn({server, admin, read}: ModelPractice) {
  for (const {id, state} of (await read()).tickets.filter(isActive)) {
    await admin.patch(`/tickets/${id}`, {state: state === 'waiting' ? 'no_show' : 'done'});
  }
  const {slots} = await read();
  for (const {id, start, state, booking} of slots) {
    if (Date.parse(start) <= server.clock.now() || booking?.visited) continue;
    if (state === 'booked') await admin.delete(`/slots/${id}/booking`);
    if (state === 'cancelled') await admin.patch(`/slots/${id}`, {state: 'free'});
    await admin.post(`/slots/${id}/book`, {name: 'Doris'});
  }
}
