import {randomUUID} from 'node:crypto';
import type {Instant} from '#common/domain/time';
import {cached} from '#server/db/cached';
import type {NewRow} from '#server/db/practiceQueries';
import type {Scope} from '#server/db/scope';
import type {TicketRow} from '../today/rows';

declare module '#server/db/tables' {
  interface Tables {
    retiredNumbers: {id: string; practiceId: string; number: string; expiresAt: Instant};
  }
}

export const retiredNumbersOf = (tickets: readonly TicketRow[]): NewRow<'retiredNumbers'>[] =>
  tickets.map(({number, dayEndsAt}) => ({id: randomUUID(), number, expiresAt: dayEndsAt}));

/** For tickets that are deleted: their slips may still be in somebody's hand, so no one else gets the number today. */
export async function retireNumbers(scope: Scope, tickets: readonly TicketRow[]): Promise<void> {
  for (const row of retiredNumbersOf(tickets)) await scope.insertRow('retiredNumbers', row);
}

const retiredToday = cached(scope => scope.from('retiredNumbers').select(['number', 'expiresAt']).execute());

export async function nextNumber(scope: Scope, letter: string, today: readonly TicketRow[]): Promise<string> {
  const retired = await retiredToday(scope);
  const taken = [...today, ...retired]
    .filter(({number}) => number.startsWith(letter))
    .map(({number}) => Number(number.slice(1)));
  return letter + String(Math.max(0, ...taken) + 1).padStart(2, '0');
}
