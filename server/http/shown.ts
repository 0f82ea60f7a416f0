import {isDeepStrictEqual} from 'node:util';
import * as z from 'zod/mini';
import {commonProblems, shownProblems} from '#common/contract/problems';
import type {Route} from '#common/contract/route';
import type {AnyRequest, Endpoint} from '#server/core/feature';
import {invalidInput, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';

type Values = Record<string, unknown>;

const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function readJson(text: unknown): unknown {
  try {
    return JSON.parse(text as string);
  } catch {
    return text;
  }
}

/** What the person saw of the record that they are changing: in the body, or in the query where the body is a file. */
export function parseShown(route: Route, {body, query}: {body: unknown; query: unknown}): Values | undefined {
  const shown = route.upload ? readJson((query as Values).shown) : isObject(body) ? body.shown : undefined;
  if (!route.shown || shown === undefined) return undefined;
  const {shape} = route.shown;
  // A misspelt field must not pass for a check.
  if (!isObject(shown) || Object.keys(shown).some(name => !Object.hasOwn(shape, name))) {
    throw invalidInput({shown: {code: 'invalid'}});
  }
  return shown;
}

/** Of an object, only the keys that were sent count, so that `{booking: {id}}` is enough to name a booking. */
function isAsShown(shown: unknown, current: unknown): boolean {
  if (!isObject(shown) || !isObject(current)) return isDeepStrictEqual(shown, current ?? null);
  return Object.entries(shown).every(([name, value]) => isAsShown(value, current[name]));
}

/** Refuses a write whose record is no longer as it was shown. Runs in the write's transaction, before the handler. */
export async function refuseIfChanged(scope: Scope, {route, current}: Endpoint, request: AnyRequest): Promise<void> {
  const {shown, caller, body} = request;
  if (!shown || !route.shown || !current) return;
  // The refusal quotes the staff's view of the record.
  if (caller.kind !== 'staff') throw new Refusal(commonProblems.forbidden);
  const record: Values = z.parse(route.shown, await current({...request, scope}));
  const wanted = route.method === 'PATCH' && isObject(body) ? body : {};
  const changed = Object.keys(shown).filter(
    name => !isAsShown(shown[name], record[name]) && !isDeepStrictEqual(wanted[name], record[name] ?? null),
  );
  if (changed.length === 0) return;
  throw new Refusal(shownProblems.changed_meanwhile, {
    current: Object.fromEntries(changed.map(name => [name, record[name] ?? null])),
  });
}
