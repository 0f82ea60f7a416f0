import {createHash} from 'node:crypto';
import {generateRequestDetails} from 'web-push';
import type {Instant} from '#common/domain/time';
import {isBusy, secondsLeft, SEND_TIMEOUT, type Push, type Receipt} from './push';
import type {SubscriptionKeys} from './pushHosts';

export interface WebPushSender {
  vapid: {subject: string; publicKey: string; privateKey: string};
  standIn?: string;
}

/** Encrypted for the one browser, so that its push service reads none of it. */
export async function sendWebPush(
  {vapid, standIn}: WebPushSender,
  subscription: {endpoint: string; keys: SubscriptionKeys},
  push: Push,
  now: Instant,
): Promise<Receipt> {
  const {endsAt, ...content} = push;
  const {headers, body} = generateRequestDetails(subscription, JSON.stringify(content), {
    vapidDetails: vapid,
    TTL: secondsLeft(push, now),
    urgency: push.urgent ? 'high' : 'normal',
    topic: createHash('sha256').update(subscription.keys.auth).update(push.tag).digest('hex').slice(0, 32),
  });
  const {href, pathname} = new URL(subscription.endpoint);
  const response = await fetch(standIn ? `http://${standIn}${pathname}` : href, {
    method: 'POST',
    headers,
    body: new Uint8Array(body),
    // A redirect would lead past the list of known hosts.
    redirect: 'manual',
    signal: AbortSignal.timeout(SEND_TIMEOUT),
  });
  await response.body?.cancel();
  const {ok, status} = response;
  if (ok) return {outcome: 'sent'};
  if (status === 404 || status === 410) return {outcome: 'gone'};
  if (isBusy(status)) return {outcome: 'busy', status, retryAfter: response.headers.get('retry-after') ?? undefined};
  return {outcome: 'refused', code: String(status)};
}
