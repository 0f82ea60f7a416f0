import type {ReactElement} from 'react';
import {checkInRoutes, type OwnBooking} from '#common/contract/bookings';
import {useMyBookings} from '#common/data/patient/myBookings';
import {useAction} from '#common/data/useAction';
import {useTimes} from '#common/data/useTimes';
import {CHECK_IN_MINUTES, dueAtOf, ownCheckIn, timesOf} from '#common/domain/booking/booking';
import {mayComeAlong} from '#common/domain/booking/together';
import {MINUTE, type Instant} from '#common/domain/time';
import {useComma, useWords} from '#common/i18n';
import {unlockSound} from '#common/platform/attention';
import {Button} from '#components/ui/Button';
import {Note} from '#components/ui/Note';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

interface Props {
  booking: OwnBooking;
  now: Instant;
  onTicket: (ticketId: string) => void;
}

export function CheckIn({booking, now, onTicket}: Props): ReactElement {
  const t = useWords();
  const comma = useComma();
  const times = useTimes();
  const checkIn = useAction('patient', checkInRoutes.checkIn);
  const mine = useMyBookings().data?.items ?? [];
  const {id, ticketId} = booking;
  const start = Date.parse(booking.start);
  const phase = ownCheckIn(timesOf(booking), now);
  const party = mine.filter(
    other =>
      other.state === 'booked' &&
      !other.doctorAbsent &&
      !other.dayClosed &&
      mayComeAlong(timesOf(booking), timesOf(other), now),
  );

  async function enterQueue(together?: string[]): Promise<void> {
    unlockSound();
    const outcome = await checkIn.run({params: {id}, body: {together}});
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
  if (booking.doctorAbsent) {
    const canMove = dueAtOf(timesOf(booking)) > now;
    const text = t(canMove ? 'away.bookingText' : 'away.bookingPastText');
    return <Notice tone="warning" title={t('away.booking')} text={text} />;
  }
  if (phase === 'open' && party.length > 1) {
    const names = [...new Set(party.map(({name, start: time}) => name || times.time(time)))];
    return (
      <Stack gap="s">
        <OnlineButton
          icon="users"
          label={t('family.checkInAll')}
          busy={checkIn.busy}
          onPress={() => enterQueue(party.map(other => other.id).filter(other => other !== id))}
        />
        <Note>{t('family.together', {names: names.join(comma)})}</Note>
        <OnlineButton
          variant="quiet"
          label={t('family.checkInOnly', {name: (names.length > 1 && booking.name) || times.time(start)})}
          busy={checkIn.busy}
          onPress={() => enterQueue()}
        />
      </Stack>
    );
  }
  if (phase === 'open') {
    return (
      <Stack gap="s">
        <OnlineButton icon="log-in" label={t('booking.checkIn')} busy={checkIn.busy} onPress={() => enterQueue()} />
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
