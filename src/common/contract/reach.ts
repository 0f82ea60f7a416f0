import * as z from 'zod/mini';
import {CHANNELS, TOPICS} from '../domain/notifications/channels';
import {InstantText} from './fields';

/** What became of the latest message to one record's patient. */
export const Reach = z.object({
  /**
   * `ready`: nothing was sent yet, and there is a way. `pending`: it is being sent. `held`: it waits for the morning.
   * `delayed`: the first try failed. `sent`: the carrier took it. `delivered`: the carrier says that it arrived.
   * `stopped`: the patient wants no mail or SMS, and has no push.
   */
  state: z.enum(['ready', 'pending', 'held', 'delayed', 'sent', 'delivered', 'failed', 'stopped', 'unreachable']),
  channel: z.nullable(z.enum(CHANNELS)),
  topic: z.nullable(z.enum(TOPICS)),
  at: z.nullable(InstantText),
});
export type Reach = z.infer<typeof Reach>;

/** The message has gone out. */
export const wasReached = ({state}: Pick<Reach, 'state'>): boolean => state === 'sent' || state === 'delivered';
