import type {ReactElement} from 'react';
import {bookingRoutes} from '#common/contract/bookings';
import {useClosedDays} from '#common/data/staff/closedDays';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {LIMITS} from '#common/domain/limits';
import {addDays, type Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';

/** Closing a day cancels nobody's booking, so staff must hear of those who would stand at a locked door. */
export function BookedWhileClosed({today, onShow}: {today: Day; onShow: (day: Day) => void}): ReactElement | null {
  const t = useStaffWords();
  const times = useTimes();
  const closed = new Set(useClosedDays(today, addDays(today, LIMITS.bookingHorizonDays))?.map(({day}) => day));
  const days = (useView('staff', bookingRoutes.list, {query: {}}, {memoryOnly: true}).data?.items ?? [])
    .map(({start}) => times.dayOf(start))
    .filter(day => closed.has(day));
  if (days.length === 0) return null;
  return (
    <Notice tone="warning" text={t('appointments.rules.bookedWhileClosed', {count: days.length})}>
      <Row wrap>
        {[...new Set(days)].map(day => (
          <Button key={day} small variant="secondary" label={times.briefDay(day)} onPress={() => onShow(day)} />
        ))}
      </Row>
    </Notice>
  );
}
