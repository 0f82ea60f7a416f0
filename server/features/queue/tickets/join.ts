import {randomBytes, randomUUID} from 'node:crypto';
import type * as z from 'zod/mini';
import {commonProblems} from '#common/contract/problems';
import {ticketProblems, type NewTicket} from '#common/contract/tickets';
import type {Presence} from '#common/domain/forecast';
import type {Language} from '#common/domain/languages';
import {lastPosition} from '#common/domain/queue/order';
import type {Instant} from '#common/domain/time';
import {refuseFutureBirth} from '#server/core/birthDate';
import {refuseImpossiblePhone} from '#server/core/phone';
import {Refusal} from '#server/core/refusal';
import {refuseBlocked} from '#server/features/identity';
import type {NewContact} from '#server/features/notify';
import {findQueue} from '../today/queues';
import {ticketExpiry, type Details, type TicketRow} from '../today/rows';
import {loadQueueToday} from '../today/today';
import type {DayEdit} from './dayEdit';
import {refuseOverflow, refuseSecondTicket} from './guards';
import {nextNumber} from './numbers';
import {WAITING} from './places';

export type Joining = z.output<typeof NewTicket>;

export interface Device {
  deviceRef: string;
  language: Language;
}

interface Newcomer extends Omit<Joining, 'evenIfClosed' | 'language'> {
  id?: string;
  presence: Presence;
  deviceRef?: string | null;
  language?: Language | null;
  bookedFor?: Instant;
  contact?: NewContact;
}

export async function addTicket(edit: DayEdit, newcomer: Newcomer): Promise<string> {
  const {scope} = edit;
  const {now, rev} = scope;
  if (newcomer.contact) refuseImpossiblePhone(scope, newcomer.phone);
  const {queueId, presence, deviceRef = null, bookedFor = null, phone = null, birthDate = null, note = null} = newcomer;
  const id = newcomer.id ?? randomUUID();
  const claimSecret = deviceRef ? null : randomBytes(12).toString('base64url');
  const details: Details = {
    phone,
    birthDate,
    note,
    reason: newcomer.reason ?? null,
    infectious: false,
    needsFetching: false,
    claimSecret,
  };
  const ticket: TicketRow = {
    id,
    ...WAITING,
    practiceId: scope.practice.id,
    queueId,
    day: edit.day,
    dayEndsAt: edit.dayEndsAt,
    number: await nextNumber(scope, (await findQueue(scope, queueId)).letter, edit.tickets),
    deviceRef,
    language: newcomer.language ?? null,
    patientName: scope.seal(id, 'patientName', newcomer.patientName),
    details: scope.seal(id, 'details', details),
    persons: newcomer.persons ?? 1,
    position: lastPosition(edit.inQueue(queueId)),
    formerPosition: null,
    urgent: false,
    bookedFor,
    dueAt: bookedFor,
    presence,
    travelMinutes: newcomer.travelMinutes ?? null,
    alertedAt: null,
    setOffAt: presence === 'on_way' ? now : null,
    arrivedAt: presence === 'here' ? now : null,
    movedAt: null,
    expectedAt: null,
    delayedTo: null,
    rung: false,
    wantsFetching: newcomer.wantsFetching ?? false,
    promisedFrom: null,
    promisedUntil: null,
    earlierVisits: null,
    returnStops: null,
    backFromQueueId: null,
    backForRoomId: null,
    seenCallRev: null,
    joinedRev: rev,
    changedRev: rev,
    staffActedAt: edit.by === 'staff' ? now : null,
    createdAt: now,
    expiresAt: ticketExpiry(now),
  };
  edit.add(ticket, newcomer.contact);
  if (edit.by === 'staff') refuseOverflow(edit, queueId);
  // Workflows need a device to send to, so a walk-in's event waits until a phone claims the ticket.
  if (deviceRef) edit.emit({type: 'ticket_created', ticketId: id, queueId});
  return id;
}

async function refuseClosed({scope, by}: DayEdit, queueId: string): Promise<void> {
  const {closedReason} = (await loadQueueToday(scope, queueId)).opening;
  // These two come of those who are waiting, and keep out only other patients.
  if (by === 'staff' && (closedReason === 'full' || closedReason === 'after_closing')) return;
  if (closedReason === 'full') throw new Refusal(ticketProblems.queue_full);
  if (closedReason) throw new Refusal(ticketProblems.queue_closed, {details: {reason: closedReason}});
}

export async function join(edit: DayEdit, device: Device, body: Joining): Promise<string> {
  if (body.evenIfClosed || body.birthDate || body.note) throw new Refusal(commonProblems.forbidden);
  await refuseBlocked(edit.scope, device.deviceRef);
  refuseSecondTicket(edit, device.deviceRef);
  const {access} = (await loadQueueToday(edit.scope, body.queueId)).queue;
  if (access !== 'walk_in') throw new Refusal(ticketProblems.queue_closed, {details: {reason: access}});
  await refuseClosed(edit, body.queueId);
  // The list may have changed a moment ago, which must cost nobody their place.
  const reason = edit.scope.practice.visitReasons.find(listed => listed === body.reason);
  return addTicket(edit, {
    ...body,
    ...device,
    reason,
    contact: {...body, ...device},
    presence: body.presence ?? 'home',
  });
}

export async function addWalkIn(edit: DayEdit, body: Joining, deskLanguage: Language): Promise<string> {
  refuseFutureBirth(edit.scope, body.birthDate);
  if (!body.evenIfClosed) await refuseClosed(edit, body.queueId);
  const contact = {...body, language: body.language ?? deskLanguage};
  return addTicket(edit, {...body, contact, presence: body.presence ?? (body.travelMinutes ? 'home' : 'here')});
}
