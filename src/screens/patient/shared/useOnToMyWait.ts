import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {StackNavigationProp} from '@react-navigation/stack';
import {useEffect} from 'react';
import {useCurrentTicket} from '../../../common/data/patient/myTicket';
import {usePractice} from '../../../common/data/practice';
import type {RootRoutes} from '../../../common/routes';

/** Replaces the screen by My wait once the device holds a ticket, whether just taken here or earlier. */
export function useOnToMyWait(): void {
  const {code} = usePractice();
  const navigation = useNavigation<StackNavigationProp<RootRoutes>>();
  const inFront = useIsFocused();
  const ticketId = useCurrentTicket()?.id;
  useEffect(() => {
    if (ticketId && inFront) navigation.replace('MyWait', {code, ticketId});
  }, [navigation, code, ticketId, inFront]);
}
