import type {JSONColumnType} from 'kysely';
import type {FormField} from '#common/domain/requests/formFields';
import {DAY, type Instant} from '#common/domain/time';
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
  }
}

/** Longer than any draft waits for the practice to open. */
export const earlierFormExpiry = keptFor(90 * DAY);
