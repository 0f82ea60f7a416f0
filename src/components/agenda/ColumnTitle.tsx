import type {ReactElement} from 'react';
import {useTimes} from '#common/data/useTimes';
import {endOf, type Timed} from '#common/domain/booking/booking';
import {overlaps} from '#common/domain/booking/fitting';
import {MINUTE, type Instant} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {erasedIn, type AgendaColumn} from './columns';

interface Props {
  column: AgendaColumn;
  now: Instant;
  narrow: boolean;
}

/** Without those that are over, or at which nobody is there. */
function freeSlotsIn({stretches, absences, closed, ended}: AgendaColumn, now: Instant): number {
  return stretches
    .filter(({state, evenIfClosed}) => state === 'free' && !ended && (!closed || evenIfClosed))
    .flatMap(({start, minutes, slotMinutes}) =>
      Array.from({length: minutes / slotMinutes}, (_, index) => ({
        start: start + index * slotMinutes * MINUTE,
        minutes: slotMinutes,
      })),
    )
    .filter(slot => endOf(slot) > now && !absences.some(absence => overlaps(absence, slot))).length;
}

export function ColumnTitle({column, now, narrow}: Props): ReactElement {
  const t = useStaffWords();
  const {time} = useTimes();
  const {title, closed, ended, today, absences, stretches, visits} = column;
  const free = freeSlotsIn(column, now);
  const knowsBooked = erasedIn(column).length === 0;

  function absent(absence: Timed): string {
    const [from, until] = [time(absence.start), time(endOf(absence))];
    if (from === until) return t('appointments.absent.allDay');
    if (from === '00:00') return t('appointments.absent.until', {until});
    return t(until === '00:00' ? 'appointments.absent.from' : 'appointments.absent.between', {from, until});
  }

  return (
    <Row wrap align="baseline" style={{rowGap: 0}}>
      <Text variant="label" level={2} color={today ? 'brand' : 'text'}>
        {title}
      </Text>
      <Note>
        {stretches.length + visits.length > 0
          ? t(narrow || !knowsBooked ? 'appointments.tallyFree' : 'appointments.tally', {booked: visits.length, free})
          : t('appointments.noSlots')}
      </Note>
      {closed && <Status plain tone="warning" icon="sun" label={closed} />}
      {ended && <Status plain tone="warning" icon="moon" label={t('appointments.dayEnded')} />}
      {absences.map(absence => (
        <Status key={absence.start} plain tone="warning" icon="user-x" label={absent(absence)} />
      ))}
    </Row>
  );
}
