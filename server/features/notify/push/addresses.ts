import {randomUUID} from 'node:crypto';
import {setImmediate as letRequestsIn} from 'node:timers/promises';
import type {Generated} from 'kysely';
import type {PushAddress} from '#common/contract/push';
import type {Language} from '#common/domain/languages';
import {MINUTE, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import type {Job} from '#server/core/feature';
import type {Services} from '#server/core/services';
import {inBackups} from '#server/db/retention';
import type {Transaction} from '#server/db/store';
import type {Db, Row} from '#server/db/tables';
import {withoutRecords} from '#server/db/withoutRecords';
import {reachChanged} from './reach';

declare module '#server/db/tables' {
  interface Tables {
    pushAddresses: {
      /** New with every registration, so that a late "token is dead" cannot delete the next token. */
      id: string;
      deviceRef: string;
      address: Sealed<PushAddress>;
      language: Language;
      /** Kept until then even without a record. */
      keptUntil: Instant;
      /** Its last push was refused for good. It is still tried, since the operator may mend the cause, but not counted on. */
      refused: Generated<boolean>;
    };
  }
}

inBackups('pushAddresses', 'while its device has a booking');

/** A client may register first and join afterwards. */
const AHEAD_OF_FIRST_RECORD = 10 * MINUTE;
const DEVICES_AT_ONCE = 500;

export async function saveAddress(
  services: Services,
  transaction: Transaction,
  {deviceRef, language}: {deviceRef: string; language: Language},
  address: PushAddress,
): Promise<void> {
  const {db, now} = transaction;
  const id = randomUUID();
  const isEarly = (await withoutRecords(services, db, [deviceRef])).length > 0;
  const before = await db.selectFrom('pushAddresses').selectAll().where('deviceRef', '=', deviceRef).executeTakeFirst();
  // A device registers again each time that it is opened, which mends nothing.
  const refused = before?.refused === true && services.keys.open(before, 'address').token === address.token;
  if (before?.refused !== refused) await reachChanged(transaction, deviceRef);
  const row = {
    refused,
    id,
    language,
    address: services.keys.seal(id, 'address', address),
    keptUntil: isEarly ? now + AHEAD_OF_FIRST_RECORD : now,
  };
  await db
    .insertInto('pushAddresses')
    .values({...row, deviceRef})
    .onConflict(conflict => conflict.column('deviceRef').doUpdateSet(row))
    .execute();
}

export async function markRefused(
  transaction: Transaction,
  {id, deviceRef}: Row<'pushAddresses'>,
  refused: boolean,
): Promise<void> {
  await reachChanged(transaction, deviceRef);
  await transaction.db.updateTable('pushAddresses').set({refused}).where('id', '=', id).execute();
}

export async function dropAddress(transaction: Transaction, by: 'id' | 'deviceRef', value: string): Promise<void> {
  const {db} = transaction;
  const held = await db.selectFrom('pushAddresses').select('deviceRef').where(by, '=', value).executeTakeFirst();
  if (!held) return;
  // Practices are locked before addresses, as when one is deleted.
  await reachChanged(transaction, held.deviceRef);
  await db.deleteFrom('pushAddresses').where(by, '=', value).execute();
}

/** Keeps addresses for a push that outlives the records it is about. Returns the devices that have one. */
export async function holdAddresses(db: Db, deviceRefs: string[], until: Instant): Promise<string[]> {
  const holding = db.updateTable('pushAddresses').set({keptUntil: until}).returning('deviceRef');
  const held: string[] = [];
  for (let at = 0; at < deviceRefs.length; at += DEVICES_AT_ONCE) {
    const rows = await holding.where('deviceRef', 'in', deviceRefs.slice(at, at + DEVICES_AT_ONCE)).execute();
    held.push(...rows.map(row => row.deviceRef));
  }
  return held;
}

/** Ends the hold that was to last until `heldUntil`, and no later one. */
export async function releaseAddress({db, now}: Transaction, deviceRef: string, heldUntil: Instant): Promise<void> {
  const releasing = db.updateTable('pushAddresses').set({keptUntil: now});
  await releasing.where('deviceRef', '=', deviceRef).where('keptUntil', '=', heldUntil).execute();
}

/** Asks the records themselves, so that a cancelled booking ends an address just as an expired ticket does. */
export const dropUnneededAddresses: Job = {
  name: 'push addresses',
  every: MINUTE,
  needsSureClock: true,
  async run(services) {
    const {db} = services.database;
    const startedAt = services.clock();
    const due = db.selectFrom('pushAddresses').select(['id', 'deviceRef']).where('keptUntil', '<=', startedAt);
    for (let after: string | undefined = ''; after !== undefined; await letRequestsIn()) {
      const rows: {id: string; deviceRef: string}[] = await due
        .where('deviceRef', '>', after)
        .orderBy('deviceRef')
        .limit(DEVICES_AT_ONCE)
        .execute();
      const deviceRefs = rows.map(row => row.deviceRef);
      const unneeded = new Set(await withoutRecords(services, db, deviceRefs));
      const ids = rows.filter(row => unneeded.has(row.deviceRef)).map(row => row.id);
      // An address may have been put on hold since it was found.
      const stillDue = db.deleteFrom('pushAddresses').where('keptUntil', '<=', startedAt);
      if (ids.length > 0) await stillDue.where('id', 'in', ids).execute();
      after = rows.at(-1)?.deviceRef;
    }
  },
};
