import {isActive} from '#common/domain/queue/states';
import {lastPosition} from '#common/domain/queue/order';
import {DAY} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import {findQueue} from '../today/queues';
import {storedTickets} from '../today/rows';
import {editDay} from './dayEdit';
import {nextNumber, retireNumbers} from './numbers';

/** Tickets that are swept this late may be today's under a wrong clock, and their slips in somebody's hand. */
export async function retireLongExpired(scope: Scope, ids: readonly string[]): Promise<void> {
  const expired = await scope.expiredAmong('tickets', ids).selectAll().execute();
  await retireNumbers(
    scope,
    expired.filter(({expiresAt}) => expiresAt < scope.now - DAY),
  );
}

/** Whoever joined under a clock that was ahead comes onto today's board, behind those who had joined before. */
export async function bringToToday(scope: Scope): Promise<void> {
  const stored = [...(await storedTickets(scope))].sort((a, b) => a.joinedRev - b.joinedRev);
  await editDay(scope, 'clock', async edit => {
    // They were counted as finished.
    await scope.delete('queueDays').where('day', '>=', edit.day).execute();
    for (const ticket of stored.filter(({day}) => day > edit.day)) {
      const {letter} = await findQueue(scope, ticket.queueId);
      edit.change(ticket.id, {
        day: edit.day,
        dayEndsAt: edit.dayEndsAt,
        number: await nextNumber(scope, letter, edit.tickets),
        position: isActive(ticket) ? lastPosition(edit.inQueue(ticket.queueId)) : ticket.position,
      });
    }
  });
}
