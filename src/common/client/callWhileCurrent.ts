import type {Input, Route} from '#common/contract/route';
import {call, type AnswerFor, type CallOptions, type Reply} from './call';
import {onIdentityEnd, type Identity} from './identity';

/**
 * A `call` that is dropped if the person signs out or erases the device: it is not retried, and never settles.
 * So whatever was to follow it, such as a toast, an Undo or a second write, does not happen under the next identity.
 */
export function callWhileCurrent<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  input: Input<R>,
  options: Omit<CallOptions, 'signal'>,
): Promise<Reply<AnswerFor<I, R>>> {
  const ending = new AbortController();
  const stopListening = onIdentityEnd(identity, () => route.endsAccess || ending.abort());
  const {signal} = ending;
  return new Promise((resolve, reject) => {
    void call(identity, route, input, {...options, signal})
      .then(
        reply => signal.aborted || resolve(reply),
        (problem: Error) => signal.aborted || reject(problem),
      )
      .finally(stopListening);
  });
}
