import {expect, test} from 'vitest';
import {bookableSpan, isNight, nearestTo, ownCheckIn, reminderTime} from './booking';
import {addMonths, mondayOf} from './calendar';

const BERLIN = 'Europe/Berlin';
const at = Date.parse;

test("the horizon's last day counts whole, in the practice's time", () => {
  const rules = {timeZone: BERLIN, bookingNoticeMinutes: 90, bookingHorizonDays: 7};
  expect(bookableSpan(rules, at('2027-03-22T23:30Z'))).toEqual({
    from: at('2027-03-23T01:00Z'),
    before: at('2027-03-30T22:00Z'),
  });
});

test.each([
  ['08:29:59', 15, 'early'],
  ['08:30:00', 15, 'open'],
  ['09:30:00', 15, 'open'],
  ['09:30:01', 15, 'late'],
  ['09:59:00', 60, 'open'],
])('at %s, check-in for %i minutes from 09:00 is %s', (time, minutes, phase) => {
  expect(ownCheckIn({start: at('2027-02-01T09:00Z'), minutes}, at(`2027-02-01T${time}Z`))).toBe(phase);
});

test('the reminder is due at 17:00 the day before, also across a clock change', () => {
  expect(reminderTime(at('2027-03-28T08:00Z'), at('2027-03-01T08:00Z'), BERLIN)).toBe(at('2027-03-27T16:00Z'));
  expect(reminderTime(at('2027-03-29T08:00Z'), at('2027-03-01T08:00Z'), BERLIN)).toBe(at('2027-03-28T15:00Z'));
  expect(reminderTime(at('2027-03-29T08:00Z'), at('2027-03-28T22:30Z'), BERLIN)).toBeNull();
});

test('night is from 21:00 to 07:00', () => {
  const times = ['19:59', '20:00', '05:59', '06:00'];
  expect(times.map(time => isNight(at(`2027-02-01T${time}Z`), BERLIN))).toEqual([false, true, true, false]);
});

test('the nearest slots lie on both sides, in order', () => {
  const slots = ['07:00', '08:45', '09:15', '09:30', '14:00'].map(time => ({time, start: `2027-02-01T${time}Z`}));
  expect(nearestTo('2027-02-01T09:10Z', slots, 3).map(({time}) => time)).toEqual(['08:45', '09:15', '09:30']);
});

test('weeks start on Monday, and months roll over the year', () => {
  expect(['2027-01-03', '2027-01-04'].map(mondayOf)).toEqual(['2026-12-28', '2027-01-04']);
  expect([-1, 0, 1, 12].map(months => addMonths('2027-01-31', months))).toEqual([
    '2026-12-01',
    '2027-01-01',
    '2027-02-01',
    '2028-01-01',
  ]);
});
