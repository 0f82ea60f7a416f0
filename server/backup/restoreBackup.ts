import type {Instant} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {SetupError} from '#server/core/setupError';
import type {Database} from '#server/db/database';
import {migrate} from '#server/db/migrate';
import {readCatalog, tablesOwnersFirst} from '#server/db/open';
import {STEPS} from '#server/migrations';
import {readArchive} from './archive';
import {insertRows} from './contents';
import {Progress} from './progress';

/** Builds the tables as they were when the backup was made, fills them, and migrates: all or nothing. Returns the number of rows. */
export async function restoreBackup(
  database: Database,
  masterKeyFile: string,
  file: string,
  now: Instant,
  say: (line: string) => void,
): Promise<number> {
  const master = readMasterKey(masterKeyFile);
  const progress = new Progress(say);
  await database.write(async db => {
    if (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst()) {
      throw new SetupError('This database is in use. Restore into an empty DATA_DIR or an empty PostgreSQL database.');
    }
    let {catalog} = database;
    let age = 0;
    for await (const part of readArchive(file, master)) {
      if ('rows' in part) {
        await insertRows(db, catalog, part.table, part.rows);
        progress.add(part.table, part.rows.length);
        continue;
      }
      if (!(part.migration in STEPS))
        throw new SetupError(`${file} was made by a newer release. Install that release to restore it.`);
      age = Math.max(1, now - part.madeAt);
      for (const name of (await tablesOwnersFirst(database, db)).reverse()) await db.schema.dropTable(name).execute();
      await migrate(database, db, masterKeyFile, now, part.migration);
      catalog = await readCatalog(database, db);
    }
    await migrate(database, db, masterKeyFile, now);
    // Clients hold revisions from after the backup. No practice writes once a millisecond, so this is above them all.
    await db
      .updateTable('practices')
      .set(eb => ({rev: eb('rev', '+', age)}))
      .execute();
  });
  return progress.rows;
}
