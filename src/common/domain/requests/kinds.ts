import type {DeclinePreset} from '../notices/presets';

/** What a patient can ask for. A new kind needs a name here, an entry in `KINDS` and its words. */
export const REQUEST_KINDS = ['prescription', 'referral', 'sick_note', 'callback'] as const;
export type RequestKind = (typeof REQUEST_KINDS)[number];

/** A filled-in form is stored, held and answered as a request is. */
export const INBOX_KINDS = [...REQUEST_KINDS, 'form'] as const;
export type InboxKind = (typeof INBOX_KINDS)[number];

interface Kind {
  icon: string;
  /** The ways to say yes. Like `declines` and `questions`, they travel as keys and are read in the patient's language. */
  outcomes: readonly string[];
  declines: readonly DeclinePreset[];
  questions: readonly string[];
  /** Its yes reads "Ready", and staff may ask for the insurance card first. */
  issuesPapers?: true;
  /** The text is a list with one item a line. */
  isList?: true;
  /** The form asks for a number to ring. */
  needsPhone?: true;
}

const ENTRIES = {
  prescription: {
    icon: 'file-plus',
    outcomes: ['e_prescription', 'paper', 'medicine'],
    declines: ['see_doctor_first', 'ask_specialist', 'too_early', 'please_phone'],
    questions: ['which_dose', 'who_prescribed'],
    issuesPapers: true,
    isList: true,
  },
  referral: {
    icon: 'corner-up-right',
    outcomes: ['referral_at_desk', 'referral_sent_on', 'by_post'],
    declines: ['see_doctor_first', 'please_phone'],
    questions: ['which_specialist', 'what_for'],
    issuesPapers: true,
  },
  sick_note: {
    icon: 'thermometer',
    outcomes: ['sick_note_electronic', 'sick_note_at_desk', 'by_post'],
    declines: ['see_doctor_first', 'please_phone'],
    questions: ['since_when', 'what_for'],
    issuesPapers: true,
  },
  callback: {
    icon: 'phone-incoming',
    outcomes: ['called', 'not_reached'],
    declines: ['see_doctor_first', 'please_phone'],
    questions: ['when_reachable'],
    needsPhone: true,
  },
  form: {
    icon: 'clipboard',
    outcomes: ['form_done', 'form_at_desk'],
    declines: ['see_doctor_first', 'please_phone'],
    questions: [],
  },
} as const satisfies Record<InboxKind, Kind>;

type Entry = (typeof ENTRIES)[InboxKind];
export type Outcome = Entry['outcomes'][number];
export type QuestionPreset = Entry['questions'][number];

export const KINDS: Record<
  InboxKind,
  Omit<Kind, 'icon' | 'outcomes' | 'questions'> & {
    icon: Entry['icon'];
    outcomes: readonly Outcome[];
    questions: readonly QuestionPreset[];
  }
> = ENTRIES;

export const OUTCOMES = [...new Set(INBOX_KINDS.flatMap(kind => KINDS[kind].outcomes))];
export const QUESTION_PRESETS = [...new Set(INBOX_KINDS.flatMap(kind => KINDS[kind].questions))];
export const PICKUPS = ENTRIES.prescription.outcomes;
