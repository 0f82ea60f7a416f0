import fc from 'fast-check';
import {expect, test} from 'vitest';
import {DAY, HOUR} from '../time';
import {CHANNELS, channelsFor, heldUntil, isUrgent, TOPICS} from './channels';

const ZONE = 'Europe/Berlin';
const at = (text: string) => Date.parse(`2027-${text}`);

test.each([
  ['called', null, ['push', 'sms', 'mail']],
  ['reminder', 16 * HOUR, ['push', 'mail', 'sms']],
  ['cancelled', 3 * DAY, ['push', 'mail', 'sms']],
  ['cancelled', 5 * HOUR, ['push', 'sms', 'mail']],
  ['confirmed', null, ['mail']],
] as const)('%s, %s ms ahead, tries %j', (topic, start, expected) => {
  expect(channelsFor({topic, createdAt: 0, at: start}, CHANNELS)).toEqual(expected);
});

test.each([
  ['cancelled', '02-01T22:00+01:00', '02-05T09:00+01:00', '02-02T07:00+01:00'],
  ['cancelled', '02-02T03:00+01:00', '02-02T14:00+01:00', '02-02T07:00+01:00'],
  ['cancelled', '03-27T23:00+01:00', '04-05T09:00+02:00', '03-28T07:00+02:00'],
  ['cancelled', '02-01T22:00+01:00', '02-02T08:00+01:00', null],
  ['confirmed', '02-01T23:00+01:00', null, null],
  // Only an import's confirmation is given the start.
  ['confirmed', '02-01T23:00+01:00', '02-05T09:00+01:00', '02-02T07:00+01:00'],
  ['request_answered', '02-01T20:59+01:00', '02-01T20:59+01:00', null],
] as const)('%s at %s, about %s, waits until %s', (topic, now, start, expected) => {
  expect(heldUntil({topic, createdAt: at(now), at: start && at(start)}, at(now), ZONE)).toBe(expected && at(expected));
});

test('nothing about a turn is held, and what is held goes when its morning comes', () => {
  const instants = fc.integer({min: at('01-01T00:00Z'), max: at('12-31T00:00Z')});
  fc.assert(
    fc.property(fc.constantFrom(...TOPICS), instants, instants, (topic, now, start) => {
      const occasion = {topic, createdAt: now, at: start};
      const morning = heldUntil(occasion, now, ZONE);
      if (morning === null) return;
      expect(isUrgent(topic)).toBe(false);
      expect(morning - now).toSatisfy(wait => wait > 0 && wait <= 11 * HOUR);
      expect(heldUntil(occasion, morning, ZONE)).toBeNull();
    }),
    {seed: 19},
  );
});
