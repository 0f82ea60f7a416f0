import {readdirSync, readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import {readJson} from './project';

const {version, dependencies, bundleDependencies, devDependencies} = readJson('package.json');
const declared = Object.entries({...dependencies, ...devDependencies});
const locked = Object.entries(readJson('package-lock.json').packages).map(([place, {version}]) => [
  place.split('node_modules/').at(-1),
  version,
]);
const from = (scope: string, packages) => packages.filter(([name]) => name.startsWith(scope));

test('every React Native Firebase package is exactly 26.4.0', () => {
  const wanted = ['app', 'auth', 'firestore', 'messaging'].map(name => [`@react-native-firebase/${name}`, '26.4.0']);
  expect(from('@react-native-firebase/', declared)).toEqual(wanted);
  expect(from('@react-native-firebase/', locked)).toEqual(wanted);
});

test('every Bugsnag package is version 8', () => {
  // Bugsnag 8 itself needs these two, which have no version 8.
  const ownNumbers = ['@bugsnag/cuid', '@bugsnag/safe-json-stringify'];
  const packages = from('@bugsnag/', [...declared, ...locked]).filter(([name]) => !ownNumbers.includes(name));
  expect(from('@bugsnag/', declared).map(([name]) => name)).toEqual(['@bugsnag/browser', '@bugsnag/react-native']);
  expect(packages.filter(([, version]) => !/^8\.\d+\.\d+$/.test(version))).toEqual([]);
});

test('phone and browser share one Sentry core', () => {
  expect(locked.filter(([name]) => name === '@sentry/core')).toHaveLength(1);
});

test('the server, the lock file, the phone app and the changelog name one version', () => {
  expect([readJson('package-lock.json').version, readJson('phone.json').version]).toEqual([version, version]);
  expect(readFileSync('CHANGELOG.md', 'utf8')).toContain(`\n## ${version}\n`);
});

// npm ignores a shrinkwrap file in a tarball or git URL.
test('each library of the server is bundled, or has an exact version', () => {
  const loose = Object.keys(dependencies).filter(name => !/^\d+\.\d+\.\d+$/.test(dependencies[name]));
  expect(loose.filter(name => !bundleDependencies.includes(name))).toEqual([]);
});

test('src holds exactly its three folders', () => {
  expect(readdirSync('src').filter(name => !name.startsWith('.'))).toEqual(['common', 'components', 'screens']);
});
