import {randomUUID} from 'node:crypto';
import {ticketProblems} from '../../../src/common/contract/tickets';
import {RETENTION, type Instant} from '../../../src/common/domain/time';
import {cached} from '../../core/cached';
import {Refusal} from '../../core/refusal';
import type {Scope} from '../../core/scope';
import {keptFor} from '../../core/retention';

declare module '../../adapters/database/tables' {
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
