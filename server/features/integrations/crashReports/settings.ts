import type {CrashReporting} from '#common/contract/crashReports';
import {isLoopback, readSettings, setting, type Env} from '#server/config';
import {SetupError} from '#server/core/setupError';

function isCollector(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const {protocol, hostname} = new URL(address);
  return protocol === 'https:' || (protocol === 'http:' && isLoopback(hostname));
}

const SETTINGS = {
  BUGSNAG_API_KEY: setting(value => /^[\da-f]{32}$/.test(value), 'the 32 characters from your Bugsnag project'),
  BUGSNAG_URL: setting(isCollector, 'an https address'),
  // Every browser reads it, so an old DSN with a secret after the key is refused.
  SENTRY_DSN: setting(
    value => isCollector(value) && /\/\/\w+@\S+\/\d+$/.test(value),
    'like https://key@sentry.example.org/1',
  ),
};

/** Bugsnag tells its two hosted services apart by the start of the key. */
const hostedBugsnag = (apiKey: string): string =>
  apiKey.startsWith('00000') ? 'https://notify.bugsnag.smartbear.com' : 'https://notify.bugsnag.com';

export function readCrashReporting(env: Env): CrashReporting {
  const {BUGSNAG_API_KEY: apiKey, BUGSNAG_URL: url, SENTRY_DSN: dsn} = readSettings(env, SETTINGS);
  if (apiKey && dsn) throw new SetupError('Set BUGSNAG_API_KEY or SENTRY_DSN, not both: there is one crash reporter.');
  if (apiKey) return {bugsnag: {apiKey, url: url ?? hostedBugsnag(apiKey)}};
  return dsn ? {sentry: {dsn}} : {};
}

/** For the content security policy. */
export function collectorOrigins(env: Env): string[] {
  const {bugsnag, sentry} = readCrashReporting(env);
  const address = bugsnag?.url ?? sentry?.dsn;
  return address ? [new URL(address).origin] : [];
}
