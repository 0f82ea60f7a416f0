import {LRUCache} from 'lru-cache';
import {MINUTE} from '../../src/common/domain/time';

export interface Remembered {
  tables: ReadonlySet<string>;
  value: unknown;
}

export type Memos = Map<string, Remembered>;

export interface Revision {
  rev: number;
  memos: Memos;
}

const MOST_PRACTICES = 2000;
export const MOST_MEMOS = 500;

export function forgetTables(memos: Memos, tables: Iterable<string>): void {
  for (const table of tables) {
    for (const [key, memo] of memos) if (memo.tables.has(table)) memos.delete(key);
  }
}

/** What was read from each practice, valid for exactly one revision of it. */
export class Memory {
  private readonly practices = new LRUCache<string, Revision>({
    max: MOST_PRACTICES,
    ttl: 5 * MINUTE,
    ttlAutopurge: true,
  });

  /** Shared with other readers of that revision. */
  at(practiceId: string, rev: number): Memos {
    const held = this.practices.get(practiceId);
    if (held?.rev === rev) return held.memos;
    const memos: Memos = new Map();
    if (!held || held.rev < rev) this.practices.set(practiceId, {rev, memos});
    return memos;
  }

  /** A private copy for the write that makes `rev`. An `earlier` write in the same commit knows more than is held. */
  before(practiceId: string, rev: number, earlier?: Revision): Memos {
    const held = earlier ?? this.practices.get(practiceId);
    return new Map(held?.rev === rev - 1 ? held.memos : []);
  }

  keep(practiceId: string, rev: number, memos: Memos): void {
    if ((this.practices.get(practiceId)?.rev ?? 0) < rev) this.practices.set(practiceId, {rev, memos});
  }

  clear(): void {
    this.practices.clear();
  }
}
