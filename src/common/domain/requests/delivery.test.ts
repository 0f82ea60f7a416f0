import fc from 'fast-check';
import {expect, test} from 'vitest';
import {merged} from '../forecast/spans';
import {HOUR, MINUTE} from '../time';
import {deliveryWhenOpen, LONGEST_HOLD, offeredDelivery, type Openings} from './delivery';

/** In hours from a Friday's midnight. */
const open = (...spans: [number, number][]): Openings => ({
  spans: spans.map(([from, until]) => ({from: from * HOUR, until: until * HOUR})),
  hasHours: true,
  staffActiveAt: null,
});
const FRIDAY: [number, number] = [8, 18];
const MONDAY: [number, number] = [80, 90];
const NOW = {mode: 'now', deliverAt: null};
const at = (hour: number) => ({mode: 'at_opening', deliverAt: hour * HOUR});

test('two opening hours within the next 24 are enough, and a minute less is not', () => {
  expect(offeredDelivery(open(FRIDAY, MONDAY), 16 * HOUR)).toEqual(NOW);
  expect(offeredDelivery(open(FRIDAY, MONDAY), 16 * HOUR + MINUTE)).toEqual(at(80));
  expect(offeredDelivery(open(FRIDAY, MONDAY), 58 * HOUR - MINUTE)).toEqual(at(80));
  expect(offeredDelivery(open(FRIDAY, MONDAY), 58 * HOUR)).toEqual(NOW);
});

test('asked for outright, it waits for the opening even where that is near', () => {
  expect(deliveryWhenOpen(open(FRIDAY, MONDAY), 78 * HOUR)).toEqual(at(80));
  expect(deliveryWhenOpen(open(FRIDAY, MONDAY), 9 * HOUR)).toEqual(NOW);
});

test('an hour on Saturday is passed over, unless no opening is longer', () => {
  expect(offeredDelivery(open(FRIDAY, [33, 34], MONDAY), 19 * HOUR)).toEqual(at(80));
  expect(offeredDelivery(open([33, 34], [80, 81]), 19 * HOUR)).toEqual(at(33));
});

test('a delivery is at the start of an opening, and never more than 7 days away', () => {
  const span = fc.tuple(fc.nat(400), fc.integer({min: 1, max: 12}));
  fc.assert(
    fc.property(fc.array(span, {maxLength: 8}), fc.nat(200 * HOUR), (pairs, now) => {
      const spans = merged(pairs.map(([from, hours]) => ({from: from * HOUR, until: (from + hours) * HOUR})));
      const {mode, deliverAt} = offeredDelivery({spans, hasHours: true, staffActiveAt: null}, now);
      const inReach = spans.map(({from}) => from).filter(from => from > now && from <= now + LONGEST_HOLD);
      if (mode === 'at_opening') expect(inReach).toContain(deliverAt);
      if (mode === 'closed') expect(inReach).toEqual([]);
    }),
    {seed: 1},
  );
});
