import * as z from 'zod/mini';
import {InstantOrNull, list, TextOrNull} from './fields';
import {Practice} from './practices';
import {route} from './route';

export const Provider = z.object({
  name: z.string(),
  address: TextOrNull,
  phone: TextOrNull,
  email: TextOrNull,
  imprint: TextOrNull,
});
export type Provider = z.infer<typeof Provider>;

const HELD_KINDS = [
  'ticket',
  'visit',
  'booking',
  'prescription',
  'request',
  'form',
  'upload',
  'chat',
  'message',
  'reply',
  'card',
  'link',
  'push',
  'copies',
  'block',
] as const;

/** Each thing that can be held about a patient, with what its value is. */
export const FACTS = {
  name: 'text',
  birthDate: 'day',
  phone: 'text',
  email: 'text',
  patientNumber: 'text',
  language: 'language',
  number: 'text',
  queue: 'text',
  room: 'text',
  persons: 'text',
  travelMinutes: 'minutes',
  createdAt: 'instant',
  sentAt: 'instant',
  askedAt: 'instant',
  start: 'instant',
  setOffAt: 'instant',
  arrivedAt: 'instant',
  calledAt: 'instant',
  doneAt: 'instant',
  deliverAt: 'instant',
  expiresAt: 'instant',
  urgent: 'flag',
  infectious: 'flag',
  fetching: 'flag',
  noShow: 'flag',
  cancelled: 'flag',
  wantsEarlier: 'flag',
  reason: 'text',
  note: 'text',
  practiceNote: 'text',
  text: 'sentence',
  answer: 'answer',
  dateAnswer: 'day',
  signed: 'flag',
  hasFiles: 'flag',
  status: 'status',
  requestKind: 'requestKind',
  outcome: 'outcome',
  question: 'question',
  preset: 'preset',
  card: 'card',
} as const;
export type FactName = keyof typeof FACTS;

const Fact = z.object({
  name: z.enum(Object.keys(FACTS) as FactName[]),
  value: z.union([z.string(), z.number(), z.boolean()]),
  /** What a form's answer was given to. */
  question: z.optional(z.string()),
  /** For the gap in a built-in sentence. */
  minutes: z.optional(z.number()),
});
export type Fact = z.infer<typeof Fact>;

export const HeldRecord = z.object({kind: z.enum(HELD_KINDS), facts: z.array(Fact), expiresAt: InstantOrNull});
export type HeldRecord = z.infer<typeof HeldRecord>;

export const privacyRoutes = {
  held: route({
    method: 'GET',
    path: '/practices/:code/my-data',
    summary: 'All that the practice holds about this device, decrypted, except for tokens',
    who: ['patient'],
    answer: list(HeldRecord),
    whileSuspended: true,
  }),
  providers: route({
    method: 'GET',
    path: '/practices/:code/imprint',
    summary: 'Who answers for the data: the practice, and the operator of this server if one is named',
    who: ['anyone'],
    answer: z.object({
      practice: z.extend(Provider, z.pick(Practice, {country: true, timeZone: true, onCallPhone: true}).shape),
      operator: z.nullable(Provider),
    }),
    whileSuspended: true,
  }),
  erase: route({
    method: 'DELETE',
    path: '/devices/me',
    summary: 'Deletes everything about this device, in every practice; its tickets and bookings end',
    who: ['patient'],
  }),
};
