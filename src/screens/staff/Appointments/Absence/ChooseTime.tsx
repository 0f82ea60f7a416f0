import {useState, type ReactElement} from 'react';
import type {StaffAbsence} from '#common/contract/absences';
import type {StaffBooking} from '#common/contract/bookings';
import {slotRoutes, type FreeSlot} from '#common/contract/slots';
import {useTimes, useToday} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {isStation} from '#common/domain/booking/starterKinds';
import type {Day} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {DaySlots} from '#components/booking/DaySlots';
import {Dialog} from '#components/overlays/Dialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {moveBookings, moveOf} from './actions';
import {Particulars} from './Particulars';
import {useAbsenceNames} from './useAbsenceNames';

interface Props {
  absence: StaffAbsence;
  booking: StaffBooking;
  onBack: () => void;
}

/** For a patient on the phone: one press on a time moves the booking. */
export function ChooseTime({absence, booking, onBack}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const today = useToday();
  const {queues = [], ofTime} = useAbsenceNames();
  const oldDay = times.dayOf(booking.start);
  const [from, setFrom] = useState<Day | undefined>(oldDay > today ? oldDay : undefined);
  const view = useView('staff', slotRoutes.daysToMoveTo, {params: {id: booking.id}, query: {from}}, {memoryOnly: true});
  const doctors = queues.filter(queue => !isStation(queue) || queue.id === booking.queueId);

  async function choose(slot: FreeSlot): Promise<void> {
    await moveBookings(absence, [moveOf(booking, slot)]);
    onBack();
  }

  return (
    <Dialog
      wide
      title={t('absence.choose.title', {name: booking.name})}
      onClose={onBack}
      actions={<Button variant="secondary" label={words('common.back')} onPress={onBack} />}
    >
      <Text>{t('absence.choose.now', {when: ofTime(booking)})}</Text>
      <Particulars booking={booking} />
      <Loaded view={view}>
        {({days, nextDay}) => (
          <>
            {days.length === 0 && <Empty icon="calendar" title={t('absence.noTime')} hint={t('absence.noTimeHint')} />}
            {days.map(({day, slots}) => (
              <DaySlots key={day} {...{day, today, slots}} queues={doctors} onChoose={slot => void choose(slot)} />
            ))}
            <Row wrap>
              {from && (
                <Button variant="quiet" label={t('absence.choose.soonest')} onPress={() => setFrom(undefined)} />
              )}
              {nextDay && <Button variant="quiet" label={t('absence.choose.later')} onPress={() => setFrom(nextDay)} />}
            </Row>
          </>
        )}
      </Loaded>
    </Dialog>
  );
}
