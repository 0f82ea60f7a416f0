import type {CrashReporting} from '#common/contract/crashReports';
import type {Reporter} from './types';

/** The first screen loads before this, and a later outage finds the reporter already there. */
const LOAD_AFTER_MS = 10_000;

export async function loadReporter(): Promise<Reporter | null> {
  // Not through the API client, whose failures are reported here.
  const response = await fetch('/crash-reporting');
  if (!response.ok) throw new Error('The crash reporter is not known yet');
  const {bugsnag, sentry} = (await response.json()) as CrashReporting;
  if (bugsnag) return (await import('./bugsnag.web')).startBugsnag(bugsnag);
  if (sentry) return (await import('./sentry.web')).startSentry(sentry);
  return null;
}

/** Listens from the start, so that nothing is missed while no SDK is loaded. */
export function watchForCrashes(onCrash: (error: unknown) => void, load: () => void): void {
  // Without `error` it is a browser's notice, or a script of another origin.
  window.addEventListener('error', event => event.error && onCrash(event.error));
  window.addEventListener('unhandledrejection', event => onCrash(event.reason));
  setTimeout(load, LOAD_AFTER_MS);
}
