import {agendaRoutes} from '#common/contract/agenda';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {endOf} from '#common/domain/booking/booking';
import {iso} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {confirm, toast, toastWithUndo} from '#common/overlays';
import type {Proposal} from '#components/agenda/columns';
import {howTold} from './howTold';
import {useActOnBooking} from './useActOnBooking';
import type {Calendar} from './useCalendar';
import {useWarnings} from './useWarnings';

/** Carries out a drag, a key or a press. A move is told to the patient, so it asks first. Gives whether it was done. */
export function useMove(calendar: Calendar): (proposal: Proposal) => Promise<boolean> {
  const t = useStaffWords();
  const times = useTimes();
  const actOn = useActOnBooking();
  const warningsFor = useWarnings(calendar);

  return async proposal => {
    const {booking, column, start, minutes} = proposal;
    const {id, name} = booking;
    const {queueId} = column;
    const isMove = queueId !== booking.queueId || start !== Date.parse(booking.start);
    if (isMove && endOf(proposal) <= calendar.now) {
      toast(t('appointments.warn.over'), {failed: agendaRoutes.move});
      return false;
    }
    const {lines, squeeze, taken} = warningsFor(column, {start, minutes, kindId: booking.kindId}, booking);
    const to = {when: times.dayAndTime(start), doctor: calendar.queueName(queueId)};
    const from = {when: times.dayAndTime(booking.start), doctor: calendar.queueName(booking.queueId)};
    const question = isMove
      ? {
          title: t('appointments.moveQuestion', {name}),
          body: [
            `${t('appointments.movedFrom', from)}\n${t('appointments.movedTo', to)}`,
            ...lines.map(line => `⚠ ${line}`),
            t(await howTold(booking)),
          ].join('\n\n'),
        }
      : {title: t('appointments.lengthQuestion', {name, minutes}), body: lines.join('\n\n')};
    const confirmLabel = t(taken ? 'appointments.squeeze' : squeeze ? 'appointments.anyway' : 'appointments.move');
    if ((isMove || squeeze) && !(await confirm({...question, confirmLabel}))) return false;

    const params = {id};
    const shown = {queueId: booking.queueId, start: booking.start, minutes: booking.minutes};
    if (
      !(await actOn(booking, agendaRoutes.move, {
        params,
        body: {queueId, start: iso(start), minutes, squeeze},
        shown: {...shown, state: booking.state},
      }))
    )
      return false;
    if (isMove) toast(t('appointments.moved', to));
    else {
      toastWithUndo(t('appointments.lengthened', {name, minutes}), () =>
        act('staff', agendaRoutes.move, {params, body: {minutes: booking.minutes}, shown: {...shown, minutes}}),
      );
    }
    return true;
  };
}
