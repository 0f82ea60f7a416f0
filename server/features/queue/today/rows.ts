import type {EndReason} from '#common/contract/tickets';
import type {ForecastTicket} from '#common/domain/forecast';
import type {Language} from '#common/domain/languages';
import {withBookingsDue, type Placed} from '#common/domain/queue/order';
import {isActive} from '#common/domain/queue/states';
import {RETENTION, type Day, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';

/** What only staff see. */
export interface Details {
  phone: string | null;
  birthDate: string | null;
  note: string | null;
  /** Missing on tickets that release 1.0 stored. */
  reason?: string | null;
  infectious: boolean;
  needsFetching: boolean;
  /** The slip's secret, on a ticket that was made without a device. */
  claimSecret: string | null;
}

export interface TicketRow extends ForecastTicket, Placed {
  practiceId: string;
  queueId: string;
  day: Day;
  dayEndsAt: Instant;
  number: string;
  deviceRef: string | null;
  language: Language | null;
  patientName: Sealed<string>;
  details: Sealed<Details>;
  endReason: EndReason | null;
  /** Where it stood before it became urgent. */
  formerPosition: number | null;
  /** When it came into this queue from another. */
  movedAt: Instant | null;
  passedOver: boolean;
  /** Of someone on the way: their turn as forecast on setting off, and when they were last told of a delay. */
  expectedAt: Instant | null;
  delayedTo: Instant | null;
  rung: boolean;
  wantsFetching: boolean;
  /** The forecast's window as first shown in this queue. */
  promisedFrom: Instant | null;
  promisedUntil: Instant | null;
  /** The visits that ended with a move to another queue, as JSON. `visits.ts` reads and writes it. */
  earlierVisits: string | null;
  /** The queues that sent them on and expect them back, as JSON. `route.ts` reads and writes it. */
  returnStops: string | null;
  backFromQueueId: string | null;
  /** Of someone who has come back: the room that sent them on. */
  backForRoomId: string | null;
  lastCalledAt: Instant | null;
  /** The revision of its latest call, which names that call and orders all calls. */
  callRev: number | null;
  seenCallRev: number | null;
  /** The revision of the latest change that an undo must not run over. */
  changedRev: number;
  staffActedAt: Instant | null;
  expiresAt: Instant;
}

declare module '#server/db/tables' {
  interface Tables {
    tickets: TicketRow;
  }
}

export const ticketExpiry = keptFor(RETENTION);

/** As the database holds them. */
export const storedTickets = (scope: Scope): Promise<readonly TicketRow[]> => scope.allRows('tickets');

export const endedFor = (endReason: EndReason, doneAt: Instant): Partial<TicketRow> => ({
  state: 'left',
  endReason,
  doneAt,
});

/** Applies what the clock alone changes. Reads see it at once, and the next write stores it. */
export function asOf(now: Instant, rows: readonly TicketRow[]): TicketRow[] {
  const queues = new Map<string, TicketRow[]>();
  const earlier: TicketRow[] = [];
  for (const row of rows) {
    if (row.dayEndsAt <= now) earlier.push(isActive(row) ? {...row, ...endedFor('day_ended', row.dayEndsAt)} : row);
    else if (!queues.get(row.queueId)?.push(row)) queues.set(row.queueId, [row]);
  }
  return earlier.concat(...[...queues.values()].map(queue => withBookingsDue(queue, now)));
}

/** The room that a ticket is using now. */
export const roomUsedBy = ({state, roomId}: TicketRow): string | null =>
  state === 'called' || state === 'in_room' ? roomId : null;
