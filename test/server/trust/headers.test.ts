import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';
import {busyPractice, stoppedClock} from './busyPractice';
import {nameOf, ROUTES, SAMPLE_ENV, samplesOf, send} from './samples';

const BEHIND_TLS = {PUBLIC_URL: 'https://wait.example', TRUST_PROXY: 'loopback'};
const ALWAYS = {
  'x-content-type-options': 'nosniff',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
};

test('no answer or refusal of the API may be cached, sniffed, framed, or read by another site', async () => {
  const server = await testServer({clock: stoppedClock(), env: {...SAMPLE_ENV, ...BEHIND_TLS}});
  const practice = await busyPractice(server);
  const answers = {
    unknown: await server.nobody.request('DELETE', '/nothing'),
    unreadable: await server.nobody.request('GET', '/tickets/%ff'),
    preflight: await server.nobody.request('OPTIONS', '/tickets', undefined, {origin: 'https://other.example'}),
  };
  for (const route of ROUTES.filter(({path}) => path !== '/logos/:id')) {
    const [sample] = samplesOf(route, route.who[0], practice);
    answers[nameOf(route)] = await send((route.method === 'GET' && sample.as) || server.nobody, route, sample);
  }
  for (const [name, {headers}] of Object.entries(answers)) {
    expect(Object.fromEntries(headers), name).toMatchObject({
      ...ALWAYS,
      'cache-control': 'no-store',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    });
    expect([...headers.keys()].filter(key => /^(access-control|set-cookie|server|x-powered)/.test(key))).toEqual([]);
  }
});

test.each(['/', '/p/K7M2PX/claim/A01-secret', '/staff/board', '/tv'])(
  'the page %s runs only our own scripts, cannot be framed and sends no referrer',
  async path => {
    const server = await testServer({env: BEHIND_TLS});
    const {status, headers} = await server.nobody.request('GET', path);
    expect(status).toBe(200);
    expect(Object.fromEntries(headers)).toMatchObject({
      ...ALWAYS,
      'referrer-policy': 'no-referrer',
      'x-frame-options': 'DENY',
      'cross-origin-opener-policy': 'same-origin',
    });
    const policy = headers.get('content-security-policy');
    expect(policy.split(';')).toEqual(
      expect.arrayContaining([
        ...["default-src 'self'", "connect-src 'self'", "object-src 'none'"],
        ...["base-uri 'none'", "form-action 'none'", "frame-ancestors 'none'"],
      ]),
    );
    // The page's one inline script is named by its hash.
    expect(policy).toMatch(/;script-src 'self' 'sha256-[\w+/]{43}=';/);
    expect(policy).not.toMatch(/unsafe|script-src-|\*/);
  },
);
