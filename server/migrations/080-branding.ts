import {index, practiceTable, required, type Schema} from './columns';

export async function branding(schema: Schema): Promise<void> {
  await practiceTable(schema, 'logos').addColumn('png', 'bytea', required).execute();
  await index(schema, 'logos', ['practiceId']);
}
