import {useCallback, useRef, useState} from 'react';
import {asApiProblem, type ApiProblem} from '#common/client/ApiProblem';
import type {AnswerFor, Reply} from '#common/client/call';
import type {Identity} from '#common/client/identity';
import {SUPERSEDED, sendIntent, type IntentOptions} from '#common/client/intents';
import {refetch} from '#common/client/views/cache';
import {isLive} from '#common/client/views/subscriptions';
import type {Input, Route} from '#common/contract/route';
import {dismissFailure, toast} from '#common/overlays';
import {fileIdsIn} from './patient/fileIds';
import {problemText} from './problemText';

export type Outcome<Body> = ({ok: true} & Reply<Body>) | {ok: false; problem: ApiProblem; errorText: string};

export interface ActionOptions extends Partial<IntentOptions> {
  /** The screen shows refusals itself, from `errorText` or beside its fields. A failure to reach the server is still a toast. */
  inline?: boolean;
}

/**
 * One write, which happens once however often it is pressed. Never rejects: a failure is a toast and an outcome.
 * A lost answer is a toast too, and the outcome follows when it is known.
 */
export async function act<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  input: Input<R>,
  {inline = false, idempotencyKey, onDoubt}: ActionOptions = {},
): Promise<Outcome<AnswerFor<I, R>>> {
  let told: ApiProblem | undefined;

  function tell(problem: ApiProblem | undefined): void {
    if (!problem) dismissFailure(route);
    else if (problem !== told) toast(`${problemText(problem)} ${problem.details?.phone ?? ''}`.trim(), {failed: route});
    told = problem;
  }

  try {
    const files = identity === 'patient' ? fileIdsIn(input.body) : [];
    if (files.length > 0) await (await import('./patient/deviceFiles')).uploadMissing(files);
    const reply = await sendIntent(identity, route, input, {
      idempotencyKey,
      onDoubt(problem) {
        tell(problem);
        onDoubt?.(problem);
      },
    });
    tell(undefined);
    void refetch({queryKey: [identity], predicate: query => !(query.meta?.live && isLive(identity))});
    return {ok: true, ...reply};
  } catch (error) {
    const problem = asApiProblem(error);
    if (problem === SUPERSEDED) return {ok: false, problem, errorText: ''};
    // The screen was behind the server, and must not stay so if its live updates have stalled.
    if (input.shown && !problem.isTransient) void refetch({queryKey: [identity]});
    tell(inline && problem.status !== 0 ? undefined : problem);
    return {ok: false, problem, errorText: problemText(problem)};
  }
}

export type RunOptions = Pick<ActionOptions, 'idempotencyKey'>;

export interface Action<R extends Route, Body> {
  run: (input: Input<R> & RunOptions) => Promise<Outcome<Body>>;
  busy: boolean;
  /** Of the last run, until the next. */
  problem?: ApiProblem;
  errorText?: string;
  /** `errorText`, unless the problem belongs beside the fields. */
  formError?: string;
}

/** `act` for a button or form, with its state. */
export function useAction<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  {inline}: Pick<ActionOptions, 'inline'> = {},
): Action<R, AnswerFor<I, R>> {
  const [{busy, problem}, setState] = useState<{busy: boolean; problem?: ApiProblem}>({busy: false});
  const underWay = useRef(new Set<object>());
  const run = useCallback(
    async (input: Input<R> & RunOptions) => {
      const [runs, thisRun] = [underWay.current, {}];
      function stopWaiting(failure?: ApiProblem): void {
        runs.delete(thisRun);
        setState(before => ({busy: runs.size > 0, problem: failure === SUPERSEDED ? before.problem : failure}));
      }
      runs.add(thisRun);
      setState({busy: true});
      const outcome = await act(identity, route, input, {
        idempotencyKey: input.idempotencyKey,
        inline,
        onDoubt: () => stopWaiting(),
      });
      stopWaiting(outcome.ok ? undefined : outcome.problem);
      return outcome;
    },
    [identity, route, inline],
  );
  const errorText = problem && problemText(problem);
  return {run, busy, problem, errorText, formError: problem?.fields ? undefined : errorText};
}
