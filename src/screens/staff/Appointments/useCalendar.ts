import {useState} from 'react';
import {queueRoutes, type Queue} from '#common/contract/queues';
import {slotRoutes} from '#common/contract/slots';
import {useClosedDays} from '#common/data/staff/closedDays';
import {useNow, useTimes} from '#common/data/useTimes';
import {useView, type View} from '#common/data/useView';
import {daysBetween, mondayOf} from '#common/domain/booking/calendar';
import {readDate} from '#common/domain/input/typed';
import {addDays, MINUTE, weekdayOf, type Day, type Instant} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import type {CalendarColumn} from '#components/booking/calendarColumns';

export interface Calendar {
  now: Instant;
  today: Day;
  day: Day;
  span: 'day' | 'week';
  setSpan: (span: 'day' | 'week') => void;
  from: Day;
  until: Day;
  queues: Queue[];
  knowsQueues: boolean;
  queueName: (queueId: string) => string;
  /** A day shows all queues unless one is chosen; a week always shows one. */
  queueId?: string;
  setQueueId: (queueId?: string) => void;
  columns: View<CalendarColumn[]>;
}

const FRIDAY = 5;

/** What the calendar shows around the day that its URL names. */
export function useCalendar(dayInUrl = ''): Calendar {
  const t = useStaffWords();
  const times = useTimes();
  const now = useNow(MINUTE);
  const today = times.dayOf(now);
  const day = readDate(dayInUrl).value ?? today;
  const [span, setSpan] = useState<Calendar['span']>('day');
  const [chosenId, setQueueId] = useState<string>();

  const queuesView = useView('staff', queueRoutes.list, {});
  const queues = queuesView.data?.items ?? [];
  const queueId = queues.find(({id}) => id === chosenId)?.id ?? (span === 'week' ? queues[0]?.id : undefined);
  const from = span === 'week' ? mondayOf(day) : day;
  const until = span === 'week' ? addDays(from, 6) : day;
  const slotsView = useView('staff', slotRoutes.calendar, {query: {from, until, queueId}}, {memoryOnly: true});
  const closedDays = useClosedDays(from, until);

  function column(onDay: Day, queue: Queue): CalendarColumn {
    const closed = closedDays?.find(each => each.day === onDay);
    return {
      key: `${onDay} ${queue.id}`,
      title: span === 'week' ? times.shortDay(onDay) : queue.name,
      place: `${times.day(onDay)}, ${queue.name}`,
      closed: closed && (closed.holiday ?? t('appointments.closed')),
      today: span === 'week' && onDay === today,
      slots: (slotsView.data?.items ?? []).filter(
        slot => slot.queueId === queue.id && times.dayOf(slot.start) === onDay,
      ),
    };
  }

  const shownQueues = queues.filter(({id}) => !queueId || id === queueId);
  const columns = daysBetween(from, until).flatMap(onDay =>
    shownQueues
      .map(queue => column(onDay, queue))
      .filter(({slots}) => span === 'day' || slots.length > 0 || weekdayOf(onDay) <= FRIDAY),
  );
  const waitingFor = queuesView.data ? slotsView : queuesView;
  return {
    ...{now, today, day, span, setSpan, from, until, queues, queueId, setQueueId},
    knowsQueues: queuesView.data !== undefined,
    queueName: wanted => queues.find(({id}) => id === wanted)?.name ?? '',
    columns: {...waitingFor, data: waitingFor.data && columns},
  };
}
