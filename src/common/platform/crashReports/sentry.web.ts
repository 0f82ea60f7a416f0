import {captureException, init} from '@sentry/browser';
import {PRIVATE_SENTRY, sentryReporter} from './sentryEvent';
import type {Reporter} from './types';

export function startSentry({dsn}: {dsn: string}): Reporter {
  init({...PRIVATE_SENTRY, dsn, defaultIntegrations: false});
  return sentryReporter(captureException);
}
