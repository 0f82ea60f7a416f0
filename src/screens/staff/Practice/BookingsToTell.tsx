import {useNavigation, type NavigationProp} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {serverNow} from '#common/client/connection';
import {bookingRoutes} from '#common/contract/bookings';
import {useStaff} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {dayOf} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import type {StaffRoutes} from '#common/routes';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';

/** Names and phone numbers go with the practice, so this is the last chance to tell who has booked. */
export function BookingsToTell({onLeave}: {onLeave: () => void}): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation<NavigationProp<StaffRoutes>>();
  const {timeZone} = useStaff().practice;
  const booked = useView('staff', bookingRoutes.list, {query: {}});
  const untold = useView('staff', bookingRoutes.untold, {});
  const items = booked.data && untold.data && [...booked.data.items, ...untold.data.items];
  const view = {
    data: items?.map(({start}) => Date.parse(start)).filter(start => start > serverNow()),
    errorText: booked.errorText ?? untold.errorText,
    retry: () => [booked, untold].forEach(part => part.retry()),
  };

  function openFirst(starts: number[]): void {
    onLeave();
    navigation.navigate('Appointments', {day: dayOf(Math.min(...starts), timeZone)});
  }

  return (
    <Loaded view={view}>
      {starts =>
        starts.length > 0 && (
          <Notice
            tone="error"
            title={t('settings.delete.bookings', {count: starts.length})}
            text={t('settings.delete.tellFirst')}
          >
            <Row wrap>
              <Button variant="secondary" label={t('settings.delete.openBookings')} onPress={() => openFirst(starts)} />
            </Row>
          </Notice>
        )
      }
    </Loaded>
  );
}
