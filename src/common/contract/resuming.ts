import * as z from 'zod/mini';
import {route} from './route';

/** For going on after a lost answer or a reload. */
export const resumingRoutes = {
  keyUse: route({
    method: 'GET',
    path: '/idempotency-keys',
    summary: "Whether a write with this caller's Idempotency-Key has succeeded, without making it",
    who: ['patient', 'account'],
    query: z.object({key: z.string().check(z.minLength(1), z.maxLength(255))}),
    answer: z.object({used: z.boolean()}),
  }),
  draftKey: route({
    method: 'GET',
    path: '/draft-key',
    summary: "The key, in hex, under which this session's browser tabs encrypt what staff have half typed",
    who: ['staff'],
    answer: z.object({key: z.string()}),
  }),
};
