import type {Instant} from '#common/domain/time';
import type {Config} from '#server/config';
import type {Log} from '#server/core/log';
import type {Catalog, Database, Engine, TableName, Use} from './database';
import {explained, watched} from './health';
import {isBookkeeping, listTables, migrate} from './migrate';
import type {Db} from './tables';

/** In an order in which their rows can be inserted. A table may be older than one that it belongs to. */
export async function tablesOwnersFirst(engine: Engine, db: Db): Promise<string[]> {
  const {rows} = await engine.tableOwners.execute(db);
  const [seen, ordered] = [new Set<string>(), [] as string[]];
  function add(table: string): void {
    if (seen.has(table)) return;
    seen.add(table);
    for (const {name, owner} of rows) if (name === table && owner) add(owner);
    ordered.push(table);
  }
  for (const {name} of rows) add(name);
  return ordered;
}

export async function readCatalog(engine: Engine, db: Db): Promise<Catalog> {
  const tables = (await listTables(engine, db)).filter(({name}) => !isBookkeeping(name));
  const having = (name: string, required = false): Set<TableName> =>
    new Set(
      tables
        .filter(table => table.columns.some(column => column.name === name && !(required && column.isNullable)))
        .map(table => table.name as TableName),
    );
  const columns = Object.fromEntries(
    tables.map(table => [
      table.name,
      Object.fromEntries(table.columns.map(({name, dataType}) => [name, dataType.toLowerCase()])),
    ]),
  );
  return {
    all: ((await tablesOwnersFirst(engine, db)) as TableName[]).filter(name => name in columns),
    columns,
    expiring: having('expiresAt'),
    ofPractice: having('practiceId', true),
    ofDevice: having('deviceRef'),
  };
}

const openEngine = async ({databaseUrl, dataDir}: Config, log: Log, use: Use): Promise<Engine> =>
  databaseUrl
    ? (await import('./engines/postgres')).openPostgres(databaseUrl, log, use)
    : (await import('./engines/sqlite')).openSqlite(dataDir, use);

export async function openDatabase(config: Config, log: Log, use: Use, now: Instant): Promise<Database> {
  let engine: Engine | undefined;
  try {
    const opened = (engine = await openEngine(config, log, use));
    await opened.write(db => migrate(opened, db, config.masterKeyFile, now));
    return {...watched(opened, config, log), catalog: await readCatalog(opened, opened.db)};
  } catch (error) {
    await engine?.close();
    throw explained(error, config);
  }
}
