import type {Instant} from '#common/domain/time';
import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {readServerKey} from '#server/adapters/crypto/serverKeys';
import type {Database} from '#server/db/database';
import {latestStep} from '#server/db/migrate';
import {writeArchive} from './archive';
import {lastingRows} from './contents';
import {Progress} from './progress';

/** Returns the number of rows. */
export async function saveBackup(
  database: Database,
  masterKeyFile: string,
  file: string,
  madeAt: Instant,
  say: (line: string) => void,
): Promise<number> {
  const master = readMasterKey(masterKeyFile);
  const progress = new Progress(say);
  await database.snapshot(async db => {
    await readServerKey(db, master, masterKeyFile);
    await writeArchive(file, master, async add => {
      await add({madeAt, migration: latestStep()});
      for await (const part of lastingRows(db, database.catalog, madeAt)) {
        await add(part);
        progress.add(part.table, part.rows.length);
      }
    });
  });
  return progress.rows;
}
