import * as z from 'zod/mini';
import {STAFF_LANGUAGES} from '#common/domain/languages';
import {FILE_LIMITS} from '#common/domain/requests/attachments';
import {HOUR} from '#common/domain/time';
import {Attachment} from './attachments';
import {InstantText, list} from './fields';
import {problems} from './problems';
import {route} from './route';
import {ticketProblems} from './tickets';

export const Upload = z.extend(Attachment, {expiresAt: InstantText});
export type Upload = z.infer<typeof Upload>;

export const uploadProblems = problems({
  file_unreadable: [
    400,
    'The file is not a PDF or a JPEG, HEIC, PNG, WebP, AVIF, GIF or TIFF picture, or it is damaged',
  ],
  pdf_locked: [400, 'The PDF needs a password'],
  photo_too_many_pixels: [413, `A photo can have at most ${FILE_LIMITS.megapixels} megapixels`],
  pdf_too_many_pages: [413, `A PDF can have at most ${FILE_LIMITS.pages} pages`],
  upload_limit: [422, 'This device has too many unsent uploads, or the practice holds too many files'],
});

/** A file is always a download of no known type, so that no browser shows it, let alone runs it. */
const BYTES = 'application/octet-stream';

export const uploadRoutes = {
  put: route({
    method: 'PUT',
    path: '/practices/:code/uploads/:id',
    summary:
      'Uploads a photo or PDF under an id that the device chooses. A request or form then names it in `attachments`',
    who: ['patient'],
    upload: FILE_LIMITS.bytes,
    answer: Upload,
    problems: [...Object.values(uploadProblems), ticketProblems.device_blocked, ticketProblems.address_limit],
    limits: [
      {counts: 'uploads', per: 'device', most: 60, window: HOUR},
      {counts: 'uploads', per: 'address', most: 300, window: HOUR},
    ],
  }),
  list: route({
    method: 'GET',
    path: '/practices/:code/uploads',
    summary: 'What this device has uploaded and not yet sent',
    who: ['patient'],
    answer: list(Upload),
  }),
  file: route({
    method: 'GET',
    path: '/practices/:code/uploads/:id',
    summary: 'An upload as the server has made it anew: a JPEG or a PDF',
    who: ['patient'],
    file: BYTES,
  }),
  remove: route({
    method: 'DELETE',
    path: '/practices/:code/uploads/:id',
    summary: 'Deletes an upload that was not sent',
    who: ['patient'],
  }),
};

export const requestFileRoutes = {
  attachment: route({
    method: 'GET',
    path: '/requests/:id/attachments/:fileId',
    summary: "A JPEG or PDF of a request or sent form; a form's id is that of its submission",
    who: ['staff', 'patient'],
    file: BYTES,
  }),
  pdf: route({
    method: 'GET',
    path: '/requests/:id/pdf',
    summary: "A request or sent form as one PDF, with its signature, photos and an attached PDF's pages",
    who: ['staff'],
    query: z.object({language: z.optional(z.enum(STAFF_LANGUAGES))}),
    file: 'application/pdf',
  }),
};
