import {usePreventRemove} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {bookingRoutes, type Booking} from '#common/contract/bookings';
import {kindRoutes} from '#common/contract/kinds';
import type {FreeSlot} from '#common/contract/slots';
import {useMyBookings} from '#common/data/patient/myBookings';
import {useKnownAddresses} from '#common/data/patient/contact';
import {useKeepDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {useFields} from '#common/data/useFields';
import {useNow} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {bookingsLeft, timesOf} from '#common/domain/booking/booking';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {Cancelled} from '../shared/Cancelled';
import {lastPerson} from '../shared/ForWhom';
import {PatientScreen} from '../shared/PatientScreen';
import {ChooseKind} from './ChooseKind';
import {ChooseSlot, type SlotSearch} from './ChooseSlot';
import {Confirmation} from './Confirmation';
import {ConfirmSlot, type Details} from './ConfirmSlot';
import {LimitReached} from './LimitReached';
import {useConfirmed} from './useConfirmed';

const DRAFT = 'booking';

interface Picked {
  slot?: FreeSlot;
  kindId?: string;
}

/** So that a reload returns to the form. */
interface Draft extends Picked {
  slot: FreeSlot;
  typed: Details['values'];
}

/** Its steps share one route, so that what was typed outlives a change of slot. */
export default function Book({navigation, route}: PatientScreenProps<'Book'>): ReactElement {
  const {code, moveFrom, kind: kindId} = route.params;
  const t = useWords();
  const listed = useMyBookings().data?.items;
  const mine = listed ?? [];
  const held = mine.filter(({linked}) => !linked).map(booking => ({...timesOf(booking), state: booking.state}));
  const now = useNow(MINUTE);
  const left = bookingsLeft(held, now);
  const kinds = useView('patient', kindRoutes.offered, {params: {code}});
  const [search, setSearch] = useState<SlotSearch>({});
  const saved = useSavedDraft<Draft>(DRAFT);
  const draft = moveFrom ? undefined : saved;
  const [picked, setPicked] = useState<Picked>(draft && Date.parse(draft.slot.start) > now ? draft : {});
  const [answer, setAnswer] = useState<Booking>();
  const fields = useFields(bookingRoutes.book.body, {
    ...lastPerson(),
    ...useKnownAddresses(),
    reason: '',
    ...draft?.typed,
  });

  const moving = mine.find(({id, state}) => id === moveFrom && state === 'booked');
  const chosen = moving ? undefined : kinds.data?.items.find(({id}) => id === kindId);
  const kind = moving?.kind ?? chosen;
  // A time was picked for its kind, and goes if the practice withdraws that.
  const slot = picked.kindId === kind?.id ? picked.slot : undefined;
  const setSlot = (next?: FreeSlot): void => setPicked({slot: next, kindId: kind?.id});
  const {booking: booked, erased} = useConfirmed(listed, picked.slot?.id, answer) ?? {};
  const unsent =
    picked.slot && !booked && !moveFrom ? {slot: picked.slot, kindId: picked.kindId, typed: fields.values} : null;
  useKeepDraft<Draft>(DRAFT, unsent, other => other && fields.set(other.typed));

  function chooseKind(id?: string): void {
    setSlot(undefined);
    setSearch({});
    navigation.setParams({kind: id});
  }

  const showMine = (): void => navigation.popTo('MyAppointments', {code});
  usePreventRemove(Boolean((slot ?? chosen) && !booked), ({data: {action}}) => {
    if (action.type === 'POP_TO') navigation.dispatch(action);
    else if (slot) setSlot(undefined);
    else chooseKind();
  });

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
  if (!moving && !slot && left <= 0) return <LimitReached onShowMine={showMine} />;
  if (!moving && !kinds.data) {
    return (
      <PatientScreen title={t('booking.title')}>
        <Loaded view={kinds}>{() => null}</Loaded>
      </PatientScreen>
    );
  }
  if (!moving && !chosen && kinds.data?.items.length) {
    return <ChooseKind kinds={kinds.data.items} onChoose={({id}) => chooseKind(id)} />;
  }
  if (slot) {
    return <ConfirmSlot key={slot.id} {...{slot, kind, moving, fields}} onChoose={setSlot} onBooked={setAnswer} />;
  }
  return (
    <ChooseSlot
      {...{kind, moving}}
      isLast={!moving && left === 1}
      search={{queueId: moving?.queueId, ...search}}
      onSearch={changes => setSearch({...search, ...changes})}
      onChoose={setSlot}
      onOtherKind={chosen && (() => chooseKind())}
    />
  );
}
