import {createPrivateKey} from 'node:crypto';
import {readFileSync} from 'node:fs';
import * as z from 'zod/mini';
import {anyText, isLoopback, readSettings, setting, type Env} from '#server/config';
import {SetupError} from '#server/core/setupError';

export interface ServiceAccount {
  projectId: string;
  clientEmail: string;
  privateKey: string;
}

export interface FirebaseSettings {
  account?: ServiceAccount;
  /** Missing when there is no mirror. */
  mirror?: {account: ServiceAccount; emulatorHost?: string};
  /** Takes every push in place of FCM and the browsers' push services. */
  pushStandIn?: string;
}

/** These two are spoken to without TLS. */
const isLocalPort = (value: string): boolean => /:\d+$/.test(value) && isLoopback(value.replace(/:\d+$/, ''));

const SETTINGS = {
  FIREBASE_KEY_FILE: anyText,
  FIRESTORE_MIRROR: setting(value => ['on', 'off'].includes(value), 'on or off'),
  FIRESTORE_EMULATOR_HOST: setting(isLocalPort, 'a port of this machine, like 127.0.0.1:8080'),
  PUSH_STAND_IN_HOST: setting(isLocalPort, 'a port of this machine, like 127.0.0.1:8081'),
};

const KeyFile = z.object({project_id: z.string(), client_email: z.string(), private_key: z.string()});

function readAccount(file: string): ServiceAccount {
  try {
    const key = z.parse(KeyFile, JSON.parse(readFileSync(file, 'utf8').trim()));
    createPrivateKey(key.private_key);
    return {projectId: key.project_id, clientEmail: key.client_email, privateKey: key.private_key};
  } catch (error) {
    // Not the parser's own message, which may quote the key.
    const cause = (error as NodeJS.ErrnoException).syscall ? 'cannot be read' : 'is not a service account key';
    throw new SetupError(
      `FIREBASE_KEY_FILE (${file}) ${cause}. Make one in the Firebase console, under Project settings, Service accounts.`,
    );
  }
}

export function readFirebaseSettings(env: Env): FirebaseSettings {
  const given = readSettings(env, SETTINGS);
  const account = given.FIREBASE_KEY_FILE ? readAccount(given.FIREBASE_KEY_FILE) : undefined;
  if (!account && given.FIRESTORE_MIRROR === 'on') throw new SetupError('FIRESTORE_MIRROR=on needs FIREBASE_KEY_FILE.');
  const mirrors = account && given.FIRESTORE_MIRROR !== 'off';
  return {
    account,
    mirror: mirrors ? {account, emulatorHost: given.FIRESTORE_EMULATOR_HOST} : undefined,
    pushStandIn: given.PUSH_STAND_IN_HOST,
  };
}
