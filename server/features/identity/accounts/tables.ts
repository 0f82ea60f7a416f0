import type {Generated} from 'kysely';
import type {MailState} from '#common/contract/accounts';
import type {StaffLanguage} from '#common/domain/languages';
import type {Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';

export interface CodeLetter {
  email: string;
  code: string;
  language: StaffLanguage;
}

declare module '#server/db/tables' {
  interface Tables {
    /** `clientRef` stands for the email and the network address that asked. */
    signInCodes: {
      id: string;
      emailRef: string;
      clientRef: string;
      attemptRef: string | null;
      letter: Sealed<CodeLetter>;
      mail: MailState | null;
      /** Wrong ones, by whoever asked and by all others. */
      ownTries: Generated<number>;
      otherTries: Generated<number>;
      /** Stands for the latest try, so that its retry is not counted again. */
      lastRef: string | null;
      expiresAt: Instant;
    };
  }
}

declare module '#server/core/events' {
  interface Events {
    code_requested: {codeId: string};
  }
}
