import {forgetAnswersAbout} from '#server/db/idempotency';
import type {Scope} from '#server/db/scope';

declare module '#server/core/events' {
  interface Events {
    /** Before its time: undone, erased, or deleted with its queue. */
    ticket_deleted: {ticketId: string};
  }
}

/** For tickets that are deleted before their time. An undo step or a stored answer may hold their name or note. */
export async function forgetTickets(scope: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  const gone = new Set(ids);
  for (const {id, step} of await scope.from('undoSteps').select(['id', 'step']).execute()) {
    if (step.tickets.some(ticket => gone.has(ticket.id)))
      await scope.delete('undoSteps').where('id', '=', id).execute();
  }
  await forgetAnswersAbout(scope, ids);
  for (const ticketId of ids) await scope.emit({type: 'ticket_deleted', ticketId});
}
