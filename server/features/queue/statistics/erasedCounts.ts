import {randomUUID} from 'node:crypto';
import type {JSONColumnType} from 'kysely';
import {countByHour, totalsByHour, type HourCounts} from '#common/domain/queue/statistics';
import type {Day, Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {openDays, type OpenDay} from '../arrival/queueDays';
import {queueDayExpiry} from '../today/history';
import type {TicketRow} from '../today/rows';

declare module '#server/db/tables' {
  interface Tables {
    /** What the tickets that were deleted before their day was counted add to it. Sums only, as in `queueDays`. */
    erasedCounts: {
      id: string;
      practiceId: string;
      queueId: string;
      queueName: string;
      day: Day;
      hours: JSONColumnType<HourCounts[]>;
      expiresAt: Instant;
    };
  }
}

/** Nobody can close such a ticket later: a patient in the room has been seen, and one who was not yet has left. */
const asEnded = (ticket: TicketRow): TicketRow =>
  ticket.state === 'waiting' || ticket.state === 'called' ? {...ticket, state: 'left'} : ticket;

async function addCounts(scope: Scope, {queue, day, tickets}: OpenDay): Promise<void> {
  const [first] = tickets;
  if (!first) return;
  const held = await scope
    .from('erasedCounts')
    .select(['id', 'hours'])
    .where('day', '=', day)
    .where('queueId', '=', queue.id)
    .executeTakeFirst();
  const added = countByHour(tickets.map(asEnded), scope.practice.timeZone);
  const hours = JSON.stringify(totalsByHour([...(held?.hours ?? []), ...added]));
  const expiresAt = queueDayExpiry(first.dayEndsAt);
  if (held) return scope.updateRow('erasedCounts', held.id, {hours});
  await scope.insertRow('erasedCounts', {
    id: randomUUID(),
    queueId: queue.id,
    queueName: queue.name,
    day,
    hours,
    expiresAt,
  });
}

export async function countErasedTickets(scope: Scope, ticketIds: readonly string[]): Promise<void> {
  for (const open of await openDays(scope, ({id}) => ticketIds.includes(id))) await addCounts(scope, open);
}

/** A queue takes its tickets with it, and with them the visits that they had made to other queues before. */
export async function countVisitsElsewhere(scope: Scope, queueId: string): Promise<void> {
  for (const open of await openDays(scope, ticket => ticket.queueId === queueId)) {
    if (open.queue.id !== queueId) await addCounts(scope, open);
  }
}
