import {endOf} from '#common/domain/booking/booking';
import type {Instant} from '#common/domain/time';
import type {Events} from '#server/core/events';
import {inBackups} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {QueueTime} from '../appointments/occupancy';
import {slotExpiry} from '../appointments/tables';

declare module '#server/db/tables' {
  interface Tables {
    /** Where the practice's other calendar has a booking. It outlives the booking, so it holds nothing of the patient. */
    calendarCopies: {
      /** The booking's. */
      id: string;
      practiceId: string;
      bookingId: string;
      queueId: string;
      start: Instant;
      minutes: number;
      /** False once it has been taken out there. The row stays, so that the tick can be undone. */
      isEntered: boolean;
      expiresAt: Instant;
    };
  }
}

inBackups('calendarCopies', 'not daily');

export async function saveCopy(scope: Scope, id: string, time: QueueTime, isEntered: boolean): Promise<void> {
  const {queueId, start, minutes} = time;
  const expiresAt = slotExpiry(endOf(time));
  await scope.delete('calendarCopies').where('id', '=', id).execute();
  await scope.insertRow('calendarCopies', {id, bookingId: id, queueId, start, minutes, isEntered, expiresAt});
}

/** The desk has put its own and imported bookings into both calendars, but does not know that a patient gave one up. */
export async function assumeEntered(scope: Scope, left: Events['patient_left_time']): Promise<void> {
  if (!scope.practice.keepsSecondCalendar || left.wasOnline) return;
  if (!(await scope.findRow('calendarCopies', left.bookingId))) await saveCopy(scope, left.bookingId, left, true);
}
