import {existsSync} from 'node:fs';
import {readMasterKey} from '../adapters/crypto/masterKey';
import {readArchive} from '../backup/archive';
import {insertRows} from '../backup/contents';
import {Progress} from '../backup/progress';
import {saveBackup} from '../backup/saveBackup';
import {readConfig} from '../config';
import {systemClock} from '../core/clock';
import {SetupError} from '../core/setupError';
import {migrations} from '../migrations';
import {say} from './say';
import {refuseMissingData, withDatabase} from './withDatabase';

export async function backUp(file: string): Promise<void> {
  const config = readConfig(process.env);
  await refuseMissingData(config);
  if (existsSync(file)) throw new SetupError(`${file} exists already. Choose another name.`);
  const rows = await withDatabase(config, 'beside', database =>
    saveBackup(database, config.masterKeyFile, file, systemClock(), say),
  );
  say(`Saved ${rows} rows in ${file}. It opens only with ${config.masterKeyFile}: keep a copy of that, apart.`);
}

export async function restore(file: string): Promise<void> {
  const config = readConfig(process.env);
  const master = readMasterKey(config.masterKeyFile);
  const progress = new Progress(say);
  await withDatabase(config, 'alone', database =>
    database.write(async db => {
      if (await db.selectFrom('accounts').select('id').limit(1).executeTakeFirst()) {
        throw new SetupError(
          'This database is in use. Restore into an empty DATA_DIR or an empty PostgreSQL database.',
        );
      }
      await db.deleteFrom('serverSettings').execute();
      let age = 0;
      for await (const part of readArchive(file, master)) {
        if ('rows' in part) {
          await insertRows(db, database.catalog, part.table, part.rows);
          progress.add(part.table, part.rows.length);
        } else if (part.migration in migrations) age = Math.max(1, systemClock() - part.madeAt);
        else throw new SetupError(`${file} was made by a newer release. Install that release to restore it.`);
      }
      // Clients hold revisions from after the backup. No practice writes once a millisecond, so this is above them all.
      await db
        .updateTable('practices')
        .set(eb => ({rev: eb('rev', '+', age)}))
        .execute();
    }),
  );
  say(`Restored ${progress.rows} rows. Start the server; staff sign in again.`);
}
