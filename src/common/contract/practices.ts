import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {COUNTRIES} from '#common/domain/practice/countries';
import {REQUEST_KINDS} from '#common/domain/requests/kinds';
import {DAY} from '#common/domain/time';
import {inOrder} from './dayRange';
import {ColorInput, DayInput, Email, InstantText, line, optionalInput, Phone, text, TextOrNull, whole} from './fields';
import {problems} from './problems';
import {PublicQueue} from './queues';
import {route} from './route';

const Country = z.enum(COUNTRIES);
const RequestKinds = z.array(z.enum(REQUEST_KINDS));

/** A time in which these queues' doctors are away. */
export const Absence = z.object({
  id: z.string(),
  queueIds: z.array(z.string()),
  startsAt: InstantText,
  endsAt: InstantText,
  notice: TextOrNull,
  /** The covering practice. */
  coverName: TextOrNull,
  coverPhone: TextOrNull,
});
export type Absence = z.infer<typeof Absence>;

/** What anyone who knows the code may see. */
export const Practice = z.object({
  id: z.string(),
  name: z.string(),
  code: z.string(),
  country: Country,
  city: z.string(),
  timeZone: z.string(),
  /** A path on this server. */
  logoUrl: TextOrNull,
  primaryColor: z.string(),
  address: TextOrNull,
  phone: TextOrNull,
  onCallPhone: TextOrNull,
  chatEnabled: z.boolean(),
  /** The kinds of request that it offers. */
  requestKinds: RequestKinds,
  /** What a patient may choose from on joining. Empty: they are not asked. */
  visitReasons: z.array(z.string()),
  /** An online booking needs a phone number and a date of birth. */
  bookingNeedsContact: z.boolean(),
  /** How its patients can be written to, besides push. */
  channels: z.object({mail: z.boolean(), sms: z.boolean()}),
  /** Nothing sooner than this can be booked online. */
  bookingNoticeMinutes: z.number(),
  queues: z.array(PublicQueue),
  /** When any of these queues is open in a usual week, in order. */
  hours: z.array(z.object({weekday: z.number(), from: z.string(), until: z.string()})),
  /** Running and planned, earliest first. */
  absences: z.array(Absence),
});
export type Practice = z.infer<typeof Practice>;

/** Holidays of the practice's own, both ends included. */
export const ClosedDays = z.array(z.object({from: DayInput, until: DayInput}).check(inOrder)).check(z.maxLength(100));
export type ClosedDays = z.infer<typeof ClosedDays>;

export const PracticeSettings = z.extend(
  z.omit(Practice, {queues: true, hours: true, channels: true, absences: true}),
  {
    /** Where patients land: for the practice's website. */
    link: z.string(),
    email: TextOrNull,
    imprint: TextOrNull,
    /** The state or canton whose public holidays apply. */
    region: TextOrNull,
    closedDays: z.array(z.object({from: z.string(), until: z.string()})),
    bookingHorizonDays: z.number(),
    requireSecondFactor: z.boolean(),
  },
);
export type PracticeSettings = z.infer<typeof PracticeSettings>;

export const practiceProblems = problems({sign_up_closed: [403, 'This server takes no new practices']});

export const practiceRoutes = {
  create: route({
    method: 'POST',
    path: '/practices',
    summary: 'Creates a practice with one queue and the default workflows; the new token is its admin’s',
    who: ['account'],
    body: z.object({name: line(LIMITS.title), country: Country, city: line(LIMITS.title)}),
    answer: z.object({practice: Practice, token: z.string()}),
    creates: true,
    problems: [practiceProblems.sign_up_closed],
    limits: [{counts: 'practices', per: 'address', most: 20, window: DAY}],
  }),
  lookUp: route({
    method: 'GET',
    path: '/practices/:code',
    summary: 'A practice and its queues, by its code',
    who: ['anyone'],
    answer: Practice,
    live: true,
  }),
  settings: route({
    method: 'GET',
    path: '/practice',
    summary: "The settings of the token's practice",
    who: ['staff'],
    answer: PracticeSettings,
    live: true,
  }),
  change: route({
    method: 'PATCH',
    path: '/practice',
    summary: "Changes the practice's details, colour and settings",
    who: ['admin'],
    shown: PracticeSettings,
    body: z.object({
      name: z.optional(line(LIMITS.title)),
      city: z.optional(line(LIMITS.title)),
      primaryColor: z.optional(ColorInput),
      address: optionalInput(text(200)),
      phone: optionalInput(Phone),
      onCallPhone: optionalInput(Phone),
      email: optionalInput(Email),
      imprint: optionalInput(text(4000)),
      chatEnabled: z.optional(z.boolean()),
      requestKinds: z.optional(
        RequestKinds.check(z.overwrite(kinds => REQUEST_KINDS.filter(kind => kinds.includes(kind)))),
      ),
      visitReasons: z.optional(
        z.array(line(LIMITS.visitReason)).check(
          z.maxLength(LIMITS.visitReasons),
          z.overwrite(reasons => [...new Set(reasons)]),
        ),
      ),
      bookingNeedsContact: z.optional(z.boolean()),
      bookingNoticeMinutes: z.optional(whole(0, 14 * 24 * 60)),
      bookingHorizonDays: z.optional(whole(1, LIMITS.bookingHorizonDays)),
    }),
    answer: PracticeSettings,
  }),
  delete: route({
    method: 'DELETE',
    path: '/practice',
    summary:
      "Deletes the practice and destroys its key; `code` confirms which one. The new token is for the account's next practice, if any",
    who: ['admin'],
    query: z.object({code: line(200)}),
    answer: z.object({token: z.string()}),
    endsAccess: true,
  }),
};
