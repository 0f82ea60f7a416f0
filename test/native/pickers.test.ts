// What platform/camera/attachments.ts relies on in native code that no test can run. An update that changes it fails here.
import plist from 'plist';
import {expect, test} from 'vitest';
import {autolinked, read} from './project';

const PHOTOS = 'node_modules/react-native-image-crop-picker';
const JAVA = `${PHOTOS}/android/src/main/java/com/reactnative/ivpusic/imagepicker`;
const [android, androidCompression] = [read(`${JAVA}/ImageCropPicker.java`), read(`${JAVA}/Compression.java`)];
const [ios, iosCompression] = [read(`${PHOTOS}/ios/src/ImageCropPicker.mm`), read(`${PHOTOS}/ios/src/Compression.m`)];
const ours = read('src/common/platform/camera/attachments.ts');

test('both pickers are linked on both systems', () => {
  const {dependencies} = autolinked();
  for (const name of ['react-native-image-crop-picker', '@react-native-documents/picker']) {
    expect(dependencies[name].platforms, name).toEqual({android: expect.any(Object), ios: expect.any(Object)});
    expect(Object.values(dependencies[name].platforms), name).not.toContain(null);
  }
});

test('both systems know the options that we give and the errors that we tell apart', () => {
  const names = ours.match(/\b(compressImage\w+|includeBase64|maxFiles|E_[A-Z_]+)\b/g);
  expect(new Set(names).size).toBe(8);
  for (const source of [android + androidCompression, ios + iosCompression]) {
    expect(names.filter(name => !source.includes(`"${name}"`))).toEqual([]);
  }
});

test('a photo is written anew as a JPEG, and of its metadata only the orientation is copied', () => {
  expect(ios).toContain('isKnownMimeType && !forceJpg');
  expect(iosCompression).toContain('UIImageJPEGRepresentation(result.image');
  expect(androidCompression).toContain('isLossLess = (quality == null || quality == 1.0)');
  expect(androidCompression).toContain('bitmap.compress(Bitmap.CompressFormat.JPEG');
  expect(androidCompression.match(/setAttribute\(ExifInterface\.\w+/g)).toEqual([
    'setAttribute(ExifInterface.TAG_ORIENTATION',
  ]);
});

test("the folders that we empty on Android are the app's own", () => {
  expect(androidCompression).toContain('context.getExternalFilesDir(Environment.DIRECTORY_PICTURES)');
  expect(android).toContain('context.getExternalCacheDir(), "/temp/"');
});

test("Android uses the system's pickers, which need no permission to read all photos or files", () => {
  expect(android).toContain('PickMultipleVisualMedia');
  expect(read('node_modules/@react-native-documents/picker/android/src/main/AndroidManifest.xml')).not.toContain(
    'permission',
  );
});

test('iOS is told that photos are taken and sent', () => {
  const info = plist.parse(read('ios/WaitingRoom/Info.plist'));
  expect(info.NSCameraUsageDescription).toContain('photos that you add to a request or form');
  expect(info.NSPhotoLibraryUsageDescription).toContain('photos for a request or form');
  const {NSPrivacyCollectedDataTypes: types} = plist.parse(read('ios/WaitingRoom/PrivacyInfo.xcprivacy'));
  expect(types.map(type => type.NSPrivacyCollectedDataType)).toEqual(
    expect.arrayContaining(['NSPrivacyCollectedDataTypePhotosorVideos', 'NSPrivacyCollectedDataTypeOtherUserContent']),
  );
});
