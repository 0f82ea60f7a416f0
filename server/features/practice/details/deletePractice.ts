import type {Services} from '#server/core/services';
import {raiseRevision} from '#server/db/revisions';
import {noteLoss} from '#server/features/identity';
import {sayFarewell} from '../privacy/farewell';

declare module '#server/core/events' {
  interface Events {
    /** Its rows are gone by then, so this one reaches consumers with no practice of its own. */
    practice_deleted: {practiceId: string};
  }
}

/** The practice's row holds the only copy of its key, and every other row goes with it. */
export async function deletePractice(services: Services, practiceId: string): Promise<void> {
  const {store, database} = services;
  const change = await store.transaction(async transaction => {
    const {db, enqueue} = transaction;
    // It takes the practice's lock, so nobody joins or books afterwards.
    await sayFarewell(transaction, practiceId);
    const last = {practiceId, rev: await raiseRevision(db, practiceId), tables: ['practices']};
    await noteLoss(services, db, {practiceId}, 'deleted');
    await db.deleteFrom('practices').where('id', '=', practiceId).execute();
    await database.notify(db, last);
    enqueue({type: 'practice_deleted', practiceId});
    return last;
  });
  store.emit('changed', change);
  await database.scrub();
}
