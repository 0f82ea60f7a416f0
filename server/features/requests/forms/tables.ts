import type {JSONColumnType} from 'kysely';
import type {FormField, Submission} from '#common/contract/forms';
import type {Language} from '#common/domain/languages';
import {DAY, RETENTION, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {keptFor} from '#server/db/retention';

interface FormVersion {
  id: string;
  practiceId: string;
  version: number;
  title: string;
  fields: JSONColumnType<FormField[]>;
}

declare module '#server/db/tables' {
  interface Tables {
    forms: FormVersion & {published: boolean; sortIndex: number};
    /** For patients who had the form open, or in a draft, when it was edited. */
    earlierForms: FormVersion & {formId: string; expiresAt: Instant};
    submissions: {
      id: string;
      practiceId: string;
      formId: string;
      deviceRef: string;
      language: Language;
      heading: Sealed<Pick<Submission, 'patientName' | 'title'>>;
      answers: Sealed<Submission['answers']>;
      read: boolean;
      rev: number;
      submittedAt: Instant;
      expiresAt: Instant;
    };
  }
}

export const submissionExpiry = keptFor(RETENTION);

/** Longer than any draft waits for the practice to open. */
export const earlierFormExpiry = keptFor(90 * DAY);
