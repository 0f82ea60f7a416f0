import {existsSync} from 'node:fs';
import {hasServerKey} from '#server/adapters/crypto/serverKeys';
import type {Config} from '#server/config';
import {systemClock} from '#server/core/clock';
import {createLog} from '#server/core/log';
import {SetupError} from '#server/core/setupError';
import {sqliteFileIn, type Database, type Use} from '#server/db/database';
import {openDatabase} from '#server/db/open';

export const hasNoData = ({databaseUrl, dataDir}: Config): boolean =>
  !databaseUrl && !existsSync(sqliteFileIn(dataDir));

export async function withDatabase<T>(config: Config, use: Use, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase(config, createLog(config.logLevel), use, systemClock());
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** A mistyped DATA_DIR must not pass for an empty server, nor be given a database. */
export async function refuseMissingData(config: Config): Promise<void> {
  if (!hasNoData(config) && (await withDatabase(config, 'beside', ({db}) => hasServerKey(db)))) return;
  const place = config.databaseUrl ? 'this PostgreSQL database' : config.dataDir;
  throw new SetupError(
    `There is no data in ${place}. Run this with the DATA_DIR or DATABASE_URL of a server that has started.`,
  );
}
