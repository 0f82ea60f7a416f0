import {useMemo, useState} from 'react';
import {queueRoutes, type Queue} from '#common/contract/queues';
import {useNow, useTimes} from '#common/data/useTimes';
import {useView, type View} from '#common/data/useView';
import {mondayOf} from '#common/domain/booking/calendar';
import {readDate} from '#common/domain/input/typed';
import {addDays, MINUTE, weekdayOf, type Day, type Instant} from '#common/domain/time';
import type {AgendaColumn} from '#components/agenda/columns';
import {useColumns} from './useColumns';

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
  columns: View<AgendaColumn[]>;
}

const FRIDAY = 5;

export const isEmpty = ({stretches, visits}: AgendaColumn): boolean => stretches.length + visits.length === 0;

/** What the calendar shows around the day that its URL names. */
export function useCalendar(dayInUrl = ''): Calendar {
  const times = useTimes();
  const exactly = useNow(MINUTE);
  // The server's clock is read anew with each answer, and each new value would draw every column again.
  const now = exactly - (exactly % MINUTE);
  const today = times.dayOf(now);
  const day = readDate(dayInUrl).value ?? today;
  const [span, setSpan] = useState<Calendar['span']>('day');
  const [chosenId, setQueueId] = useState<string>();

  const queuesView = useView('staff', queueRoutes.list, {});
  const queues = queuesView.data?.items ?? [];
  const queueId = queues.find(({id}) => id === chosenId)?.id ?? (span === 'week' ? queues[0]?.id : undefined);
  const from = span === 'week' ? mondayOf(day) : day;
  const until = span === 'week' ? addDays(from, 6) : day;
  const view = useColumns(from, until, today, queueId);
  const columns = useMemo(
    () => view.data?.filter(column => span === 'day' || !isEmpty(column) || weekdayOf(column.day) <= FRIDAY),
    [view.data, span],
  );
  return {
    ...{now, today, day, span, setSpan, from, until, queues, queueId, setQueueId},
    knowsQueues: queuesView.data !== undefined,
    queueName: wanted => queues.find(({id}) => id === wanted)?.name ?? '',
    columns: {...view, data: columns},
  };
}
