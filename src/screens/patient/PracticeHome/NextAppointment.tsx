import type {ReactElement} from 'react';
import {useMyBookings} from '#common/data/patient/myBookings';
import {useIsFamily} from '#common/data/patient/people';
import {useNow} from '#common/data/useTimes';
import {isOver} from '#common/domain/booking/booking';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Text} from '#components/ui/Text';
import {latePart} from '#screens/lateScreen';
import {BookingForecast} from '../shared/BookingForecast';
import {useWhen} from '../shared/useWhen';

const CannotTakePlace = latePart(() => import('./CannotTakePlace'));

/** With whether the doctor is on time, and when to leave. A family's go by their patients' names. */
export function TodaysAppointments({onOpen}: {onOpen: () => void}): ReactElement | null {
  const t = useWords();
  const isFamily = useIsFamily();
  const todays = useMyBookings().data?.items.filter(({forecast}) => forecast) ?? [];
  const rows = todays.flatMap(({id, name, start, forecast}) =>
    forecast ? (
      <ListRow key={id} title={((isFamily || todays.length > 1) && name) || t('home.nextAppointment')} onPress={onOpen}>
        <BookingForecast {...{start, forecast}} />
      </ListRow>
    ) : (
      []
    ),
  );
  return rows.length > 0 ? <List>{rows}</List> : null;
}

export function NextAppointment({onOpen}: {onOpen: () => void}): ReactElement | null {
  const t = useWords();
  const when = useWhen();
  const isFamily = useIsFamily();
  const now = useNow(MINUTE);
  const next = useMyBookings().data?.items.find(
    each => each.state === 'booked' && (each.forecast || !isOver(each, now)),
  );
  if (!next || next.forecast) return null;
  return (
    <List>
      <ListRow icon="calendar" title={t('home.nextAppointment')} detail={when(next.start)} onPress={onOpen}>
        {isFamily && next.name ? <Text variant="small">{t('cards.forPerson', {name: next.name})}</Text> : null}
        {next.doctorAbsent && <CannotTakePlace />}
      </ListRow>
    </List>
  );
}
