// What an absence has moved, so that the desk can ring those whom no message reaches, and can move them back.
import type {Move, Moved} from '#common/contract/absences';
import type {Reach} from '#common/contract/reach';
import {endOf} from '#common/domain/booking/booking';
import {iso, queueDayOf, type Instant} from '#common/domain/time';
import type {Staff} from '#server/core/caller';
import type {Events} from '#server/core/events';
import {found, Refusal} from '#server/core/refusal';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {reachOf} from '#server/features/notify';
import {moveBooking} from '../appointments/book';
import {unsentMove} from '../appointments/moveNews';
import {bookingView, findBooking} from '../appointments/queries';
import type {BookingRow} from '../appointments/tables';
import type {Place} from '../appointments/takeTime';
import {affectedBookings} from './affected';
import type {AbsenceRow} from '../appointments/absentTime';

declare module '#server/db/tables' {
  interface Tables {
    /** A booking's latest move by an absence. Its id is the booking's. */
    absenceMoves: {
      id: string;
      practiceId: string;
      absenceId: string;
      bookingId: string;
      fromQueueId: string;
      fromStart: Instant;
      /** The booking's, after the move. Whoever moves the booking later takes over from here. */
      sequence: number;
      wasHere: boolean;
      told: boolean;
    };
  }
}

declare module '#server/core/events' {
  interface Events {
    /** The patient is in the waiting room and keeps waiting, for the booking's new time. */
    booking_handed_over: {bookingId: string};
  }
}

inBackups('absenceMoves', 'with its booking');

interface StandingMove {
  move: Row<'absenceMoves'>;
  booking: BookingRow;
}

/** Those whose booking is still where the absence put it, by their old time. */
async function standingMoves(scope: Scope, absenceId: string): Promise<StandingMove[]> {
  const moves = (await scope.allRows('absenceMoves')).filter(move => move.absenceId === absenceId);
  const standing: StandingMove[] = [];
  for (const move of moves.sort((a, b) => a.fromStart - b.fromStart || a.id.localeCompare(b.id))) {
    const booking = await findBooking(scope, move.bookingId);
    if (booking?.sequence === move.sequence && endOf(booking) > scope.now) standing.push({move, booking});
  }
  return standing;
}

const NO_MESSAGE_ARRIVES: readonly Reach['state'][] = ['ready', 'delayed', 'failed', 'stopped', 'unreachable'];

function isToTell({move, booking}: StandingMove, {state}: Reach): boolean {
  if (move.told) return false;
  if (move.wasHere) return booking.ticketState === null || booking.ticketState === 'waiting';
  return booking.state === 'booked' && NO_MESSAGE_ARRIVES.includes(state);
}

export async function countToTell(scope: Scope, absenceId: string): Promise<number> {
  let count = 0;
  for (const standing of await standingMoves(scope, absenceId)) {
    if (!standing.move.told && isToTell(standing, await reachOf(scope, standing.booking.id, ['moved']))) count++;
  }
  return count;
}

export async function movedViews(scope: Scope, absenceId: string): Promise<Moved[]> {
  const views: Moved[] = [];
  for (const standing of await standingMoves(scope, absenceId)) {
    const {fromStart, wasHere, told} = standing.move;
    const reach = await reachOf(scope, standing.booking.id, ['moved']);
    const toTell = isToTell(standing, reach);
    views.push({
      booking: bookingView(scope, standing.booking),
      fromStart: iso(fromStart),
      reach,
      wasHere,
      told,
      toTell,
    });
  }
  return views;
}

/** Gives false where the time cannot be had. `from` is the time that the absence took from the patient. */
async function moveFor(
  scope: Scope,
  caller: Staff,
  booking: BookingRow,
  place: Place,
  from: Pick<Row<'absenceMoves'>, 'absenceId' | 'fromQueueId' | 'fromStart'>,
): Promise<boolean> {
  if (booking.state === 'checked_in' && booking.ticketState !== 'waiting') return false;
  const ticket = booking.state === 'checked_in' ? await scope.findRow('tickets', booking.ticketId ?? '') : undefined;
  const wasHere = ticket?.presence === 'here';
  const moved = await moveBooking(scope, caller, booking, place).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
  });
  if (!moved) return false;
  const {id, sequence, start} = moved;
  const {absenceId, fromQueueId, fromStart} = from;
  await scope.delete('absenceMoves').where('id', '=', id).execute();
  await scope.insertRow('absenceMoves', {
    id,
    bookingId: id,
    absenceId,
    fromQueueId,
    fromStart,
    sequence,
    wasHere,
    told: false,
  });
  const {timeZone} = scope.practice;
  if (wasHere && queueDayOf(start, timeZone) === queueDayOf(scope.now, timeZone)) {
    await scope.emit({type: 'booking_handed_over', bookingId: id});
  }
  return true;
}

/** Returns the ids of the bookings that were skipped. */
export async function moveAll(
  scope: Scope,
  caller: Staff,
  absence: AbsenceRow,
  moves: readonly Move[],
): Promise<string[]> {
  const affected = new Set((await affectedBookings(scope, absence)).map(({id}) => id));
  const skipped: string[] = [];
  for (const {bookingId, ifSequence, slotId} of moves) {
    await scope.letOthersIn();
    const booking = await findBooking(scope, bookingId);
    const earlier = await scope.findRow('absenceMoves', bookingId);
    const from = affected.has(bookingId)
      ? booking && {absenceId: absence.id, fromQueueId: booking.queueId, fromStart: booking.start}
      : earlier?.absenceId === absence.id && earlier.sequence === ifSequence && earlier;
    const done = booking?.sequence === ifSequence && from && (await moveFor(scope, caller, booking, {slotId}, from));
    if (!done) skipped.push(bookingId);
  }
  return skipped;
}

/** After the absence has ended. Returns how many got their old time back. */
export async function moveBack(scope: Scope, caller: Staff, absenceId: string): Promise<number> {
  let count = 0;
  for (const standing of await standingMoves(scope, absenceId)) {
    await scope.letOthersIn();
    const {move, booking} = standing;
    if (move.fromStart <= scope.now) continue;
    const isUnsent = !move.told && (await unsentMove(scope, booking)) !== undefined;
    const neverKnew = !move.wasHere && (isUnsent || isToTell(standing, await reachOf(scope, booking.id, ['moved'])));
    const from = {absenceId, fromQueueId: booking.queueId, fromStart: booking.start};
    const slot = (
      await scope
        .from('slots')
        .select('id')
        .where('queueId', '=', move.fromQueueId)
        .where('start', '=', move.fromStart)
        .execute()
    )[0];
    const place = slot ? {slotId: slot.id} : {queueId: move.fromQueueId, start: move.fromStart};
    if (!(await moveFor(scope, caller, booking, place, from))) continue;
    count++;
    if (neverKnew) await scope.delete('absenceMoves').where('id', '=', move.id).execute();
  }
  return count;
}

/** Another length or kind tells the patient nothing, so they stay on the list. */
export async function keepMove(scope: Scope, {bookingId, sequence}: Events['booking_altered']): Promise<void> {
  const move = await scope.findRow('absenceMoves', bookingId);
  if (move?.sequence === sequence - 1) await scope.updateRow('absenceMoves', bookingId, {sequence});
}

export async function markMoveTold(scope: Scope, bookingId: string, told: boolean): Promise<void> {
  await scope.updateRow('absenceMoves', found(await scope.findRow('absenceMoves', bookingId)).id, {told});
}

/** Putting the card about a move away shows that the patient knows. */
export async function noteMoveSeen(scope: Scope, {kind, refId}: {kind: string; refId: string | null}): Promise<void> {
  if (kind === 'moved' && refId) await scope.updateRow('absenceMoves', refId, {told: true});
}
