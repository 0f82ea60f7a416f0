import fc from 'fast-check';
import {expect, test} from 'vitest';
import {newer, withoutExpired} from './snapshot';

const called = {view: {state: 'called'}, rev: 8, askedAt: 1, receivedAt: 5};

test('a slow answer never turns "called" back into "waiting"', () => {
  expect(newer(called, {view: {state: 'waiting'}, rev: 7, askedAt: 2, receivedAt: 6})).toBe(called);
  expect(newer(called, {view: {state: 'waiting'}, rev: 7, askedAt: 0, receivedAt: 6})).toBe(called);
});

test('a higher revision wins, whenever it was asked for', () => {
  expect(newer(called, {view: {state: 'done'}, rev: 9, askedAt: 0, receivedAt: 6}).view).toEqual({state: 'done'});
});

test('after a restore, a lower revision wins if it was asked for later', () => {
  expect(newer(called, {view: {state: 'left'}, rev: 2, askedAt: 6, receivedAt: 7}).view).toEqual({state: 'left'});
});

test('rows that did not change keep their identity', () => {
  const held = {view: {items: [{id: 'a'}, {id: 'b'}]}, rev: 1, askedAt: 0, receivedAt: 1};
  const {view} = newer(held, {view: {items: [{id: 'a'}, {id: 'c'}]}, rev: 2, askedAt: 0, receivedAt: 2});
  expect((view as typeof held.view).items[0]).toBe(held.view.items[0]);
});

test('expired records go, at any depth', () => {
  const [old, fresh] = [{expiresAt: '2027-02-01T08:00:00Z'}, {expiresAt: '2027-02-02T08:00:00Z'}];
  const now = Date.parse(old.expiresAt);
  expect(withoutExpired({items: [old, fresh], ticket: old, count: 0}, now)).toEqual({
    items: [fresh],
    ticket: null,
    count: 0,
  });
  expect(withoutExpired(old, now)).toBeUndefined();
  expect(withoutExpired(fresh, now)).toBe(fresh);
});

const viewAfter = <View>(held: View, view: View) =>
  newer({view: held, rev: 1, askedAt: 0, receivedAt: 1}, {view, rev: 2, askedAt: 0, receivedAt: 2}).view as View;

test('a row keeps its identity when its list shifts', () => {
  const held = ['a', 'b', 'c'].map(id => ({id, last: {body: id}}));
  const moved = viewAfter(held, structuredClone([held[2], held[1]]));
  expect(moved.map(row => held.indexOf(row))).toEqual([2, 1]);
});

test('whatever was held, the view is the one that came, and the held object if nothing changed', () => {
  const {value} = fc.letrec(tie => ({
    value: fc.oneof(
      {maxDepth: 3},
      fc.constantFrom(null, 0, 'a', 'b'),
      fc.array(tie('value'), {maxLength: 3}),
      fc.dictionary(fc.constantFrom('id', 'name', '0'), tie('value'), {noNullPrototype: true}),
    ),
  }));
  fc.assert(
    fc.property(value, value, (held, incoming) => {
      expect(viewAfter(held, incoming)).toStrictEqual(incoming);
    }),
    {seed: 1, numRuns: 2000},
  );
  const held = {items: [{id: 'a', tags: ['urgent']}], rooms: []};
  expect(viewAfter(held, structuredClone(held))).toBe(held);
});
