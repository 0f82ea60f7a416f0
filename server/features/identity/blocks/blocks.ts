import {randomUUID} from 'node:crypto';
import {ticketProblems} from '#common/contract/tickets';
import {RETENTION, type Instant} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    /** The column is not called `deviceRef`, so that "Delete my data" does not lift the block. */
    deviceBlocks: {id: string; practiceId: string; blockedRef: string; expiresAt: Instant};
  }
}

const blockExpiry = keptFor(RETENTION);

export async function blockDevice(scope: Scope, deviceRef: string): Promise<string> {
  const id = randomUUID();
  await scope.insert('deviceBlocks', {id, blockedRef: deviceRef, expiresAt: blockExpiry(scope.now)}).execute();
  return id;
}

export async function liftBlock(scope: Scope, id: string): Promise<void> {
  await scope.delete('deviceBlocks').where('id', '=', id).execute();
}

const listBlocks = cached(scope => scope.from('deviceBlocks').selectAll().execute());

export async function refuseBlocked(scope: Scope, deviceRef: string): Promise<void> {
  if ((await listBlocks(scope)).some(({blockedRef}) => blockedRef === deviceRef))
    throw new Refusal(ticketProblems.device_blocked);
}
