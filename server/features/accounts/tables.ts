import type {MailState} from '../../../src/common/contract/accounts';
import type {StaffLanguage} from '../../../src/common/domain/languages';
import type {Instant} from '../../../src/common/domain/time';
import type {Sealed} from '../../adapters/crypto/seal';

export interface CodeLetter {
  email: string;
  code: string;
  language: StaffLanguage;
}

declare module '../../adapters/database/tables' {
  interface Tables {
    /** `clientRef` stands for the email and the network address that asked. */
    signInCodes: {
      id: string;
      emailRef: string;
      clientRef: string;
      attemptRef: string | null;
      letter: Sealed<CodeLetter>;
      mail: MailState | null;
      expiresAt: Instant;
    };
    /** By `clientRef`. `lastRef` stands for the latest try, so that its retry is not counted again. */
    wrongTries: {
      id: string;
      total: number;
      codeId: string | null;
      onCode: number;
      lastRef: string | null;
      expiresAt: Instant;
    };
  }
}

declare module '../../core/events' {
  interface Events {
    code_requested: {codeId: string};
  }
}
