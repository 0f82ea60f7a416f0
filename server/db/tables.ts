import type {Generated, JSONColumnType, Kysely, Selectable} from 'kysely';
import type {MailState, Role} from '#common/contract/accounts';
import type {ClosedDays} from '#common/contract/practices';
import type {Country} from '#common/domain/practice/countries';
import type {RequestKind} from '#common/domain/requests/kinds';
import type {Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import type {Event} from '#server/core/events';

/**
 * The tables that the core reads. Each feature adds its own by augmenting this interface.
 * Three column names carry meaning: `practiceId` scopes a row, `expiresAt` hides and sweeps it,
 * and `deviceRef` lets its patient erase it.
 */
export interface Tables {
  serverSettings: {name: string; value: string};
  practices: {
    id: string;
    code: string;
    name: string;
    country: Country;
    city: string;
    timeZone: string;
    wrappedKey: string;
    rev: number;
    /** It has no key any more and counts as gone, while its rows are being cleared away. */
    deletedAt: Instant | null;
    primaryColor: string;
    logoId: string | null;
    address: string | null;
    phone: string | null;
    email: string | null;
    onCallPhone: string | null;
    imprint: string | null;
    region: string | null;
    closedDays: JSONColumnType<ClosedDays, string | undefined>;
    /** By a holiday's key: whether the practice closes, where it has said so. */
    holidayChoices: JSONColumnType<Record<string, boolean>, string | undefined>;
    chatEnabled: Generated<boolean>;
    visitReasons: JSONColumnType<string[], string | undefined>;
    requestKinds: JSONColumnType<RequestKind[], string | undefined>;
    bookingNoticeMinutes: Generated<number>;
    bookingHorizonDays: Generated<number>;
    /** Online bookings need a phone number and a date of birth. */
    bookingNeedsContact: Generated<boolean>;
    /** The desk copies online bookings into another calendar. */
    keepsSecondCalendar: Generated<boolean>;
    requireSecondFactor: Generated<boolean>;
    /** By the operator, since each SMS costs money. */
    smsAllowed: Generated<boolean>;
    suspendedAt: Instant | null;
    createdAt: Instant;
  };
  accounts: {id: string; email: string; lastPracticeId: string | null; createdAt: Instant};
  sessions: {
    id: string;
    accountId: string;
    trusted: boolean;
    device: string | null;
    /** When it last proved the account's second factor. */
    secondFactorAt: Instant | null;
    /** Keyed hashes of the attempts that began it and last proved it, by which a retry is known. */
    signInRef: string | null;
    proofRef: string | null;
    createdAt: Instant;
    expiresAt: Instant;
  };
  members: {
    id: string;
    practiceId: string;
    accountId: string;
    role: Role;
    joined: boolean;
    /** When the latest invitation was asked for, and what became of its mail. */
    invitedAt: Instant | null;
    mail: MailState | null;
    createdAt: Instant;
  };
  displays: {id: string; practiceId: string; name: string; createdAt: Instant};
  idempotencyKeys: {
    id: string;
    practiceId: string | null;
    deviceRef: string | null;
    subjectId: string | null;
    fingerprint: string;
    answer: Sealed<unknown> | null;
    expiresAt: Instant;
  };
  outbox: {
    id: string;
    practiceId: string | null;
    consumer: string;
    event: JSONColumnType<Event>;
    attempts: number;
    createdAt: Instant;
    dueAt: Instant;
    expiresAt: Instant;
  };
}

export type Db = Kysely<Tables>;
export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type PracticeRow = Row<'practices'>;
export type PracticeTable = {
  [Table in keyof Tables]: Tables[Table] extends {practiceId: string} ? Table : never;
}[keyof Tables];
