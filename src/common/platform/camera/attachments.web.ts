import {FILE_LIMITS} from '#common/domain/requests/attachments';
import type {FileSource, PickedFile} from '../types';
import {chooseFiles} from './chooseFiles.web';
import {refuseIfTooLarge} from './pickRefusal';

/** A computer's browser ignores `capture`, and would only show its files again. */
export const hasCamera = (): boolean => matchMedia('(pointer: coarse)').matches;

const DIALOGS: Record<FileSource, Parameters<typeof chooseFiles>[0]> = {
  camera: {accept: 'image/*', capture: 'environment'},
  // Windows does not count an iPhone's photos among `image/*`.
  gallery: {accept: 'image/*,.heic,.heif', multiple: true},
  pdf: {accept: 'application/pdf,.pdf'},
};

/** Drawing turns the photo upright and takes only its pixels, so no location. */
async function shrunk(file: File): Promise<Blob | null> {
  const photo = await createImageBitmap(file);
  const scale = Math.min(1, FILE_LIMITS.photoSide / Math.max(photo.width, photo.height));
  const [width, height] = [Math.ceil(photo.width * scale), Math.ceil(photo.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  const context = canvas.getContext('2d');
  if (!context) return null;
  // A JPEG would show what is transparent as black.
  Object.assign(context, {fillStyle: 'white', imageSmoothingQuality: 'high'}).fillRect(0, 0, width, height);
  context.drawImage(photo, 0, 0, width, height);
  photo.close();
  return new Promise(resolve => canvas.toBlob(resolve, 'image/jpeg', 0.85));
}

/** What this browser cannot draw, such as a PDF or, outside Safari, a HEIC, goes to the server as it is. */
export async function pickFiles(source: FileSource, _most: number): Promise<PickedFile[]> {
  return (await chooseFiles(DIALOGS[source])).map(file => async () => {
    const photo = await shrunk(file).catch(() => null);
    refuseIfTooLarge((photo ?? file).size);
    return {bytes: await (photo ?? file).arrayBuffer(), isShrunk: photo !== null};
  });
}
