import type {ReactElement} from 'react';

export interface CropProps {
  file: Blob;
  /** `crop` as the API takes it; missing for the whole picture. */
  onDone: (crop?: string) => void;
  onClose: () => void;
}

/** A phone's picker has cropped already. */
export const CropDialog = (_props: CropProps): ReactElement | null => null;
