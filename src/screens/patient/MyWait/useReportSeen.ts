import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {call} from '#common/client/call';
import {ticketRoutes, type Ticket} from '#common/contract/tickets';
import {useOffline} from '#common/data/useOffline';

/** Tells the desk once the call is really before the patient's eyes, not in a pocket or a background tab. */
export function useReportSeen({id, callSeen, lastCalledAt}: Ticket): void {
  const online = !useOffline();
  const due = useIsFocused() && online && !callSeen;
  useEffect(() => {
    if (!due) return;
    const report = (state: string): void => {
      // If this fails the desk goes on reading "not seen", which is the safe side.
      if (state === 'active')
        call('patient', ticketRoutes.change, {params: {id}, body: {callSeen: true}}).catch(() => {});
    };
    report(AppState.currentState);
    const watching = AppState.addEventListener('change', report);
    return () => watching.remove();
  }, [id, due, lastCalledAt]);
}
