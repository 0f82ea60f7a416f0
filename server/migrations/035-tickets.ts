import {index, practiceTable, required, requiredPartOf, type Schema} from './columns';

export async function tickets(schema: Schema): Promise<void> {
  await practiceTable(schema, 'tickets')
    .addColumn('queueId', 'text', requiredPartOf('queues'))
    .addColumn('day', 'text', required)
    .addColumn('dayEndsAt', 'bigint', required)
    .addColumn('number', 'text', required)
    .addColumn('deviceRef', 'text')
    .addColumn('language', 'text')
    .addColumn('patientName', 'text', required)
    .addColumn('details', 'text', required)
    .addColumn('persons', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('endReason', 'text')
    .addColumn('position', 'double precision', required)
    .addColumn('formerPosition', 'double precision')
    .addColumn('urgent', 'boolean', required)
    .addColumn('bookedFor', 'bigint')
    .addColumn('dueAt', 'bigint')
    .addColumn('presence', 'text', required)
    .addColumn('travelMinutes', 'integer')
    .addColumn('alertedAt', 'bigint')
    .addColumn('setOffAt', 'bigint')
    .addColumn('arrivedAt', 'bigint')
    .addColumn('passedOver', 'boolean', required)
    .addColumn('rung', 'boolean', required)
    .addColumn('wantsFetching', 'boolean', required)
    .addColumn('promisedFrom', 'bigint')
    .addColumn('promisedUntil', 'bigint')
    .addColumn('roomId', 'text')
    .addColumn('calledAt', 'bigint')
    .addColumn('lastCalledAt', 'bigint')
    .addColumn('callRev', 'bigint')
    .addColumn('seenCallRev', 'bigint')
    .addColumn('doneAt', 'bigint')
    .addColumn('endedByCall', 'boolean', required)
    .addColumn('joinedRev', 'bigint', required)
    .addColumn('changedRev', 'bigint', required)
    .addColumn('staffActedAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'tickets', ['practiceId']);
  await index(schema, 'tickets', ['queueId', 'dayEndsAt']);
  await index(schema, 'tickets', ['deviceRef']);
  await index(schema, 'tickets', ['state', 'dayEndsAt']);
  await index(schema, 'tickets', ['expiresAt']);

  await practiceTable(schema, 'retiredNumbers')
    .addColumn('number', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'retiredNumbers', ['practiceId']);
  await index(schema, 'retiredNumbers', ['expiresAt']);

  await practiceTable(schema, 'undoSteps')
    .addColumn('step', 'json', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'undoSteps', ['practiceId']);
  await index(schema, 'undoSteps', ['expiresAt']);

  await practiceTable(schema, 'deviceBlocks')
    .addColumn('blockedRef', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'deviceBlocks', ['practiceId']);
  await index(schema, 'deviceBlocks', ['expiresAt']);
}
