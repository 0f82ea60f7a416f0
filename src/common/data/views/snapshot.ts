import type {ApiProblem} from '../../api/ApiProblem';
import type {Instant} from '../../domain/time';

/** What is known of one address: its view, or the server's refusal of it. */
export interface Snapshot {
  view?: unknown;
  problem?: ApiProblem;
  rev?: number;
  /** Moments on this device; 0 for what came from disk or a mirror. */
  askedAt: number;
  receivedAt: number;
}

type Parts = Record<string, unknown>;

const hasParts = (value: unknown): value is Parts => typeof value === 'object' && value !== null;

/** Unchanged parts keep their identity, and a record keeps it when its list shifts, so only changed rows are drawn. */
function keepingUnchanged(held: unknown, incoming: unknown): unknown {
  if (!hasParts(held) || !hasParts(incoming) || Array.isArray(held) !== Array.isArray(incoming)) return incoming;
  const idOf = (part: unknown): unknown => (hasParts(part) ? part.id : undefined);
  const byId = Array.isArray(held) ? new Map(held.map(part => [idOf(part), part])) : undefined;
  const parts = Object.entries(incoming).map(([key, part]): [string, unknown] => [
    key,
    keepingUnchanged(byId && idOf(part) ? byId.get(idOf(part)) : held[key], part),
  ]);
  if (parts.length === Object.keys(held).length && parts.every(([key, part]) => key in held && part === held[key]))
    return held;
  return byId ? parts.map(([, part]) => part) : Object.fromEntries(parts);
}

/**
 * The higher revision wins. So does whatever was asked for after the held one arrived: it cannot be older, and
 * after a restore from backup it is the only way forward.
 */
export function newer(held: Snapshot | undefined, incoming: Snapshot): Snapshot {
  if (!held) return incoming;
  const wins = incoming.askedAt > held.receivedAt || (incoming.rev ?? -1) >= (held.rev ?? Infinity);
  return wins ? {...incoming, view: keepingUnchanged(held.view, incoming.view)} : held;
}

/** Drops every record whose `expiresAt` has come; the same value comes back if there is none. */
export function withoutExpired(value: unknown, now: Instant): unknown {
  if (!hasParts(value)) return value;
  if (Date.parse(value.expiresAt as string) <= now) return undefined;
  const before = Object.entries(value);
  const after = before.map(([key, part]): [string, unknown] => [key, withoutExpired(part, now)]);
  if (after.every(([, part], index) => part === before[index]?.[1])) return value;
  if (Array.isArray(value)) return after.map(([, part]) => part).filter(part => part !== undefined);
  return Object.fromEntries(after.map(([key, part]) => [key, part ?? null]));
}
