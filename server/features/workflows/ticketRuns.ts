import type {Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {withdrawMessage} from '#server/features/chat';

declare module '#server/db/tables' {
  interface Tables {
    /** What a rule sent for a ticket, or for one call of it: it is sent once, and can be taken back. */
    ticketRuns: {
      id: string;
      practiceId: string;
      ticketId: string;
      calledAt: Instant | null;
      cardId: string | null;
      messageId: string | null;
      expiresAt: Instant;
    };
  }
}

export interface Sent {
  cardId?: string;
  messageId?: string;
}

export interface Occasion {
  ticketId: string;
  /** Null for the joining. */
  calledAt: Instant | null;
  expiresAt: Instant;
}

/** A call that is undone and made again can have two events waiting in the outbox. */
export async function sendOnce(
  scope: Scope,
  workflowId: string,
  occasion: Occasion,
  send: () => Promise<Sent>,
): Promise<void> {
  const id = [workflowId, occasion.ticketId, occasion.calledAt].join('/');
  if (await scope.findRow('ticketRuns', id)) return;
  await scope.insertRow('ticketRuns', {id, ...occasion, ...(await send())});
}

/** For one call, or without `calledAt` all that the ticket's rules sent. */
export async function withdrawSent(
  scope: Scope,
  {ticketId, calledAt}: {ticketId: string; calledAt?: Instant},
): Promise<void> {
  const ofTicket = scope.delete('ticketRuns').where('ticketId', '=', ticketId);
  const runs = calledAt === undefined ? ofTicket : ofTicket.where('calledAt', '=', calledAt);
  for (const {cardId, messageId} of await runs.returning(['cardId', 'messageId']).execute()) {
    if (cardId) await scope.delete('cards').where('id', '=', cardId).execute();
    if (messageId) await withdrawMessage(scope, messageId);
  }
}
