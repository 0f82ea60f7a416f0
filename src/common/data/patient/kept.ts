import {create} from 'zustand';
import {serverNow} from '../../api/connection';
import {onIdentityEnd, useDevice} from '../../api/identity';
import type {RequestKind} from '../../domain/expiry';
import type {PrescriptionStatus} from '../../domain/prescriptions';
import type {Instant} from '../../domain/time';
import {onStoredElsewhere, storage} from '../../platform/storage';
import type {FormDraft} from '../useFormDraft';
import {withoutExpired} from '../views/snapshot';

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

export type ReceiptStatus = PrescriptionStatus | 'read' | 'unsent';

/** That something was sent, and how it stood when last seen. Never what it said. */
export interface Receipt extends Entry {
  kind: RequestKind;
  status: ReceiptStatus;
  sentAt: Instant;
}

/** When the patient is expected, and no more. It is all there is to show once the practice has been deleted. */
export interface ExpectedVisit extends Entry {
  start: string;
  minutes: number;
  timeZone: string;
}

/** What a patient's device keeps of its own, beside the cached views. */
export interface Kept {
  unsent: UnsentMessage[];
  drafts: Draft[];
  receipts: Receipt[];
  visits: ExpectedVisit[];
}

const KEY = 'kept';
const NOTHING: Kept = {unsent: [], drafts: [], receipts: [], visits: []};

export const useKept = create<Kept>(() => NOTHING);

let turn = Promise.resolve();
/** With a full or blocked storage, all this lasts only until the app is closed. */
let storageWorks = true;

async function read(): Promise<Kept> {
  if (!storageWorks) return useKept.getState();
  const stored = await storage.getItem(KEY);
  return stored ? {...NOTHING, ...(JSON.parse(stored) as Partial<Kept>)} : NOTHING;
}

/** Starts from what is stored, so that a browser's tabs do not undo each other's changes. */
export function changeKept(change: (kept: Kept) => Partial<Kept> = () => ({})): Promise<void> {
  return (turn = turn.then(async () => {
    const before = await read().catch(() => useKept.getState());
    const after = withoutExpired({...before, ...change(before)}, serverNow()) as Kept;
    const text = JSON.stringify(after);
    if (text !== JSON.stringify(useKept.getState())) useKept.setState(after);
    if (text === JSON.stringify(before)) return;
    storageWorks = await storage.setItem(KEY, text).then(
      () => true,
      () => false,
    );
  }));
}

export const without = <Item extends Entry>(items: Item[], id: string): Item[] => items.filter(item => item.id !== id);

export function dropExpiredKept(): void {
  const kept = useKept.getState();
  if (withoutExpired(kept, serverNow()) !== kept) void changeKept();
}

onStoredElsewhere(key => key === KEY && changeKept());

onIdentityEnd('patient', () => {
  // An id that is being read from another tab comes with what that tab has stored beside it.
  if (useDevice.persist.hasHydrated()) void changeKept(() => NOTHING);
});
