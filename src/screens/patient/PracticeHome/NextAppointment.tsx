import type {ReactElement} from 'react';
import {useMyBookings} from '../../../common/data/patient/myBookings';
import {useNow} from '../../../common/data/useTimes';
import {isOver} from '../../../common/domain/booking';
import {MINUTE} from '../../../common/domain/time';
import {useWords} from '../../../common/i18n';
import {List} from '../../../components/List';
import {ListRow} from '../../../components/ListRow';
import {useWhen} from '../shared/useWhen';

export function NextAppointment({onOpen}: {onOpen: () => void}): ReactElement | null {
  const t = useWords();
  const when = useWhen();
  const now = useNow(MINUTE);
  const next = useMyBookings().data?.items.find(booking => booking.state === 'booked' && !isOver(booking, now));
  if (!next) return null;
  return (
    <List>
      <ListRow icon="calendar" title={t('home.nextAppointment')} detail={when(next.start)} onPress={onOpen} />
    </List>
  );
}
