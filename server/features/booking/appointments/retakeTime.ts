import {deskProblems} from '#common/contract/desk';
import {Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {bookingsDuring, markBooked, slotsDuring} from './occupancy';

/** For a booking that an undo has put back. Where its time was given away meanwhile, both stand: it as a squeeze-in. */
export async function retakeTime(scope: Scope, booking: Row<'bookings'>): Promise<void> {
  if (!(await scope.findRow('queues', booking.queueId))) throw new Refusal(deskProblems.cannot_undo);
  if (booking.state === 'cancelled') return;
  const slots = await slotsDuring(scope, booking);
  const others = (await bookingsDuring(scope, booking)).filter(({id, squeezed}) => id !== booking.id && !squeezed);
  await markBooked(scope, slots);
  await scope.updateRow('bookings', booking.id, {
    slotId: slots.find(({start}) => start === booking.start)?.id ?? null,
    kindId: (await scope.findRow('kinds', booking.kindId ?? ''))?.id ?? null,
    squeezed: booking.squeezed || others.length > 0,
  });
}
