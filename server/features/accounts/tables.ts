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
    signInCodes: {id: string; emailRef: string; clientRef: string; letter: Sealed<CodeLetter>; expiresAt: Instant};
    /** By `clientRef`. */
    wrongTries: {id: string; total: number; codeId: string | null; onCode: number; expiresAt: Instant};
  }
}

declare module '../../core/events' {
  interface Events {
    code_requested: {codeId: string};
  }
}
