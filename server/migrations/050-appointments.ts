import {index, practiceTable, required, requiredPartOf, type Schema} from './columns';

export async function appointments(schema: Schema): Promise<void> {
  await practiceTable(schema, 'slots')
    .addColumn('queueId', 'text', requiredPartOf('queues'))
    .addColumn('day', 'text', required)
    .addColumn('start', 'bigint', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('evenIfClosed', 'boolean', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  // In this order: SQLite rates both alike for one queue's slots, and then takes the older.
  await index(schema, 'slots', ['queueId', 'practiceId', 'start'], true);
  await index(schema, 'slots', ['practiceId', 'start']);
  await index(schema, 'slots', ['expiresAt']);

  await practiceTable(schema, 'bookings')
    // A cancelled booking outlives its slot and queue until the patient has been told.
    .addColumn('slotId', 'text', required)
    .addColumn('queueId', 'text', required)
    .addColumn('start', 'bigint', required)
    .addColumn('minutes', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('deviceRef', 'text')
    .addColumn('language', 'text')
    .addColumn('name', 'text', required)
    .addColumn('reason', 'text')
    .addColumn('birthDate', 'text')
    .addColumn('phone', 'text')
    .addColumn('sequence', 'integer', required)
    .addColumn('wantsEarlier', 'boolean', required)
    .addColumn('offeredSlotId', 'text')
    .addColumn('remindAt', 'bigint')
    .addColumn('reminded', 'boolean', required)
    .addColumn('ticketId', 'text')
    .addColumn('ticketOnDevice', 'boolean', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'bookings', ['practiceId', 'start']);
  await index(schema, 'bookings', ['practiceId', 'deviceRef']);
  await index(schema, 'bookings', ['practiceId', 'slotId']);
  await index(schema, 'bookings', ['practiceId', 'state']);
  await index(schema, 'bookings', ['practiceId', 'wantsEarlier']);
  await index(schema, 'bookings', ['reminded', 'remindAt']);
  await index(schema, 'bookings', ['expiresAt']);
}
