import type {ReactElement} from 'react';
import {useDevice} from '#common/client/identity';
import type {PublicQueue} from '#common/contract/queues';
import {NewTicket, ticketRoutes} from '#common/contract/tickets';
import {showTicket} from '#common/data/patient/myTicket';
import {rememberPerson, useIsFamily} from '#common/data/patient/people';
import {dropDraft, useKeepDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {useTimes, useToday} from '#common/data/useTimes';
import {readNumber} from '#common/domain/input/typed';
import type {Day} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {unlockSound} from '#common/platform/attention';
import type {PatientScreenProps} from '#common/routes';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {FieldError} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {EmergencyNotice} from '#components/patient/EmergencyNotice';
import {Notice} from '#components/ui/Notice';
import {Stack} from '#components/ui/Stack';
import {latePart} from '#screens/lateScreen';
import {OnlineButton} from '#screens/OnlineButton';
import {HoldUpNotice} from '../shared/HoldUp';
import {PartySize} from '../shared/PartySize';
import {PatientScreen} from '../shared/PatientScreen';
import {PhoneInstead} from '../shared/PhoneInstead';
import {PrivacyLink} from '../shared/PrivacyLink';
import {useLengthSentence} from '../shared/ticketWords';
import {TravelField} from '../shared/TravelField';
import {useOnToMyWait} from '../shared/useOnToMyWait';
import {useStanding} from '../shared/useStanding';
import {ReasonChoice} from './ReasonChoice';

const ForWhom = latePart(() => import('../shared/ForWhom'));

const DRAFT = 'join';

type Values = {patientName: string; queueId?: string; reason?: string; persons: number; travelMinutes: string};

/** So that a reload keeps what was typed. It says nothing about another day's visit. */
type Draft = {day: Day; typed: Values};

/** What to know of a queue before joining it. */
function Warnings({queue}: {queue: PublicQueue}): ReactElement {
  const t = useWords();
  const {time} = useTimes();
  return (
    <>
      <HoldUpNotice queue={queue} />
      {queue.vague && queue.latestAt && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('wait.vague.title')}
          text={t('wait.vague.text', {time: time(queue.latestAt)})}
        />
      )}
    </>
  );
}

export default function JoinQueue({navigation, route}: PatientScreenProps<'JoinQueue'>): ReactElement {
  const t = useWords();
  const lengthSentence = useLengthSentence();
  const standing = useStanding();
  const offline = useOffline();
  const practice = usePractice();
  const {code} = practice;
  const open = practice.queues.filter(queue => queue.open);
  const join = useAction('patient', ticketRoutes.join, {inline: true});
  const today = useToday();
  const draft = useSavedDraft<Draft>(DRAFT);
  const typed = draft?.day === today ? draft.typed : undefined;
  const fields = useFields(
    NewTicket,
    {
      patientName: useDevice.getState().typedName,
      persons: 1,
      travelMinutes: '',
      ...typed,
      queueId: route.params.queueId ?? typed?.queueId ?? (open.length === 1 ? open[0]?.id : undefined),
    } as Values,
    values => ({
      ...values,
      queueId: open.find(({id}) => id === values.queueId)?.id,
      travelMinutes: readNumber(values.travelMinutes) ?? null,
    }),
  );
  useKeepDraft<Draft>(
    DRAFT,
    fields.changed ? {day: today, typed: fields.values} : null,
    other => other && fields.set(other.typed),
  );
  const isFamily = useIsFamily();
  useOnToMyWait();

  const chosen = open.find(({id}) => id === fields.values.queueId);
  // If the chosen queue closes, the patient is asked again rather than put into another.
  const only = open.length === 1 ? chosen : undefined;
  const name = fields.text('patientName');
  const queue = fields.choice('queueId');

  function chooseQueue(queueId: string | undefined): void {
    queue.onChange(queueId);
    // A reload takes the address's queue before the draft's.
    if (route.params.queueId) navigation.setParams({queueId});
  }

  async function submit(): Promise<void> {
    unlockSound();
    await fields.submit(async body => {
      const outcome = await join.run({body});
      if (outcome.ok) {
        rememberPerson(body.patientName);
        void dropDraft(code, DRAFT);
        showTicket(code, outcome);
      }
      return outcome;
    });
  }

  const footer = open.length > 0 && (
    <>
      {join.formError && !offline ? <FieldError text={join.formError} /> : null}
      <PhoneInstead refusal={join.problem?.code} />
      <OnlineButton label={t('home.join')} busy={join.busy} busyLabel={t('wait.join.joining')} onPress={submit} />
    </>
  );

  return (
    <PatientScreen
      title={t('home.join')}
      subtitle={only ? `${only.name}: ${lengthSentence(only)}` : practice.name}
      footer={footer}
    >
      {only && <Warnings queue={only} />}
      {open.length === 0 ? (
        <Notice tone="neutral" icon="lock" title={t('home.allClosed')} text={standing(practice.queues)} />
      ) : (
        <>
          {isFamily && <ForWhom name={name.value} onChoose={person => name.onChangeText(person.name)} />}
          <TextField
            {...name}
            label={t('wait.join.name')}
            hint={t('wait.join.nameHint')}
            error={name.error && !name.value.trim() ? t('wait.join.nameMissing') : name.error}
            // Makes up for the tap that choosing a queue costs.
            autoFocus={!chosen && !name.value}
            keypad="name"
            autoComplete="name"
            enterKeyHint="done"
            onSubmitEditing={submit}
          />
          {!only && (
            <ChoiceGroup
              {...queue}
              onChange={chooseQueue}
              halves
              label={t('wait.join.queue')}
              error={queue.error && t('wait.join.queueMissing')}
              options={open.map(one => ({value: one.id, label: one.name, hint: lengthSentence(one)}))}
            />
          )}
          {!only && chosen && <Warnings queue={chosen} />}
          {/* First of the optional ones: the others can still be given on My wait. */}
          <ReasonChoice {...fields.choice('reason')} />
          <TravelField {...fields.text('travelMinutes')} onSubmitEditing={submit} />
          <PartySize {...fields.choice('persons')} />
        </>
      )}
      <Stack gap="s">
        <EmergencyNotice practice={practice} />
        <PrivacyLink withIcon />
      </Stack>
    </PatientScreen>
  );
}
