// Makes the release bundles for Android and iOS in build/phone, compiles them with Hermes, and checks what is inside.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {readPhoneSettings} from './phone-settings.js';

const OUT = 'build/phone';
const BUNDLES = {android: 'index.android.bundle', ios: 'main.jsbundle'};
const MAX_BYTECODE = 8_000_000;
const HERMESC = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

const {bugsnagApiKey, sentryDsn} = readPhoneSettings();

/** What a bundle's sources must, or must not, include. */
const contents = platform => [
  ['the 10-year time zones', /moment-timezone-with-data-10-year-range\.js$/, true],
  ['all time zones since 1800', /moment-timezone\/data\/packed/, false],
  ['a second copy of moment', /node_modules\/moment\/(dist|src|min)\//, false],
  ['browser or server code', /^\/?(web|server)\/|^\/?src\/.*\.web\.tsx?$|node_modules\/react-native-web\//, false],
  ['Bugsnag', /node_modules\/@bugsnag\//, Boolean(bugsnagApiKey)],
  ['Sentry', /node_modules\/@sentry\//, Boolean(sentryDsn)],
  ['the ML Kit scanner', /vision-camera-barcode-scanner\//, platform === 'android'],
];

const run = (command, args) => execFileSync(command, args, {stdio: ['ignore', 'ignore', 'inherit']});

function refuse(message) {
  console.error(message);
  process.exitCode = 1;
}

mkdirSync(OUT, {recursive: true});
for (const [platform, name] of Object.entries(BUNDLES)) {
  const bundle = path.join(OUT, name);
  const options = {platform, dev: false, minify: false, 'entry-file': 'index.js', 'bundle-output': bundle};
  const flags = Object.entries(options).flatMap(([flag, value]) => [`--${flag}`, String(value)]);
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    ...flags,
    '--sourcemap-output',
    `${bundle}.map`,
  ]);
  const hermesc = path.join('node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
  run(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', `${bundle}.hbc`, bundle]);

  const {size} = statSync(`${bundle}.hbc`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
  if (size > MAX_BYTECODE) refuse(`The ${platform} bytecode is over ${MAX_BYTECODE / 1e6} MB.`);

  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const files = sources.map(source => path.relative('.', source).replaceAll(path.sep, '/'));
  for (const [what, pattern, wanted] of contents(platform)) {
    if (files.some(file => pattern.test(file)) !== wanted) {
      refuse(`The ${platform} bundle ${wanted ? 'lacks' : 'holds'} ${what}.`);
    }
  }
}
