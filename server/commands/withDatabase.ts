import {existsSync} from 'node:fs';
import type {Database, Use} from '../adapters/database/database';
import {openDatabase} from '../adapters/database/open';
import type {Config} from '../config';
import {createLog} from '../core/log';
import {SetupError} from '../core/setupError';

/** A mistyped DATA_DIR must not pass for an empty server. */
export function refuseMissingData({databaseUrl, dataDir}: Config): void {
  if (!databaseUrl && !existsSync(dataDir)) {
    throw new SetupError(`There is no data in ${dataDir}. Run this with the server's DATA_DIR or DATABASE_URL.`);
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
