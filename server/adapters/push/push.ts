import type {WebPushBody} from '#common/contract/push';
import {SECOND, type Instant} from '#common/domain/time';

export interface Push extends WebPushBody {
  /** The service drops it if the device is not reached by then. */
  endsAt: Instant;
}

/** `gone`: the address is dead. `busy` and `unreachable`: try again. `refused`: trying again would not help. */
export type Receipt =
  | {outcome: 'sent' | 'gone'}
  | {outcome: 'unreachable'}
  | {outcome: 'refused'; code: string}
  | {outcome: 'busy'; status: number; retryAfter?: string};

export const SEND_TIMEOUT = 10 * SECOND;

export const isBusy = (status: number): boolean => status === 429 || status >= 500;

export const secondsLeft = ({endsAt}: Push, now: Instant): number => Math.max(0, Math.ceil((endsAt - now) / SECOND));
