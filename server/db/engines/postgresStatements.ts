import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type pg from 'pg';

/** Each connection keeps what it has prepared, so long or ever-changing queries stay unnamed. */
const MOST_NAMES = 400;
const LONGEST_TEXT = 2000;

/** Numbers the placeholders of plain SQL, and names each statement, so that a connection parses and plans it only once. */
export function preparing(pool: pg.Pool): PostgresPool {
  const named = new Map<string, pg.QueryConfig>();
  function statementOf(sql: string): pg.QueryConfig {
    let place = 0;
    const text = sql.replaceAll('?', () => `$${++place}`);
    if (sql.length > LONGEST_TEXT || named.size >= MOST_NAMES) return {text};
    const statement = {text, name: `q${named.size}`};
    named.set(sql, statement);
    return statement;
  }
  return {
    async connect() {
      const client = await pool.connect();
      const query = (sql: string, values: unknown[]): Promise<pg.QueryResult> =>
        values.length > 0 ? client.query({values, ...(named.get(sql) ?? statementOf(sql))}) : client.query(sql);
      return {query, release: () => client.release()} as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
