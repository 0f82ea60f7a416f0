import type {ReactElement} from 'react';
import {bookingRoutes, checkInRoutes, type OwnBooking} from '#common/contract/bookings';
import {useQueueName} from '#common/data/patient/bookings';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useNow, useTimes} from '#common/data/useTimes';
import {CHECK_IN_MINUTES, dueAtOf, ownCheckIn, timesOf} from '#common/domain/booking/booking';
import {MINUTE, SECOND} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {confirm} from '#common/overlays';
import {unlockSound} from '#common/platform/attention';
import {KindAdvice} from '#components/booking/KindAdvice';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {CalendarButton, EarlierSwitch} from '../shared/BookingExtras';
import {RecordOptions} from '../shared/contact/RecordOptions';
import {Journey} from '../shared/Journey';

interface Props {
  booking: OwnBooking;
  onMove: () => void;
  onTicket: (ticketId: string) => void;
  onCancelled: () => void;
}

function CheckIn({booking, now, onTicket}: Props & {now: number}): ReactElement {
  const t = useWords();
  const times = useTimes();
  const checkIn = useAction('patient', checkInRoutes.checkIn);
  const {id, ticketId} = booking;
  const start = Date.parse(booking.start);
  const phase = ownCheckIn(timesOf(booking), now);

  async function enterQueue(): Promise<void> {
    unlockSound();
    const outcome = await checkIn.run({params: {id}, body: {}});
    if (outcome.ok && outcome.answer.ticketId) onTicket(outcome.answer.ticketId);
  }

  if (booking.visited) return <Status label={t('booking.visited')} icon="check" />;
  if (booking.state === 'checked_in') {
    return (
      <Stack gap="m">
        <Status tone="success" label={t('booking.checkedIn')} />
        {ticketId ? (
          <Button label={t('booking.showWait')} onPress={() => onTicket(ticketId)} />
        ) : (
          <Text color="quiet">{t('booking.calledByName')}</Text>
        )}
      </Stack>
    );
  }
  if (booking.dayClosed) return <Notice tone="warning" text={t('booking.problems.check_in_closed')} />;
  if (phase === 'open') {
    return (
      <Stack gap="s">
        <OnlineButton icon="log-in" label={t('booking.checkIn')} busy={checkIn.busy} onPress={enterQueue} />
        <Note>{t('booking.checkInHint')}</Note>
      </Stack>
    );
  }
  return (
    <Note>
      {phase === 'early'
        ? t('booking.checkInFrom', {time: times.time(start - CHECK_IN_MINUTES * MINUTE)})
        : t('booking.problems.check_in_late')}
    </Note>
  );
}

export function Appointment(props: Props): ReactElement {
  const {booking, onMove, onCancelled} = props;
  const t = useWords();
  const times = useTimes();
  const offline = useOffline();
  const now = useNow(5 * SECOND);
  const queueName = useQueueName()(booking.queueId);
  const cancel = useAction('patient', bookingRoutes.cancelById);
  const when = times.dayAndTime(booking.start);
  const ahead = dueAtOf(timesOf(booking)) > now;

  async function askAndCancel(): Promise<void> {
    const sure = await confirm({
      title: t('booking.cancelQuestion'),
      body: t('booking.cancelBody', {when}),
      confirmLabel: t('booking.cancelAppointment'),
      cancelLabel: t('booking.keep'),
      destructive: true,
    });
    if (sure && (await cancel.run({params: {id: booking.id}, query: {ifSequence: booking.sequence}})).ok) onCancelled();
  }

  return (
    <Card gap="l" role="group" aria-label={when}>
      <SlotSummary slot={booking} queueName={queueName} />
      <Stack gap="none">
        {booking.name ? <Text variant="label">{booking.name}</Text> : <Text color="quiet">{t('link.limited')}</Text>}
        {booking.reason && <Text color="quiet">{booking.reason}</Text>}
      </Stack>
      {booking.state === 'booked' && <KindAdvice kind={booking.kind} />}
      {booking.state === 'booked' && (ahead || booking.forecast) && <Journey booking={booking} />}
      <CheckIn {...props} now={now} />
      {booking.state === 'booked' && (
        <>
          {ahead && <CalendarButton booking={booking} />}
          {ahead && <EarlierSwitch booking={booking} />}
          <RecordOptions recordId={booking.id} />
          <Row wrap justify="space-between" gap="xs">
            {ahead && (
              <Button
                small
                variant="quiet"
                icon="repeat"
                label={t('booking.moveShort')}
                disabled={Boolean(offline)}
                onPress={onMove}
              />
            )}
            <OnlineButton
              small
              variant="quietDanger"
              label={t('booking.cancelAppointment')}
              busy={cancel.busy}
              onPress={askAndCancel}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
