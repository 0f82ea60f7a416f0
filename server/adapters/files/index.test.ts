import {expect, test} from 'vitest';
import {inFileWorker} from '.';

test('a calendar that is being read holds up no other file', async () => {
  let giveUp: (error: Error) => void = () => {};
  const reading = inFileWorker('one', 'readCalendar', () => new Promise((_, reject) => (giveUp = reject)));
  await expect(inFileWorker('other', 'clean', () => Promise.reject(new Error('Its turn')))).rejects.toThrow('Its turn');
  giveUp(new Error('Over'));
  await expect(reading).rejects.toThrow('Over');
});
