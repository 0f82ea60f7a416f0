import type * as z from 'zod/mini';
import {commonProblems} from '#common/contract/problems';
import {PatientChanges, ticketProblems, type TicketChanges} from '#common/contract/tickets';
import {isActive, isWaiting, mayMove, type TicketState} from '#common/domain/queue/states';
import type {Instant} from '#common/domain/time';
import {refuseFutureBirth} from '#server/core/birthDate';
import {refuseImpossiblePhone} from '#server/core/phone';
import {Refusal} from '#server/core/refusal';
import {afterRing} from '../today/callers';
import {findRoom} from '../today/rooms';
import {endedFor, type TicketRow} from '../today/rows';
import {callInto, callTicket} from './calls';
import {difference, type DayEdit} from './dayEdit';
import {requireMove} from './guards';
import {refuseOthersRoom, vacateRoom} from './occupancy';
import {endVisit, reorder, setUrgent} from './places';

type Changes = z.output<typeof TicketChanges>;

function presenceFields(ticket: TicketRow, {arrived, presence}: Changes, now: Instant): Partial<TicketRow> {
  const hasLeftAgain = arrived === false && ticket.presence === 'here';
  const wanted = presence ?? (arrived ? 'here' : hasLeftAgain ? 'home' : ticket.presence);
  if (wanted === ticket.presence) return {};
  const moved = {presence: wanted, expectedAt: null, delayedTo: null};
  if (wanted === 'here') return {...moved, arrivedAt: now};
  return {...moved, arrivedAt: null, setOffAt: wanted === 'on_way' ? now : null};
}

/** What patient and staff may both say. */
function journeyFields(ticket: TicketRow, changes: Changes, now: Instant): Partial<TicketRow> {
  const {travelMinutes, wantsFetching} = changes;
  const fields = difference(ticket, {...presenceFields(ticket, changes, now), travelMinutes, wantsFetching});
  requireMove(isActive(ticket) || Object.keys(fields).length === 0);
  return fields;
}

export function changeAsPatient(edit: DayEdit, ticket: TicketRow, changes: Changes): void {
  const {state, callSeen, persons} = changes;
  if ((state && state !== 'left') || Object.keys(changes).some(name => !(name in PatientChanges.shape))) {
    throw new Refusal(commonProblems.forbidden);
  }
  const {now} = edit.scope;
  requireMove(isWaiting(ticket) || (persons ?? ticket.persons) === ticket.persons);
  edit.note(ticket.id, {
    ...journeyFields(ticket, changes, now),
    persons,
    ...(callSeen && {seenCallRev: ticket.callRev}),
  });
  if (!state || state === ticket.state) return;
  requireMove(mayMove('patient', ticket.state, state));
  edit.change(ticket.id, endedFor('by_patient', now));
}

/** Those on one phone travel together, so "I am here" on one ticket is true of all that wait. */
export function takeCompanionsAlong(edit: DayEdit, {id, deviceRef}: TicketRow, changes: Changes): void {
  const {arrived, presence, travelMinutes} = changes;
  for (const other of edit.tickets.filter(ticket => ticket.deviceRef === deviceRef && ticket.id !== id)) {
    if (isWaiting(other)) edit.note(other.id, journeyFields(other, {arrived, presence, travelMinutes}, edit.scope.now));
  }
}

async function goIn(edit: DayEdit, ticket: TicketRow, {roomId = ticket.roomId, endsVisitOf}: Changes): Promise<void> {
  await vacateRoom(edit, roomId, endsVisitOf);
  edit.change(ticket.id, {state: 'in_room', roomId, presence: 'here', arrivedAt: ticket.arrivedAt ?? edit.scope.now});
}

async function changeState(edit: DayEdit, ticket: TicketRow, state: TicketState, changes: Changes): Promise<void> {
  requireMove(mayMove('staff', ticket.state, state));
  if (state === 'called') await callTicket(edit, ticket.id, changes.roomId ?? null);
  else if (state === 'in_room') await goIn(edit, ticket, changes);
  else if (state === 'done') await endVisit(edit, ticket.id);
  else edit.change(ticket.id, {state, doneAt: edit.scope.now});
}

async function changeRoom(edit: DayEdit, ticket: TicketRow, changes: Changes): Promise<void> {
  requireMove(ticket.state === 'called' || ticket.state === 'in_room');
  if (ticket.state === 'called') await callInto(edit, ticket.id, changes.roomId ?? null);
  else await goIn(edit, ticket, changes);
}

function changeDetails(edit: DayEdit, ticket: TicketRow, changes: Changes): void {
  const {scope} = edit;
  const {patientName, phone, birthDate, note, infectious, needsFetching} = changes;
  refuseFutureBirth(scope, birthDate);
  if (patientName && patientName !== scope.open(ticket, 'patientName')) {
    edit.change(ticket.id, {patientName: scope.seal(ticket.id, 'patientName', patientName)});
  }
  const details = scope.open(ticket, 'details');
  const changed = difference(details, {phone, birthDate, note, infectious, needsFetching});
  refuseImpossiblePhone(scope, changed.phone);
  if (Object.keys(changed).length > 0) {
    edit.change(ticket.id, {details: scope.seal(ticket.id, 'details', {...details, ...changed})});
  }
}

export async function changeAsStaff(edit: DayEdit, id: string, changes: Changes): Promise<void> {
  const {state, roomId, beforeId, urgent, ifState, persons, rung} = changes;
  const ticket = edit.ticket(id);
  if (roomId) await findRoom(edit.scope, roomId);
  if (ifState && ifState !== ticket.state) throw new Refusal(ticketProblems.ticket_changed);
  await refuseOthersRoom(edit, changes);

  edit.change(id, {
    ...journeyFields(ticket, changes, edit.scope.now),
    persons,
    ...(rung && afterRing(edit.scope, ticket)),
  });
  changeDetails(edit, ticket, changes);
  if (urgent !== undefined) setUrgent(edit, id, urgent);
  if (beforeId !== undefined) reorder(edit, id, beforeId);
  if (state && state !== ticket.state) await changeState(edit, ticket, state, changes);
  else if (roomId !== undefined && roomId !== ticket.roomId) await changeRoom(edit, ticket, changes);
}
