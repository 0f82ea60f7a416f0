import {indexWhereSet} from './160-contacts';
import {index, partOf, practiceTable, required, type Schema} from './columns';

export async function gdt(schema: Schema): Promise<void> {
  const expiring = (name: string): ReturnType<typeof practiceTable> =>
    practiceTable(schema, name).addColumn('expiresAt', 'bigint', required);

  await expiring('gdtFiles').execute();
  await expiring('gdtExpected').addColumn('desk', 'text', required).execute();
  await expiring('gdtPatients')
    .addColumn('desk', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('putAway', 'boolean', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('sentAt', 'bigint', required)
    .execute();
  for (const name of ['gdtFiles', 'gdtExpected', 'gdtPatients']) {
    await index(schema, name, ['practiceId']);
    await index(schema, name, ['expiresAt']);
  }

  await practiceTable(schema, 'patientNumbers')
    .addColumn('contactId', 'text', partOf('contacts'))
    .addColumn('threadId', 'text', partOf('threads'))
    .addColumn('number', 'text', required)
    .addColumn('filedAt', 'bigint')
    .execute();
  await index(schema, 'patientNumbers', ['practiceId', 'contactId']);
  for (const column of ['contactId', 'threadId']) await indexWhereSet(schema, 'patientNumbers', column);
}
