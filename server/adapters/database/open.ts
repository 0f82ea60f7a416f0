import {DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, Migrator, type TableMetadata} from 'kysely';
import type {Config} from '../../config';
import type {Log} from '../../core/log';
import {messageOf, SetupError} from '../../core/setupError';
import {migrations} from '../../migrations';
import type {Catalog, Database, Engine, TableName, Use} from './database';

const MIGRATOR_TABLES = [DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE];

async function listTables({db, schema}: Engine): Promise<TableMetadata[]> {
  const tables = await db.introspection.getTables({withInternalKyselyTables: true});
  return tables.filter(table => table.schema === schema && !table.isView);
}

async function migrate(engine: Engine): Promise<void> {
  const names = (await listTables(engine)).map(table => table.name);
  // The sweep goes by column names, so it must never meet another program's tables.
  if (names.length > 0 && !names.some(name => MIGRATOR_TABLES.includes(name))) {
    throw new SetupError("This database holds another program's tables. Point DATABASE_URL at an empty database.");
  }
  const run = async (db: Engine['db']): Promise<void> => {
    const provider = {getMigrations: async () => migrations};
    const {error} = await new Migrator({db, provider, migrationTableSchema: engine.schema}).migrateToLatest();
    if (error) {
      throw new SetupError(
        `Cannot bring the database up to date (${messageOf(error)}). If a newer release has used it, install that release.`,
      );
    }
  };
  // Kysely wraps only PostgreSQL's migrations in a transaction; SQLite's would be left half done by a crash.
  await (engine.schema ? run(engine.db) : engine.write(run));
}

async function readCatalog(engine: Engine): Promise<Catalog> {
  const tables = (await listTables(engine)).filter(table => !MIGRATOR_TABLES.includes(table.name));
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
  const {rows} = await engine.tableNames.execute(engine.db);
  return {
    all: rows.map(({name}) => name as TableName).filter(name => name in columns),
    columns,
    expiring: having('expiresAt'),
    ofPractice: having('practiceId', true),
    ofDevice: having('deviceRef'),
  };
}

export async function openDatabase(config: Config, log: Log, use: Use): Promise<Database> {
  const engine = config.databaseUrl
    ? await (await import('./postgres')).openPostgres(config.databaseUrl, log, use)
    : (await import('./sqlite')).openSqlite(config.dataDir, use);
  try {
    await migrate(engine);
    return {...engine, catalog: await readCatalog(engine)};
  } catch (error) {
    await engine.close();
    throw error;
  }
}
