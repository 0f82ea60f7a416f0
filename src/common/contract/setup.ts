import * as z from 'zod/mini';
import {route} from './route';

/** What the server cannot tell from the practice's data. */
export const SetupMark = z.enum(['posterPrinted', 'hintDismissed']);
export type SetupMark = z.infer<typeof SetupMark>;

export const Setup = z.object({
  steps: z.object({
    rooms: z.boolean(),
    hours: z.boolean(),
    schedule: z.boolean(),
    details: z.boolean(),
    poster: z.boolean(),
  }),
  /** Whether the board still points to the checklist. */
  showHint: z.boolean(),
});
export type Setup = z.infer<typeof Setup>;

export const setupRoutes = {
  view: route({
    method: 'GET',
    path: '/setup',
    summary: 'Which steps of the first-run checklist are done',
    who: ['staff'],
    answer: Setup,
    live: true,
  }),
  mark: route({
    method: 'POST',
    path: '/setup/marks',
    summary: 'Notes that the poster was printed, or that the hint on the board is not wanted',
    who: ['staff'],
    body: z.object({mark: SetupMark}),
  }),
};
