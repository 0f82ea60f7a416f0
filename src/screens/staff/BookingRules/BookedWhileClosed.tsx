import type {ReactElement} from 'react';
import {agendaRoutes} from '#common/contract/agenda';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import type {Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';

/** Closing a day cancels nobody's booking, so staff must hear of those who would stand at a locked door. */
export function BookedWhileClosed({onShow}: {onShow: (day: Day) => void}): ReactElement | null {
  const t = useStaffWords();
  const times = useTimes();
  const days = useView('staff', agendaRoutes.bookedWhileClosed, {}).data?.items ?? [];
  const count = days.reduce((sum, {bookings}) => sum + bookings, 0);
  if (days.length === 0) return null;
  return (
    <Notice tone="warning" text={t('appointments.rules.bookedWhileClosed', {count})}>
      <Row wrap>
        {days.map(({day}) => (
          <Button key={day} small variant="secondary" label={times.briefDay(day)} onPress={() => onShow(day)} />
        ))}
      </Row>
    </Notice>
  );
}
