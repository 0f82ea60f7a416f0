import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {TICKET_STATES} from '#common/domain/queue/states';
import {InstantOrNull, InstantText, TextOrNull} from './fields';
import {Reach} from './reach';

export const State = z.enum(TICKET_STATES);
export const Presence = z.enum(['home', 'on_way', 'here']);

/** Why a ticket is `left`. */
const EndReason = z.enum(['by_patient', 'removed', 'queue_cleared', 'day_closed', 'day_ended']);
export type EndReason = z.infer<typeof EndReason>;

const TicketForecast = z.object({
  /** The call falls between `earliest` and `latest` 8 times in 10. */
  earliest: InstantText,
  likely: InstantText,
  latest: InstantText,
  /** The window is too wide to plan by, so no time is named and nobody is sent off. */
  vague: z.boolean(),
  /** Null without travel minutes, and while `vague`. */
  leaveAt: InstantOrNull,
  /** Why `likely` is over 10 minutes away from `etaMinutes`. */
  reason: z.nullable(
    z.union([
      z.object({kind: z.enum(['doctors', 'bookings', 'returning']), count: z.number()}),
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
  /** When the leave-now alert fired. Null again once it is withdrawn. */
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
  /** The persons ahead times the minutes of a visit. */
  etaMinutes: z.number(),
  /** The headline: `etaMinutes`, or the forecast's where a known fact puts it over 10 minutes away. */
  waitMinutes: z.number(),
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
  /** The patient is on the way, and their turn has since moved over 10 minutes later. */
  delayed: z.boolean(),
  /** It waits, and so does someone behind it. */
  canLetOneAhead: z.boolean(),
  /** The queue that expects them back at its front, and when their turn there is likely, if that can be told. */
  afterwards: z.optional(z.object({queueName: z.string(), likely: InstantOrNull})),
});
export type Ticket = z.infer<typeof Ticket>;

/** A row of the board. It holds nothing that changes when the queue moves up. */
export const BoardTicket = z.object({
  ...shared,
  patientName: z.string(),
  phone: TextOrNull,
  birthDate: TextOrNull,
  note: TextOrNull,
  /** Why they come: as chosen on joining, or the booking's kind, or else its reason. */
  reason: TextOrNull,
  /** Of the patient's device. */
  language: z.nullable(z.enum(LANGUAGES)),
  roomId: TextOrNull,
  urgent: z.boolean(),
  infectious: z.boolean(),
  needsFetching: z.boolean(),
  /** `push` rings in a pocket; `screen` only while My wait is open; the other two have no device. */
  reach: z.enum(['push', 'screen', 'phone', 'none']),
  /** Where the call goes when no push does. */
  textChannel: z.nullable(z.enum(['sms', 'mail'])),
  told: Reach,
  /** For the slip's QR code, while the ticket is active and has no device. */
  claimToken: TextOrNull,
  /** Call next would pass them over for someone who is here. */
  cannotBeHereYet: z.boolean(),
  /** It is time for them to leave home, and only a phone call can tell them. */
  ringNow: z.boolean(),
  /** They were rung, and the time to leave has since moved later. */
  ringAboutDelay: z.boolean(),
  /** Called 10 minutes ago, and nothing since. */
  unanswered: z.boolean(),
  /** Still `called` to a room that a later call went to: ask whether seen, back to waiting, or no-show. */
  overtaken: z.boolean(),
  /** By name: the queue that expects them back, and the one that they have come back from. */
  returnsTo: z.optional(z.string()),
  backFrom: z.optional(z.string()),
  /** The end of their visit in an earlier queue. */
  waitingSince: z.optional(InstantText),
});
export type BoardTicket = z.infer<typeof BoardTicket>;

export const StaffTicket = z.extend(BoardTicket, place);
export type StaffTicket = z.infer<typeof StaffTicket>;

/** For `POST /undo/{id}`. Null when the action changed nothing. */
export const UndoId = TextOrNull;

export const ChangedTicket = z.extend(StaffTicket, {undoId: UndoId});
export type ChangedTicket = z.infer<typeof ChangedTicket>;
