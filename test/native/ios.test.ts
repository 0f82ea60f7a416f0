import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import {expect, test} from 'vitest';
import xcode from 'xcode';
import {LANGUAGES} from '#common/domain/languages';
import {read, readJson, readXml} from './project';

const APP = 'ios/WaitingRoom';
const PURPOSES = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const info = plist.parse(read(`${APP}/Info.plist`));

const sections = xcode.project(`${APP}.xcodeproj/project.pbxproj`).parseSync().hash.project.objects;
const objects = Object.assign({}, ...Object.values(sections));
const all = (kind: string) => Object.values(sections[kind]).filter(object => object.isa);
const namesIn = (phase: string) => all(phase)[0].files.map(({value}) => objects[objects[value].fileRef].name);

test('the Xcode project refers only to objects and files that exist', () => {
  const ids = read(`${APP}.xcodeproj/project.pbxproj`).match(/\b[0-9A-F]{24}\b/g)!;
  expect(ids.filter(id => !objects[id])).toEqual([]);
  const files = all('PBXFileReference')
    .map(file => file.path)
    .filter(file => file.startsWith('WaitingRoom/'));
  expect(files).toContain('WaitingRoom/AppDelegate.swift');
  expect(files.filter(file => !existsSync(path.join('ios', file)))).toEqual([]);
});

test('every source file is compiled and every resource shipped', () => {
  expect(namesIn('PBXSourcesBuildPhase').sort()).toEqual(readdirSync(APP).filter(file => /\.(swift|mm)$/.test(file)));
  expect(namesIn('PBXResourcesBuildPhase').sort()).toEqual([
    'Images.xcassets',
    'InfoPlist.strings',
    'LaunchScreen.storyboard',
    'PrivacyInfo.xcprivacy',
    'chime_call.wav',
    'chime_message.wav',
  ]);
  expect(read(`${APP}/SceneDelegate.swift`)).toContain(`withModuleName: "${readJson('app.json').name}"`);
  expect(info.UIAppFonts).toEqual(readdirSync('node_modules/@react-native-vector-icons/feather/fonts'));
});

test('after React Native has had its turn, every target of the pods is raised to an iOS that Xcode 27 takes', () => {
  const helpers = read('node_modules/react-native/scripts/cocoapods/helpers.rb');
  expect(parseFloat(/min_ios_version_supported\s+return '(.+)'/.exec(helpers)[1])).toBeGreaterThanOrEqual(15);
  const [, afterReactNative] = read('ios/Podfile').split('react_native_post_install');
  expect(afterReactNative).toMatch(/pods_project\.targets.*min_ios_version_supported.*DEPLOYMENT_TARGET'] =/s);
});

test('one scene owns the window, the cover and the links', () => {
  const {UIApplicationSupportsMultipleScenes: several, UISceneConfigurations: roles} = info.UIApplicationSceneManifest;
  const [{UISceneDelegateClassName: delegate}] = roles.UIWindowSceneSessionRoleApplication;
  expect([several, delegate]).toEqual([false, '$(PRODUCT_MODULE_NAME).SceneDelegate']);
  const [app, scene] = ['App', 'Scene'].map(name => read(`${APP}/${name}Delegate.swift`));
  for (const part of ['UIWindow(windowScene:', 'app.window = window', 'sceneWillResignActive', 'continue userActivity'])
    expect(scene).toContain(part);
  // With a scene, iOS no longer calls these.
  expect(app).not.toMatch(/applicationWillResignActive|applicationDidBecomeActive|continue userActivity/);
  expect(app).toContain('var window: UIWindow?');
});

test("a cold start's link is put where React Native looks for it", () => {
  const reader = read('node_modules/react-native/Libraries/LinkingIOS/RCTLinkingManager.mm');
  const [, key] = /userActivityDictionary\[@"(\w+)"]/.exec(reader);
  expect(reader).toMatch(/UserActivityDictionaryKey.*UserActivityTypeKey/s);
  expect(read(`${APP}/SceneDelegate.swift`)).toMatch(
    new RegExp(`userActivityType\\.rawValue.*"${key}": link.*userActivityDictionary\\.rawValue`, 's'),
  );
});

test('a push that starts the app reaches Firebase messaging, and one that finds it open shows no banner', () => {
  const messaging = read(
    'node_modules/@react-native-firebase/messaging/ios/RNFBMessaging/RNFBMessaging+UNUserNotificationCenter.m',
  );
  expect(messaging).toMatch(/didReceiveNotificationResponse:\(.*_initialNotification = notificationDict/s);
  expect(read(`${APP}/SceneDelegate.swift`)).toMatch(/connectionOptions\.notificationResponse.*didReceive: tap/s);

  // Each library leaves the choice to the delegate that was there before it.
  const notifyKit = read('node_modules/react-native-notify-kit/ios/NotifeeCore/NotifeeCore+UNUserNotificationCenter.m');
  for (const library of [messaging, notifyKit])
    expect(library).toMatch(
      /willPresentNotification:\(.*[oO]riginalDelegate userNotificationCenter:center\s+willPresentNotification/s,
    );
  expect(read(`${APP}/AppDelegate.swift`)).toMatch(
    /current\(\)\.delegate = self.*willPresent.*completionHandler\(\[]\)/s,
  );
});

test('the id, version and team come from phone.json alone', () => {
  const configurations = all('XCBuildConfiguration');
  const based = configurations.filter(({baseConfigurationReference: id}) => objects[id].name === 'Settings.xcconfig');
  expect(based.map(({name}) => name)).toEqual(['Debug', 'Release']);
  expect(configurations.flatMap(({buildSettings}) => Object.keys(buildSettings)).join()).not.toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER|MARKETING_VERSION|CURRENT_PROJECT_VERSION|DEVELOPMENT_TEAM/,
  );
});

test('the app asks for camera and photos only, allows no cleartext and does not run in the background', () => {
  expect(Object.keys(info).filter(key => key.endsWith('UsageDescription'))).toEqual(PURPOSES);
  expect(info).not.toHaveProperty('NSAppTransportSecurity');
  expect(info).not.toHaveProperty('UIBackgroundModes');
});

test.each(LANGUAGES)('the name and purposes are there in %s', language => {
  const lines = read(`${APP}/${language}.lproj/InfoPlist.strings`).trim().split('\n');
  expect(lines.map(line => /^"(\w+)" = "[^"]+";$/.exec(line)?.[1])).toEqual(['CFBundleDisplayName', ...PURPOSES]);
  expect(all('PBXVariantGroup')[0].children.map(({value}) => objects[value].name)).toContain(language);
});

test('both configurations are entitled to push and universal links', () => {
  const files = all('XCBuildConfiguration').flatMap(({buildSettings}) => buildSettings.CODE_SIGN_ENTITLEMENTS ?? []);
  const entitlements = {
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
    'com.apple.developer.usernotifications.time-sensitive': true,
  };
  expect(files.map(file => plist.parse(read(`ios/${file}`)))).toEqual([entitlements, entitlements]);
});

test('the privacy manifest names health data, contact details, the staff account and no tracking', () => {
  const {NSPrivacyTracking, NSPrivacyCollectedDataTypes: types} = plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`));
  expect(NSPrivacyTracking).toBe(false);
  for (const kind of ['Health', 'EmailAddress', 'PhoneNumber', 'UserID'])
    expect(types.map(type => type.NSPrivacyCollectedDataType)).toContain(`NSPrivacyCollectedDataType${kind}`);
  expect(types.filter(type => type.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
});

test('the icon is what the App Store takes, and the launch screen has its picture', async () => {
  const pictures = (set: string) =>
    readJson(`${APP}/Images.xcassets/${set}/Contents.json`).images.map(
      ({filename}) => `${APP}/Images.xcassets/${set}/${filename}`,
    );
  expect(await sharp(pictures('AppIcon.appiconset')[0]).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
  const [{name}] = readXml(`${APP}/LaunchScreen.storyboard`).document[0].resources[0].image;
  expect(pictures(`${name}.imageset`).map(existsSync)).toEqual([true, true]);
});
