import {expect, test} from 'vitest';
import {adviceFor} from './waitAdvice';

const at = (time: string) => `2027-02-01T${time}:00Z`;
const forecast = {earliest: at('09:30'), leaveAt: at('09:07')};
const atHome = {presence: 'home', calling: true, alertedAt: null, forecast};

test.each([
  ['with travel minutes', {}, '09:00', {kind: 'leaveAt', at: Date.parse(at('09:07'))}],
  ['without them', {forecast: {...forecast, leaveAt: null}}, '09:00', {kind: 'beThereBy', at: Date.parse(at('09:30'))}],
  ['once the time has come, with no word from the server', {}, '09:07', {kind: 'leaveNow'}],
  ['after the alert, though the queue has slowed', {alertedAt: at('08:55')}, '09:00', {kind: 'leaveNow'}],
  ['while nobody is calling', {calling: false}, '09:20', {kind: 'hold'}],
  ['on the way', {presence: 'on_way', alertedAt: at('08:55')}, '09:00', {kind: 'onWay'}],
  ['in the practice', {presence: 'here', calling: false}, '09:00', {kind: 'here'}],
])('the advice %s', (_, changes, now, advice) => {
  expect(adviceFor({...atHome, ...changes}, Date.parse(at(now)))).toEqual(advice);
});
