import type {StaffBooking} from '#common/contract/bookings';
import {useTimes} from '#common/data/useTimes';
import {obstaclesTo} from '#common/domain/booking/agenda';
import {timesOf, type Timed} from '#common/domain/booking/booking';
import {beyond, overlaps} from '#common/domain/booking/fitting';
import {isolatedIfArabic} from '#common/domain/direction';
import {useStaffWords} from '#common/i18n';
import type {AgendaColumn} from '#components/agenda/columns';
import type {Calendar} from './useCalendar';
import {useKinds} from './useColumns';

export interface Warnings {
  lines: string[];
  /** The server takes this time only as a squeeze-in. */
  squeeze: boolean;
  /** Another patient has it. */
  taken: boolean;
}

/** What the desk should know before it gives this time to a new booking, or to `own`. */
export function useWarnings({
  queueName,
}: Calendar): (column: AgendaColumn, wanted: Timed & {kindId: string | null}, own?: StaffBooking) => Warnings {
  const t = useStaffWords();
  const {time} = useTimes();
  const kinds = useKinds();
  return (column, wanted, own) => {
    const {queueId, stretches, visits, absences, closed, ended} = column;
    const doctor = queueName(queueId);
    const held = own?.queueId === queueId ? timesOf(own) : undefined;
    const others = visits.filter(({booking}) => booking.id !== own?.id);
    const {beside, blocked, outside, otherKinds} = obstaclesTo(wanted, {stretches, others}, held);
    const absent = beyond(wanted, held).some(part => absences.some(absence => overlaps(absence, part)));
    const kind = kinds.find(({id}) => id === wanted.kindId);
    const who = beside.map(({booking, start}) => `${isolatedIfArabic(booking.name)} (${time(start)})`).join(', ');
    const squeezes = [
      beside.length > 0 && t('appointments.warn.taken', {who}),
      absent && t('appointments.warn.absent', {doctor}),
      blocked && t('appointments.warn.blocked'),
      outside && t('appointments.warn.outside', {doctor}),
      otherKinds && t('appointments.warn.otherKinds'),
      kind && !held && !kind.queueIds.includes(queueId) && t('appointments.warn.notOffered', {doctor, kind: kind.name}),
    ].filter(line => typeof line === 'string');
    const closures = [
      closed && t('appointments.onClosedDay', {reason: closed}),
      ended && t('board.bookings.dayClosed'),
    ].filter(line => typeof line === 'string');
    const isNewTime = wanted.start !== held?.start;
    return {
      lines: [...(isNewTime ? closures : []), ...squeezes],
      squeeze: squeezes.length > 0,
      taken: beside.length > 0,
    };
  };
}
