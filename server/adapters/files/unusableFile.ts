export type FileFault = 'file_unreadable' | 'photo_too_many_pixels' | 'pdf_locked' | 'pdf_too_many_pages';

export class UnusableFile extends Error {
  constructor(readonly fault: FileFault) {
    super(fault);
  }
}
