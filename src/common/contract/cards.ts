import * as z from 'zod/mini';
import {DECLINE_PRESETS} from '#common/domain/notices/presets';
import {INBOX_KINDS, OUTCOMES} from '#common/domain/requests/kinds';
import {REQUEST_STATES} from '#common/domain/requests/status';
import {InstantText, list, TextOrNull} from './fields';
import {route} from './route';

export const TRIGGERS = ['ticket_created', 'ticket_called', 'slot_booked', 'slot_tomorrow'] as const;
export type Trigger = (typeof TRIGGERS)[number];

/** Each type's kinds. `refId` is the form, request, slot or ticket that a card is about. */
export const CARD_KINDS = {
  /** `leave_now` and `leave_later` have `minutes` where the journey is assumed. */
  reminder: ['insurance_card', 'insurance_card_and_referral', 'leave_now'],
  /** `text` is the form's title. */
  form: ['fill_in'],
  /** An answer has what was asked for as `text`, and `answer`, since it can outlive its request. */
  prescription: ['ready', 'declined', 'card_needed', 'reopened'],
  /** The same for the other kinds of request and for forms, and two kinds of news about any of them. */
  request: ['answered', 'card_needed', 'reopened', 'question', 'expired'],
  /** `at` is the start of the slot in question. `moved` has one of several queues' name as `text`, and the `preset` `same_time` where the time stays. A `message` has the desk's words as `text`. `changed_by_link` has the time that was given up. */
  booking: ['cancelled', 'moved', 'earlier_slot', 'message', 'changed_by_link'],
  /**
   * A broadcast has `text`, or a `preset` that the device puts into its own language. `moved_queue` has the queue's
   * name as `text`, and `day_ended` has `at` if the patient had been called. `leave_later` withdraws `leave_now`,
   * with the new time to leave as `at`; `delayed` is for someone on the way, with their likely turn as `at`.
   * While nobody is being called, `leave_later` has the `preset` `hold`: no time to leave may ever follow.
   * `all_removed` is for a device whose bookings, chat or requests reception has removed.
   */
  notice: [
    'broadcast',
    'moved_queue',
    'queue_cleared',
    'day_closed',
    'day_ended',
    'removed',
    'all_removed',
    'leave_later',
    'delayed',
  ],
} as const;

export type CardType = keyof typeof CARD_KINDS;
export type CardKind = (typeof CARD_KINDS)[CardType][number];

const RequestAnswer = z.object({
  state: z.enum(REQUEST_STATES),
  outcome: z.nullable(z.enum(OUTCOMES)),
  reasonPreset: z.nullable(z.enum(DECLINE_PRESETS)),
  message: TextOrNull,
});

export const Card = z.object({
  id: z.string(),
  type: z.enum(Object.keys(CARD_KINDS) as CardType[]),
  kind: z.enum(Object.values(CARD_KINDS).flat()),
  createdAt: InstantText,
  expiresAt: InstantText,
  trigger: z.optional(z.enum(TRIGGERS)),
  refId: z.optional(z.string()),
  text: z.optional(z.string()),
  at: z.optional(InstantText),
  /** Whose appointment it is about. */
  person: z.optional(z.string()),
  preset: z.optional(z.string()),
  minutes: z.optional(z.number()),
  /** On `leave_now` and `leave_later` for a patient who has not checked in. */
  bookingId: z.optional(z.string()),
  /** Of the request that an answer or an expiry is about. */
  sentAt: z.optional(InstantText),
  requestKind: z.optional(z.enum(INBOX_KINDS)),
  answer: z.optional(RequestAnswer),
});
export type Card = z.infer<typeof Card>;

export const cardRoutes = {
  list: route({
    method: 'GET',
    path: '/practices/:code/cards',
    summary: "This device's reminders and notices whose reason still holds, oldest first",
    who: ['patient'],
    answer: list(Card),
    live: true,
  }),
  dismiss: route({method: 'DELETE', path: '/practices/:code/cards/:id', summary: 'Puts a card away', who: ['patient']}),
};
