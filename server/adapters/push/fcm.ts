import {randomUUID} from 'node:crypto';
import type {ClientRequest} from 'node:http';
import {Agent} from 'node:https';
import {deleteApp, initializeApp, type Credential, type FirebaseError} from 'firebase-admin/app';
import {getMessaging, type Message} from 'firebase-admin/messaging';
import {PUSH_CHANNELS} from '#common/contract/push';
import {SECOND, type Instant} from '#common/domain/time';
import type {ServiceAccount} from '#server/adapters/firebase/settings';
import {wayToGoogle} from '#server/adapters/firebase/standIn';
import {isBusy, secondsLeft, SEND_TIMEOUT, type Push, type Receipt} from './push';

interface Pool extends Agent {
  addRequest(request: ClientRequest, options: object): void;
}

/**
 * firebase-admin hides Retry-After, and repeats a failed request by itself for minutes, by when a call may have been
 * undone. Each send gets one of these, which sees FCM's answer and lets nothing more out once the send has ended.
 */
class OneSend extends Agent {
  private readonly sent: ClientRequest[] = [];
  private ended = false;

  constructor(
    private readonly pool: Pool,
    private readonly onBusy: (receipt: Receipt) => void,
  ) {
    super({keepAlive: true});
  }

  addRequest(request: ClientRequest, options: object): void {
    if (this.ended) throw new Error('This send has ended');
    this.sent.push(request);
    request.once('response', ({statusCode: status = 0, headers}) => {
      if (isBusy(status)) this.onBusy({outcome: 'busy', status, retryAfter: headers['retry-after']});
    });
    this.pool.addRequest(request, options);
  }

  end(): void {
    this.ended = true;
    for (const request of this.sent) if (!request.destroyed) request.destroy();
  }
}

function messageOf(token: string, push: Push, now: Instant): Message {
  const {title, body, tag, urgent, data, endsAt} = push;
  const {id: channelId, sound} = PUSH_CHANNELS[urgent ? 'urgent' : 'calm'];
  return {
    token,
    // Data alone would display nothing, and iOS might never deliver it.
    notification: {title, body},
    data,
    android: {
      priority: 'high',
      ttl: secondsLeft(push, now) * SECOND,
      notification: {channelId, sound, tag, icon: 'ic_notification'},
    },
    apns: {
      headers: {
        'apns-push-type': 'alert',
        'apns-priority': '10',
        'apns-expiration': String(Math.ceil(endsAt / SECOND)),
        'apns-collapse-id': tag,
      },
      payload: {aps: {sound: `${sound}.wav`, 'interruption-level': urgent ? 'time-sensitive' : 'active'}},
    },
  };
}

/** An error that is not FCM's own answer is a fault of the network, and is thrown on. */
function receiptFor(error: FirebaseError): Receipt {
  const {code = '', message} = error;
  if (!code.startsWith('messaging/')) throw error;
  const malformed = code === 'messaging/invalid-argument' && /registration token/i.test(message);
  return malformed || code === 'messaging/registration-token-not-registered'
    ? {outcome: 'gone'}
    : {outcome: 'refused', code};
}

export class Fcm {
  private readonly pool: Pool;
  private readonly credential: Credential;

  constructor(
    private readonly account: ServiceAccount,
    standIn?: string,
  ) {
    const {credential, httpAgent} = wayToGoogle(account, standIn);
    this.credential = credential;
    this.pool = httpAgent as Pool;
  }

  send(token: string, push: Push, now: Instant): Promise<Receipt> {
    return this.attempt(messageOf(token, push, now), false);
  }

  /** FCM checks the key and the project, and delivers nothing. */
  dryRun(): Promise<Receipt> {
    return this.attempt({topic: 'rehearsal'}, true);
  }

  close(): void {
    this.pool.destroy();
  }

  private attempt(message: Message, dryRun: boolean): Promise<Receipt> {
    let end: () => Promise<void>;
    return new Promise<Receipt>((resolve, reject) => {
      const httpAgent = new OneSend(this.pool, resolve);
      const app = initializeApp(
        {credential: this.credential, projectId: this.account.projectId, httpAgent},
        randomUUID(),
      );
      const timer = setTimeout(() => reject(new Error('FCM did not answer in time')), SEND_TIMEOUT);
      end = () => {
        clearTimeout(timer);
        httpAgent.end();
        return deleteApp(app);
      };
      getMessaging(app)
        .send(message, dryRun)
        .then((): Receipt => ({outcome: 'sent'}), receiptFor)
        .then(resolve, reject);
    }).finally(() => end?.());
  }
}
