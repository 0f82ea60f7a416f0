// Stand-ins for native code, which cannot run in Node. Where a library ships its own, that is the one used.
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('@react-native-clipboard/clipboard', () => require('@react-native-clipboard/clipboard/jest/clipboard-mock'));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Node has its own crypto.getRandomValues.
jest.mock('react-native-get-random-values', () => ({}));

// Its JavaScript only hands out native objects.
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

// For all others, the library's own JavaScript runs.
jest.mock('react-native/Libraries/BatchedBridge/NativeModules', () => ({
  __esModule: true,
  default: {
    ...jest.requireActual('@react-native/jest-preset/jest/mocks/NativeModules').default,
    ...require('./turboModules'),
  },
}));
