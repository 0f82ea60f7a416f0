import * as z from 'zod/mini';
import {Id, queryNumber} from './fields';
import {route} from './route';

/** How far back statistics reach. */
export const STATISTICS_DAYS = 730;

const counts = {
  seen: z.number(),
  noShows: z.number(),
  left: z.number(),
  waitMinutes: z.number(),
  homeMinutes: z.number(),
  windows: z.number(),
  windowsHeld: z.number(),
};

export const Statistics = z.object({
  total: z.object(counts),
  days: z.array(z.object({day: z.string(), ...counts})),
  hours: z.array(z.object({weekday: z.number(), hour: z.number(), ...counts})),
});
export type Statistics = z.infer<typeof Statistics>;

const Period = z.object({
  /** The last so many days, today included. */
  days: z._default(queryNumber(1, STATISTICS_DAYS), 30),
  queueId: z.optional(Id),
});

export const statisticsRoutes = {
  summary: route({
    method: 'GET',
    path: '/statistics',
    summary: 'Anonymous counts of the last days: in all, by day, and by weekday and hour',
    who: ['admin'],
    query: Period,
    answer: Statistics,
    live: true,
  }),
  csv: route({
    method: 'GET',
    path: '/statistics.csv',
    summary: 'The same counts for a spreadsheet, a row for each day, queue and hour',
    who: ['admin'],
    query: Period,
    file: 'text/csv; charset=utf-8',
  }),
};
