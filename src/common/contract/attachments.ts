import * as z from 'zod/mini';
import {FILE_KINDS, FILE_LIMITS} from '#common/domain/requests/attachments';
import {Id} from './fields';
import {problems} from './problems';

/** Uploads of this device, to go with a request or form. */
export const FileIds = z.array(Id).check(z.maxLength(FILE_LIMITS.files));

export const Attachment = z.object({id: z.string(), kind: z.enum(FILE_KINDS), pages: z.number()});
export type Attachment = z.infer<typeof Attachment>;

/** Of every route that takes `FileIds`. */
export const attachProblems = /* @__PURE__ */ problems({
  file_gone: [404, 'This device has no such upload; it was sent already, or has expired'],
  too_many_files: [422, `At most ${FILE_LIMITS.files} files go with one request or form`],
  second_pdf: [422, 'Only one PDF goes with a request or form'],
});
