import {expect, test} from 'vitest';
import {MINUTE} from '#common/domain/time';
import {READ_LIMITS, ReadLimits} from './readLimits';

const [anna, ben] = ['anna', 'ben'].map(key => ({key, isExempt: false}));

test('past the reads of a minute a caller is refused until it is over, and nobody else is', () => {
  let now = 0;
  const limits = new ReadLimits(() => now);
  for (let read = 0; read < READ_LIMITS.aMinute; read++) limits.count(anna);
  expect(() => limits.count(anna)).toThrow('too_many_requests');
  limits.count(ben);
  now = MINUTE;
  limits.count(anna);
});

test("eight of a caller's reads are worked on at once, 500 wait, and the next is refused", async () => {
  const limits = new ReadLimits(() => 0);
  let open = (): void => {};
  const gate = new Promise<void>(resolve => (open = resolve));
  let begun = 0;
  const read = () => limits.inTurn(anna, () => gate.then(void begun++));
  const reads = Array.from({length: READ_LIMITS.atOnce + READ_LIMITS.waiting}, read);
  await expect(read()).rejects.toThrow('too_many_requests');
  expect(await limits.inTurn(ben, async () => begun)).toBe(8);
  open();
  await Promise.all(reads);
  expect(begun).toBe(508);
});

test('a caller cannot leave more than 64 MB of answers unread', () => {
  const limits = new ReadLimits(() => 0);
  const release = limits.holdUnsent(anna, READ_LIMITS.unsentBytes - 1);
  expect(limits.holdUnsent(anna, 2)).toBeUndefined();
  expect(limits.holdUnsent(ben, 2)).toBeDefined();
  release?.();
  expect(limits.holdUnsent(anna, 2)).toBeDefined();
});
