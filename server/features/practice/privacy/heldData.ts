import {FACTS, type Fact, type FactName, type HeldRecord} from '#common/contract/privacy';
import {iso, isoOrNull, type Instant} from '#common/domain/time';
import type {Catalog} from '#server/db/database';
import type {Scope} from '#server/db/scope';
import {DESCRIPTIONS, fact, WITHHELD, type AnyDeviceTable, type Description, type DeviceTable} from './descriptions';

type AnyRow = {id: string; practiceId?: string | null; expiresAt?: Instant} & Record<string, unknown>;

/** Plain columns that mean the same in every table that has them. */
const COMMON_COLUMNS: Record<string, FactName> = {
  number: 'number',
  queueId: 'queue',
  roomId: 'room',
  start: 'start',
  bookedFor: 'start',
  persons: 'persons',
  travelMinutes: 'travelMinutes',
  createdAt: 'createdAt',
  sentAt: 'createdAt',
  submittedAt: 'createdAt',
  setOffAt: 'setOffAt',
  arrivedAt: 'arrivedAt',
  calledAt: 'calledAt',
  doneAt: 'doneAt',
  urgent: 'urgent',
  wantsFetching: 'fetching',
  wantsEarlier: 'wantsEarlier',
  language: 'language',
};

function commonFacts(row: Record<string, unknown>, names: Map<unknown, string>): Fact[] {
  return Object.entries(COMMON_COLUMNS).flatMap(([column, name]) => {
    const value = column.endsWith('Id') ? names.get(row[column]) : row[column];
    return fact(name, FACTS[name] === 'instant' && typeof value === 'number' ? iso(value) : value);
  });
}

function describe(
  scope: Scope,
  table: DeviceTable,
  row: AnyRow,
  names: Map<unknown, string>,
  beside: Fact[],
): HeldRecord[] {
  const {kind, plain, nested, sealed} = DESCRIPTIONS[table] as unknown as Description<AnyRow>;
  const opened = Object.entries<((value: unknown) => Fact[]) | typeof WITHHELD>(sealed).flatMap(([column, show]) =>
    show === WITHHELD || row[column] === null ? [] : show(scope.open(row, column)),
  );
  const facts = [...(plain?.(row) ?? []), ...opened, ...beside, ...commonFacts(row, names)];
  const expiresAt = isoOrNull(row.expiresAt ?? null);
  return [
    {kind: typeof kind === 'string' ? kind : kind(row), facts, expiresAt},
    ...(nested?.(row) ?? []).map(part => ({kind: part.kind, facts: commonFacts(part.columns, names), expiresAt})),
  ];
}

/** A record's email address and patient number are kept in other tables, under its id. */
async function factsBeside(scope: Scope, {id}: AnyRow): Promise<Fact[]> {
  const contact = await scope.findRow('contacts', id);
  const numbered = await scope.findRow('patientNumbers', id);
  return [
    ...fact('email', contact && scope.open(contact, 'email')),
    ...fact('patientNumber', numbered && scope.open(numbered, 'number')),
  ];
}

/** In the order in which they were made, which is that of their expiry. */
async function rowsOf(scope: Scope, catalog: Catalog, table: AnyDeviceTable, deviceRef: string): Promise<AnyRow[]> {
  const rows: AnyRow[] = catalog.ofPractice.has(table)
    ? await scope.rowsWhere(table, 'deviceRef', deviceRef)
    : await scope.shared.selectFrom(table).selectAll().where('deviceRef', '=', deviceRef).execute();
  return rows
    .filter(
      ({practiceId, expiresAt = Infinity}) =>
        (!practiceId || practiceId === scope.practice.id) && expiresAt > scope.now,
    )
    .sort((a, b) => (a.expiresAt ?? 0) - (b.expiresAt ?? 0));
}

/** Reads the tables that `eraseDevice` empties, and the block that outlives it. */
export async function heldData(scope: Scope, catalog: Catalog, deviceRef: string): Promise<HeldRecord[]> {
  const queues = await scope.from('queues').select(['id', 'name']).execute();
  const rooms = await scope.from('rooms').select(['id', 'name']).execute();
  const names = new Map<unknown, string>([...queues, ...rooms].map(({id, name}) => [id, name]));
  const order = Object.keys(DESCRIPTIONS);
  const tables = [...catalog.ofDevice].sort((a, b) => order.indexOf(a) - order.indexOf(b)) as AnyDeviceTable[];

  const records: HeldRecord[] = [];
  for (const table of tables) {
    const rows = await rowsOf(scope, catalog, table, deviceRef);
    // Stored answers are listed as one line, with the expiry of the one that is kept longest.
    const shown = DESCRIPTIONS[table].kind === 'copies' ? rows.slice(-1) : rows;
    for (const row of shown) records.push(...describe(scope, table, row, names, await factsBeside(scope, row)));
  }
  const blocks = await scope.from('deviceBlocks').select('expiresAt').where('blockedRef', '=', deviceRef).execute();
  return [...records, ...blocks.map(({expiresAt}) => ({kind: 'block' as const, facts: [], expiresAt: iso(expiresAt)}))];
}
