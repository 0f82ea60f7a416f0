import {LRUCache} from 'lru-cache';
import {MINUTE, type Instant} from '#common/domain/time';

export interface CacheEntry {
  value: unknown;
  tables: ReadonlySet<string>;
  from: Instant;
  until: Instant;
}

export type CacheEntries = Map<string, CacheEntry>;

const MOST_PRACTICES = 2000;

export function validEntry(entries: CacheEntries, key: string, now: Instant): CacheEntry | undefined {
  const entry = entries.get(key);
  return entry && now >= entry.from && now < entry.until ? entry : undefined;
}

export function evictTables(entries: CacheEntries, tables: readonly string[]): void {
  for (const [key, entry] of entries) if (tables.some(table => entry.tables.has(table))) entries.delete(key);
}

/** Each practice's cached results, valid for exactly one revision of it. */
export class PracticeCache {
  private readonly practices = new LRUCache<string, {rev: number; entries: CacheEntries}>({
    max: MOST_PRACTICES,
    ttl: 5 * MINUTE,
    ttlAutopurge: true,
  });

  /** Shared with the other readers of that revision. */
  forRead(practiceId: string, rev: number): CacheEntries {
    const held = this.practices.get(practiceId);
    if (held?.rev === rev) return held.entries;
    const entries: CacheEntries = new Map();
    this.keep(practiceId, rev, entries);
    return entries;
  }

  /** A private copy for the write that makes `rev`, since it may still be rolled back. */
  forWrite(practiceId: string, rev: number): CacheEntries {
    const held = this.practices.get(practiceId);
    return new Map(held?.rev === rev - 1 ? held.entries : []);
  }

  keep(practiceId: string, rev: number, entries: CacheEntries): void {
    if ((this.practices.get(practiceId)?.rev ?? 0) < rev) this.practices.set(practiceId, {rev, entries});
  }

  clear(): void {
    this.practices.clear();
  }
}
