import * as z from 'zod/mini';

/** A refusal that the API can give. Screens show their own words for `code`, never `message`. */
export interface Problem {
  code: string;
  status: number;
  message: string;
}

export function problems<Code extends string>(
  table: Record<Code, [status: number, message: string]>,
): Record<Code, Problem> {
  const entries = Object.entries<[number, string]>(table);
  const listed = entries.map(([code, [status, message]]) => [code, {code, status, message}]);
  return Object.fromEntries(listed) as Record<Code, Problem>;
}

export const commonProblems = problems({
  invalid_input: [400, 'The input is not valid'],
  unauthorized: [401, 'No valid credential'],
  forbidden: [403, 'This caller may not do that'],
  practice_suspended: [403, 'This practice is suspended'],
  not_found: [404, 'Not found'],
  too_large: [413, 'The request is too large'],
  key_reused: [422, 'This Idempotency-Key was used for another request'],
  too_many_requests: [429, 'Too many requests'],
  server_error: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot save or read right now; try again'],
});

/** Of every route that takes `shown`. */
export const shownProblems = /* @__PURE__ */ problems({
  changed_meanwhile: [409, 'The record is no longer as `shown` says; `current` has what changed'],
});

export const FieldProblem = z.object({code: z.string(), limit: z.optional(z.number())});
export type FieldProblem = z.infer<typeof FieldProblem>;

export const ProblemBody = z.object({
  code: z.string(),
  message: z.string(),
  /** By the field's path: `patientName`, `fields.2.label`. */
  fields: z.optional(z.record(z.string(), FieldProblem)),
  /** Values for the sentence that a screen shows, such as the time of a clash. */
  details: z.optional(z.record(z.string(), z.union([z.string(), z.number()]))),
  /** With `changed_meanwhile`: the fields that changed, with their present values. */
  current: z.optional(z.record(z.string(), z.unknown())),
});
export type ProblemBody = z.infer<typeof ProblemBody>;

const MOST_FIELDS_REPORTED = 100;

function describe(issue: z.core.$ZodIssue): FieldProblem {
  if (issue.code === 'custom') return {code: issue.message};
  if (issue.code === 'too_big') {
    const code = issue.origin === 'string' ? 'too_long' : issue.origin === 'array' ? 'too_many' : 'too_high';
    return {code, limit: Number(issue.maximum)};
  }
  if (issue.code === 'too_small') {
    return issue.origin === 'string' || issue.origin === 'array'
      ? {code: 'required'}
      : {code: 'too_low', limit: Number(issue.minimum)};
  }
  if (issue.input === undefined || issue.input === null) return {code: 'required'};
  return {
    code: issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected) ? 'not_a_number' : 'invalid',
  };
}

export type Checked<T> = {value: T; fields?: undefined} | {value?: undefined; fields: Record<string, FieldProblem>};

/** The one check that forms and the server both run. A custom rule's message is its code. */
export function check<Schema extends z.ZodMiniType>(schema: Schema, input: unknown): Checked<z.output<Schema>> {
  const result = z.safeParse(schema, input, {reportInput: true});
  if (result.success) return {value: result.data};
  const fields = new Map<string, FieldProblem>();
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_REPORTED)) {
    const path = issue.path.join('.');
    if (!fields.has(path)) fields.set(path, describe(issue));
  }
  return {fields: Object.fromEntries(fields)};
}
