import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useCurrentTicket} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import type {RootNavigation} from '#common/routes';

/** Replaces the screen by My wait once the device holds a ticket, whether just taken here or earlier. */
export function useOnToMyWait({except}: {except?: string} = {}): void {
  const {code} = usePractice();
  const navigation = useNavigation<RootNavigation>();
  const inFront = useIsFocused();
  const ticketId = useCurrentTicket()?.id;
  useEffect(() => {
    if (ticketId && ticketId !== except && inFront) navigation.replace('MyWait', {code, ticketId});
  }, [navigation, code, ticketId, except, inFront]);
}
