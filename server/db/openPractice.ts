import {LRUCache} from 'lru-cache';
import {MINUTE} from '#common/domain/time';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import {found} from '#server/core/refusal';
import type {CacheEntries} from './cache';
import type {Db, PracticeRow} from './tables';

/** The practice's own row, cached like any other result. Only its revision changes with every write. */
export async function loadPractice(db: Db, id: string, rev: number, cache: CacheEntries): Promise<PracticeRow> {
  if (!cache.has('practice')) {
    const value = found(await db.selectFrom('practices').selectAll().where('id', '=', id).executeTakeFirst());
    cache.set('practice', {value, tables: new Set(['practices']), from: 0, until: Infinity});
  }
  return {...(cache.get('practice')?.value as PracticeRow), rev};
}

/** Unwraps a practice's key, and keeps it only for minutes, so that a deleted practice's key leaves memory too. */
export function practiceKeys(keys: ServerKeys): (practice: PracticeRow) => Buffer {
  const unwrapped = new LRUCache<string, Buffer, PracticeRow>({
    max: 5000,
    ttl: 5 * MINUTE,
    ttlAutopurge: true,
    memoMethod: (_id, _old, {context}) => keys.unwrapPracticeKey(context),
  });
  return practice => unwrapped.memo(practice.id, {context: practice});
}
