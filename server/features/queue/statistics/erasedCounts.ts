import {randomUUID} from 'node:crypto';
import type {JSONColumnType} from 'kysely';
import {countByHour, totalsByHour, type HourCounts} from '#common/domain/queue/statistics';
import {queueDayEnd, type Day, type Instant} from '#common/domain/time';
import type {NewRow} from '#server/db/practiceQueries';
import type {Scope} from '#server/db/scope';
import {openDays, type OpenDay} from '../arrival/queueDays';
import {retiredNumbersOf} from '../tickets/numbers';
import {queueDayExpiry} from '../today/history';
import {storedTickets, type TicketRow} from '../today/rows';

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

function countsOf(scope: Scope, {queue, day, tickets}: OpenDay, earlier: HourCounts[] = []): NewRow<'erasedCounts'> {
  const {timeZone} = scope.practice;
  const hours = JSON.stringify(totalsByHour([...earlier, ...countByHour(tickets.map(asEnded), timeZone)]));
  const expiresAt = queueDayExpiry(queueDayEnd(day, timeZone));
  return {id: randomUUID(), queueId: queue.id, queueName: queue.name, day, hours, expiresAt};
}

async function addCounts(scope: Scope, open: OpenDay): Promise<void> {
  const held = await scope
    .from('erasedCounts')
    .select(['id', 'hours'])
    .where('day', '=', open.day)
    .where('queueId', '=', open.queue.id)
    .executeTakeFirst();
  const counts = countsOf(scope, open, held?.hours);
  await (held
    ? scope.updateRow('erasedCounts', held.id, {hours: counts.hours})
    : scope.insertRow('erasedCounts', counts));
}

/** A backup holds no ticket, so it gets what erasing them would leave behind: their sums and their numbers. */
export async function tracesOfTickets(scope: Scope): Promise<Record<string, object[]>> {
  const erasedCounts: object[] = [];
  for (const open of await openDays(scope)) {
    await scope.letOthersIn();
    erasedCounts.push(countsOf(scope, open));
  }
  return {erasedCounts, retiredNumbers: retiredNumbersOf(await storedTickets(scope))};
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
