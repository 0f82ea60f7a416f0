import * as z from 'zod/mini';
import {SERIES_YEARS_AHEAD} from '#common/domain/booking/series';
import {STAFF_LANGUAGES} from '#common/domain/languages';
import {dayRange} from './dayRange';
import {line, list, TextOrNull} from './fields';
import {ClosedDays, PracticeSettings} from './practices';
import {route} from './route';

/** `holiday` is a public holiday's name, and null on a closed day of the practice's own. */
export const ClosedDay = z.object({day: z.string(), holiday: TextOrNull});
export type ClosedDay = z.infer<typeof ClosedDay>;

/** `key` names the holiday in every year. With `isException`, `closed` holds for this day only. */
export const HolidayTick = z.object({
  key: z.string(),
  day: z.string(),
  name: z.string(),
  closed: z.boolean(),
  isException: z.boolean(),
});
export type HolidayTick = z.infer<typeof HolidayTick>;

const language = z.optional(z.enum(STAFF_LANGUAGES));

export const holidayRoutes = {
  closedDays: route({
    method: 'GET',
    path: '/closed-days',
    summary: 'The holidays that the practice keeps and its own closed days, earliest first',
    who: ['staff'],
    query: dayRange((SERIES_YEARS_AHEAD + 1) * 366, {language}),
    answer: list(ClosedDay),
    live: true,
  }),
  holidays: route({
    method: 'GET',
    path: '/holidays',
    summary: "The coming year's holidays and customary days off in the region, and whether the practice closes",
    who: ['staff'],
    query: z.object({language}),
    answer: list(HolidayTick),
    live: true,
  }),
  regions: route({
    method: 'GET',
    path: '/regions',
    summary: "The states or cantons of the practice's country",
    who: ['staff'],
    answer: list(z.object({code: z.string(), name: z.string()})),
  }),
  change: route({
    method: 'PATCH',
    path: '/practice/holidays',
    summary:
      'Sets the state or canton, the holidays kept and the closed days. Free slots on such days are no longer offered',
    who: ['admin'],
    shown: PracticeSettings,
    body: z.partial(
      z.object({
        region: z.nullable(line(10)),
        closedDays: ClosedDays,
        /** By a holiday's `key` for every year, or by its `day` for that once. Holidays that are not named stay as they are. */
        closedOn: z.record(line(100), z.boolean()),
      }),
    ),
    answer: PracticeSettings,
  }),
};
