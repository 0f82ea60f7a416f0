import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';
import type {StaffBooking} from '#common/contract/bookings';
import type {Planned} from '#common/domain/forecast/types';
import {runsInto} from '#common/domain/booking/absence';
import {instantOf, iso, isoOrNull, MINUTE, type Day, type Instant} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {found} from '#server/core/refusal';
import {cached} from '#server/db/cached';
import type {Scope} from '#server/db/scope';
import type {Row, Tables} from '#server/db/tables';
import {accessTo, linkedRecords} from '#server/features/notify';
import {absentSpansByQueue} from './absentTime';
import {openDetails} from './openDetails';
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
  (await withStates(scope, await scope.rowsWhere('bookings', 'id', id)))[0];

/** Another device's booking does not exist for a patient. */
export async function reachable(scope: Scope, caller: Booker, booking: BookingRow | undefined): Promise<BookingRow> {
  if (caller.kind === 'patient') found(await accessTo(scope, caller.deviceRef, found(booking)));
  return found(booking);
}

export const reachableBooking = async (scope: Scope, caller: Booker, id: string): Promise<BookingRow> =>
  reachable(scope, caller, await findBooking(scope, id));

const byStart = (a: BookingRow, b: BookingRow): number => a.start - b.start;

export const bookingsOfDevice = async (scope: Scope, deviceRef: string): Promise<BookingRow[]> =>
  (await withStates(scope, await scope.rowsWhere('bookings', 'deviceRef', deviceRef))).sort(byStart);

/** Its own, and those that it has by their links. */
export async function bookingsOnDevice(scope: Scope, deviceRef: string): Promise<BookingRow[]> {
  const bookings = await bookingsOfDevice(scope, deviceRef);
  for (const id of (await linkedRecords(scope, deviceRef)).keys()) {
    const linked = await findBooking(scope, id);
    if (linked) bookings.push(linked);
  }
  return bookings.sort(byStart);
}

export async function untoldBookings(scope: Scope): Promise<BookingRow[]> {
  const rows = await scope.from('bookings').selectAll().where('state', '=', 'cancelled').execute();
  return (await withStates(scope, rows)).sort(byStart);
}

/** Opening the sealed names of this many takes about 10 ms. */
export const BOOKINGS_AT_ONCE = 400;

/** One page of the bookings that are not cancelled, in order. */
export const bookingsAfter = (
  scope: Scope,
  after: {start: Instant; id: string},
  before = Number.MAX_SAFE_INTEGER,
): Promise<Row<'bookings'>[]> =>
  scope
    .from('bookings')
    .selectAll()
    .where('start', '>=', after.start)
    .where('start', '<', before)
    .where(eb => eb.or([eb('start', '>', after.start), eb('id', '>', after.id)]))
    .where('state', '!=', 'cancelled')
    .orderBy('start')
    .orderBy('id')
    .limit(BOOKINGS_AT_ONCE)
    .execute();

/** All pages from `from` on, with a pause before each. */
export async function* bookingPages(scope: Scope, from: Instant, before?: Instant): AsyncGenerator<Row<'bookings'>[]> {
  for (let last: {start: Instant; id: string} | undefined = {start: from, id: ''}; last;) {
    await scope.letOthersIn();
    const page = await bookingsAfter(scope, last, before);
    yield page;
    last = page[BOOKINGS_AT_ONCE - 1];
  }
}

async function activeRows(scope: Scope, from?: Day, until = from): Promise<Row<'bookings'>[]> {
  const span = from && until ? spanOfDays(scope, from, until) : undefined;
  const rows: Row<'bookings'>[] = [];
  for (;;) {
    const page = await bookingsAfter(scope, rows.at(-1) ?? {start: span?.from ?? 0, id: ''}, span?.before);
    rows.push(...page);
    if (page.length < BOOKINGS_AT_ONCE) return rows;
    await scope.letOthersIn();
  }
}

/** Without cancelled ones, earliest first. With no days given, all that are kept. */
export const activeBookings = async (scope: Scope, from?: Day, until = from): Promise<BookingRow[]> =>
  withStates(scope, await activeRows(scope, from, until));

export const bookingsOfDay = cached((scope, day: Day) => activeRows(scope, day));

/** A day's bookings that are not checked in, earliest first, late ones included. Nobody is due to an absent doctor. */
export async function bookingsDue(scope: Scope, day: Day): Promise<(BookingRow & Planned)[]> {
  const absent = await absentSpansByQueue(scope);
  return (await withStates(scope, await bookingsOfDay(scope, day)))
    .filter(booking => booking.state === 'booked' && !runsInto(booking, absent.get(booking.queueId) ?? []))
    .map(row => (row.keepsLength ? {...row, plannedMinutes: row.minutes} : row));
}

export const bookingView = (scope: Scope, row: BookingRow): StaffBooking => ({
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
  ...openDetails(scope, row),
  hasDevice: row.deviceRef !== null,
  wantsEarlier: row.wantsEarlier,
  ticketId: row.state === 'checked_in' ? row.ticketId : null,
  travelMinutes: row.travelMinutes,
  excusedUntil: isoOrNull(row.excusedUntil),
  visited: row.ticketState === 'done',
  sequence: row.sequence,
  expiresAt: iso(row.expiresAt),
});

/** A kind says as much as a reason does. */
const TIME_AND_PLACE_ONLY = {name: '', reason: null, kind: null, kindId: null, keepsLength: true};

/** As much as this caller may see. */
export async function bookingViewFor(scope: Scope, caller: Booker, row: BookingRow): Promise<StaffBooking> {
  const view = bookingView(scope, row);
  if (caller.kind === 'staff') return view;
  const access = await accessTo(scope, caller.deviceRef, row);
  if (access === 'limited') return {...view, ...TIME_AND_PLACE_ONLY};
  return access === 'own' && !row.ticketOnDevice ? {...view, ticketId: null} : view;
}

export const staffBooking = async (scope: Scope, id: string): Promise<StaffBooking> =>
  bookingView(scope, found(await findBooking(scope, id)));

export async function bookingViews(scope: Scope, rows: BookingRow[]): Promise<{items: StaffBooking[]}> {
  const items: StaffBooking[] = [];
  for (const row of rows) if (items.push(bookingView(scope, row)) % 100 === 0) await scope.letOthersIn();
  return {items};
}

export async function updateBooking(
  scope: Scope,
  row: BookingRow,
  changes: Partial<Row<'bookings'> & Pick<BookingRow, 'state'>>,
): Promise<BookingRow> {
  await scope.updateRow('bookings', row.id, changes);
  return {...row, ...changes};
}
