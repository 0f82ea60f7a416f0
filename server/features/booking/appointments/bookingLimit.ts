import {bookingProblems} from '#common/contract/bookings';
import {LIMITS} from '#common/domain/limits';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {run} from '#server/db/statements';

/** `adding` are those that are not stored yet. */
export async function refuseTooManyBookings(scope: Scope, adding = 0): Promise<void> {
  const limit = LIMITS.bookingsInPractice;
  const text = 'select count(*) as "count" from "bookings" where "practiceId" = ?';
  const [{count} = {count: 0}] = await run<{count: number}>(scope.shared, text, [scope.practice.id]);
  if (count + adding <= limit) return;
  throw new Refusal(bookingProblems.slot_not_bookable, {
    message: `A practice can hold at most ${limit} bookings`,
    details: {limit},
  });
}
