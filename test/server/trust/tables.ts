import {openField} from '#server/adapters/crypto/seal';
import type {TestServer} from '#test/support/server';

export type Rows = Record<string, Record<string, unknown>[]>;

/** Every row of every table that the database has. */
export function allRows({services: {database}}: TestServer): Promise<Rows> {
  return database.read(async db => {
    const rows = {};
    for (const table of database.catalog.all) {
      const found = await db.selectFrom(table).selectAll().execute();
      rows[table] = found.sort((a, b) => String(Object.values(a)[0]).localeCompare(String(Object.values(b)[0])));
    }
    return rows;
  });
}

/** Without the tables of which no row is left. */
export const rowsWhere = (rows: Rows, holds: (row: Record<string, unknown>, table: string) => unknown): Rows =>
  Object.fromEntries(
    Object.entries(rows)
      .map(([table, all]) => [table, all.filter(row => holds(row, table))])
      .filter(([, some]) => some.length > 0),
  );

/** Returns the way back to the database as it is now. */
export async function bookmark(server: TestServer) {
  const saved = await allRows(server);
  const {database} = server.services;
  const storable = (table: string, row: object) =>
    Object.fromEntries(
      Object.entries(row).map(([column, value]) => [
        column,
        value !== null && database.catalog.columns[table][column] === 'json' ? JSON.stringify(value) : value,
      ]),
    );

  return async function goBack() {
    await server.drainOutbox();
    // The server remembers what it read at each revision, so revisions must not repeat.
    for (const practice of saved.practices) practice.rev = Number(practice.rev) + 100_000;
    await database.write(async db => {
      for (const table of database.catalog.all.toReversed()) await db.deleteFrom(table).execute();
      for (const table of database.catalog.all) {
        const rows = saved[table].map(row => storable(table, row));
        if (rows.length > 0) await db.insertInto(table).values(rows).execute();
      }
    });
    return saved;
  };
}

/** The tables with a row that holds one of the texts, in the clear or under any of the server's keys. */
export async function tablesQuoting(server: TestServer, texts: string[]) {
  const {keys} = server.services;
  const rows = await allRows(server);
  const sealingKeys = [keys.derive('fields'), ...rows.practices.map(row => keys.unwrapPracticeKey(row as never))];
  const opened = (row, column: string, key: Buffer) => {
    try {
      return openField(key, row, column);
    } catch {
      return row[column];
    }
  };
  const quoting = rowsWhere(rows, row => {
    const text = JSON.stringify(Object.keys(row).map(column => sealingKeys.map(key => opened(row, column, key))));
    return texts.some(one => text.includes(one));
  });
  return Object.keys(quoting);
}
