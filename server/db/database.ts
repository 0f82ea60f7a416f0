import {join} from 'node:path';
import type {RawBuilder} from 'kysely';
import type {Fault} from './faults';
import type {LongRead} from './longRead';
import type {Db, Tables} from './tables';

export interface Change {
  practiceId: string;
  rev: number;
  tables: string[];
}

/** A SQLite folder has one `server`. An operator's command runs `beside` the servers, or needs to be `alone`. */
export type Use = 'server' | 'beside' | 'alone';

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'waiting-room.sqlite');

export interface LongWrite {
  /** The ids of its outbox rows begin with this. */
  mark: string;
  /** Commits and lets others in once the present step has had its time. Every statement calls it by itself. */
  pauseIfDue(): Promise<void> | undefined;
}

/** Writes that pause between their statements, and are still stored whole or not at all. */
export interface LongWrites {
  run<T>(practiceId: string, work: (db: Db, longWrite: LongWrite) => Promise<T>): Promise<T>;
  /** While a write is partly done, nobody may read or write its practice. Fails if it cannot be taken back. */
  untilWhole(practiceId: string): Promise<unknown> | undefined;
  /** The marks of the writes that are partly done. */
  marks(): string[];
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  /** For single statements outside any transaction. */
  db: Db;
  /** PostgreSQL's schema; SQLite has none. */
  schema?: string;
  /** SQLite has one writer, and no locks on rows. */
  locksRows: boolean;
  /** Every table in the order of creation, once for each table that it has a foreign key to. */
  tableOwners: RawBuilder<{name: string; owner: string | null}>;
  /** On SQLite the lanes take turns, and a read that grows long pauses between its statements by itself. */
  read<T>(work: (db: Db, longRead?: LongRead) => Promise<T>, lane?: string): Promise<T>;
  /** A long read, which also stays consistent beside a server in another process. */
  snapshot<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** On SQLite the practices take turns. */
  write<T>(work: (db: Db) => Promise<T>, practiceId?: string): Promise<T>;
  /** Only in a server on SQLite, whose one writer serves every practice. */
  longWrites?: LongWrites;
  /** Inside a write: keeps out every other write that names the same lock, until this one ends. */
  lock(db: Db, name: string): Promise<void>;
  /** Inside a write: tells the other processes, once it commits. */
  notify(db: Db, change: Change): Promise<void>;
  listen(onChange: (change: Change) => void, onMissed: () => void): Promise<void>;
  /**
   * Moves the log into the main file now. SQLite does so by itself only in steps large enough to hold requests up.
   * False while a backup or a long read keeps much of it from being moved.
   */
  flush(): Promise<boolean>;
  /** Removes what deleted rows left behind in the files. */
  scrub(): Promise<void>;
  /** Throws if a write would fail. It changes nothing. */
  probe(): Promise<void>;
  /** Throws if the files are damaged. It reads them whole, without holding up requests. */
  check(): Promise<void>;
  close(): Promise<void>;
}

export type TableName = keyof Tables;

/** Read from the database itself, so that a new table cannot be forgotten. */
export interface Catalog {
  /** Owners first. */
  all: TableName[];
  /** Each table's columns, with their types in lower case. */
  columns: Record<string, Record<string, string>>;
  expiring: ReadonlySet<TableName>;
  /** Every row belongs to a practice. */
  ofPractice: ReadonlySet<TableName>;
  ofDevice: ReadonlySet<TableName>;
}

export interface Database extends Engine {
  catalog: Catalog;
  /** What is wrong with it now. */
  fault(): Promise<Fault | undefined>;
}
