import phone from '../../../../phone.json';
import {bugsnagReporter, scrubBugsnagEvent} from './bugsnagEvent';
import {PRIVATE_SENTRY, sentryReporter} from './sentryEvent';
import type {Reporter} from './types';

export async function loadReporter(): Promise<Reporter | null> {
  if (phone.bugsnagApiKey) {
    const {default: Bugsnag} = await import('@bugsnag/react-native');
    // Its other settings are native: see CrashReports.kt and CrashReports.swift.
    return bugsnagReporter(Bugsnag.start({onError: scrubBugsnagEvent}));
  }
  if (phone.sentryDsn) {
    const Sentry = await import('@sentry/react-native');
    Sentry.init({
      ...PRIVATE_SENTRY,
      dsn: phone.sentryDsn,
      release: `${phone.appId}@${phone.version}`,
      dist: String(phone.buildNumber),
      enableNative: false,
      enableNativeNagger: false,
      enableAutoSessionTracking: false,
      defaultIntegrations: false,
      integrations: [Sentry.reactNativeErrorHandlersIntegration()],
    });
    return sentryReporter(Sentry.captureException);
  }
  return null;
}

/** Both SDKs install their own handlers, which hold a fatal error back until it is sent. */
export const watchForCrashes: (onCrash: (error: unknown) => void, load: () => void) => void = (_, load) => load();
