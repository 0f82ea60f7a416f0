import {expect, test} from 'vitest';
import {onPostgres} from '#test/support/onBothDatabases';
import {scoreBooked} from '../../../bench/simulation/bookedMorning';

// It uses no database, so once is enough.
test.skipIf(onPostgres)(
  'on simulated mornings that run late, advice halves the minutes in the room, with at most 4% made late',
  () => {
    const {roomMinutes, roomMinutesIfPunctual, madeLate} = scoreBooked({name: 'late', slotMinutes: 10}, 15, 7);
    expect(roomMinutes).toBeLessThanOrEqual(roomMinutesIfPunctual / 2);
    expect(madeLate).toBeLessThanOrEqual(0.04);
  },
  60_000,
);
