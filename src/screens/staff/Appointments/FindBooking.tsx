import {useState, type ReactElement} from 'react';
import {bookingRoutes, type StaffBooking} from '#common/contract/bookings';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {isOver} from '#common/domain/booking/booking';
import {searchForPatient} from '#common/domain/input/search';
import {useStaffWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Dialog} from '#components/overlays/Dialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import type {Calendar} from './useCalendar';

interface Props {
  calendar: Calendar;
  onFound: (booking: StaffBooking) => void;
  onClose: () => void;
}

const MOST_SHOWN = 20;

/** Searches on this device, so that no name travels in a URL. */
export function FindBooking({calendar: {now, queueName}, onFound, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const [search, setSearch] = useState('');
  const view = useView('staff', bookingRoutes.list, {query: {}}, {memoryOnly: true});
  const isSought = searchForPatient(search);
  const matches = (view.data?.items ?? [])
    .filter(booking => (search.trim() ? isSought(booking) : !isOver(booking, now)))
    .slice(0, MOST_SHOWN);
  return (
    <Dialog title={t('appointments.find')} onClose={onClose}>
      <TextField
        label={t('appointments.findBy')}
        keypad="search"
        autoComplete="off"
        autoFocus
        value={search}
        onChangeText={setSearch}
        onSubmitEditing={() => matches[0] && onFound(matches[0])}
      />
      <Loaded view={view}>
        {() =>
          matches.length === 0 ? (
            <Empty icon="search" title={t('appointments.notFound')} />
          ) : (
            <List>
              {matches.map(booking => (
                <ListRow
                  key={booking.id}
                  title={booking.name}
                  detail={`${times.dayAndTime(booking.start)} · ${queueName(booking.queueId)}`}
                  onPress={() => onFound(booking)}
                />
              ))}
            </List>
          )
        }
      </Loaded>
    </Dialog>
  );
}
