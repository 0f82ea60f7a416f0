import type {TableMetadata} from 'kysely';
import {iso, type Instant} from '#common/domain/time';
import {messageOf, SetupError} from '#server/core/setupError';
import {STEPS} from '#server/migrations';
import {anyTable, storedData} from '#server/migrations/storedData';
import type {Engine} from './database';
import type {Db} from './tables';

/** Names the steps that have run. Release 1.0 also made a second table, for a lock. */
const DONE_STEPS = 'kysely_migration';
/** On SQLite, from the first long write on. */
export const JOURNAL = 'undo_journal';
export const isBookkeeping = (table: string): boolean => table.startsWith(DONE_STEPS) || table.startsWith(JOURNAL);

export const latestStep = (): string => Object.keys(STEPS).sort().at(-1) ?? '';

export async function listTables({schema}: Engine, db: Db): Promise<TableMetadata[]> {
  const tables = await db.introspection.getTables({withInternalKyselyTables: true});
  return tables.filter(table => table.schema === schema && !table.isView);
}

/** Runs the missing steps up to `last`, inside the caller's write: so a crash leaves none of them half done. */
export async function migrate(
  engine: Engine,
  db: Db,
  masterKeyFile: string,
  now: Instant,
  last = latestStep(),
): Promise<void> {
  await engine.lock(db, 'migrations');
  const tables = (await listTables(engine, db)).map(({name}) => name);
  if (!tables.includes(DONE_STEPS)) {
    // The sweep goes by column names, so it must never meet another program's tables.
    if (tables.length > 0) {
      throw new SetupError("This database holds another program's tables. Point DATABASE_URL at an empty database.");
    }
    await db.schema
      .createTable(DONE_STEPS)
      .addColumn('name', 'text', column => column.primaryKey())
      .addColumn('timestamp', 'text')
      .execute();
  }
  const done = (await anyTable(db).selectFrom(DONE_STEPS).select('name').execute()).map(({name}) => String(name));
  const unknown = done.find(name => !(name in STEPS));
  if (unknown) throw new SetupError(`A newer release has used this database (step ${unknown}). Install that release.`);

  const data = storedData(db, masterKeyFile);
  for (const name of Object.keys(STEPS).sort()) {
    if (name > last || done.includes(name)) continue;
    await STEPS[name]?.(db.schema, data, now).catch((error: unknown) => {
      throw new SetupError(
        `Cannot bring the database up to date, so it is unchanged (step ${name}: ${messageOf(error)})`,
      );
    });
    await data.db
      .insertInto(DONE_STEPS)
      .values({name, timestamp: iso(now)})
      .execute();
  }
}
