import type {ReactElement} from 'react';
import type {StaffBooking} from '#common/contract/bookings';
import {queueRoutes} from '#common/contract/queues';
import type {Found} from '#common/contract/search';
import type {BoardTicket} from '#common/contract/tickets';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {Tags} from '#components/board/Tags';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Note} from '#components/ui/Note';

interface Props {
  label: string;
  found: Found;
  onTicket: (ticket: BoardTicket) => void;
  onBooking: (booking: StaffBooking) => void;
}

/** What the search has found, on the board and in the calendar alike. */
export function SearchResults({label, found, onTicket, onBooking}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const queues = useView('staff', queueRoutes.list, {}).data?.items;
  const detailOf = (when: string, {queueId, birthDate}: BoardTicket | StaffBooking): string =>
    [
      when,
      queues?.find(({id}) => id === queueId)?.name,
      birthDate && t('appointments.born', {date: times.date(birthDate)}),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <>
      <List label={label}>
        {[
          ...found.tickets.map(ticket => (
            <ListRow
              key={ticket.id}
              icon="list"
              title={ticket.patientName}
              detail={detailOf(t('search.ticket', {number: ticket.number}), ticket)}
              trailing={<Tags ticket={ticket} />}
              onPress={() => onTicket(ticket)}
            />
          )),
          ...found.bookings.map(booking => (
            <ListRow
              key={booking.id}
              icon="calendar"
              title={booking.name}
              detail={detailOf(times.dayAndTime(booking.start), booking)}
              onPress={() => onBooking(booking)}
            />
          )),
        ]}
      </List>
      {found.more && <Note>{t('search.more')}</Note>}
    </>
  );
}
