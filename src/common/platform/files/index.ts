import Clipboard from '@react-native-clipboard/clipboard';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {FileToSave, PrintableDocument} from '../types';
import {toBase64} from './base64';

/** Opens the share sheet. Closing it is no error. */
export async function saveFile({name, type, bytes}: FileToSave): Promise<void> {
  const mediaType = type.replace(/;.*/, '');
  const fileName = name.replace(/[/\\]/g, '-');
  await Share.open({
    url: `data:${mediaType};base64,${toBase64(bytes)}`,
    type: mediaType,
    // Android adds the ending that belongs to the type.
    filename: Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
    useInternalStorage: true,
    failOnCancel: false,
  });
}

export async function copyText(text: string): Promise<void> {
  Clipboard.setString(text);
}

export async function printDocument({title, sections}: PrintableDocument): Promise<void> {
  const paragraphs = sections.map(({heading, lines}) => (heading ? [heading, ...lines] : lines).join('\n'));
  await Share.open({title, message: [title, ...paragraphs].join('\n\n'), failOnCancel: false});
}

export const printPdf = (pdf: Omit<FileToSave, 'type'>): Promise<void> => saveFile({...pdf, type: 'application/pdf'});
