import {createRequire} from 'node:module';

const {resolve} = createRequire(import.meta.url);

/** The PDF's built-in fonts lack Turkish and Cyrillic letters. */
export const FONTS = {
  regular: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolve('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'),
};
