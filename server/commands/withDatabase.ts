import {existsSync} from 'node:fs';
import {sqliteFileIn, type Database, type Use} from '../adapters/database/database';
import {openDatabase} from '../adapters/database/open';
import type {Config} from '../config';
import {createLog} from '../core/log';
import {SetupError} from '../core/setupError';

export const hasNoData = ({databaseUrl, dataDir}: Config): boolean =>
  !databaseUrl && !existsSync(sqliteFileIn(dataDir));

/** A mistyped DATA_DIR must not pass for an empty server, nor be given a database. */
export function refuseMissingData(config: Config): void {
  if (hasNoData(config)) {
    throw new SetupError(`There is no data in ${config.dataDir}. Run this with the server's DATA_DIR or DATABASE_URL.`);
  }
}

export async function withDatabase<T>(config: Config, use: Use, work: (database: Database) => Promise<T>): Promise<T> {
  const database = await openDatabase(config, createLog(config.logLevel), use);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
