import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {LANGUAGES} from '#common/domain/languages';
import {DEFAULT_BRAND_COLOR} from '#common/domain/practice/brandColor';
import {autolinked, read, readJson, readXml} from './project';

const MAIN = 'android/app/src/main';
const [manifest] = readXml(`${MAIN}/AndroidManifest.xml`).manifest;
const [application] = manifest.application;
const resources = readdirSync(`${MAIN}/res`, {recursive: true, encoding: 'utf8'}).filter(file => path.extname(file));

test('with what the libraries add, the app holds only the permissions that it uses', () => {
  const requests = Object.values(autolinked().dependencies)
    .map(({platforms}) => `${platforms.android?.sourceDir}/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap(file => readXml(file).manifest[0]['uses-permission'] ?? [])
    .concat(manifest['uses-permission']);
  const held = new Set(requests.map(({name}) => name));
  for (const {name, node} of requests) if (node === 'remove') held.delete(name);
  expect([...held].map(name => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the app may run from the right', () => expect(application.supportsRtl).toBe('true'));

test('nothing is backed up or moved to a new phone', () => {
  expect(application).toMatchObject({allowBackup: 'false', dataExtractionRules: '@xml/no_backups'});
  const [rules] = readXml(`${MAIN}/res/xml/no_backups.xml`)['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way][0].exclude.map(({domain}) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  }
});

test('cleartext is left to the build type', () => {
  expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  expect(application.networkSecurityConfig).toBeUndefined();
});

test('practice links are verified app links, and the only links that the app takes', () => {
  const links = application.activity[0]['intent-filter'].filter(({data}) => data);
  expect(links).toMatchObject([
    {autoVerify: 'true', data: [{scheme: 'https', host: '${serverHost}', pathPrefix: '/p/'}]},
  ]);
});

test('every resource parses, and every one that is named exists', () => {
  const xml = resources.filter(file => file.endsWith('.xml')).map(file => `${MAIN}/res/${file}`);
  const values = xml.flatMap(file => Object.entries(readXml(file).resources?.[0] ?? {}));
  const defined = [
    ...resources.map(file => `@${path.dirname(file).split('-')[0]}/${path.parse(file).name}`),
    ...values.flatMap(([kind, entries]) => entries.map(({name}) => `@${kind}/${name}`)),
  ];
  const named = [...xml, `${MAIN}/AndroidManifest.xml`, 'firebase.json'].flatMap(
    file => read(file).match(/@\w+\/\w+/g) ?? [],
  );
  // Those that start with abc_ come with AppCompat.
  const ours = [...named, '@raw/chime_call', '@raw/chime_message'].filter(name => !name.includes('/abc_'));
  expect(ours.filter(name => !defined.includes(name))).toEqual([]);
});

test.each(LANGUAGES)('the app has a name in %s', language => {
  const folder = language === 'en' ? 'values' : `values-${language}`;
  expect(readXml(`${MAIN}/res/${folder}/strings.xml`).resources[0].string).toMatchObject([{name: 'app_name'}]);
});

test('the activity starts the registered component, in the brand colour', () => {
  expect(read(`${MAIN}/java/app/waitingroom/MainActivity.kt`)).toContain(`= "${readJson('app.json').name}"`);
  expect(readXml(`${MAIN}/res/values/colors.xml`).resources[0].color).toContainEqual({
    name: 'brand',
    '#text': DEFAULT_BRAND_COLOR,
  });
});

test('Firebase waits for consent, keeps a few pushes, and knows each of its settings', () => {
  const settings = readJson('firebase.json')['react-native'];
  const known = readJson('node_modules/@react-native-firebase/app/firebase-schema.json').properties['react-native'];
  expect(settings.messaging_auto_init_enabled).toBe(false);
  // After the process was killed, a tapped push is found only in this store.
  expect(settings.messaging_max_stored_notifications).toBeGreaterThan(0);
  expect(Object.keys(known.properties)).toEqual(expect.arrayContaining(Object.keys(settings)));
});
