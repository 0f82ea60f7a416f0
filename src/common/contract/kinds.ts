import * as z from 'zod/mini';
import {KIND_COLORS, KIND_LIMITS} from '#common/domain/booking/kinds';
import {STARTER_KEYS} from '#common/domain/booking/starterKinds';
import {LIMITS} from '#common/domain/limits';
import {BookedKind} from './bookings';
import {Id, line, list, optionalInput, whole} from './fields';
import {problems} from './problems';
import {route} from './route';

export const PublicKind = z.extend(BookedKind, {minutes: z.number(), queueIds: z.array(z.string())});
export type PublicKind = z.infer<typeof PublicKind>;

export const Kind = z.extend(PublicKind, {color: z.enum(KIND_COLORS)});
export type Kind = z.infer<typeof Kind>;

const QueueIds = z.array(Id).check(z.minLength(1), z.maxLength(LIMITS.queues));

export const KindInput = z.object({
  name: line(KIND_LIMITS.name),
  minutes: whole(1, KIND_LIMITS.minutes),
  queueIds: QueueIds,
  online: z.optional(z.boolean()),
  hint: optionalInput(line(KIND_LIMITS.hint)),
  color: z.optional(z.enum(KIND_COLORS)),
  needsReferral: z.optional(z.boolean()),
});
export type KindInput = z.infer<typeof KindInput>;

export const StarterInput = z.object({
  items: z
    .array(z.object({starter: z.enum(STARTER_KEYS), queueIds: QueueIds}))
    .check(z.minLength(1), z.maxLength(STARTER_KEYS.length)),
});
export type StarterInput = z.infer<typeof StarterInput>;

export const kindProblems = problems({
  kind_limit: [422, `A practice can have at most ${KIND_LIMITS.kinds} kinds of appointment`],
  kind_in_use: [409, 'Bookings of this kind are still to come'],
});

export const kindRoutes = {
  list: route({
    method: 'GET',
    path: '/kinds',
    summary: "The practice's kinds of appointment",
    who: ['staff'],
    answer: list(Kind),
    live: true,
  }),
  offered: route({
    method: 'GET',
    path: '/practices/:code/kinds',
    summary: 'The kinds of appointment that patients can book',
    who: ['anyone'],
    answer: list(PublicKind),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/kinds',
    summary: 'Adds a kind of appointment',
    who: ['staff'],
    body: KindInput,
    answer: Kind,
    creates: true,
    problems: [kindProblems.kind_limit],
  }),
  addStarters: route({
    method: 'POST',
    path: '/kinds/starters',
    summary: "Adds a general practice's usual kinds, unless they are there. Patients read them in their own language",
    who: ['staff'],
    body: StarterInput,
    answer: list(Kind),
    creates: true,
    problems: [kindProblems.kind_limit],
  }),
  change: route({
    method: 'PATCH',
    path: '/kinds/:id',
    summary: 'Changes a kind. Its bookings keep their time and length',
    who: ['staff'],
    body: z.partial(KindInput),
    shown: Kind,
    answer: Kind,
  }),
  remove: route({
    method: 'DELETE',
    path: '/kinds/:id',
    summary: 'Deletes a kind, and switches off its workflows',
    who: ['staff'],
    shown: Kind,
    problems: [kindProblems.kind_in_use],
  }),
};
