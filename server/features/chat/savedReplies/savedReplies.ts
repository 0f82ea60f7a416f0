import {randomUUID} from 'node:crypto';
import {savedReplyProblems, type SavedReply} from '#common/contract/savedReplies';
import {LIMITS} from '#common/domain/limits';
import {REPLY_PRESETS} from '#common/domain/notices/presets';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    savedReplies: SavedReply & {practiceId: string; sortIndex: number};
  }
}

export const listReplies = (scope: Scope): Promise<SavedReply[]> =>
  scope.from('savedReplies').select(['id', 'preset', 'text']).orderBy('sortIndex').orderBy('id').execute();

export const findReply = async (scope: Scope, id: string): Promise<SavedReply> =>
  found((await listReplies(scope)).find(reply => reply.id === id));

/** They stand in front of the practice's own. */
export async function addBuiltInReplies(scope: Scope): Promise<void> {
  const present = (await listReplies(scope)).map(reply => reply.preset);
  const rows = REPLY_PRESETS.map((preset, index) => ({
    id: randomUUID(),
    preset,
    text: null,
    sortIndex: index - REPLY_PRESETS.length,
  })).filter(row => !present.includes(row.preset));
  if (rows.length > 0) await scope.insert('savedReplies', rows).execute();
}

async function makeRoomFor(scope: Scope, id: string): Promise<void> {
  const others = (await listReplies(scope)).filter(reply => !reply.preset && reply.id !== id);
  if (others.length >= LIMITS.savedReplies) {
    throw new Refusal(savedReplyProblems.saved_reply_limit, {details: {limit: LIMITS.savedReplies}});
  }
}

export async function addReply(scope: Scope, text: string): Promise<SavedReply> {
  const reply = {id: randomUUID(), preset: null, text};
  await makeRoomFor(scope, reply.id);
  await scope.insert('savedReplies', {...reply, sortIndex: scope.rev}).execute();
  return reply;
}

export async function changeReply(scope: Scope, id: string, text: string): Promise<SavedReply> {
  const changed = scope.update('savedReplies').set({preset: null, text}).where('id', '=', id);
  const reply = found(await changed.returning(['id', 'preset', 'text']).executeTakeFirst());
  await makeRoomFor(scope, id);
  return reply;
}

export async function removeReply(scope: Scope, id: string): Promise<void> {
  found(await scope.delete('savedReplies').where('id', '=', id).returning('id').executeTakeFirst());
}
