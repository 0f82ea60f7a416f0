import fc from 'fast-check';
import {expect, test} from 'vitest';
import {forecastQueue} from '.';
import {forecastBookings, toldAfter} from './bookings';
import {at, dayAt, minutesOf, visit, waiting} from './testDay';

const booking = (start: number, fields = {}) => ({
  ...{id: `at ${start}`, start: at(start), travelMinutes: 5, alertedAt: null, excusedUntil: null},
  ...fields,
});
const overdue = (count: number) =>
  Array.from({length: count}, (_, place) => waiting({presence: 'here', bookedFor: at(place - count)}));
const forecastAt = (now: number, tickets, own, others = []) =>
  forecastBookings(dayAt(now, tickets), [...others, own]).get(own.id);

test('a delay that is likely but not sure is shown, and the patient still comes on time', () => {
  const {delayMinutes, comeAt} = forecastAt(0, [visit(0, null), ...overdue(1)], booking(15));
  expect(delayMinutes).toBe(10);
  expect(comeAt).toBe(at(15));
});

test('behind five overdue appointments the patient may come later, but well before the likely turn', () => {
  const {delayMinutes, comeAt} = forecastAt(0, [visit(0, null), ...overdue(5)], booking(15));
  expect(delayMinutes).toBeGreaterThanOrEqual(50);
  expect(minutesOf(comeAt)).toBeGreaterThan(30);
  expect(minutesOf(comeAt)).toBeLessThan(15 + delayMinutes - 10);
});

test('bookings ahead that have not checked in are counted on less than those who are there', () => {
  const starts = [1, 2, 3, 4];
  const checkedIn = starts.map(start => waiting({presence: 'here', bookedFor: at(start)}));
  const behindPresent = forecastAt(0, [visit(0, null), ...checkedIn], booking(15));
  const awaited = starts.map(start => booking(start));
  const behindAwaited = forecastAt(0, [visit(0, null)], booking(15), awaited);
  expect(behindAwaited.delayMinutes).toBe(behindPresent.delayMinutes);
  expect(minutesOf(behindPresent.comeAt) - minutesOf(behindAwaited.comeAt)).toBe(12);
});

test('a patient who has not come by the time that they were advised delays nobody', () => {
  const tickets = [visit(0, null), ...overdue(3)];
  const missed = booking(-20, {excusedUntil: at(-2)});
  expect(forecastAt(0, tickets, booking(15), [missed])).toEqual(forecastAt(0, tickets, booking(15)));
});

test('walk-ins do not delay an appointment by more than the visit in progress', () => {
  const walkIns = Array.from({length: 9}, () => waiting({presence: 'here'}));
  const {delayMinutes, comeAt} = forecastAt(0, [visit(0, null), ...walkIns], booking(30));
  expect(delayMinutes).toBeLessThanOrEqual(10);
  expect(comeAt).toBe(at(30));
});

test('neither a silent board nor patients who have missed their time keep anybody at home', () => {
  expect(forecastAt(60, overdue(5), booking(75))).toEqual({delayMinutes: null, comeAt: at(75), departAt: at(70)});
  const missed = [-20, -15, -10, -5].map(start => booking(start));
  expect(forecastAt(0, [visit(0, null)], booking(25), missed)).toMatchObject({delayMinutes: 0, comeAt: at(25)});
});

test('later bookings do not overtake a checked-in one whose time has come', () => {
  const [first, second] = overdue(2);
  const likelyWith = bookings =>
    forecastQueue(dayAt(0, [visit(0, null), first, second], {bookings})).tickets.get(second.id).likely;
  expect(likelyWith([5, 10, 15].map(due => ({dueAt: at(due)})))).toBe(likelyWith([]));
});

test('nobody is told to come earlier than booked, and whoever is told to come later is excused until then', () => {
  const scenes = fc.record({ahead: fc.nat(8), start: fc.nat(120), travelMinutes: fc.nat(60), now: fc.nat(30)});
  fc.assert(
    fc.property(scenes, ({ahead, start, travelMinutes, now}) => {
      const own = booking(start, {travelMinutes});
      const forecast = forecastAt(now, [visit(0, null), ...overdue(ahead)], own);
      expect(forecast.comeAt).toBeGreaterThanOrEqual(own.start);
      expect(toldAfter(own, forecast, at(now)).excusedUntil ?? own.start).toBe(forecast.comeAt);
    }),
    {seed: 15, numRuns: 60},
  );
});
