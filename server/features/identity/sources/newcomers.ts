// On the practice's Wi-Fi the address tells nobody apart. But a prankster's devices appear one right after another.
import {ticketProblems} from '#common/contract/tickets';
import {NEWCOMERS_PAUSED_FOR, RUSH_GAP} from '#common/domain/practice/shares';
import {isActive} from '#common/domain/queue/states';
import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {addToBlock, isBlocked, refusalWithPhone} from '../blocks/blocks';
import {sentFrom} from './holdings';

/** A device, with the first record that it sent from a source. */
export interface Newcomer {
  id: string;
  deviceRef: string;
  sentAt: Instant;
}

/** The earliest comes first. */
export async function newcomersAt(scope: Scope, sourceRef: string): Promise<Newcomer[]> {
  const sent: Newcomer[] = [];
  for (const table of ['tickets', 'bookings', 'messages', 'requests'] as const) {
    for (const {id, deviceRef, originAt} of await sentFrom(scope, sourceRef, table)) {
      if (deviceRef) sent.push({id, deviceRef, sentAt: originAt ?? 0});
    }
  }
  const firsts = new Map<string, Newcomer>();
  for (const one of sent.sort((a, b) => a.sentAt - b.sentAt)) {
    if (!firsts.has(one.deviceRef)) firsts.set(one.deviceRef, one);
  }
  return [...firsts.values()];
}

/** The other devices of this one's rush: a chain of newcomers, each within `RUSH_GAP` of the one before. */
export function rushAround(newcomers: readonly Newcomer[], deviceRef: string): Newcomer[] {
  const rushes: Newcomer[][] = [];
  for (const one of newcomers) {
    const rush = rushes.at(-1);
    if (rush && one.sentAt - (rush.at(-1)?.sentAt ?? 0) <= RUSH_GAP) rush.push(one);
    else rushes.push([one]);
  }
  const isIt = (one: Newcomer): boolean => one.deviceRef === deviceRef;
  return rushes.find(rush => rush.some(isIt))?.filter(one => !isIt(one)) ?? [];
}

const pauseRefOf = (sourceRef: string): string => `newcomers ${sourceRef}`;

export const pauseNewcomers = (scope: Scope, blockId: string, sourceRef: string): Promise<void> =>
  addToBlock(scope, blockId, [pauseRefOf(sourceRef)], NEWCOMERS_PAUSED_FOR);

/** Whoever already has something with the practice carries on. The others are in the building, and can ask at the desk. */
export async function refusePausedNewcomer(scope: Scope, sourceRef: string, deviceRef: string): Promise<void> {
  if (!(await isBlocked(scope, pauseRefOf(sourceRef)))) return;
  if ((await scope.rowsWhere('tickets', 'deviceRef', deviceRef)).some(isActive)) return;
  for (const table of ['bookings', 'threads', 'requests'] as const) {
    if ((await scope.rowsWhere(table, 'deviceRef', deviceRef)).length > 0) return;
  }
  throw refusalWithPhone(scope, ticketProblems.address_limit);
}
