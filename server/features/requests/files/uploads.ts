import {randomUUID} from 'node:crypto';
import {attachProblems, type Attachment} from '#common/contract/attachments';
import {uploadProblems, type Upload} from '#common/contract/files';
import {FILE_LIMITS, problemOfFiles} from '#common/domain/requests/attachments';
import {HOUR, iso, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {Refusal} from '#server/core/refusal';
import {inBackups, keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {noteOrigin, refuseBlocked, refuseSending, type Sending} from '#server/features/identity';
import {bytesInUse, giveBlobTo, type BlobKey} from '#server/db/blobs';

/** Its id is the one that the device chose. */
export interface StoredFile extends Attachment {
  blob: BlobKey;
}

declare module '#server/db/tables' {
  interface Tables {
    /** Files that have not been sent with a request or form yet. */
    uploads: {id: string; practiceId: string; deviceRef: string; file: Sealed<StoredFile>; expiresAt: Instant};
  }
}

inBackups('uploads', 'never');

/** Short, since the app uploads a draft's files again when it is sent. */
const uploadExpiry = keptFor(2 * HOUR);

interface OwnUpload {
  rowId: string;
  file: StoredFile;
  expiresAt: Instant;
}

export async function uploadsOf(scope: Scope, deviceRef: string): Promise<OwnUpload[]> {
  const rows = await scope.rowsWhere('uploads', 'deviceRef', deviceRef);
  return rows.map(row => ({rowId: row.id, file: scope.open(row, 'file'), expiresAt: row.expiresAt}));
}

export const findUpload = async (scope: Scope, deviceRef: string, id: string): Promise<OwnUpload | undefined> =>
  (await uploadsOf(scope, deviceRef)).find(({file}) => file.id === id);

export const attachmentOf = ({id, kind, pages}: StoredFile): Attachment => ({id, kind, pages});

export const uploadView = ({file, expiresAt}: Omit<OwnUpload, 'rowId'>): Upload => ({
  ...attachmentOf(file),
  expiresAt: iso(expiresAt),
});

export async function refuseUploadBeyondLimits(sending: Sending, id: string): Promise<void> {
  const {scope, deviceRef} = sending;
  await refuseBlocked(scope, deviceRef);
  const own = await uploadsOf(scope, deviceRef);
  const others = own.filter(({file}) => file.id !== id);
  await refuseSending(sending, {uploads: others.length + 1 - own.length});
  if (others.length >= FILE_LIMITS.unsent || (await bytesInUse(scope)) > FILE_LIMITS.bytesOfPractice) {
    throw new Refusal(uploadProblems.upload_limit);
  }
}

export const removeUpload = (scope: Scope, {rowId}: OwnUpload): Promise<unknown> =>
  scope.delete('uploads').where('id', '=', rowId).execute();

/** It replaces an upload with the same id. */
export async function addUpload(sending: Sending, file: StoredFile): Promise<Upload> {
  const {scope, deviceRef} = sending;
  await refuseUploadBeyondLimits(sending, file.id);
  const earlier = await findUpload(scope, deviceRef, file.id);
  if (earlier) await removeUpload(scope, earlier);
  const [id, expiresAt] = [randomUUID(), uploadExpiry(scope.now)];
  await scope.insertRow('uploads', {id, deviceRef, file: scope.seal(id, 'file', file), expiresAt});
  await noteOrigin(sending, 'upload', id);
  await giveBlobTo(scope, file.blob, {uploadId: id});
  return uploadView({file, expiresAt});
}

/** Makes the device's uploads part of a request, after those that it has, with which they are then held, expire and are erased. */
export async function attachUploads(
  scope: Scope,
  request: Pick<Row<'requests'>, 'id' | 'files'>,
  deviceRef: string,
  ids: readonly string[],
): Promise<Sealed<StoredFile[]>> {
  const requestId = request.id;
  const own = await uploadsOf(scope, deviceRef);
  const uploads = [...new Set(ids)].map(id => {
    const upload = own.find(({file}) => file.id === id);
    if (!upload) throw new Refusal(attachProblems.file_gone);
    return upload;
  });
  const files = [...(scope.open(request, 'files') ?? []), ...uploads.map(({file}) => file)];
  const problem = problemOfFiles(files.map(({kind}) => kind));
  if (problem) throw new Refusal(attachProblems[problem]);
  for (const upload of uploads) {
    await giveBlobTo(scope, upload.file.blob, {requestId});
    await removeUpload(scope, upload);
  }
  const sealed = scope.seal(requestId, 'files', files);
  await scope.updateRow('requests', requestId, {files: sealed});
  return sealed;
}
