import {queueDayEnd, queueDayOf, type Instant} from '#common/domain/time';
import {index, practiceTable, required, type Schema} from './columns';
import type {StoredData} from './storedData';

/** Release 1.0 held a room that was marked by hand until it was freed. Now that ends with the day. */
async function endHoldsWithTheDay({db}: StoredData, now: Instant): Promise<void> {
  const held = await db
    .selectFrom('rooms')
    .innerJoin('practices', 'practices.id', 'rooms.practiceId')
    .select(['rooms.id as id', 'practices.timeZone as timeZone'])
    .where('busyUntil', '=', Number.MAX_SAFE_INTEGER)
    .execute();
  for (const {id, timeZone} of held) {
    const busyUntil = queueDayEnd(queueDayOf(now, String(timeZone)), String(timeZone));
    await db.updateTable('rooms').set({busyUntil}).where('id', '=', id).execute();
  }
}

export async function desk(schema: Schema, data: StoredData, now: Instant): Promise<void> {
  await endHoldsWithTheDay(data, now);
  await schema.alterTable('cards').addColumn('ticketId', 'text').execute();
  await schema.alterTable('queues').addColumn('joiningClosedUntil', 'bigint').execute();

  await practiceTable(schema, 'ticketRuns')
    .addColumn('ticketId', 'text', required)
    .addColumn('calledAt', 'bigint')
    .addColumn('cardId', 'text')
    .addColumn('messageId', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'ticketRuns', ['practiceId', 'ticketId']);
  await index(schema, 'ticketRuns', ['expiresAt']);
}
