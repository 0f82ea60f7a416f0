import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {FileIds} from './attachments';
import {InstantText, line, list, PersonName, whole} from './fields';
import {Answer, AnswerValue, Field, FieldsInput} from './formFields';
import {problems} from './problems';
import {Deliver, Holding, SENDING_PROBLEMS} from './requests';
import {route} from './route';

export const FormDetails = z.object({
  title: line(LIMITS.title),
  fields: FieldsInput,
  published: z.optional(z.boolean()),
});
export type FormDetails = z.infer<typeof FormDetails>;

export const Form = z.object({
  id: z.string(),
  title: z.string(),
  fields: z.array(Field),
  published: z.boolean(),
  /** Rises when the title or a field changes. */
  version: z.number(),
});
export type Form = z.infer<typeof Form>;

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
  /** To the questions that were asked, with the texts that stood between them. */
  answers: z.array(Answer),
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
      /** Beside those that answer a photo question. */
      attachments: z.optional(FileIds),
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
