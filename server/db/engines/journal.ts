// A long write commits many times. Triggers note how to take back each row that it changes, so that it is still
// whole or not at all: its last commit strikes it from the list of unfinished writes.
import Sqlite from 'better-sqlite3';
import {isBookkeeping, JOURNAL} from '#server/db/migrate';

const UNFINISHED = `${JOURNAL}_writes`;
const TABLES = `
  create table if not exists ${UNFINISHED} (id integer primary key autoincrement);
  create table if not exists ${JOURNAL} (place integer primary key, write integer not null, undo text not null);
  create index if not exists ${JOURNAL}_write on ${JOURNAL} (write)`;
const ENTRIES_AT_ONCE = {undone: 100, cleared: 500};

const column = <Value>(file: Sqlite.Database, query: string, ...values: unknown[]): Value[] =>
  file
    .prepare<unknown[], Value>(query)
    .pluck()
    .all(...values);

/** For each kind of change, an SQL expression that yields the statement which takes it back. */
function undoExpressions(file: Sqlite.Database, table: string): Record<'insert' | 'update' | 'delete', string> {
  const names = column<string>(file, `select '"' || name || '"' from pragma_table_info(?)`, table);
  const keys = column<string>(file, `select '"' || name || '"' from pragma_table_info(?) where pk > 0`, table);
  const thisRow = `' where ' || ${keys.map(key => `'${key} = ' || quote(new.${key})`).join(` || ' and ' || `)}`;
  // A row of no practice may be changed again between two steps, and that change stands.
  const former = names.map(
    name => `iif(old.${name} is new.${name}, null,
      '${name} = iif(${name} is ' || quote(new.${name}) || ', ' || quote(old.${name}) || ', ${name})')`,
  );
  const values = names.map(name => `quote(old.${name})`);
  return {
    insert: `'delete from "${table}"' || ${thisRow}`,
    update: `'update "${table}" set ' || concat_ws(', ', '${keys[0]} = ${keys[0]}', ${former.join()}) || ${thisRow}`,
    delete: `'insert into "${table}" (${names.join()}) values (' || concat_ws(',', ${values.join()}) || ')'`,
  };
}

/** Notes the changes that are made on one connection. No other connection pays for the triggers. */
export class JournalWriter {
  /** The write that has the connection. */
  write = 0;

  constructor(private readonly file: Sqlite.Database) {
    file.exec(`begin immediate; ${TABLES}; commit`);
    file.function('current_write', () => this.write);
  }

  tables(): string[] {
    const all = column<string>(this.file, "select name from sqlite_master where type = 'table'");
    return all.filter(table => !isBookkeeping(table) && !table.startsWith('sqlite_'));
  }

  watch(table: string): void {
    for (const [change, undo] of Object.entries(undoExpressions(this.file, table))) {
      this.file.exec(`create temp trigger "undo ${change} ${table}" after ${change} on "${table}"
        begin insert into ${JOURNAL} (write, undo) values (current_write(), ${undo}); end`);
    }
  }

  /** In its first transaction. */
  begin(): number {
    return Number(this.file.prepare(`insert into ${UNFINISHED} default values`).run().lastInsertRowid);
  }

  /** In its last transaction. */
  finish(): void {
    this.file.prepare(`delete from ${UNFINISHED} where id = ?`).run(this.write);
  }
}

const hasJournal = (file: Sqlite.Database): boolean =>
  column(file, 'select 1 from sqlite_master where name = ?', JOURNAL).length > 0;

export const unfinishedWrites = (file: Sqlite.Database): number[] =>
  hasJournal(file) ? column(file, `select id from ${UNFINISHED} order by id desc`) : [];

/** Takes back a write's latest changes, on a connection without the triggers. True once none is left. */
export const undoSome = (file: Sqlite.Database, write: number): boolean =>
  file
    .transaction(() => {
      const latest = `select place from ${JOURNAL} where write = ? order by place desc limit ${ENTRIES_AT_ONCE.undone}`;
      const undos = column<string>(
        file,
        `select undo from ${JOURNAL} where place in (${latest}) order by place desc`,
        write,
      );
      for (const undo of undos) {
        try {
          file.exec(undo);
        } catch (error) {
          // The row's owner, such as an account, has gone since, and would have taken it along.
          if (!(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_CONSTRAINT'))) throw error;
        }
      }
      file.prepare(`delete from ${JOURNAL} where place in (${latest})`).run(write);
      if (undos.length === 0) file.prepare(`delete from ${UNFINISHED} where id = ?`).run(write);
      return undos.length === 0;
    })
    .immediate();

/** Deletes entries of finished writes, which hold copies of deleted rows. True once none is left. */
export function clearSome(file: Sqlite.Database): boolean {
  if (!hasJournal(file)) return true;
  const unfinished = new Set(unfinishedWrites(file));
  const next = (after: number): number | undefined =>
    column<number>(file, `select write from ${JOURNAL} where write > ? order by write limit 1`, after)[0];
  let write = next(0);
  while (write !== undefined && unfinished.has(write)) write = next(write);
  if (write === undefined) return true;
  const some = `select place from ${JOURNAL} where write = ? limit ${ENTRIES_AT_ONCE.cleared}`;
  file.prepare(`delete from ${JOURNAL} where place in (${some})`).run(write);
  return false;
}

/** After a crash, and before anything else reads or migrates. */
export function undoUnfinished(file: Sqlite.Database): void {
  for (const write of unfinishedWrites(file)) while (!undoSome(file, write));
}
