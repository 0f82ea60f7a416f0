// Removed records are really deleted, so that no list or job has to know of them. Their rows wait here for an undo.
import {deskProblems} from '#common/contract/desk';
import {UNDO_MINUTES} from '#common/domain/queue/states';
import {MINUTE, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {Refusal} from '#server/core/refusal';
import {giveBlobTo, keepBlobUntil, type BlobKey} from '#server/db/blobs';
import {forgetAnswersAbout} from '#server/db/idempotency';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {PracticeTable, Row} from '#server/db/tables';
import {retakeTime} from '#server/features/booking';
import {resumeNews} from '#server/features/notify';

type RecordTable = 'bookings' | 'threads' | 'messages' | 'requests';
/** Stands for any table, since the real name is only known at run time. */
type AnyTable = 'cards';
type StoredRow = {id: string} & Record<string, unknown>;

interface Removed {
  table: RecordTable;
  row: StoredRow;
  parts: [table: PracticeTable, row: StoredRow][];
  blobs: BlobKey[];
}

declare module '#server/db/tables' {
  interface Tables {
    removedRecords: {
      /** Sorts in the order in which they can be put back. */
      id: string;
      practiceId: string;
      blockId: string;
      deviceRef: string;
      content: Sealed<Removed>;
      expiresAt: Instant;
    };
  }
}

inBackups('removedRecords', 'never');

const OF_A_CONTACT = {
  origins: 'id',
  contacts: 'id',
  linkedDevices: 'contactId',
  patientNumbers: 'contactId',
  cards: 'refId',
  notifications: 'recordId',
};

/** The tables whose rows go with a record, owners first, each with the column that names the record. */
export const PARTS: Record<RecordTable, Partial<Record<PracticeTable, string>>> = {
  bookings: {...OF_A_CONTACT, workflowRuns: 'bookingId', absenceMoves: 'bookingId'},
  requests: OF_A_CONTACT,
  threads: {patientNumbers: 'threadId'},
  messages: {origins: 'id'},
};

/** What else a part belongs to. It cannot come back once that is gone. */
const OTHER_OWNERS: Partial<Record<PracticeTable, [table: PracticeTable, column: string]>> = {
  workflowRuns: ['workflows', 'workflowId'],
  absenceMoves: ['absences', 'absenceId'],
};

export interface ToRemove {
  table: RecordTable;
  id: string;
}

/** A thread comes before its messages. */
export async function removeRecords(scope: Scope, blockId: string, records: readonly ToRemove[]): Promise<void> {
  for (const [place, {table, id: recordId}] of [...records.entries()].reverse()) {
    const row = await scope.findRow(table, recordId);
    if (!row?.deviceRef) continue;
    const parts: Removed['parts'] = [];
    for (const [partTable, column] of Object.entries(PARTS[table]) as [AnyTable, 'id'][]) {
      for (const part of await scope.rowsWhere(partTable, column, recordId)) parts.push([partTable, part]);
    }
    const files = table === 'requests' ? scope.open(row as Row<'requests'>, 'files') : null;
    const blobs = (files ?? []).map(({blob}) => blob);
    const expiresAt = Math.min(scope.now + UNDO_MINUTES * MINUTE, row.expiresAt);
    for (const blob of blobs) await keepBlobUntil(scope, blob, expiresAt);

    const id = `${blockId}/${String(place).padStart(6, '0')}`;
    const content = scope.seal<Removed>(id, 'content', {table, row, parts, blobs});
    await scope.insertRow('removedRecords', {id, blockId, deviceRef: row.deviceRef, content, expiresAt});
    for (const [from, gone] of [...parts.toReversed(), [table, row] as const]) {
      await scope
        .delete(from as AnyTable)
        .where('id', '=', gone.id)
        .execute();
    }
    await forgetAnswersAbout(scope, [recordId]);
    await scope.letOthersIn();
  }
}

async function putBack(scope: Scope, {table, row, parts, blobs}: Removed): Promise<void> {
  const isTaken =
    table === 'threads' && (await scope.rowsWhere('threads', 'deviceRef', String(row.deviceRef))).length > 0;
  if (isTaken) throw new Refusal(deskProblems.cannot_undo);
  await scope.insertRow(table as AnyTable, row as Row<AnyTable>);
  for (const [partTable, part] of parts) {
    const owner = OTHER_OWNERS[partTable];
    if (owner && !(await scope.findRow(owner[0], String(part[owner[1]])))) continue;
    await scope.insertRow(partTable as AnyTable, part as Row<AnyTable>);
  }
  for (const blob of blobs) await giveBlobTo(scope, blob, {requestId: row.id});
  if (table === 'bookings') await retakeTime(scope, row as Row<'bookings'>);
  await resumeNews(scope, row.id);
}

/** Returns the devices whose records have come back. */
export async function restoreRecords(scope: Scope, blockId: string): Promise<string[]> {
  const removed = (await scope.rowsWhere('removedRecords', 'blockId', blockId)).sort((a, b) => (a.id < b.id ? -1 : 1));
  for (const record of removed) {
    const content = scope.open(record, 'content');
    await putBack(scope, content);
    await scope.delete('removedRecords').where('id', '=', record.id).execute();
    await scope.letOthersIn();
  }
  return [...new Set(removed.map(({deviceRef}) => deviceRef))];
}
