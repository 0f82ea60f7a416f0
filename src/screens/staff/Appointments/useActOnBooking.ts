import type {StaffBooking} from '#common/contract/bookings';
import type {Input, Route} from '#common/contract/route';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';

/** Acts on a booking as it was shown, and otherwise says what has become of it. Gives whether it was done. */
export function useActOnBooking(): <R extends Route>(
  shown: StaffBooking,
  route: R,
  input: Input<R>,
) => Promise<boolean> {
  const t = useStaffWords();
  const times = useTimes();

  function whatChanged({name}: StaffBooking, code: string, {state, start}: Partial<StaffBooking>): string | undefined {
    if (code === 'not_found' || state === 'cancelled') return t('appointments.changed.gone', {name});
    if (state === 'checked_in') return t('appointments.changed.checkedIn', {name});
    return start && t('appointments.changed.moved', {name, when: times.dayAndTime(start)});
  }

  return async (shown, route, input) => {
    const outcome = await act('staff', route, input, {inline: true});
    if (outcome.ok) return true;
    const {status, code, current = {}} = outcome.problem;
    if (status !== 0) toast(whatChanged(shown, code, current) ?? outcome.errorText, {failed: route});
    return false;
  };
}
