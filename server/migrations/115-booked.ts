import {index, type Schema} from './columns';

export async function booked(schema: Schema): Promise<void> {
  await schema.alterTable('bookings').addColumn('travelMinutes', 'integer').execute();
  await schema.alterTable('bookings').addColumn('alertedAt', 'bigint').execute();
  await schema.alterTable('bookings').addColumn('excusedUntil', 'bigint').execute();
  await index(schema, 'bookings', ['start']);
}
