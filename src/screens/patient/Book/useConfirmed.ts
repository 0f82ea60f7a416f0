import {useState} from 'react';
import type {Booking} from '#common/contract/bookings';

export interface Confirmed {
  booking: Booking;
  /** The patient has cancelled it elsewhere, so the server no longer has it. */
  erased: boolean;
}

/**
 * The booking that was just made or moved, as it stands now. The answer stands in until the live list has caught up,
 * and the list also confirms a booking of the chosen slot whose answer was lost on the way.
 */
export function useConfirmed(mine: Booking[] | undefined, slotId?: string, answer?: Booking): Confirmed | undefined {
  const [lastListed, setLastListed] = useState<Booking>();
  const id = (lastListed ?? answer)?.id;
  const listed = mine?.find(each => (id ? each.id === id : each.slotId === slotId && each.state !== 'cancelled'));
  if (listed && listed !== lastListed) setLastListed(listed);
  const latest = listed ?? lastListed;
  const booking = answer && answer.sequence > (latest?.sequence ?? -1) ? answer : latest;
  return booking && {booking, erased: Boolean(mine && lastListed && !listed)};
}
