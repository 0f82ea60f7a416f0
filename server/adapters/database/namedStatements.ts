import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

/** Each connection keeps what it has prepared, so long or ever-changing queries stay unnamed. */
const MOST_NAMES = 400;
const LONGEST_TEXT = 2000;
const RESULT_TYPE_CHANGED = '0A000';

/** Gives each query a name, so that PostgreSQL parses and plans it once for each connection. */
export function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const clients = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  let given = 0;

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_NAMES && text.length <= LONGEST_TEXT) names.set(text, `q${given++}`);
    return names.get(text);
  }

  const naming = (client: pg.PoolClient): PostgresPoolClient =>
    ({
      query: (text: string, values: unknown[]) =>
        client.query({text, values, name: values.length > 0 ? nameOf(text) : undefined}).catch((error: unknown) => {
          // A newer release has added a column while this one runs.
          if ((error as pg.DatabaseError).code === RESULT_TYPE_CHANGED) names.clear();
          throw error;
        }),
      release: (discard?: boolean) => client.release(discard),
    }) as unknown as PostgresPoolClient;

  return {
    async connect() {
      const client = await pool.connect();
      const named = clients.get(client) ?? naming(client);
      clients.set(client, named);
      return named;
    },
    end: () => pool.end(),
  };
}
