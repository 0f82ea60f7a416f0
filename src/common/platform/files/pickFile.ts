import {errorCodes, pick} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {cleanSingle} from 'react-native-image-crop-picker';
import type {ChosenFile} from '../types';

/** One file of the device, or nothing if the picker is cancelled. Phones do not filter by ending. */
export async function pickFile(_endings: readonly string[], mostBytes: number): Promise<ChosenFile | undefined> {
  const [file] = await pick().catch((error: unknown) => {
    if ((error as {code?: string}).code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });
  if (!file) return undefined;
  try {
    const bytes = (file.size ?? 0) > mostBytes ? null : await (await fetch(file.uri)).arrayBuffer();
    return {name: file.name ?? '', bytes};
  } finally {
    // iOS hands over a copy, and Android the person's own file.
    if (Platform.OS === 'ios') await cleanSingle(decodeURIComponent(file.uri.replace('file://', ''))).catch(() => {});
  }
}
