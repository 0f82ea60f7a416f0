// A file's bytes. Writing or deleting megabytes in one transaction would hold up every practice on SQLite, so they are
// stored in parts, outside the practice's lock. Each blob is encrypted under a key of its own, which only its owner's
// row holds: it is unreadable from the moment that row goes, and the sweep then clears its parts away.
import {randomBytes, randomUUID} from 'node:crypto';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {HOUR, type Instant} from '#common/domain/time';
import {decrypt, encrypt, KEY_BYTES} from '#server/adapters/crypto/seal';
import {Lanes} from '#server/core/lanes';
import {found} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {inBackups} from './retention';
import type {Scope} from './scope';

declare module '#server/db/tables' {
  interface Tables {
    blobs: {
      id: string;
      /** Its owner is one of these two. Each is cleared when its row goes. */
      uploadId: string | null;
      requestId: string | null;
      /** The practice whose allowance it uses. */
      chargedTo: string | null;
      size: number;
      /** Until then it may be without an owner, because it is still being written or waits for an undo. */
      writingUntil: Instant;
    };
    blobParts: {id: string; blobId: string; bytes: Buffer};
  }
}

inBackups('blobs', 'never');
inBackups('blobParts', 'never');

const PART_BYTES = 256 * 1024;

/** All that is needed to read a blob. Keep it sealed. */
export interface BlobKey {
  id: string;
  key: string;
  size: number;
}

export const partIdsOf = ({id, size}: Pick<BlobKey, 'id' | 'size'>): string[] =>
  Array.from({length: Math.ceil(size / PART_BYTES)}, (_, place) => `${id}/${place}`);

/** It is deleted again unless it is given an owner. */
export async function writeBlob({database, clock}: Services, chargedTo: string, content: Buffer): Promise<BlobKey> {
  const key = randomBytes(KEY_BYTES);
  const blob = {id: randomUUID(), size: content.length};
  await database.write(db =>
    db
      .insertInto('blobs')
      .values({...blob, chargedTo, writingUntil: clock() + HOUR})
      .execute(),
  );
  for (const [place, id] of partIdsOf(blob).entries()) {
    const bytes = encrypt(key, id, content.subarray(place * PART_BYTES, (place + 1) * PART_BYTES));
    await database.write(db => db.insertInto('blobParts').values({id, blobId: blob.id, bytes}).execute());
    await database.flush();
  }
  return {...blob, key: key.toString('base64')};
}

const readers = new Lanes();

/** A practice's files are read one after another, so that a hundred requests do not fill memory together. */
export const readBlob = ({database}: Services, practiceId: string, blob: BlobKey): Promise<Buffer> =>
  readers.run(practiceId, async () => {
    const key = Buffer.from(blob.key, 'base64');
    const content = Buffer.alloc(blob.size);
    for (const [place, id] of partIdsOf(blob).entries()) {
      const part = await database.db.selectFrom('blobParts').select('bytes').where('id', '=', id).executeTakeFirst();
      decrypt(key, id, found(part).bytes).copy(content, place * PART_BYTES);
      await letRequestsIn();
    }
    return content;
  });

export async function giveBlobTo(
  scope: Scope,
  {id}: BlobKey,
  owner: {uploadId: string} | {requestId: string},
): Promise<void> {
  await scope.shared
    .updateTable('blobs')
    .set({...owner, writingUntil: 0})
    .where('id', '=', id)
    .execute();
}

/** For a blob whose owner is about to be deleted, but may be put back. */
export async function keepBlobUntil(scope: Scope, {id}: BlobKey, writingUntil: Instant): Promise<void> {
  await scope.shared.updateTable('blobs').set({writingUntil}).where('id', '=', id).execute();
}

export async function bytesInUse(scope: Scope): Promise<number> {
  const blobs = scope.shared.selectFrom('blobs').where('chargedTo', '=', scope.practice.id);
  return Number((await blobs.select(({fn}) => fn.sum('size').as('sum')).executeTakeFirst())?.sum ?? 0);
}
