// No model fits every practice, so a queue corrects its windows from its own record: where calls came before the
// model's 10% time twice as often as that, the window opens at an earlier one.
import {sum} from './maths';
import type {DayLesson, WindowRecord} from './types';

/** The model's chances of a call at which the record is kept. Stored records rely on this list and the next. */
export const RECORDED_CHANCES = [0.005, 0.02, 0.05, 0.1, 0.17, 0.3, 0.7, 0.83, 0.9, 0.95, 0.98, 0.995];
/** The record is kept apart for 0, 1-2, 3-5 and more persons ahead. */
export const MOST_AHEAD = [0, 2, 5, Infinity];

export const bandOf = (personsAhead: number): number => MOST_AHEAD.findIndex(most => personsAhead <= most);

/**
 * A record of this many windows, or days, counts as much as the model. Misses come a whole bad day at a time, so a few
 * good days are little reason to narrow a window.
 */
const EVEN_AT = {windows: 40, daysToWiden: 2, daysToNarrow: 8};

/** The model's chance at which `wanted` of the calls had really come, read off the line through the record. */
function chanceFor(wanted: number, records: readonly WindowRecord[]): number {
  const shown = sum(records.map(record => record.shown));
  if (shown === 0) return wanted;
  let below: {chance: number; share: number} | undefined;
  for (const [index, chance] of RECORDED_CHANCES.entries()) {
    const seen = sum(records.map(({calledBy}) => calledBy[index] ?? 0)) / shown;
    const missedTooOften = chance < 0.5 ? seen > chance : seen < chance;
    const days = missedTooOften ? EVEN_AT.daysToWiden : EVEN_AT.daysToNarrow;
    const share = chance + (seen - chance) / (1 + days / records.length + EVEN_AT.windows / shown);
    if (share >= wanted) {
      return below ? below.chance + ((chance - below.chance) * (wanted - below.share)) / (share - below.share) : chance;
    }
    below = {chance, share};
  }
  return below?.chance ?? wanted;
}

/** However odd the record, each end of the window stays on its side of the likely time. */
const onItsSide = (corrected: number, wanted: number): number =>
  wanted < 0.5 ? Math.min(corrected, 0.3) : Math.max(corrected, 0.7);

/** For each band of persons ahead, what to ask the model for in order to get the `wanted` chances. */
export function correctedChances(wanted: readonly number[], history: readonly DayLesson[]): number[][] {
  return MOST_AHEAD.map((_, band) => {
    const records = history.flatMap(({windows}) => windows?.[band] ?? []).filter(({shown}) => shown > 0);
    return wanted.map(chance => onItsSide(chanceFor(chance, records), chance));
  });
}
