import {hexToBytes} from '@noble/ciphers/utils.js';
import {useEffect} from 'react';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import {serverNow} from '#common/client/connection';
import {identityStore, onIdentityEnd} from '#common/client/identity';
import {withoutExpired} from '#common/client/views/snapshot';
import {resumingRoutes} from '#common/contract/resuming';
import {iso, RETENTION} from '#common/domain/time';
import {encryptedStore} from '#common/platform/storage/encryptedStore';
import {tabStorage} from '#common/platform/storage/tabStorage';
import {useFormDraft, type FormDraft} from '../useFormDraft';

interface StaffDraft extends FormDraft {
  name: string;
  expiresAt: string;
}

const STORED_AS = 'staffDrafts';

const useDrafts = identityStore('staff', (): {drafts: StaffDraft[]} => ({drafts: []}));

const current = (): StaffDraft[] => withoutExpired(useDrafts.getState().drafts, serverNow()) as StaffDraft[];

type Save = () => Promise<void>;

/**
 * Reads this tab's drafts, and gives the way to save them. A browser may put a tab's storage on disk, so they are
 * encrypted under a key that is never stored, and that the server gives only while the session lasts.
 */
async function openStore(): Promise<Save> {
  const {answer} = await callWhileCurrent('staff', resumingRoutes.draftKey, {}, {});
  const store = encryptedStore(tabStorage, async () => hexToBytes(answer.key));
  const stored = JSON.parse((await store.getItem(STORED_AS)) ?? '[]') as StaffDraft[];
  // What has been typed meanwhile is newer.
  useDrafts.setState({drafts: [...stored.filter(({name}) => !staffDraft(name)), ...current()]});
  const save = (): Promise<void> =>
    current().length > 0 ? store.setItem(STORED_AS, JSON.stringify(current())) : store.removeItem(STORED_AS);
  await save();
  return save;
}

let opened: Promise<Save | undefined> | undefined;

/** Without the key, or without storage, drafts last until the page is left. The next edit tries again. */
const open = (): Promise<Save | undefined> => (opened ??= openStore().catch(() => (opened = undefined)));

onIdentityEnd('staff', () => {
  opened = undefined;
  tabStorage.removeItem(STORED_AS).catch(() => {});
});

/** Brings back what this tab held before it was reloaded. */
export async function loadStaffDrafts(): Promise<void> {
  if (await tabStorage.getItem(STORED_AS).catch(() => null)) await open();
}

export const staffDraft = (name: string): FormDraft | undefined => current().find(draft => draft.name === name);

export function putStaffDraft(name: string, draft: FormDraft | undefined): void {
  const others = current().filter(other => other.name !== name);
  useDrafts.setState({drafts: draft ? [...others, {...draft, name, expiresAt: iso(serverNow() + RETENTION)}] : others});
  open()
    .then(save => save?.())
    .catch(() => {});
}

/** Keeps what staff type across Back and a reload, in this tab and for this sign-in. See `useFormDraft`. */
export function useStaffDraft<Values>(
  name: string,
  values: Values | null,
  restore: (values: Values | undefined) => void,
): void {
  useEffect(() => void open(), []);
  useFormDraft(
    {read: () => staffDraft(name), write: draft => putStaffDraft(name, draft), subscribe: useDrafts.subscribe},
    values,
    restore,
  );
}
