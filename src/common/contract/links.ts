import * as z from 'zod/mini';
import {RECORD_KINDS} from '#common/domain/practice/personalLink';
import {Booking} from './bookings';
import {BirthDateInput, Id, InstantOrNull, line, optionalInput, TextOrNull} from './fields';
import {problems} from './problems';
import {OwnRequest} from './requests';
import {route} from './route';
import {ticketProblems} from './tickets';
import {Ticket} from './ticketViews';

/** Always in a body, since a URL ends up in logs. */
export const LinkToken = line(100);

/** No more than the mail or SMS that carried the link has said. */
export const LinkPreview = z.object({
  record: z.enum(RECORD_KINDS),
  /** Of a ticket. */
  number: TextOrNull,
  /** Of a booking. */
  start: InstantOrNull,
  minutes: z.nullable(z.number()),
  cancelled: z.boolean(),
  doctorAbsent: z.boolean(),
  /** Whether this device has to give it. */
  needsBirthDate: z.boolean(),
  triesLeft: z.number(),
  /** Mail and SMS about it; null where there is no address. */
  messages: z.nullable(z.enum(['on', 'stopped'])),
});
export type LinkPreview = z.infer<typeof LinkPreview>;

export const Claim = z.object({
  token: LinkToken,
  birthDate: optionalInput(BirthDateInput),
  /** The device's present ticket, which it gives up if, and only if, it gets the other. */
  insteadOfId: z.optional(Id),
});

export const Claimed = z.discriminatedUnion('record', [
  z.extend(Ticket, {record: z.literal('ticket')}),
  z.extend(Booking, {record: z.literal('booking')}),
  z.extend(OwnRequest, {record: z.literal('request')}),
]);
export type Claimed = z.infer<typeof Claimed>;

export const linkProblems = problems({
  claim_used: [409, 'This slip has already been used, or its ticket has ended'],
  birth_date_needed: [422, 'This link opens only with the date of birth'],
  birth_date_wrong: [422, 'This is not the date of birth on file; `details` has the tries that are left'],
  link_locked: [429, 'Too many wrong dates of birth; the practice can make a new link'],
});

export const linkRoutes = {
  preview: route({
    method: 'POST',
    path: '/practices/:code/claims/preview',
    summary: 'What a personal link leads to. Changes nothing',
    who: ['patient'],
    body: z.object({token: LinkToken}),
    answer: LinkPreview,
  }),
  claim: route({
    method: 'POST',
    path: '/practices/:code/claims',
    summary: "Attaches this device to one ticket, booking or request, by its personal link or a walk-in's slip",
    who: ['patient'],
    body: Claim,
    answer: Claimed,
    problems: [...Object.values(linkProblems), ticketProblems.active_ticket, ticketProblems.device_blocked],
  }),
};
