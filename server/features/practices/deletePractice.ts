import {raiseRevision} from '../../core/revisions';
import type {Services} from '../../core/services';
import {sayFarewell} from '../privacy/farewell';

declare module '../../core/events' {
  interface Events {
    /** Its rows are gone by then, so this one reaches consumers with no practice of its own. */
    practice_deleted: {practiceId: string};
  }
}

/** The practice's row holds the only copy of its key, and every other row goes with it. */
export async function deletePractice({store, database}: Services, practiceId: string): Promise<void> {
  const change = await store.transaction(async transaction => {
    const {db, enqueue} = transaction;
    // First, so that nobody joins or books after the farewell.
    const last = {practiceId, rev: await raiseRevision(db, practiceId), tables: ['practices']};
    await sayFarewell(transaction, practiceId);
    await db.deleteFrom('practices').where('id', '=', practiceId).execute();
    await database.notify(db, last);
    enqueue({type: 'practice_deleted', practiceId});
    return last;
  });
  store.emit('changed', change);
  await database.scrub();
}
