import {sql} from 'kysely';
import {indexWhereSet} from './160-contacts';
import {index, practiceTable, required, requiredPartOf, startingAt, table, type Schema} from './columns';
import type {StoredData} from './storedData';

/** SQLite cannot drop a NOT NULL, so the column is replaced. */
async function allowCardsWithoutDevice(schema: Schema, {db}: StoredData): Promise<void> {
  const cards = schema.alterTable('cards');
  await schema.dropIndex('cards_practiceId_deviceRef').execute();
  await schema.dropIndex('cards_deviceRef').execute();
  await cards.renameColumn('deviceRef', 'formerDeviceRef').execute();
  await cards.addColumn('deviceRef', 'text').execute();
  await db
    .updateTable('cards')
    .set({deviceRef: sql.ref('formerDeviceRef')})
    .execute();
  await cards.dropColumn('formerDeviceRef').execute();
  await index(schema, 'cards', ['practiceId', 'deviceRef']);
  await index(schema, 'cards', ['deviceRef']);
  await index(schema, 'cards', ['practiceId', 'refId']);
}

export async function notifications(schema: Schema, data: StoredData): Promise<void> {
  await allowCardsWithoutDevice(schema, data);
  await schema.alterTable('practices').addColumn('smsAllowed', 'boolean', startingAt(false)).execute();
  await schema.alterTable('pushAddresses').addColumn('refused', 'boolean', startingAt(false)).execute();

  await practiceTable(schema, 'notifications')
    .addColumn('contactId', 'text', requiredPartOf('contacts'))
    .addColumn('recordId', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('cardId', 'text')
    .addColumn('callRev', 'bigint')
    .addColumn('at', 'bigint')
    .addColumn('channel', 'text')
    .addColumn('state', 'text', required)
    .addColumn('addressRef', 'text')
    .addColumn('gatewayId', 'text')
    .addColumn('unanswered', 'boolean', startingAt(false))
    .addColumn('rev', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('changedAt', 'bigint', required)
    .execute();
  await index(schema, 'notifications', ['practiceId', 'recordId']);
  await index(schema, 'notifications', ['contactId']);
  for (const column of ['addressRef', 'gatewayId']) await indexWhereSet(schema, 'notifications', column);

  await table(schema, 'lastMessages')
    .addColumn('deviceRef', 'text')
    .addColumn('content', 'text', required)
    .addColumn('counted', 'text')
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await indexWhereSet(schema, 'lastMessages', 'deviceRef');
  await index(schema, 'lastMessages', ['expiresAt']);
}
