import type {Instant} from '#common/domain/time';
import type {Tables} from './tables';

/** Without one, a backup holds every row that lives beyond the next 24 hours. With one, a daily backup holds none. */
export type BackupRule =
  | 'never'
  | 'not daily'
  | 'while its device has a booking'
  | 'with its booking'
  | 'with its contact'
  | 'if its record is a booking'
  | 'also if it refers to a booking';

const backupRules = new Map<keyof Tables, BackupRule>();

export const backupRuleOf = (table: keyof Tables): BackupRule | undefined => backupRules.get(table);

/** Stands beside the table's type. */
export const inBackups = (table: keyof Tables, rule: BackupRule): void => void backupRules.set(table, rule);

/** Stands beside the table's type, and gives the `expiresAt` of a row that was made at `from`, or whose subject ends then. */
export const keptFor =
  (duration: number) =>
  (from: Instant): Instant =>
    from + duration;
