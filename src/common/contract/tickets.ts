import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {HOUR} from '#common/domain/time';
import {BirthDateInput, Email, Id, line, list, optionalInput, PersonName, Phone, text, whole, withLink} from './fields';
import {problems} from './problems';
import {route} from './route';
import {BoardTicket, ChangedTicket, Presence, StaffTicket, State, Ticket} from './ticketViews';

export type {BoardTicket, ChangedTicket, EndReason, StaffTicket, Ticket, TicketForecast} from './ticketViews';

const Persons = whole(1, LIMITS.persons);
const TravelMinutes = z.nullable(whole(0, LIMITS.travelMinutes));

const walkInDetails = {
  phone: optionalInput(Phone),
  birthDate: optionalInput(BirthDateInput),
  note: optionalInput(text(LIMITS.note)),
};

export const NewTicket = z.object({
  queueId: Id,
  patientName: PersonName,
  persons: z.optional(Persons),
  travelMinutes: z.optional(TravelMinutes),
  wantsFetching: z.optional(z.boolean()),
  /** A patient starts at `home`. A walk-in starts `here`, unless it has travel minutes. */
  presence: z.optional(Presence),
  ...walkInDetails,
  /** Why they come. A patient's is kept only if it is among the practice's `visitReasons`. */
  reason: optionalInput(line(LIMITS.visitReason)),
  email: optionalInput(Email),
  /** Staff only: of the mail and SMS to a caller. Without it, the desk's own. */
  language: z.optional(z.enum(LANGUAGES)),
  /** Staff only: also when the queue is closed or at its cap. */
  evenIfClosed: z.optional(z.boolean()),
});

/** All that a patient may change; `state` only to `left`. */
export const PatientChanges = z.partial(
  z.object({
    state: State,
    arrived: z.boolean(),
    presence: Presence,
    travelMinutes: TravelMinutes,
    persons: Persons,
    wantsFetching: z.boolean(),
    callSeen: z.literal(true),
  }),
);

export const TicketChanges = z.partial(
  z.extend(PatientChanges, {
    /** With `called`, the room of the call; alone, a change of room. Null is reception. */
    roomId: z.nullable(Id),
    /** In front of this ticket of the same queue; null for last. */
    beforeId: z.nullable(Id),
    /** To the front, behind other urgent cases; false returns it to where it stood. */
    urgent: z.boolean(),
    infectious: z.boolean(),
    needsFetching: z.boolean(),
    /** The desk has rung them: ends `ringNow` or `ringAboutDelay`. */
    rung: z.literal(true),
    patientName: PersonName,
    ...walkInDetails,
    /**
     * A patient who goes into a room ends the visit there. With this field only that visit may be ended, with null
     * none: another is refused with `room_occupied`.
     */
    endsVisitOf: z.nullable(Id),
    /** For a call: refused with `room_occupied` if anybody but this ticket is in the room, or was called to it since. */
    roomFreeExcept: z.nullable(Id),
    /** The state that this desk saw. If another desk was quicker, the answer is `ticket_changed`. */
    ifState: State,
  }),
);

export const ticketProblems = problems({
  active_ticket: [409, 'This device already has an active ticket in this practice'],
  queue_closed: [409, 'The queue is closed'],
  queue_full: [422, 'The queue is full'],
  device_blocked: [403, 'The practice has blocked this device for now'],
  address_limit: [429, 'This network address already holds as much of the practice as one may'],
  invalid_move: [409, 'The ticket is not in a state that allows this'],
  ticket_changed: [409, 'The ticket has changed in the meantime'],
  room_occupied: [409, 'Somebody else is in that room'],
  nobody_behind: [409, 'Nobody is waiting behind this ticket'],
});

const HeldTicket = z.omit(Ticket, {rev: true});

export const ticketRoutes = {
  join: route({
    method: 'POST',
    path: '/tickets',
    summary: 'Joins a queue; staff add a walk-in or a caller',
    who: ['patient', 'staff'],
    body: NewTicket,
    answer: z.extend(Ticket, withLink),
    staffAnswer: z.extend(ChangedTicket, withLink),
    creates: true,
    problems: [
      ticketProblems.active_ticket,
      ticketProblems.queue_closed,
      ticketProblems.queue_full,
      ticketProblems.device_blocked,
      ticketProblems.address_limit,
    ],
    limits: [{counts: 'joins', by: ['patient'], per: 'address and practice', most: 120, window: HOUR}],
  }),
  list: route({
    method: 'GET',
    path: '/tickets',
    summary: "Today's tickets in every state, in queue order",
    who: ['staff'],
    answer: list(StaffTicket),
    live: true,
  }),
  get: route({
    method: 'GET',
    path: '/tickets/:id',
    summary: 'One ticket',
    who: ['patient', 'staff'],
    answer: Ticket,
    staffAnswer: StaffTicket,
    live: true,
  }),
  current: route({
    method: 'GET',
    path: '/practices/:code/ticket',
    summary: "This device's active ticket in the practice, if it has one",
    who: ['patient'],
    /** `others` are further tickets from check-ins, where there are any. A called one is `ticket`. */
    answer: z.object({ticket: z.nullable(HeldTicket), others: z.optional(z.array(HeldTicket))}),
    live: true,
    whileSuspended: true,
  }),
  change: route({
    method: 'PATCH',
    path: '/tickets/:id',
    summary: "Changes a ticket's state, room, place or details; a patient leaves, or tells where they are",
    who: ['patient', 'staff'],
    body: TicketChanges,
    shown: BoardTicket,
    answer: Ticket,
    staffAnswer: ChangedTicket,
    problems: [ticketProblems.invalid_move, ticketProblems.ticket_changed, ticketProblems.room_occupied],
  }),
  letOneAhead: route({
    method: 'POST',
    path: '/tickets/:id/let-one-ahead',
    summary: 'Swaps places with the next ticket behind',
    who: ['patient'],
    answer: Ticket,
    problems: [ticketProblems.invalid_move, ticketProblems.nobody_behind],
  }),
};
