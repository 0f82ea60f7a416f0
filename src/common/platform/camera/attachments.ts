import {errorCodes, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {clean, cleanSingle, openCamera, openPicker, type Image} from 'react-native-image-crop-picker';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {fromBase64} from '../files/base64';
import type {FileSource, PickedFile} from '../types';
import {PickRefusal, refuseIfTooLarge} from './pickRefusal';

export const hasCamera = (): boolean => true;

/** With a quality under 1, both systems always write a new JPEG from the pixels: from a HEIC too, and with no location. */
const SHRUNK = {
  mediaType: 'photo',
  compressImageMaxWidth: FILE_LIMITS.photoSide,
  compressImageMaxHeight: FILE_LIMITS.photoSide,
  compressImageQuality: 0.85,
  forceJpg: true,
  includeBase64: true,
} as const;

/** The picker leaves its copies, the camera's original among them, unencrypted in the app's own folders. */
async function deleteCopies(photos: Image[]): Promise<void> {
  const androidFolder = /^(.+\/Android\/data\/[^/]+)\/files\/Pictures\//.exec(photos[0]?.path ?? '')?.[1];
  const folders = androidFolder ? [`${androidFolder}/files/Pictures`, `${androidFolder}/cache/temp`] : [];
  await Promise.allSettled([clean(), ...folders.map(folder => cleanSingle(folder))]);
}

async function pickPhotos(source: FileSource, most: number): Promise<PickedFile[]> {
  const photos =
    source === 'camera' ? [await openCamera(SHRUNK)] : await openPicker({...SHRUNK, multiple: true, maxFiles: most});
  await deleteCopies(photos);
  return photos.map(photo => async () => ({bytes: fromBase64(photo.data ?? ''), isShrunk: true}));
}

async function pickPdf(): Promise<PickedFile[]> {
  const [{uri, size}] = await pick({type: types.pdf});
  const read: PickedFile = async () => {
    try {
      refuseIfTooLarge(size ?? 0);
      return {bytes: await (await fetch(uri)).arrayBuffer(), isShrunk: false};
    } finally {
      // iOS hands over a copy, and Android the patient's own file.
      if (Platform.OS === 'ios') await cleanSingle(decodeURIComponent(uri.replace('file://', ''))).catch(() => {});
    }
  };
  return [read];
}

/** Opens the phone's own camera or picker, which asks for permission. Empty if that is cancelled. */
export async function pickFiles(source: FileSource, most: number): Promise<PickedFile[]> {
  try {
    return await (source === 'pdf' ? pickPdf() : pickPhotos(source, most));
  } catch (error) {
    const {code} = error as {code?: string};
    if (code === 'E_PICKER_CANCELLED' || code === errorCodes.OPERATION_CANCELED) return [];
    if (code === 'E_NO_CAMERA_PERMISSION') throw new PickRefusal('camera_refused');
    throw code === 'E_NO_LIBRARY_PERMISSION' ? new PickRefusal('photos_refused') : error;
  }
}
