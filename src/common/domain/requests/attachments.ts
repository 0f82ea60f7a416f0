const MEGABYTE = 1024 * 1024;

/** Of what a patient adds to one request or form. */
export const FILE_LIMITS = {
  files: 5,
  pdfs: 1,
  megabytes: 10,
  bytes: 10 * MEGABYTE,
  megapixels: 50,
  pages: 30,
  /** A photo is shrunk to this many pixels on its longer side, at which a letter's small print can still be read. */
  photoSide: 2400,
  /** Uploaded by one device, and not yet sent. */
  unsent: 20,
  bytesOfPractice: 2048 * MEGABYTE,
} as const;

export const FILE_KINDS = ['photo', 'pdf'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

/** By content, never by name. Readers allow some bytes before a PDF's header. All else has to prove to be a photo. */
export function kindOfFile(bytes: Uint8Array): FileKind {
  const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
  return !isJpeg && String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-') ? 'pdf' : 'photo';
}

/** Why these files cannot go with one request or form. */
export function problemOfFiles(kinds: readonly FileKind[]): 'too_many_files' | 'second_pdf' | undefined {
  if (kinds.length > FILE_LIMITS.files) return 'too_many_files';
  return kinds.filter(kind => kind === 'pdf').length > FILE_LIMITS.pdfs ? 'second_pdf' : undefined;
}
