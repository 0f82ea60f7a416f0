import fc from 'fast-check';
import {expect, test} from 'vitest';
import {iso} from '../time';
import {overlaps} from './fitting';
import {scheduledSlots, slotChanges, withWeek, type Block} from './schedule';

const ZONE = 'Europe/Berlin';
const SUNDAY = '2027-03-28';
const block = (from: string, until: string, minutes = 60): Block => ({
  weekday: 7,
  from,
  until,
  minutes,
  kindIds: [],
  online: 'always',
});
const slotsOf = (week: Block[], day = SUNDAY) => scheduledSlots(day, [{from: '2027-01-01', week}], ZONE);

test('at a clock change, a missing time makes no slot and a repeated one makes the first', () => {
  const starts = (day: string) => slotsOf([block('02:00', '04:00')], day).map(({start}) => iso(start).slice(11, 16));
  expect(starts(SUNDAY)).toEqual(['01:00']);
  expect(starts('2027-10-31')).toEqual(['00:00', '02:00']);
});

test('a new week replaces what was planned from its day on, and the same week sent again is postponed', () => {
  const dated = (from: string, until: string) => ({from, week: [block('08:00', until)]});
  const [now, march] = [dated('2027-01-01', '12:00'), dated('2027-03-01', '13:00')];
  const after = (added: typeof now) => withWeek([now, march], added, '2027-02-01');
  expect(after(dated('2027-04-01', '14:00'))).toEqual([now, march, dated('2027-04-01', '14:00')]);
  expect(after(dated('2027-04-01', '13:00'))).toEqual([now, dated('2027-04-01', '13:00')]);
  expect(after(dated('2027-02-15', '14:00'))).toEqual([now, dated('2027-02-15', '14:00')]);
  expect(after(dated('2027-02-01', '14:00'))).toEqual([dated('2027-02-01', '14:00')]);
});

test('after any change no slots overlap, none that is taken goes, and every free one is planned', () => {
  const time = (quarter: number) => iso(quarter * 15 * 60_000).slice(11, 16);
  const week = fc
    .tuple(fc.uniqueArray(fc.nat(32), {minLength: 2, maxLength: 6}), fc.constantFrom(10, 15, 20, 45))
    .map(([cuts, minutes]) =>
      cuts
        .sort((a, b) => a - b)
        .flatMap((cut, index) => (index > 0 ? block(time(cuts[index - 1]), time(cut), minutes) : [])),
    );
  const states = fc.array(fc.constantFrom('free', 'free', 'booked', 'cancelled'), {minLength: 1});
  fc.assert(
    fc.property(
      week,
      week,
      states,
      fc.constantFrom(SUNDAY, '2027-10-31', '2027-06-06'),
      (before, after, state, day) => {
        const existing = slotsOf(before, day).map((slot, index) => ({...slot, state: state[index % state.length]}));
        const planned = slotsOf(after, day);
        const {remove, keep, add} = slotChanges(existing, planned, () => true);
        const staying = existing.filter(slot => !remove.includes(slot));
        const result = [...staying, ...add];
        expect(result.filter(one => result.some(other => other !== one && overlaps(one, other)))).toEqual([]);
        expect(remove.filter(slot => slot.state !== 'free')).toEqual([]);
        expect(staying.filter(slot => slot.state === 'free' && !keep.some(([kept]) => kept === slot))).toEqual([]);
        expect(planned.filter(slot => !result.some(other => overlaps(slot, other)))).toEqual([]);
      },
    ),
    {seed: 18, numRuns: 500},
  );
});
