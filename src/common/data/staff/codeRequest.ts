import {useEffect, useRef} from 'react';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {serverNow} from '#common/client/connection';
import {onIdentityEnd} from '#common/client/identity';
import {queryClient} from '#common/client/views/cache';
import {accountRoutes, CODE_LIFETIME, type MailState} from '#common/contract/accounts';
import {addressOf} from '#common/contract/route';
import {SECOND, type Instant} from '#common/domain/time';
import {onStoredElsewhere, storage} from '#common/platform/storage';
import {newId} from '#common/platform/storage/ids';
import {useAction, type Outcome} from '../useAction';
import {useView} from '../useView';

export interface CodeRequest {
  email: string;
  /** Names the request, also in a URL. */
  attempt: string;
  /** Goes with every try of this code, so that one whose answer got lost can be repeated. */
  signInAttempt: string;
  expiresAt: Instant;
}

interface Stored {
  request: CodeRequest | null;
}

const KEY = 'signIn';

/** The code that is awaited. It is on disk, because reading the mail may reload the page or close the app. */
export const useCodeRequest = create<Stored>()(
  persist((): Stored => ({request: null}), {
    name: KEY,
    storage: createJSONStorage(() => storage),
    merge(stored) {
      const request = (stored as Stored | undefined)?.request;
      return {request: request && request.expiresAt > serverNow() ? request : null};
    },
  }),
);

export const dropCodeRequest = (): void => void useCodeRequest.setState({request: null});

onIdentityEnd('staff', dropCodeRequest);
onStoredElsewhere(key => key === KEY && void useCodeRequest.persist.rehydrate());

export function useAskForCode(): {ask: (email: string) => Promise<Outcome<undefined>>; busy: boolean} {
  const {run, busy} = useAction('staff', accountRoutes.requestCode);
  const unanswered = useRef<{email: string; attempt: string}>(undefined);

  async function ask(email: string): Promise<Outcome<undefined>> {
    const body = unanswered.current?.email === email ? unanswered.current : {email, attempt: newId()};
    unanswered.current = body;
    const outcome = await run({body});
    if (outcome.ok) {
      unanswered.current = undefined;
      useCodeRequest.setState({request: {...body, signInAttempt: newId(), expiresAt: serverNow() + CODE_LIFETIME}});
    }
    return outcome;
  }

  return {ask, busy};
}

const ASK_AGAIN_AFTER: Partial<Record<MailState, number>> = {
  sending: SECOND / 2,
  delayed: 2 * SECOND,
  sent: 30 * SECOND,
};

/** What became of the code's mail. Null once the code is used or too old, and where a flood made none. */
export function useCodeMail({attempt}: CodeRequest): MailState | null {
  const {data} = useView('staff', accountRoutes.codeMail, {params: {attempt}});
  const mail = data ? data.mail : 'sending';
  useEffect(() => {
    const every = mail && ASK_AGAIN_AFTER[mail];
    if (!every) return;
    const queryKey = ['staff', addressOf(accountRoutes.codeMail, {params: {attempt}})];
    const timer = setInterval(() => void queryClient.refetchQueries({queryKey}, {cancelRefetch: false}), every);
    return () => clearInterval(timer);
  }, [attempt, mail]);
  return mail;
}
