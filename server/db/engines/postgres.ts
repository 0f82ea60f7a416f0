import {randomUUID} from 'node:crypto';
import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import {SECOND} from '#common/domain/time';
import type {Log} from '#server/core/log';
import {messageOf, SetupError} from '#server/core/setupError';
import type {Change, Engine, Use} from '#server/db/database';
import type {Tables} from '#server/db/tables';
import {preparing} from './postgresStatements';
import {listenForever} from './postgresListener';

const CHANNEL = 'waiting_room_changes';

/** A server whose machine dies says no goodbye, and would keep a practice locked for hours. */
const limitSilence = (client: pg.ClientBase): Promise<unknown> =>
  client.query("set idle_in_transaction_session_timeout = '15s'");

export async function openPostgres(connectionString: string, log: Log, use: Use): Promise<Engine> {
  // Instants and counts fit a number.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const settings = {
    connectionString,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    keepAlive: true,
    application_name: `waiting-room ${use}`,
  };
  const pool = new pg.Pool({...settings, onConnect: use === 'server' ? limitSilence : undefined});
  // A connection that breaks fails its query too; unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', err => log.warn({task: 'database', err}, 'connection lost')));
  const db = new Kysely<Tables>({dialect: new PostgresDialect({pool: preparing(pool)})});

  const {rows} = await sql<{schema: string}>`select current_schema() as schema`
    .execute(db)
    .catch(async (error: unknown) => {
      await db.destroy();
      throw new SetupError(
        `Cannot reach PostgreSQL (${messageOf(error)}). Check DATABASE_URL, and that the database exists and is running.`,
      );
    });

  if (use === 'alone') {
    const servers = sql`select 1 from pg_stat_activity where datname = current_database() and application_name = 'waiting-room server'`;
    if ((await servers.execute(db)).rows.length > 0) {
      await db.destroy();
      throw new SetupError('Another server is using this database. Stop every server first.');
    }
  }

  const read: Engine['read'] = work =>
    db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(work);
  const sender = randomUUID();
  let stopListening: (() => Promise<void>) | undefined;
  return {
    db,
    schema: rows[0]?.schema,
    locksRows: true,
    tableOwners: sql`select c.relname as name, o.relname as owner from pg_class c
      join pg_namespace n on n.oid = c.relnamespace
      left join pg_constraint k on k.conrelid = c.oid and k.contype = 'f' left join pg_class o on o.oid = k.confrelid
      where n.nspname = current_schema() and c.relkind = 'r' order by c.oid`,
    read,
    snapshot: read,
    write: work => db.transaction().execute(work),
    lock: async (within, name) => void (await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(within)),
    async notify(within, change) {
      await sql`select pg_notify(${CHANNEL}, ${JSON.stringify({sender, change})})`.execute(within);
    },
    async listen(onChange, onMissed) {
      const onMessage = (payload: string): void => {
        const heard = JSON.parse(payload) as {sender: string; change: Change};
        if (heard.sender !== sender) onChange(heard.change);
      };
      stopListening = await listenForever(settings, CHANNEL, onMessage, onMissed);
    },
    probe: async () => void (await db.deleteFrom('serverSettings').where('name', '=', '').execute()),
    // PostgreSQL tells of damage when a row is read, as a backup does.
    check: async () => {},
    flush: async () => true,
    scrub: async () => {},
    async close() {
      await stopListening?.();
      await db.destroy();
    },
  };
}
