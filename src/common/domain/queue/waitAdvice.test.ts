import {expect, test} from 'vitest';
import {adviceFor, arrivesEarly, headlineFor} from './waitAdvice';

const at = (time: string) => `2027-02-01T${time}:00Z`;
const forecast = {earliest: at('09:30'), leaveAt: at('09:07')};
const atHome = {presence: 'home', calling: true, alertedAt: null, forecast};

test.each([
  ['with travel minutes', {}, '09:00', {kind: 'leaveAt', at: Date.parse(at('09:07'))}],
  ['without them', {forecast: {...forecast, leaveAt: null}}, '09:00', {kind: 'beThereBy', at: Date.parse(at('09:30'))}],
  ['once the time has come, with no word from the server', {}, '09:07', {kind: 'leaveNow'}],
  ['after the alert, though the queue has slowed', {alertedAt: at('08:55')}, '09:00', {kind: 'leaveNow'}],
  ['while nobody is calling', {calling: false}, '09:20', {kind: 'hold'}],
  ['after the alert, once nobody is calling', {calling: false, alertedAt: at('08:55')}, '09:00', {kind: 'hold'}],
  ['where there is no telling', {forecast: {...forecast, leaveAt: null, vague: true}}, '09:40', {kind: 'noTelling'}],
  ['on the way', {presence: 'on_way', alertedAt: at('08:55')}, '09:00', {kind: 'onWay'}],
  ['on the way to a turn that has moved', {presence: 'on_way', delayed: true}, '09:00', {kind: 'delayed'}],
  ['in the practice', {presence: 'here', calling: false}, '09:00', {kind: 'here'}],
])('the advice %s', (_, changes, now, advice) => {
  expect(adviceFor({...atHome, ...changes}, Date.parse(at(now)))).toEqual(advice);
});

test.each([
  ['up to an hour is minutes', {etaMinutes: 60, waitMinutes: 60}, 60, null],
  ['past an hour leads with the clock time', {etaMinutes: 10, waitMinutes: 61}, 61, at('11:00')],
  ['but not while nobody knows when calls go on', {etaMinutes: 90, waitMinutes: 90, calling: false}, 90, null],
])('the headline %s', (_, wait, minutes, turnAt) => {
  expect(headlineFor({calling: true, ...wait}, {likely: at('11:00'), vague: false})).toEqual({minutes, turnAt});
});

test('a window too wide to plan by has no headline', () => {
  expect(headlineFor({etaMinutes: 20}, {likely: at('11:00'), vague: true})).toEqual({minutes: null, turnAt: null});
});

test('"Leave now" is explained where it brings the patient over 40 minutes before the window', () => {
  const now = Date.parse(at('09:00'));
  expect([20, 19, null].map(travel => arrivesEarly(travel, at('10:00'), now))).toEqual([false, true, true]);
});
