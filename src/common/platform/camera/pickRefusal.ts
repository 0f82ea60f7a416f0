import {FILE_LIMITS} from '#common/domain/requests/attachments';

export class PickRefusal extends Error {
  constructor(readonly code: 'camera_refused' | 'photos_refused' | 'file_too_large') {
    super(code);
  }
}

/** Before the file is read, so that the refusal comes at once. */
export function refuseIfTooLarge(size: number): void {
  if (size > FILE_LIMITS.bytes) throw new PickRefusal('file_too_large');
}
