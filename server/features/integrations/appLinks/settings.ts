import {readSettings, setting, type Env} from '#server/config';
import {SetupError} from '#server/core/setupError';

export interface PhoneApps {
  appleId?: string;
  android?: {id: string; fingerprints: string[]};
}

/** Tools print a fingerprint with or without colons, in either letter case. Android wants capitals and colons. */
const fingerprintsIn = (text: string): string[] =>
  text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(typed =>
      typed
        .toUpperCase()
        .replaceAll(':', '')
        .replace(/..(?=.)/g, '$&:'),
    );

const isFingerprint = (text: string): boolean => /^[\dA-F]{2}(:[\dA-F]{2}){31}$/.test(text);

const SETTINGS = {
  APPLE_APP_ID: setting(
    value => /^[A-Z\d]{10}(\.[\w-]+){2,}$/.test(value),
    'the team id and bundle id, like A1B2C3D4E5.de.example.app',
  ),
  ANDROID_APP_ID: setting(value => /^[a-z]\w*(\.[a-z]\w*)+$/i.test(value), 'the application id, like de.example.app'),
  ANDROID_CERT_SHA256: setting(
    value => fingerprintsIn(value).every(isFingerprint),
    'SHA-256 fingerprints, with commas between them',
  ),
};

export function readPhoneApps(env: Env): PhoneApps {
  const {APPLE_APP_ID: appleId, ANDROID_APP_ID: id, ANDROID_CERT_SHA256: certificates} = readSettings(env, SETTINGS);
  if (!id !== !certificates) throw new SetupError('Set both ANDROID_APP_ID and ANDROID_CERT_SHA256, or neither.');
  return {appleId, android: id && certificates ? {id, fingerprints: fingerprintsIn(certificates)} : undefined};
}
