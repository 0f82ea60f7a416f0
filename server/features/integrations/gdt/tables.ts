import type {SentPatient} from '#common/contract/gdt';
import {DAY, MINUTE, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {inBackups, keptFor} from '#server/db/retention';
import type {PatientRecord} from './format/readPatients';

/** What a file did by itself, or why it did not. */
export type Effect = Partial<Pick<SentPatient, 'checkedInId' | 'undoId' | 'obstacle'>>;

declare module '#server/db/tables' {
  interface Tables {
    /** The files that have been taken, each by a keyed hash. */
    gdtFiles: {id: string; practiceId: string; expiresAt: Instant};
    /** Kept for minutes, until the desk has queued, booked or filed for them. */
    gdtPatients: {
      id: string;
      practiceId: string;
      desk: string;
      content: Sealed<PatientRecord & Effect>;
      putAway: boolean;
      rev: number;
      sentAt: Instant;
      expiresAt: Instant;
    };
    /** A desk that waits for a patient for a filing or a test. */
    gdtExpected: {id: string; practiceId: string; desk: string; expiresAt: Instant};
    /** Has the id of its contact or chat, and is deleted with that. Every read goes through the record. */
    patientNumbers: {
      id: string;
      practiceId: string;
      contactId: string | null;
      threadId: string | null;
      number: Sealed<string>;
      filedAt: Instant | null;
    };
  }
}

inBackups('patientNumbers', 'with its contact');

export const takenFileExpiry = keptFor(DAY);
export const sentPatientExpiry = keptFor(15 * MINUTE);
export const expectationExpiry = keptFor(3 * MINUTE);
