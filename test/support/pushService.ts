import {createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer, type IncomingHttpHeaders} from 'node:http';
import type {AddressInfo, Socket} from 'node:net';
import {buffer} from 'node:stream/consumers';
import {eventually} from './eventually';
import {throwAwayKey} from './firebase';

export type Verdict = {status: number; retryAfter?: string; message?: string} | 'silence';

/** The status and error code that FCM's HTTP v1 API documents for each answer. */
const FCM_ERRORS = {
  401: ['UNAUTHENTICATED', 'THIRD_PARTY_AUTH_ERROR'],
  400: ['INVALID_ARGUMENT', 'INVALID_ARGUMENT'],
  403: ['PERMISSION_DENIED', 'SENDER_ID_MISMATCH'],
  404: ['NOT_FOUND', 'UNREGISTERED'],
  429: ['RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  500: ['INTERNAL', 'INTERNAL'],
  503: ['UNAVAILABLE', 'UNAVAILABLE'],
};

function fcmAnswer(code: number, message = 'Refused') {
  if (code === 200) return {name: `projects/demo/messages/${randomUUID()}`};
  const [status, errorCode] = FCM_ERRORS[code];
  const details = [{'@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode}];
  return {error: {code, message, status, details}};
}

/** Stands in for FCM and for the browsers' push services. `env` sends a server's pushes here, and nowhere else. */
export async function startPushService() {
  const key = throwAwayKey();
  const tries: {to: string; headers: IncomingHttpHeaders; bytes: Buffer; message; accepted: boolean}[] = [];
  const unanswered: Socket[] = [];
  const verdicts = new Map<string, Verdict[]>();

  const server = createServer(async (request, response) => {
    const bytes = await buffer(request);
    const isFcm = request.url === `/v1/projects/${key.projectId}/messages:send`;
    const message = isFcm ? JSON.parse(bytes.toString()).message : undefined;
    const to = isFcm ? (message.token ?? message.topic) : `https://fcm.googleapis.com${request.url}`;
    const verdict = verdicts.get(to)?.shift() ?? {status: isFcm ? 200 : 201};
    tries.push({to, bytes, message, headers: request.headers, accepted: verdict !== 'silence' && verdict.status < 300});
    if (verdict === 'silence') return void unanswered.push(request.socket);
    const {status, retryAfter} = verdict;
    response.writeHead(status, {'content-type': 'application/json', ...(retryAfter && {'retry-after': retryAfter})});
    response.end(isFcm ? JSON.stringify(fcmAnswer(status, verdict.message)) : undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const stopListening = () => server.close().closeAllConnections();
  const triesTo = (token: string) => tries.filter(({to}) => to === token);
  const acceptedFor = (token: string) => triesTo(token).filter(({accepted}) => accepted);
  return {
    env: {
      PUSH_STAND_IN_HOST: `127.0.0.1:${(server.address() as AddressInfo).port}`,
      FIREBASE_KEY_FILE: key.file,
      FIRESTORE_MIRROR: 'off',
    },
    tries,
    triesTo,
    acceptedFor,
    /** How the next pushes to this token are answered. */
    answer: (token: string, ...next: Verdict[]) => void verdicts.set(token, next),
    /** Waits for an FCM message of this type. */
    message: (token: string, type: string) =>
      eventually(
        () => acceptedFor(token).findLast(({message}) => message.data.type === type)?.message,
        `a ${type} push`,
      ),
    /** How many senders are still waiting for an answer. */
    hanging: () => unanswered.filter(socket => !socket.destroyed).length,
    stopListening,
    close() {
      stopListening();
      key.remove();
    },
  };
}

/** A browser's side of Web Push. It decrypts by RFC 8291 itself, and shares no code with the sender. */
export function browserSubscription() {
  const pair = createECDH('prime256v1');
  const [publicKey, auth] = [pair.generateKeys(), randomBytes(16)];
  const derive = (secret: Buffer, salt: Buffer, info: Buffer | string, length: number) =>
    Buffer.from(hkdfSync('sha256', secret, salt, info, length));
  return {
    address: {
      token: `https://fcm.googleapis.com/fcm/send/${randomUUID()}`,
      keys: {p256dh: publicKey.toString('base64url'), auth: auth.toString('base64url')},
    },
    decrypt(bytes: Buffer) {
      const [salt, senderKey, sealed] = [bytes.subarray(0, 16), bytes.subarray(21, 86), bytes.subarray(86)];
      const info = Buffer.concat([Buffer.from('WebPush: info\0'), publicKey, senderKey]);
      const secret = derive(pair.computeSecret(senderKey), auth, info, 32);
      const decipher = createDecipheriv(
        'aes-128-gcm',
        derive(secret, salt, 'Content-Encoding: aes128gcm\0', 16),
        derive(secret, salt, 'Content-Encoding: nonce\0', 12),
      ).setAuthTag(sealed.subarray(-16));
      const padded = Buffer.concat([decipher.update(sealed.subarray(0, -16)), decipher.final()]);
      return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)).toString());
    },
  };
}
