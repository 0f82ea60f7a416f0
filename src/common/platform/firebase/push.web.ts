import type {PushAddress, PushData, PushOffer} from '#common/contract/push';
import type {PushListeners, PushPermission} from '../types';

/** On an iPhone, only a page on the Home Screen has it. */
const hasPush = 'PushManager' in window && 'serviceWorker' in navigator;

export async function pushPermission(): Promise<PushPermission> {
  if (!hasPush) return 'unavailable';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

export async function askForPush(): Promise<void> {
  await Notification.requestPermission();
}

export const isOffered = (): boolean => true;

export async function forgetPushAddress(): Promise<void> {
  if (!hasPush) return;
  await (await (await navigator.serviceWorker.getRegistration())?.pushManager.getSubscription())?.unsubscribe();
}

export async function pushAddress({webPushKey}: PushOffer): Promise<PushAddress> {
  const {pushManager} = await navigator.serviceWorker.ready;
  const subscribe = (): Promise<PushSubscription> =>
    pushManager.subscribe({userVisibleOnly: true, applicationServerKey: webPushKey});
  const subscription = await subscribe().catch((error: Error) => {
    // The browser holds one for another key: this address once had another server's data.
    if (error.name !== 'InvalidStateError') throw error;
    return forgetPushAddress().then(subscribe);
  });
  return {token: subscription.endpoint, keys: subscription.toJSON().keys as PushAddress['keys']};
}

export function listenToPushes({onPush, onTap}: PushListeners): () => void {
  if (!hasPush) return () => {};
  navigator.serviceWorker.onmessage = ({data}: MessageEvent<{tapped: boolean; push: PushData}>) =>
    (data.tapped ? onTap : onPush)(data.push);
  return () => (navigator.serviceWorker.onmessage = null);
}
