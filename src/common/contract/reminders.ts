import * as z from 'zod/mini';
import {route} from './route';

/** Each booking that is due counts once. */
export const RemindersSent = z.object({
  sent: z.number(),
  /** Reminded earlier. */
  already: z.number(),
  /** No app, and no way to send a mail or an SMS. */
  unreachable: z.number(),
  /** No workflow that is switched on sends them anything. */
  withoutRule: z.number(),
});
export type RemindersSent = z.infer<typeof RemindersSent>;

export const countedReminderRoutes = {
  send: route({
    method: 'POST',
    path: '/reminders',
    summary: 'As `POST /workflows/run`, and says how many patients were reminded',
    who: ['staff'],
    answer: RemindersSent,
  }),
};
