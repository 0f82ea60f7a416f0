import {StackActions, type NavigationAction, type Route} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useDevice} from '#common/client/identity';
import {ticketRoutes} from '#common/contract/tickets';
import {useHeldTickets} from '#common/data/patient/myTicket';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {keepSoundReady} from '#common/platform/attention';
import type {RootRoutes} from '#common/routes';
import {useTicketAlerts} from './useTicketAlerts';

interface Props {
  front?: Route<string>;
  dispatch: (action: NavigationAction) => void;
}

function Watch({code, front, dispatch}: Required<Props> & {code: string}): null {
  const t = useWords();
  const ticket = useView('patient', ticketRoutes.current, {params: {code}}).data?.ticket;
  const ticketId = ticket?.id;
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
  useTicketAlerts(ticket, {
    onCall: () => goesThere || openMyWait(),
    onTimeToLeave: () =>
      goesThere || toast(t('cards.leave_now'), {action: {label: t('wait.title'), onPress: openMyWait}}),
  });
  return null;
}

/** Follows the device's tickets in all of its practices, so that a call reaches the patient on any of their screens. */
export function TicketWatch({front, dispatch}: Props): ReactNode {
  const saved = useDevice(device => device.savedPractices);
  const deviceId = useDevice(device => device.deviceId);
  // The same browser may be a desk or a TV, which no patient's call may take over.
  if (!front || front.name === 'Staff' || front.name === 'Display') return null;
  return saved.map(({code}) => <Watch key={deviceId + code} {...{code, front, dispatch}} />);
}
