import type * as z from 'zod/mini';
import {contactRoutes, type ContactChanges, type OwnContact, type StaffContact} from '#common/contract/contacts';
import {commonProblems} from '#common/contract/problems';
import {readPracticeCode} from '#common/domain/practice/practiceCode';
import {iso} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {implement} from '#server/core/feature';
import {refuseImpossiblePhone} from '#server/core/phone';
import {found, invalidInput, notFound, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import type {Scope} from '#server/db/scope';
import {
  addressChanged,
  contactOf,
  linkedDevicesOf,
  linkOf,
  offeredChannels,
  smsNumberOf,
  renewLink,
  unlinkDevices,
  type Contact,
} from '#server/features/notify';
import {findRequest} from '#server/features/requests';
import {asksBirthDate, triesLeft} from './birthDate';
import {accessOf} from './claims';
import {savePhone} from './phones';

interface Asking {
  scope: Scope;
  caller: Patient | Staff;
  params: {code: string; id: string};
  services: Services;
}

/** Staff count as the record's own. */
async function reachable({scope, caller, params}: Asking): Promise<Contact & Pick<OwnContact, 'access'>> {
  if (readPracticeCode(params.code) !== scope.practice.code) throw notFound();
  const contact = found(await contactOf(scope, params.id));
  // Staff do not reach one that is still held.
  if (contact.kind === 'request') await findRequest(scope, caller, params.id);
  return {...contact, access: caller.kind === 'staff' ? 'own' : found(await accessOf(scope, caller, contact))};
}

/** Whoever holds only the link may be a stranger, and must not cut the patient off. */
async function changeable(asking: Asking): Promise<Contact> {
  const contact = await reachable(asking);
  if (contact.access === 'limited') throw new Refusal(commonProblems.forbidden);
  return contact;
}

async function contactView(asking: Asking): Promise<OwnContact & StaffContact> {
  const contact = await reachable(asking);
  const linked = await linkedDevicesOf(asking.scope, contact.id);
  return {
    ...contact,
    ...(contact.access === 'limited' && {phone: null, email: null}),
    id: contact.recordId,
    link: linkOf(asking.scope, asking.services.publicUrl, contact),
    bySms: smsNumberOf(asking.scope, contact.phone) !== undefined,
    byMail: contact.email !== null && offeredChannels(asking.scope).mail,
    linkedDevices: linked.length,
    asksBirthDate: asksBirthDate(contact),
    openWithoutBirthDate: !asksBirthDate(contact) || linked.some(({verified}) => !verified),
    madeAtDesk: contact.ownDeviceRef === null,
    locked: triesLeft(contact) <= 0,
    expiresAt: iso(contact.expiresAt),
  };
}

async function change(asking: Asking, {phone, email, language}: z.output<typeof ContactChanges>): Promise<void> {
  const {scope, caller} = asking;
  const before = await changeable(asking);
  const {id, recordId} = before;
  const isRequired = caller.kind === 'patient' && before.kind === 'booking' && scope.practice.bookingNeedsContact;
  if (isRequired && phone === null && before.phone) throw invalidInput({phone: {code: 'required'}});
  if (language) await scope.updateRow('contacts', id, {language});
  if (email !== undefined)
    await scope.updateRow('contacts', id, {email: email ? scope.seal(id, 'email', email) : null});
  if (phone !== undefined && phone !== before.phone) {
    refuseImpossiblePhone(scope, phone);
    await savePhone(scope, id, phone);
  }
  await addressChanged(scope, recordId, before);
}

export const contactEndpoints = implement(contactRoutes, {
  get: contactView,
  change: {
    current: contactView,
    async run(request) {
      await change(request, request.body);
      return contactView(request);
    },
  },
  async withdraw(request) {
    const {scope, caller} = request;
    const {id, recordId} = await changeable(request);
    await renewLink(scope, id, ({deviceRef}) => caller.kind === 'staff' || deviceRef !== caller.deviceRef);
    // The patient did not press, so they have to be sent the new one.
    if (caller.kind === 'staff') await scope.emit({type: 'contact_changed', recordId});
    return contactView(request);
  },
  async leave(request) {
    const {id} = await reachable(request);
    await unlinkDevices(request.scope, id, ({deviceRef}) => deviceRef === request.caller.deviceRef);
  },
});
