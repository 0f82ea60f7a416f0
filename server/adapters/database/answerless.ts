import type {CompiledQuery} from 'kysely';

/** Marks a query whose result nobody reads, so that a transaction on PostgreSQL goes on without waiting for it. */
export const answerless = <Row>(query: CompiledQuery<Row>): CompiledQuery<Row> =>
  Object.assign({answerless: true}, query);

export const isAnswerless = (query: CompiledQuery): boolean => 'answerless' in query;
