import {expect, test} from 'vitest';
import {isSecondPress, type Press} from './secondPress';

const mouse = (x: number) => ({x, y: 0, byFinger: false});
const finger = (x: number) => ({x, y: 0, byFinger: true});
const first: Press = {control: 'done', at: 1000, point: mouse(0)};

test.each<[string, Partial<Press>, boolean]>([
  ['the same control', {point: mouse(200)}, true],
  ['the same control, by key', {point: undefined}, true],
  ['what slid under the pointer', {control: 'next', point: mouse(3)}, true],
  ['what slid under the finger', {control: 'next', point: finger(20)}, true],
  ['a stepper that slid under the pointer', {control: 'more', repeats: true}, true],
  ['the same stepper', {repeats: true}, false],
  ['a neighbour, by mouse', {control: 'next', point: mouse(20)}, false],
  ['a neighbour, by finger', {control: 'next', point: finger(44)}, false],
  ['another control, by key', {control: 'next', point: undefined}, false],
  ['the same control after 399 ms', {at: 1399}, true],
  ['the same control after 400 ms', {at: 1400}, false],
])('a press on %s', (_, press, isSecond) => {
  expect(isSecondPress(first, {...first, at: 1150, ...press})).toBe(isSecond);
});

test('the same key is the same spot, wherever the focus has gone', () => {
  const enter: Press = {control: 'delete', key: 'Enter', at: 1000};
  expect(isSecondPress(enter, {control: 'confirm', key: 'Enter', at: 1150})).toBe(true);
  expect(isSecondPress(enter, {control: 'confirm', key: ' ', at: 1150})).toBe(false);
});
