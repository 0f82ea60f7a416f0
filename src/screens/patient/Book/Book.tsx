import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useDevice} from '../../../common/api/identity';
import {bookingRoutes, type Booking} from '../../../common/contract/bookings';
import type {FreeSlot} from '../../../common/contract/slots';
import {useMyBookings} from '../../../common/data/patient/myBookings';
import {useFields} from '../../../common/data/useFields';
import type {PatientScreenProps} from '../../../common/routes';
import {ChooseSlot, type SlotSearch} from './ChooseSlot';
import {Confirmation} from './Confirmation';
import {ConfirmSlot} from './ConfirmSlot';

/** Three steps on one route, so that what was typed outlives a change of slot. */
export default function Book({navigation, route}: PatientScreenProps<'Book'>): ReactElement {
  const {code, moveFrom} = route.params;
  const mine = useMyBookings().data?.items ?? [];
  const [search, setSearch] = useState<SlotSearch>({});
  const [slot, setSlot] = useState<FreeSlot>();
  const [answer, setAnswer] = useState<Booking>();
  const fields = useFields(bookingRoutes.book.body, {name: useDevice.getState().lastName, reason: '', birthDate: ''});

  const moving = mine.find(({id, state}) => id === moveFrom && state === 'booked');
  // The live list also confirms a booking whose answer was lost on the way.
  const booked = mine.find(({slotId, state}) => slotId === slot?.id && state !== 'cancelled') ?? answer;
  usePreventRemove(Boolean(slot && !booked), () => setSlot(undefined));

  const showMine = (): void => navigation.popTo('MyAppointments', {code});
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
