import {ECDH} from 'node:crypto';
import type {PushAddress} from '#common/contract/push';

export type SubscriptionKeys = NonNullable<PushAddress['keys']>;

/** Chrome and its relatives, Chromium, Firefox, Safari, Edge. */
const PUSH_HOSTS =
  /^(fcm\.googleapis\.com|jmt17\.google\.com|[\w.-]+\.(push\.services\.mozilla\.com|push\.apple\.com|notify\.windows\.com))$/;

const AUTH_BYTES = 16;
const PUBLIC_KEY_BYTES = 65;

/** The endpoint comes from a client, and the server will send requests to it. */
export function isPushEndpoint(endpoint: string): boolean {
  if (!URL.canParse(endpoint)) return false;
  const {protocol, host, username, password} = new URL(endpoint);
  return protocol === 'https:' && !username && !password && PUSH_HOSTS.test(host);
}

export function areSubscriptionKeys({p256dh, auth}: SubscriptionKeys): boolean {
  const publicKey = Buffer.from(p256dh, 'base64url');
  try {
    ECDH.convertKey(publicKey, 'prime256v1');
  } catch {
    return false;
  }
  return publicKey.length === PUBLIC_KEY_BYTES && Buffer.from(auth, 'base64url').length === AUTH_BYTES;
}
