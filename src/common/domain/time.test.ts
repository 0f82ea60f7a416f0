import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {DAY, dayOf, existingInstant, instantOf, iso, queueDayEnd, queueDayOf, wallTimeOf} from './time';

const BERLIN = 'Europe/Berlin';
const instants = fc.integer({min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01')});

test('a skipped time does not exist, and a repeated one is the first', () => {
  expect(existingInstant('2027-03-28', 150, BERLIN)).toBeNull();
  expect(iso(instantOf('2027-03-28', '02:30', BERLIN))).toBe('2027-03-28T01:30:00.000Z');
  expect(iso(existingInstant('2027-10-31', 150, BERLIN))).toBe('2027-10-31T00:30:00.000Z');
});

test('day and wall time agree with moment', () => {
  fc.assert(
    fc.property(instants, instant => {
      expect(`${dayOf(instant, BERLIN)} ${wallTimeOf(instant, BERLIN)}`).toBe(
        moment.tz(instant, BERLIN).format('YYYY-MM-DD HH:mm'),
      );
    }),
    {seed: 2027, numRuns: 500},
  );
});

test("a queue's day ends at the next 04:00", () => {
  fc.assert(
    fc.property(instants, instant => {
      const day = queueDayOf(instant, BERLIN);
      const end = queueDayEnd(day, BERLIN);
      expect([wallTimeOf(end, BERLIN), queueDayOf(end - 1, BERLIN), end > instant]).toEqual(['04:00', day, true]);
      expect(queueDayOf(end, BERLIN)).not.toBe(day);
    }),
    {seed: 2027, numRuns: 500},
  );
});

test('an instant is written just as a Date writes it', () => {
  const any = fc.oneof(instants, fc.double({min: -1e6 * DAY, max: 1e7 * DAY, noNaN: true}));
  fc.assert(
    fc.property(any, instant => iso(instant) === new Date(instant).toISOString()),
    {seed: 1, numRuns: 5000},
  );
  expect(() => iso(NaN)).toThrow(RangeError);
});
