import type {PickedPicture} from '../types';
import {chooseFiles} from './chooseFiles.web';

export async function pickPicture(_cropTitle: string): Promise<PickedPicture | undefined> {
  const [file] = await chooseFiles({
    accept: 'image/svg+xml,image/png,image/jpeg,image/webp,image/gif,image/avif,image/tiff',
  });
  return file && {file, isCropped: false};
}
