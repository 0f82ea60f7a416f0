import type {Services} from '#server/core/services';
import type {Db} from './tables';
import {unexpired} from './unexpired';

/** Stands for any table of patients' records, since the real name is only known at run time. */
type AnyRecords = 'cards';

/** Those of these devices of which no practice holds anything. */
export async function withoutRecords({database, clock}: Services, db: Db, deviceRefs: string[]): Promise<string[]> {
  const {ofDevice, ofPractice, expiring} = database.catalog;
  const left = new Set(deviceRefs);
  for (const table of [...ofDevice].filter(name => ofPractice.has(name)) as AnyRecords[]) {
    if (left.size === 0) break;
    const all = db.selectFrom(table).select('deviceRef').distinct();
    // An expired request counts until it is swept, because the sweep pushes that it went unanswered.
    const records = expiring.has(table) && String(table) !== 'requests' ? all.where(unexpired(clock())) : all;
    for (const {deviceRef} of await records.where('deviceRef', 'in', [...left]).execute()) left.delete(deviceRef ?? '');
  }
  return [...left];
}
