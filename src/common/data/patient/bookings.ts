import {useState} from 'react';
import {asApiProblem} from '#common/client/ApiProblem';
import {call} from '#common/client/call';
import {bookingRoutes, type BookedKind, type Booking} from '#common/contract/bookings';
import type {Input} from '#common/contract/route';
import {slotRoutes, type FreeDays} from '#common/contract/slots';
import {toast} from '#common/overlays';
import {sendToCalendar} from '#common/platform/calendar';
import {usePractice} from '../practice';
import {problemText} from '../problemText';
import {useView, type View} from '../useView';

/** A link without a date of birth shows neither name nor kind. */
export const isKindHidden = (booking?: Booking): boolean => booking?.name === '';

type Search = Input<typeof slotRoutes.daysToMoveTo>['query'];

/** While more days or another doctor's load, the days that were shown stay. Only the first page is kept for offline. */
export function useFreeDays(
  search: Search,
  kind?: BookedKind | null,
  moving?: Booking,
): View<FreeDays> & {stale: boolean} {
  const {code} = usePractice();
  const query = {kindId: kind?.id, minutes: moving?.keepsLength ? moving.minutes : undefined, ...search};
  const memoryOnly = Object.values(query).some(value => value !== undefined);
  // Only the server knows which times a hidden kind may take.
  const byBooking = moving && isKindHidden(moving) ? {params: {id: moving.id}, query: search} : null;
  const ofBooking = useView('patient', slotRoutes.daysToMoveTo, byBooking, {memoryOnly: true});
  const ofKind = useView('patient', slotRoutes.freeDays, byBooking ? null : {params: {code}, query}, {memoryOnly});
  const view = byBooking ? ofBooking : ofKind;
  const [shown, setShown] = useState(view.data);
  if (view.data && view.data !== shown) setShown(view.data);
  return {...view, data: view.data ?? (view.problem ? undefined : shown), stale: !view.data};
}

/** The queue's name, where there is more than one to tell apart. */
export function useQueueName(): (queueId: string) => string | undefined {
  const {queues} = usePractice();
  return queueId => (queues.length > 1 ? queues.find(({id}) => id === queueId)?.name : undefined);
}

/** Hands the booking to the device's calendar; for a cancelled one, the file that withdraws the entry. */
export async function saveToCalendar(code: string, booking: Booking): Promise<void> {
  const {id, start, minutes, sequence} = booking;
  try {
    const {answer} = await (booking.state === 'cancelled'
      ? call('patient', bookingRoutes.cancellationFile, {params: {code}, query: {id, start, minutes, sequence}})
      : call('patient', bookingRoutes.calendarFile, {params: {id}}));
    await sendToCalendar(answer);
  } catch (error) {
    toast(problemText(asApiProblem(error)));
  }
}
