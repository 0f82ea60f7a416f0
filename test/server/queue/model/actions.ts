import fc from 'fast-check';
import {iso, MINUTE} from '#common/domain/time';
import {ACTIVE, idsOf, waitingIn, type ModelPractice, type Person, type State} from './practice';

const WEIGHTS = {
  join: 5,
  walkIn: 5,
  callNext: 7,
  inRoom: 8,
  done: 2,
  undoDone: 2,
  state: 3,
  room: 2,
  reorder: 2,
  urgent: 2,
  back: 3,
  move: 2,
  remove: 2,
  moveAll: 1,
  clear: 1,
  pause: 1,
  markRoom: 1,
  undo: 5,
  leave: 2,
  letOneAhead: 2,
  erase: 3,
  book: 5,
  bookAtDesk: 2,
  checkIn: 4,
  ownCheckIn: 2,
  undoCheckIn: 1,
  moveBooking: 1,
  cancel: 1,
  ownCancel: 1,
  cancelSlot: 1,
  wait: 4,
};
export type Kind = keyof typeof WEIGHTS;
export const KINDS = Object.keys(WEIGHTS) as Kind[];

export interface Step {
  kind: Kind | 'night';
  a: number;
  b: number;
  /** The desk that acts. */
  desk: number;
  /** It acts on a board that is a few steps old. */
  stale: boolean;
  /** It goes on with the patient of its last step. */
  follows?: boolean;
}

const anyStep = fc.record({
  kind: fc.constantFrom(...KINDS.flatMap(kind => Array<Kind>(WEIGHTS[kind]).fill(kind))),
  a: fc.nat(999),
  b: fc.nat(999),
  desk: fc.nat(1),
  stale: fc.nat(3).map(chance => chance === 0),
});

/** Chance alone hardly ever lines these up. */
const LATE_UNDO: Kind[] = ['callNext', 'inRoom', 'done', 'callNext', 'inRoom', 'undoDone'];

/** Most of them on one day, the rest on the next. */
export function stepsOf(seed: number, count: number): Step[] {
  const steps = fc
    .sample(anyStep, {seed, numRuns: count, unbiased: true})
    .flatMap((step): Step[] =>
      step.kind === 'undoDone' ? LATE_UNDO.map(kind => ({...step, kind, stale: false, follows: true})) : [step],
    )
    .slice(0, count);
  return steps.map((step, index) => (index === Math.floor(count * 0.7) ? {...step, kind: 'night'} : step));
}

const pick = <Item>(items: readonly Item[], index: number) => items[index % items.length];

export interface Action {
  who: Person;
  method: string;
  path: string;
  body?: {shown?: object; [field: string]: unknown};
  /** The ticket, booking or slot that it is aimed at. */
  target?: {id: string; [field: string]: unknown};
}

function ticketActions({queues, rooms, desks, patients, owners}: ModelPractice, {tickets}: State, step: Step) {
  const {a, b} = step;
  const desk = desks[step.desk];
  // Mostly the first, so that patients meet there.
  const roomId = pick([rooms[0], rooms[0], ...rooms, null], b);
  const newcomer = {queueId: pick(queues, b), patientName: 'Anna', persons: 1 + (a % 4)};
  const among = (states: string[], from = tickets) =>
    pick(
      from.filter(({state}) => states.includes(state)),
      a,
    );
  const atDesk = (method: string, path: string, body?: Action['body']): Action => ({who: desk, method, path, body});
  function onTicket(target, action: string, body = {}): Action | undefined {
    if (!target) return undefined;
    const shown = {state: target.state, queueId: target.queueId, roomId: target.roomId};
    return {...atDesk(action ? 'POST' : 'PATCH', `/tickets/${target.id}${action}`, {...body, shown}), target};
  }
  const own = among(
    ACTIVE,
    tickets.filter(({id}) => owners.has(id)),
  );
  const byOwner = (method: string, action: string, body?: Action['body']) =>
    own && {who: owners.get(own.id), method, path: `/tickets/${own.id}${action}`, body, target: own};
  const followed = step.follows ? tickets.find(({id}) => id === desk.steps.at(-1)?.id) : undefined;
  const waiting = among(['waiting']);
  const queue = `/queues/${pick(queues, a)}`;
  return {
    join: {who: pick(patients, a), method: 'POST', path: '/tickets', body: newcomer},
    walkIn: atDesk('POST', '/tickets', newcomer),
    callNext: atDesk('POST', `/queues/${waiting?.queueId ?? queues[0]}/call-next`, {roomId}),
    inRoom: onTicket(followed ?? among(['called']), '', {state: 'in_room', ...(b % 2 && {endsVisitOf: null})}),
    done: onTicket(followed ?? among(['in_room']), '', {state: 'done'}),
    undoDone: atDesk('POST', `/undo/${desk.steps.findLast(({kind}) => kind === 'done')?.undoId}`),
    state: onTicket(among(ACTIVE), '', {state: pick(['called', 'in_room', 'done', 'done', 'no_show'], b)}),
    room: onTicket(among(['called', 'in_room']), '', {roomId}),
    reorder: onTicket(waiting, '', {beforeId: pick([...idsOf(waitingIn(tickets, waiting?.queueId)), null], b)}),
    urgent: onTicket(waiting, '', {urgent: !waiting?.urgent}),
    back: onTicket(pick(tickets, a), '/back-to-waiting'),
    move: onTicket(among(ACTIVE), '/move', {queueId: pick(queues, b)}),
    remove: onTicket(among(ACTIVE), '/remove'),
    moveAll: atDesk('POST', `${queue}/move`, {queueId: pick(queues, a + 1)}),
    clear: atDesk('POST', `${queue}/clear`),
    markRoom: atDesk('PATCH', `/rooms/${pick(rooms, a)}`, {status: pick(['busy', 'free'], b), shown: {ticketId: null}}),
    undo: atDesk('POST', `/undo/${pick([...desk.steps.slice(-3), ...desk.steps.slice(-1)], a)?.undoId}`),
    leave: byOwner('PATCH', '', {state: 'left'}),
    letOneAhead: byOwner('POST', '/let-one-ahead'),
    erase: {
      who: owners.get((b % 2 ? among(['in_room']) : own)?.id) ?? pick(patients, a),
      method: 'DELETE',
      path: '/devices/me',
    },
  };
}

function bookingActions({server, desks, patients, owners}: ModelPractice, {slots}: State, step: Step) {
  const {a, b} = step;
  const desk = desks[step.desk];
  // The next few, so that most bookings fall due while the test runs.
  const coming = slots.filter(({start}) => Date.parse(start) > server.clock.now()).slice(0, 14);
  const free = pick(
    coming.filter(({state}) => state === 'free'),
    b,
  );
  const bookings = slots
    .flatMap(({booking}) => booking ?? [])
    .filter(({start}) => Date.parse(start) > server.clock.now() - 60 * MINUTE);
  const [any, own] = [
    pick(bookings, a),
    pick(
      bookings.filter(({id}) => owners.has(id)),
      a,
    ),
  ];
  const checkedIn = pick(
    bookings.filter(({state}) => state === 'checked_in'),
    a,
  );
  const on = (target, who: Person, method: string, path: string, body?: Action['body']): Action | undefined =>
    target && {who, method, path, body, target};
  const slot = pick(coming, a);
  return {
    book: on(free, pick(patients, a), 'POST', `/slots/${free?.id}/book`, {name: 'Bernd'}),
    bookAtDesk: on(free, desk, 'POST', `/slots/${free?.id}/book`, {name: 'Clara'}),
    checkIn: on(any, desk, 'POST', `/bookings/${any?.id}/check-in`),
    ownCheckIn: on(own, owners.get(own?.id), 'POST', `/bookings/${own?.id}/check-in`),
    undoCheckIn: on(checkedIn, desk, 'DELETE', `/bookings/${checkedIn?.id}/check-in`),
    moveBooking: free && on(any, desk, 'PATCH', `/bookings/${any?.id}`, {slotId: free.id}),
    cancel: on(any, desk, 'DELETE', `/slots/${any?.slotId}/booking?bookingId=${any?.id}`),
    ownCancel: on(own, owners.get(own?.id), 'DELETE', `/slots/${own?.slotId}/booking?bookingId=${own?.id}`),
    cancelSlot: on(slot, desk, 'PATCH', `/slots/${slot?.id}`, {
      state: slot?.state === 'cancelled' ? 'free' : 'cancelled',
    }),
  };
}

/** The request that a step makes of someone who sees `seen`. None where it has nothing to act on. */
export function actionFor(practice: ModelPractice, seen: State, step: Step): Action | undefined {
  const until = iso(practice.server.clock.now() + 10 * MINUTE);
  const path = `/queues/${pick(practice.queues, step.a)}/pause`;
  const pause = {who: practice.desks[step.desk], method: 'POST', path, body: {until}};
  return {...ticketActions(practice, seen, step), ...bookingActions(practice, seen, step), pause}[step.kind];
}
