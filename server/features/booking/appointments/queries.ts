import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {StaffBooking} from '#common/contract/bookings';
import type {Planned} from '#common/domain/forecast/types';
import {instantOf, iso, isoOrNull, MINUTE, type Day, type Instant} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {found} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Row, Tables} from '#server/db/tables';
import type {BookingRow, SlotRow} from './tables';
import {withStates} from './ticketLink';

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
export const findBooking = async (scope: Scope, id: string): Promise<BookingRow | undefined> =>
  (await withStates(scope, await scope.from('bookings').selectAll().where('id', '=', id).execute()))[0];

/** Another device's booking does not exist for a patient. */
export const reachable = (caller: Booker, booking: BookingRow | undefined): BookingRow =>
  found(caller.kind === 'staff' || booking?.deviceRef === caller.deviceRef ? booking : undefined);

export const reachableBooking = async (scope: Scope, caller: Booker, id: string): Promise<BookingRow> =>
  reachable(caller, await findBooking(scope, id));

const byStart = (a: BookingRow, b: BookingRow): number => a.start - b.start;

export const bookingsOfDevice = async (scope: Scope, deviceRef: string): Promise<BookingRow[]> =>
  (await withStates(scope, await scope.rowsWhere('bookings', 'deviceRef', deviceRef))).sort(byStart);

export async function untoldBookings(scope: Scope): Promise<BookingRow[]> {
  const rows = await scope.from('bookings').selectAll().where('state', '=', 'cancelled').execute();
  return (await withStates(scope, rows)).sort(byStart);
}

function activeRows(scope: Scope, from?: Day, until = from): Promise<Row<'bookings'>[]> {
  const all = scope.from('bookings').selectAll().where('state', '!=', 'cancelled').orderBy('start').orderBy('id');
  if (!from || !until) return all.execute();
  const span = spanOfDays(scope, from, until);
  return all.where('start', '>=', span.from).where('start', '<', span.before).execute();
}

/** Without cancelled ones, earliest first. With no days given, all that are kept. */
export const activeBookings = async (scope: Scope, from?: Day, until = from): Promise<BookingRow[]> =>
  withStates(scope, await activeRows(scope, from, until));

export const bookingsOfDay = cached((scope, day: Day) => activeRows(scope, day));

/** A day's bookings that are not checked in, earliest first, late ones included. */
export const bookingsDue = async (scope: Scope, day: Day): Promise<(BookingRow & Planned)[]> =>
  (await withStates(scope, await bookingsOfDay(scope, day)))
    .filter(({state}) => state === 'booked')
    .map(row => (row.keepsLength ? {...row, plannedMinutes: row.minutes} : row));

export const bookingView = (scope: Scope, row: BookingRow, viewer: Booker['kind'] = 'staff'): StaffBooking => ({
  id: row.id,
  slotId: row.slotId,
  queueId: row.queueId,
  start: iso(row.start),
  minutes: row.minutes,
  kindId: row.kindId,
  kind: row.kind,
  keepsLength: row.keepsLength,
  squeezed: row.squeezed,
  state: row.state,
  name: scope.open(row, 'name'),
  reason: scope.open(row, 'reason'),
  birthDate: scope.open(row, 'birthDate'),
  phone: scope.open(row, 'phone'),
  hasDevice: row.deviceRef !== null,
  wantsEarlier: row.wantsEarlier,
  ticketId: row.state === 'checked_in' && (viewer === 'staff' || row.ticketOnDevice) ? row.ticketId : null,
  travelMinutes: row.travelMinutes,
  excusedUntil: isoOrNull(row.excusedUntil),
  visited: row.ticketState === 'done',
  sequence: row.sequence,
  expiresAt: iso(row.expiresAt),
});

export const staffBooking = async (scope: Scope, id: string): Promise<StaffBooking> =>
  bookingView(scope, found(await findBooking(scope, id)));

export const bookingViews = (scope: Scope, rows: BookingRow[]): {items: StaffBooking[]} => ({
  items: rows.map(row => bookingView(scope, row)),
});

export async function updateBooking(
  scope: Scope,
  row: BookingRow,
  changes: Partial<Row<'bookings'>>,
): Promise<BookingRow> {
  await scope.updateRow('bookings', row.id, changes);
  return {...row, ...changes};
}
