import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';
import type {StaffBooking} from '#common/contract/bookings';
import {useSearch} from '#common/data/staff/useSearch';
import {useTimes} from '#common/data/useTimes';
import {isActive} from '#common/domain/queue/states';
import {useStaffWords} from '#common/i18n';
import type {StaffTabProps} from '#common/routes';
import {makeStyles} from '#common/theme';
import {Note} from '#components/ui/Note';
import {Text} from '#components/ui/Text';
import {SearchResults} from '../shared/SearchResults';
import {openDialog} from './deskState';

interface Props {
  search: string;
  /** Today's, which the columns show. */
  bookings: readonly StaffBooking[];
}

/** What the board's search finds beyond its columns: ended tickets, and bookings on other days. */
export function FoundElsewhere({search, bookings}: Props): ReactElement | null {
  const t = useStaffWords();
  const styles = useStyles();
  const {dayOf} = useTimes();
  const navigation = useNavigation<StaffTabProps<'Board'>['navigation']>();
  const {data, errorText} = useSearch(search);
  if (!data) return errorText ? <Note style={styles.content}>{t('search.onlyBoard')}</Note> : null;
  const found = {
    tickets: data.tickets.filter(ticket => !isActive(ticket)),
    bookings: data.bookings.filter(({id}) => !bookings.some(today => today.id === id)),
    more: data.more,
  };
  if (found.tickets.length + found.bookings.length === 0)
    return data.more ? <Note style={styles.content}>{t('search.more')}</Note> : null;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.frame} contentContainerStyle={styles.content}>
      <Text variant="label" color="quiet" level={2}>
        {t('search.elsewhere')}
      </Text>
      <SearchResults
        label={t('search.elsewhere')}
        found={found}
        onTicket={ticket => openDialog({kind: 'ticket', ticket})}
        onBooking={({id, start}) => navigation.navigate('Appointments', {day: dayOf(start), bookingId: id})}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles(({size, space}) => ({
  frame: {flexGrow: 0, maxHeight: '40%', marginBottom: space.s},
  content: {maxWidth: size.page, gap: space.xs, paddingHorizontal: space.l},
}));
