import type {Instant} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import type {Events} from '#server/core/events';
import {SetupError} from '#server/core/setupError';
import type {Database} from '#server/db/database';
import {migrate} from '#server/db/migrate';
import {readCatalog, tablesOwnersFirst} from '#server/db/open';
import {saveState} from '#server/db/serverState';
import {STEPS} from '#server/migrations';
import {readArchive} from './archive';
import {insertRows} from './contents';
import {Progress} from './progress';

/** Builds the tables as they were when the backup was made, fills them, and migrates: all or nothing. */
export async function restoreBackup(
  database: Database,
  masterKeyFile: string,
  file: string,
  now: Instant,
  say: (line: string) => void,
): Promise<{rows: number} & Events['restored']> {
  const master = readMasterKey(masterKeyFile);
  const progress = new Progress(say);
  const restored = {madeAt: now, hasBookings: true};
  await database.write(async db => {
    if (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst()) {
      throw new SetupError('This database is in use. Restore into an empty DATA_DIR or an empty PostgreSQL database.');
    }
    let {catalog} = database;
    for await (const part of readArchive(file, master)) {
      if ('rows' in part) {
        await insertRows(db, catalog, part.table, part.rows);
        progress.add(part.table, part.rows.length);
        continue;
      }
      if (!(part.migration in STEPS))
        throw new SetupError(`${file} was made by a newer release. Install that release to restore it.`);
      Object.assign(restored, {madeAt: part.madeAt, hasBookings: !part.withoutBookings});
      for (const name of (await tablesOwnersFirst(database, db)).reverse()) await db.schema.dropTable(name).execute();
      await migrate(database, db, masterKeyFile, now, part.migration);
      catalog = await readCatalog(database, db);
    }
    await migrate(database, db, masterKeyFile, now);
    const untold = (await db.selectFrom('practices').select('id').execute()).map(({id}) => id);
    await saveState(db, 'restore', {...restored, untold});
    await saveState(db, 'lastRestore', {at: now});
    const age = Math.max(1, now - restored.madeAt);
    // Clients hold revisions from after the backup. No practice writes once a millisecond, so this is above them all.
    await db
      .updateTable('practices')
      .set(eb => ({rev: eb('rev', '+', age)}))
      .execute();
  });
  return {...restored, rows: progress.rows};
}
