import {bytesToHex} from '@noble/ciphers/utils.js';

/** From UTF-8. React Native does not provide TextDecoder. */
export const textOf = (bytes: Uint8Array): string => decodeURIComponent(bytesToHex(bytes).replace(/../g, '%$&'));
