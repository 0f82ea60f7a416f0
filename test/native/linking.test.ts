import {readdirSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {autolinked, projectWith, read, readJson} from './project';

const NATIVE_LIBRARIES = Object.keys(readJson('package.json').devDependencies).filter(
  name => name !== 'react-native' && readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec')),
);

function notLinked(root: string) {
  const {dependencies} = autolinked(root);
  const missingOn = (platform: string) => NATIVE_LIBRARIES.filter(name => !dependencies[name]?.platforms[platform]);
  return {android: missingOn('android'), ios: missingOn('ios')};
}

test('both projects are found', () => {
  const {android, ios} = autolinked().project;
  expect(android).toMatchObject({packageName: 'app.waitingroom', mainActivity: '.MainActivity'});
  expect(ios.xcodeProject.name).toMatch(/^WaitingRoom\./);
});

test('every native library is linked, but for the crash reporters, and ML Kit on iOS', () => {
  const reporters = ['@bugsnag/react-native', '@sentry/react-native'];
  expect(NATIVE_LIBRARIES).toContain('@react-native-firebase/messaging');
  expect(notLinked(projectWith().root)).toEqual({
    android: reporters,
    ios: [...reporters, 'react-native-vision-camera-barcode-scanner'],
  });
});

test('a Bugsnag key links Bugsnag', () => {
  const {android, ios} = notLinked(projectWith({bugsnagApiKey: 'a'.repeat(32)}).root);
  expect([...android, ...ios]).not.toContain('@bugsnag/react-native');
});

const squeezed = (code: string) => code.replace(/\s+/g, ' ');

/** Our one native module must declare its method just as the generated file does. */
const CALENDAR_EDITOR = {
  ios(generated: (name: string) => string) {
    const [method] = /- \(void\)open:[^;]+/.exec(generated('WaitingRoomSpec.h'));
    expect(squeezed(read('ios/WaitingRoom/CalendarEditor.mm'))).toContain(squeezed(method));
    expect(generated('RCTModuleProviders.mm')).toContain('@"CalendarEditor": @"CalendarEditor"');
  },
  android(generated: (name: string) => string) {
    const [, inJava] = /abstract void open\((.*)\)/.exec(generated('NativeCalendarEditorSpec.java'));
    const inKotlin = inJava.replace(
      /(\w)(\w+) (\w+)/g,
      (_, first, rest, name) => `${name}: ${first.toUpperCase()}${rest}`,
    );
    const folder = 'android/app/src/main/java/app/waitingroom';
    expect(read(`${folder}/CalendarEditor.kt`)).toContain(`override fun open(${inKotlin})`);
    expect(read(`${folder}/MainApplication.kt`)).toContain('CalendarEditorPackage()');
  },
};

test.each(['android', 'ios'])('codegen understands every library and our own module for %s', platform => {
  const {root, node} = projectWith({bugsnagApiKey: 'a'.repeat(32)});
  const out = path.join(root, 'generated');
  const flags = ['--path', root, '--targetPlatform', platform, '--outputPath', out, '--forceOutputPath'];
  const run = node('node_modules/react-native/scripts/generate-codegen-artifacts.js', ...flags);
  expect(run.status, run.stdout + run.stderr).toBe(0);

  // Some libraries ship their generated code.
  const specs = Object.entries(autolinked(root).dependencies)
    .filter(([, {platforms}]) => platforms[platform])
    .flatMap(([name]) => readJson(`node_modules/${name}/package.json`).codegenConfig ?? [])
    .filter(spec => !spec.includesGeneratedCode);
  const generated = readdirSync(out, {recursive: true, encoding: 'utf8'});
  expect(specs.length).toBeGreaterThan(10);
  expect(specs.filter(({name}) => !generated.join().includes(name))).toEqual([]);
  CALENDAR_EDITOR[platform](name =>
    read(
      path.join(
        out,
        generated.find(file => file.endsWith(name)),
      ),
    ),
  );
});
