import * as z from 'zod/mini';
import {check, commonProblems} from '../../src/common/contract/problems';
import type {Route} from '../../src/common/contract/route';
import {readPracticeCode} from '../../src/common/domain/practiceCode';
import type {Caller} from '../core/caller';
import type {AnyRequest, Endpoint, ScopedEndpoint} from '../core/feature';
import {once} from '../core/idempotency';
import {found, invalidInput, notFound, Refusal} from '../core/refusal';
import type {Scope} from '../core/scope';

export function parseInput(schema: z.ZodMiniType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const {value, fields} = check(schema, input ?? {});
  if (fields) throw invalidInput(fields);
  return value;
}

export function parseParams(params: Record<string, string | undefined>): Record<string, string> {
  if (Object.values(params).some(value => !value || value.includes('\0'))) throw notFound();
  return params as Record<string, string>;
}

/** Only what the caller's schema declares leaves the server. */
export function shapeAnswer(route: Route, caller: Caller, value: unknown): unknown {
  const schema = (caller.kind === 'staff' && route.staffAnswer) || route.answer;
  return schema ? z.parse(schema, value) : undefined;
}

export async function practiceOf({via}: ScopedEndpoint, request: AnyRequest): Promise<string> {
  const {caller, params, services} = request;
  if ('practiceId' in caller) return caller.practiceId;
  if (via) return services.store.ownerOf(...via(request));
  return services.store.practiceWithCode(found(readPracticeCode(params.code ?? '')));
}

export function refuseSuspended(scope: Scope): void {
  if (scope.practice.suspendedAt !== null) throw new Refusal(commonProblems.practice_suspended);
}

export interface Outcome {
  value: unknown;
  rev?: number;
}

/** Runs a checked request in the kind of transaction that its route needs. */
export async function dispatch(endpoint: Endpoint, request: AnyRequest, key: string | undefined): Promise<Outcome> {
  const {store, keys} = request.services;
  const {route} = endpoint;
  let rev: number | undefined;

  const write = (practiceId: string, work: (scope: Scope) => unknown): Promise<unknown> =>
    store.write(practiceId, scope => {
      refuseSuspended(scope);
      let replayed = true;
      const place = {db: scope.shared, now: scope.now, practiceId, sealer: scope};
      return once(place, route, request, key, () => {
        replayed = false;
        return work(scope);
        // A replay is as old as the first answer, so it may not claim this revision.
      }).finally(() => (rev = replayed ? undefined : scope.rev));
    });

  if ('unscoped' in endpoint) {
    const value = await endpoint.unscoped({
      ...request,
      write,
      transaction: work =>
        store.transaction(transaction =>
          once({...transaction, practiceId: null, sealer: keys}, route, request, key, () => work(transaction)),
        ),
    });
    return {value, rev};
  }

  const practiceId = await practiceOf(endpoint, request);
  if (route.method !== 'GET') {
    const value = await write(practiceId, scope => endpoint.run({...request, scope}));
    return {value, rev};
  }
  return store.read(practiceId, async scope => {
    refuseSuspended(scope);
    return {value: await endpoint.run({...request, scope}), rev: scope.rev};
  });
}
