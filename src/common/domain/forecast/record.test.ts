import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {forecastQueue, learnFromDay} from '.';
import {correctedChances, RECORDED_CHANCES} from './correction';
import {at, dayAt, visit, waiting} from './testDay';

const morning = (minutes, fields = {}) =>
  Array.from({length: 10}, (_, turn) => visit(turn * minutes, (turn + 1) * minutes, fields));
const usual = learnFromDay(dayAt(600, morning(12)));
const windowsOf = (tickets, fields = {}) =>
  learnFromDay(dayAt(600, tickets, {history: Array(20).fill(usual), ...fields})).windows;
const shareBy = ({shown, calledBy}, chance) => calledBy[RECORDED_CHANCES.indexOf(chance)] / shown;

/** Days on which `shareAt(chance)` of the calls had come by the model's time for each chance. */
const recorded = (days, shareAt) =>
  Array(days).fill({
    ...usual,
    windows: Array(4).fill({shown: 200, calledBy: RECORDED_CHANCES.map(chance => 200 * shareAt(chance))}),
  });

describe('a day’s record', () => {
  it('is not kept on the first day', () => expect(usual.windows).toBeUndefined());

  it('counts a window for each who waited, every four minutes, by how many were ahead', () => {
    expect(windowsOf(morning(12)).map(({shown}) => shown)).toEqual([27, 45, 45, 18]);
  });

  it('shows calls that came early, and calls that came late', () => {
    expect(shareBy(windowsOf(morning(6))[3], 0.1)).toBeGreaterThan(0.5);
    // Half of these windows were shown during the first visit, before the slow pace could be known.
    expect(shareBy(windowsOf(morning(30))[3], 0.9)).toBe(0.5);
  });

  it('does not know of a pause before it began', () => {
    const tickets = [
      ...morning(12).slice(0, 5),
      ...morning(12)
        .slice(0, 5)
        .map((_, turn) => visit(150 + 12 * turn, 162 + 12 * turn)),
    ];
    const before = kind => shareBy(windowsOf(tickets, {blocked: [{kind, from: at(60), until: at(150)}]})[3], 0.9);
    expect([before('pause'), before('break')]).toEqual([0, 1]);
  });

  it('leaves out whoever left before their call', () => {
    const left = waiting({state: 'left', doneAt: at(50)});
    expect(windowsOf([...morning(12), left])).toEqual(windowsOf(morning(12)));
  });
});

describe('the correction', () => {
  it('changes nothing without a record, or where the model was right', () => {
    expect(correctedChances([0.1, 0.9], [usual])[0]).toEqual([0.1, 0.9]);
    expect(
      correctedChances(
        [0.1, 0.9],
        recorded(30, chance => chance),
      )[0],
    ).toEqual([expect.closeTo(0.1), expect.closeTo(0.9)]);
  });

  it('moves only the end that was missed, and further as the record grows', () => {
    const tickets = Array.from({length: 4}, () => waiting());
    const oftenLate = chance => (chance > 0.5 ? 1 - 2 * (1 - chance) : chance);
    const histories = [0, 1, 40].map(days => [...recorded(days, oftenLate), ...Array(40 - days).fill(usual)]);
    expect(histories.map(history => correctedChances([0.9], history)[0][0].toFixed(2))).toEqual([
      '0.90',
      '0.92',
      '0.95',
    ]);
    const [none, , long] = histories.map(history => forecastQueue(dayAt(0, tickets, {history})).newcomer);
    expect(long).toMatchObject({earliest: none.earliest, likely: none.likely});
    expect(long.latest).toBeGreaterThan(none.latest);
  });

  it('narrows a window that has been too wide for a month', () => {
    const seldomLate = chance => (chance > 0.5 ? 1 - (1 - chance) / 4 : chance);
    const [[closes]] = correctedChances([0.9], recorded(20, seldomLate));
    expect(seldomLate(closes)).toBeLessThan(0.95);
  });

  it('keeps the likely time inside the window, whatever the record', () => {
    const shares = fc.array(fc.double({min: 0, max: 1, noNaN: true}), {minLength: 12, maxLength: 12});
    const holds = fc.property(shares, fc.integer({min: 1, max: 60}), (unsorted, days) => {
      const sorted = [...unsorted].sort((a, b) => a - b);
      const history = recorded(days, chance => sorted[RECORDED_CHANCES.indexOf(chance)]);
      const tickets = [waiting(), waiting(), waiting({travelMinutes: 0})];
      const {leaveAt, earliest, likely, latest} = forecastQueue(dayAt(0, tickets, {history})).tickets.get(
        tickets[2].id,
      );
      const times = [leaveAt, earliest, likely, latest];
      expect(times).toEqual([...times].sort((a, b) => a - b));
      const [[opens, closes]] = correctedChances([0.1, 0.9], history);
      expect(opens > 0 && opens < 0.5 && closes > 0.5 && closes < 1).toBe(true);
    });
    fc.assert(holds, {seed: 7, numRuns: 100});
  });
});
