import type {StaffAbsence} from '#common/contract/absences';
import {queueRoutes, type Queue} from '#common/contract/queues';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {absencePeriod} from '#components/booking/absencePeriod';

interface Names {
  queues?: Queue[];
  /** "Mon 1 Feb, 09:00, Dr. Weber" */
  ofTime: (time: {start: string; queueId?: string}) => string;
  /** "Dr. Weber: Mon 1 Feb" */
  ofAbsence: (absence: StaffAbsence) => string;
}

export function useAbsenceNames(): Names {
  const t = useStaffWords();
  const times = useTimes();
  const queues = useView('staff', queueRoutes.list, {}).data?.items;
  const namesOf = (ids: (string | undefined)[]): string[] =>
    (queues ?? []).filter(({id}) => ids.includes(id)).map(({name}) => name);
  return {
    queues,
    ofTime: ({start, queueId}) =>
      [times.shortDay(start), times.time(start), ...(queues?.length === 1 ? [] : namesOf([queueId]))].join(', '),
    ofAbsence(absence) {
      const names = namesOf(absence.queueIds);
      const who = names.length === queues?.length ? t('absence.everyone') : names.join(', ');
      return `${who}: ${absence.startsAt < absence.endsAt ? absencePeriod(absence, times) : t('absence.calledOff')}`;
    },
  };
}
