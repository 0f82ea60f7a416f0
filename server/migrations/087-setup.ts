import {index, practiceTable, required, type Schema} from './columns';

export async function setup(schema: Schema): Promise<void> {
  await practiceTable(schema, 'setupMarks').addColumn('mark', 'text', required).execute();
  await index(schema, 'setupMarks', ['practiceId', 'mark'], true);
}
