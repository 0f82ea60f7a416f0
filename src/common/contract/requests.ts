import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {DECLINE_PRESETS} from '#common/domain/notices/presets';
import {DELIVERY_MODES} from '#common/domain/requests/delivery';
import {INBOX_KINDS, KINDS, OUTCOMES, QUESTION_PRESETS, REQUEST_KINDS} from '#common/domain/requests/kinds';
import {REQUEST_STATES} from '#common/domain/requests/status';
import {Attachment, attachProblems, FileIds} from './attachments';
import {
  BirthDateInput,
  Email,
  Id,
  InstantInput,
  InstantOrNull,
  InstantText,
  list,
  optionalInput,
  PersonName,
  Phone,
  text,
  TextOrNull,
  withLink,
} from './fields';
import {problems} from './problems';
import {route} from './route';
import {ticketProblems} from './tickets';

export const RequestState = z.enum(REQUEST_STATES);
export const ReasonPreset = z.nullable(z.enum(DECLINE_PRESETS));
const Outcome = z.nullable(z.enum(OUTCOMES));
const QuestionPreset = z.nullable(z.enum(QUESTION_PRESETS));

/**
 * With `when_open`, it lies sealed until the practice opens, and its 24 hours start then. `auto` holds it only where it
 * might otherwise expire unread.
 */
export const Deliver = z.optional(z.enum(['now', 'when_open', 'auto']));
export type Deliver = z.infer<typeof Deliver>;

export const Holding = z.object({
  /** Not delivered yet. */
  held: z.boolean(),
  /** When a held record is or was delivered. Null if it went at once, and while it waits for staff to be active. */
  deliverAt: InstantOrNull,
  expiresAt: InstantText,
});
export type Holding = z.infer<typeof Holding>;

/** A built-in sentence, staff's own words, or both. */
const Question = z.object({preset: QuestionPreset, text: TextOrNull, askedAt: InstantText, reply: TextOrNull});
export type Question = z.infer<typeof Question>;

/** A request of any kind, or a sent form, as its patient sees it. */
export const OwnRequest = z.extend(Holding, {
  id: z.string(),
  kind: z.enum(INBOX_KINDS),
  state: RequestState,
  /** What is asked for, one medicine a line; of a form, its title. */
  text: z.string(),
  note: TextOrNull,
  attachments: z.array(Attachment),
  formId: TextOrNull,
  read: z.boolean(),
  withDoctor: z.boolean(),
  /** Still open, until the patient has brought the insurance card. */
  cardNeeded: z.boolean(),
  questions: z.array(Question),
  awaitsReply: z.boolean(),
  /** How a `ready` request was settled, such as where to collect it. */
  outcome: Outcome,
  reasonPreset: ReasonPreset,
  /** What staff added to their answer in their own words. */
  message: TextOrNull,
  createdAt: InstantText,
});
export type OwnRequest = z.infer<typeof OwnRequest>;

export const StaffRequest = z.extend(OwnRequest, {
  patientName: z.string(),
  birthDate: TextOrNull,
  phone: TextOrNull,
  language: z.enum(LANGUAGES),
  /** The email address of the colleague who has it. */
  takenBy: TextOrNull,
});
export type StaffRequest = z.infer<typeof StaffRequest>;

/** What may go with a request of any kind. */
export const REQUEST_EXTRAS = {
  note: optionalInput(text(LIMITS.note)),
  birthDate: optionalInput(BirthDateInput),
  phone: optionalInput(Phone),
  email: optionalInput(Email),
  attachments: z.optional(FileIds),
  deliver: Deliver,
};

export const NewRequest = z
  .object({
    practiceId: Id,
    kind: z.enum(REQUEST_KINDS),
    patientName: PersonName,
    text: text(LIMITS.medicines * (LIMITS.medication + 1)),
    ...REQUEST_EXTRAS,
  })
  .check(
    z.superRefine(({kind, text: input}, context) => {
      const tooLong = (origin: 'string' | 'array', maximum: number): void =>
        context.addIssue({code: 'too_big', origin, maximum, input, path: ['text']});
      const {isList} = KINDS[kind];
      const items = isList ? input.split('\n') : [input];
      const most = isList ? LIMITS.medication : LIMITS.note;
      if (items.length > LIMITS.medicines) tooLong('array', LIMITS.medicines);
      else if (items.some(item => [...item].length > most)) tooLong('string', most);
    }),
  );
export type NewRequest = z.infer<typeof NewRequest>;

/** The whole answer: what does not belong to the state is dropped. */
export const RequestAnswer = z.object({
  state: RequestState,
  outcome: z.optional(Outcome),
  reasonPreset: z.optional(ReasonPreset),
  message: optionalInput(text(LIMITS.note)),
  cardNeeded: z.optional(z.boolean()),
});
export type RequestAnswer = z.infer<typeof RequestAnswer>;

export const NewQuestion = z
  .object({preset: z.optional(QuestionPreset), text: optionalInput(text(LIMITS.reason))})
  .check(z.refine(question => Boolean(question.preset ?? question.text), {error: 'required', path: ['text']}));
export type NewQuestion = z.infer<typeof NewQuestion>;

export const OfferedDelivery = z.object({
  mode: z.enum(DELIVERY_MODES),
  deliverAt: InstantOrNull,
  /** Within the opening hours or, where none are set, staff were active in the last two hours. */
  atWork: z.boolean(),
  opensAt: InstantOrNull,
});
export type OfferedDelivery = z.infer<typeof OfferedDelivery>;

export const requestProblems = problems({
  request_limit: [422, `A device can have at most ${LIMITS.openRequests} open requests`],
  inbox_full: [422, `A practice can hold at most ${LIMITS.requestsInPractice} requests and forms`],
  request_not_offered: [422, 'The practice does not offer this kind of request'],
  closed_too_long: [422, 'The practice does not open within 7 days'],
  already_delivered: [409, 'It has been delivered, and can no longer be withdrawn'],
  already_answered: [409, 'The request has been answered'],
  no_open_question: [409, 'No question waits for a reply'],
  question_limit: [422, `A request can have at most ${LIMITS.questionsOnRequest} questions`],
});

/** Of every route that takes a request or a form. */
export const SENDING_PROBLEMS = [
  requestProblems.inbox_full,
  requestProblems.closed_too_long,
  ticketProblems.device_blocked,
  ticketProblems.address_limit,
  ...Object.values(attachProblems),
] as const;

export const requestRoutes = {
  send: route({
    method: 'POST',
    path: '/requests',
    summary: 'Asks for a prescription, a referral, a sick note or a callback',
    who: ['patient'],
    body: NewRequest,
    answer: z.extend(OwnRequest, withLink),
    creates: true,
    problems: [requestProblems.request_limit, requestProblems.request_not_offered, ...SENDING_PROBLEMS],
  }),
  own: route({
    method: 'GET',
    path: '/practices/:code/requests',
    summary: "This device's requests and sent forms, held ones too, oldest first",
    who: ['patient'],
    answer: list(OwnRequest),
    live: true,
    whileSuspended: true,
  }),
  list: route({
    method: 'GET',
    path: '/requests',
    summary: 'The delivered requests of every kind, oldest first. To follow them live, use `/inbox`',
    who: ['staff'],
    answer: list(StaffRequest),
  }),
  one: route({
    method: 'GET',
    path: '/requests/:id',
    summary: 'One request or sent form. Staff see it once it is delivered',
    who: ['patient', 'staff'],
    answer: OwnRequest,
    staffAnswer: StaffRequest,
    live: true,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/requests/:id',
    summary: 'Withdraws a request or form that is still held',
    who: ['patient'],
    problems: [requestProblems.already_delivered],
    whileSuspended: true,
  }),
  answer: route({
    method: 'PATCH',
    path: '/requests/:id',
    summary: 'Answers a request or form, or opens it again. The patient gets a card for each change',
    who: ['staff'],
    shown: StaffRequest,
    body: RequestAnswer,
    answer: StaffRequest,
  }),
  assign: route({
    method: 'PATCH',
    path: '/requests/:id/assignment',
    summary: 'Takes a request or gives it back, and says whether it is with the doctor',
    who: ['staff'],
    shown: StaffRequest,
    body: z.object({taken: z.optional(z.boolean()), withDoctor: z.optional(z.boolean())}),
    answer: StaffRequest,
  }),
  ask: route({
    method: 'POST',
    path: '/requests/:id/questions',
    summary: 'Asks the patient back. It replaces a question that has no reply yet',
    who: ['staff'],
    shown: StaffRequest,
    body: NewQuestion,
    answer: StaffRequest,
    creates: true,
    problems: [requestProblems.already_answered, requestProblems.question_limit],
  }),
  unask: route({
    method: 'DELETE',
    path: '/requests/:id/questions',
    summary: 'Takes back the question that has no reply yet',
    who: ['staff'],
    shown: StaffRequest,
    problems: [requestProblems.no_open_question],
  }),
  reply: route({
    method: 'POST',
    path: '/requests/:id/reply',
    summary: "Replies to the practice's question. With `askedAt`, only to the question that was asked then",
    who: ['patient'],
    body: z.object({text: text(LIMITS.note), askedAt: z.optional(InstantInput), attachments: z.optional(FileIds)}),
    answer: OwnRequest,
    problems: [
      requestProblems.already_answered,
      requestProblems.no_open_question,
      ticketProblems.device_blocked,
      ...Object.values(attachProblems),
    ],
  }),
};

export const deliveryRoutes = {
  offered: route({
    method: 'GET',
    path: '/practices/:code/delivery',
    summary: 'When a request or form that is sent now should be delivered, so that it does not expire unread',
    who: ['anyone'],
    answer: OfferedDelivery,
    live: true,
  }),
  reportActivity: route({
    method: 'POST',
    path: '/inbox/activity',
    summary:
      'Says that staff are at work, as each of their changes does. Without opening hours, this delivers what waits',
    who: ['staff'],
  }),
  deliverNow: route({
    method: 'POST',
    path: '/inbox/deliver',
    summary: 'Delivers all that is held. Its 24 hours start now',
    who: ['staff'],
    answer: z.object({count: z.number()}),
  }),
};
