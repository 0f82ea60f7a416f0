import {randomUUID} from 'node:crypto';
import type {Problem} from '#common/contract/problems';
import {ticketProblems} from '#common/contract/tickets';
import {RETENTION, type Instant} from '#common/domain/time';
import {Refusal} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    /** Of a device or a source. The column is not called `deviceRef`, so that "Delete my data" does not lift the block. */
    deviceBlocks: {id: string; practiceId: string; blockedRef: string; expiresAt: Instant};
  }
}

declare module '#server/core/events' {
  interface Events {
    /** By an undo, so what was removed with the block is to come back. A listener may refuse. */
    block_lifted: {blockId: string};
  }
}

const listBlocks = cached(scope => scope.from('deviceBlocks').selectAll().execute());

/** The block's id is the beginning of each row's. */
export async function addToBlock(
  scope: Scope,
  blockId: string,
  refs: readonly string[],
  lasts = RETENTION,
): Promise<void> {
  const expiresAt = keptFor(lasts)(scope.now);
  for (const blockedRef of refs) {
    await scope.insertRow('deviceBlocks', {id: `${blockId}/${randomUUID()}`, blockedRef, expiresAt});
  }
}

/** Blocks devices and sources together. */
export async function block(scope: Scope, refs: readonly string[]): Promise<string> {
  const blockId = randomUUID();
  await addToBlock(scope, blockId, refs);
  return blockId;
}

export async function liftBlock(scope: Scope, blockId: string): Promise<void> {
  for (const {id} of await listBlocks(scope)) {
    if (id.startsWith(blockId)) await scope.delete('deviceBlocks').where('id', '=', id).execute();
  }
  await scope.emit({type: 'block_lifted', blockId});
}

/** It may be a real patient whom this hits, so they are given another way to the practice. */
export const refusalWithPhone = ({practice: {phone}}: Scope, problem: Problem): Refusal =>
  new Refusal(problem, phone ? {details: {phone}, message: `${problem.message}. Phone the practice: ${phone}`} : {});

export const isBlocked = async (scope: Scope, ref: string): Promise<boolean> =>
  (await listBlocks(scope)).some(({blockedRef}) => blockedRef === ref);

export async function refuseBlocked(scope: Scope, ref: string): Promise<void> {
  if (await isBlocked(scope, ref)) throw refusalWithPhone(scope, ticketProblems.device_blocked);
}
