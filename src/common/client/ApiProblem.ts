import type {ProblemBody} from '#common/contract/problems';

/** A refusal by the server or, with status 0, `offline` or `network`. Unlike an axios error it holds no request. */
export class ApiProblem extends Error {
  readonly code: string;
  readonly fields: ProblemBody['fields'];
  readonly details: ProblemBody['details'];
  readonly current: ProblemBody['current'];

  constructor(
    readonly status: number,
    {code = 'unknown', fields, details, current}: Partial<ProblemBody>,
  ) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.details = details;
    this.current = current;
  }

  /** The server has neither accepted nor refused the request, so it may work later. */
  get isTransient(): boolean {
    return this.status === 0 || this.status >= 500 || this.code === 'too_many_requests';
  }
}

export const asApiProblem = (error: unknown): ApiProblem =>
  error instanceof ApiProblem ? error : new ApiProblem(0, {});
