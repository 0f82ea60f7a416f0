import type {Scope} from '#server/db/scope';

/** Takes back an automatic message whose reason has gone. A thread that held nothing else goes with it. */
export async function withdrawMessage(scope: Scope, id: string): Promise<void> {
  const withdrawn = await scope.delete('messages').where('id', '=', id).returning('threadId').executeTakeFirst();
  if (!withdrawn) return;
  const {threadId} = withdrawn;
  const remaining = scope.from('messages').select('id').where('threadId', '=', threadId);
  const last = await remaining.orderBy('position', 'desc').limit(1).executeTakeFirst();
  if (!last) await scope.delete('threads').where('id', '=', threadId).where('automatic', '=', true).execute();
  await scope.updateRow('threads', threadId, {lastMessageId: last?.id ?? null});
}
