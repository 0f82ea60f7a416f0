// The restore itself runs without a server, and so without mail. The first server afterwards tells the practices.
import {MINUTE} from '#common/domain/time';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {dropState, readState, saveState} from '#server/db/serverState';
import {forEachPractice} from '#server/jobs/eachPractice';

/** A practice is ticked off in the transaction that tells it, so neither a crash nor a second process changes the count. */
const tell = ({store, database}: Services, practiceId: string): Promise<void> =>
  store.transaction(async ({db, inPractice}) => {
    await database.lock(db, 'restore');
    const restore = await readState(db, 'restore');
    if (!restore?.untold.includes(practiceId)) return;
    const {untold: before, ...restored} = restore;
    const practice = db.selectFrom('practices').select('id').where('id', '=', practiceId);
    if (await practice.where('deletedAt', 'is', null).executeTakeFirst()) {
      await inPractice(practiceId, scope => scope.emit({type: 'restored', ...restored}));
    }
    const untold = before.filter(id => id !== practiceId);
    await (untold.length > 0 ? saveState(db, 'restore', {...restored, untold}) : dropState(db, 'restore'));
  });

export const followRestore: Job = {
  name: 'restore',
  every: MINUTE,
  async run(services) {
    const {untold = []} = (await readState(services.database.db, 'restore')) ?? {};
    await forEachPractice(services, 'restore', untold, id => tell(services, id));
  },
};
