import type {Instant} from '#common/domain/time';
import type {ApiProblem} from '../ApiProblem';

/** What is known of one address: its view, or the server's refusal of it. */
export interface Snapshot {
  view?: unknown;
  problem?: ApiProblem;
  rev?: number;
  /** Values of `nextMoment`; 0 for what came from disk or a mirror. */
  askedAt: number;
  receivedAt: number;
}

/** The part of a snapshot that a screen draws. */
export type Shown = Pick<Snapshot, 'view' | 'problem'> & {fromDisk: boolean};

export const shownOf = ({view, problem, receivedAt}: Snapshot): Shown => ({view, problem, fromDisk: receivedAt === 0});

type Parts = Record<string, unknown>;

const hasParts = (value: unknown): value is Parts => typeof value === 'object' && value !== null;

/** Unchanged parts keep their identity, and a record keeps it when its list shifts, so only changed rows are drawn. */
function keepingUnchanged(held: unknown, incoming: unknown): unknown {
  if (!hasParts(held) || !hasParts(incoming) || Array.isArray(held) !== Array.isArray(incoming)) return incoming;
  const byId = Array.isArray(held) ? new Map(held.map(part => [hasParts(part) && part.id, part])) : undefined;
  const kept = (Array.isArray(incoming) ? [...incoming] : {...incoming}) as Parts;
  const keys = Object.keys(kept);
  for (const key of keys) {
    const part = kept[key];
    if (hasParts(part)) kept[key] = keepingUnchanged(byId && part.id ? byId.get(part.id) : held[key], part);
  }
  const unchanged =
    keys.length === Object.keys(held).length && keys.every(key => key in held && kept[key] === held[key]);
  return unchanged ? held : kept;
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

const isExpired = ({expiresAt}: Parts, now: Instant): boolean =>
  typeof expiresAt === 'string' && Date.parse(expiresAt) <= now;

const holdsExpired = (value: unknown, now: Instant): value is Parts =>
  hasParts(value) && (isExpired(value, now) || Object.values(value).some(part => holdsExpired(part, now)));

/** Drops every record whose `expiresAt` has come; the same value comes back if there is none. */
export function withoutExpired(value: unknown, now: Instant): unknown {
  if (!holdsExpired(value, now)) return value;
  if (isExpired(value, now)) return undefined;
  const after = Object.entries(value).map(([key, part]): [string, unknown] => [key, withoutExpired(part, now)]);
  if (Array.isArray(value)) return after.map(([, part]) => part).filter(part => part !== undefined);
  return Object.fromEntries(after.map(([key, part]) => [key, part ?? null]));
}
