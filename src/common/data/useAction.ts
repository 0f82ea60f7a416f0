import {useCallback, useRef, useState} from 'react';
import {asApiProblem, type ApiProblem} from '../api/ApiProblem';
import type {AnswerFor, CallOptions, Reply} from '../api/call';
import {callWhileCurrent} from '../api/callWhileCurrent';
import type {Identity} from '../api/identity';
import type {Input, Route} from '../contract/route';
import {dismissFailure, toast} from '../overlays';
import {refetch} from './views/cache';
import {problemText} from './problemText';
import {isLive} from './views/subscriptions';

export type Outcome<Body> = ({ok: true} & Reply<Body>) | {ok: false; problem: ApiProblem; errorText: string};

export interface ActionOptions extends Omit<CallOptions, 'signal'> {
  /** The screen shows refusals itself, from `errorText` or beside its fields. A failure to reach the server is still a toast. */
  inline?: boolean;
}

/** One write, with one idempotency key. Never rejects: a failure is a toast and an outcome. */
export async function act<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  input: Input<R>,
  {inline = false, ...options}: ActionOptions = {},
): Promise<Outcome<AnswerFor<I, R>>> {
  try {
    const reply = await callWhileCurrent(identity, route, input, options);
    dismissFailure(route);
    void refetch({queryKey: [identity], predicate: query => !(query.meta?.live && isLive(identity))});
    return {ok: true, ...reply};
  } catch (error) {
    const problem = asApiProblem(error);
    const errorText = problemText(problem);
    // The screen was behind the server, and must not stay so if its live updates have stalled.
    if (input.shown && !problem.isPassing) void refetch({queryKey: [identity]});
    if (!inline || problem.status === 0) toast(errorText, {failed: route});
    return {ok: false, problem, errorText};
  }
}

export interface Action<R extends Route, Body> {
  /** A second press with the same input, while the first is under way, joins the first. */
  run: (input: Input<R>) => Promise<Outcome<Body>>;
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
  const [state, setState] = useState<Omit<Action<R, never>, 'run'>>({busy: false});
  const underWay = useRef(new Map<unknown, Promise<Outcome<AnswerFor<I, R>>>>());
  const run = useCallback(
    (input: Input<R>) => {
      const runs = underWay.current;
      const key = route.upload ? input.body : JSON.stringify(input);
      const running =
        runs.get(key) ??
        act(identity, route, input, {inline}).then(outcome => {
          runs.delete(key);
          setState({busy: runs.size > 0, ...(!outcome.ok && {problem: outcome.problem, errorText: outcome.errorText})});
          return outcome;
        });
      runs.set(key, running);
      setState({busy: true});
      return running;
    },
    [identity, route, inline],
  );
  return {run, ...state, formError: state.problem?.fields ? undefined : state.errorText};
}
