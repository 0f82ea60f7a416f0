import {expect, test} from 'vitest';
import {HOUR, MINUTE} from '../time';
import {etaMinutes, visitMinutes, type Visit} from './estimate';

const day = (...visits: (number | (Partial<Visit> & {minutes: number}))[]): Visit[] =>
  visits.map((visit, index) => {
    const {minutes, ...more} = typeof visit === 'number' ? {minutes: visit} : visit;
    const doneAt = (index + 1) * 10 * HOUR;
    return {state: 'done', persons: 1, endedByCall: false, doneAt, calledAt: doneAt - minutes * MINUTE, ...more};
  });

test.each([
  ['the setting, until three visits are done', day(4, 4, {minutes: 4, state: 'no_show'}), 10],
  ['the mean from the third on', day(4, 5, 9), 6],
  ['the last ten only', day(100, ...Array<number>(10).fill(7)).reverse(), 7],
  ['each per person', day(6, 6, {minutes: 18, persons: 3}), 6],
  ['held to 1 to 120', day(0, 2, 500), 41],
  ['without a visit that was forgotten', day(5, 5, {minutes: 31, endedByCall: true}), 10],
  ['with a long visit that a call ended in time', day(6, 6, {minutes: 30, endedByCall: true}), 14],
])('a visit takes %s', (_, visits, minutes) => {
  expect(visitMinutes(10, visits)).toBe(minutes);
});

test('the wait is rounded once, at the end', () => {
  expect([etaMinutes(3, 12, 1), etaMinutes(10, 4.4, 1), etaMinutes(5, 10, 3)]).toEqual([36, 44, 17]);
});
