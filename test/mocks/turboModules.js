// What is behind `TurboModuleRegistry` on a phone. A test reaches these through `NativeModules`.
const {readFileSync} = require('node:fs');

/** Has just the methods that the library's specification declares, so it cannot answer one that a phone would lack. */
function declaredIn(file, answers = {}) {
  const spec = readFileSync(file.startsWith('src/') ? file : `node_modules/${file}`, 'utf8').split('interface Spec')[1];
  const names = [...spec.matchAll(/^ {2,4}(?:readonly )?(\w+)(?:\(|: ?\()/gm)].map(([, name]) => name);
  const unknown = Object.keys(answers).filter(name => !names.includes(name));
  if (unknown.length > 0) throw new Error(`${file} declares no ${unknown}`);
  const usual = name => (name === 'getConstants' ? () => ({}) : async () => {});
  return Object.fromEntries(names.map(name => [name, jest.fn(answers[name] ?? usual(name))]));
}

const firebase = (library, name, answers) => ({
  [`NativeRNFBTurbo${name}`]: declaredIn(`@react-native-firebase/${library}/specs/NativeRNFBTurbo${name}.ts`, answers),
});

// Each library asks this for the default app once, when it is first used.
const firebaseApps = [];
const secrets = new Map();

module.exports = {
  CalendarEditor: declaredIn('src/common/platform/calendar/NativeCalendarEditor.ts'),
  NotifeeApiModule: declaredIn('react-native-notify-kit/src/specs/NativeNotifeeModule.ts', {
    getConstants: () => ({ANDROID_API_LEVEL: 36}),
    getNotificationSettings: async () => ({authorizationStatus: -1}),
  }),
  ReactNativeKCKeepAwake: declaredIn('@sayem314/react-native-keep-awake/NativeKCKeepAwake.ts'),
  RNCImageCropPicker: declaredIn('react-native-image-crop-picker/src/NativeImageCropPicker.ts'),
  RNDocumentPicker: declaredIn('@react-native-documents/picker/src/spec/NativeDocumentPicker.ts'),
  RNKeychainManager: declaredIn('react-native-keychain/src/NativeKeychainManager.ts', {
    getGenericPasswordForOptions: async ({service}) => secrets.get(service) ?? false,
    async setGenericPasswordForOptions({service}, username, password) {
      secrets.set(service, {username, password});
      return {service};
    },
  }),
  RNLocalize: declaredIn('react-native-localize/src/specs/NativeRNLocalize.ts', {
    getLocales: () => [{languageTag: 'en-GB'}],
  }),
  RNShare: declaredIn('react-native-share/src/codegenSpec/NativeRNShare.ts', {open: async () => ({success: true})}),
  RNSound: declaredIn('react-native-sound/src/NativeSoundIOS.ts', {getDirectories: () => ({MainBundlePath: '/app'})}),
  ...firebase('app', 'App', {getConstants: () => ({NATIVE_FIREBASE_APPS: firebaseApps, FIREBASE_RAW_JSON: '{}'})}),
  ...firebase('app', 'Utils'),
  ...firebase('auth', 'Auth', {
    getConstants: () => ({APP_LANGUAGE: {}, APP_USER: {}}),
    signInWithCustomToken: async () => ({user: {uid: 'someone'}}),
  }),
  ...firebase('firestore', 'Firestore'),
  ...firebase('firestore', 'FirestoreCollection'),
  ...firebase('firestore', 'FirestoreDocument'),
  ...firebase('firestore', 'FirestoreTransaction'),
  ...firebase('messaging', 'Messaging', {
    getConstants: () => ({isRegisteredForRemoteNotifications: true}),
    getToken: async () => 'fcm-token',
    getInitialNotification: async () => null,
  }),
};
