import {expect, test} from 'vitest';
import {typedAfterKey, typedSince, withoutSent} from './typedSince';

test.each([
  ['Raum 1', ''],
  ['Raum 1Raum 2', 'Raum 2'],
  ['Labor', 'Labor'],
])('once "Raum 1" has gone, "%s" leaves "%s"', (now, left) => expect(typedSince('Raum 1', now)).toBe(left));

test("the next entry keeps what was typed for it, and none of the last one's details", () => {
  const blank = {name: '', phone: '', persons: 1, caller: false};
  const sent = {name: 'Karl', phone: '040 123456', persons: 2, caller: false, place: 'Wartezimmer'};
  const now = {...sent, name: 'KarlEva', caller: true};
  expect(withoutSent(sent, now, blank)).toEqual({...blank, name: 'Eva', caller: true, place: 'Wartezimmer'});
});

test.each([
  ['Karl', 'KarlwEva', 'Eva'],
  ['Karl', 'Karlwweber', 'weber'],
  ['Karl', 'Karlw', ''],
  ['Karl', 'KarlWeber', undefined],
  ['Karl', 'weber', undefined],
  ['Iwanow', 'Iwanow', undefined],
])('after "%s", what follows the key w in "%s" is %j', (sent, now, rest) =>
  expect(typedAfterKey('w', sent, now)).toBe(rest),
);
