import type {Generated} from 'kysely';
import type {Reach} from '#common/contract/reach';
import type {Channel, Topic} from '#common/domain/notifications/channels';
import type {Instant} from '#common/domain/time';
import {inBackups} from '#server/db/retention';
import type {Row} from '#server/db/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** The latest message on each topic about a record, and what became of it. It holds no text, and goes with the contact. */
    notifications: {
      id: string;
      practiceId: string;
      contactId: string;
      recordId: string;
      topic: Topic;
      /** It is sent only while this card shows, or this call stands. */
      cardId: string | null;
      callRev: number | null;
      at: Instant | null;
      /** The one that is being tried, or was tried last. */
      channel: Channel | null;
      state: Exclude<Reach['state'], 'ready' | 'stopped'>;
      /** A keyed hash of the number or address, set once it has been counted against the caps. A reply is matched by it. */
      addressRef: string | null;
      gatewayId: string | null;
      /** The SMS gateway left a try unanswered, and may have sent it. */
      unanswered: Generated<boolean>;
      rev: number;
      createdAt: Instant;
      changedAt: Instant;
    };
  }
}

inBackups('notifications', 'if its record is a booking');

export type Notification = Row<'notifications'>;

export const UNSETTLED: readonly Notification['state'][] = ['pending', 'held', 'delayed'];

export const isUnsettled = ({state}: Notification): boolean => UNSETTLED.includes(state);
