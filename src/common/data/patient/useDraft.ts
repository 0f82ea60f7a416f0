import {useEffect, useState} from 'react';
import {serverNow} from '../../api/connection';
import {draftExpiry} from '../../domain/expiry';
import {nextStartOf} from '../../domain/queue/hours';
import {iso} from '../../domain/time';
import {usePractice} from '../practice';
import {changeKept, useKept, without} from './kept';

const idOf = (code: string, name: string): string => `${code}/${name}`;

/** What the patient had typed under this name when the form opened. */
export function useSavedDraft<Values>(name: string): Values | undefined {
  const id = idOf(usePractice().code, name);
  return useState(() => useKept.getState().drafts.find(draft => draft.id === id)?.values as Values | undefined)[0];
}

export function useHasDraft(name: string): boolean {
  const id = idOf(usePractice().code, name);
  return useKept(({drafts}) => drafts.some(draft => draft.id === id));
}

export const dropDraft = (code: string, name: string): Promise<void> =>
  changeKept(({drafts}) => ({drafts: without(drafts, idOf(code, name))}));

/** Saves the values as they change. Pass null while there is nothing to keep. */
export function useKeepDraft(name: string, values: unknown): void {
  const {code, queues} = usePractice();
  const opensAt = nextStartOf(queues);
  const text = JSON.stringify(values);
  useEffect(() => {
    if (text === 'null') return void dropDraft(code, name);
    const expiresAt = iso(draftExpiry(serverNow(), opensAt === null ? null : Date.parse(opensAt)));
    const draft = {id: idOf(code, name), code, expiresAt, values: JSON.parse(text) as unknown};
    void changeKept(({drafts}) => ({drafts: [...without(drafts, draft.id), draft]}));
  }, [code, name, opensAt, text]);
}
