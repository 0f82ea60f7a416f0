import {isStation} from '#common/domain/booking/starterKinds';
import type {Events} from '#server/core/events';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {isDoctorAbsent} from '../appointments/absentTime';
import {reassignBooking} from '../appointments/book';
import {withStates} from '../appointments/ticketLink';

declare module '#server/core/events' {
  interface Events {
    /** The ticket of a check-in stands in another queue. */
    check_in_moved: {ticketId: string; bookedFor: number; from: string; to: string};
  }
}

/** An absent doctor's booking goes with its ticket, so that the colleague's time is not given twice; and back with an undo. */
export async function followTicket(
  scope: Scope,
  {ticketId, bookedFor, from, to}: Events['check_in_moved'],
): Promise<void> {
  const rows = scope.from('bookings').selectAll().where('start', '=', bookedFor).where('ticketId', '=', ticketId);
  const [booking] = await withStates(scope, await rows.execute());
  if (booking?.queueId !== from || booking.ticketState !== 'waiting') return;
  for (const id of [from, to]) if (isStation(found(await scope.findRow('queues', id)))) return;
  if ((await isDoctorAbsent(scope, booking)) || (await isDoctorAbsent(scope, {...booking, queueId: to})))
    await reassignBooking(scope, booking, to);
}
