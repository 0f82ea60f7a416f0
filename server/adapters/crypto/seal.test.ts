import {randomBytes} from 'node:crypto';
import {expect, test} from 'vitest';
import {decrypt, encrypt, KEY_BYTES} from './seal';

test('no nonce is used twice, also across the batches in which they are drawn', () => {
  const key = randomBytes(KEY_BYTES);
  const sealed = Array.from({length: 350}, () => encrypt(key, 'place', Buffer.from('Anna')));

  expect(new Set(sealed.map(one => one.toString('hex', 0, 12))).size).toBe(350);
  expect(new Set(sealed.map(one => String(decrypt(key, 'place', one))))).toEqual(new Set(['Anna']));
});
