// A caller has no device, so the leave-now alert comes by SMS or mail, or else the desk rings.
import {isActive} from '#common/domain/queue/states';
import type {Scope} from '#server/db/scope';
import type {TicketRow} from './rows';

const isAbsentCaller = (scope: Scope, ticket: TicketRow): boolean =>
  isActive(ticket) && ticket.presence !== 'here' && !ticket.deviceRef && scope.open(ticket, 'details').phone !== null;

/** Nobody has told them to come, so they are not on their way. */
export const awaitsRing = (scope: Scope, ticket: TicketRow): boolean =>
  !ticket.rung && ticket.presence === 'home' && isAbsentCaller(scope, ticket);

/** They were told to come, and the alert has since been withdrawn. */
export const awaitsRingAboutDelay = (scope: Scope, ticket: TicketRow): boolean =>
  ticket.state === 'waiting' && ticket.rung && ticket.alertedAt === null && isAbsentCaller(scope, ticket);

/** Their journey counts from the ring. After a ring about a delay, they wait at home for another. */
export function afterRing(scope: Scope, ticket: TicketRow): Partial<TicketRow> {
  if (awaitsRingAboutDelay(scope, ticket)) return {rung: false};
  return ticket.rung ? {} : {rung: true, alertedAt: scope.now};
}
