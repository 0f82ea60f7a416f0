import {LRUCache} from 'lru-cache';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {DAY, MINUTE, type Instant} from '#common/domain/time';
import {isLoopback} from '#server/config';
import type {AnyRequest} from '#server/core/feature';
import {perServer} from '#server/core/perServer';
import {found, Refusal, tooManyUntil} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {countUse} from '#server/db/counters';
import {hasStaffAt} from '#server/features/identity';

const MISSES = {most: 100, window: 10 * MINUTE};

const visitorsOf = perServer(() => ({
  blockedUntil: new LRUCache<string, Instant>({max: 10_000}),
  /** The codes that each address has used. They keep working while it is blocked, as others may share its Wi-Fi. */
  known: new LRUCache<string, Instant>({max: 50_000}),
}));

export function forgetOldVisitors(services: Services): void {
  const {known} = visitorsOf(services);
  const now = services.clock();
  for (const [visitor, seenAt] of [...known.entries()]) if (seenAt <= now - DAY) known.delete(visitor);
}

/** Finds the practice of `:code`. An address that keeps missing may only use the codes that it knew, and its own practice's. */
export async function practiceOfCode({
  services,
  address,
  params,
}: Pick<AnyRequest, 'services' | 'address' | 'params'>): Promise<string> {
  const {store, owners, keys, clock} = services;
  const code = found(readPracticeCode(params.code ?? ''));
  if (isLoopback(address)) return owners.ofCode(code);

  const {blockedUntil, known} = visitorsOf(services);
  const until = blockedUntil.get(address) ?? 0;
  if (until > clock() && !known.has(`${address} ${code}`)) {
    const practiceId = await owners.ofCode(code).catch(() => undefined);
    if (practiceId && (await hasStaffAt(services.database.db, services, address, practiceId))) return practiceId;
    throw tooManyUntil(until, clock());
  }
  try {
    const practiceId = await owners.ofCode(code);
    known.set(`${address} ${code}`, clock());
    return practiceId;
  } catch (error) {
    if (error instanceof Refusal) {
      const allowance = {key: `misses ${address}`, ...MISSES};
      blockedUntil.set(address, await store.transaction(({db, now}) => countUse(db, keys, now, [allowance])));
    }
    throw error;
  }
}
