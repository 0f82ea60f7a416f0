import {kindOfFile, type FileKind} from '#common/domain/requests/attachments';
import {UnusableFile} from './unusableFile';

export interface CleanFile {
  kind: FileKind;
  bytes: Buffer;
  /** 1 for a photo. */
  pages: number;
}

/** Makes the file anew from what it shows, whatever the device has or has not done to it. */
export async function cleanFile(file: Buffer): Promise<CleanFile> {
  const kind = kindOfFile(file);
  const clean = kind === 'pdf' ? (await import('./pdfPages')).cleanPdf : (await import('./photos')).cleanPhoto;
  try {
    return {kind, ...(await clean(file))};
  } catch (error) {
    throw error instanceof UnusableFile ? error : new UnusableFile('file_unreadable');
  }
}
