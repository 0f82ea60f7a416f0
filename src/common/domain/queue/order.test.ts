import fc from 'fast-check';
import {expect, test} from 'vitest';
import {inOrder, placeBefore, placeUrgent, withBookingsDue, type Placed, type Positions} from './order';

const queueOf = (ids: string, more: Record<string, Partial<Placed>> = {}): Placed[] =>
  [...ids].map((id, index) => ({
    id,
    state: 'waiting',
    position: index + 1,
    joinedRev: index,
    urgent: false,
    bookedFor: null,
    dueAt: null,
    ...more[id],
  }));
const moved = (queue: Placed[], positions: Positions) =>
  queue.map(ticket => ({...ticket, position: positions.get(ticket.id) ?? ticket.position}));
const idsOf = (queue: readonly Placed[]) =>
  inOrder(queue)
    .map(({id}) => id)
    .join('');
const booked = (at: number) => ({bookedFor: at, dueAt: at});

test('any series of moves gives the order that a list would', () => {
  const id = fc.constantFrom(...'abcde');
  const series = fc.array(fc.tuple(id, fc.option(id)), {maxLength: 60});
  fc.assert(
    fc.property(series, moves => {
      let queue = queueOf('abcde');
      let list = 'abcde';
      for (const [ticket, before] of moves.filter(([a, b]) => a !== b)) {
        queue = moved(queue, placeBefore(queue, ticket, before));
        const rest = list.replace(ticket, '');
        list = before ? rest.replace(before, ticket + before) : rest + ticket;
        expect(idsOf(queue)).toBe(list);
      }
    }),
    {seed: 1},
  );
});

test('the same gap can be used without end', () => {
  let queue = queueOf('abc');
  for (let round = 0; round < 200; round++) {
    const [ticket, before] = round % 2 ? 'bc' : 'cb';
    queue = moved(queue, placeBefore(queue, ticket, before));
    expect(idsOf(queue)).toBe(`a${ticket}${before}`);
  }
});

test('an urgent case also stays in front of someone who is sent back to waiting', () => {
  const queue = queueOf('abc', {a: {state: 'called'}, c: {urgent: true}});
  expect(idsOf(moved(queue, placeUrgent(queue, 'c')))).toBe('cab');
});

test('a checked-in booking waits in line until its time, and is then next after urgent cases and earlier bookings', () => {
  const queue = queueOf('uabxy', {u: {urgent: true}, x: booked(20), y: booked(10)});
  expect([9, 10, 20].map(now => idsOf(withBookingsDue(queue, now)))).toEqual(['uabxy', 'uyabx', 'uyxab']);
  expect(withBookingsDue(withBookingsDue(queue, 10), 20)).toEqual(withBookingsDue(queue, 20));
});

test('a booking that staff moved back after its time stays there', () => {
  const queue = [...withBookingsDue(queueOf('abx', {x: booked(10)}), 10)];
  expect(idsOf(withBookingsDue(moved(queue, placeBefore(queue, 'x', null)), 11))).toBe('abx');
});
