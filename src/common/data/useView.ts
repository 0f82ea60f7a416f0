import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {asApiProblem, type ApiProblem} from '#common/client/ApiProblem';
import {call, type AnswerFor, type Reply} from '#common/client/call';
import type {Identity} from '#common/client/identity';
import {nextMoment} from '#common/client/live/transport';
import {applyUpdate, queryClient} from '#common/client/views/cache';
import {noteFreshness} from '#common/client/views/freshness';
import {shownOf, type Snapshot} from '#common/client/views/snapshot';
import {isFollowed, watch} from '#common/client/views/subscriptions';
import {addressOf, type Input, type Route} from '#common/contract/route';
import {problemText} from './problemText';

/** Fits the `Loaded` component. With neither data nor a problem, it is loading. */
export interface View<Data> {
  data: Data | undefined;
  /** The data is what the device had stored, and the server has not confirmed it yet. */
  fromDisk?: boolean;
  problem?: ApiProblem;
  errorText?: string;
  retry: () => void;
}

export interface ViewOptions {
  /** Keeps a patient's view off the disk: for what is large, or of no use offline. */
  memoryOnly?: boolean;
}

/** A refusal is an answer too, and replaces what was shown. A failure leaves the last view in place. */
export async function fetchSnapshot<R extends Route>(identity: Identity, route: R, input: Input<R>): Promise<Snapshot> {
  const askedAt = nextMoment();
  const onRetry = (): void => noteFreshness([identity, addressOf(route, input)], false);
  try {
    const {answer, rev} = await call(identity, route, input, {onRetry});
    return {view: answer, rev, askedAt, receivedAt: nextMoment()};
  } catch (error) {
    const problem = asApiProblem(error);
    if (problem.isTransient) throw problem;
    return {problem, askedAt, receivedAt: nextMoment()};
  }
}

/** Reads a GET route, and keeps it current if it is live. Pass `null` as input to read nothing yet. */
export function useView<I extends Identity, R extends Route & {method: 'GET'}>(
  identity: I,
  route: R,
  input: Input<R> | null,
  {memoryOnly = false}: ViewOptions = {},
): View<AnswerFor<I, R>> {
  const address = input && addressOf(route, input);
  const live = route.live === true;
  const query = useQuery(
    {
      queryKey: [identity, address],
      queryFn: () => fetchSnapshot(identity, route, input as Input<R>),
      select: shownOf,
      enabled: input !== null,
      refetchOnMount: () => !(address && isFollowed(identity, address)),
      meta: {live, memoryOnly},
      ...(memoryOnly && {gcTime: 0}),
    },
    queryClient,
  );
  const {data, error, refetch} = query;
  useEffect(() => (live && address ? watch(identity, address) : undefined), [identity, address, live]);

  const problem = data?.problem ?? (error ? asApiProblem(error) : undefined);
  return {
    data: data?.view as AnswerFor<I, R> | undefined,
    fromDisk: data?.fromDisk === true,
    problem,
    errorText: problem && problemText(problem),
    retry: () => void refetch(),
  };
}

/** Shows a write's answer as the view of a GET route, such as a new ticket on My wait, unless a newer one is held. */
export function showReply<I extends Identity, R extends Route>(
  identity: I,
  route: R,
  input: Input<R>,
  {answer, rev}: Reply<AnswerFor<I, R>>,
): void {
  applyUpdate([identity, addressOf(route, input)], {view: answer, rev: rev ?? 0});
}
