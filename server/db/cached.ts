import {MINUTE} from '#common/domain/time';
import {validEntry} from './cache';
import {Reads} from './practiceQueries';
import {Scope} from './scope';

const MOST_ENTRIES = 500;
let loaders = 0;

/**
 * Gives what `load` would give, and calls it again only after one of its tables was written, one of its rows has
 * expired, or a new minute has begun. Days, opening times and slots all begin on a whole minute.
 */
export function cached<Args extends (string | number | undefined)[], Value>(
  load: (scope: Scope, ...args: Args) => Promise<Value>,
): (scope: Scope, ...args: Args) => Promise<Readonly<Value>> {
  const loader = String(loaders++);
  return async (scope, ...args) => {
    const {transaction, now} = scope;
    const key = args.length > 0 ? loader + JSON.stringify(args) : loader;
    let entry = validEntry(transaction.cache, key, now);
    if (!entry) {
      const from = now - (now % MINUTE);
      const reads = new Reads(from + MINUTE);
      const value = await load(new Scope(transaction, reads), ...args);
      entry = {value, tables: reads.tables, from, until: reads.validUntil};
      if (transaction.cache.size >= MOST_ENTRIES) transaction.cache.clear();
      transaction.cache.set(key, entry);
    }
    scope.reads.add(entry.tables, entry.until);
    return entry.value as Value;
  };
}
