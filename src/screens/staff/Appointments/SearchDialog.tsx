import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import type {StaffBooking} from '#common/contract/bookings';
import type {BoardTicket} from '#common/contract/tickets';
import {useSearch} from '#common/data/staff/useSearch';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {TextField} from '#components/fields/TextField';
import {Dialog} from '#components/overlays/Dialog';
import {Empty} from '#components/screen/Empty';
import {Loaded} from '#components/screen/Loaded';
import {SearchResults} from '../shared/SearchResults';

interface Props {
  onBooking: (booking: StaffBooking) => void;
  onClose: () => void;
}

export function SearchDialog({onBooking, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation<StaffTabProps<'Appointments'>['navigation']>();
  const [typed, setTyped] = useState('');
  const view = useSearch(typed);

  function onTicket({id}: BoardTicket): void {
    onClose();
    navigation.navigate('Board', {ticketId: id});
  }

  function openFirst(): void {
    const [ticket, booking] = [view.data?.tickets[0], view.data?.bookings[0]];
    if (ticket) onTicket(ticket);
    else if (booking) onBooking(booking);
  }

  return (
    <Dialog title={t('search.title')} onClose={onClose}>
      <TextField
        label={t('search.by')}
        hint={t('search.hint')}
        keypad="search"
        autoComplete="off"
        autoFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={openFirst}
      />
      {typed.trim() !== '' && (
        <Loaded view={view}>
          {found =>
            found.tickets.length + found.bookings.length === 0 ? (
              <Empty icon="search" title={t('search.nobody')} />
            ) : (
              <SearchResults label={t('search.results')} {...{found, onTicket, onBooking}} />
            )
          }
        </Loaded>
      )}
    </Dialog>
  );
}
