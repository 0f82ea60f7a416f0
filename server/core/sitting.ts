import type {Instant} from '../../src/common/domain/time';
import type {Db, PracticeRow} from '../adapters/database/tables';
import type {Event} from './events';
import type {Memos} from './memory';

interface Writing {
  touched: Set<string>;
  emit: (event: Event) => Promise<void>;
}

/** What all scopes of one transaction share. */
export interface Sitting {
  /** Missing while a read is tried from memory alone. */
  db: Db | undefined;
  now: Instant;
  practice: PracticeRow;
  key: () => Buffer;
  expiringTables: ReadonlySet<string>;
  memos: Memos;
  /** Missing in a read. */
  writing?: Writing;
}

/** Thrown at the first query of a read that has no transaction. */
export const NOT_IN_MEMORY = new Error('Not in memory');

export function writingIn({writing}: Sitting): Writing {
  if (!writing) throw new Error('A read may not write');
  return writing;
}
