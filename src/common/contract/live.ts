import * as z from 'zod/mini';
import type {ProblemBody} from './problems';

export const LIVE_PATH = '/live';
export const LIVE_LIMITS = {topics: 64, messageBytes: 4096, viewBytes: 2 * 1024 * 1024} as const;

/** The first message carries `deviceId` or `token`. A topic is the URL of a live route, without its first slash. */
export const ClientMessage = z.partial(
  z.object({
    deviceId: z.string(),
    token: z.string(),
    subscribe: z.string(),
    unsubscribe: z.string(),
    ping: z.boolean(),
  }),
);
export type ClientMessage = z.infer<typeof ClientMessage>;

export type ServerMessage =
  | {topic: string; rev: number; view: unknown}
  | {topic: string | null; error: ProblemBody & {status: number}}
  /** `stale`: the server cannot reach its database, so views may have changed unseen. */
  | {pong: true; stale?: true};
