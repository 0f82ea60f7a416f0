import * as z from 'zod/mini';
import {REQUEST_KINDS} from '#common/domain/requests/expiry';
import {InstantText, list, whole} from './fields';
import {route} from './route';

const Kind = z.enum(REQUEST_KINDS);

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
  acknowledge: route({
    method: 'POST',
    path: '/unanswered/seen',
    summary: 'Takes those that staff have seen off the count',
    who: ['staff'],
    body: z.object({kind: Kind, count: whole(1, 1_000_000)}),
  }),
};
