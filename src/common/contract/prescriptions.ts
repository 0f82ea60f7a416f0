import * as z from 'zod/mini';
import {LANGUAGES} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {PICKUPS} from '#common/domain/requests/kinds';
import {Id, InstantText, list, optionalInput, PersonName, text, TextOrNull, withLink} from './fields';
import {problems} from './problems';
import {Holding, ReasonPreset, REQUEST_EXTRAS, requestProblems, RequestState, SENDING_PROBLEMS} from './requests';
import {route} from './route';

const Pickup = z.nullable(z.enum(PICKUPS));

/** A request of the kind `prescription`, under the names of the specification. */
export const Prescription = z.extend(Holding, {
  id: z.string(),
  state: RequestState,
  medication: z.string(),
  note: TextOrNull,
  /** Where to go once it is ready. */
  pickup: Pickup,
  /** Why it was declined: in the practice's words, as a built-in sentence, or both. */
  reason: TextOrNull,
  reasonPreset: ReasonPreset,
  /** Still open, until the patient has brought the insurance card. */
  cardNeeded: z.boolean(),
  createdAt: InstantText,
});
export type Prescription = z.infer<typeof Prescription>;

export const StaffPrescription = z.extend(Prescription, {
  patientName: z.string(),
  birthDate: TextOrNull,
  language: z.enum(LANGUAGES),
});
export type StaffPrescription = z.infer<typeof StaffPrescription>;

export const NewPrescription = z.object({
  practiceId: Id,
  patientName: PersonName,
  medication: text(LIMITS.medication),
  ...REQUEST_EXTRAS,
});
export type NewPrescription = z.infer<typeof NewPrescription>;

/** The whole answer: what does not belong to the state is dropped. */
export const PrescriptionAnswer = z.object({
  state: RequestState,
  pickup: z.optional(Pickup),
  reason: optionalInput(text(LIMITS.reason)),
  reasonPreset: z.optional(ReasonPreset),
  cardNeeded: z.optional(z.boolean()),
});
export type PrescriptionAnswer = z.infer<typeof PrescriptionAnswer>;

export const prescriptionProblems = problems({
  prescription_limit: [422, `A device can have at most ${LIMITS.openRequests} open requests`],
});

export const prescriptionRoutes = {
  request: route({
    method: 'POST',
    path: '/prescriptions',
    summary: 'Asks for a prescription',
    who: ['patient'],
    body: NewPrescription,
    answer: z.extend(Prescription, withLink),
    creates: true,
    problems: [prescriptionProblems.prescription_limit, requestProblems.request_not_offered, ...SENDING_PROBLEMS],
  }),
  own: route({
    method: 'GET',
    path: '/practices/:code/prescriptions',
    summary: "This device's requests, oldest first",
    who: ['patient'],
    answer: list(Prescription),
    live: true,
    whileSuspended: true,
  }),
  list: route({
    method: 'GET',
    path: '/prescriptions',
    summary: "The practice's requests, oldest first",
    who: ['staff'],
    answer: list(StaffPrescription),
    live: true,
  }),
  one: route({
    method: 'GET',
    path: '/prescriptions/:id',
    summary: 'One request',
    who: ['patient', 'staff'],
    answer: Prescription,
    staffAnswer: StaffPrescription,
    live: true,
  }),
  answer: route({
    method: 'PATCH',
    path: '/prescriptions/:id',
    summary: 'Answers a request, or opens it again. The patient gets a card for each change',
    who: ['staff'],
    shown: StaffPrescription,
    body: PrescriptionAnswer,
    answer: StaffPrescription,
  }),
};
