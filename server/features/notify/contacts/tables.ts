// Neither table has an `expiresAt`: the database deletes their rows with the record, and every read goes through it.
import type {Generated} from 'kysely';
import type {Language} from '#common/domain/languages';
import type {RecordKind} from '#common/domain/practice/personalLink';
import type {Day, Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {inBackups} from '#server/db/retention';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** One for each ticket, booking and request, with that record's id. */
    contacts: {
      id: string;
      practiceId: string;
      kind: RecordKind;
      ticketId: string | null;
      bookingId: string | null;
      requestId: string | null;
      /** Takes the place of a request that has expired, so that its link opens the answer for as long as that lasts. */
      answerCardId: string | null;
      /** The ticket that a booking's check-in made. It shares the booking's contact, link and devices. */
      checkInId: string | null;
      token: Sealed<string>;
      tokenHash: string;
      /** The dates of birth that were tried with this token. */
      wrongDates: Sealed<Day[]> | null;
      email: Sealed<string> | null;
      language: Language;
      /** The patient wants no more mail or SMS about this record. */
      stopped: Generated<boolean>;
    };
    /** A device that was given one record by its link. */
    linkedDevices: {
      id: string;
      practiceId: string;
      contactId: string;
      deviceRef: string;
      /** It gave the record's date of birth, and may read all that the patient wrote. */
      verified: boolean;
      createdAt: Instant;
    };
  }
}

inBackups('contacts', 'with its booking');
inBackups('linkedDevices', 'with its contact');

export type ContactRow = Row<'contacts'>;
