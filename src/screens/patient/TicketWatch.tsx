import {StackActions, type NavigationAction, type Route} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useDevice} from '#common/client/identity';
import {bookingRoutes, type OwnBooking} from '#common/contract/bookings';
import {ticketRoutes} from '#common/contract/tickets';
import {useLocalRecords} from '#common/data/patient/localRecords';
import {useHeldTickets} from '#common/data/patient/myTicket';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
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

function Watch({code, front, dispatch}: Required<Props> & {code: string}): ReactNode {
  const t = useWords();
  const ticket = useView('patient', ticketRoutes.current, {params: {code}}).data?.ticket;
  const ticketId = ticket?.id;
  const isBooked = useLocalRecords(({visits}) => visits.some(visit => visit.code === code));
  const bookings = useView('patient', bookingRoutes.mine, isBooked ? {params: {code}} : null).data?.items;
  useEffect(() => {
    useHeldTickets.setState({[code]: ticket});
    return () => useHeldTickets.setState({[code]: undefined});
  }, [code, ticket]);
  useEffect(() => (ticketId ? keepSoundReady() : undefined), [ticketId]);

  const shown: Partial<RootRoutes['MyWait']> = front.params ?? {};
  // Join goes on to My wait by itself as soon as there is a ticket.
  const goesThere = shown.ticketId === ticketId || (front.name === 'JoinQueue' && shown.code === code);
  // On top of what is open, so that nothing typed is lost.
  const openMyWait = (): void => dispatch(StackActions.push('MyWait', {code, ticketId}));
  const sayLeave = (label: string, onPress: () => void): void =>
    toast(t('cards.leave_now'), {action: {label, onPress}});
  useTicketAlerts(ticket, {
    onCall: () => goesThere || openMyWait(),
    onTimeToLeave: () => goesThere || sayLeave(t('wait.title'), openMyWait),
  });

  const showsBookings = shown.code === code && ['PracticeHome', 'MyAppointments'].includes(front.name);
  const openBookings = (): void => dispatch(StackActions.push('MyAppointments', {code}));
  const onTimeToLeave = (): unknown => showsBookings || sayLeave(t('booking.mine'), openBookings);
  return bookings?.map(
    ({id, forecast}) => forecast?.leaveAt && <BookingWatch key={id} {...{forecast, onTimeToLeave}} />,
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
