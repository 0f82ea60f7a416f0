import {expect, test} from 'vitest';
import {tagsOf, wayOf} from './ticketTags';

const wording = {t: key => key.replace('board.', ''), time: String, language: 'en'};
const called = {
  state: 'called',
  persons: 1,
  bookedFor: null,
  language: null,
  note: null,
  told: {state: 'unreachable', channel: null, topic: 'called'},
};
const unmarked = {unanswered: false, urgent: false, infectious: false, needsFetching: false, ringAboutDelay: false};
const labels = ticket => tagsOf({...called, ...unmarked, ...ticket}, wording).map(({label}) => label);

test('a called patient without a device is called out in the practice, and rung at home', () => {
  expect(labels({reach: 'none', presence: 'here', ringNow: false})).toEqual(['tag.callOut']);
  expect(labels({reach: 'phone', presence: 'home', ringNow: true})).toEqual(['presence.home', 'tag.ringNow']);
});

test('a number whose SMS failed is left to the phone, and advice to leave is no news once the patient is here', () => {
  const told = {state: 'failed', channel: 'sms', topic: 'leave_now'};
  const caller = {
    state: 'waiting',
    reach: 'phone',
    textChannel: 'sms',
    ringNow: false,
    passedOver: false,
    cannotBeHereYet: false,
    told,
  };
  const ways = ['failed', 'sent'].map(state => wayOf({...caller, told: {...told, state}} as never));
  expect(ways).toEqual(['phone', 'sms']);
  expect(labels({...caller, presence: 'home'})).toContain('reach.topics.leave_now: reach.states.failed');
  expect(labels({...caller, presence: 'here'})).toEqual(['presence.here']);
});
