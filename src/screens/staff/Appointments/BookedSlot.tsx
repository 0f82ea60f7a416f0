import type {ReactElement} from 'react';
import {bookingRoutes, checkInRoutes, type StaffBooking} from '#common/contract/bookings';
import {slotRoutes, type CalendarSlot} from '#common/contract/slots';
import {act, useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {staffMayCheckIn, timesOf} from '#common/domain/booking/booking';
import {useStaffWords} from '#common/i18n';
import {confirm, toast, toastWithUndo} from '#common/overlays';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Dialog} from '#components/overlays/Dialog';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Button} from '#components/ui/Button';
import {Divider} from '#components/ui/Divider';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';
import {checkInAtDesk} from '../shared/checkInAtDesk';
import {useActOnBooking} from './useActOnBooking';
import type {Calendar} from './useCalendar';

export interface SlotProps {
  slot: CalendarSlot;
  calendar: Calendar;
  onClose: () => void;
  onMove: (booking: StaffBooking) => void;
  /** A patient has to be phoned. */
  onTell: () => void;
}

function Patient({booking}: {booking: StaffBooking}): ReactElement {
  const t = useStaffWords();
  const {date, time} = useTimes();
  return (
    <Stack gap="xs">
      {booking.birthDate && <Text>{t('appointments.born', {date: date(booking.birthDate)})}</Text>}
      {booking.reason && <Text>{booking.reason}</Text>}
      {booking.phone && <PhoneLink number={booking.phone} />}
      <Row wrap>
        {booking.state === 'checked_in' && <Status tone="success" label={t('appointments.states.checked_in')} />}
        <Status
          icon={booking.hasDevice ? 'smartphone' : 'phone'}
          label={t(booking.hasDevice ? 'appointments.inApp' : 'appointments.byPhone')}
        />
        {booking.state === 'booked' && booking.excusedUntil && (
          <Status tone="info" icon="clock" label={t('appointments.toldOfDelay', {time: time(booking.excusedUntil)})} />
        )}
        {booking.wantsEarlier && <Status icon="fast-forward" label={t('appointments.wantsEarlier')} />}
      </Row>
    </Stack>
  );
}

export function BookedSlot({
  slot,
  booking,
  calendar,
  onClose,
  onMove,
  onTell,
}: SlotProps & {booking: StaffBooking}): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const offline = useOffline();
  const checkIn = useAction('staff', checkInRoutes.checkIn, {inline: true});
  const actOn = useActOnBooking();
  const {id, name, state, hasDevice} = booking;
  const waiting = state === 'booked';

  async function cancel(withSlot: boolean): Promise<void> {
    const sure = await confirm({
      title: t('appointments.cancelQuestion', {name}),
      body: `${t(withSlot ? 'appointments.slotGoes' : 'appointments.slotStays')} ${t(hasDevice ? 'appointments.getsCard' : 'appointments.getsNoCard')}`,
      confirmLabel: t('appointments.cancelBooking'),
      cancelLabel: t('appointments.keepBooking'),
      destructive: true,
    });
    if (!sure) return;
    const asShown = {params: {id: slot.id}, shown: {booking: {id, state}}};
    const done = await (withSlot
      ? actOn(booking, slotRoutes.change, {...asShown, body: {state: 'cancelled'}})
      : actOn(booking, bookingRoutes.cancel, {...asShown, query: {bookingId: id}}));
    if (!done) return;
    if (!hasDevice) return onTell();
    toast(t('appointments.bookingCancelled'));
    onClose();
  }

  async function enterQueue(): Promise<void> {
    const done = await checkInAtDesk(booking, checkIn.run);
    if (!done) return;
    const {ticketId} = done;
    toastWithUndo(t('appointments.checkedIn', {name}), () =>
      act('staff', checkInRoutes.undo, {params: {id}, shown: {ticketId}}),
    );
    onClose();
  }

  const actions = waiting && (
    <>
      {staffMayCheckIn(timesOf(booking), calendar.now, times.timeZone) && (
        <OnlineButton icon="log-in" label={t('appointments.checkIn')} busy={checkIn.busy} onPress={enterQueue} />
      )}
      <Button
        variant="secondary"
        icon="repeat"
        label={t('appointments.move')}
        disabled={Boolean(offline)}
        onPress={() => {
          onMove(booking);
          onClose();
        }}
      />
    </>
  );
  return (
    <Dialog title={name} onClose={onClose} actions={actions}>
      <SlotSummary slot={slot} queueName={calendar.queueName(slot.queueId)} />
      <Patient booking={booking} />
      {waiting && (
        <>
          <Divider />
          <Row wrap>
            <Button
              small
              variant="quietDanger"
              label={t('appointments.cancelBooking')}
              disabled={Boolean(offline)}
              onPress={() => void cancel(false)}
            />
            <Button
              small
              variant="quietDanger"
              label={t('appointments.cancelBoth')}
              disabled={Boolean(offline)}
              onPress={() => void cancel(true)}
            />
          </Row>
        </>
      )}
    </Dialog>
  );
}
