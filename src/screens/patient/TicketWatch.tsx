import {StackActions, type NavigationAction, type Route} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useDevice} from '#common/client/identity';
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {ticketRoutes} from '#common/contract/tickets';
import {useLocalRecords} from '#common/data/patient/localRecords';
import {useHeldTickets, type CurrentTicket} from '#common/data/patient/myTicket';
import {useView} from '#common/data/useView';
import {useTranslations, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {keepSoundReady} from '#common/platform/attention';
import type {RootRoutes} from '#common/routes';
import {useDelayAlert} from './useDelayAlert';
import {useLeaveAlert, useTicketAlerts} from './useTicketAlerts';

interface Props {
  front?: Route<string>;
  dispatch: (action: NavigationAction) => void;
}

function BookingWatch({forecast, onTimeToLeave}: Pick<OwnBooking, 'forecast'> & {onTimeToLeave: () => void}): null {
  useEffect(keepSoundReady, []);
  useLeaveAlert(forecast?.alertedAt, onTimeToLeave);
  useDelayAlert(forecast?.alertedAt ? 'sentOff' : 'atHome');
  return null;
}

type InPractice = Required<Props> & {code: string};

const shownBy = (front: Route<string>): Partial<RootRoutes['MyWait']> => front.params ?? {};

const sayLeave = (label: string, onPress: () => void): void =>
  toast(useTranslations.getState().patient('cards.leave_now'), {action: {label, onPress}});

function TicketAlerts({ticket, code, front, dispatch}: InPractice & {ticket: CurrentTicket}): null {
  const t = useWords();
  useEffect(keepSoundReady, []);
  const shown = shownBy(front);
  // Join goes on to My wait by itself as soon as there is a ticket.
  const goesThere = shown.ticketId === ticket.id || (front.name === 'JoinQueue' && shown.code === code);
  // On top of what is open, so that nothing typed is lost.
  const openMyWait = (): void => dispatch(StackActions.push('MyWait', {code, ticketId: ticket.id}));
  useTicketAlerts(ticket, {
    onCall: () => goesThere || openMyWait(),
    onTimeToLeave: () => goesThere || sayLeave(t('wait.title'), openMyWait),
  });
  return null;
}

function Watch(props: InPractice): ReactNode {
  const {code, front, dispatch} = props;
  const t = useWords();
  const {ticket, others = []} = useView('patient', ticketRoutes.current, {params: {code}}).data ?? {};
  const isBooked = useLocalRecords(({visits}) => visits.some(visit => visit.code === code));
  const bookings = useView('patient', bookingRoutes.mine, isBooked ? {params: {code}} : null).data?.items;
  useEffect(() => {
    useHeldTickets.setState({[code]: ticket});
    return () => useHeldTickets.setState({[code]: undefined});
  }, [code, ticket]);

  const showsBookings = shownBy(front).code === code && ['PracticeHome', 'MyAppointments'].includes(front.name);
  const openBookings = (): void => dispatch(StackActions.push('MyAppointments', {code}));
  const onTimeToLeave = (): unknown => showsBookings || sayLeave(t('booking.mine'), openBookings);
  return (
    <>
      {[ticket, ...others].map(one => one && <TicketAlerts key={one.id} {...props} ticket={one} />)}
      {bookings?.map(({id, forecast}) => forecast?.leaveAt && <BookingWatch key={id} {...{forecast, onTimeToLeave}} />)}
    </>
  );
}

/** Follows the device's tickets and appointments in all of its practices, so that a call or an alert reaches the patient on any of their screens. */
export function TicketWatch({front, dispatch}: Props): ReactNode {
  const saved = useDevice(device => device.savedPractices);
  const deviceId = useDevice(device => device.deviceId);
  // The same browser may be a desk or a TV, which no patient's call may take over.
  if (!front || front.name === 'Staff' || front.name === 'Display') return null;
  return saved.map(({code}) => <Watch key={deviceId + code} {...{code, front, dispatch}} />);
}
