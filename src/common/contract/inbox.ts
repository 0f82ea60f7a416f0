import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {INBOX_KINDS} from '#common/domain/requests/kinds';
import {InstantOrNull, list, queryNumber} from './fields';
import {StaffRequest} from './requests';
import {route} from './route';

export const INBOX_PAGE = 25;

/** `open` is all that has no answer yet; `waiting` is the part of it that waits for the patient. */
export const INBOX_FILTERS = ['open', 'mine', 'doctor', 'waiting', 'done'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

const Kind = z.enum(INBOX_KINDS);
const Filter = z.enum(INBOX_FILTERS);

const KindCounts = z.object({
  kind: Kind,
  counts: z.record(Filter, z.number()),
  /** Open, and gone before `nextWorkdayAt`. */
  expiring: z.number(),
  held: z.number(),
});

export const InboxSummary = z.object({
  kinds: z.array(KindCounts),
  /** When the first held record is due. Null while they wait for staff to be active. */
  deliverAt: InstantOrNull,
  /** The first opening after today. */
  nextWorkdayAt: InstantOrNull,
  /** A name for each of the last arrivals and replies. One that was not there before is news. */
  latestNews: z.array(z.string()),
  /** No hours are set and staff have changed nothing lately, so a desk should report the next person who uses it. */
  asksForActivity: z.boolean(),
});
export type InboxSummary = z.infer<typeof InboxSummary>;

export const inboxRoutes = {
  page: route({
    method: 'GET',
    path: '/inbox',
    summary: `${INBOX_PAGE} delivered requests and forms: open ones oldest first, done ones newest first`,
    who: ['staff'],
    query: z.object({
      filter: z.optional(Filter),
      kind: z.optional(Kind),
      page: z.optional(queryNumber(0, LIMITS.requestsInPractice / INBOX_PAGE)),
    }),
    answer: list(StaffRequest),
    live: true,
  }),
  summary: route({
    method: 'GET',
    path: '/inbox/summary',
    summary: 'How many requests and forms are open, held or about to expire',
    who: ['staff'],
    answer: InboxSummary,
    live: true,
  }),
  names: route({
    method: 'GET',
    path: '/inbox/names',
    summary: 'Who sent each delivered request and form, so that a search needs no name in a URL',
    who: ['staff'],
    answer: list(z.pick(StaffRequest, {id: true, kind: true, patientName: true, expiresAt: true})),
  }),
};
