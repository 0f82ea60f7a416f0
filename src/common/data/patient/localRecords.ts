import {create} from 'zustand';
import {serverNow} from '#common/client/connection';
import {onIdentityEnd, useDevice} from '#common/client/identity';
import {withoutExpired} from '#common/client/views/snapshot';
import type {Card} from '#common/contract/cards';
import type {SentKind} from '#common/domain/requests/expiry';
import type {Instant} from '#common/domain/time';
import {onStoredElsewhere, storage} from '#common/platform/storage';
import {fileStore} from '#common/platform/storage/fileStore';
import type {FormDraft} from '../useFormDraft';
import {fileIdsIn} from './fileIds';

interface Entry {
  id: string;
  /** The practice's. */
  code: string;
  expiresAt: string;
}

/** Its id is the idempotency key of every try. */
export interface UnsentMessage extends Entry {
  patientName: string;
  body: string;
  writtenAt: Instant;
  /** When the patient last said that it should go. */
  wantedAt: Instant;
  /** The code of the server's refusal. */
  refusal?: string;
}

export interface Draft extends Entry, FormDraft {}

/** The device's own copy of what it sent, with the last that it heard of it. */
export interface SentCopy extends Entry {
  kind: SentKind;
  sentAt: Instant;
  /** When the practice's record expires. */
  endsAt: Instant;
  /** What was asked for, or a form's title. */
  text?: string;
  formId?: string | null;
  /** As it was posted, to send it again. Missing where another device or release 1.0 sent it. */
  body?: {patientName: string} & Record<string, unknown>;
  answer?: Card['answer'];
  read?: boolean;
  /** The server's word after the record has expired. */
  finished?: boolean;
  /** A message that has not left the outbox. */
  unsent?: boolean;
  /** Its notice was put away. */
  dismissed?: boolean;
  /** Only the id is left, so that a card about it does not bring it back. */
  deleted?: boolean;
}

/** Medicines that the patient has asked the device to keep for longer than a copy. */
export interface RememberedMedicines extends Entry {
  patientName: string;
  text: string;
}

/** When the patient is expected, and no more. It is all there is to show once the practice has been deleted. */
export interface ExpectedVisit extends Entry {
  start: string;
  minutes: number;
  timeZone: string;
}

/** What a patient's device keeps of its own, beside the cached views. */
export interface LocalRecords {
  unsent: UnsentMessage[];
  drafts: Draft[];
  sent: SentCopy[];
  medicines: RememberedMedicines[];
  visits: ExpectedVisit[];
}

const KEY = 'kept';
const NOTHING: LocalRecords = {unsent: [], drafts: [], sent: [], medicines: [], visits: []};

export const useLocalRecords = create<LocalRecords>(() => NOTHING);

let turn = Promise.resolve();
/** With a full or blocked storage, all this lasts only until the app is closed. */
let storageWorks = true;

async function read(): Promise<LocalRecords> {
  if (!storageWorks) return useLocalRecords.getState();
  const stored = await storage.getItem(KEY);
  return stored ? {...NOTHING, ...(JSON.parse(stored) as Partial<LocalRecords>)} : NOTHING;
}

/** Starts from what is stored, so that a browser's tabs do not undo each other's changes. */
export function changeLocalRecords(change: (kept: LocalRecords) => Partial<LocalRecords> = () => ({})): Promise<void> {
  return (turn = turn.then(async () => {
    const before = await read().catch(() => useLocalRecords.getState());
    const after = withoutExpired({...before, ...change(before)}, serverNow()) as LocalRecords;
    const text = JSON.stringify(after);
    if (text !== JSON.stringify(useLocalRecords.getState())) useLocalRecords.setState(after);
    if (text === JSON.stringify(before)) return;
    const [hadFiles, hasFiles] = [fileIdsIn(before), fileIdsIn(after)];
    if (hadFiles.some(id => !hasFiles.includes(id))) {
      await fileStore.keepOnly(id => hasFiles.includes(id)).catch(() => {});
    }
    storageWorks = await storage.setItem(KEY, text).then(
      () => true,
      () => false,
    );
  }));
}

export const without = <Item extends Entry>(items: Item[], id: string): Item[] => items.filter(item => item.id !== id);

export function dropExpiredLocalRecords(): void {
  const kept = useLocalRecords.getState();
  if (withoutExpired(kept, serverNow()) !== kept) void changeLocalRecords();
}

onStoredElsewhere(key => key === KEY && changeLocalRecords());

onIdentityEnd('patient', () => {
  // While a new device id is being read from another tab, the stored records already belong to that id, and stay.
  if (useDevice.persist.hasHydrated()) void changeLocalRecords(() => NOTHING);
});
