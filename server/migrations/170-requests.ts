import {addLink, indexWhereSet} from './160-contacts';
import {index, partOf, practiceTable, required, startingAt, type Schema} from './columns';
import type {StoredData, StoredRow} from './storedData';

const ROWS_AT_ONCE = 500;

type Values = Record<string, unknown>;
type Convert = (
  row: StoredRow,
  open: (field: string) => Values,
  seal: (field: string, value: unknown) => string,
) => StoredRow;

const fromPrescription: Convert = ({state, cardNeeded, createdAt}, open, seal) => {
  const {medication, ...request} = open('request');
  const {pickup, reason, reasonPreset} = open('details');
  return {
    kind: 'prescription',
    content: seal('content', {...request, text: medication, phone: null}),
    answer: state === 'open' ? null : seal('answer', {outcome: pickup, reasonPreset, message: reason}),
    ...{state, cardNeeded, createdAt, deliverAt: createdAt, read: state !== 'open'},
  };
};

/** Reading a form was all that staff could do with it, so one that was read is done. */
const fromSubmission: Convert = ({formId, answers, read, submittedAt}, open, seal) => {
  const {patientName, title} = open('heading');
  return {
    kind: 'form',
    content: seal('content', {patientName, text: title, note: null, birthDate: null, phone: null}),
    state: read ? 'ready' : 'open',
    ...{formId, answers, read, createdAt: submittedAt, deliverAt: submittedAt},
  };
};

async function moveRows(schema: Schema, data: StoredData, table: string, convert: Convert): Promise<void> {
  const {db, sealerOf} = data;
  const after = (id: unknown): Promise<StoredRow[]> =>
    db.selectFrom(table).selectAll().where('id', '>', id).orderBy('id').limit(ROWS_AT_ONCE).execute();
  for (let rows = await after(''); rows.length > 0; rows = await after(rows.at(-1)?.id)) {
    for (const row of rows) {
      const {practiceId, deviceRef, language, rev, expiresAt} = row;
      const id = String(row.id);
      const sealer = await sealerOf(String(practiceId));
      const converted = convert(
        row,
        field => sealer.open(row as StoredRow & {id: string}, field) as Values,
        (field, value) => sealer.seal(id, field, value),
      );
      await db
        .insertInto('requests')
        .values({id, practiceId, deviceRef, language, rev, expiresAt, ...converted})
        .execute();
      await addLink(data, row, {kind: 'request', requestId: id});
    }
  }
  await schema.dropTable(table).execute();
}

export async function requests(schema: Schema, data: StoredData): Promise<void> {
  await practiceTable(schema, 'requests')
    .addColumn('deviceRef', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('content', 'text', required)
    .addColumn('formId', 'text')
    .addColumn('read', 'boolean', required)
    .addColumn('takenBy', 'text')
    .addColumn('withDoctor', 'boolean', startingAt(false))
    .addColumn('lastQuestion', 'text')
    .addColumn('state', 'text', required)
    .addColumn('cardNeeded', 'boolean', startingAt(false))
    .addColumn('rev', 'bigint', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('hold', 'text')
    .addColumn('deliverAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('questions', 'text')
    .addColumn('answer', 'text')
    .addColumn('answers', 'text')
    .execute();
  await index(schema, 'requests', ['practiceId', 'deviceRef']);
  await index(schema, 'requests', ['practiceId', 'deliverAt']);
  await index(schema, 'requests', ['deviceRef']);
  await index(schema, 'requests', ['expiresAt']);
  await schema.alterTable('contacts').addColumn('requestId', 'text', partOf('requests')).execute();
  await indexWhereSet(schema, 'contacts', 'requestId');
  await schema.alterTable('contacts').addColumn('answerCardId', 'text', partOf('cards')).execute();
  await indexWhereSet(schema, 'contacts', 'answerCardId');
  await moveRows(schema, data, 'prescriptions', fromPrescription);
  await moveRows(schema, data, 'submissions', fromSubmission);

  await practiceTable(schema, 'endings')
    .addColumn('finished', 'boolean', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await index(schema, 'endings', ['practiceId']);
  await index(schema, 'endings', ['expiresAt']);

  await practiceTable(schema, 'staffActivity').addColumn('activeAt', 'bigint', required).execute();
  await index(schema, 'staffActivity', ['practiceId']);

  const everyKind = JSON.stringify(['prescription', 'referral', 'sick_note', 'callback']);
  await schema.alterTable('practices').addColumn('requestKinds', 'json', startingAt(everyKind)).execute();
}
