import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isSame, mergeList, mergeValue, type Side} from './merge';

/** An item's key is its letter. */
const merged = (base: string, mine: string, theirs: string, winner: Side) => {
  const items = (text: string) => text.split(' ').filter(Boolean);
  return mergeList({base: items(base), mine: items(mine), theirs: items(theirs)}, winner, item => item[0]).join(' ');
};

test('values are the same whatever the order of their keys', () => {
  expect(isSame({a: 1, b: [{c: null}]}, {b: [{c: null}], a: 1})).toBe(true);
  expect([isSame([1], [1, 2]), isSame([], {}), isSame({a: 1}, {a: '1'}), isSame(null, {})]).not.toContain(true);
});

test.each([
  ['a', 'a', 'b', 'b', 'b'],
  ['a', 'b', 'a', 'b', 'b'],
  ['a', 'b', 'c', 'b', 'c'],
])('%s, made %s here and %s there, is %s or %s', (base, mine, theirs, ifMine, ifTheirs) => {
  expect(mergeValue({base, mine, theirs}, 'mine')).toBe(ifMine);
  expect(mergeValue({base, mine, theirs}, 'theirs')).toBe(ifTheirs);
});

test.each([
  ['different items', 'a b c', 'a1 b c', 'a b c2', 'a1 b c2', 'a1 b c2'],
  ['the same item', 'a b c', 'a1 b1 c', 'a2 b c2', 'a1 b1 c2', 'a2 b1 c2'],
  ['an addition each', 'a b', 'a x b', 'y a b', 'y a x b', 'y a x b'],
  ['a removal and an edit', 'a b c', 'a c', 'a b c2', 'a c2', 'a c2'],
  ['a removal of what the other edited', 'a b c', 'a b1 c', 'a c', 'a b1 c', 'a c'],
  ['a move and an edit', 'a b c', 'c a b', 'a b2 c', 'c a b2', 'c a b2'],
  ['two moves', 'a b c', 'c a b', 'b a c', 'c a b', 'b a c'],
  ['items that share a key', 'a b', 'a a1 b', 'a b2', 'a a1 b2', 'a a1 b2'],
])('a list with %s', (_name, base, mine, theirs, ifMine, ifTheirs) => {
  expect([merged(base, mine, theirs, 'mine'), merged(base, mine, theirs, 'theirs')]).toEqual([ifMine, ifTheirs]);
});

test('no change is lost unless the other side changed the same item, and none is made up', () => {
  const list = fc.uniqueArray(fc.tuple(fc.nat(5), fc.nat(2)), {selector: ([key]) => key});
  fc.assert(
    fc.property(fc.record({base: list, mine: list, theirs: list}), versions => {
      for (const [winner, loser] of [
        ['mine', 'theirs'],
        ['theirs', 'mine'],
      ] as const) {
        const result = mergeList(versions, winner, ([key]) => key);
        for (let key = 0; key <= 5; key++) {
          const of = (items: number[][]) => items.filter(item => item[0] === key);
          const changed = !isSame(of(versions[winner]), of(versions.base));
          expect(of(result)).toEqual(of(versions[changed ? winner : loser]));
        }
      }
    }),
    {seed: 16},
  );
});
