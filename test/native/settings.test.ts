import {expect, test} from 'vitest';
import {projectWith, read} from './project';

const SCRIPT = 'scripts/phone-settings.js';
const bugsnagApiKey = 'a'.repeat(32);

test.each(['metro.config.js', 'react-native.config.js'])('both crash reporters at once stop %s', config => {
  const {status, stderr} = projectWith({bugsnagApiKey, sentryDsn: 'https://key@sentry.example/1'}).node(config);
  expect(stderr).toBe(
    'error: phone.json: has both bugsnagApiKey and sentryDsn, but a build has one crash reporter; empty one of them.\n',
  );
  expect(status).toBe(1);
});

test.each([
  ['serverUrl', 'praxis.example'],
  ['serverUrl', 'https://praxis.example/app'],
  ['appId', 'de.my-praxis.app'],
  ['buildNumber', '2'],
  ['bugsnagApiKey', 'short'],
  ['sentryDSN', 'https://key@sentry.example/1'],
])('a build stops at %s = %j and names the setting', (name, value) => {
  const {status, stderr} = projectWith({[name]: value}).node(SCRIPT, 'check-release');
  expect(stderr).toMatch(new RegExp(`^error: phone.json: .*${name}.*\n$`));
  expect(status).toBe(1);
});

test('a release needs an https server', () => {
  expect(projectWith().node(SCRIPT, 'check-release').status).toBe(0);
  expect(projectWith({serverUrl: 'http://localhost:3000'}).node(SCRIPT, 'check-release').stderr).toContain('https://');
});

test('Xcode gets the settings, and notices when they are out of date', () => {
  const project = projectWith({appId: 'de.example.app', serverUrl: 'https://praxis.example:8443/', bugsnagApiKey});
  project.node(SCRIPT, 'write-xcconfig');
  expect(read(`${project.root}/ios/Settings.xcconfig`).split('\n')).toEqual(
    expect.arrayContaining([
      'PRODUCT_BUNDLE_IDENTIFIER = de.example.app',
      'SERVER_HOST = praxis.example',
      `BUGSNAG_API_KEY = ${bugsnagApiKey}`,
      'OTHER_SWIFT_FLAGS = $(inherited) -D WITH_BUGSNAG',
    ]),
  );
  expect(project.node(SCRIPT, 'check-xcconfig').status).toBe(0);
  project.change({});
  expect(project.node(SCRIPT, 'check-xcconfig').stderr).toContain('pod install');
});
