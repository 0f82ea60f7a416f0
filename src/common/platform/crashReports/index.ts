import {loadReporter, watchForCrashes} from './reporter';
import type {ApiFailure, Reporter} from './types';

/** A fault in a loop must not flood the collector. */
const MAX_REPORTS_A_RUN = 20;

const waiting: Parameters<Reporter>[] = [];
const reportedFailures = new Set<string>();
let reports = 0;
let reporter: Promise<Reporter | null> | undefined;

async function sendWaiting(): Promise<void> {
  try {
    const send = await (reporter ??= loadReporter());
    for (const report of waiting.splice(0)) send?.(...report);
  } catch {
    // Offline, most likely. The next report tries again and takes these along.
    reporter = undefined;
  }
}

function report(thrown: unknown, handled: boolean): void {
  if (++reports > MAX_REPORTS_A_RUN) return;
  waiting.push([thrown instanceof Error ? thrown : new Error('Something other than an error was thrown'), {handled}]);
  void sendWaiting();
}

/** Call once, before the first screen. Without a key, nothing is ever sent. */
export function startCrashReports(): void {
  watchForCrashes(
    error => report(error, false),
    () => void sendWaiting(),
  );
}

/** For an error that the app has caught and survives. */
export const reportCrash = (error: unknown): void => report(error, true);

/** Reports each kind of server failure once. A refusal, such as a taken slot, is no failure. */
export function reportApiError({method, route, status}: ApiFailure): void {
  const message = `${method} ${route} answered ${status}`;
  if (status < 500 || reportedFailures.has(message)) return;
  reportedFailures.add(message);
  reportCrash(Object.assign(new Error(message), {name: 'ApiError'}));
}
