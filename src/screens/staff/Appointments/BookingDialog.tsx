import {useState, type ReactElement} from 'react';
import {agendaRoutes} from '#common/contract/agenda';
import {bookingRoutes, checkInRoutes, type StaffBooking} from '#common/contract/bookings';
import {printRoutes} from '#common/contract/print';
import {act, useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {STEP_MINUTES} from '#common/domain/booking/agenda';
import {isOver, staffMayCheckIn, timesOf} from '#common/domain/booking/booking';
import {useStaffWords} from '#common/i18n';
import {confirm, toast, toastWithUndo} from '#common/overlays';
import {printPdf} from '#common/platform/files';
import {toastIfFailed} from '#common/toastIfFailed';
import {SlotSummary} from '#components/booking/SlotSummary';
import {Dialog} from '#components/overlays/Dialog';
import {Menu, type MenuItem} from '#components/overlays/Menu';
import {RankedActions} from '#components/overlays/RankedActions';
import type {ButtonProps} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {checkInAtDesk} from '../shared/checkInAtDesk';
import {useDeskContact} from '../shared/contact/useDeskContact';
import {RecordReach} from '../shared/RecordReach';
import {removeAndBlock} from '../shared/removeAndBlock';
import {CorrectDialog} from './CorrectDialog';
import {howTold, NOT_TOLD} from './howTold';
import {useActOnBooking} from './useActOnBooking';
import type {Calendar} from './useCalendar';
import {useMove} from './useMove';
import {useStandingBooking} from './useStandingBooking';

interface Props {
  opened: StaffBooking;
  calendar: Calendar;
  onClose: () => void;
  onMove: (booking: StaffBooking) => void;
  onSqueezeIn: (beside: StaffBooking) => void;
  /** A patient has to be phoned. */
  onTell: () => void;
}

async function printSlip(id: string): Promise<void> {
  const slip = await act('staff', printRoutes.appointmentSlip, {params: {id}, query: {}});
  if (slip.ok) await toastIfFailed(printPdf({name: 'appointment.pdf', bytes: slip.answer}));
}

function Patient({booking}: {booking: StaffBooking}): ReactElement {
  const t = useStaffWords();
  const {date, time} = useTimes();
  return (
    <Stack gap="xs">
      {booking.reason && <Text>{booking.reason}</Text>}
      {booking.birthDate && <Text>{t('appointments.born', {date: date(booking.birthDate)})}</Text>}
      <Row wrap>
        {booking.state === 'checked_in' && <Status tone="success" label={t('appointments.states.checked_in')} />}
        <Status
          icon={booking.hasDevice ? 'smartphone' : 'phone'}
          label={t(booking.hasDevice ? 'appointments.inApp' : 'appointments.byPhone')}
        />
        {booking.squeezed && <Status icon="zap" label={t('appointments.squeezed')} />}
        {booking.state === 'booked' && booking.excusedUntil && (
          <Status tone="info" icon="clock" label={t('appointments.toldOfDelay', {time: time(booking.excusedUntil)})} />
        )}
        {booking.wantsEarlier && <Status icon="fast-forward" label={t('appointments.wantsEarlier')} />}
      </Row>
    </Stack>
  );
}

export function BookingDialog({opened, calendar, onClose, onMove, onSqueezeIn, onTell}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const offline = Boolean(useOffline());
  const checkIn = useAction('staff', checkInRoutes.checkIn, {inline: true});
  const actOn = useActOnBooking();
  const move = useMove(calendar);
  const [correcting, setCorrecting] = useState(false);
  const standing = useStandingBooking(opened);
  const contact = useDeskContact(opened.id);
  const booking = standing ?? opened;
  const {id, name, state, start, minutes, queueId} = booking;
  const column = calendar.columns.data?.find(one => one.queueId === queueId && one.day === times.dayOf(start));
  const waiting = standing?.state === 'booked';

  async function cancel(andBlock: boolean, mustPhone: boolean): Promise<void> {
    const asShown = {params: {id}, shown: {state, start, queueId}};
    const done = await (andBlock
      ? actOn(booking, agendaRoutes.cancelAndBlock, asShown)
      : actOn(booking, bookingRoutes.cancelById, {...asShown, query: {}}));
    if (!done) return;
    if (mustPhone) return onTell();
    toast(t('appointments.bookingCancelled'));
    onClose();
  }

  async function askAndCancel(): Promise<void> {
    const told = await howTold(booking);
    const sure = await confirm({
      title: t('appointments.cancelQuestion', {name}),
      body: `${t(told)}\n\n${t('appointments.timeAfterwards')}`,
      confirmLabel: t('appointments.cancelBooking'),
      alternative: {label: t('appointments.cancelAndBlock'), onPress: () => void cancel(true, told === NOT_TOLD)},
      cancelLabel: t('appointments.keepBooking'),
      destructive: true,
    });
    if (sure) await cancel(false, told === NOT_TOLD);
  }

  async function enterQueue(): Promise<void> {
    const done = await checkInAtDesk(booking, checkIn.run);
    if (!done) return;
    toastWithUndo(t('appointments.checkedIn', {name}), () =>
      act('staff', checkInRoutes.undo, {params: {id}, shown: {ticketId: done.ticketId}}),
    );
    onClose();
  }

  if (correcting) return <CorrectDialog booking={standing} onClose={() => setCorrecting(false)} />;

  const lengthen = (by: number): MenuItem | false =>
    column !== undefined &&
    minutes + by > 0 && {
      icon: by > 0 ? 'plus' : 'minus',
      label: t(by > 0 ? 'appointments.longer' : 'appointments.shorter', {minutes: STEP_MINUTES}),
      onPress: () => void move({booking, column, start: Date.parse(start), minutes: minutes + by}),
    };
  const more: (MenuItem | false)[] = [
    {icon: 'edit-2', label: t('appointments.correct'), onPress: () => setCorrecting(true)},
    lengthen(STEP_MINUTES),
    lengthen(-STEP_MINUTES),
    !isOver(booking, calendar.now) && {
      icon: 'zap',
      label: t('appointments.squeezeHere'),
      onPress: () => onSqueezeIn(booking),
    },
    {icon: 'message-circle', label: t('contact.write.action'), divided: true, onPress: () => contact.open('write')},
    {icon: 'at-sign', label: t('contact.edit'), onPress: () => contact.open('address')},
    {icon: 'link', label: t('contact.link'), onPress: () => contact.open('link')},
    {icon: 'printer', label: t('contact.slip'), onPress: () => void printSlip(id)},
    booking.hasDevice &&
      !booking.visited && {
        icon: 'slash',
        label: t('source.remove'),
        destructive: true,
        divided: true,
        onPress: () => void removeAndBlock(id, {onRemoved: onClose}),
      },
  ];
  const mayCheckIn = waiting && staffMayCheckIn(timesOf(booking), calendar.now, times.timeZone);
  const likely: ButtonProps[] = [
    {
      icon: 'repeat',
      label: t('appointments.move'),
      onPress() {
        onMove(booking);
        onClose();
      },
    },
    {icon: 'x', label: t('appointments.cancelBooking'), onPress: () => void askAndCancel()},
  ];
  if (mayCheckIn)
    likely.unshift({icon: 'log-in', label: t('appointments.checkIn'), busy: checkIn.busy, onPress: enterQueue});
  const actions = standing && (
    <RankedActions likely={waiting ? likely : []} disabled={offline}>
      <Menu
        label={t('board.group.more')}
        text={t('board.group.more')}
        variant="quiet"
        disabled={offline}
        items={more}
      />
    </RankedActions>
  );
  return (
    <Dialog title={name} onClose={onClose} actions={actions}>
      <SlotSummary slot={booking} queueName={calendar.queueName(queueId)} struck={!standing} />
      {standing ? (
        <>
          <Patient booking={booking} />
          <RecordReach recordId={id} />
          {contact.details}
          {offline && <Text color="warning">{t('board.offlineHint')}</Text>}
        </>
      ) : (
        <Notice text={t('appointments.isCancelled')} />
      )}
    </Dialog>
  );
}
