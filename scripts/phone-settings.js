// Reads phone.json for Metro, autolinking, Gradle and Xcode, and stops the build on a setting that cannot work.
const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const path = require('node:path');
const z = require('zod');

const ROOT = path.join(__dirname, '..');
const XCCONFIG = path.join(ROOT, 'ios/Settings.xcconfig');

const like = (pattern, advice) => z.string(advice).regex(pattern, advice);

const schema = z
  .strictObject({
    serverUrl: like(
      /^https?:\/\/[a-z\d.-]+(:\d+)?\/?$/,
      'must be an address with no path, like https://praxis.example',
    ),
    appId: like(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/, 'must be small letters, digits and dots, like de.example.app'),
    version: like(/^\d+\.\d+\.\d+$/, 'must be three numbers, like 1.0.0'),
    buildNumber: z.int('must be a whole number').positive('must be 1 or more'),
    appleTeamId: like(/^([A-Z\d]{10})?$/, 'must be empty, or the 10 characters from your Apple account'),
    bugsnagApiKey: like(/^([\da-f]{32})?$/, 'must be empty, or the 32 characters from your Bugsnag project'),
    sentryDsn: like(/^(https:\/\/\w+@\S+\/\d+)?$/, 'must be empty, or the https DSN from your Sentry project'),
  })
  .refine(
    ({bugsnagApiKey, sentryDsn}) => !(bugsnagApiKey && sentryDsn),
    'has both bugsnagApiKey and sentryDsn, but a build has one crash reporter; empty one of them',
  );

function stop(message) {
  // Xcode shows lines that start like this among its errors.
  console.error(`error: ${message}.`);
  process.exit(1);
}

function readJson(file) {
  try {
    return JSON.parse(readFileSync(file, 'utf8'));
  } catch (error) {
    return stop(`phone.json cannot be read: ${error.message}`);
  }
}

function readPhoneSettings() {
  const {data, error} = schema.safeParse(readJson(path.join(ROOT, 'phone.json')));
  if (error) stop(`phone.json: ${[...error.issues[0].path, error.issues[0].message].join(' ')}`);
  return data;
}

const xcconfig = settings => `// Made from phone.json by pod install.
PRODUCT_BUNDLE_IDENTIFIER = ${settings.appId}
MARKETING_VERSION = ${settings.version}
CURRENT_PROJECT_VERSION = ${settings.buildNumber}
DEVELOPMENT_TEAM = ${settings.appleTeamId}
SERVER_HOST = ${new URL(settings.serverUrl).hostname}
BUGSNAG_API_KEY = ${settings.bugsnagApiKey}
OTHER_SWIFT_FLAGS = $(inherited)${settings.bugsnagApiKey ? ' -D WITH_BUGSNAG' : ''}
`;

const COMMANDS = {
  'write-xcconfig': settings => writeFileSync(XCCONFIG, xcconfig(settings)),
  'check-xcconfig': settings => {
    if (!existsSync(XCCONFIG) || readFileSync(XCCONFIG, 'utf8') !== xcconfig(settings)) {
      stop('phone.json has changed; run "bundle exec pod install" in ios');
    }
  },
  'check-release': ({serverUrl}) => {
    if (!serverUrl.startsWith('https:')) stop('phone.json: serverUrl must start with https:// in a release');
  },
};

if (require.main === module) COMMANDS[process.argv[2]](readPhoneSettings());

module.exports = {readPhoneSettings};
