import {openPicker} from 'react-native-image-crop-picker';
import type {PickedPicture} from '../types';

/** Opens the phone's own picker and cropper. Undefined if either is cancelled. */
export async function pickPicture(cropTitle: string): Promise<PickedPicture | undefined> {
  try {
    const {path} = await openPicker({
      mediaType: 'photo',
      cropping: true,
      freeStyleCropEnabled: true,
      width: 768,
      height: 768,
      cropperToolbarTitle: cropTitle,
    });
    const response = await fetch(path.startsWith('/') ? `file://${path}` : path);
    return {file: await response.blob(), isCropped: true};
  } catch (error) {
    if ((error as {code?: string}).code === 'E_PICKER_CANCELLED') return undefined;
    throw error;
  }
}
