import {resumingRoutes} from '#common/contract/resuming';
import {addressOf, type Input, type Route} from '#common/contract/route';
import {SECOND} from '#common/domain/time';
import {newId} from '#common/platform/storage/ids';
import {ApiProblem, asApiProblem} from './ApiProblem';
import type {AnswerFor, Reply} from './call';
import {callWhileCurrent} from './callWhileCurrent';
import {onIdentityEnd, useGenerations, type Identity} from './identity';

/** One thing that a person wants done. However often they press, it is sent under one idempotency key. */
interface Intent {
  content: unknown;
  key: string;
  /** The request that is on its way. Another press waits for the same one. */
  sending?: Promise<unknown>;
  /** A request went unanswered, so the write may have happened. */
  inDoubt?: boolean;
  /** Rises with each press, and when other content is sent to the same address. Only the latest press gets the answer. */
  turn: number;
}

export interface IntentOptions {
  /** For an intent that outlives a reload, as a draft does. */
  idempotencyKey?: string;
  /** Called while the answer is missing: with the problem, or without once the write is known to have happened. */
  onDoubt: (problem?: ApiProblem) => void;
}

/** The result of a press that a later one has replaced, so that only the later one acts on the answer. */
export const SUPERSEDED = new ApiProblem(0, {code: 'network'});

const LONGEST_PAUSE = 4 * SECOND;

/** The latest for each address. */
const unanswered: Record<Identity, Map<string, Intent>> = {patient: new Map(), staff: new Map(), display: new Map()};
for (const identity of ['patient', 'staff'] as const) onIdentityEnd(identity, () => unanswered[identity].clear());

const isUndecided = (result: unknown): boolean => result instanceof ApiProblem && result.isTransient;

const mayHaveHappened = ({method, path, who}: Route, {code, isTransient}: ApiProblem): boolean =>
  isTransient &&
  !['offline', 'too_many_requests'].includes(code) &&
  // The server remembers no keys for these.
  !(method === 'GET' || path.startsWith('/auth/') || who.includes('anyone'));

/** Undefined while the server cannot say. */
const hasHappened = (identity: Identity, {key}: Intent): Promise<boolean | undefined> =>
  callWhileCurrent(identity, resumingRoutes.keyUse, {query: {key}}, {retries: 0}).then(
    ({answer}) => answer.used,
    (problem: unknown) => (isUndecided(problem) ? undefined : false),
  );

/**
 * `call` for a press. After a lost answer it stays pending, and asks the server whether the write has happened. If so,
 * it ends with the first answer, as if that had only been late. It never makes the write without a press.
 */
export async function sendIntent<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  input: Input<R>,
  {idempotencyKey = newId(), onDoubt}: IntentOptions,
): Promise<Reply<AnswerFor<I, R>>> {
  type Result = Reply<AnswerFor<I, R>> | ApiProblem;
  const generation = useGenerations.getState()[identity];
  const hasEnded = (): boolean => useGenerations.getState()[identity] !== generation;
  const intents = unanswered[identity];
  const address = `${route.method} ${addressOf(route, input)}`;
  // `shown` is left out: this write's own live update changes it, and a second press is still the same intent.
  const content = route.upload ? input.body : JSON.stringify(input.body);
  const earlier = intents.get(address);
  const intent: Intent = earlier && earlier.content === content ? earlier : {content, key: idempotencyKey, turn: 0};
  if (earlier?.inDoubt) earlier.turn++;
  const turn = ++intent.turn;
  intents.set(address, intent);

  // A retry of the change before this one must not arrive last, and put its values back.
  const changeBefore = route.method === 'PATCH' && earlier?.sending;

  async function request(): Promise<Result> {
    if (changeBefore) await changeBefore;
    const result = await callWhileCurrent(identity, route, input, {idempotencyKey: intent.key}).catch(asApiProblem);
    if (!(result instanceof ApiProblem)) return result;
    intent.inDoubt ||= mayHaveHappened(route, result);
    if (result.code !== 'key_reused') return result;
    // A draft's key has been used for the same text, sent in another way.
    intent.key = newId();
    return request();
  }

  async function send(): Promise<Result> {
    const result = await (intent.sending ??= request().finally(() => (intent.sending = undefined)));
    if (turn !== intent.turn) throw SUPERSEDED;
    return result as Result;
  }

  let result = await send();
  let happened: boolean | undefined;
  // A server that has answered, if only with an error, can be asked at once.
  let pause = result instanceof ApiProblem && result.status === 0 ? SECOND : 0;
  while (intent.inDoubt && isUndecided(result)) {
    if (pause > 0 && !happened) onDoubt(result as ApiProblem);
    if (pause > 0) await new Promise(resolve => setTimeout(resolve, pause));
    // Asked before every replay: under a key that has expired, it would be a new write.
    happened = !hasEnded() && (await hasHappened(identity, intent));
    if (hasEnded() || turn !== intent.turn) throw SUPERSEDED;
    // The key is kept, since the write may still be on its way.
    if (happened === false) break;
    if (happened && pause > 0) onDoubt();
    if (happened) result = await send();
    pause = Math.min(pause + SECOND, LONGEST_PAUSE);
  }
  if (!isUndecided(result) && intents.get(address) === intent) intents.delete(address);
  if (result instanceof ApiProblem) throw result;
  return result;
}
