import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {bookingRoutes, type Booking} from '#common/contract/bookings';
import type {FreeSlot} from '#common/contract/slots';
import {useMyBookings} from '#common/data/patient/myBookings';
import {useFields} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Cancelled} from '../shared/Cancelled';
import {lastPerson} from '../shared/ForWhom';
import {PatientScreen} from '../shared/PatientScreen';
import {ChooseSlot, type SlotSearch} from './ChooseSlot';
import {Confirmation} from './Confirmation';
import {ConfirmSlot} from './ConfirmSlot';
import {useConfirmed} from './useConfirmed';

/** Three steps on one route, so that what was typed outlives a change of slot. */
export default function Book({navigation, route}: PatientScreenProps<'Book'>): ReactElement {
  const {code, moveFrom} = route.params;
  const t = useWords();
  const listed = useMyBookings().data?.items;
  const mine = listed ?? [];
  const [search, setSearch] = useState<SlotSearch>({});
  const [slot, setSlot] = useState<FreeSlot>();
  const [answer, setAnswer] = useState<Booking>();
  const fields = useFields(bookingRoutes.book.body, {...lastPerson(), reason: ''});

  const moving = mine.find(({id, state}) => id === moveFrom && state === 'booked');
  const {booking: booked, erased} = useConfirmed(listed, slot?.id, answer) ?? {};
  usePreventRemove(Boolean(slot && !booked), () => setSlot(undefined));

  const showMine = (): void => navigation.popTo('MyAppointments', {code});
  if (booked && (erased || booked.state === 'cancelled')) {
    return (
      <PatientScreen key="cancelled" title={t('booking.cancelled')} onBack={showMine}>
        <Cancelled
          booking={{...booked, state: 'cancelled'}}
          byPractice={booked.state === 'cancelled'}
          onSeen={showMine}
        />
      </PatientScreen>
    );
  }
  if (booked) {
    return (
      <Confirmation booking={booked} onShowMine={showMine} onDone={() => navigation.popTo('PracticeHome', {code})} />
    );
  }
  if (slot) {
    return <ConfirmSlot key={slot.id} {...{slot, moving, fields}} onChoose={setSlot} onBooked={setAnswer} />;
  }
  return (
    <ChooseSlot
      {...{mine, moving}}
      search={{queueId: moving?.queueId, ...search}}
      onSearch={changes => setSearch({...search, ...changes})}
      onChoose={setSlot}
      onShowMine={showMine}
    />
  );
}
