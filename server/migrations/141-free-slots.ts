import {sql} from 'kysely';
import type {Schema} from './columns';

/** So that the search for a free time need not step over weeks of booked slots. */
export async function freeSlots(schema: Schema): Promise<void> {
  await schema
    .createIndex('slots_free')
    .on('slots')
    .columns(['queueId', 'practiceId', 'start'])
    .where(sql.ref('state'), '=', sql.lit('free'))
    .execute();
}
