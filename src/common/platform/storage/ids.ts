import 'react-native-get-random-values';
import {bytesToHex, randomBytes} from '@noble/ciphers/utils.js';

/** A version 4 UUID. Hermes has no `crypto.randomUUID`. */
export function newId(): string {
  const bytes = randomBytes(16);
  bytes[6] = (bytes[6]! & 0x0f) | 0x40;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return bytesToHex(bytes).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
