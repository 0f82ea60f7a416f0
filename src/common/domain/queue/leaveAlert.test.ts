import fc from 'fast-check';
import {expect, test} from 'vitest';
import {MINUTE} from '../time';
import {alertStep, delayStep} from './leaveAlert';

const at = (minutes: number | null) => (minutes === null ? null : minutes * MINUTE);

test.each([
  ['waits for its time', false, 1, null],
  ['fires at its time', false, 0, 'fire'],
  ['never fires where nobody should be sent', false, null, null],
  ['stands while the time to leave is up to 10 minutes away', true, 10, null],
  ['goes when it is further away', true, 11, 'withdraw'],
  ['goes where nobody should be sent', true, null, 'withdraw'],
])('the alert %s', (_, alerted, departIn, step) => {
  expect(alertStep(alerted, at(departIn), 0)).toBe(step);
});

test('a time to leave that wavers within 10 minutes fires at most one alert, which stays', () => {
  const wavering = fc.array(fc.integer({min: 0, max: 10}), {maxLength: 60});
  fc.assert(
    fc.property(fc.integer({min: 0, max: 40}), wavering, (departAt, offsets) => {
      const steps = [];
      offsets.forEach((offset, now) => {
        const step = alertStep(steps.at(-1) === 'fire', at(departAt + offset), at(now));
        if (step) steps.push(step);
      });
      expect([[], ['fire']]).toContainEqual(steps);
    }),
    {seed: 15},
  );
});

test.each([
  ['10 minutes are left unsaid', null, 30, 0, null],
  ['more is told', null, 31, 0, 'tell'],
  ['a turn that is about to come is no news, however late', null, 65, 60, null],
  ['it is not told twice', 50, 80, 0, null],
  ['unless it has grown by half an hour', 50, 81, 0, 'tell'],
  ['the news stays while the turn is still later', 50, 28, 0, null],
  ['and goes once it is not', 50, 25, 0, 'withdraw'],
])('a delay to a turn expected in 20 minutes: %s', (_, delayedTo, likely, now, step) => {
  expect(delayStep({expectedAt: at(20), delayedTo: at(delayedTo)}, at(likely), at(now))).toBe(step);
});
