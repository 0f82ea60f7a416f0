import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {CardKind, Trigger} from '#common/contract/cards';
import {MINUTE, RETENTION, type Instant} from '#common/domain/time';
import type {Catalog} from '#server/db/database';
import type {Db} from '#server/db/tables';
import {anyTable, type StoredRow} from '#server/migrations/storedData';
import {backupRuleOf, type BackupRule} from '#server/db/retention';
// The features declare their tables' rules.
import '#server/features';

const ROWS_AT_ONCE = 500;
/** Requests wait while a page is read, converted and, later, checked. */
const CHARACTERS_AT_ONCE = 100_000;
/** A record made just after the backup began, or by a server whose clock is ahead, ends a little over 24 hours on. */
const LEEWAY = 5 * MINUTE;

/** The column that names the booking with which a row is kept. */
const BOOKING_IN: Partial<Record<BackupRule, string>> = {
  'with its booking': 'bookingId',
  'with its contact': 'contactId',
  'if its record is a booking': 'recordId',
  'also if it refers to a booking': 'refId',
};

/** These cards end with an appointment, but do not refer to it: a form's invitation, and news of a time given up. */
const TRIGGERS_OF_BOOKINGS: Trigger[] = ['slot_booked', 'slot_tomorrow'];
const TIME_GIVEN_UP: CardKind = 'changed_by_link';

type Convert = Record<string, (value: unknown) => unknown>;
const TO_FILE: Convert = {json: value => JSON.stringify(value), bytea: value => (value as Buffer).toString('base64')};
const FROM_FILE: Convert = {bytea: value => Buffer.from(value as string, 'base64')};

function converted(rows: StoredRow[], types: Record<string, string>, by: Convert): StoredRow[] {
  const convert = ([column, value]: [string, unknown]): [string, unknown] => [
    column,
    value === null ? null : (by[types[column] ?? '']?.(value) ?? value),
  ];
  return rows.map(row => Object.fromEntries(Object.entries(row).map(convert)));
}

/** Rows differ a thousandfold in size, so each table begins with few, and goes by what its last page held. */
function nextPageSize(lastSize: number, rows: StoredRow[]): number {
  let characters = 1;
  for (const row of rows) for (const value of Object.values(row)) characters += String(value).length;
  return Math.min(ROWS_AT_ONCE, 2 * lastSize, Math.ceil((lastSize * CHARACTERS_AT_ONCE) / characters));
}

/**
 * Every row that lives longer than the next 24 hours. That leaves out all 24-hour records, of whatever table,
 * and keeps a booking until its slot is about to end.
 */
export async function* lastingRows(
  db: Db,
  catalog: Catalog,
  now: Instant,
  withoutBookings = false,
): AsyncGenerator<{table: string; rows: StoredRow[]}> {
  const beyond = now + RETENTION + LEEWAY;
  const bookings = anyTable(db).selectFrom('bookings').where('expiresAt', '>', beyond);
  // Noted as the bookings go by, which is before these are needed. A query would list them anew for each page.
  const devicesWithBookings = new Set<unknown>();
  for (const table of catalog.all) {
    const rule = backupRuleOf(table);
    if (rule === 'never' || (withoutBookings && (rule || catalog.ofDevice.has(table)))) continue;
    const types = catalog.columns[table] ?? {};
    const everything = anyTable(db)
      .selectFrom(table as string)
      .selectAll();
    const column = rule && BOOKING_IN[rule];
    const lasting = everything.where(eb => {
      const outlives = catalog.expiring.has(table) ? [eb('expiresAt', '>', beyond)] : [];
      // Not `in`, for which SQLite lists every booking anew for each page.
      const owned = column ? [eb.exists(bookings.select('id').whereRef('bookings.id', '=', `${table}.${column}`))] : [];
      if (rule !== 'also if it refers to a booking') return eb.and([...outlives, ...owned]);
      const isOfAppointment = eb('trigger', 'in', TRIGGERS_OF_BOOKINGS).or('kind', '=', TIME_GIVEN_UP);
      return eb.or([...outlives, ...owned, eb.and([isOfAppointment, eb('expiresAt', '>', now + LEEWAY)])]);
    });
    if (!('id' in types)) {
      const rows = await lasting.execute();
      if (rows.length > 0) yield {table, rows: converted(rows, types, TO_FILE)};
      continue;
    }
    // By ranges of ids: in search of the next rows that last, one statement might go through a whole table.
    for (let after: unknown = '', atOnce = 4; ; await letRequestsIn()) {
      const ids = anyTable(db)
        .selectFrom(table as string)
        .select('id')
        .where('id', '>', after);
      const last = await ids
        .orderBy('id')
        .limit(1)
        .offset(atOnce - 1)
        .executeTakeFirst();
      const range = lasting.where('id', '>', after).orderBy('id');
      let rows = await (last ? range.where('id', '<=', last.id) : range).execute();
      if (table === 'bookings') for (const {deviceRef} of rows) devicesWithBookings.add(deviceRef);
      if (rule === 'while its device has a booking') rows = rows.filter(row => devicesWithBookings.has(row.deviceRef));
      const page = converted(rows, types, TO_FILE);
      if (page.length > 0) yield {table, rows: page};
      if (!last) break;
      after = last.id;
      atOnce = nextPageSize(atOnce, page);
    }
  }
}

export async function insertRows(db: Db, catalog: Catalog, table: string, rows: StoredRow[]): Promise<void> {
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    const some = converted(rows.slice(first, first + ROWS_AT_ONCE), catalog.columns[table] ?? {}, FROM_FILE);
    await anyTable(db).insertInto(table).values(some).execute();
  }
}
