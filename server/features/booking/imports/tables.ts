import type {Import} from '#common/contract/imports';
import type {Format, Telling} from '#common/domain/imports/terms';
import {iso, SECOND, type Instant} from '#common/domain/time';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** Holds nothing of a patient, not even the file's name. It expires with its last booking. */
    imports: {
      id: string;
      practiceId: string;
      /** A keyed hash of the file. */
      fileKey: string;
      format: Format;
      tell: Telling;
      state: Exclude<Import['state'], 'interrupted'>;
      total: number;
      added: number;
      removed: number;
      kept: number;
      position: number;
      createdAt: Instant;
      changedAt: Instant;
      expiresAt: Instant;
    };
    /** Outlives its booking, so that the same file does not bring back one that was cancelled or moved since. */
    importedRows: {
      id: string;
      practiceId: string;
      importId: string;
      bookingId: string;
      row: number;
      start: Instant;
      /** Taking back has been here, and has left it. */
      isSettled: boolean;
      expiresAt: Instant;
    };
  }
}

inBackups('imports', 'not daily');
inBackups('importedRows', 'not daily');

export type ImportRow = Row<'imports'>;

/** A running import writes many times a second. */
const LONGEST_SILENCE = 30 * SECOND;

export const importView = ({now}: Scope, row: ImportRow): Import => ({
  id: row.id,
  format: row.format,
  tell: row.tell,
  total: row.total,
  added: row.added,
  removed: row.removed,
  kept: row.kept,
  createdAt: iso(row.createdAt),
  state: row.state === 'running' && now - row.changedAt > LONGEST_SILENCE ? 'interrupted' : row.state,
});

export async function updateImport(scope: Scope, row: ImportRow, changes: Partial<ImportRow>): Promise<Import> {
  await scope.updateRow('imports', row.id, {...changes, changedAt: scope.now});
  return importView(scope, {...row, ...changes, changedAt: scope.now});
}
