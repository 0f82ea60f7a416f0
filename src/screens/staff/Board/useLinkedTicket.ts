import {useEffect} from 'react';
import {ticketRoutes} from '#common/contract/tickets';
import {useView} from '#common/data/useView';
import {toast} from '#common/overlays';
import type {StaffTabProps} from '#common/routes';
import {openDialog} from './deskState';

/** Opens the ticket that another screen has sent the desk here for. */
export function useLinkedTicket({navigation, route}: StaffTabProps<'Board'>): void {
  const id = route.params?.ticketId;
  const {data: ticket, errorText} = useView('staff', ticketRoutes.get, id ? {params: {id}} : null, {memoryOnly: true});
  useEffect(() => {
    if (ticket) openDialog({kind: 'ticket', ticket});
    else if (errorText) toast(errorText, {failed: ticketRoutes.get});
    else return;
    navigation.setParams({ticketId: undefined});
  }, [ticket, errorText, navigation]);
}
