// One ticket can be seen in several queues: in the lab, say, and after Move to by the doctor.
import type {Day, Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {bookingsOfDay} from '#server/features/booking';
import type {TicketRow} from './rows';

/** The fields that a move resets, or that may change after it. */
const VISIT_FIELDS = [
  'queueId',
  'roomId',
  'persons',
  'urgent',
  'calledAt',
  'endedByCall',
  'promisedFrom',
  'promisedUntil',
  'alertedAt',
  'setOffAt',
  'arrivedAt',
] as const;

type EarlierVisit = Pick<TicketRow, (typeof VISIT_FIELDS)[number]> & {doneAt: Instant};

export const earlierVisitsOf = ({earlierVisits}: TicketRow): EarlierVisit[] =>
  JSON.parse(earlierVisits ?? '[]') as EarlierVisit[];

/** The ticket's `earlierVisits` after a move. Moving someone who was called ends their visit, as Done does. */
export function visitsAfterMove(ticket: TicketRow, now: Instant): string | null {
  if (ticket.calledAt === null) return ticket.earlierVisits;
  const visit = Object.fromEntries(VISIT_FIELDS.map(name => [name, ticket[name]]));
  return JSON.stringify([...earlierVisitsOf(ticket), {...visit, doneAt: now}]);
}

/** The ticket as each of its queues saw it: done where it moved on, and joining the next as that visit ended. */
export function byVisit(ticket: TicketRow): TicketRow[] {
  if (ticket.earlierVisits === null) return [ticket];
  const earlier = earlierVisitsOf(ticket);
  const joinedAt = (index: number): Instant => earlier[index - 1]?.doneAt ?? ticket.createdAt;
  const done = {...ticket, state: 'done', endReason: null, endedByCall: false} as const;
  return [
    ...earlier.map((visit, index) => ({...done, ...visit, id: `${ticket.id}/${index}`, createdAt: joinedAt(index)})),
    {...ticket, createdAt: joinedAt(earlier.length)},
  ];
}

type Call = Pick<TicketRow, 'queueId' | 'roomId' | 'calledAt'>;

/** The latest last. A move clears a ticket's call, which the queue that it left must not forget. */
export const withEarlierCalls = (calls: readonly TicketRow[], tickets: readonly TicketRow[]): Call[] =>
  [
    ...tickets.flatMap(earlierVisitsOf),
    ...calls.map(({queueId, roomId, lastCalledAt}) => ({queueId, roomId, calledAt: lastCalledAt})),
  ].sort((a, b) => Number(a.calledAt) - Number(b.calledAt));

/** By ticket. It is read from the booking, so it follows when the desk lengthens that after the check-in. */
export type PlannedMinutes = ReadonlyMap<string, number>;

export async function plannedMinutesIn(scope: Scope, queueId: string, day: Day): Promise<PlannedMinutes> {
  const planned = (await bookingsOfDay(scope, day)).filter(row => row.queueId === queueId && row.keepsLength);
  return new Map(planned.flatMap(({ticketId, minutes}) => (ticketId ? [[ticketId, minutes]] : [])));
}

/** For one queue's visits from `byVisit`. */
export const withPlan = (visits: TicketRow[], planned: PlannedMinutes): TicketRow[] =>
  planned.size === 0
    ? visits
    : visits.map(visit => ({...visit, plannedMinutes: planned.get(visit.id.replace(/\/0$/, ''))}));
