import {readFileSync} from 'node:fs';
import {expect, inject, onTestFinished} from 'vitest';
import {withDatabase} from '#server/commands/withDatabase';
import {readConfig} from '#server/config';
import {sqliteFileIn} from '#server/db/database';
import {createDatabase, dropDatabase} from './postgres';
import {scratchFolder} from './scratchFolder';
import {startTestServer, type TestServer, type TestServerOptions} from './server';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** Every server test runs twice: once with this false, once true. */
export const onPostgres = inject('postgresUrl') !== undefined;

export const newDatabaseUrl = async () => (onPostgres ? createDatabase(inject('postgresUrl')) : undefined);

/** Migrating takes longer than most tests, so each starts from a copy of an empty database that is up to date. */
async function migrated() {
  const [DATA_DIR, url] = [scratchFolder(), await newDatabaseUrl()];
  await withDatabase(readConfig({DATA_DIR, DATABASE_URL: url}), 'alone', async () => {});
  return {url, sqliteFile: url ? undefined : readFileSync(sqliteFileIn(DATA_DIR))};
}
let template: ReturnType<typeof migrated> | undefined;
export const templateDatabase = () => (template ??= migrated());

/** Dropped after the test: kept to the end of a run, the databases take gigabytes. */
async function databaseOfThisTest(templateUrl?: string) {
  const url = templateUrl && (await createDatabase(inject('postgresUrl'), templateUrl));
  if (url) onTestFinished(async () => void (await dropDatabase(inject('postgresUrl'), url)));
  return url;
}

/** A server for this test alone. An error in its log fails the test, unless `logsErrors` expects one. */
export async function testServer({logsErrors = false, ...options}: TestServerOptions & {logsErrors?: boolean} = {}) {
  const {url, sqliteFile} = await templateDatabase();
  const DATABASE_URL = options.env?.DATABASE_URL ?? (await databaseOfThisTest(url));
  const server = await startTestServer({sqliteFile, ...options, env: {DATABASE_URL, ...options.env}});
  onTestFinished(async () => {
    await server.close();
    if (!logsErrors) expect(server.errors()).toEqual([]);
  });
  return server;
}

/** On PostgreSQL a second server on the same database, sharing nothing in memory. SQLite has only the one. */
export async function secondServer(first: TestServer) {
  return onPostgres ? testServer({clock: first.clock, env: first.env}) : first;
}
