import type {Schema} from './columns';

/** The offer is derived from what is free. */
export async function earlierOffers(schema: Schema): Promise<void> {
  await schema.alterTable('bookings').dropColumn('offeredSlotId').execute();
}
