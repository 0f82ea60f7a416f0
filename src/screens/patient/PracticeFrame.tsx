import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import {useEffect, useState, type ReactElement, type ReactNode} from 'react';
import {useGenerations} from '../../common/api/identity';
import {practiceRoutes} from '../../common/contract/practices';
import {useCurrentTicket} from '../../common/data/patient/myTicket';
import {useSavePractice} from '../../common/data/patient/savedPractices';
import {PracticeContext, TimeZoneContext, usePractice} from '../../common/data/practice';
import {useView} from '../../common/data/useView';
import {showCountry, useWords} from '../../common/i18n';
import {toast} from '../../common/overlays';
import type {RootNavigation, RootRoutes} from '../../common/routes';
import {ThemeProvider} from '../../common/theme';
import {Loaded} from '../../components/Loaded';
import {Overlays} from '../../components/overlays/Overlays';
import {Screen} from '../../components/Screen';
import {lateScreen} from '../lateScreen';
import {useTicketAlerts} from './useTicketAlerts';

const Missing = lateScreen(() => import('./NoPractice/Missing'));
const Suspended = lateScreen(() => import('./NoPractice/Suspended'));

interface Props {
  code: string;
  children: ReactNode;
}

/** What only the screen in front does. A call reaches the patient on any screen, and leaves what they typed underneath. */
function InFront(): ReactElement {
  const t = useWords();
  const {code, country} = usePractice();
  const navigation = useNavigation<RootNavigation>();
  const route = useRoute();
  const ticket = useCurrentTicket();
  useEffect(() => showCountry(country), [country]);
  useSavePractice();

  const onMyWait = route.name === 'MyWait' && (route.params as RootRoutes['MyWait']).ticketId === ticket?.id;
  // These two go on to My wait by themselves as soon as there is a ticket.
  const goesThere = onMyWait || route.name === 'JoinQueue' || route.name === 'ClaimTicket';
  const openMyWait = (): void => {
    if (ticket) navigation.navigate('MyWait', {code, ticketId: ticket.id});
  };
  useTicketAlerts(ticket, {
    onCall: () => goesThere || openMyWait(),
    onTimeToLeave: () =>
      goesThere || toast(t('cards.leave_now'), {action: {label: t('wait.title'), onPress: openMyWait}}),
  });
  return <Overlays nested />;
}

/** Loads the practice of a patient's screen, and gives the screen its colours, country and time. */
function WithPractice({code, children}: Props): ReactElement | null {
  const t = useWords();
  const navigation = useNavigation<RootNavigation>();
  const inFront = useIsFocused();
  const view = useView('patient', practiceRoutes.lookUp, {params: {code}});
  const practice = view.data;

  if (!practice) {
    const findPractice = (): void => navigation.reset({routes: [{name: 'FindPractice'}]});
    if (!inFront) return null;
    if (view.problem?.status === 404) return <Missing code={code} onLeave={findPractice} />;
    if (view.problem?.code === 'practice_suspended') {
      return (
        <Suspended code={code} onLeave={findPractice} onRetry={view.retry}>
          {children}
        </Suspended>
      );
    }
    return (
      <Screen title={t('common.appName')} onBack={findPractice}>
        <Loaded view={view}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <PracticeContext value={practice}>
      <TimeZoneContext value={practice.timeZone}>
        <ThemeProvider brandColor={practice.primaryColor}>
          {children}
          {inFront && <InFront />}
        </ThemeProvider>
      </TimeZoneContext>
    </PracticeContext>
  );
}

/** A patient's screens end with their data, in every tab. One that stayed would show it, and save its practice again. */
export function PracticeFrame(props: Props): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const inFront = useIsFocused();
  const generation = useGenerations(generations => generations.patient);
  const ended = useState(generation)[0] !== generation;
  useEffect(() => {
    if (ended && inFront) navigation.reset({routes: [{name: 'FindPractice'}]});
  }, [ended, inFront, navigation]);
  return ended ? null : <WithPractice {...props} />;
}
