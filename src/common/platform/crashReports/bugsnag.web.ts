import Bugsnag from '@bugsnag/browser';
import {bugsnagReporter, scrubBugsnagEvent} from './bugsnagEvent';
import type {Reporter} from './types';

export const startBugsnag = ({apiKey, url}: {apiKey: string; url: string}): Reporter =>
  bugsnagReporter(
    Bugsnag.createClient({
      apiKey,
      endpoints: {notify: url, sessions: url},
      onError: scrubBugsnagEvent,
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      collectUserIp: false,
      generateAnonymousId: false,
      trackInlineScripts: false,
      logger: null,
    }),
  );
