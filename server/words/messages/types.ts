import type {Topic} from '#common/domain/notifications/channels';

export interface MessageFacts {
  /** The appointment's day and time. */
  when: string;
  /** A clock time of today; empty where none is known. */
  time: string;
  /** Empty for reception. */
  room: string;
}

/** Mail and SMS. Each sentence leaves room for the practice's name and the link in one SMS, where the alphabet allows. */
export interface MessageWords {
  sentences: Record<Exclude<Topic, 'confirmed'> | 'same_time' | 'hold', (facts: MessageFacts) => string>;
  confirmed: {ticket: string; booking: (facts: MessageFacts) => string; request: string};
  /** Before the link in an SMS. */
  infoAndStop: string;
  /** Before the link in a mail; the second for an appointment that stands. */
  details: string;
  seeOrChange: string;
  keepPrivate: string;
  /** After it. */
  stop: string;
}
