import type {Instant} from '#common/domain/time';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import {run} from './statements';
import type {Db, Row} from './tables';

declare module './tables' {
  interface Tables {
    counters: {id: string; count: number; expiresAt: Instant};
  }
}

export interface Allowance {
  /** What is counted, and for whom. Only a keyed hash of it is stored. */
  key: string;
  most: number;
  window: number;
}

const raise = (db: Db, now: Instant, firsts: {id: string; expiresAt: Instant}[]): Promise<Row<'counters'>[]> =>
  run(
    db,
    `insert into "counters" ("id", "expiresAt", "count") values ${firsts.map(() => '(?, ?, 1)').join(', ')}
      on conflict ("id") do update set
        "count" = case when "counters"."expiresAt" <= ? then 1 else "counters"."count" + 1 end,
        "expiresAt" = case when "counters"."expiresAt" <= ? then excluded."expiresAt" else "counters"."expiresAt" end
      returning *`,
    [...firsts.flatMap(({id, expiresAt}) => [id, expiresAt]), now, now],
  );

/**
 * Counts one use of each allowance, and tells until when one of them is used up.
 * It runs in the write's own transaction: so all processes share the count, and it costs no second commit.
 */
export async function countUse(
  db: Db,
  keys: ServerKeys,
  now: Instant,
  allowances: Allowance[],
): Promise<Instant | undefined> {
  if (allowances.length === 0) return undefined;
  const wanted = allowances.map(({key, most, window}) => ({
    id: keys.hash('counters', `${window} ${key}`),
    most,
    expiresAt: now + window,
  }));
  const counted = await raise(db, now, wanted);
  const usedUp = counted.filter(({id, count}) => wanted.some(one => one.id === id && count > one.most));
  return usedUp.length > 0 ? Math.max(...usedUp.map(({expiresAt}) => expiresAt)) : undefined;
}
