import fc from 'fast-check';
import {expect, test} from 'vitest';
import {encryptedStore} from './encryptedStore';

const keyOf = (byte: number) => async () => new Uint8Array(32).fill(byte);

function diskWith(beforeWrite = async () => {}) {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (name: string) => values.get(name) ?? null,
    setItem: async (name: string, value: string) => beforeWrite().then(() => void values.set(name, value)),
    removeItem: async (name: string) => void values.delete(name),
    getAllKeys: async () => [...values.keys()],
  };
}

test('any text comes back unchanged after a restart', () =>
  fc.assert(
    fc.asyncProperty(fc.string({unit: 'binary'}), async text => {
      const disk = diskWith();
      await encryptedStore(disk, keyOf(1)).setItem('name', text);
      expect(await encryptedStore(disk, keyOf(1)).getItem('name')).toBe(text);
    }),
    {seed: 5},
  ));

test('the disk holds no plain text, and never the same cipher text twice', async () => {
  const disk = diskWith();
  const store = encryptedStore(disk, keyOf(1));
  await store.setItem('name', 'Ayşe Yılmaz');
  const first = disk.values.get('name')!;
  await store.setItem('name', 'Ayşe Yılmaz');
  expect(Buffer.from(first, 'hex').includes('Yılmaz')).toBe(false);
  expect(disk.values.get('name')).not.toBe(first);
});

test('a value under another key, moved to another name or damaged reads as missing', async () => {
  const disk = diskWith();
  const store = encryptedStore(disk, keyOf(1));
  await store.setItem('name', 'Zoë');
  disk.values.set('moved', disk.values.get('name')!).set('damaged', 'xyz');
  expect(await encryptedStore(disk, keyOf(2)).getItem('name')).toBeNull();
  expect(await store.getItem('moved')).toBeNull();
  expect(await store.getItem('damaged')).toBeNull();
});

test('a slow write cannot undo a later removal, and a failed one holds nothing up', async () => {
  const writes = [() => new Promise<void>(setImmediate), () => Promise.reject(new Error('full')), async () => {}];
  const store = encryptedStore(
    diskWith(() => writes.shift()!()),
    keyOf(1),
  );
  await Promise.all([store.setItem('name', 'slow'), store.removeItem('name')]);
  expect(await store.getItem('name')).toBeNull();
  await Promise.allSettled([store.setItem('name', 'refused'), store.setItem('name', 'kept')]);
  expect(await store.getItem('name')).toBe('kept');
});

async function storeLockedOnce() {
  const disk = diskWith();
  await encryptedStore(disk, keyOf(1)).setItem('device', 'id');
  const answers = [() => Promise.reject(new Error('locked')), keyOf(1)];
  return encryptedStore(disk, () => answers.shift()!());
}

test('a locked keychain is an error, not a missing value, and is asked again', async () => {
  const store = await storeLockedOnce();
  await expect(store.getItem('device')).rejects.toThrow('locked');
  expect(await store.getItem('device')).toBe('id');
});

test('a value that could not be read is not replaced by what the app made up in its place', async () => {
  const store = await storeLockedOnce();
  await expect(store.getItem('device')).rejects.toThrow('locked');
  await expect(store.setItem('device', 'a new id')).rejects.toThrow('not replaced');
  expect(await store.getItem('device')).toBe('id');
  await store.setItem('device', 'changed');
  expect(await store.getItem('device')).toBe('changed');
});
