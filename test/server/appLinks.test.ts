import {expect, test} from 'vitest';
import {testServer} from '#test/support/onBothDatabases';

const APPLE = '/.well-known/apple-app-site-association';
const ANDROID = '/.well-known/assetlinks.json';
const fingerprint = (byte: string) => Array(32).fill(byte).join(':');

test('the server vouches for both apps, however the fingerprints were pasted', async () => {
  const ANDROID_CERT_SHA256 = ` ${fingerprint('ab')}, ${'0C'.repeat(32)}\n`;
  const env = {APPLE_APP_ID: 'A1B2C3D4E5.de.example.app', ANDROID_APP_ID: 'de.example.app', ANDROID_CERT_SHA256};
  const {nobody} = await testServer({env});

  expect(await nobody.get(APPLE)).toEqual({
    applinks: {details: [{appIDs: ['A1B2C3D4E5.de.example.app'], components: [{'/': '/p/*'}]}]},
  });
  expect(await nobody.get(ANDROID)).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'de.example.app',
        sha256_cert_fingerprints: [fingerprint('AB'), fingerprint('0C')],
      },
    },
  ]);
});

test('without the settings it vouches for no app', async () => {
  const {nobody} = await testServer();
  for (const path of [APPLE, ANDROID]) expect((await nobody.request('GET', path)).status).toBe(404);
});

test.each([
  [{APPLE_APP_ID: 'de.example.app'}, 'APPLE_APP_ID must be the team id and bundle id'],
  [{ANDROID_APP_ID: 'de.example.app'}, 'Set both ANDROID_APP_ID and ANDROID_CERT_SHA256'],
  [{ANDROID_APP_ID: 'de.example.app', ANDROID_CERT_SHA256: 'AB'.repeat(20)}, 'ANDROID_CERT_SHA256 must be SHA-256'],
])('%j stops the server', (env, line) => expect(testServer({env})).rejects.toThrow(line));
