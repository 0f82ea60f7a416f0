import type {Instant} from '#common/domain/time';

type Nothing = Record<never, never>;

/**
 * What features tell each other. An event holds ids only, because it may wait in the outbox.
 * A feature adds events that only it uses by augmenting this interface.
 */
export interface Events {
  /** Raised by the store for every write to a practice. */
  changed: {tables: string[]};
  /** The sweep is about to delete `scope.expired(table)`. */
  expiring: {table: string; ids: string[]};
  practice_created: Nothing;
  /** Raised after every write that staff make in their practice. */
  staff_acted: Nothing;
  /** A listener may refuse. */
  queue_deleting: {queueId: string};
  form_deleting: {formId: string};
  ticket_created: {ticketId: string; queueId: string};
  ticket_called: {ticketId: string; queueId: string};
  slot_booked: {bookingId: string; queueId: string};
  slot_tomorrow: {bookingId: string; queueId: string};
  card_added: {cardId: string};
  card_dismissed: {kind: string; refId: string | null};
  message_to_patient: {messageId: string};
  /** Every row that names this device is about to be deleted. */
  device_erasing: {deviceRef: string};
  /** Somebody's access or data has been taken away, and an older backup would bring it back. */
  removed: Nothing;
  /** The data has come from a backup. */
  restored: {madeAt: Instant; hasBookings: boolean};
  /** The clock was ahead, and has been set back. After a jump that was seen, what was made meanwhile is dated back. */
  clock_corrected: Nothing;
}

export type EventType = keyof Events;
export type Event<Type extends EventType = EventType> = {[T in Type]: {type: T} & Events[T]}[Type];
