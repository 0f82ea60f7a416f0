import {createHmac} from 'node:crypto';
import type {Client} from './client';
import type {TestServer} from './server';

const BASE32 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ234567';
export const STEP = 30_000;

/** RFC 6238 without the server's library, as an authenticator app would work it out. */
export function totpAt(secret: string, instant: number) {
  const bits = [...secret].map(letter => BASE32.indexOf(letter).toString(2).padStart(5, '0')).join('');
  const key = Buffer.from(bits.match(/.{8}/g).map(byte => parseInt(byte, 2)));
  const counter = Buffer.alloc(8);
  counter.writeBigUInt64BE(BigInt(Math.floor(instant / STEP)));
  const hash = createHmac('sha1', key).update(counter).digest();
  return String((hash.readUInt32BE(hash[19] & 15) & 0x7fffffff) % 1e6).padStart(6, '0');
}

export async function turnOnSecondFactor({clock}: TestServer, account: Client) {
  const {secret} = await account.post('/account/second-factor');
  const {recoveryCodes} = await account.post('/account/second-factor/confirm', {code: totpAt(secret, clock.now())});
  /** Moves the clock on to a code that has not been used. */
  function nextCode() {
    clock.advance(STEP);
    return totpAt(secret, clock.now());
  }
  return {secret, recoveryCodes, nextCode};
}
