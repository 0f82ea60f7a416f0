import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Language} from '../domain/languages';
import {newId} from '../platform/ids';
import {storage} from '../platform/storage';

/** One browser can be all three at once, so every call says which it is. */
export type Identity = 'patient' | 'staff' | 'display';

export interface SavedPractice {
  code: string;
  name: string;
  city: string;
  phone?: string | null;
}

export interface Device {
  /** The patient's only credential. */
  deviceId: string;
  savedPractices: SavedPractice[];
  lastName: string;
  /** Null follows the device's own language. */
  language: Language | null;
}

export const newDevice = (): Device => ({deviceId: newId(), savedPractices: [], lastName: '', language: null});

export const IDENTITY_KEYS = ['device', 'tokens'] as const;

const onDisk = <State>(name: (typeof IDENTITY_KEYS)[number]): Parameters<typeof persist<State>>[1] => ({
  name,
  storage: createJSONStorage(() => storage),
  skipHydration: true,
});

export const useDevice = create<Device>()(persist(newDevice, onDisk('device')));

export type Tokens = Record<'staff' | 'display', string | null>;

export const useTokens = create<Tokens>()(persist((): Tokens => ({staff: null, display: null}), onDisk('tokens')));

export const readIdentity = (): Promise<unknown> =>
  Promise.all([useDevice.persist.rehydrate(), useTokens.persist.rehydrate()]);

export async function loadIdentity(): Promise<void> {
  await readIdentity();
  // Saves a new device's id, which would otherwise be lost with the page.
  useDevice.setState({});
}

export function credentialOf(identity: Identity): {deviceId?: string; token?: string} {
  return identity === 'patient'
    ? {deviceId: useDevice.getState().deviceId}
    : {token: useTokens.getState()[identity] ?? undefined};
}

/** Tells when an identity becomes somebody else: a sign-in, a sign-out, another practice, an erased device. */
export function onCredentialChange(listener: (identity: Identity) => void): void {
  useDevice.subscribe((now, before) => now.deviceId !== before.deviceId && listener('patient'));
  useTokens.subscribe((now, before) => {
    for (const identity of ['staff', 'display'] as const) if (now[identity] !== before[identity]) listener(identity);
  });
}

/** Staff were signed out by the server, not by their own press. */
export const useSessionEnded = create<boolean>(() => false);

/** The server no longer accepts this token. A newer one stays. */
export function dropToken(identity: Identity, token: string | undefined): void {
  if (identity === 'patient' || useTokens.getState()[identity] !== token) return;
  if (identity === 'staff') useSessionEnded.setState(true);
  useTokens.setState({[identity]: null});
}
