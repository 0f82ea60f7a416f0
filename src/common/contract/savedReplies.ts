import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {REPLY_PRESETS} from '#common/domain/notices/presets';
import {MessageBody} from './chat';
import {list, TextOrNull} from './fields';
import {problems} from './problems';
import {route} from './route';

/** Has either the key of a built-in sentence or the practice's own text. */
export const SavedReply = z.object({id: z.string(), preset: z.nullable(z.enum(REPLY_PRESETS)), text: TextOrNull});
export type SavedReply = z.infer<typeof SavedReply>;

export const OwnReply = z.object({text: MessageBody});

export const savedReplyProblems = problems({
  saved_reply_limit: [422, `A practice can have at most ${LIMITS.savedReplies} saved replies of its own`],
});

export const savedReplyRoutes = {
  list: route({
    method: 'GET',
    path: '/saved-replies',
    summary: "The practice's saved replies",
    who: ['staff'],
    answer: list(SavedReply),
    live: true,
  }),
  add: route({
    method: 'POST',
    path: '/saved-replies',
    summary: 'Saves a reply',
    who: ['staff'],
    body: OwnReply,
    answer: SavedReply,
    creates: true,
    problems: [savedReplyProblems.saved_reply_limit],
  }),
  restore: route({
    method: 'POST',
    path: '/saved-replies/built-in',
    summary: 'Brings back the built-in replies that were changed or deleted',
    who: ['staff'],
  }),
  change: route({
    method: 'PATCH',
    path: '/saved-replies/:id',
    summary: 'Changes a reply. A built-in one becomes the practice’s own, and is no longer translated',
    who: ['staff'],
    body: OwnReply,
    shown: SavedReply,
    answer: SavedReply,
    problems: [savedReplyProblems.saved_reply_limit],
  }),
  remove: route({
    method: 'DELETE',
    path: '/saved-replies/:id',
    summary: 'Deletes a reply',
    who: ['staff'],
    shown: SavedReply,
  }),
};
