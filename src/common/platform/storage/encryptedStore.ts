import {gcm} from '@noble/ciphers/aes.js';
import {bytesToHex, hexToBytes, managedNonce, utf8ToBytes} from '@noble/ciphers/utils.js';
import {textOf} from '../text';
import type {Store} from '../types';

const aesGcm = managedNonce(gcm);

/** Encrypts each value, bound to its name. Calls for one name take effect in the order they were made. */
export function encryptedStore(disk: Store, loadKey: () => Promise<Uint8Array>): Store {
  const lastCall = new Map<string, Promise<unknown>>();
  /** The app went on without these values, and must not replace them: one is the patient's only credential. */
  const unread = new Set<string>();
  let key: Promise<Uint8Array> | undefined;

  async function cipherFor(name: string): Promise<ReturnType<typeof aesGcm>> {
    key ??= loadKey().catch((error: unknown) => {
      // A keychain that is locked now may open later.
      key = undefined;
      throw error;
    });
    return aesGcm(await key, utf8ToBytes(name));
  }

  function inTurn<Result>(name: string, call: () => Promise<Result>): Promise<Result> {
    const result = (lastCall.get(name) ?? Promise.resolve()).then(call, call);
    lastCall.set(name, result);
    return result;
  }

  async function read(name: string): Promise<string | null> {
    unread.add(name);
    const sealed = await disk.getItem(name);
    const cipher = sealed !== null && (await cipherFor(name));
    unread.delete(name);
    if (!cipher) return null;
    try {
      return textOf(cipher.decrypt(hexToBytes(sealed)) as Uint8Array);
    } catch {
      // Damaged, or written under a key that is gone: nobody can read it again.
      return null;
    }
  }

  async function write(name: string, value: string): Promise<void> {
    if (unread.has(name)) throw new Error('A value that could not be read is not replaced');
    const cipher = await cipherFor(name);
    await disk.setItem(name, bytesToHex(cipher.encrypt(utf8ToBytes(value)) as Uint8Array));
  }

  return {
    getItem: name => inTurn(name, () => read(name)),
    setItem: (name, value) => inTurn(name, () => write(name, value)),
    removeItem: name => inTurn(name, () => disk.removeItem(name).then(() => void unread.delete(name))),
    getAllKeys: () => Promise.allSettled(lastCall.values()).then(() => disk.getAllKeys()),
  };
}
