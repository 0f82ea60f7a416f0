import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {InstantOrNull, InstantText, line, list, TextOrNull} from './fields';
import {PracticeSettings} from './practices';
import {problems} from './problems';
import {route} from './route';

export const Display = z.object({id: z.string(), name: z.string(), createdAt: InstantText});
export type Display = z.infer<typeof Display>;

export const DisplayCall = z.object({
  /** Another one for each call, also of the same ticket. */
  key: z.string(),
  number: z.string(),
  roomName: TextOrNull,
  calledAt: InstantText,
  /** The patient has gone in, or someone else has been called to the room since. */
  over: z.boolean(),
});
export type DisplayCall = z.infer<typeof DisplayCall>;

export const DisplayQueue = z.object({
  id: z.string(),
  /** Null for an internal queue. */
  name: z.nullable(z.string()),
  length: z.number(),
  /** The numbers at the front. */
  next: z.array(z.string()),
  pausedUntil: InstantOrNull,
});
export type DisplayQueue = z.infer<typeof DisplayQueue>;

/** All that a TV ever learns: numbers and rooms. */
export const DisplayView = z.object({
  practice: z.pick(PracticeSettings, {
    name: true,
    code: true,
    link: true,
    country: true,
    timeZone: true,
    logoUrl: true,
    primaryColor: true,
  }),
  /** The earliest first. */
  calls: z.array(DisplayCall),
  /** Of today's latest call, also if that visit has ended. */
  lastCallAt: InstantOrNull,
  queues: z.array(DisplayQueue),
});
export type DisplayView = z.infer<typeof DisplayView>;

/** Has the letters and length of a practice code, and is typed as freely. */
const PairingCode = line(40).check(
  z.overwrite(typed => readPracticeCode(typed) ?? typed),
  z.refine(code => readPracticeCode(code) !== null, 'unknown_pairing_code'),
);

export const displayProblems = problems({display_limit: [422, `A practice can have at most ${LIMITS.displays} TVs`]});

export const displayRoutes = {
  startPairing: route({
    method: 'POST',
    path: '/pairings',
    summary: 'Gives a TV a code to show for ten minutes, and a secret to collect its token with',
    who: ['anyone'],
    answer: z.object({code: z.string(), secret: z.string()}),
    creates: true,
  }),
  collectToken: route({
    method: 'POST',
    path: '/pairings/token',
    summary: "The TV's token once staff have entered its code, and null before; 404 when the code has expired",
    who: ['anyone'],
    body: z.object({secret: line(100)}),
    answer: z.object({token: TextOrNull}),
  }),
  list: route({
    method: 'GET',
    path: '/displays',
    summary: "The practice's TVs",
    who: ['staff'],
    answer: list(Display),
    live: true,
  }),
  pair: route({
    method: 'POST',
    path: '/displays',
    summary: 'Pairs the TV that shows this code',
    who: ['staff'],
    body: z.object({code: PairingCode, name: line(LIMITS.name)}),
    answer: Display,
    creates: true,
    problems: [displayProblems.display_limit],
  }),
  revoke: route({method: 'DELETE', path: '/displays/:id', summary: 'Disconnects a TV at once', who: ['staff']}),
  view: route({
    method: 'GET',
    path: '/display',
    summary: 'What a paired TV shows',
    who: ['display'],
    answer: DisplayView,
    live: true,
  }),
};
