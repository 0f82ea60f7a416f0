import {CompiledQuery, type DatabaseConnection, type Driver, type QueryResult, type TransactionSettings} from 'kysely';
import pg from 'pg';
import {isAnswerless} from './answerless';

/** Each connection keeps what it has prepared, so long or ever-changing queries stay unnamed. */
const MOST_NAMES = 400;
const LONGEST_TEXT = 2000;
const RESULT_TYPE_CHANGED = '0A000';
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

/** PostgreSQL parses and plans a query with a name once for each connection. */
class Names {
  private readonly byText = new Map<string, string>();
  private given = 0;

  of({sql, parameters}: CompiledQuery): string | undefined {
    const deservesOne = parameters.length > 0 && sql.length <= LONGEST_TEXT && this.byText.size < MOST_NAMES;
    if (deservesOne && !this.byText.has(sql)) this.byText.set(sql, `q${this.given++}`);
    return this.byText.get(sql);
  }

  forget(): void {
    this.byText.clear();
  }
}

/** One loan of a pooled connection. Inside a transaction, it waits only for the answers that somebody reads. */
class Connection implements DatabaseConnection {
  private stage: 'outside' | 'beginning' | 'inside' = 'outside';
  private onlyReads = false;
  private broken = false;
  /** Of a statement that was not waited for. It has aborted the transaction, so it is the cause of what follows. */
  private failure?: unknown;

  constructor(
    private readonly client: pg.PoolClient,
    private readonly names: Names,
  ) {}

  begin({isolationLevel, accessMode}: TransactionSettings): void {
    this.stage = 'beginning';
    this.onlyReads = accessMode === 'read only';
    const words = ['start transaction', isolationLevel && `isolation level ${isolationLevel}`, accessMode];
    this.sendAhead(CompiledQuery.raw(words.filter(Boolean).join(' ')));
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.stage === 'inside' && isAnswerless(query)) {
      this.sendAhead(query);
      return {rows: []};
    }
    const {rows, rowCount} = await this.ask(query);
    if (this.stage === 'beginning') this.stage = 'inside';
    return {rows: rows as Row[], numAffectedRows: BigInt(rowCount ?? 0)};
  }

  async commit(): Promise<void> {
    this.stage = 'outside';
    if (this.onlyReads) return void this.send(COMMIT).catch(() => {});
    if ((await this.ask(COMMIT)).command !== 'COMMIT') throw new Error('The transaction was aborted');
  }

  /** Never throws, which would hide the error that led here. */
  async rollBack(): Promise<void> {
    await this.send(ROLLBACK).catch(() => (this.broken = true));
    this.stage = 'outside';
    this.failure = undefined;
  }

  release(): void {
    this.client.release(this.broken);
  }

  streamQuery(): never {
    throw new Error('A pipelined connection cannot stream');
  }

  private sendAhead(query: CompiledQuery): void {
    this.send(query).catch((error: unknown) => (this.failure ??= error));
  }

  private async ask(query: CompiledQuery): Promise<pg.QueryResult> {
    const [outcome] = await Promise.allSettled([this.send(query)]);
    if (this.failure) throw this.failure;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  }

  private send(query: CompiledQuery): Promise<pg.QueryResult> {
    const {stream} = this.client.connection;
    // All that is sent before the next wait leaves in one packet.
    stream.cork();
    process.nextTick(() => stream.uncork());
    return new Promise((resolve, reject) => {
      const request = new pg.Query(query.sql, [...query.parameters], (error, result) => {
        // A newer release has added a column while this one runs.
        if ((error as pg.DatabaseError | undefined)?.code === RESULT_TYPE_CHANGED) this.names.forget();
        return error ? reject(error) : resolve(result);
      });
      this.client.query(Object.assign(request, {name: this.names.of(query)}));
    });
  }
}

/** Kysely's own driver names no statement, and makes a round trip of each. The pool must be in `pipeline` mode. */
export function pipeliningDriver(pool: pg.Pool): Driver {
  const names = new Names();
  return {
    init: async () => {},
    acquireConnection: async () => new Connection(await pool.connect(), names),
    beginTransaction: async (connection: Connection, settings) => connection.begin(settings),
    commitTransaction: (connection: Connection) => connection.commit(),
    rollbackTransaction: (connection: Connection) => connection.rollBack(),
    releaseConnection: async (connection: Connection) => connection.release(),
    destroy: () => pool.end(),
  };
}
