// Stand-ins for native code, which cannot run in Node. Where a library ships its own, that is the one used.
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Node has its own crypto.getRandomValues.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-localize', () => ({getLocales: jest.fn(() => [{languageTag: 'en-GB'}])}));
jest.mock('react-native-share', () => ({open: jest.fn(async () => ({success: true}))}));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  openCamera: jest.fn(),
  clean: jest.fn(async () => {}),
  cleanSingle: jest.fn(async () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {pdf: 'application/pdf'},
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({activateKeepAwake: jest.fn(), deactivateKeepAwake: jest.fn()}));
jest.mock('react-native-sound', () => Object.assign(jest.fn(), {setCategory: jest.fn(), MAIN_BUNDLE: ''}));

jest.mock('react-native-keychain', () => {
  const secrets = new Map();
  return {
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    getGenericPassword: jest.fn(async ({service}) => secrets.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      secrets.set(service, {username, password});
      return {service};
    }),
  };
});

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  isScannedCode: object => 'value' in object,
  useObjectOutput: jest.fn(() => ({})),
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(async () => true),
    createDeviceFactory: jest.fn(async () => ({getDefaultCamera: () => ({id: 'back'})})),
  },
}));

// A build without the Firebase files, unless a test gives `getApps` an app.
jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => []),
  getApp: jest.fn(),
  initializeApp: jest.fn(),
}));
jest.mock('@react-native-firebase/auth', () => ({}));
jest.mock('@react-native-firebase/firestore', () => ({}));
jest.mock('@react-native-firebase/messaging', () => {
  const listening = () => jest.fn(() => () => {});
  return {
    getMessaging: jest.fn(() => ({})),
    getToken: jest.fn(async () => 'fcm-token'),
    deleteToken: jest.fn(async () => {}),
    setAutoInitEnabled: jest.fn(async () => {}),
    setBackgroundMessageHandler: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    onMessage: listening(),
    onNotificationOpenedApp: listening(),
    onTokenRefresh: listening(),
  };
});
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
