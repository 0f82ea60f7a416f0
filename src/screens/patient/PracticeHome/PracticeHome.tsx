import {useDeferredValue, type ReactElement} from 'react';
import {useCurrentTicket, useOtherTickets} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {EmergencyNotice} from '#components/patient/EmergencyNotice';
import {PhoneLink} from '#components/patient/PhoneLink';
import {PracticeHeader} from '#components/patient/PracticeHeader';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Section} from '#components/ui/Section';
import {Stack} from '#components/ui/Stack';
import {latePart} from '#screens/lateScreen';
import {MyTicket} from '../shared/MyTicket';
import {PatientCards} from '../shared/PatientCards';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {PrivacyLink} from '../shared/PrivacyLink';
import {Correspondence} from './Correspondence';
import {NextAppointment, TodaysAppointments} from './NextAppointment';
import {Queues} from './Queues';

const AbsenceNotices = latePart(() => import('../shared/AbsenceNotices'));
const FamilyTickets = latePart(() => import('../shared/FamilyTickets'));

const SERVICES = [
  {screen: 'Book', word: 'book', icon: 'calendar'},
  {screen: 'MyAppointments', word: 'appointments', icon: 'clock'},
  {screen: 'Prescription', word: 'prescription', icon: 'file-text'},
  {screen: 'Requests', word: 'requests', icon: 'send'},
  {screen: 'Forms', word: 'forms', icon: 'clipboard'},
  {screen: 'Chat', word: 'chat', icon: 'message-circle'},
] as const;

export default function PracticeHome({navigation}: PatientScreenProps<'PracticeHome'>): ReactElement {
  const t = useWords();
  const practice = usePractice();
  const ticket = useCurrentTicket() ?? null;
  const holdsSeveral = useOtherTickets().length > 0;
  const {code} = practice;
  const closed = !ticket && practice.queues.every(queue => queue.closedReason);
  // What stands under Join comes a frame later, so that it never holds Join up.
  const withRest = useDeferredValue(true, false);
  const otherKinds = practice.requestKinds.filter(kind => kind !== 'prescription');
  const offered: Record<string, boolean> = {
    Prescription: practice.requestKinds.includes('prescription'),
    Requests: otherKinds.length > 0,
    Chat: practice.chatEnabled,
  };
  const showAppointments = (): void => navigation.navigate('MyAppointments', {code});

  return (
    <PatientScreen
      pageTitle={practice.name}
      onBack={() => navigation.popTo('FindPractice')}
      backLabel={t('home.otherPractice')}
      actions={<PatientLanguage />}
    >
      <PracticeHeader
        level={1}
        name={practice.name}
        logoUri={practice.logoUrl}
        detail={practice.address ?? practice.city}
      >
        {practice.phone && <PhoneLink small number={practice.phone} />}
      </PracticeHeader>
      {withRest && <TodaysAppointments onOpen={showAppointments} />}
      {holdsSeveral ? (
        <FamilyTickets />
      ) : ticket ? (
        <MyTicket ticket={ticket} onOpen={() => navigation.navigate('MyWait', {code, ticketId: ticket.id})} />
      ) : (
        <Queues
          onJoin={queueId => navigation.navigate('JoinQueue', {code, queueId})}
          onBook={() => navigation.navigate('Book', {code})}
        />
      )}
      {practice.absences.length > 0 && <AbsenceNotices />}
      {closed && <EmergencyNotice practice={practice} />}
      {withRest && (
        <>
          <NextAppointment onOpen={showAppointments} />
          <Correspondence />
          <PatientCards ticket={ticket} />
          <Section title={t('home.services')}>
            <List>
              {SERVICES.filter(({screen}) => offered[screen] ?? true).map(({screen, word, icon}) => (
                <ListRow
                  key={screen}
                  icon={icon}
                  title={t(`home.${word}`)}
                  detail={
                    word === 'requests'
                      ? otherKinds.map(kind => t(`requests.kinds.${kind}`)).join(', ')
                      : t(`home.${word}Hint`)
                  }
                  onPress={() => navigation.navigate(screen, {code})}
                />
              ))}
            </List>
          </Section>
          <Stack gap="s">
            {!closed && <EmergencyNotice practice={practice} />}
            <PrivacyLink withIcon />
          </Stack>
        </>
      )}
    </PatientScreen>
  );
}
