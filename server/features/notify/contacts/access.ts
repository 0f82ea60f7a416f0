// A record belongs to the device that made it. Its link lets other devices use that one record, and nothing else.
import {randomUUID} from 'node:crypto';
import type {OwnContact} from '#common/contract/contacts';
import {cached} from '#server/db/cached';
import {forgetAnswersAbout} from '#server/db/idempotency';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {contactRowOf, newToken, type Contact} from './contacts';

export type Access = OwnContact['access'];

/** By record id, the tickets of check-ins included. Cached, because every view of a patient asks. */
const linkedByDevice = cached(async scope => {
  const contacts = scope.from('contacts').select(['id', 'checkInId']).as('contact');
  const rows = await scope
    .from('linkedDevices')
    .innerJoin(contacts, 'contact.id', 'contactId')
    .select(['deviceRef', 'verified', 'contactId', 'checkInId'])
    .execute();
  const devices = new Map<string, Map<string, Access>>();
  for (const {deviceRef, verified, contactId, checkInId} of rows) {
    const records = devices.get(deviceRef) ?? new Map<string, Access>();
    for (const id of [contactId, checkInId]) if (id) records.set(id, verified ? 'verified' : 'limited');
    devices.set(deviceRef, records);
  }
  return devices;
});

/** The records that a device has by their links, by id. Some may be gone by now. */
export async function linkedRecords(scope: Scope, deviceRef: string): Promise<ReadonlyMap<string, Access>> {
  // Most devices have none, and their views then need not follow every new contact.
  const hasAny = (await scope.allRows('linkedDevices')).some(row => row.deviceRef === deviceRef);
  return (hasAny && (await linkedByDevice(scope)).get(deviceRef)) || new Map();
}

/** The devices that have opened this record's link. */
export async function linkedDevicesOf(scope: Scope, recordId: string): Promise<Row<'linkedDevices'>[]> {
  const all = await scope.allRows('linkedDevices');
  const contact = all.length > 0 ? await contactRowOf(scope, recordId) : undefined;
  return all.filter(({contactId}) => contactId === contact?.id);
}

/** Undefined where the record is not this device's business. */
export const accessTo = async (
  scope: Scope,
  deviceRef: string,
  record: {id: string; deviceRef: string | null},
): Promise<Access | undefined> =>
  record.deviceRef === deviceRef ? 'own' : (await linkedRecords(scope, deviceRef)).get(record.id);

export async function linkDevice(scope: Scope, {id}: Contact, deviceRef: string, verified: boolean): Promise<void> {
  const known = (await scope.rowsWhere('linkedDevices', 'contactId', id)).find(row => row.deviceRef === deviceRef);
  if (known) await scope.updateRow('linkedDevices', known.id, {verified: verified || known.verified});
  else
    await scope.insertRow('linkedDevices', {
      id: randomUUID(),
      contactId: id,
      deviceRef,
      verified,
      createdAt: scope.now,
    });
}

type Which = (device: Row<'linkedDevices'>) => boolean;

export async function unlinkDevices(scope: Scope, contactId: string, which: Which): Promise<void> {
  const devices = (await scope.rowsWhere('linkedDevices', 'contactId', contactId)).filter(which);
  if (devices.length === 0) return;
  const ids = devices.map(({id}) => id);
  await scope.delete('linkedDevices').where('id', 'in', ids).execute();
  // A replay of their writes would show them the record again.
  const {checkInId} = (await scope.findRow('contacts', contactId)) ?? {};
  const deviceRefs = devices.map(({deviceRef}) => deviceRef);
  await forgetAnswersAbout(scope, checkInId ? [contactId, checkInId] : [contactId], deviceRefs);
}

/** The old link opens nothing any more, and the devices that `which` picks lose the record. */
export async function renewLink(scope: Scope, contactId: string, which: Which): Promise<void> {
  await scope.updateRow('contacts', contactId, newToken(scope, contactId));
  await unlinkDevices(scope, contactId, which);
  await scope.emit({type: 'removed'});
}
