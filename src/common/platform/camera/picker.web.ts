import type {PickedPicture} from '../types';

export function pickPicture(_cropTitle: string): Promise<PickedPicture | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/png,image/jpeg,image/webp,image/gif,image/avif,image/tiff',
  });
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] && {file: input.files[0], isCropped: false});
    input.click();
  });
}
