import {useState, type ReactElement} from 'react';
import type {Booking} from '#common/contract/bookings';
import {useMyBookings} from '#common/data/patient/myBookings';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Cancelled} from '../shared/Cancelled';
import {PatientCards} from '../shared/PatientCards';
import {PatientScreen} from '../shared/PatientScreen';
import {Appointment} from './Appointment';

export default function MyAppointments({navigation, route}: PatientScreenProps<'MyAppointments'>): ReactElement {
  const {code} = route.params;
  const t = useWords();
  const view = useMyBookings();
  // The server has erased it by now, so this is the last chance to take it out of the calendar.
  const [justCancelled, setJustCancelled] = useState<Booking>();
  const book = (): void => navigation.push('Book', {code});

  return (
    <PatientScreen key={justCancelled?.id} title={t('booking.mine')}>
      {justCancelled && <Cancelled booking={justCancelled} onSeen={() => setJustCancelled(undefined)} />}
      <PatientCards ticket={null} besideAppointments only="news" />
      <Loaded view={view}>
        {({items}) =>
          items.length === 0 ? (
            <Empty
              framed
              icon="calendar"
              title={t('booking.noneBooked')}
              hint={t('booking.noneBookedHint')}
              action={<Button label={t('booking.title')} onPress={book} />}
            />
          ) : (
            <>
              {items.map(booking =>
                booking.state === 'cancelled' ? (
                  <Cancelled key={booking.id} booking={booking} byPractice />
                ) : (
                  <Appointment
                    key={booking.id}
                    booking={booking}
                    onMove={() => navigation.push('Book', {code, moveFrom: booking.id})}
                    onTicket={ticketId => navigation.navigate('MyWait', {code, ticketId})}
                    onCancelled={() => setJustCancelled({...booking, state: 'cancelled'})}
                  />
                ),
              )}
              <Button variant="secondary" icon="plus" label={t('booking.bookAnother')} onPress={book} />
            </>
          )
        }
      </Loaded>
      <PatientCards ticket={null} besideAppointments only="reminders" />
    </PatientScreen>
  );
}
