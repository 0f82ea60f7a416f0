import type {StaffBooking} from '#common/contract/bookings';
import {searchForPatient} from '#common/domain/input/search';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {BOOKINGS_AT_ONCE, bookingsAfter, bookingViews} from './queries';
import {withStates} from './ticketLink';

export type SearchCursor = Pick<Row<'bookings'>, 'start' | 'id'>;

/** One step of a search through the standing bookings, in the order of time. Without `next`, it was the last. */
export async function searchBookings(
  scope: Scope,
  typed: string,
  after: SearchCursor = {start: 0, id: ''},
): Promise<{found: StaffBooking[]; next?: SearchCursor}> {
  const rows = await bookingsAfter(scope, after);
  const isSought = searchForPatient(typed);
  const hasDigits = /\p{N}/u.test(typed);
  const matching = rows.filter(row =>
    isSought({
      name: scope.open(row, 'name'),
      phone: hasDigits ? scope.open(row, 'phone') : null,
      birthDate: hasDigits ? scope.open(row, 'birthDate') : null,
    }),
  );
  const {items} = await bookingViews(scope, await withStates(scope, matching));
  return {found: items, next: rows[BOOKINGS_AT_ONCE - 1]};
}
