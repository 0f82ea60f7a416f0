import {DeviceEventEmitter, NativeModules} from 'react-native';

// Imported before the app, this makes the build one with the files of a project that has only Firestore and messaging.
NativeModules.NativeRNFBTurboApp.getConstants().NATIVE_FIREBASE_APPS.push({
  appConfig: {name: '[DEFAULT]'},
  options: {apiKey: 'key', appId: '1:1:ios:1', projectId: 'demo', messagingSenderId: '1'},
});

export const emitFromFirebase = (event: string, body: object) => DeviceEventEmitter.emit(`rnfb_${event}`, body);
