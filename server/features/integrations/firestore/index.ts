import {firestoreRoutes, type FirestoreSession} from '#common/contract/firestore';
import {iso, MINUTE} from '#common/domain/time';
import {readFirebaseSettings} from '#server/adapters/firebase/settings';
import type {Patient, Staff} from '#server/core/caller';
import {consumer, implement, type Feature} from '#server/core/feature';
import {perServer} from '#server/core/perServer';
import type {Services} from '#server/core/services';
import {Mirror} from './mirror';
import {deleteUnneededUsers, uidOf} from './users';

/** Firebase's own sessions never end. */
const SESSION_LASTS = 15 * MINUTE;

const mirrorOf = perServer(services => {
  const {mirror} = readFirebaseSettings(services.config.env);
  return mirror && new Mirror(services, mirror);
});

async function sessionFor(services: Services, caller: Patient | Staff): Promise<FirestoreSession | null> {
  const firestore = await mirrorOf(services)?.firestore();
  if (!firestore) return null;
  const endsAt = services.clock() + SESSION_LASTS;
  const uid = uidOf(caller);
  const practiceId = caller.kind === 'staff' ? caller.practiceId : null;
  const token = await firestore.customToken(uid, {endsAt, ...(practiceId && {practiceId})});
  return {token, uid, practiceId, endsAt: iso(endsAt)};
}

export const firestore: Feature = {
  endpoints: implement(firestoreRoutes, {
    session: {unscoped: async ({services, caller}) => ({session: await sessionFor(services, caller)})},
  }),
  consumers(services) {
    const mirror = mirrorOf(services);
    if (!mirror) return [];
    return [
      consumer({
        name: 'firestore',
        events: ['changed', 'practice_deleted'],
        async deliver(event, {practiceId}) {
          if (event.type === 'practice_deleted') mirror.changed(event.practiceId, ['practices']);
          else if (practiceId) mirror.changed(practiceId, event.tables);
        },
      }),
    ];
  },
  jobs: [{name: 'firestore', every: MINUTE, run: async services => mirrorOf(services)?.review()}, deleteUnneededUsers],
};
