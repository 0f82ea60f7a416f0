import {linkProblems} from '#common/contract/links';
import {ticketProblems} from '#common/contract/tickets';
import {isActive} from '#common/domain/queue/states';
import {isSameSecret} from '#server/adapters/crypto/isSameSecret';
import {found, notFound, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {refuseBlocked} from '#server/features/identity';
import {accessTo, contactOf, linkedRecords, unlinkDevices} from '#server/features/notify';
import type {TicketRow} from '../today/rows';
import {activeTicketOf, findTicket, loadToday} from '../today/today';
import {changeAsPatient} from './changes';
import {editDay} from './dayEdit';
import type {Device} from './join';

export async function reachableTicket(scope: Scope, deviceRef: string, id: string): Promise<TicketRow> {
  const ticket = await findTicket(scope, id);
  found(await accessTo(scope, deviceRef, ticket));
  return ticket;
}

/** Its own, or else one that it has by a link. */
export async function activeTicketOn(scope: Scope, deviceRef: string): Promise<TicketRow | undefined> {
  const {tickets} = await loadToday(scope);
  const own = activeTicketOf(tickets, deviceRef);
  if (own) return own;
  const linked = await linkedRecords(scope, deviceRef);
  return linked.size > 0 ? tickets.find(ticket => linked.has(ticket.id) && isActive(ticket)) : undefined;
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

/** A device follows one active ticket in a practice. */
export async function makeRoomForTicket(
  scope: Scope,
  deviceRef: string,
  id: string,
  insteadOfId?: string,
): Promise<void> {
  if (!isActive(await findTicket(scope, id))) return;
  if (insteadOfId) await giveUp(scope, deviceRef, insteadOfId);
  const held = await activeTicketOn(scope, deviceRef);
  if (held && held.id !== id) throw new Refusal(ticketProblems.active_ticket, {details: {ticketId: held.id}});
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
