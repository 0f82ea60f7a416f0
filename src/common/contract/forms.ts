import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {DayInput, InstantText, line, list, optionalInput, PersonName, text, whole} from './fields';
import {problems} from './problems';
import {Deliver, Holding, SENDING_PROBLEMS} from './requests';
import {route} from './route';

export const FIELD_TYPES = ['text', 'bool', 'date'] as const;

export const FormField = z.object({
  key: z.string().check(
    z.regex(/^[a-z\d][\w-]{0,39}$/i),
    z.refine(key => !(key in Object.prototype), 'invalid'),
  ),
  label: line(LIMITS.formLabel),
  type: z.enum(FIELD_TYPES),
  required: z._default(z.boolean(), false),
});
export type FormField = z.infer<typeof FormField>;

export const FormDetails = z.object({
  title: line(LIMITS.title),
  fields: z.array(FormField).check(
    z.maxLength(LIMITS.formFields),
    z.refine(fields => fields.length > 0, 'no_questions'),
    z.refine(fields => new Set(fields.map(field => field.key)).size === fields.length, 'same_key_twice'),
  ),
  published: z.optional(z.boolean()),
});
export type FormDetails = z.infer<typeof FormDetails>;

export const Form = z.object({
  id: z.string(),
  title: z.string(),
  fields: z.array(z.object({key: z.string(), label: z.string(), type: z.enum(FIELD_TYPES), required: z.boolean()})),
  published: z.boolean(),
  /** Rises when the title or a field changes. */
  version: z.number(),
});
export type Form = z.infer<typeof Form>;

const AnswerValue = z.nullable(z.union([z.string(), z.boolean()]));
export type AnswerValue = z.infer<typeof AnswerValue>;

function answerRule({type, required}: FormField): z.ZodMiniType<AnswerValue | undefined> {
  if (type === 'bool') return required ? z.boolean() : z.nullish(z.boolean());
  const typed = type === 'date' ? DayInput : text(LIMITS.note);
  return required ? typed : optionalInput(typed);
}

/** The one rule for a filled-in form, on the patient's screen and on the server. */
export const filledIn = (
  fields: readonly FormField[],
): z.ZodMiniType<{patientName: string; answers: Record<string, AnswerValue | undefined>}> =>
  z.object({
    patientName: PersonName,
    answers: z.strictObject(Object.fromEntries(fields.map(field => [field.key, answerRule(field)]))),
  });

export const OwnSubmission = z.extend(Holding, {
  id: z.string(),
  formId: z.string(),
  title: z.string(),
  read: z.boolean(),
  submittedAt: InstantText,
});
export type OwnSubmission = z.infer<typeof OwnSubmission>;

export const SubmissionSummary = z.extend(OwnSubmission, {patientName: z.string(), language: z.enum(LANGUAGES)});
export type SubmissionSummary = z.infer<typeof SubmissionSummary>;

export const Submission = z.extend(SubmissionSummary, {
  /** With the labels that they were given under. */
  answers: z.array(z.object({key: z.string(), label: z.string(), type: z.enum(FIELD_TYPES), value: AnswerValue})),
});
export type Submission = z.infer<typeof Submission>;

export const formProblems = problems({
  form_limit: [422, `A practice can have at most ${LIMITS.forms} forms`],
  submission_limit: [422, `A device can send at most ${LIMITS.submissions} forms a day`],
});

export const formRoutes = {
  list: route({
    method: 'GET',
    path: '/forms',
    summary: "The practice's forms",
    who: ['staff'],
    answer: list(Form),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/forms',
    summary: 'Adds a form, unpublished unless it says otherwise',
    who: ['staff'],
    body: FormDetails,
    answer: Form,
    creates: true,
    problems: [formProblems.form_limit],
  }),
  change: route({
    method: 'PATCH',
    path: '/forms/:id',
    summary: 'Edits, publishes or unpublishes a form',
    who: ['staff'],
    shown: Form,
    body: z.partial(FormDetails),
    answer: Form,
  }),
  remove: route({
    method: 'DELETE',
    path: '/forms/:id',
    summary: 'Deletes a form; what was sent stays until it expires',
    who: ['staff'],
    shown: Form,
  }),
  published: route({
    method: 'GET',
    path: '/practices/:code/forms',
    summary: 'The forms that patients can fill in',
    who: ['anyone'],
    answer: list(Form),
    live: true,
  }),
};

export const submissionRoutes = {
  submit: route({
    method: 'POST',
    path: '/forms/:id/submissions',
    summary: 'Sends a form, with the answers by key. `version` is the one that the patient saw; left out, the latest',
    who: ['patient'],
    body: z.object({
      patientName: PersonName,
      answers: z.record(z.string(), AnswerValue),
      version: z.optional(whole(1, 1e9)),
      deliver: Deliver,
    }),
    answer: OwnSubmission,
    creates: true,
    problems: [formProblems.submission_limit, ...SENDING_PROBLEMS],
  }),
  own: route({
    method: 'GET',
    path: '/practices/:code/submissions',
    summary: 'The forms that this device has sent, oldest first',
    who: ['patient'],
    answer: list(OwnSubmission),
    live: true,
    whileSuspended: true,
  }),
  inbox: route({
    method: 'GET',
    path: '/submissions',
    summary: 'The forms that patients have sent, oldest first',
    who: ['staff'],
    answer: list(SubmissionSummary),
    live: true,
  }),
  one: route({
    method: 'GET',
    path: '/submissions/:id',
    summary: 'One sent form with its answers',
    who: ['staff'],
    answer: Submission,
    live: true,
  }),
  mark: route({
    method: 'PATCH',
    path: '/submissions/:id',
    summary: 'Marks a sent form read or unread',
    who: ['staff'],
    body: z.object({read: z.boolean()}),
    answer: SubmissionSummary,
  }),
};
