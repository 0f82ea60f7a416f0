import {IDENTITY_KEYS, newDevice, useDevice} from '#common/client/identity';
import {storage} from '#common/platform/storage';
import {fileStore} from '#common/platform/storage/fileStore';
import {FORMAT_KEY} from '../upgradeStorage';

/** Goes by what is on disk, so it also reaches features whose code is not loaded. Staff and a TV stay signed in. */
export async function forgetDevice(): Promise<void> {
  useDevice.setState(newDevice());
  const kept = new Set<string>([...IDENTITY_KEYS, FORMAT_KEY]);
  const names = await storage.getAllKeys();
  await Promise.all(names.filter(name => !kept.has(name)).map(name => storage.removeItem(name)));
  // A browser keeps files apart, and one without that store has none.
  await fileStore.keepOnly(() => false).catch(() => {});
}
