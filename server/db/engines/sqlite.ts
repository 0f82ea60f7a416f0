import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {setImmediate as letRequestsIn, setTimeout as sleep} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {Kysely, sql, SqliteDialect, type SqliteDatabase} from 'kysely';
import {LRUCache} from 'lru-cache';
import {Lanes} from '#server/core/lanes';
import {messageOf, SetupError} from '#server/core/setupError';
import {sqliteFileIn, type Engine, type Use} from '#server/db/database';
import {faultOf} from '#server/db/faults';
import {LongRead} from '#server/db/longRead';
import type {Db, Tables} from '#server/db/tables';
import {Checkpoints, LONGEST_LOG} from './checkpoints';
import {undoUnfinished, unfinishedWrites} from './journal';
import {SteppedWrites, type Connection} from './longWrites';
import {SharedCommits} from './sharedCommits';
import {checkInThread, QUICK_CHECK, refuseDamaged, refuseEmptyFile, refuseUnwritable} from './sqliteFile';
import {Turns} from './turns';

type Statement = ReturnType<SqliteDatabase['prepare']>;

const BUSY_TIMEOUT = 5000;
const LOOK_AGAIN = 50;
const PRAGMAS = [
  // A write changes a few bytes on each of some twenty pages, and most of its time goes on writing those out.
  'page_size = 2048',
  `wal_autocheckpoint = ${LONGEST_LOG}`,
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  // A savepoint keeps copies of pages, which must not reach a temporary file.
  'temp_store = MEMORY',
];

const READERS: Record<string, (stored: unknown) => unknown> = {
  boolean: stored => stored === 1,
  json: stored => JSON.parse(stored as string),
};

const bindable = (values: readonly unknown[]): unknown[] =>
  values.map(value => (typeof value === 'boolean' ? Number(value) : value));

/**
 * Gives booleans and JSON the way PostgreSQL does, by each column's declared type.
 * The driver's own row objects are hash tables, slower to make and to read than copies of one blank row.
 */
function rowMaker(columns: Sqlite.ColumnDefinition[]): (values: unknown[]) => object {
  const blank = Object.fromEntries(columns.map(({name}) => [name, null]));
  const fields = columns.map(({name, type}, place) => ({name, place, read: READERS[type?.toLowerCase() ?? '']}));
  return values => {
    const row: Record<string, unknown> = {...blank};
    for (const {name, place, read} of fields) {
      const value = values[place];
      row[name] = read && value !== null ? read(value) : value;
    }
    return row;
  };
}

function prepare(file: Sqlite.Database, text: string): Statement {
  const statement = file.prepare<unknown[], unknown[]>(text);
  const {reader} = statement;
  const toRow = rowMaker(reader ? statement.raw().columns() : []);
  return {
    reader,
    run: values => statement.run(bindable(values)),
    all: values => statement.all(bindable(values)).map(toRow),
    *iterate(values) {
      for (const row of statement.iterate(bindable(values))) yield toRow(row);
    },
  };
}

function withStatementCache(file: Sqlite.Database): {
  statements: LRUCache<string, Statement>;
  database: SqliteDatabase;
} {
  const statements = new LRUCache<string, Statement>({
    maxSize: 500_000,
    sizeCalculation: (_, text) => text.length + 200,
    memoMethod: text => prepare(file, text),
  });
  function prepareOnce(text: string): Statement {
    // A prepared statement knows the columns that its tables had.
    if (/^(alter|drop) table/.test(text)) statements.clear();
    return statements.memo(text);
  }
  return {statements, database: {prepare: prepareOnce, close: () => void file.close()}};
}

/** `before` and `after` run around each statement. */
function kyselyOn(database: SqliteDatabase, before?: () => Promise<void> | undefined, after?: () => void): Db {
  const dialect = new SqliteDialect({database});
  const driver = dialect.createDriver();
  const [acquire, release] = [driver.acquireConnection.bind(driver), driver.releaseConnection.bind(driver)];
  if (before) driver.acquireConnection = () => before()?.then(acquire) ?? acquire();
  if (after) driver.releaseConnection = connection => release(connection).then(after);
  return new Kysely<Tables>({dialect: Object.assign(dialect, {createDriver: () => driver})});
}

/** A connection of its own, which sees the rows as they are now until it is closed. */
function openSnapshot(dataDir: string): Sqlite.Database {
  const file = new Sqlite(sqliteFileIn(dataDir), {readonly: true, timeout: BUSY_TIMEOUT});
  // Many may be open at once, so each caches 500 kB of pages instead of 16 MB.
  file.exec('pragma temp_store = memory; pragma cache_size = -500; begin; select 1 from sqlite_master limit 1');
  return file;
}

function openForLongWrites(dataDir: string): Connection {
  const file = new Sqlite(sqliteFileIn(dataDir), {timeout: BUSY_TIMEOUT});
  for (const pragma of [...PRAGMAS, 'cache_size = -4000', 'wal_autocheckpoint = 0']) file.pragma(pragma);
  const {database} = withStatementCache(file);
  return {file, dbWith: before => kyselyOn(database, before)};
}

/** What a read queries. It may pause before any statement, and go on with a snapshot. */
class Reader {
  longRead?: LongRead;
  snapshot?: SqliteDatabase;
  readonly db: Db;

  constructor(main: SqliteDatabase) {
    const database: SqliteDatabase = {prepare: text => (this.snapshot ?? main).prepare(text), close: () => {}};
    this.db = kyselyOn(database, () => this.longRead?.pauseIfDue());
  }
}

/** The system frees a file lock when its process dies, however it dies. */
function claimFolder(dataDir: string, use: Use): Sqlite.Database {
  const lock = new Sqlite(join(dataDir, 'server.lock'), {timeout: 0});
  try {
    return lock.exec('pragma journal_mode = memory; begin exclusive');
  } catch {
    lock.close();
    const otherWays = use === 'server' ? ', or choose another DATA_DIR. To run several, use PostgreSQL' : '';
    throw new SetupError(`Another server is using ${dataDir}. Stop it first${otherWays}.`);
  }
}

/** A command beside a running server leaves that server's writes alone. */
function undoIfServerIsGone(dataDir: string, file: Sqlite.Database): void {
  if (unfinishedWrites(file).length === 0) return;
  let lock: Sqlite.Database | undefined;
  try {
    lock = claimFolder(dataDir, 'alone');
    undoUnfinished(file);
  } catch (error) {
    if (lock) throw error;
  } finally {
    lock?.close();
  }
}

export function openSqlite(dataDir: string, use: Use): Engine {
  let lock: Sqlite.Database | undefined;
  let file: Sqlite.Database;
  try {
    mkdirSync(dataDir, {recursive: true, mode: 0o700});
    lock = use === 'beside' ? undefined : claimFolder(dataDir, use);
    refuseEmptyFile(sqliteFileIn(dataDir));
    file = new Sqlite(sqliteFileIn(dataDir), {timeout: BUSY_TIMEOUT});
    for (const pragma of PRAGMAS) file.pragma(pragma);
    refuseDamaged(file.pragma(QUICK_CHECK, {simple: true}));
    if (lock) undoUnfinished(file);
    else undoIfServerIsGone(dataDir, file);
  } catch (error) {
    lock?.close();
    if (error instanceof SetupError || faultOf(error) === 'damaged') throw error;
    throw new SetupError(
      `Cannot open the database in ${dataDir} (${messageOf(error)}). Set DATA_DIR to a folder that this user may write.`,
    );
  }

  const {statements, database} = withStatementCache(file);
  const turns = new Turns();
  const checkpoints = new Checkpoints(file);
  const longReads = new Lanes();
  const db = kyselyOn(
    database,
    () => turns.take(),
    () => turns.end(),
  );
  // For whoever has the turn. `db.connection()` would make such an instance anew for every request.
  const holder = kyselyOn(database);
  let nextReader = new Reader(database);

  async function alone<T>(work: (db: Db) => Promise<T>): Promise<T> {
    await turns.take();
    try {
      return await work(holder);
    } finally {
      turns.end();
    }
  }

  const read: Engine['read'] = async (work, lane) => {
    await turns.take(lane);
    const reader = nextReader;
    let leaveLane: (() => void) | undefined;
    reader.longRead = new LongRead(async () => {
      if (!reader.snapshot) {
        reader.snapshot = withStatementCache(openSnapshot(dataDir)).database;
        nextReader = new Reader(database);
      }
      turns.end();
      // Long reads are large, so those of one lane do not grow side by side.
      leaveLane ??= await longReads.enter(lane ?? '');
      await turns.take(lane);
    });
    try {
      return await work(reader.db, reader.longRead);
    } finally {
      await reader.longRead.end()?.catch(() => {});
      reader.snapshot?.close();
      leaveLane?.();
      turns.end();
    }
  };

  const transaction = <T>(begin: string, work: (db: Db) => Promise<T>): Promise<T> =>
    alone(async connection => {
      statements.memo(begin).run([]);
      try {
        const result = await work(connection);
        statements.memo('commit').run([]);
        return result;
      } finally {
        // A full disk rolls back by itself, and a second rollback would hide that cause.
        if (file.inTransaction) statements.memo('rollback').run([]);
      }
    });

  const commits = new SharedCommits({
    // A deferred transaction would fail, not wait, if an operator's command wrote in between.
    transaction: work => transaction('begin immediate', work),
    async savepoint(work) {
      statements.memo('savepoint write').run([]);
      const [outcome] = await Promise.allSettled([work()]);
      if (outcome.status === 'rejected') {
        if (!file.inTransaction) throw outcome.reason;
        statements.memo('rollback to write').run([]);
      }
      statements.memo('release write').run([]);
      return outcome;
    },
  });

  const longWrites =
    use === 'server' ? new SteppedWrites(file, turns, checkpoints, () => openForLongWrites(dataDir)) : undefined;

  /** One that holds no part of an unfinished write. */
  async function wholeSnapshot(): Promise<SqliteDatabase> {
    for (;;) {
      await longWrites?.untilAllWhole();
      const snapshot = openSnapshot(dataDir);
      if (unfinishedWrites(snapshot).length === 0) return withStatementCache(snapshot).database;
      snapshot.close();
      await sleep(LOOK_AGAIN);
      if (!lock) await alone(async () => undoIfServerIsGone(dataDir, file));
    }
  }

  let intake: Promise<undefined> | undefined;
  // One connection in one process: whoever holds it is alone, and there is nobody to tell.
  return {
    db,
    locksRows: false,
    // Taking in all requests that have arrived before answering any saves a third of each one's time.
    read: (work, lane) => (intake ??= letRequestsIn().then(() => (intake = undefined))).then(() => read(work, lane)),
    async snapshot(work) {
      const snapshot = await wholeSnapshot();
      return work(kyselyOn(snapshot)).finally(() => snapshot.close());
    },
    async probe() {
      refuseUnwritable(sqliteFileIn(dataDir));
      await commits.write(db => db.deleteFrom('serverSettings').where('name', '=', '').execute());
    },
    check: () => checkInThread(sqliteFileIn(dataDir)),
    write: (work, practiceId) => commits.write(work, practiceId),
    longWrites,
    tableOwners: sql`select t.name, k."table" as owner from sqlite_master t
      left join pragma_foreign_key_list(t.name) k where t.type = 'table' order by t.rowid`,
    lock: async () => {},
    notify: async () => {},
    listen: async () => {},
    async flush() {
      await alone(async () => checkpoints.flush());
      return !checkpoints.isBehind;
    },
    async scrub() {
      await longWrites?.tidy();
      while (await alone(async () => checkpoints.truncate())) await sleep(LOOK_AGAIN);
    },
    async close() {
      await longWrites?.close();
      await commits.idle();
      await checkpoints.close();
      await alone(async () => {});
      database.close();
      lock?.close();
    },
  };
}
