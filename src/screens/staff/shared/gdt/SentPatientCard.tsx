import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {agendaRoutes} from '#common/contract/agenda';
import {checkInRoutes} from '#common/contract/bookings';
import {deskRoutes} from '#common/contract/desk';
import {gdtInRoutes, type SentPatient} from '#common/contract/gdt';
import {queueRoutes} from '#common/contract/queues';
import {fillInForm, putAwayWith} from '#common/data/staff/gdt/sentPatients';
import {act} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {fullName} from '#common/domain/gdt/patient';
import {SECOND} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {toastWithUndo} from '#common/overlays';
import type {RootNavigation} from '#common/routes';
import {useTheme} from '#common/theme';
import {Menu} from '#components/overlays/Menu';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {checkInAtDesk} from '../checkInAtDesk';
import {Person} from './Person';

/** A patient who is in the queue needs nothing more, and the board shows them. */
const SHOWN_WHEN_QUEUED = 30 * SECOND;

const OBSTACLES: Record<string, 'old' | 'expected' | 'closed'> = {
  gdt_old_file: 'old',
  gdt_expected: 'expected',
  queue_closed: 'closed',
  queue_full: 'closed',
  check_in_closed: 'closed',
};

const undoCheckIn = (id: string, ticketId: string | null): Promise<unknown> =>
  act('staff', checkInRoutes.undo, {params: {id}, shown: {ticketId}});

function PossibleBooking({id, patient}: {id: string; patient: SentPatient}): ReactElement | null {
  const t = useStaffWords();
  const times = useTimes();
  const booking = useView('staff', agendaRoutes.booking, {params: {id}}, {memoryOnly: true}).data;
  if (!booking) return null;

  const checkIn = async (): Promise<void> => {
    const done = await checkInAtDesk(booking, input => act('staff', checkInRoutes.checkIn, input, {inline: true}));
    if (!done) return;
    putAwayWith(patient.id, [done]);
    toastWithUndo(t('board.did.checkIn', {who: done.name}), () => undoCheckIn(id, done.ticketId));
  };
  const born = booking.birthDate && times.date(booking.birthDate);
  const about = [times.time(booking.start), booking.name, born].filter(Boolean).join(' · ');
  return <Button small variant="secondary" label={t('gdt.checkIn', {booking: about})} onPress={() => void checkIn()} />;
}

function Choices({patient}: {patient: SentPatient}): ReactElement {
  const t = useStaffWords();
  const navigation = useNavigation<RootNavigation>();
  const queues = useView('staff', queueRoutes.list, {}).data?.items ?? [];
  const {obstacle, bookingIds} = patient;

  function fillIn(queueId?: string): void {
    fillInForm(patient, queueId);
    navigation.navigate('Staff', {screen: queueId ? 'Board' : 'Appointments'});
  }

  const [only, second] = queues;
  const walkIn = {small: true, icon: 'user-plus', label: t('board.walkIn.open')} as const;
  return (
    <>
      {obstacle && <Text color="quiet">{t(`gdt.obstacles.${OBSTACLES[obstacle] ?? 'refused'}`)}</Text>}
      {bookingIds.length > 0 && (
        <Stack gap="s">
          <Text>{t('gdt.whichBooking')}</Text>
          {bookingIds.map(id => (
            <PossibleBooking key={id} {...{id, patient}} />
          ))}
        </Stack>
      )}
      <Row wrap>
        {second ? (
          <Menu
            {...walkIn}
            variant="primary"
            text={walkIn.label}
            items={queues.map(({id, name}) => ({label: name, onPress: () => fillIn(id)}))}
          />
        ) : (
          only && <Button {...walkIn} onPress={() => fillIn(only.id)} />
        )}
        <Button small variant="secondary" icon="calendar" label={t('gdt.book')} onPress={() => fillIn()} />
      </Row>
    </>
  );
}

/** A patient from the practice software: what has become of them, or what can be done. */
export function SentPatientCard({patient}: {patient: SentPatient}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {time} = useTimes();
  const {colors} = useTheme();
  const {id, ticket, checkedInId, undoId} = patient;
  const isQueued = ticket !== null;
  useEffect(() => {
    const timer = isQueued ? setTimeout(() => putAwayWith(id, []), SHOWN_WHEN_QUEUED) : undefined;
    return () => clearTimeout(timer);
  }, [id, isQueued]);

  const undo = checkedInId
    ? () => undoCheckIn(checkedInId, ticket?.id ?? null)
    : undoId && (() => act('staff', deskRoutes.undo, {params: {id: undoId}}));
  const state = checkedInId ? 'checkedIn' : undoId ? 'queued' : 'hasTicket';
  return (
    <Card role="group" aria-label={t('gdt.fromSoftware')} gap="s" style={{borderWidth: 2, borderColor: colors.brand}}>
      <Row align="flex-start">
        <Person {...patient} name={fullName(patient)} source={`${t('gdt.fromSoftware')} · ${time(patient.sentAt)}`} />
        <IconButton
          icon="x"
          label={words('common.dismiss')}
          onPress={() => void act('staff', gdtInRoutes.putAway, {params: {id}, body: {}})}
        />
      </Row>
      {ticket ? (
        <Row wrap justify="space-between">
          <Status tone="success" label={t(`gdt.states.${state}`, {number: ticket.number, queue: ticket.queueName})} />
          {undo ? <Button small variant="quiet" label={words('common.undo')} onPress={() => void undo()} /> : null}
        </Row>
      ) : (
        <Choices patient={patient} />
      )}
    </Card>
  );
}
