import {randomUUID} from 'node:crypto';
import type {JSONColumnType} from 'kysely';
import {kindProblems, type Kind, type KindInput, type StarterInput} from '#common/contract/kinds';
import {KIND_LIMITS, onlineQueueIds, unusedColor} from '#common/domain/booking/kinds';
import {STARTER_KINDS, type StarterKind} from '#common/domain/booking/starterKinds';
import type {Language} from '#common/domain/languages';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';

declare module '#server/db/tables' {
  interface Tables {
    kinds: Omit<Kind, 'queueIds'> & {practiceId: string; queueIds: JSONColumnType<string[]>; sortIndex: number};
  }
}

declare module '#server/core/events' {
  interface Events {
    /** A listener may refuse. */
    kind_deleting: {kindId: string};
  }
}

export const listKinds = async (scope: Scope): Promise<Kind[]> =>
  [...(await scope.allRows('kinds'))].sort((a, b) => a.sortIndex - b.sortIndex);

/** With only those of their queues that patients can book. */
export async function listOnlineKinds(scope: Scope): Promise<Kind[]> {
  const queues = await scope.allRows('queues');
  const kinds = (await listKinds(scope)).map(kind => ({...kind, queueIds: onlineQueueIds(kind, queues)}));
  return kinds.filter(({queueIds}) => queueIds.length > 0);
}

/** Refuses with 404. */
export const findKind = async (scope: Scope, id: string): Promise<Kind> =>
  found((await scope.allRows('kinds')).find(kind => kind.id === id));

export async function kindExists(scope: Scope): Promise<(kindId: string) => boolean> {
  const ids = new Set((await scope.allRows('kinds')).map(({id}) => id));
  return id => ids.has(id);
}

/** As they are stored: each once, and all the practice's own. */
async function ownQueues(scope: Scope, ids: string[]): Promise<string> {
  for (const id of ids) found(await scope.findRow('queues', id));
  return JSON.stringify([...new Set(ids)]);
}

export async function addKind(scope: Scope, input: KindInput, starter: string | null = null): Promise<Kind> {
  const others = await scope.allRows('kinds');
  if (others.length >= KIND_LIMITS.kinds) {
    throw new Refusal(kindProblems.kind_limit, {details: {limit: KIND_LIMITS.kinds}});
  }
  const id = randomUUID();
  await scope.insertRow('kinds', {
    id,
    starter,
    name: input.name,
    hint: input.hint ?? null,
    minutes: input.minutes,
    color: input.color ?? unusedColor(others),
    queueIds: await ownQueues(scope, input.queueIds),
    online: input.online ?? true,
    needsReferral: input.needsReferral ?? false,
    sortIndex: Math.max(0, ...others.map(({sortIndex}) => sortIndex)) + 1,
  });
  return findKind(scope, id);
}

export async function addStarters(scope: Scope, {items}: StarterInput, language: Language): Promise<Kind[]> {
  const added: Kind[] = [];
  for (const {starter, queueIds} of items) {
    if ((await listKinds(scope)).some(kind => kind.starter === starter)) continue;
    const {name, hint, ...rest}: StarterKind = STARTER_KINDS[starter];
    added.push(await addKind(scope, {...rest, name: name[language], hint: hint?.[language], queueIds}, starter));
  }
  return added;
}

export async function changeKind(scope: Scope, id: string, changes: Partial<KindInput>): Promise<Kind> {
  const {queueIds} = await findKind(scope, id);
  await scope.updateRow('kinds', id, {...changes, queueIds: await ownQueues(scope, changes.queueIds ?? queueIds)});
  return findKind(scope, id);
}

export async function removeKind(scope: Scope, id: string): Promise<void> {
  await findKind(scope, id);
  await scope.emit({type: 'kind_deleting', kindId: id});
  await scope.delete('kinds').where('id', '=', id).execute();
}

export async function takeQueueOutOfKinds(scope: Scope, queueId: string): Promise<void> {
  for (const {id, queueIds} of await listKinds(scope)) {
    if (!queueIds.includes(queueId)) continue;
    await scope.updateRow('kinds', id, {queueIds: JSON.stringify(queueIds.filter(other => other !== queueId))});
  }
}
