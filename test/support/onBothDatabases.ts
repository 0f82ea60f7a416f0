import {expect, inject, onTestFinished} from 'vitest';
import {createDatabase, dropDatabase} from './postgres';
import {startTestServer, type TestServer, type TestServerOptions} from './server';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

/** Every server test runs twice: once with this false, once true. */
export const onPostgres = inject('postgresUrl') !== undefined;

export const newDatabaseUrl = async () => (onPostgres ? createDatabase(inject('postgresUrl')) : undefined);

/** Dropped after the test: kept to the end of a run, the databases take gigabytes. */
async function databaseOfThisTest() {
  const url = await newDatabaseUrl();
  if (url) onTestFinished(async () => void (await dropDatabase(inject('postgresUrl'), url)));
  return url;
}

/** A server for this test alone. An error in its log fails the test, unless `logsErrors` expects one. */
export async function testServer({logsErrors = false, ...options}: TestServerOptions & {logsErrors?: boolean} = {}) {
  const DATABASE_URL = options.env?.DATABASE_URL ?? (await databaseOfThisTest());
  const server = await startTestServer({...options, env: {DATABASE_URL, ...options.env}});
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
