import {execFileSync, spawnSync} from 'node:child_process';
import {cpSync, readFileSync, realpathSync, symlinkSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {scratchFolder} from '#test/support/scratchFolder';

export const read = (file: string) => readFileSync(file, 'utf8');
export const readJson = (file: string) => JSON.parse(read(file));

/** Every element becomes a list, and attributes lose their namespace. Malformed XML throws. */
export const readXml = (file: string) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(read(file), true);

const DEFAULTS = {...readJson('phone.json'), serverUrl: 'https://praxis.example', bugsnagApiKey: '', sentryDsn: ''};
const FILES = [
  'package.json',
  'tsconfig.json',
  'react-native.config.js',
  'metro.config.js',
  'scripts',
  'src/common/platform/calendar',
  'ios/Podfile',
  'ios/WaitingRoom.xcodeproj',
  'android/app/build.gradle',
  'android/app/src/main/AndroidManifest.xml',
];

/** A throw-away copy of the build's configuration, with other values in phone.json. */
export function projectWith(settings: object = {}) {
  const root = scratchFolder();
  for (const file of FILES) cpSync(file, path.join(root, file), {recursive: true});
  symlinkSync(realpathSync('node_modules'), path.join(root, 'node_modules'), 'junction');
  const change = (values: object) =>
    writeFileSync(path.join(root, 'phone.json'), JSON.stringify({...DEFAULTS, ...values}));
  change(settings);
  return {root, change, node: (...args: string[]) => spawnSync(process.execPath, args, {cwd: root, encoding: 'utf8'})};
}

export const autolinked = (root = '.') =>
  JSON.parse(
    execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], {cwd: root, encoding: 'utf8'}),
  );
