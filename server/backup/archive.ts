import {randomBytes} from 'node:crypto';
import {createReadStream} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import {createInterface} from 'node:readline';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import {promisify} from 'node:util';
import {gunzipSync, gzip} from 'node:zlib';
import type {Instant} from '#common/domain/time';
import {decrypt, encrypt, KEY_BYTES} from '#server/adapters/crypto/seal';
import {unwrapKey, wrapKey} from '#server/adapters/crypto/serverKeys';
import {messageOf, SetupError} from '#server/core/setupError';
import type {StoredRow} from '#server/migrations/storedData';

/**
 * A backup is lines of text. The first is MAGIC, a space, and the file's own key wrapped by the master key.
 * Each further line is one `Part`: JSON, gzipped, encrypted for its line number, in base64. So lines cannot be
 * changed or swapped, and a file without its `end` was cut short.
 */
const MAGIC = 'waiting-room-backup-1';

export type Part =
  {madeAt: Instant; migration: string; withoutBookings?: boolean} | {table: string; rows: StoredRow[]} | {end: true};

/** The file appears only once it is whole, on disk, and has been read back. */
export async function writeArchive(
  file: string,
  master: Buffer,
  fill: (add: (part: Part) => Promise<void>) => Promise<void>,
): Promise<void> {
  const draft = `${file}.${process.pid}.unfinished`;
  const key = randomBytes(KEY_BYTES);
  const refuse = (error: unknown): never => {
    throw new SetupError(
      `Cannot write "${file}" (${messageOf(error)}). Name a file in a folder that has room and that this user may write.`,
    );
  };
  const handle = await open(draft, 'w', 0o600).catch(refuse);
  const append = (text: string): Promise<void> => handle.appendFile(`${text}\n`).catch(refuse);
  let line = 0;
  const add = async (part: Part): Promise<void> =>
    append(encrypt(key, String(line++), await promisify(gzip)(JSON.stringify(part))).toString('base64'));
  try {
    await append(`${MAGIC} ${wrapKey(master, MAGIC, key)}`);
    await fill(add);
    await add({end: true});
    await handle.sync().catch(refuse);
    const written = readArchive(draft, master);
    while (!(await written.next()).done) await letRequestsIn();
    await rename(draft, file).catch(refuse);
  } finally {
    await handle.close();
    await rm(draft, {force: true});
  }
}

function keyFrom(file: string, firstLine: string, master: Buffer): Buffer {
  const [magic, wrapped = ''] = firstLine.split(' ');
  if (magic !== MAGIC) throw new SetupError(`${file} is not a backup that this release can read.`);
  try {
    return unwrapKey(master, MAGIC, wrapped);
  } catch {
    throw new SetupError(
      `The master key does not fit ${file}. Point MASTER_KEY_FILE at the key that was in use when it was made.`,
    );
  }
}

export async function* readArchive(file: string, master: Buffer): AsyncGenerator<Exclude<Part, {end: true}>> {
  const input = createReadStream(file);
  let key: Buffer | undefined;
  let line = 0;
  try {
    for await (const text of createInterface({input, crlfDelay: Infinity})) {
      if (!key) {
        key = keyFrom(file, text, master);
        continue;
      }
      const part = JSON.parse(gunzipSync(decrypt(key, String(line++), Buffer.from(text, 'base64'))).toString()) as Part;
      if ('end' in part) return;
      yield part;
    }
  } catch (error) {
    if (error instanceof SetupError) throw error;
    if (!key) throw new SetupError(`Cannot read ${file} (${messageOf(error)}).`);
  } finally {
    input.destroy();
  }
  throw new SetupError(`${file} is damaged or cut short, so nothing was restored. Use another copy.`);
}
