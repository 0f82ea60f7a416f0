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

export const holidayRoutes = {
  closedDays: route({
    method: 'GET',
    path: '/closed-days',
    summary: "The public holidays of the practice's region and its own closed days, earliest first",
    who: ['staff'],
    query: dayRange((SERIES_YEARS_AHEAD + 1) * 366, {language: z.optional(z.enum(STAFF_LANGUAGES))}),
    answer: list(ClosedDay),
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
    summary: 'Sets the state or canton, and the closed days. Free slots on such days are no longer offered',
    who: ['admin'],
    shown: PracticeSettings,
    body: z.partial(z.object({region: z.nullable(line(10)), closedDays: ClosedDays})),
    answer: PracticeSettings,
  }),
};
