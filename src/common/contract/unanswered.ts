import * as z from 'zod/mini';
import {INBOX_KINDS} from '#common/domain/requests/kinds';
import {InstantText, line, list, whole} from './fields';
import {route} from './route';

const Kind = z.enum(['message', ...INBOX_KINDS]);

/** As many ids as fit the name of a live topic. */
export const MOST_ENDINGS = 20;

const Unanswered = z.object({kind: Kind, count: z.number(), since: InstantText});

export const unansweredRoutes = {
  list: route({
    method: 'GET',
    path: '/unanswered',
    summary: 'How many messages, requests and forms expired before staff dealt with them',
    who: ['staff'],
    answer: list(Unanswered),
    live: true,
  }),
  endings: route({
    method: 'GET',
    path: '/practices/:code/endings',
    summary:
      'Whether expired requests, forms and messages had been dealt with, for 14 days. `ids` is a list with commas; a message goes by its `clientId`',
    who: ['patient'],
    query: z.object({ids: line(MOST_ENDINGS * 40)}),
    answer: list(z.object({id: z.string(), finished: z.boolean()})),
    live: true,
  }),
  acknowledge: route({
    method: 'POST',
    path: '/unanswered/seen',
    summary: 'Takes those that staff have seen off the count',
    who: ['staff'],
    body: z.object({kind: Kind, count: whole(1, 1_000_000)}),
  }),
};
