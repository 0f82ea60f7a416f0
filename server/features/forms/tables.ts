import type {JSONColumnType} from 'kysely';
import type {FormField, Submission} from '../../../src/common/contract/forms';
import type {Language} from '../../../src/common/domain/languages';
import type {Instant} from '../../../src/common/domain/time';
import type {Sealed} from '../../adapters/crypto/seal';
import {keptFor} from '../../core/retention';
import {DAY} from '../../../src/common/domain/time';
import {RETENTION} from '../../../src/common/domain/time';

interface FormVersion {
  id: string;
  practiceId: string;
  version: number;
  title: string;
  fields: JSONColumnType<FormField[]>;
}

declare module '../../adapters/database/tables' {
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
