import type {RefObject} from 'react';
import type {TextInput} from 'react-native';

/** Keeps a field as high as its text. A phone's field grows by itself. */
export const useGrowing: (field: RefObject<TextInput | null>, text: string) => void = () => {};
