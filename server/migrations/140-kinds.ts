import {index, practiceTable, required, startingAt, type Schema} from './columns';
import type {StoredData} from './storedData';

/** SQLite cannot drop a NOT NULL, so the column is made anew. */
async function makeSlotOptional(schema: Schema, {db}: StoredData): Promise<void> {
  await schema.dropIndex('bookings_practiceId_slotId').execute();
  await schema.alterTable('bookings').renameColumn('slotId', 'requiredSlotId').execute();
  await schema.alterTable('bookings').addColumn('slotId', 'text').execute();
  await db
    .updateTable('bookings')
    .set(eb => ({slotId: eb.ref('requiredSlotId')}))
    .execute();
  await schema.alterTable('bookings').dropColumn('requiredSlotId').execute();
}

export async function kinds(schema: Schema, data: StoredData): Promise<void> {
  await practiceTable(schema, 'kinds')
    .addColumn('name', 'text', required)
    .addColumn('hint', 'text')
    .addColumn('starter', 'text')
    .addColumn('minutes', 'integer', required)
    .addColumn('color', 'text', required)
    .addColumn('queueIds', 'json', required)
    .addColumn('online', 'boolean', required)
    .addColumn('needsReferral', 'boolean', required)
    .addColumn('sortIndex', 'bigint', required)
    .execute();
  await index(schema, 'kinds', ['practiceId']);

  await schema.alterTable('slots').addColumn('kindIds', 'json').execute();
  await schema.alterTable('slots').addColumn('online', 'text', startingAt('always')).execute();

  await makeSlotOptional(schema, data);
  await schema.alterTable('bookings').addColumn('kindId', 'text').execute();
  await schema.alterTable('bookings').addColumn('keepsLength', 'boolean', startingAt(false)).execute();
  await schema.alterTable('bookings').addColumn('squeezed', 'boolean', startingAt(false)).execute();
  await schema.alterTable('workflows').addColumn('conditionKindId', 'text').execute();
}
