import {expect, test} from 'vitest';
import {inFileWorker} from '.';

test('a calendar that is being read holds up no other file', async () => {
  let giveUp: (error: Error) => void = () => {};
  const reading = inFileWorker('one', 'readCalendar', () => new Promise((_, reject) => (giveUp = reject)));
  await expect(inFileWorker('other', 'clean', () => Promise.reject(new Error('Its turn')))).rejects.toThrow('Its turn');
  giveUp(new Error('Over'));
  await expect(reading).rejects.toThrow('Over');
});

test("files are worked on one at a time, and another practice's waits for one of twenty posters only", async () => {
  const begun: string[] = [];
  const ask = (practiceId: string): Promise<unknown> =>
    inFileWorker(practiceId, 'poster', () => {
      begun.push(practiceId);
      return Promise.reject(new Error('Its turn'));
    });
  const asked = [...Array<string>(20).fill('large'), 'small'].map(ask);
  expect(begun).toEqual(['large']);
  await Promise.allSettled(asked);
  expect(begun).toEqual(['large', 'small', ...Array<string>(19).fill('large')]);
});
