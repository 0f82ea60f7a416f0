import {StackActions, useNavigation, useRoute} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useDevice} from '#common/client/identity';
import {useHeldTickets} from '#common/data/patient/myTicket';
import {useWords} from '#common/i18n';
import type {RootRoutes} from '#common/routes';
import {makeStyles, useTheme} from '#common/theme';
import {Icon} from '#components/ui/Icon';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {callSentence} from './ticketWords';

/** Keeps a call in sight until it is answered or undone, on every screen that does not show that ticket itself. */
export function CallBanner(): ReactNode {
  const t = useWords();
  const styles = useStyles();
  const {calledPressed} = useTheme().colors;
  const navigation = useNavigation();
  const route = useRoute();
  const shown: Partial<RootRoutes['MyWait']> = route.params ?? {};
  const tickets = useHeldTickets();
  return useDevice(device => device.savedPractices).map(({code, name}) => {
    const ticket = tickets[code];
    const isHere = code === shown.code;
    const showsIt = route.name === 'FindPractice' || (route.name === 'PracticeHome' && isHere);
    if (ticket?.state !== 'called' || showsIt || ticket.id === shown.ticketId) return null;
    return (
      <Touchable
        key={code}
        style={styles.banner}
        feedback={{hover: calledPressed, pressed: calledPressed}}
        onPress={() => navigation.dispatch(StackActions.push('MyWait', {code, ticketId: ticket.id}))}
      >
        <Icon name="bell" color="onCalled" />
        <Text bold color="onCalled" style={styles.text}>
          {isHere ? '' : `${name}: `}
          {callSentence(t, ticket.roomName)}
        </Text>
      </Touchable>
    );
  });
}

const useStyles = makeStyles(({colors, space}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.l,
    backgroundColor: colors.called,
  },
  text: {flexShrink: 1},
}));
