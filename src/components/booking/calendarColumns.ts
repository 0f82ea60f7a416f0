import type {CalendarSlot} from '#common/contract/slots';
import type {Instant} from '#common/domain/time';

/** A queue's day: one for each queue in the day view, one for each day in the week view. */
export interface CalendarColumn {
  key: string;
  title: string;
  /** The day and the queue in full, for a screen reader. */
  place: string;
  /** Why the practice is closed on that day. */
  closed?: string;
  today: boolean;
  slots: CalendarSlot[];
}

export interface CalendarProps {
  columns: CalendarColumn[];
  now: Instant;
  onPress: (slot: CalendarSlot) => void;
}
