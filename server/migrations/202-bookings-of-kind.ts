import {sql} from 'kysely';
import type {Schema} from './columns';

/** So that deleting a kind does not go through all of a practice's bookings. */
export async function bookingsOfKind(schema: Schema): Promise<void> {
  const index = schema.createIndex('bookings_of_kind').on('bookings').columns(['kindId', 'practiceId', 'start']);
  await index.where(sql.ref('kindId'), 'is not', null).execute();
}
