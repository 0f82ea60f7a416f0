import {startingAt, type Schema} from './columns';

export async function week(schema: Schema): Promise<void> {
  await schema.alterTable('practices').addColumn('holidayChoices', 'json', startingAt('{}')).execute();
  await schema.alterTable('queues').addColumn('access', 'text', startingAt('walk_in')).execute();
}
