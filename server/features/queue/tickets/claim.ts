import {ticketProblems} from '#common/contract/tickets';
import {isActive} from '#common/domain/queue/states';
import {isSameSecret} from '#server/adapters/crypto/isSameSecret';
import {found, notFound, Refusal} from '#server/core/refusal';
import {refuseBlocked} from '#server/features/identity';
import {changeAsPatient} from './changes';
import type {DayEdit} from './dayEdit';
import {refuseSecondTicket} from './guards';
import type {Device} from './join';

/** The token is the ticket's number and its secret. */
export async function claim(
  edit: DayEdit,
  device: Device,
  {token, insteadOfId}: {token: string; insteadOfId?: string},
): Promise<string> {
  const ticket = found(edit.tickets.find(({number}) => token.startsWith(`${number}-`)));
  const {claimSecret} = edit.scope.open(ticket, 'details');
  if (!claimSecret || !isSameSecret(token, `${ticket.number}-${claimSecret}`)) throw notFound();
  if (ticket.deviceRef === device.deviceRef) return ticket.id;
  if (ticket.deviceRef || !isActive(ticket)) throw new Refusal(ticketProblems.claim_used);
  await refuseBlocked(edit.scope, device.deviceRef);
  if (insteadOfId) {
    const own = found(edit.tickets.find(({id, deviceRef}) => id === insteadOfId && deviceRef === device.deviceRef));
    if (isActive(own)) changeAsPatient(edit, own, {state: 'left'});
  }
  refuseSecondTicket(edit, device.deviceRef);
  edit.change(ticket.id, device);
  edit.emit({type: 'ticket_created', ticketId: ticket.id, queueId: ticket.queueId});
  return ticket.id;
}
