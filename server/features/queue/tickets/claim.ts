import {linkProblems} from '#common/contract/links';
import {ticketProblems} from '#common/contract/tickets';
import {isActive} from '#common/domain/queue/states';
import {isSameSecret} from '#server/adapters/crypto/isSameSecret';
import {found, notFound, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {refuseBlocked} from '#server/features/identity';
import {accessTo, contactOf, linkedRecords, unlinkDevices} from '#server/features/notify';
import type {TicketRow} from '../today/rows';
import {findTicket, loadToday} from '../today/today';
import {changeAsPatient} from './changes';
import {editDay} from './dayEdit';
import type {Device} from './join';

export async function reachableTicket(scope: Scope, deviceRef: string, id: string): Promise<TicketRow> {
  const ticket = await findTicket(scope, id);
  found(await accessTo(scope, deviceRef, ticket));
  return ticket;
}

const MOST_PRESSING_FIRST = ['called', 'waiting', 'in_room'];

/** Its own and those that it has by a link. A family's check-ins give it several; the latest call comes first. */
export async function activeTicketsOn(scope: Scope, deviceRef: string): Promise<TicketRow[]> {
  const {tickets} = await loadToday(scope);
  const linked = await linkedRecords(scope, deviceRef);
  return tickets
    .filter(ticket => (ticket.deviceRef === deviceRef || linked.has(ticket.id)) && isActive(ticket))
    .sort(
      (a, b) =>
        MOST_PRESSING_FIRST.indexOf(a.state) - MOST_PRESSING_FIRST.indexOf(b.state) ||
        Number(b.callRev) - Number(a.callRev) ||
        a.joinedRev - b.joinedRev,
    );
}

/** Its own ticket leaves the queue. One that it has by a link may be somebody else's, and only goes from the device. */
async function giveUp(scope: Scope, deviceRef: string, id: string): Promise<void> {
  const ticket = await reachableTicket(scope, deviceRef, id);
  if (ticket.deviceRef !== deviceRef) {
    await unlinkDevices(scope, found(await contactOf(scope, id)).id, device => device.deviceRef === deviceRef);
  } else if (isActive(ticket)) {
    await editDay(scope, 'patient', edit => changeAsPatient(edit, edit.ticket(id), {state: 'left'}));
  }
}

/** Beside its check-ins, a device follows one active ticket in a practice. */
export async function makeRoomForTicket(
  scope: Scope,
  deviceRef: string,
  id: string,
  insteadOfId?: string,
): Promise<void> {
  const ticket = await findTicket(scope, id);
  if (!isActive(ticket) || ticket.bookedFor !== null) return;
  if (insteadOfId) await giveUp(scope, deviceRef, insteadOfId);
  const held = (await activeTicketsOn(scope, deviceRef)).find(other => other.id !== id && other.bookedFor === null);
  if (held) throw new Refusal(ticketProblems.active_ticket, {details: {ticketId: held.id}});
}

/** A slip is handed over in person and works once, so the ticket becomes the device's own. Its token is number and secret. */
export async function claimSlip(
  scope: Scope,
  device: Device,
  {token, insteadOfId}: {token: string; insteadOfId?: string},
): Promise<string> {
  const ticket = found((await loadToday(scope)).tickets.find(({number}) => token.startsWith(`${number}-`)));
  const {claimSecret} = scope.open(ticket, 'details');
  if (!claimSecret || !isSameSecret(token, `${ticket.number}-${claimSecret}`)) throw notFound();
  if (ticket.deviceRef === device.deviceRef) return ticket.id;
  if (ticket.deviceRef || !isActive(ticket)) throw new Refusal(linkProblems.claim_used);
  await refuseBlocked(scope, device.deviceRef);
  await makeRoomForTicket(scope, device.deviceRef, ticket.id, insteadOfId);
  await editDay(scope, 'patient', edit => {
    edit.change(ticket.id, device);
    edit.emit({type: 'ticket_created', ticketId: ticket.id, queueId: ticket.queueId});
  });
  return ticket.id;
}
