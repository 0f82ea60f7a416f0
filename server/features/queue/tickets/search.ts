import {setImmediate as letOthersRun} from 'node:timers/promises';
import type {StaffBooking} from '#common/contract/bookings';
import {MOST_FOUND, searchRoutes} from '#common/contract/search';
import type {BoardTicket} from '#common/contract/tickets';
import {searchForPatient} from '#common/domain/input/search';
import {isActive} from '#common/domain/queue/states';
import {implement} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {searchBookings, type SearchCursor} from '#server/features/booking';
import {forecastLongQueues, loadTodayAtDesk} from '../today/today';
import {boardTicket} from './views';

async function searchTickets(scope: Scope, typed: string): Promise<BoardTicket[]> {
  await forecastLongQueues(scope);
  const today = await loadTodayAtDesk(scope);
  const isSought = searchForPatient(typed);
  const found = await scope.mapInTurns(today.tickets, row => {
    const ticket = boardTicket(today, scope, row);
    return isSought({name: ticket.patientName, ...ticket}) ? [ticket] : [];
  });
  return found.flat().sort((a, b) => Number(isActive(b)) - Number(isActive(a)));
}

export const searchEndpoints = implement(searchRoutes, {
  find: {
    async unscoped({read, body: {text}}) {
      const tickets = await read(scope => searchTickets(scope, text));
      const bookings: StaffBooking[] = [];
      let cursor: SearchCursor | undefined;
      // In steps, so that a year of bookings keeps no other request waiting.
      do {
        await letOthersRun();
        const {found, next} = await read(scope => searchBookings(scope, text, cursor));
        bookings.push(...found);
        cursor = next;
      } while (cursor && bookings.length <= MOST_FOUND);
      return {
        tickets: tickets.slice(0, MOST_FOUND),
        bookings: bookings.slice(0, MOST_FOUND),
        more: Math.max(tickets.length, bookings.length) > MOST_FOUND,
      };
    },
  },
});
