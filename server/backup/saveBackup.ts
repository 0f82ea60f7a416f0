import {readMasterKey} from '#server/adapters/crypto/masterKey';
import {readServerKey} from '#server/adapters/crypto/serverKeys';
import {isNotFound} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {latestStep} from '#server/db/migrate';
import type {Db} from '#server/db/tables';
import {tracesOfTickets} from '#server/features/queue';
import type {StoredRow} from '#server/migrations/storedData';
import {writeArchive} from './archive';
import {lastingRows} from './contents';
import {Progress} from './progress';

async function* tracesOfToday({store}: Services, db: Db): AsyncGenerator<{table: string; rows: StoredRow[]}> {
  for (const {practiceId} of await db.selectFrom('tickets').select('practiceId').distinct().execute()) {
    const traces = await store.read(practiceId, tracesOfTickets).catch((error: unknown) => {
      if (isNotFound(error)) return {};
      throw error;
    });
    for (const [table, rows] of Object.entries(traces)) yield {table, rows: rows.map(row => ({...row, practiceId}))};
  }
}

/** Returns the number of rows. */
export async function saveBackup(
  services: Services,
  file: string,
  {withoutBookings = false, say = () => {}}: {withoutBookings?: boolean; say?: (line: string) => void} = {},
): Promise<number> {
  const {database, config, clock} = services;
  const master = readMasterKey(config.masterKeyFile);
  const progress = new Progress(say);
  const madeAt = clock();
  await database.snapshot(async db => {
    await readServerKey(db, master, config.masterKeyFile);
    await writeArchive(file, master, async add => {
      await add({madeAt, migration: latestStep(), withoutBookings});
      for (const parts of [lastingRows(db, database.catalog, madeAt, withoutBookings), tracesOfToday(services, db)]) {
        for await (const part of parts) {
          await add(part);
          progress.add(part.table, part.rows.length);
        }
      }
    });
  });
  return progress.rows;
}
