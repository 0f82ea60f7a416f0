import {randomUUID} from 'node:crypto';
import {bookingProblems, checkInRoutes} from '#common/contract/bookings';
import {ownCheckIn, staffMayCheckIn} from '#common/domain/booking/booking';
import {mayComeAlong} from '#common/domain/booking/together';
import {goesBeforeBooking, isExpected} from '#common/domain/forecast/bookings';
import {placeBefore} from '#common/domain/queue/order';
import {queueDayOf} from '#common/domain/time';
import type {Patient, Staff} from '#server/core/caller';
import {byId, idIn, implement} from '#server/core/feature';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {
  bookingsDue,
  bookingView,
  bookingViewFor,
  findBooking,
  isDoctorAbsent,
  linkTicket,
  reachableBooking,
  releaseTicket,
  staffBooking,
  type BookingRow,
} from '#server/features/booking';
import {refuseBlocked} from '#server/features/identity';
import {shareContactWithCheckIn} from '#server/features/notify';
import {refuseUnmeant} from './checkInGuards';
import {editDay, type DayEdit} from './dayEdit';
import {eraseTickets} from './endings';
import {addTicket} from './join';

type Checker = Patient | Pick<Staff, 'kind'>;

/** With `alongWith`, its own check-in need not have opened. */
async function refuseCheckIn(
  scope: Scope,
  caller: Checker,
  booking: BookingRow,
  alongWith?: BookingRow,
): Promise<void> {
  if (booking.state === 'cancelled') throw new Refusal(bookingProblems.booking_cancelled);
  if (await isDoctorAbsent(scope, booking)) throw new Refusal(bookingProblems.doctor_absent);
  const phase = alongWith && mayComeAlong(alongWith, booking, scope.now) ? 'open' : ownCheckIn(booking, scope.now);
  if (caller.kind === 'staff' ? !staffMayCheckIn(booking, scope.now, scope.practice.timeZone) : phase !== 'open') {
    throw new Refusal(phase === 'early' ? bookingProblems.check_in_early : bookingProblems.check_in_late);
  }
  if (caller.kind === 'patient') await refuseBlocked(scope, caller.deviceRef);
}

/** Whoever came when we told them to goes before later bookings, although those have checked in first. */
function placeByBookedTime(edit: DayEdit, id: string, {queueId, start}: BookingRow): void {
  const behind = edit.waitingIn(queueId).find(other => !goesBeforeBooking(other, start));
  edit.note(id, {dueAt: null});
  edit.place(placeBefore(edit.inQueue(queueId), id, behind?.id ?? null));
}

/**
 * Turns a booking into a ticket, whether or not the queue is open to newcomers.
 * A second check-in, as when patient and reception both press, changes nothing.
 */
async function checkIn(scope: Scope, caller: Checker, booking: BookingRow, alongWith?: BookingRow): Promise<void> {
  if (booking.state === 'checked_in') return;
  await refuseCheckIn(scope, caller, booking, alongWith);
  const ticket = {id: randomUUID(), deviceRef: booking.deviceRef};
  await linkTicket(scope, booking, ticket);
  await shareContactWithCheckIn(scope, booking.id, ticket.id);
  await editDay(scope, caller.kind, async edit => {
    await addTicket(edit, {
      ...ticket,
      queueId: booking.queueId,
      bookedFor: booking.start,
      language: booking.language,
      patientName: scope.open(booking, 'name'),
      phone: scope.open(booking, 'phone'),
      birthDate: scope.open(booking, 'birthDate'),
      note: scope.open(booking, 'reason'),
      reason: booking.kind?.name ?? scope.open(booking, 'reason'),
      presence: caller.kind === 'staff' ? 'here' : 'home',
      travelMinutes: caller.kind === 'staff' ? null : booking.travelMinutes,
    });
    if (caller.kind === 'patient') edit.note(ticket.id, {alertedAt: booking.alertedAt});
    if (booking.start <= scope.now && isExpected(booking, scope.now)) placeByBookedTime(edit, ticket.id, booking);
  });
}

export const keepWaiting = async (scope: Scope, {bookingId}: {bookingId: string}): Promise<void> =>
  checkIn(scope, {kind: 'staff'}, found(await findBooking(scope, bookingId)));

/** For where nobody can be asked: it refuses whatever the desk would have to confirm. */
export async function checkInUnasked(scope: Scope, caller: Staff, booking: BookingRow): Promise<void> {
  await refuseUnmeant(scope, caller, booking, {unlessTicketHeld: true});
  await checkIn(scope, caller, booking);
}

/** Those who have probably come with this patient. */
async function companionsOf(scope: Scope, booking: BookingRow): Promise<BookingRow[]> {
  const digitsOf = (row: BookingRow): string | undefined => scope.open(row, 'phone')?.replace(/\D/g, '');
  const phone = digitsOf(booking);
  return (await bookingsDue(scope, queueDayOf(scope.now, scope.practice.timeZone))).filter(
    other =>
      mayComeAlong(booking, other, scope.now) &&
      ((booking.deviceRef && other.deviceRef === booking.deviceRef) || (phone && digitsOf(other) === phone)),
  );
}

async function undoCheckIn(scope: Scope, booking: BookingRow): Promise<void> {
  if (booking.state !== 'checked_in') return;
  if (booking.ticketState !== 'waiting') throw new Refusal(bookingProblems.booking_begun);
  // Removed, where erasing would leave it in the statistics as a patient who left.
  await editDay(scope, 'staff', edit => edit.remove(booking.ticketId ?? ''));
  await releaseTicket(scope, booking);
}

/** The ticket holds a copy of its booking's details, so it cannot stay behind. */
export async function eraseTicketOfBooking(scope: Scope, {ticketId}: {ticketId: string}): Promise<void> {
  await eraseTickets(scope, ({id}) => id === ticketId);
  await scope.delete('cards').where('refId', '=', ticketId).execute();
}

export const checkInEndpoints = implement(checkInRoutes, {
  checkIn: {
    via: idIn('bookings'),
    current: byId(staffBooking),
    async run({scope, caller, params, body}) {
      const booking = await reachableBooking(scope, caller, params.id);
      await refuseUnmeant(scope, caller, booking, body);
      await checkIn(scope, caller, booking);
      for (const id of body.together ?? []) {
        const companion = await reachableBooking(scope, caller, id);
        await refuseUnmeant(scope, caller, companion, body);
        await checkIn(scope, caller, companion, booking);
      }
      const view = await bookingViewFor(scope, caller, await reachableBooking(scope, caller, params.id));
      if (caller.kind === 'patient') return view;
      return {...view, companions: (await companionsOf(scope, booking)).map(row => bookingView(scope, row))};
    },
  },
  undo: {
    current: byId(staffBooking),
    run: async ({scope, caller, params}) => undoCheckIn(scope, await reachableBooking(scope, caller, params.id)),
  },
});
