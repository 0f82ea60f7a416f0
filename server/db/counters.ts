import type {Instant} from '#common/domain/time';
import type {ServerKeys} from '#server/adapters/crypto/serverKeys';
import {run} from './statements';
import type {Db, Row} from './tables';
import {unexpired} from './unexpired';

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

const idOf = (keys: ServerKeys, {key, window}: Allowance): string => keys.hash('counters', `${window} ${key}`);

/** Whether the next use would be one too many. */
export async function isUsedUp(db: Db, keys: ServerKeys, now: Instant, allowance: Allowance): Promise<boolean> {
  const counter = db.selectFrom('counters').select('count').where('id', '=', idOf(keys, allowance));
  const {count = 0} = (await counter.where(unexpired(now)).executeTakeFirst()) ?? {};
  return count >= allowance.most;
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
  const wanted = allowances.map(one => ({id: idOf(keys, one), most: one.most, expiresAt: now + one.window}));
  const counted = await raise(db, now, wanted);
  const usedUp = counted.filter(({id, count}) => wanted.some(one => one.id === id && count > one.most));
  return usedUp.length > 0 ? Math.max(...usedUp.map(({expiresAt}) => expiresAt)) : undefined;
}
