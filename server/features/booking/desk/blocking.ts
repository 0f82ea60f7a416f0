import {endOf} from '#common/domain/booking/booking';
import {found} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {cancelByPractice, refuseIfChanged} from '../appointments/cancel';
import {freeSlotsDuring, slotsDuring, type QueueTime} from '../appointments/occupancy';
import {changeSlot} from '../appointments/slots';
import type {BookingRow} from '../appointments/tables';

/** Returns how many slots it changed. Those that are booked or over stay as they are. */
export async function blockTime(scope: Scope, time: QueueTime, blocked: boolean): Promise<number> {
  found(await scope.findRow('queues', time.queueId));
  const slots = (await slotsDuring(scope, time)).filter(
    slot => slot.state === (blocked ? 'free' : 'cancelled') && endOf(slot) > scope.now,
  );
  for (const {id} of slots) {
    await scope.letOthersIn();
    await changeSlot(scope, id, {state: blocked ? 'cancelled' : 'free'});
  }
  return slots.length;
}

/** In one step, so that the time is not offered to those who wait for an earlier one. */
export async function cancelAndBlock(scope: Scope, booking: BookingRow): Promise<void> {
  refuseIfChanged(booking);
  await cancelByPractice(scope, booking);
  for (const {id} of await freeSlotsDuring(scope, booking)) await scope.updateRow('slots', id, {state: 'cancelled'});
}
