import type {Schema} from './columns';
import type {StoredData} from './storedData';

/** SQLite reads a row from its start. Behind a form's answers, `files` made every list of requests read them all. */
export async function answersLast(schema: Schema, {db}: StoredData): Promise<void> {
  await schema.alterTable('requests').renameColumn('answers', 'formerAnswers').execute();
  await schema.alterTable('requests').addColumn('answers', 'text').execute();
  await db
    .updateTable('requests')
    .set(eb => ({answers: eb.ref('formerAnswers')}))
    .execute();
  await schema.alterTable('requests').dropColumn('formerAnswers').execute();
}
