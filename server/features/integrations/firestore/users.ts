import {setTimeout as sleep} from 'node:timers/promises';
import {MINUTE, SECOND} from '#common/domain/time';
import {readFirebaseSettings} from '#server/adapters/firebase/settings';
import type {Patient, Staff} from '#server/core/caller';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {withoutRecords} from '#server/db/withoutRecords';

const STAFF = 'staff-';
const DEVICE_REF = /^[0-9a-f]{32}$/;

export const staffUidOf = (accountId: string): string => STAFF + accountId;

export const uidOf = (caller: Patient | Staff): string =>
  caller.kind === 'patient' ? caller.deviceRef : staffUidOf(caller.accountId);

/** Users that we did not name belong to something else in the project, and stay. */
async function unneeded(services: Services, uids: string[]): Promise<string[]> {
  const {db} = services.database;
  const accountIds = uids.filter(uid => uid.startsWith(STAFF)).map(uid => uid.slice(STAFF.length));
  const accounts = db.selectFrom('accounts').select('id').where('id', 'in', accountIds);
  const existing = new Set(accountIds.length > 0 ? (await accounts.execute()).map(({id}) => id) : []);
  const deviceRefs = uids.filter(uid => DEVICE_REF.test(uid));
  return [
    ...accountIds.filter(id => !existing.has(id)).map(staffUidOf),
    ...(await withoutRecords(services, db, deviceRefs)),
  ];
}

/** Asks Firebase which users it has, so neither an outage nor a restore can leave one behind. */
export const deleteUnneededUsers: Job = {
  name: 'firebase users',
  every: MINUTE,
  async run(services) {
    const {mirror, pushStandIn} = readFirebaseSettings(services.config.env);
    // With the emulator, there is no real project to ask.
    if (!mirror || (mirror.emulatorHost && !pushStandIn)) return;
    const {deleteUsers} = await import('#server/adapters/firebase/users');
    const deleting = deleteUsers(mirror.account, pushStandIn, uids => unneeded(services, uids)).catch((err: unknown) =>
      services.log.warn({task: 'firebase users', err}, 'will be tried again'),
    );
    // A server that is stopping waits for its jobs, and in an outage Firebase takes minutes to give up.
    await Promise.race([deleting, sleep(5 * SECOND, undefined, {ref: false})]);
  },
};
