import {replaceEqualDeep} from '@tanstack/react-query';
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

/**
 * The higher revision wins. So does whatever was asked for after the held one arrived: it cannot be older, and
 * after a restore from backup it is the only way forward.
 */
export function newer(held: Snapshot | undefined, incoming: Snapshot): Snapshot {
  if (!held) return incoming;
  const wins = incoming.askedAt > held.receivedAt || (incoming.rev ?? -1) >= (held.rev ?? Infinity);
  // Unchanged parts keep their identity, so that only changed rows are drawn again.
  return wins ? {...incoming, view: replaceEqualDeep(held.view, incoming.view)} : held;
}

const expiryOf = (value: unknown): Instant => Date.parse((value as {expiresAt?: string} | null)?.expiresAt ?? '');

/** Drops every record whose `expiresAt` has come; the same value comes back if there is none. */
export function withoutExpired(value: unknown, now: Instant): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (expiryOf(value) <= now) return undefined;
  const before = Object.entries(value);
  const after = before.map(([key, part]): [string, unknown] => [key, withoutExpired(part, now)]);
  if (after.every(([, part], index) => part === before[index]?.[1])) return value;
  if (Array.isArray(value)) return after.map(([, part]) => part).filter(part => part !== undefined);
  return Object.fromEntries(after.map(([key, part]) => [key, part ?? null]));
}
