import type {Services} from '#server/core/services';
import {forgetAnswersAbout} from '#server/db/idempotency';
import type {Scope} from '#server/db/scope';
import type {AnyDeviceTable} from './descriptions';

async function eraseInPractice(scope: Scope, tables: AnyDeviceTable[], deviceRef: string): Promise<void> {
  // Staff's stored answers quote these records. Listeners may delete them, so this comes first.
  for (const table of tables) {
    const ids = (await scope.rowsWhere(table, 'deviceRef', deviceRef)).flatMap(row => row.id ?? []);
    await forgetAnswersAbout(scope, ids);
  }
  await scope.emit({type: 'device_erasing', deviceRef});
  for (const table of tables) await scope.delete(table).where('deviceRef', '=', deviceRef).execute();
}

/** One practice after another, suspended ones too. If it breaks off, asking again finishes it. */
export async function eraseDevice({database, store}: Services, deviceRef: string): Promise<void> {
  const {db, catalog} = database;
  const tables = [...catalog.ofDevice] as AnyDeviceTable[];
  const ofPractice = tables.filter(table => catalog.ofPractice.has(table));
  const practiceIds = new Set<string>();
  for (const table of ofPractice) {
    const rows = db.selectFrom(table).select('practiceId').distinct().where('deviceRef', '=', deviceRef);
    for (const {practiceId} of await rows.execute()) practiceIds.add(practiceId);
  }
  for (const id of practiceIds) await store.write(id, scope => eraseInPractice(scope, ofPractice, deviceRef));
  for (const table of tables) {
    if (!ofPractice.includes(table)) await db.deleteFrom(table).where('deviceRef', '=', deviceRef).execute();
  }
}
