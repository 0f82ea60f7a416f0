import Sqlite from 'better-sqlite3';
import pg from 'pg';
import {expect, onTestFinished, test, vi} from 'vitest';
import {DAY} from '#common/domain/time';
import {onPostgres, testServer} from '#test/support/onBothDatabases';
import type {TestServer} from '#test/support/server';
import {busyPractice, stoppedClock} from './trust/busyPractice';
import {ROUTES, SAMPLE_ENV, samplesOf, send} from './trust/samples';
import {bookmark} from './trust/tables';

/** The outbox and pairings hold rows for moments only. One job a minute looks at each queue's last day. */
const mayScan = ({table, text}) =>
  ['outbox', 'pairings'].includes(table) || (table === 'queues' && text.includes('"latest"'));

/** Gives the queries so far, each with the values that it last had. SQLite plans without values. */
function recordQueries() {
  const spy = onPostgres ? vi.spyOn(pg.Client.prototype, 'query') : vi.spyOn(Sqlite.prototype, 'prepare');
  onTestFinished(() => spy.mockRestore());
  return () => {
    const all = spy.mock.calls.map(([query]) => [query.text ?? query, query.values] as const);
    // A migration does go through whole tables, once.
    const migrated = all.findLastIndex(([text]) => text.includes('kysely_migration'));
    return [...new Map(all.slice(migrated))].filter(([text]) =>
      /^(select|update|delete) .* where .*(\?|\$\d)/.test(text),
    );
  };
}

function planOnSqlite({env}: TestServer, text: string): string[] {
  const file = new Sqlite(`${env.DATA_DIR}/waiting-room.sqlite`, {readonly: true});
  const steps = file.prepare(`explain query plan ${text}`).all(text.match(/\?/g).map(() => null));
  file.close();
  return steps.map(({detail}) => detail);
}

/** Every unexpired row is nearly every row. */
const scansOnSqlite = (server: TestServer, queries) =>
  queries.flatMap(([text]) =>
    planOnSqlite(server, text)
      .filter(step => /^SCAN |\(expiresAt>\?\)/.test(step))
      .map(step => ({table: step.split(' ')[1], text})),
  );

/** On tables this small PostgreSQL prefers a scan, so it is told to take an index wherever there is one. */
async function scansOnPostgres({env}: TestServer, queries) {
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  await client.query('set enable_seqscan = off');
  const scansIn = node => [
    ...(/Scan$/.test(node['Node Type']) && node['Relation Name'] && !(node['Index Cond'] ?? node['Recheck Cond'])
      ? [node['Relation Name']]
      : []),
    ...(node.Plans ?? []).flatMap(scansIn),
  ];
  const scans = [];
  for (const [text, values] of queries) {
    const {rows} = await client.query(`explain (format json) ${text}`, values);
    scans.push(...scansIn(rows[0]['QUERY PLAN'][0].Plan).map(table => ({table, text})));
  }
  await client.end();
  return scans;
}

test('no route and no job reads a whole table', {timeout: 300_000}, async () => {
  const recorded = recordQueries();
  const server = await testServer({clock: stoppedClock(), env: SAMPLE_ENV});
  const practice = await busyPractice(server);
  const goBack = await bookmark(server);
  for (const route of ROUTES) {
    for (const sample of route.who.flatMap(who => samplesOf(route, who, practice))) {
      await send(sample.as ?? server.nobody, route, sample);
      if (route.method !== 'GET') await goBack();
    }
  }
  server.clock.advance(2 * DAY);
  await server.catchUp();

  const queries = recorded().filter(([text]) => !/sqlite_master|pragma_|pg_catalog|kysely_/.test(text));
  const scans = await (onPostgres ? scansOnPostgres : scansOnSqlite)(server, queries);
  const ofOneQueue = queries.filter(([text]) => /from "slots" .*"start" >= .*"queueId" = /.test(text));
  if (!onPostgres)
    expect([...new Set(ofOneQueue.map(([text]) => planOnSqlite(server, text)[0].match(/INDEX (\w+)/)[1]))]).toEqual([
      'slots_queueId_practiceId_start',
    ]);
  const [freeSlots] = queries.find(([text]) => text.includes(`"state" = 'free'`));
  if (!onPostgres) expect(planOnSqlite(server, freeSlots)[0]).toContain('COVERING INDEX slots_free');
  // Without statistics SQLite may rate the practice's index higher, and go through all its rows to find a few.
  const byId = queries.filter(([text]) => !onPostgres && /where [^(]*"id" (in \(|= \?)/.test(text));
  expect(byId.map(([text]) => text).filter(text => !/autoindex/.test(planOnSqlite(server, text)[0]))).toEqual([]);
  // PostgreSQL takes the expiry index only beside many practices, so here it is enough that a query lets it.
  const mayWalkUnexpired = (text: string) => /"expiresAt" > /.test(text) && !/"expiresAt" <= /.test(text);
  expect(queries.map(([text]) => text).filter(mayWalkUnexpired)).toEqual([]);
  expect(queries.length).toBeGreaterThan(150);
  expect(scans.filter(scan => !mayScan(scan)).map(({table, text}) => `${table}: ${text}`)).toEqual([]);
});
