import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MINUTE} from '../time';
import {inLanes, obstaclesTo, restOf, snapped, stepFrom, stretchesOf} from './agenda';
import {overlaps} from './fitting';

const at = (minute: number, minutes: number) => ({start: minute * MINUTE, minutes});
const slot = (minute: number, more = {}) =>
  ({...at(minute, 15), state: 'free', kindIds: null, online: 'always', evenIfClosed: false, ...more}) as const;
const DAY = stretchesOf([slot(0), slot(15), slot(30, {state: 'cancelled'}), slot(60), slot(75, {kindIds: ['lab']})]);

test('like slots become one stretch, and those that are over fall away', () => {
  expect(DAY).toMatchObject([at(0, 30), at(30, 15), at(60, 15), at(75, 15)]);
  expect(restOf(DAY[0], 29 * MINUTE)).toMatchObject(at(15, 15));
  expect(restOf(DAY[0], 30 * MINUTE)).toBeUndefined();
});

test('a drag and the keys follow the slots, and five minutes between them', () => {
  expect([7, 8, 52].map(minute => snapped(DAY, minute * MINUTE) / MINUTE)).toEqual([0, 15, 50]);
  expect([0, 20, 45].map(minute => stepFrom(DAY, minute * MINUTE, 1) / MINUTE)).toEqual([15, 30, 50]);
  expect([15, 20, 60].map(minute => stepFrom(DAY, minute * MINUTE, -1) / MINUTE)).toEqual([0, 15, 55]);
});

test('obstacles are named, except in the time that a booking holds already', () => {
  const day = {stretches: DAY, others: [at(0, 15)]};
  const none = {beside: [], blocked: false, outside: false, otherKinds: false};
  expect(obstaclesTo({...at(10, 25), kindId: null}, day)).toEqual({...none, beside: [at(0, 15)], blocked: true});
  expect(obstaclesTo({...at(70, 25), kindId: 'flu'}, day)).toEqual({...none, outside: true, otherKinds: true});
  expect(obstaclesTo({...at(0, 30), kindId: null}, day, at(0, 15))).toEqual(none);
});

test('no visit is drawn on top of another', () => {
  const visits = fc.array(fc.tuple(fc.nat(100), fc.integer({min: 1, max: 30})).map(times => at(...times)));
  fc.assert(
    fc.property(visits, all => {
      const placed = inLanes(all.sort((a, b) => a.start - b.start));
      const apart = (a, b) => a === b || !overlaps(a, b) || (a.lanes === b.lanes && a.lane !== b.lane);
      return placed.every(a => a.lane < a.lanes && placed.every(b => apart(a, b)));
    }),
    {seed: 1},
  );
});
