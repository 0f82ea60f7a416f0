import 'react-native-get-random-values';
import {bytesToHex, hexToBytes, randomBytes} from '@noble/ciphers/utils.js';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {ACCESSIBLE, getGenericPassword, setGenericPassword} from 'react-native-keychain';
import type {Store} from '../types';
import {encryptedStore} from './encryptedStore';

const KEY_BYTES = 32;
const service = 'waiting-room.storage';

async function deviceKey(): Promise<Uint8Array> {
  const saved = await getGenericPassword({service});
  if (saved) return hexToBytes(saved.password);
  const key = randomBytes(KEY_BYTES);
  // A push may start the app while the phone is locked.
  const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (!(await setGenericPassword('key', bytesToHex(key), {service, accessible}))) {
    throw new Error('The keychain refused the storage key');
  }
  return key;
}

export const storage: Store = encryptedStore(createAsyncStorage('waiting-room'), deviceKey);

export const hasTabs: boolean = false;

/** Tells what another tab of the browser has written. A phone app runs only once. */
export const onStoredElsewhere: (listener: (key: string | null) => void) => void = () => {};
