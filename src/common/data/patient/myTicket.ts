import type * as z from 'zod/mini';
import {create} from 'zustand';
import type {Reply} from '#common/client/call';
import type {Answer} from '#common/contract/route';
import {ticketRoutes, type PatientChanges, type Ticket} from '#common/contract/tickets';
import {isActive} from '#common/domain/queue/states';
import {usePractice} from '../practice';
import {useAction, type Outcome} from '../useAction';
import {showReply, useView} from '../useView';

export type CurrentTicket = NonNullable<Answer<typeof ticketRoutes.current>['ticket']>;

/** This device's active tickets in all of its practices, by practice code. `TicketWatch` keeps them current. */
export const useHeldTickets = create<Record<string, CurrentTicket | null | undefined>>(() => ({}));

/** This device's active ticket in the practice; null when it has none, undefined until that is known. */
export function useCurrentTicket(): CurrentTicket | null | undefined {
  const {code} = usePractice();
  return useView('patient', ticketRoutes.current, {params: {code}}).data?.ticket;
}

/** Its further ones, as when a parent has checked in with two children. */
export function useOtherTickets(): CurrentTicket[] {
  const {code} = usePractice();
  return useView('patient', ticketRoutes.current, {params: {code}}).data?.others ?? [];
}

/** Shows a write's answer at once, on My wait and, if it is the device's only ticket, on Practice home. */
export function showTicket(code: string, reply: Reply<Ticket>, isOnly = true): void {
  const {answer: ticket, rev} = reply;
  showReply('patient', ticketRoutes.get, {params: {id: ticket.id}}, reply);
  const answer = {ticket: isActive(ticket) ? ticket : null};
  if (isOnly) showReply('patient', ticketRoutes.current, {params: {code}}, {answer, rev});
}

export interface TicketChange {
  run: (changes: z.input<typeof PatientChanges>) => Promise<Outcome<Ticket>>;
  busy: boolean;
}

export function useTicketChange(id: string): TicketChange {
  const {code} = usePractice();
  const isOnly = useOtherTickets().length === 0;
  const {run, busy} = useAction('patient', ticketRoutes.change);
  return {
    busy,
    async run(body) {
      const outcome = await run({params: {id}, body});
      if (outcome.ok) showTicket(code, outcome, isOnly);
      return outcome;
    },
  };
}
