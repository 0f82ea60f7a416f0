import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';
import {fileStore} from '../storage/fileStore';
import {pickFiles} from './attachments';

const {RNCImageCropPicker: photos, RNDocumentPicker: documents} = NativeModules;
const bytesIn = (buffer?: ArrayBuffer) => buffer && Buffer.from(buffer);

beforeEach(() => jest.clearAllMocks());

test("a photo comes shrunk, and the picker's copies are deleted", async () => {
  const own = 'file:///storage/emulated/0/Android/data/app.waitingroom';
  photos.openCamera.mockResolvedValueOnce({path: `${own}/files/Pictures/1.jpg`, data: '/9j/'});
  const [read] = await pickFiles('camera', 5);
  expect(bytesIn((await read()).bytes)).toEqual(Buffer.from([0xff, 0xd8, 0xff]));
  expect(photos.openCamera).toHaveBeenCalledWith(
    expect.objectContaining({compressImageMaxWidth: 2400, forceJpg: true}),
  );
  expect(photos.cleanSingle.mock.calls).toEqual([[`${own}/files/Pictures`], [`${own}/cache/temp`]]);
});

test("no folder is emptied that is not the app's own", async () => {
  photos.openPicker.mockResolvedValueOnce([{path: 'file:///storage/emulated/0/Pictures/1.jpg', data: '/9j/'}]);
  expect(await pickFiles('gallery', 2)).toHaveLength(1);
  expect(photos.openPicker).toHaveBeenCalledWith(expect.objectContaining({multiple: true, maxFiles: 2}));
  expect([photos.clean.mock.calls, photos.cleanSingle.mock.calls]).toEqual([[[]], []]);
});

test('cancelling is no error, and a refused permission is named', async () => {
  photos.openCamera
    .mockRejectedValueOnce({code: 'E_PICKER_CANCELLED'})
    .mockRejectedValueOnce({code: 'E_NO_CAMERA_PERMISSION'});
  photos.openPicker.mockRejectedValueOnce({code: 'E_NO_LIBRARY_PERMISSION'});
  documents.pick.mockRejectedValueOnce({code: 'OPERATION_CANCELED'});
  expect([await pickFiles('camera', 5), await pickFiles('pdf', 5)]).toEqual([[], []]);
  await expect(pickFiles('camera', 5)).rejects.toMatchObject({code: 'camera_refused'});
  await expect(pickFiles('gallery', 5)).rejects.toMatchObject({code: 'photos_refused'});
});

test('a PDF that is too large is refused unread, and its copy is deleted', async () => {
  documents.pick.mockResolvedValueOnce([{uri: 'file:///tmp/Inbox/Mein%20Brief.pdf', size: 11e6}]);
  const [read] = await pickFiles('pdf', 5);
  await expect(read()).rejects.toMatchObject({code: 'file_too_large'});
  expect(photos.cleanSingle).toHaveBeenCalledWith('/tmp/Inbox/Mein Brief.pdf');
});

test('a file is kept encrypted, in parts, and goes whole', async () => {
  const file = new Uint8Array(140_000).map((_, index) => index % 251).buffer;
  await fileStore.put('one', file);
  await fileStore.put('two', file.slice(0, 9));
  expect(bytesIn(await fileStore.get('one')).equals(bytesIn(file))).toBe(true);
  const disk = createAsyncStorage('waiting-room');
  expect(await disk.getItem('file/two/0')).toMatch(/^[\da-f]{80}$/);
  await fileStore.keepOnly(id => id === 'two');
  expect([await fileStore.get('one'), (await disk.getAllKeys()).sort()]).toEqual([
    undefined,
    ['file/two', 'file/two/0'],
  ]);
});
