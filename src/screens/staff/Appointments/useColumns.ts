import {useMemo} from 'react';
import {absenceRoutes} from '#common/contract/absences';
import {agendaRoutes, type Agenda} from '#common/contract/agenda';
import {kindRoutes, type Kind} from '#common/contract/kinds';
import {queueRoutes} from '#common/contract/queues';
import {useClosedDays} from '#common/data/staff/closedDays';
import {useTimes} from '#common/data/useTimes';
import {useView, type View} from '#common/data/useView';
import {inLanes} from '#common/domain/booking/agenda';
import type {Timed} from '#common/domain/booking/booking';
import {daysBetween} from '#common/domain/booking/calendar';
import {kindWords} from '#common/domain/booking/starterKinds';
import {instantOf, MINUTE, type Day} from '#common/domain/time';
import {useLanguage, useStaffWords} from '#common/i18n';
import type {AgendaColumn} from '#components/agenda/columns';

/** The practice's kinds, named in the reader's language. */
export function useKinds(): Kind[] {
  const language = useLanguage();
  const items = useView('staff', kindRoutes.list, {}).data?.items;
  return useMemo(() => (items ?? []).map(kind => ({...kind, ...kindWords(kind, language)})), [items, language]);
}

function partOfDay(absence: {startsAt: string; endsAt: string}, day: Day, timeZone: string): Timed {
  const start = Math.max(Date.parse(absence.startsAt), instantOf(day, '00:00', timeZone));
  const end = Math.min(Date.parse(absence.endsAt), instantOf(day, '24:00', timeZone));
  return {start, minutes: (end - start) / MINUTE};
}

/** A column for each of these days and each doctor, or only one. The same array for as long as nothing changes. */
export function useColumns(from: Day, until: Day, today: Day, queueId?: string): View<AgendaColumn[]> {
  const t = useStaffWords();
  const times = useTimes();
  const queuesView = useView('staff', queueRoutes.list, {});
  const absences = useView('staff', absenceRoutes.list, {}).data?.items;
  const closedDays = useClosedDays(from, until);
  const kinds = useKinds();
  // Asked for last: each answer that comes after it draws the columns again.
  const agendaView = useView('staff', agendaRoutes.view, {query: {from, until, queueId}}, {memoryOnly: true});
  const agenda = agendaView.data;
  // A queue's view changes with every ticket; only its name matters here.
  const names = queuesView.data && JSON.stringify(queuesView.data.items.map(({id, name}) => ({id, name})));

  const columns = useMemo(() => {
    if (!agenda || !names) return undefined;
    const {stretches, bookings, closedQueueIds} = agenda;
    const isWeek = from !== until;

    const noteOn = ({online, kindIds}: Agenda['stretches'][number]): string =>
      [
        online !== 'always' && t(`appointments.kept.${online}`),
        kindIds && kinds.flatMap(({id, name}) => (kindIds.includes(id) ? name : [])).join(', '),
      ]
        .filter(Boolean)
        .join(' · ');

    function columnOf(day: Day, queue: {id: string; name: string}): AgendaColumn {
      const isHere = (one: {queueId: string; start: string}): boolean =>
        one.queueId === queue.id && times.dayOf(one.start) === day;
      const closed = closedDays?.find(each => each.day === day);
      return {
        key: `${day}-${queue.id}`,
        day,
        queueId: queue.id,
        title: isWeek ? times.shortDay(day) : queue.name,
        place: `${times.day(day)}, ${queue.name}`,
        today: isWeek && day === today,
        closed: closed && (closed.holiday ?? t('appointments.closed')),
        ended: day === today && closedQueueIds.includes(queue.id),
        absences: (absences ?? [])
          .filter(({queueIds}) => queueIds.includes(queue.id))
          .map(absence => partOfDay(absence, day, times.timeZone))
          .filter(({minutes}) => minutes > 0),
        stretches: stretches
          .filter(isHere)
          .map(one => ({...one, start: Date.parse(one.start), note: noteOn(one) || undefined})),
        visits: inLanes(
          bookings
            .filter(isHere)
            .map(booking => ({booking, start: Date.parse(booking.start), minutes: booking.minutes}))
            .sort((a, b) => a.start - b.start || Number(a.booking.squeezed) - Number(b.booking.squeezed)),
        ),
      };
    }

    const queues = (JSON.parse(names) as {id: string; name: string}[]).filter(({id}) => id === (queueId ?? id));
    return daysBetween(from, until).flatMap(day => queues.map(queue => columnOf(day, queue)));
  }, [agenda, names, absences, closedDays, kinds, from, until, today, queueId, t, times]);

  return {...(queuesView.data ? agendaView : queuesView), data: columns};
}
