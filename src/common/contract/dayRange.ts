import * as z from 'zod/mini';
import {DAY, type Day} from '#common/domain/time';
import {DayInput} from './fields';

/** Values are compared only once each of them could be read. */
export const allRead = ({issues}: {issues: unknown[]}): boolean => issues.length === 0;

export const inOrder = z.refine<{from?: Day; until?: Day}>(({from, until}) => !from || !until || from <= until, {
  error: 'ends_before_start',
  path: ['until'],
  when: allRead,
});

type DayRange = {from: typeof DayInput; until: typeof DayInput};

/** Both ends are included. */
export function dayRange<More extends z.core.$ZodShape>(
  mostDays: number,
  more: More,
): z.ZodMiniObject<DayRange & More> {
  const shortEnough = z.refine<{from: Day; until: Day}>(
    ({from, until}) => !(Date.parse(until) - Date.parse(from) >= mostDays * DAY),
    {error: 'too_many_days', path: ['until']},
  );
  const range = z.object({from: DayInput, until: DayInput, ...more}) as z.ZodMiniObject<DayRange>;
  return range.check(inOrder, shortEnough) as z.ZodMiniObject<DayRange & More>;
}
