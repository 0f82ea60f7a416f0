import {expect, test} from 'vitest';
import {tagsOf} from './ticketTags';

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
