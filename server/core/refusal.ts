import {commonProblems, type FieldProblem, type Problem, type ProblemBody} from '#common/contract/problems';
import {SECOND, type Instant} from '#common/domain/time';

/** Thrown to answer with one of the contract's problems. It rolls the transaction back. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: ProblemBody;

  constructor(problem: Problem, extra: Partial<Omit<ProblemBody, 'code'>> = {}) {
    super(problem.code);
    this.status = problem.status;
    this.body = {code: problem.code, message: problem.message, ...extra};
  }
}

export const notFound = (): Refusal => new Refusal(commonProblems.not_found);

export const tooManyUntil = (until: Instant, now: Instant): Refusal =>
  new Refusal(commonProblems.too_many_requests, {details: {retryAfter: Math.ceil((until - now) / SECOND)}});

export function invalidInput(fields: Record<string, FieldProblem>): Refusal {
  const causes = Object.entries(fields)
    .slice(0, 5)
    .map(([path, {code, limit}]) => `${path || 'body'}: ${code}${limit === undefined ? '' : ` (limit ${limit})`}`);
  return new Refusal(commonProblems.invalid_input, {fields, message: `Invalid input. ${causes.join('; ')}`});
}

/** What is missing and what is somebody else's look the same. */
export function found<T>(row: T | null | undefined): T {
  if (row === undefined || row === null) throw notFound();
  return row;
}

export const isNotFound = (error: unknown): boolean => error instanceof Refusal && error.status === 404;
