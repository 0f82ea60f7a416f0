import type {Instant} from '../time';

export type Presence = 'home' | 'on_way' | 'here';

/** Where a waiting patient is, and what they have been told. */
export interface Journey {
  presence: Presence;
  travelMinutes: number | null;
  /** When the leave-now alert fired. */
  alertedAt: Instant | null;
  /** When they said "On my way". */
  setOffAt: Instant | null;
  /** When they said "I'm here". */
  arrivedAt: Instant | null;
}

export interface Planned {
  /** A booking's length, where its kind or the desk has set one. Any other visit is expected to be of the usual length. */
  plannedMinutes?: number;
}

export interface DueBooking extends Planned {
  dueAt: Instant;
  /** Stands for a patient who was sent on, and comes back to the front. */
  returns?: boolean;
}

export interface ForecastTicket extends Journey, Planned {
  id: string;
  state: 'waiting' | 'called' | 'in_room' | 'done' | 'no_show' | 'left';
  persons: number;
  urgent: boolean;
  roomId: string | null;
  createdAt: Instant;
  calledAt: Instant | null;
  doneAt: Instant | null;
  /** Nobody clicked Done: a later call into the room ended the visit. */
  endedByCall: boolean;
  /** The time of the booking that this ticket was checked in from. */
  bookedFor: Instant | null;
}

export interface Span {
  from: Instant;
  until: Instant;
}

/** A time in which nobody is called. Opening and breaks follow from the hours; a pause comes unplanned. */
export interface Blocked extends Span {
  kind: 'opening' | 'break' | 'pause';
}

/** How the model's windows fared. */
export interface WindowRecord {
  shown: number;
  /** How many of them had been called by the time of each of `RECORDED_CHANCES`. */
  calledBy: number[];
}

/** All that outlives a queue's day: sums and counts, with no name, ticket or device. */
export interface DayLesson {
  /** Visits whose length could be measured, with the sum and the sum of squares of their call-to-call minutes. */
  visits: number;
  minutes: number;
  squares: number;
  /** Times that a doctor went from Done to the next call while someone waited, and their minutes together. */
  changeovers: number;
  changeoverMinutes: number;
  /** Tickets whose turn came, and how many of them were no-shows or ended by a click on Done. */
  turns: number;
  noShows: number;
  doneClicks: number;
  /** Urgent cases, and the visits that would have fitted into pauses. */
  interruptions: number;
  /** How many doctors were calling for most of the day. */
  serving: number;
  /** Minutes from the start of the queue's day to its first call; null when nobody had been waiting for it. */
  firstCallMinute: number | null;
  /** For 0, 1-2, 3-5 and more ahead. A queue's first day has none, and neither have the days of release 1.0. */
  windows?: WindowRecord[];
}

/** One queue's day so far. */
export interface QueueDay {
  now: Instant;
  /** 04:00 practice time. */
  dayStartsAt: Instant;
  avgMinutes: number;
  doctors: number;
  /** Today's tickets in every state. The waiting ones come in the order in which they stand now. */
  tickets: readonly ForecastTicket[];
  /** Today's, past ones included; they may overlap. */
  blocked: readonly Blocked[];
  /** Earlier days, the latest first. */
  history: readonly DayLesson[];
}

export interface ForecastInput extends QueueDay {
  /** Today's bookings that are not yet checked in. */
  bookings: readonly DueBooking[];
  /** What the headline counts for each person ahead: its mean, divided by the doctors that staff set. */
  headlineMinutes: number;
}

/** Why the forecast is over 10 minutes away from the headline. */
export type ForecastReason =
  | {kind: 'doctors' | 'bookings' | 'returning'; count: number}
  | {kind: 'opening' | 'break' | 'appointment'; until: Instant}
  | {kind: 'visit' | 'faster' | 'slower'};

export interface Forecast {
  /** The call falls between `earliest` and `latest` 8 times in 10. */
  earliest: Instant;
  likely: Instant;
  latest: Instant;
  /** The window is too wide to plan by: there is no telling when the turn comes. */
  vague: boolean;
  /** The time to leave as things stand, for an assumed journey where none was given. Null while `vague`. */
  departAt: Instant | null;
  /** `departAt`, or the alert's time once it has fired. Null without travel minutes. */
  leaveAt: Instant | null;
  reason: ForecastReason | null;
}

export interface QueueForecast {
  /** The waiting tickets, by id. */
  tickets: Map<string, Forecast>;
  /** For one person who joins now. */
  newcomer: Forecast;
  /** How many doctors seem to be calling. */
  serving: number;
}
