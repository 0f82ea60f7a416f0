import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setAutoInitEnabled,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import {Platform} from 'react-native';
import notifee, {AndroidImportance, AuthorizationStatus} from 'react-native-notify-kit';
import {PUSH_CHANNELS, type PushAddress, type PushData, type PushOffer} from '#common/contract/push';
import {useTranslations} from '#common/i18n';
import type {PushListeners, PushPermission} from '../types';
import {hasFirebase} from './firebase';

/** Android reports "denied" before it has asked, too. */
export async function pushPermission(): Promise<PushPermission> {
  if (!hasFirebase()) return 'unavailable';
  const {authorizationStatus: status} = await notifee.getNotificationSettings();
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  if (status === AuthorizationStatus.DENIED) return 'denied';
  return Platform.OS === 'android' && (await notifee.isChannelBlocked(PUSH_CHANNELS.urgent.id)) ? 'denied' : 'granted';
}

/** Not messaging's own request, which on Android says yes without asking. */
export async function askForPush(): Promise<void> {
  await notifee.requestPermission();
}

export const isOffered = (offer: PushOffer): boolean => offer.fcm;

/** Creating a channel again renames it, so the names follow the language. */
async function createChannels(): Promise<void> {
  const t = useTranslations.getState().patient;
  await notifee.createChannels([
    {...PUSH_CHANNELS.urgent, name: t('push.channels.calls'), importance: AndroidImportance.HIGH, vibration: true},
    {...PUSH_CHANNELS.calm, name: t('push.channels.updates'), importance: AndroidImportance.DEFAULT},
  ]);
}

/** Until this is called, the phone has no token and Firebase hears nothing of it. */
export const pushAddress: (offer: PushOffer) => Promise<PushAddress> = async () => {
  await createChannels();
  await setAutoInitEnabled(getMessaging(), true);
  return {token: await getToken(getMessaging())};
};

export async function forgetPushAddress(): Promise<void> {
  if (!hasFirebase()) return;
  await setAutoInitEnabled(getMessaging(), false);
  await deleteToken(getMessaging());
}

export function listenToPushes({onPush, onTap, onNewAddress}: PushListeners): () => void {
  if (!hasFirebase()) return () => {};
  const messaging = getMessaging();
  const tapped = (message: RemoteMessage | null): void => void (message?.data && onTap(message.data as PushData));
  void getInitialNotification(messaging).then(tapped);
  const stops = [
    onMessage(messaging, ({data, notification}) => data && onPush(data as PushData, notification?.body)),
    onNotificationOpenedApp(messaging, tapped),
    onTokenRefresh(messaging, onNewAddress),
  ];
  return () => stops.forEach(stop => stop());
}

// In the background the system shows the push, and the app catches up when it is opened. Android still wants a handler.
if (hasFirebase()) setBackgroundMessageHandler(getMessaging(), async () => {});
