import {AppState} from 'react-native';
import {create} from 'zustand';
import {call} from '#common/client/call';
import {isOnline, useConnection} from '#common/client/connection';
import {useDevice} from '#common/client/identity';
import {useSends} from '#common/client/sends';
import {refetch} from '#common/client/views/cache';
import {pushRoutes} from '#common/contract/push';
import {SECOND} from '#common/domain/time';
import {useTranslations} from '#common/i18n';
import {
  askForPush,
  forgetPushAddress,
  isOffered,
  listenToPushes,
  pushAddress,
  pushPermission,
} from '#common/platform/firebase/push';
import {storage} from '#common/platform/storage';
import type {PushListeners} from '#common/platform/types';

/** Whether this device rings with the app closed. `undecided`: it could, if the patient allows it. */
export type PushStatus = 'unknown' | 'on' | 'undecided' | 'denied' | 'unavailable';

export const usePushStatus = create<PushStatus>(() => 'unknown');

/** Stored once the device has asked. Until then it tells the server and the push service nothing. */
const ASKED = 'askedForPush';
const REGISTER_TIMEOUT = 10 * SECOND;
const ME = {params: {deviceId: 'me'}};

async function register(): Promise<PushStatus> {
  const permission = await pushPermission();
  if (permission === 'unavailable') return permission;
  const {answer: offer} = await call('patient', pushRoutes.offer, {});
  if (!isOffered(offer)) return 'unavailable';
  if (permission === 'granted') await call('patient', pushRoutes.register, {...ME, body: await pushAddress(offer)});
  if (permission === 'denied') await call('patient', pushRoutes.withdraw, ME);
  return permission === 'granted' ? 'on' : permission;
}

let turn = Promise.resolve();

/** A failure while offline keeps the known status, since the server still has the address. */
function failed(): void {
  if (isOnline() || usePushStatus.getState() === 'unknown') usePushStatus.setState('unavailable');
}

/** One at a time, so that an older token or language cannot arrive last. */
function inTurn(step: () => Promise<PushStatus>): Promise<void> {
  return (turn = turn.then(() => {
    // A browser that cannot reach its push service may never answer, and the patient must not rely on it meanwhile.
    const timer = setTimeout(failed, REGISTER_TIMEOUT);
    return step()
      .then(usePushStatus.setState, failed)
      .finally(() => clearTimeout(timer));
  }));
}

export const checkPushStatus = (): Promise<void> => inTurn(register);

/** Some browsers show their question only straight after a tap. */
export async function turnOnPush(): Promise<void> {
  await Promise.allSettled([askForPush(), storage.setItem(ASKED, 'yes')]);
  await checkPushStatus();
}

const hasAsked = (): Promise<unknown> => storage.getItem(ASKED).catch(() => null);

/** Every send registers again, because the server keeps an address only as long as the device's last record. */
async function afterSend(): Promise<void> {
  await checkPushStatus();
  if (usePushStatus.getState() !== 'unavailable' && !(await hasAsked())) await turnOnPush();
}

async function renew(): Promise<void> {
  if (usePushStatus.getState() !== 'unknown' || (await hasAsked())) await checkPushStatus();
}

/** A new device id starts with a new address, so that nothing links it to the erased one. */
async function startOver(): Promise<PushStatus> {
  await Promise.all([storage.removeItem(ASKED), forgetPushAddress()]);
  return 'unknown';
}

/** Asks for permission after the first send, and keeps the server's address of this device right. Returns the way to stop. */
export function keepPushCurrent({onPush, onTap}: Omit<PushListeners, 'onNewAddress'>): () => void {
  void renew();
  const appState = AppState.addEventListener('change', state => state === 'active' && void renew());
  const stops = [
    () => appState.remove(),
    useSends.subscribe(afterSend),
    useTranslations.subscribe((now, before) => now.language !== before.language && renew()),
    useDevice.subscribe((now, before) => now.deviceId !== before.deviceId && inTurn(startOver)),
    useConnection.subscribe((now, before) => isOnline(now) && !isOnline(before) && renew()),
    listenToPushes({
      onTap,
      onNewAddress: renew,
      onPush(data, unshownText) {
        // A push is only a hint: what the screen shows comes from the server.
        void refetch({queryKey: ['patient']});
        onPush(data, unshownText);
      },
    }),
  ];
  return () => stops.forEach(stop => stop());
}
