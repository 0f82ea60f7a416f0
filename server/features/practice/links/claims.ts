import {linkProblems, linkRoutes, type Claimed, type LinkPreview} from '#common/contract/links';
import {iso} from '#common/domain/time';
import type {Patient} from '#server/core/caller';
import {implement, type Request} from '#server/core/feature';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {bookingViewFor, findBooking, isDoctorAbsent} from '#server/features/booking';
import {refuseBlocked} from '#server/features/identity';
import {accessTo, contactOfToken, linkDevice, smsNumberOf, type Access, type Contact} from '#server/features/notify';
import {claimSlip, findTicket, makeRoomForTicket, patientTicketView} from '#server/features/queue';
import {linkedRequestView} from '#server/features/requests';
import {asksBirthDate, triesLeft, tryBirthDate} from './birthDate';

type Claiming = Request<typeof linkRoutes.claim>;

export const accessOf = (scope: Scope, {deviceRef}: Patient, contact: Contact): Promise<Access | undefined> =>
  accessTo(scope, deviceRef, {id: contact.recordId, deviceRef: contact.ownDeviceRef});

const isKnown = (access: Access | undefined): boolean => access === 'own' || access === 'verified';

async function preview(scope: Scope, caller: Patient, token: string): Promise<LinkPreview> {
  const contact = found(await contactOfToken(scope, token));
  const {kind, id} = contact;
  const booking = kind === 'booking' ? await findBooking(scope, id) : undefined;
  return {
    record: kind,
    number: kind === 'ticket' ? (await findTicket(scope, id)).number : null,
    start: booking ? iso(booking.start) : null,
    minutes: booking?.minutes ?? null,
    cancelled: booking?.state === 'cancelled',
    doctorAbsent: booking?.state === 'booked' && (await isDoctorAbsent(scope, booking)),
    needsBirthDate: asksBirthDate(contact) && !isKnown(await accessOf(scope, caller, contact)),
    triesLeft: triesLeft(contact),
    messages: (contact.email ?? smsNumberOf(scope, contact.phone)) ? (contact.stopped ? 'stopped' : 'on') : null,
  };
}

async function viewOf(scope: Scope, caller: Patient, {kind, id}: Pick<Contact, 'kind' | 'id'>): Promise<Claimed> {
  if (kind === 'ticket') return {record: kind, ...(await patientTicketView(scope, id))};
  if (kind === 'request') return {record: kind, ...(await linkedRequestView(scope, caller, id))};
  return {record: kind, ...(await bookingViewFor(scope, caller, found(await findBooking(scope, id))))};
}

/** The date of birth, if one was given, has passed `checkBirthDate`. */
async function claim(scope: Scope, {caller, language, body}: Claiming): Promise<Claimed> {
  const {deviceRef} = caller;
  const contact = await contactOfToken(scope, body.token);
  if (!contact) return viewOf(scope, caller, {kind: 'ticket', id: await claimSlip(scope, {deviceRef, language}, body)});

  if (!isKnown(await accessOf(scope, caller, contact))) {
    const verified = contact.birthDate !== null && body.birthDate === contact.birthDate;
    if (asksBirthDate(contact) && !verified) {
      throw new Refusal(linkProblems[triesLeft(contact) > 0 ? 'birth_date_needed' : 'link_locked']);
    }
    await refuseBlocked(scope, deviceRef);
    if (contact.kind === 'ticket') await makeRoomForTicket(scope, deviceRef, contact.id, body.insteadOfId);
    await linkDevice(scope, contact, deviceRef, verified);
  }
  return viewOf(scope, caller, contact);
}

async function checkBirthDate(scope: Scope, {caller, body}: Claiming): Promise<Refusal | undefined> {
  const contact = await contactOfToken(scope, body.token);
  if (!body.birthDate || !contact?.birthDate || isKnown(await accessOf(scope, caller, contact))) return undefined;
  return tryBirthDate(scope, contact, body.birthDate);
}

export const claimEndpoints = implement(linkRoutes, {
  preview: {unscoped: ({read, caller, body}) => read(scope => preview(scope, caller, body.token))},
  claim: {
    async unscoped(request) {
      const practiceId = await request.read(async scope => scope.practice.id);
      // A transaction of its own, so that a wrong try stays counted.
      const refusal =
        request.body.birthDate &&
        (await request.services.store.write(practiceId, scope => checkBirthDate(scope, request)));
      if (refusal) throw refusal;
      return request.write(practiceId, scope => claim(scope, request));
    },
  },
});
