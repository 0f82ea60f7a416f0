import {fromBase64, toBase64} from '../files/base64';
import type {FileStore} from '../types';
import {storage} from './index';

/** Android cannot read a value of over 2 MB back, and encrypting a large one at once would freeze the screen. */
const PART_BYTES = 128 * 1024;
const PREFIX = 'file/';

const idOf = (key: string): string => key.split('/')[1] ?? '';
const storedKeys = async (): Promise<string[]> => (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));

/** In parts, in the encrypted storage. The size is written last, so half a file counts as none. */
export const fileStore: FileStore = {
  async put(id, bytes) {
    const parts = Math.ceil(bytes.byteLength / PART_BYTES);
    await storage.removeItem(PREFIX + id);
    for (let part = 0; part < parts; part++)
      await storage.setItem(
        `${PREFIX}${id}/${part}`,
        toBase64(bytes.slice(part * PART_BYTES, (part + 1) * PART_BYTES)),
      );
    await storage.setItem(PREFIX + id, String(bytes.byteLength));
  },
  async get(id) {
    const size = Number(await storage.getItem(PREFIX + id));
    const bytes = new Uint8Array(size);
    for (let part = 0; part * PART_BYTES < size; part++) {
      const stored = await storage.getItem(`${PREFIX}${id}/${part}`);
      if (stored === null) return undefined;
      bytes.set(new Uint8Array(fromBase64(stored)), part * PART_BYTES);
    }
    return size > 0 ? bytes.buffer : undefined;
  },
  async keepOnly(isWanted) {
    for (const key of await storedKeys()) if (!isWanted(idOf(key))) await storage.removeItem(key);
  },
};
