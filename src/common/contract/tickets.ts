import * as z from 'zod/mini';
import {LANGUAGES} from '../domain/languages';
import {LIMITS} from '../domain/limits';
import {TICKET_STATES} from '../domain/queue/states';
import {
  DayInput,
  Id,
  InstantOrNull,
  InstantText,
  line,
  list,
  optionalInput,
  PersonName,
  Phone,
  text,
  TextOrNull,
  whole,
} from './fields';
import {problems} from './problems';
import {route} from './route';

const State = z.enum(TICKET_STATES);
const Presence = z.enum(['home', 'on_way', 'here']);
const Persons = whole(1, LIMITS.persons);
const TravelMinutes = z.nullable(whole(0, LIMITS.travelMinutes));

/** Why a ticket is `left`. */
const EndReason = z.enum(['by_patient', 'removed', 'queue_cleared', 'day_closed', 'day_ended']);
export type EndReason = z.infer<typeof EndReason>;

const TicketForecast = z.object({
  /** The call falls between `earliest` and `latest` 8 times in 10. */
  earliest: InstantText,
  likely: InstantText,
  latest: InstantText,
  /** Null without travel minutes. */
  leaveAt: InstantOrNull,
  /** Why `likely` is over 10 minutes away from `etaMinutes`. */
  reason: z.nullable(
    z.union([
      z.object({kind: z.enum(['doctors', 'bookings']), count: z.number()}),
      z.object({kind: z.enum(['opening', 'break', 'appointment']), until: InstantText}),
      z.object({kind: z.enum(['visit', 'faster', 'slower'])}),
    ]),
  ),
});
export type TicketForecast = z.infer<typeof TicketForecast>;

const shared = {
  id: z.string(),
  queueId: z.string(),
  /** `A07`: unique in the practice that day, and kept on a move to another queue. */
  number: z.string(),
  state: State,
  endReason: z.nullable(EndReason),
  persons: z.number(),
  /** Null in a call means reception. */
  roomName: TextOrNull,
  presence: Presence,
  /** `presence` is `here`. */
  arrived: z.boolean(),
  travelMinutes: z.nullable(z.number()),
  /** When the leave-now alert fired. */
  alertedAt: InstantOrNull,
  /** The patient asked to be fetched. */
  wantsFetching: z.boolean(),
  /** Call next took someone else, because this patient could not be here yet. They keep their place. */
  passedOver: z.boolean(),
  /** The time of the booking that it was checked in from. */
  bookedFor: InstantOrNull,
  createdAt: InstantText,
  calledAt: InstantOrNull,
  /** Moves with Call again and with a change of room, so a new value is a new alert. */
  lastCalledAt: InstantOrNull,
  /** The patient's screen has shown the latest call. */
  callSeen: z.boolean(),
  doneAt: InstantOrNull,
  expiresAt: InstantText,
};

const place = {
  /** Persons waiting in front; 0 once the ticket no longer waits. */
  ahead: z.number(),
  etaMinutes: z.number(),
  /** Null unless it waits. */
  forecast: z.nullable(TicketForecast),
  rev: z.number(),
};

/** A ticket as its patient sees it. */
export const Ticket = z.object({
  ...shared,
  ...place,
  queueName: z.string(),
  /** These three are the queue's. */
  calling: z.boolean(),
  pausedUntil: InstantOrNull,
  startsAt: InstantOrNull,
  /** It waits, and so does someone behind it. */
  canLetOneAhead: z.boolean(),
});
export type Ticket = z.infer<typeof Ticket>;

/** A row of the board. It holds nothing that changes when the queue moves up. */
export const BoardTicket = z.object({
  ...shared,
  patientName: z.string(),
  phone: TextOrNull,
  birthDate: TextOrNull,
  note: TextOrNull,
  /** Of the patient's device. */
  language: z.nullable(z.enum(LANGUAGES)),
  roomId: TextOrNull,
  urgent: z.boolean(),
  infectious: z.boolean(),
  needsFetching: z.boolean(),
  /** `push` rings in a pocket; `screen` only while My wait is open; the other two have no device. */
  reach: z.enum(['push', 'screen', 'phone', 'none']),
  /** For the slip's QR code, while the ticket is active and has no device. */
  claimToken: TextOrNull,
  /** Call next would pass them over for someone who is here. */
  cannotBeHereYet: z.boolean(),
  /** It is time for them to leave home, and only a phone call can tell them. */
  ringNow: z.boolean(),
  /** Called 10 minutes ago, and nothing since. */
  unanswered: z.boolean(),
  /** Still `called` to a room that a later call went to: ask whether seen, back to waiting, or no-show. */
  overtaken: z.boolean(),
});
export type BoardTicket = z.infer<typeof BoardTicket>;

export const StaffTicket = z.extend(BoardTicket, place);
export type StaffTicket = z.infer<typeof StaffTicket>;

/** For `POST /undo/{id}`. Null when the action changed nothing. */
export const UndoId = TextOrNull;

export const ChangedTicket = z.extend(StaffTicket, {undoId: UndoId});
export type ChangedTicket = z.infer<typeof ChangedTicket>;

const walkInDetails = {
  phone: optionalInput(Phone),
  birthDate: optionalInput(DayInput),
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
    /** The desk has rung them: ends `ringNow`. */
    rung: z.literal(true),
    patientName: PersonName,
    persons: Persons,
    ...walkInDetails,
    /** The state that this desk saw. If another desk was quicker, the answer is `ticket_changed`. */
    ifState: State,
  }),
);

export const ticketProblems = problems({
  active_ticket: [409, 'This device already has an active ticket in this practice'],
  queue_closed: [409, 'The queue is closed'],
  queue_full: [422, 'The queue is full'],
  device_blocked: [403, 'The practice has blocked this device for now'],
  invalid_move: [409, 'The ticket is not in a state that allows this'],
  ticket_changed: [409, 'The ticket has changed in the meantime'],
  nobody_behind: [409, 'Nobody is waiting behind this ticket'],
  claim_used: [409, 'This slip has already been used, or its ticket has ended'],
});

export const ticketRoutes = {
  join: route({
    method: 'POST',
    path: '/tickets',
    summary: 'Joins a queue; staff add a walk-in or a caller',
    who: ['patient', 'staff'],
    body: NewTicket,
    answer: Ticket,
    staffAnswer: ChangedTicket,
    creates: true,
    problems: [
      ticketProblems.active_ticket,
      ticketProblems.queue_closed,
      ticketProblems.queue_full,
      ticketProblems.device_blocked,
    ],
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
    answer: z.object({ticket: z.nullable(z.omit(Ticket, {rev: true}))}),
    live: true,
  }),
  change: route({
    method: 'PATCH',
    path: '/tickets/:id',
    summary: "Changes a ticket's state, room, place or details; a patient leaves, or tells where they are",
    who: ['patient', 'staff'],
    body: TicketChanges,
    answer: Ticket,
    staffAnswer: ChangedTicket,
    problems: [ticketProblems.invalid_move, ticketProblems.ticket_changed],
  }),
  letOneAhead: route({
    method: 'POST',
    path: '/tickets/:id/let-one-ahead',
    summary: 'Swaps places with the next ticket behind',
    who: ['patient'],
    answer: Ticket,
    problems: [ticketProblems.invalid_move, ticketProblems.nobody_behind],
  }),
  claim: route({
    method: 'POST',
    path: '/practices/:code/claims',
    summary: "Attaches this device to a walk-in's ticket, by the token on its slip",
    who: ['patient'],
    body: z.object({token: line(100)}),
    answer: Ticket,
    problems: [ticketProblems.claim_used, ticketProblems.active_ticket, ticketProblems.device_blocked],
  }),
};
