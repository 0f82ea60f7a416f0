import type {captureException, ErrorEvent, Exception} from '@sentry/browser';
import {scrub} from './scrub';
import type {Reporter} from './types';

function scrubException({type, value, stacktrace, mechanism}: Exception): Exception {
  const {name, message, frames} = scrub({
    name: type,
    message: value,
    frames: (stacktrace?.frames ?? []).map(frame => ({
      file: frame.filename,
      method: frame.function,
      line: frame.lineno,
      column: frame.colno,
    })),
  });
  return {
    type: name,
    value: message,
    mechanism: {type: 'generic', handled: mechanism?.handled},
    stacktrace: {
      frames: frames.map(({file = '', method, line, column}) => ({
        filename: `app:///${file.replace(/^\//, '')}`,
        function: method,
        lineno: line,
        colno: column,
        in_app: true,
      })),
    },
  };
}

function scrubSentryEvent({
  event_id,
  timestamp,
  level,
  platform,
  release,
  dist,
  environment,
  exception,
}: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(scrubException);
  return {type: undefined, event_id, timestamp, level, platform, release, dist, environment, exception: {values}};
}

/** The same on the phone and in the browser. */
export const PRIVATE_SENTRY = {
  beforeSend: scrubSentryEvent,
  maxBreadcrumbs: 0,
  sendClientReports: false,
  sendDefaultPii: false,
};

export const sentryReporter =
  (capture: typeof captureException): Reporter =>
  (error, {handled}) =>
    capture(error, {mechanism: {type: 'generic', handled}});
