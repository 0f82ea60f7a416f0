import {existsSync} from 'node:fs';
import {hasServerKey} from '../adapters/crypto/serverKeys';
import {sqliteFileIn, type Database, type Use} from '../adapters/database/database';
import {openDatabase} from '../adapters/database/open';
import type {Config} from '../config';
import {createLog} from '../core/log';
import {SetupError} from '../core/setupError';

export const hasNoData = ({databaseUrl, dataDir}: Config): boolean =>
  !databaseUrl && !existsSync(sqliteFileIn(dataDir));

export async function withDatabase<T>(config: Config, use: Use, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase(config, createLog(config.logLevel), use);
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
