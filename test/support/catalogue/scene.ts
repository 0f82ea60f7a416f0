import type {PatientKey, StaffKey} from '#common/i18n';

/**
 * `busy` is a pleasant Monday morning, `fresh` has just been created, `crowded` has the longest names and 10 queues
 * of 60, in `late` the doctor has been called away, and `planned` books by kinds of appointment.
 */
export type PracticeName = 'busy' | 'fresh' | 'crowded' | 'late' | 'planned';

export type PatientName = 'stranger' | 'regular' | 'waiting' | 'leaving' | 'next' | 'called' | 'missed';

/** `applicant` is signed in, and has no practice yet. */
export type Visitor = PatientName | 'admin' | 'applicant' | 'tv';

/** What the network does. Once the practice is known, `loading` holds every answer back and `failed` refuses it. */
export type Condition = 'loading' | 'failed' | 'offline';

export type WordKey = PatientKey | `staff.${StaffKey}`;

/** Names controls by their words' keys, so that a scene can be played in any language. */
export type Step =
  | {press: WordKey}
  | {pressNamed: RegExp}
  | {key: string}
  | {type: string; into: WordKey}
  | {type: string; intoNamed: RegExp};

export interface Scene {
  in?: PracticeName;
  /** A stranger on a patient's screen and the admin on a staff screen, unless given. */
  as?: Visitor;
  /** In place of the practice's own values in the screen's URL. */
  params?: Record<string, string>;
  /** The optional part of the URL that is filled in. */
  withParam?: 'threadId';
  steps?: Step[];
  condition?: Condition;
}

/** A screen's states by name. `usual` is what its link shows on an ordinary day. */
export type Scenes = {usual: Scene} & Record<string, Scene>;
