import {useDeferredValue, type ReactElement} from 'react';
import {useCurrentTicket, useOtherTickets} from '#common/data/patient/myTicket';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import type {PatientScreenProps} from '#common/routes';
import {EmergencyNotice} from '#components/patient/EmergencyNotice';
import {PracticeHeader} from '#components/patient/PracticeHeader';
import {LinkText} from '#components/ui/LinkText';
import {Stack} from '#components/ui/Stack';
import {latePart} from '#screens/lateScreen';
import {PatientCards} from '../shared/PatientCards';
import {PatientLanguage} from '../shared/PatientLanguage';
import {PatientScreen} from '../shared/PatientScreen';
import {PrivacyLink} from '../shared/PrivacyLink';
import {Actions} from './Actions';
import {Correspondence} from './Correspondence';
import {NextAppointment, TodaysAppointments} from './NextAppointment';
import {OwnTicket} from './OwnTicket';
import {Queues} from './Queues';
import {WeekHours} from './WeekHours';

const AbsenceNotices = latePart(() => import('../shared/AbsenceNotices'));
const FamilyTickets = latePart(() => import('../shared/FamilyTickets'));

/** First what is the patient's own, then what they can do, then the practice. */
export default function PracticeHome({navigation}: PatientScreenProps<'PracticeHome'>): ReactElement {
  const t = useWords();
  const practice = usePractice();
  const ticket = useCurrentTicket() ?? null;
  const holdsSeveral = useOtherTickets().length > 0;
  const {code} = practice;
  const closed = !ticket && practice.queues.every(queue => queue.closedReason);
  // The rest comes a frame later, so that it never holds Join up.
  const withRest = useDeferredValue(true, false);
  const showAppointments = (): void => navigation.navigate('MyAppointments', {code});

  return (
    <PatientScreen pageTitle={practice.name} onBack={undefined}>
      <Stack gap="l">
        <PracticeHeader
          level={1}
          name={practice.name}
          logoUri={practice.logoUrl}
          detail={practice.address ?? practice.city}
          action={<PatientLanguage />}
        />
        {holdsSeveral ? (
          <FamilyTickets />
        ) : (
          ticket && (
            <OwnTicket ticket={ticket} onOpen={() => navigation.navigate('MyWait', {code, ticketId: ticket.id})} />
          )
        )}
        {withRest && (
          <>
            <TodaysAppointments onOpen={showAppointments} />
            <NextAppointment onOpen={showAppointments} />
            <Correspondence />
            <PatientCards ticket={ticket} only="news" />
          </>
        )}
        <Actions holdsTicket={ticket !== null} />
        {/* Beside a ticket, a queue's wait would read as the patient's own. */}
        {!ticket && <Queues onJoin={queueId => navigation.navigate('JoinQueue', {code, queueId})} />}
        {withRest && <PatientCards ticket={ticket} only="reminders" />}
        {closed && <EmergencyNotice practice={practice} />}
      </Stack>
      {withRest && (
        <>
          {practice.absences.length > 0 && <AbsenceNotices />}
          <WeekHours />
          {!closed && <EmergencyNotice practice={practice} />}
          <Stack gap="none">
            <PrivacyLink withIcon />
            <LinkText
              small
              icon="repeat"
              label={t('home.otherPractice')}
              onPress={() => navigation.popTo('FindPractice')}
            />
          </Stack>
        </>
      )}
    </PatientScreen>
  );
}
