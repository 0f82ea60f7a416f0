import {expect, test} from 'vitest';
import {FairQueue} from './fairQueue';

function queueAt() {
  const time = {now: 0};
  return {time, queue: new FairQueue<string>(() => time.now)};
}

test("a practice that comes last does not wait for another's hundred requests", () => {
  const {time, queue} = queueAt();
  for (let place = 0; place < 100; place++) queue.add('large', `large ${place}`);
  expect(queue.next()).toBe('large 0');
  time.now = 10;
  queue.charge('large', 10);
  queue.add('small', 'small');
  expect([queue.next(), queue.next(), queue.next()]).toEqual(['small', 'large 1', 'large 2']);
});

test('heavy work is followed by a rest, and joins no commit of others', () => {
  const {time, queue} = queueAt();
  queue.charge('large', 30);
  queue.add('large', 'next');
  expect(queue.next()).toBeUndefined();
  time.now = 30;
  expect(queue.next(10)).toBeUndefined();
  expect(queue.next()).toBe('next');
  expect(queue.isEmpty).toBe(true);
});

test('a practice that was slow still gets its turn among quick ones', () => {
  const {time, queue} = queueAt();
  queue.charge('large', 10);
  queue.add('large', 'large');
  do queue.add('small', `small at ${++time.now}`);
  while (queue.next() !== 'large');
  expect(time.now).toBe(47);
});

test('a flood of quick writes does not push back a practice whose one read took longer', () => {
  const {time, queue} = queueAt();
  for (; time.now < 200; time.now += 0.5) queue.charge('large', 0.5);
  queue.charge('small', 3);
  queue.add('large', 'large');
  queue.add('small', 'small');
  expect(queue.next()).toBe('small');
});
