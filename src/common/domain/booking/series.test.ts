import fc from 'fast-check';
import moment from 'moment-timezone';
import {expect, test} from 'vitest';
import {addDays, iso, MINUTE, minutesOf} from '../time';
import {endOf} from './booking';
import {overlapping, planSeries, type Series} from './series';

const BERLIN = 'Europe/Berlin';
const JANUARY = Date.parse('2027-01-04T08:00:00Z');
const DAILY = {weekdays: [1, 2, 3, 4, 5, 6, 7], startTime: '08:00', endTime: '09:00', minutes: 30};

const plan = (series: Partial<Series>, closed: string[] = []) =>
  planSeries(
    {...DAILY, from: '2027-02-01', until: series.from ?? '2027-02-01', ...series},
    new Set(closed),
    BERLIN,
    JANUARY,
  );

function slotsOf(series: Partial<Series>, closed?: string[]) {
  const result = plan(series, closed);
  return 'slots' in result ? result.slots : [];
}
const starts = (series: Partial<Series>) => slotsOf(series).map(({start}) => iso(start).slice(11, 16));

test('a time that the clock skips makes no slot', () => {
  expect(starts({from: '2027-03-28', startTime: '01:00', endTime: '04:00'})).toEqual([
    '00:00',
    '00:30',
    '01:00',
    '01:30',
  ]);
});

test('a time that the clock repeats makes the first', () => {
  expect(starts({from: '2027-10-31', startTime: '02:00', endTime: '03:30'})).toEqual(['00:00', '00:30', '02:00']);
});

test('a slot that runs through the skipped hour is not overlapped by the next', () => {
  expect(starts({from: '2027-03-28', startTime: '01:30', endTime: '04:30', minutes: 45})).toEqual(['00:30', '01:45']);
});

test('slots end by the end time, which may be midnight', () => {
  expect(starts({endTime: '09:10'})).toEqual(['07:00', '07:30']);
  expect(starts({startTime: '23:30', endTime: '24:00'})).toEqual(['22:30']);
});

test('says why a series makes nothing', () => {
  expect(plan({weekdays: [2]}).fault).toBe('series_empty');
  expect(plan({minutes: 61}).fault).toBe('series_empty');
  expect(plan({from: '2027-01-03'}).fault).toBe('series_past');
  expect(plan({from: '2027-01-04'}).fault).toBe('series_past');
  expect(plan({}, ['2027-02-01']).fault).toBe('series_closed');
  expect(plan({until: '2199-12-31'}).fault).toBe('series_too_far');
});

test('20,000 slots are allowed, and one more day is not', () => {
  const hundredADay = {endTime: '16:20', minutes: 5};
  expect(slotsOf({...hundredADay, until: addDays('2027-02-01', 199)})).toHaveLength(20_000);
  expect(plan({...hundredADay, until: addDays('2027-02-01', 200)}).fault).toBe('series_limit');
});

const clock = (minutes: number) =>
  [Math.floor(minutes / 60), minutes % 60].map(part => `${part}`.padStart(2, '0')).join(':');

const aroundClockChanges = fc
  .record({
    change: fc.constantFrom('2027-03-28', '2027-10-31'),
    before: fc.nat(8),
    after: fc.nat(8),
    weekdays: fc.uniqueArray(fc.integer({min: 1, max: 6})).map(days => [...days, 7]),
    opens: fc.nat(240),
    length: fc.integer({min: 1, max: 1200}),
    minutes: fc.integer({min: 5, max: 150}),
  })
  .map(({change, before, after, opens, length, ...rest}) => ({
    ...rest,
    from: addDays(change, -before),
    until: addDays(change, after),
    startTime: clock(opens),
    endTime: clock(opens + length),
  }));

test('across both clock changes, slots keep their wall-clock times and never overlap', () => {
  fc.assert(
    fc.property(aroundClockChanges, series => {
      const closed = addDays(series.from, 1);
      const slots = slotsOf(series, [closed]);
      const [opens, closes] = [minutesOf(series.startTime), minutesOf(series.endTime)];
      slots.forEach((slot, index) => {
        const wall = moment.tz(slot.start, BERLIN);
        const minute = wall.hours() * 60 + wall.minutes();
        expect(wall.format('YYYY-MM-DD')).toBe(slot.day);
        expect(minute >= opens && (minute - opens) % series.minutes === 0 && minute + series.minutes <= closes).toBe(
          true,
        );
        expect(moment.tz(wall.format('YYYY-MM-DD HH:mm'), BERLIN).valueOf()).toBe(slot.start);
        if (index > 0) expect(slot.start).toBeGreaterThanOrEqual(endOf(slots[index - 1]));
      });

      const usual = Math.floor((closes - opens) / series.minutes);
      for (let day = series.from; day <= series.until; day = addDays(day, 1)) {
        const count = slots.filter(slot => slot.day === day).length;
        const wanted = day !== closed && series.weekdays.includes(moment.utc(day).isoWeekday()) ? usual : 0;
        if (day !== '2027-03-28') expect(count).toBe(wanted);
        else expect(count).toBeGreaterThanOrEqual(wanted - Math.ceil(60 / series.minutes) - 2);
      }
    }),
    {seed: 2027, numRuns: 200},
  );
});

test('finds the same overlaps as comparing every pair', () => {
  const inOrder = fc.array(fc.tuple(fc.nat(20), fc.integer({min: 1, max: 30}))).map(steps => {
    let end = 0;
    return steps.map(([gap, minutes]) => {
      const slot = {start: end + gap * MINUTE, minutes};
      end = endOf(slot);
      return slot;
    });
  });
  fc.assert(
    fc.property(inOrder, inOrder, (existing, planned) => {
      const byPairs = existing.filter(a => planned.some(b => a.start < endOf(b) && b.start < endOf(a)));
      expect(overlapping(existing, planned)).toEqual(byPairs);
    }),
    {seed: 2027},
  );
});
