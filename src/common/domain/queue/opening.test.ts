import fc from 'fast-check';
import {expect, test} from 'vitest';
import {iso} from '../time';
import {faultsIn} from './hours';
import {openingAt, type OpeningSettings} from './opening';

const calendar = {timeZone: 'Europe/Berlin', closedDays: new Set(['2027-02-03'])};
const daily = (from: string, until: string, weekdays = [1, 2, 3, 4, 5]) =>
  weekdays.map(weekday => ({weekday, from, until}));
const usual = {
  open: true,
  closedUntil: null,
  hours: daily('08:00', '12:00'),
  earlyJoinMinutes: 0,
  autoClose: true,
  maxLength: null,
};

function opening(now: number, more: Partial<OpeningSettings> = {}) {
  return openingAt(now, {...usual, ...more}, calendar, {tickets: 0, persons: 0, newcomerTurn: () => now});
}
const berlin = (time: string) => Date.parse(`2027-02-${time}+01:00`);

test.each([
  ['01T08:00', {}, null, null],
  ['01T07:59', {}, 'hours', '01T08:00'],
  ['01T12:00', {}, 'hours', '02T08:00'],
  ['02T13:00', {}, 'hours', '04T08:00'],
  ['03T09:00', {}, 'holiday', '04T08:00'],
  ['03T09:00', {hours: []}, 'holiday', null],
  ['05T18:00', {earlyJoinMinutes: 60}, 'hours', '08T07:00'],
  ['01T09:00', {open: false}, 'switched_off', null],
  ['01T09:00', {closedUntil: berlin('02T04:00')}, 'day_closed', '02T08:00'],
  ['02T03:30', {hours: daily('06:00', '12:00'), earlyJoinMinutes: 240}, 'hours', '02T04:00'],
  ['02T02:00', {hours: daily('00:00', '24:00')}, null, null],
])('at %s with %o the queue is closed for: %s', (now, settings, closedReason, opensAt) => {
  expect(opening(berlin(now), settings)).toMatchObject({closedReason, opensAt: opensAt && berlin(opensAt)});
});

test('a closed queue is open at the time it names, across both clock changes', () => {
  const instant = fc
    .constantFrom('2027-03-26', '2027-10-29')
    .chain(day => fc.nat(4 * 86_400_000).map(ms => Date.parse(day) + ms));
  const hours = fc.constantFrom(daily('08:00', '12:00'), daily('01:30', '05:00', [7]), daily('02:30', '03:00', [6, 7]));
  fc.assert(
    fc.property(instant, hours, fc.nat(240), (now, times, earlyJoinMinutes) => {
      const settings = {hours: times, earlyJoinMinutes};
      const {closedReason, opensAt} = opening(now, settings);
      fc.pre(closedReason !== null);
      expect(opensAt).toBeGreaterThan(now);
      expect(opening(opensAt, settings).closedReason, iso(opensAt)).toBeNull();
      expect(opening(opensAt - 1, settings).closedReason).not.toBeNull();
    }),
    {seed: 1},
  );
});

test('times may touch, and only clash on the same weekday', () => {
  expect(faultsIn([...daily('08:00', '12:00'), ...daily('12:00', '13:00')])).toEqual([]);
  expect(faultsIn(daily('08:00', '12:00', [1, 1]))).toEqual([{index: 1, field: 'from', code: 'hours_overlap'}]);
  expect(faultsIn(daily('08:00', '08:00', [1]))).toEqual([{index: 0, field: 'until', code: 'hours_backwards'}]);
});
