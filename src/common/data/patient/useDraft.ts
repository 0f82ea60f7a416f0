import {useEffect, useState} from 'react';
import {serverNow} from '#common/client/connection';
import type {Practice} from '#common/contract/practices';
import {nextStartOf} from '#common/domain/queue/hours';
import {draftExpiry} from '#common/domain/requests/expiry';
import {iso, type Instant} from '#common/domain/time';
import {usePractice} from '../practice';
import {useFormDraft, type FormDraft} from '../useFormDraft';
import {changeLocalRecords, useLocalRecords, without, type Draft} from './localRecords';

const idOf = (code: string, name: string): string => `${code}/${name}`;

export const draftOf = (code: string, name: string): FormDraft | undefined =>
  useLocalRecords.getState().drafts.find(draft => draft.id === idOf(code, name));

/** What the patient had typed under this name when the form opened. */
export function useSavedDraft<Values>(name: string): Values | undefined {
  const {code} = usePractice();
  return useState(() => draftOf(code, name)?.values as Values | undefined)[0];
}

export function useHasDraft(name: string): boolean {
  const id = idOf(usePractice().code, name);
  return useLocalRecords(({drafts}) => drafts.some(draft => draft.id === id));
}

export const dropDraft = (code: string, name: string): Promise<void> =>
  changeLocalRecords(({drafts}) => ({drafts: without(drafts, idOf(code, name))}));

/** It outlasts the next opening of a queue, or `closedUntil` where that is known better. */
export function saveDraft(
  {code, queues}: Practice,
  name: string,
  draft: FormDraft,
  closedUntil?: Instant,
): Promise<void> {
  const opensAt = nextStartOf(queues.map(queue => ({startsAt: queue.startsAt ?? queue.opensAt})));
  const expiresAt = iso(draftExpiry(serverNow(), closedUntil ?? (opensAt === null ? null : Date.parse(opensAt))));
  const id = idOf(code, name);
  return changeLocalRecords(({drafts}) => ({drafts: [...without(drafts, id), {...draft, id, code, expiresAt}]}));
}

/** For a closure that became known after the last edit. */
async function prolongDraft(code: string, name: string, closedUntil: Instant): Promise<void> {
  const expiresAt = iso(draftExpiry(serverNow(), closedUntil));
  const endsSooner = (draft: Draft): boolean => draft.id === idOf(code, name) && draft.expiresAt < expiresAt;
  await changeLocalRecords(({drafts}) => ({
    drafts: drafts.map(draft => (endsSooner(draft) ? {...draft, expiresAt} : draft)),
  }));
}

/** Saves the values as they are edited, and follows the browser's other tabs. See `useFormDraft`. */
export function useKeepDraft<Values>(
  name: string,
  values: Values | null,
  restore: (values: Values | undefined) => void,
  closedUntil?: Instant,
): void {
  const practice = usePractice();
  const {code} = practice;
  const write = (draft: FormDraft | undefined): Promise<void> =>
    draft ? saveDraft(practice, name, draft, closedUntil) : dropDraft(code, name);
  useFormDraft({read: () => draftOf(code, name), write, subscribe: useLocalRecords.subscribe}, values, restore);
  useEffect(() => {
    if (closedUntil !== undefined) void prolongDraft(code, name, closedUntil);
  }, [code, name, closedUntil]);
}
