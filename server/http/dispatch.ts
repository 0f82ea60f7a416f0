import * as z from 'zod/mini';
import {check, commonProblems} from '#common/contract/problems';
import type {Route} from '#common/contract/route';
import type {Caller} from '#server/core/caller';
import type {AnyRequest, Endpoint} from '#server/core/feature';
import {invalidInput, notFound, Refusal} from '#server/core/refusal';
import {once, type KeyPlace} from '#server/db/idempotency';
import type {Scope} from '#server/db/scope';
import {auditAdminWrite} from '#server/features/identity';
import {practiceOfCode} from './codeGuessing';
import {enforceLimits} from './limits';
import {refuseIfChanged} from './shown';

const compiledSchemas = new WeakMap<z.ZodMiniType, z.ZodMiniType>();

/** On first use, so that start-up does not pay for it. */
function compiled(schema: z.ZodMiniType): z.ZodMiniType {
  const fast = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, fast);
  return fast;
}

export function parseInput(schema: z.ZodMiniType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const {value, fields} = check(compiled(schema), input ?? {});
  if (fields) throw invalidInput(fields);
  return value;
}

export function parseParams(params: Record<string, string | undefined>): Record<string, string> {
  if (Object.values(params).some(value => !value || value.includes('\0'))) throw notFound();
  return params as Record<string, string>;
}

/** As parsing does, but a field may be missing: an answer that an earlier release stored lacks those added since. */
function declaredPart(schema: z.core.$ZodType, value: unknown): unknown {
  if (value === undefined || value === null) return value;
  if (schema instanceof z.ZodMiniOptional || schema instanceof z.ZodMiniNullable) {
    return declaredPart(schema.def.innerType, value);
  }
  if (schema instanceof z.ZodMiniArray) return (value as unknown[]).map(item => declaredPart(schema.def.element, item));
  if (!(schema instanceof z.ZodMiniObject)) return z.parse(schema, value);
  const fields = Object.entries<z.core.$ZodType>(schema.shape);
  return Object.fromEntries(
    fields.map(([name, field]) => [name, declaredPart(field, (value as Record<string, unknown>)[name])]),
  );
}

/** Only what the caller's schema declares leaves the server. */
export function shapeAnswer(route: Route, caller: Caller, value: unknown, isReplay = false): unknown {
  const schema = (caller.kind === 'staff' && route.staffAnswer) || route.answer;
  if (!schema) return undefined;
  return isReplay ? declaredPart(schema, value) : z.parse(compiled(schema), value);
}

export async function practiceOf(endpoint: Endpoint, request: AnyRequest): Promise<string> {
  const {caller, services} = request;
  if ('practiceId' in caller) return caller.practiceId;
  if ('via' in endpoint && endpoint.via) return services.owners.ofRow(...endpoint.via(request));
  return practiceOfCode(request);
}

export function refuseSuspended(scope: Scope, route?: Route): void {
  if (scope.practice.suspendedAt !== null && !route?.whileSuspended)
    throw new Refusal(commonProblems.practice_suspended);
}

export interface Outcome {
  value: unknown;
  rev?: number;
  isReplay: boolean;
}

/** Runs a checked request in the kind of transaction that its route needs. */
export async function dispatch(endpoint: Endpoint, request: AnyRequest, key: string | undefined): Promise<Outcome> {
  const {store, keys} = request.services;
  const {route} = endpoint;
  let rev: number | undefined;
  let isReplay = false;

  /** What every write passes, inside its own transaction. A replay passes none of it again. */
  const guarded = (place: KeyPlace, work: () => unknown): Promise<unknown> => {
    isReplay = true;
    return once(place, route, request, key, async () => {
      isReplay = false;
      const value = await work();
      await enforceLimits(place, route, request);
      return value;
    });
  };

  const write = (practiceId: string, work: (scope: Scope) => unknown): Promise<unknown> =>
    store.write(practiceId, scope => {
      refuseSuspended(scope, route);
      return guarded({db: scope.shared, now: scope.now, practiceId, sealer: scope}, async () => {
        await refuseIfChanged(scope, endpoint, request);
        await auditAdminWrite(scope, route, request);
        const value = await work(scope);
        if (request.caller.kind === 'staff') await scope.emit({type: 'staff_acted'});
        // Not for a replay, which is as old as the first answer.
        rev = scope.rev;
        return value;
      });
    });

  const read = async <Value>(work: (scope: Scope) => Value | Promise<Value>): Promise<Value> => {
    const practiceId = await practiceOf(endpoint, request);
    // So that the desk's long reads do not wait behind a stranger's.
    const lane = request.caller.kind === 'staff' ? practiceId : `${practiceId} patients`;
    const [value, readAt] = await store.read(
      practiceId,
      async scope => {
        refuseSuspended(scope, route);
        return [await work(scope), scope.rev] as const;
      },
      lane,
    );
    rev ??= readAt;
    return value;
  };

  if ('unscoped' in endpoint) {
    const value = await endpoint.unscoped({
      read,
      write,
      transaction: work =>
        store.transaction(transaction =>
          guarded({...transaction, practiceId: null, sealer: keys}, () => work(transaction)),
        ),
      ...request,
    });
    return {value, rev, isReplay};
  }

  const run = (scope: Scope): unknown => endpoint.run({scope, ...request});
  const value = await (route.method === 'GET' ? read(run) : write(await practiceOf(endpoint, request), run));
  return {value, rev, isReplay};
}
