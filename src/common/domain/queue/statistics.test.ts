import {expect, test} from 'vitest';
import {at, visit} from '../forecast/testDay';
import {countByHour, heldShare, meanWait, NO_COUNTS, summarise} from './statistics';

const count = fields =>
  countByHour([{...visit(70, 80), promisedFrom: null, promisedUntil: null, ...fields}], 'Europe/Berlin')[0];

test.each([
  ['a walk-in', {presence: 'here', arrivedAt: at(0)}, 0],
  ['someone who was never told to leave and never said so', {}, 0],
  ['someone who left at the alert', {alertedAt: at(40)}, 40],
  ['someone who set off later than told', {alertedAt: at(40), setOffAt: at(50)}, 50],
  ['someone who came early', {travelMinutes: 10, arrivedAt: at(30)}, 20],
  ['someone marked as here only when called', {travelMinutes: 10, alertedAt: at(40), arrivedAt: at(70)}, 40],
])('minutes at home of %s', (_, fields, homeMinutes) => {
  expect(count(fields)).toMatchObject({hour: 8, seen: 1, waitMinutes: 70, homeMinutes});
});

test('an appointment is waited for from its time, and never less than not at all', () => {
  expect(count({bookedFor: at(60)})).toMatchObject({hour: 9, waitMinutes: 10});
  expect(count({bookedFor: at(90)}).waitMinutes).toBe(0);
});

test.each([
  [59.9, 0],
  [60, 1],
  [70.9, 1],
  [71, 0],
])('a call at minute %d against a window of 60 to 70', (minute, windowsHeld) => {
  expect(count({calledAt: at(minute), promisedFrom: at(60), promisedUntil: at(70)})).toMatchObject({
    windows: 1,
    windowsHeld,
  });
});

test('a period has each of its days once, across a clock change', () => {
  const hours = [{...NO_COUNTS, hour: 9, seen: 2, waitMinutes: 30}];
  const summary = summarise(
    [
      {day: '2027-03-22', hours},
      {day: '2027-03-29', hours},
    ],
    '2027-03-22',
    '2027-03-29',
  );
  expect(summary.days.map(({seen}) => seen)).toEqual([2, 0, 0, 0, 0, 0, 0, 2]);
  expect(summary.hours).toMatchObject([{weekday: 1, hour: 9, seen: 4}]);
  expect([meanWait(summary.total), heldShare(summary.total)]).toEqual([15, null]);
});
