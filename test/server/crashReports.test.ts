import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';

const BUGSNAG_API_KEY = 'a'.repeat(32);
const SENTRY_DSN = 'https://key@sentry.example/1';

test.each([
  [{}, {}, "connect-src 'self'"],
  [{SENTRY_DSN}, {sentry: {dsn: SENTRY_DSN}}, "connect-src 'self' https://sentry.example"],
  [
    {BUGSNAG_API_KEY},
    {bugsnag: {apiKey: BUGSNAG_API_KEY, url: 'https://notify.bugsnag.com'}},
    "connect-src 'self' https://notify.bugsnag.com",
  ],
])('with %j, browsers learn their reporter and may reach no other', async (env, answer, policy) => {
  const {nobody} = await testServer({env, webRoot: `${process.cwd()}/web`});
  expect(await nobody.get('/crash-reporting')).toEqual(answer);
  expect((await nobody.request('GET', '/')).headers.get('content-security-policy')?.split(';')).toContain(policy);
});

test.each([
  [{BUGSNAG_API_KEY, SENTRY_DSN}, 'Set BUGSNAG_API_KEY or SENTRY_DSN, not both'],
  [{SENTRY_DSN: 'http://key@sentry.example/1'}, 'SENTRY_DSN must be like https://'],
  [{SENTRY_DSN: 'https://key:secret@sentry.example/1'}, 'SENTRY_DSN must be like https://'],
  [{BUGSNAG_API_KEY: 'short'}, 'BUGSNAG_API_KEY must be the 32 characters'],
])('%j stops the server', (env, line) => expect(testServer({env})).rejects.toThrow(line));
