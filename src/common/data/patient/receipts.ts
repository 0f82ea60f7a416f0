import {useEffect} from 'react';
import {receiptExpiry, type RequestKind} from '#common/domain/requests/expiry';
import {iso, RETENTION, SECOND, type Instant} from '#common/domain/time';
import {useNow} from '../useTimes';
import {changeLocalRecords, useLocalRecords, without, type Receipt, type ReceiptStatus} from './localRecords';

export const receiptFor = (kind: RequestKind, code: string, id: string, sentAt: Instant): Receipt => ({
  id,
  code,
  kind,
  sentAt,
  status: 'open',
  expiresAt: iso(receiptExpiry(sentAt)),
});

/** `sentAt` is the server's. */
export const keepReceipt = (kind: RequestKind, code: string, id: string, sentAt: string): Promise<void> =>
  changeLocalRecords(({receipts}) => ({
    receipts: [...without(receipts, id), receiptFor(kind, code, id, Date.parse(sentAt))],
  }));

export const dismissReceipts = (gone: readonly Receipt[]): Promise<void> =>
  changeLocalRecords(({receipts}) => ({receipts: receipts.filter(({id}) => !gone.some(receipt => receipt.id === id))}));

/** Keeps the receipts in step with a view. `statusOf` gives undefined for a request that the view does not show. */
export function useReceiptStatuses(statusOf: (receipt: Receipt) => ReceiptStatus | undefined): void {
  const changes = useLocalRecords(kept => kept.receipts).flatMap(receipt => {
    const status = statusOf(receipt);
    return status && status !== receipt.status ? [[receipt.id, status]] : [];
  });
  const changesAsText = JSON.stringify(changes);
  useEffect(() => {
    const statuses = new Map<string, ReceiptStatus>(JSON.parse(changesAsText));
    if (statuses.size === 0) return;
    void changeLocalRecords(({receipts}) => ({
      receipts: receipts
        .map(receipt => ({...receipt, status: statuses.get(receipt.id) ?? receipt.status}))
        // A message that was read needs no receipt.
        .filter(({kind, status}) => kind !== 'message' || status !== 'read'),
    }));
  }, [changesAsText]);
}

/** The receipts of what the server has deleted by now, oldest first. */
export function useExpiredReceipts(code: string, kind?: RequestKind): Receipt[] {
  const now = useNow(2 * SECOND);
  return useLocalRecords(kept => kept.receipts).filter(
    receipt => receipt.code === code && (kind ?? receipt.kind) === receipt.kind && receipt.sentAt + RETENTION <= now,
  );
}
