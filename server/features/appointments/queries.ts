import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {StaffBooking} from '../../../src/common/contract/bookings';
import {instantOf, iso, MINUTE, type Day, type Instant} from '../../../src/common/domain/time';
import type {Tables} from '../../adapters/database/tables';
import type {Patient, Staff} from '../../core/caller';
import {found} from '../../core/refusal';
import type {Scope} from '../../core/scope';
import type {BookingRow, SlotRow} from './tables';

export type Booker = Patient | Staff;

export const spanOfDays = ({practice}: Scope, from: Day, until: Day): {from: Instant; before: Instant} => ({
  from: instantOf(from, '00:00', practice.timeZone),
  before: instantOf(until, '24:00', practice.timeZone),
});

/** `endOf` as a condition on slots. */
export const endsAfter =
  (now: Instant) =>
  (eb: ExpressionBuilder<Tables, 'slots'>): Expression<SqlBool> =>
    eb(eb('start', '+', eb('minutes', '*', MINUTE)), '>', now);

export const findSlot = async (scope: Scope, id: string): Promise<SlotRow> => found(await scope.findRow('slots', id));

/** Undefined once the booking is erased. One that staff cancelled is still here for a while: look at `state`. */
export const findBooking = (scope: Scope, id: string): Promise<BookingRow | undefined> => scope.findRow('bookings', id);

export const bookingInSlot = (scope: Scope, slotId: string): Promise<BookingRow | undefined> =>
  scope.from('bookings').selectAll().where('slotId', '=', slotId).where('state', '!=', 'cancelled').executeTakeFirst();

/** Another device's booking does not exist for a patient. */
export const reachable = (caller: Booker, booking: BookingRow | undefined): BookingRow =>
  found(caller.kind === 'staff' || booking?.deviceRef === caller.deviceRef ? booking : undefined);

export const bookingsOfDevice = async (scope: Scope, deviceRef: string): Promise<BookingRow[]> =>
  (await scope.rowsOfDevice('bookings', deviceRef)).sort((a, b) => a.start - b.start);

/** Without cancelled ones, earliest first. With no days given, all that are kept. */
export function standingBookings(scope: Scope, from?: Day, until = from): Promise<BookingRow[]> {
  const all = scope.from('bookings').selectAll().where('state', '!=', 'cancelled').orderBy('start').orderBy('id');
  if (!from || !until) return all.execute();
  const span = spanOfDays(scope, from, until);
  return all.where('start', '>=', span.from).where('start', '<', span.before).execute();
}

/** A day's bookings that have not been checked in, earliest first, late ones included. */
export const bookingsDue = (scope: Scope, day: Day): Promise<BookingRow[]> =>
  scope.remember(`bookingsDue ${day}`, async fresh =>
    (await standingBookings(fresh, day)).filter(({state}) => state === 'booked'),
  );

export const bookingView = (scope: Scope, row: BookingRow, viewer: Booker['kind'] = 'staff'): StaffBooking => ({
  id: row.id,
  slotId: row.slotId,
  queueId: row.queueId,
  start: iso(row.start),
  minutes: row.minutes,
  state: row.state,
  name: scope.open(row, 'name'),
  reason: scope.open(row, 'reason'),
  birthDate: scope.open(row, 'birthDate'),
  phone: scope.open(row, 'phone'),
  hasDevice: row.deviceRef !== null,
  wantsEarlier: row.wantsEarlier,
  ticketId: viewer === 'staff' || row.ticketOnDevice ? row.ticketId : null,
  sequence: row.sequence,
  expiresAt: iso(row.expiresAt),
});

export async function updateBooking(scope: Scope, row: BookingRow, changes: Partial<BookingRow>): Promise<BookingRow> {
  await scope.updateRow('bookings', row.id, changes);
  return {...row, ...changes};
}
