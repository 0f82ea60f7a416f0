import {randomBytes} from 'node:crypto';
import {existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {messageOf, SetupError} from '#server/core/setupError';
import {KEY_BYTES} from './seal';

/** Linked into place, so that two processes that start together end up with the same whole key. */
export function createMasterKey(file: string): void {
  const draft = `${file}.${randomBytes(6).toString('hex')}`;
  try {
    mkdirSync(dirname(file), {recursive: true, mode: 0o700});
    writeFileSync(draft, `${randomBytes(KEY_BYTES).toString('base64')}\n`, {mode: 0o600, flush: true});
    linkSync(draft, file);
  } catch (error) {
    if (existsSync(file)) return;
    throw new SetupError(
      `Cannot make the master key ${file} (${messageOf(error)}). Set MASTER_KEY_FILE to a place that this user may write.`,
    );
  } finally {
    if (existsSync(draft)) rmSync(draft);
  }
}

export function readMasterKey(file: string): Buffer {
  let text: string;
  try {
    text = readFileSync(file, 'utf8');
  } catch (error) {
    const cause = existsSync(file) ? `cannot be read (${messageOf(error)})` : 'is missing';
    throw new SetupError(
      `The master key ${file} ${cause}. Put back the key that this data was made with, or point MASTER_KEY_FILE at it.`,
    );
  }
  const key = Buffer.from(text.trim(), 'base64');
  if (key.length !== KEY_BYTES) {
    throw new SetupError(
      `${file} is not a master key, which is ${KEY_BYTES} bytes in base64. Point MASTER_KEY_FILE at the right file.`,
    );
  }
  return key;
}
