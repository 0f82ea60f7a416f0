import type {Submission} from '#common/contract/forms';
import type {StaffRequest} from '#common/contract/requests';
import type {Language} from '#common/domain/languages';
import type {InboxKind} from '#common/domain/requests/kinds';
import type {RequestState} from '#common/domain/requests/status';
import type {Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {inBackups} from '#server/db/retention';
import type {StoredFile} from '../files/uploads';

export type Content = Pick<StaffRequest, 'patientName' | 'birthDate' | 'phone' | 'text' | 'note'>;
export type Answer = Pick<StaffRequest, 'outcome' | 'reasonPreset' | 'message'>;

declare module '#server/db/tables' {
  interface Tables {
    /** Requests of every kind, and sent forms. */
    requests: {
      id: string;
      practiceId: string;
      deviceRef: string;
      language: Language;
      kind: InboxKind;
      content: Sealed<Content>;
      formId: string | null;
      /** Of a form. */
      answers: Sealed<Submission['answers']> | null;
      /** With the keys to their bytes, which are therefore gone with this row. */
      files: Sealed<StoredFile[]> | null;
      read: boolean;
      /** An account's id. */
      takenBy: string | null;
      withDoctor: boolean;
      questions: Sealed<StaffRequest['questions']> | null;
      lastQuestion: 'asked' | 'replied' | null;
      state: RequestState;
      cardNeeded: boolean;
      answer: Sealed<Answer> | null;
      rev: number;
      createdAt: Instant;
      /** What it is or was held for. */
      hold: 'opening' | 'activity' | null;
      /** Staff see it from then on, so no job has to run for it. While it waits for `activity`, this is the latest time. */
      deliverAt: Instant;
      expiresAt: Instant;
    };
  }
}

// A held record lives longer than 24 hours, so it would otherwise be taken for a lasting one.
inBackups('requests', 'never');
