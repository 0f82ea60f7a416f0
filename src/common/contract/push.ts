import * as z from 'zod/mini';
import {route} from './route';

/** The data of every push. FCM takes only strings. */
export type PushData = {
  type: 'called' | 'chat' | 'reminder' | 'form' | 'prescription' | 'request' | 'booking' | 'notice';
  /** The URL of the screen that a tap opens. */
  path: string;
  /** Of a call; empty for reception. */
  roomName?: string;
  /** Of a reminder. */
  kind?: string;
};

/** What a browser's service worker gets, decrypted. */
export interface WebPushBody {
  title: string;
  body: string;
  lang: string;
  /** A push replaces the one before it with the same tag. */
  tag: string;
  urgent: boolean;
  data: PushData;
}

/** Android's channels: one for what cannot wait, one for the rest. */
export const PUSH_CHANNELS = {
  urgent: {id: 'calls', sound: 'chime_call'},
  calm: {id: 'updates', sound: 'chime_message'},
} as const;

const shortText = z.string().check(z.maxLength(200));

export const PushAddress = z.object({
  /** A phone's FCM token, or with `keys` the endpoint of a browser's subscription. */
  token: z.string().check(z.minLength(1), z.maxLength(4096)),
  keys: z.optional(z.object({p256dh: shortText, auth: shortText})),
});
export type PushAddress = z.infer<typeof PushAddress>;

const PushOffer = z.object({webPushKey: z.string(), fcm: z.boolean()});
export type PushOffer = z.infer<typeof PushOffer>;

export const pushRoutes = {
  offer: route({
    method: 'GET',
    path: '/push',
    summary: "The key for a browser's subscription, and whether phones can be reached",
    who: ['anyone'],
    answer: PushOffer,
  }),
  register: route({
    method: 'PUT',
    path: '/devices/:deviceId/push',
    summary: 'Says where this device rings; `deviceId` may be `me`',
    who: ['patient'],
    body: PushAddress,
  }),
  withdraw: route({
    method: 'DELETE',
    path: '/devices/:deviceId/push',
    summary: 'Stops pushes to this device',
    who: ['patient'],
  }),
};
