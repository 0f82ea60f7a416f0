import type {Schema} from './columns';

export async function routes(schema: Schema): Promise<void> {
  for (const column of ['returnStops', 'backFromQueueId', 'backForRoomId']) {
    await schema.alterTable('tickets').addColumn(column, 'text').execute();
  }
}
