import {expect, test} from 'vitest';
import {cardsToShow} from './cardsToShow';

const waiting = {id: 'now', state: 'waiting', presence: 'home'};
const idsOf = (cards, ticket) => cardsToShow(cards, ticket).map(({ids}) => ids);

test('a reminder that came twice shows once, but each appointment keeps its own', () => {
  const reminder = {type: 'reminder', kind: 'insurance_card_and_referral'};
  const cards = [
    {...reminder, id: 'a', at: 'Monday'},
    {...reminder, id: 'b', at: 'Friday'},
    {...reminder, id: 'c', at: 'Monday'},
  ];
  expect(idsOf(cards, null)).toEqual([['c', 'a'], ['b']]);
});

test('"Time to leave" goes once the patient has set off, or for another ticket', () => {
  const cards = [{id: 'a', type: 'reminder', kind: 'leave_now', refId: 'now'}];
  expect(idsOf(cards, waiting)).toEqual([['a']]);
  for (const ticket of [
    null,
    {...waiting, presence: 'on_way'},
    {...waiting, state: 'called'},
    {...waiting, id: 'next'},
  ]) {
    expect(idsOf(cards, ticket)).toEqual([]);
  }
});

test('why a ticket ended stays until the patient joins again', () => {
  const cards = [{id: 'a', type: 'notice', kind: 'queue_cleared', refId: 'earlier'}];
  expect(idsOf(cards, null)).toEqual([['a']]);
  expect(idsOf(cards, waiting)).toEqual([]);
});

test("a visit's reminders show as the fullest, and a ticket's go with it", () => {
  const cards = [
    {id: 'a', type: 'reminder', kind: 'insurance_card_and_referral', refId: 'booking', at: 'Monday'},
    {id: 'b', type: 'reminder', kind: 'insurance_card', refId: 'now'},
  ];
  expect(cardsToShow(cards, {...waiting, bookedFor: 'Monday'})).toEqual([{card: cards[0], ids: ['b', 'a']}]);
  expect(idsOf(cards, waiting)).toEqual([['b'], ['a']]);
  expect(idsOf(cards, null)).toEqual([['a']]);
});
