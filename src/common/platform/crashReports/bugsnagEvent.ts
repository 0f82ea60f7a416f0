import type {Client, Event} from '@bugsnag/browser';
import {scrub} from './scrub';
import type {Reporter} from './types';

const APP_FACTS = ['id', 'type', 'version', 'versionCode', 'bundleVersion', 'releaseStage'];
const DEVICE_FACTS = ['osName', 'osVersion', 'runtimeVersions'];
/** Bugsnag has no way to list what an event holds, so every field but these is emptied. */
const KEPT_FIELDS = ['apiKey', 'errors', 'app', 'device', 'severity', 'unhandled', '_handledState'];

const only = (facts: object, names: string[]): object =>
  Object.fromEntries(Object.entries(facts).filter(([name]) => names.includes(name)));

/** The SDK reads on in its lists and maps, so they must stay lists and maps. */
const emptied = (value: unknown): unknown =>
  Array.isArray(value) ? [] : value?.constructor === Object ? {} : undefined;

/** Bugsnag's `onError`, on the phone and in the browser. */
export function scrubBugsnagEvent(event: Event): void {
  const rest = Object.entries(event).filter(([field]) => !KEPT_FIELDS.includes(field));
  Object.assign(event, Object.fromEntries(rest.map(([field, value]) => [field, emptied(value)])));
  event.app = only(event.app, APP_FACTS);
  event.device = only(event.device, DEVICE_FACTS);
  event.errors = event.errors.map(({errorClass, errorMessage, stacktrace, type}) => {
    const {name, message, frames} = scrub({
      name: errorClass,
      message: errorMessage,
      frames: stacktrace.map(({file, method, lineNumber: line, columnNumber: column}) => ({
        file,
        method,
        line,
        column,
      })),
    });
    return {
      type,
      errorClass: name,
      errorMessage: message,
      stacktrace: frames.map(({file = '', method, line, column}) => ({
        file,
        method,
        lineNumber: line,
        columnNumber: column,
      })),
    };
  });
}

export const bugsnagReporter =
  (client: Pick<Client, 'notify'>): Reporter =>
  (error, {handled}) =>
    client.notify(error, event => {
      event.unhandled = !handled;
      event.severity = 'error';
    });
