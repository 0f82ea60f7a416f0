import {create, type StoreApi, type UseBoundStore} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import type {Language} from '#common/domain/languages';
import {storage} from '#common/platform/storage';
import {newId} from '#common/platform/storage/ids';

/** One browser can be all three at once, so every call says which it is. */
export type Identity = 'patient' | 'staff' | 'display';

export interface SavedPractice {
  code: string;
  name: string;
  city: string;
  phone?: string | null;
}

export interface Person {
  name: string;
  birthDate?: string;
}

export interface Device {
  /** The patient's only credential. */
  deviceId: string;
  savedPractices: SavedPractice[];
  typedName: string;
  /** As last given, to fill in the next form. */
  phone: string;
  email: string;
  /** Those whom this device has booked or asked for. */
  people: Person[];
  /** Null follows the device's own language. */
  language: Language | null;
}

export const newDevice = (): Device => ({
  deviceId: newId(),
  savedPractices: [],
  typedName: '',
  phone: '',
  email: '',
  people: [],
  language: null,
});

export const IDENTITY_KEYS = ['device', 'tokens'] as const;

const onDisk = <State>(name: (typeof IDENTITY_KEYS)[number]): Parameters<typeof persist<State>>[1] => ({
  name,
  storage: createJSONStorage(() => storage),
  skipHydration: true,
});

export const useDevice = create<Device>()(persist(newDevice, onDisk('device')));

export interface Tokens {
  staff: string | null;
  display: string | null;
  /** Staff were signed out by the server, not by their own press. */
  sessionEnded: boolean;
  /** The ids of sessions that were signed out here, until the server has heard of it. */
  signedOut: string[];
}

export const useTokens = create<Tokens>()(
  persist((): Tokens => ({staff: null, display: null, sessionEnded: false, signedOut: []}), onDisk('tokens')),
);

export const readIdentity = (): Promise<unknown> =>
  Promise.all([useDevice.persist.rehydrate(), useTokens.persist.rehydrate()]);

/** False until the stored credentials are read. Reading them changes the stores, which must not count as a sign-out. */
let loaded = false;

export async function loadIdentity(): Promise<void> {
  await readIdentity();
  loaded = true;
  // Saves a new device's id, which would otherwise be lost with the page.
  useDevice.setState({});
}

export function credentialOf(identity: Identity): {deviceId?: string; token?: string} {
  return identity === 'patient'
    ? {deviceId: useDevice.getState().deviceId}
    : {token: useTokens.getState()[identity] ?? undefined};
}

/** How often each identity has ended in this tab. As a `key`, it starts that identity's screens afresh. */
export const useGenerations = create<Record<Identity, number>>(() => ({patient: 0, staff: 0, display: 0}));

/** A change of credential calls this by itself, in every tab: a sign-in or sign-out, another practice, an erased device. */
export const endIdentity = (identity: Identity): void =>
  useGenerations.setState(before => ({[identity]: before[identity] + 1}));

useDevice.subscribe((now, before) => loaded && now.deviceId !== before.deviceId && endIdentity('patient'));
useTokens.subscribe((now, before) => {
  for (const identity of ['staff', 'display'] as const)
    if (loaded && now[identity] !== before[identity]) endIdentity(identity);
});

/** For whatever keeps state outside its screens. Returns the way to stop listening. */
export const onIdentityEnd = (identity: Identity, listener: () => void): (() => void) =>
  useGenerations.subscribe((now, before) => now[identity] !== before[identity] && listener());

/** A store that goes back to its first state when the identity ends. */
export function identityStore<State>(identity: Identity, initial: () => State): UseBoundStore<StoreApi<State>> {
  const store = create<State>(initial);
  onIdentityEnd(identity, () => store.setState(initial(), true));
  return store;
}

/** The server no longer accepts this token. A newer one stays. */
export function dropToken(identity: Identity, token: string | undefined): void {
  if (identity === 'patient' || useTokens.getState()[identity] !== token) return;
  useTokens.setState({[identity]: null, ...(identity === 'staff' && {sessionEnded: true})});
}
