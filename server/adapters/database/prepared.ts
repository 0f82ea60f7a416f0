import {DeleteQueryNode, InsertQueryNode, UpdateQueryNode, type Compilable, type CompiledQuery} from 'kysely';
import {LRUCache} from 'lru-cache';
import {answerless} from './answerless';
import type {Db} from './tables';

/** Stands for a value while a query is built. */
class Blank {
  constructor(readonly place: number) {}
}

const hasParts = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Buffer.isBuffer(value);

/** Collects the values in order, and names their arrangement. */
function flatten(value: unknown, found: unknown[]): string {
  if (value === undefined) return '-';
  if (!hasParts(value)) return (found.push(value), '?');
  let shape = '(';
  for (const name in value) shape += name + flatten(value[name], found);
  return `${shape})`;
}

function withBlanks(value: unknown, next: () => Blank): unknown {
  if (Array.isArray(value)) return value.map(part => withBlanks(part, next));
  if (!hasParts(value)) return value === undefined ? undefined : next();
  return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, withBlanks(part, next)]));
}

const givesNoRows = ({query}: CompiledQuery): boolean =>
  (InsertQueryNode.is(query) || UpdateQueryNode.is(query) || DeleteQueryNode.is(query)) && !query.returning;

/** One query, compiled once for each database and each arrangement of its values. */
export class Statement {
  private readonly byDialect = new WeakMap<object, LRUCache<string, CompiledQuery>>();

  bind<Values, Row>(db: Db, values: Values, build: (blanks: Values) => Compilable<Row>): CompiledQuery<Row> {
    const found: unknown[] = [];
    const shape = flatten(values, found);
    const known = this.compiledFor(db);
    let compiled = known.get(shape);
    if (!compiled) {
      let place = 0;
      compiled = build(withBlanks(values, () => new Blank(place++)) as Values).compile();
      known.set(shape, compiled);
    }
    const parameters = compiled.parameters.map(value => (value instanceof Blank ? found[value.place] : value));
    const bound = {sql: compiled.sql, query: compiled.query, queryId: compiled.queryId, parameters};
    return givesNoRows(compiled) ? answerless(bound) : bound;
  }

  private compiledFor(db: Db): LRUCache<string, CompiledQuery> {
    const {adapter} = db.getExecutor();
    const known =
      this.byDialect.get(adapter) ?? new LRUCache({maxSize: 20_000, sizeCalculation: ({sql}) => sql.length});
    this.byDialect.set(adapter, known);
    return known;
  }
}

/**
 * For a query that runs on most requests, where building it costs more than running it.
 * `build` gets blanks in place of the values: it may pass them on, but not look at them or compute with them.
 * Write a limit as a literal, or SQLite plans the query anew each time.
 */
export function prepared<Values, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const statement = new Statement();
  return async (db, values) => (await db.executeQuery(statement.bind(db, values, blanks => build(db, blanks)))).rows;
}

/** For a query that is the same on many tables. */
export function preparedByTable<Table extends string, Query extends object>(
  prepare: (table: Table) => Query,
): (table: Table) => Query {
  const queries = new LRUCache<Table, Query>({max: 100, memoMethod: prepare});
  return table => queries.memo(table);
}
