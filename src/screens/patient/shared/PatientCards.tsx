import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {cardRoutes, type Card, type CardKind, type CardType} from '#common/contract/cards';
import {useLocalRecords} from '#common/data/patient/localRecords';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {useSentFor} from '#common/data/patient/sentCopies';
import {usePractice} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useTimes, type Times} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {cardsToShow} from '#common/domain/notices/cardsToShow';
import {BROADCAST_PRESETS} from '#common/domain/notices/presets';
import {isAdvice} from '#common/domain/queue/waitAdvice';
import {useWords, type PatientKey, type Translate} from '#common/i18n';
import type {RootNavigation} from '#common/routes';
import {MessageCard, type MessageCardProps} from '#components/patient/MessageCard';
import {Stack} from '#components/ui/Stack';
import {useWhen} from './useWhen';

const PLACE_LOST = {icon: 'slash', tone: 'warning'} as const;

const LOOKS: Record<CardKind, Pick<MessageCardProps, 'icon' | 'tone'>> = {
  insurance_card: {icon: 'credit-card', tone: 'info'},
  insurance_card_and_referral: {icon: 'credit-card', tone: 'info'},
  leave_now: {icon: 'navigation', tone: 'warning'},
  leave_later: {icon: 'home', tone: 'info'},
  delayed: {icon: 'clock', tone: 'warning'},
  fill_in: {icon: 'clipboard', tone: 'info'},
  ready: {icon: 'check-circle', tone: 'success'},
  declined: {icon: 'x-circle', tone: 'error'},
  card_needed: {icon: 'credit-card', tone: 'warning'},
  reopened: {icon: 'rotate-ccw', tone: 'neutral'},
  answered: {icon: 'message-square', tone: 'info'},
  question: {icon: 'help-circle', tone: 'warning'},
  expired: {icon: 'clock', tone: 'warning'},
  cancelled: {icon: 'x-circle', tone: 'error'},
  moved: {icon: 'calendar', tone: 'warning'},
  changed_by_link: {icon: 'calendar', tone: 'warning'},
  earlier_slot: {icon: 'calendar', tone: 'success'},
  message: {icon: 'message-circle', tone: 'info'},
  broadcast: {icon: 'volume-2', tone: 'warning'},
  moved_queue: {icon: 'corner-up-right', tone: 'info'},
  queue_cleared: PLACE_LOST,
  day_closed: PLACE_LOST,
  day_ended: PLACE_LOST,
  removed: PLACE_LOST,
  all_removed: {icon: 'x-circle', tone: 'error'},
};

/** Every visit brings one, and it says nothing new. */
const REMINDERS: readonly CardKind[] = ['insurance_card', 'insurance_card_and_referral'];
const BESIDE_APPOINTMENTS: readonly CardKind[] = ['all_removed', 'changed_by_link', 'message', ...REMINDERS];

const DATED_TEXTS: Partial<Record<CardKind, PatientKey>> = {
  insurance_card: 'cards.forAppointment',
  insurance_card_and_referral: 'cards.forAppointment',
  cancelled: 'cards.cancelledText',
  moved: 'cards.movedText',
  changed_by_link: 'cards.byLinkText',
  earlier_slot: 'cards.earlierText',
};

/** Undefined for any other card. */
function adviceOf(
  {kind, at, minutes, preset}: Card,
  t: Translate<PatientKey>,
  time: Times['time'],
): string | undefined {
  const assumed = minutes ? ` ${t('wait.advice.assumed', {minutes})}` : '';
  if (kind === 'leave_now') return t('cards.leaveNowText') + assumed;
  if (preset === 'hold') return t('cards.holdText');
  if (kind === 'leave_later')
    return at ? t('wait.advice.leaveAt', {time: time(at)}) + assumed : t('cards.leaveLaterText');
  return kind === 'delayed' && at ? t('cards.delayedText', {time: time(at)}) : undefined;
}

function textOf(card: Card, t: Translate<PatientKey>, when: (instant: string) => string): string | undefined {
  const dated = card.preset === 'same_time' ? 'cards.sameTimeText' : DATED_TEXTS[card.kind];
  if (dated && card.at) return t(dated, {when: when(card.at)}) + (card.text ? `\n${card.text}` : '');
  const preset = BROADCAST_PRESETS.find(key => key === card.preset);
  if (preset) return t(`presets.${preset}`, {minutes: card.minutes});
  if (card.kind === 'all_removed') return t('cards.allRemovedText');
  return card.text ?? (LOOKS[card.kind] === PLACE_LOST ? t('cards.placeLost') : undefined);
}

interface Props {
  ticket: CurrentTicket | null;
  /** The screen gives the advice in its own way. */
  withoutAdvice?: boolean;
  /** On My appointments, where a personal link leads: only what that screen does not say itself. */
  besideAppointments?: boolean;
  /** News stands high on a screen, and the reminders of what to bring low. */
  only?: 'news' | 'reminders';
}

export function PatientCards({ticket, withoutAdvice, besideAppointments, only}: Props): ReactElement | null {
  const t = useWords();
  const when = useWhen();
  const {time} = useTimes();
  const offline = useOffline();
  const {code} = usePractice();
  const {navigate} = useNavigation<RootNavigation>();
  const cards = useView('patient', cardRoutes.list, {params: {code}}).data?.items ?? [];
  const sentFor = useSentFor();
  const copies = useLocalRecords(kept => kept.sent);
  // A device that has its own copy says so with it, and can send it again.
  const isToldByCopy = ({kind, refId}: Card): boolean => kind === 'expired' && copies.some(({id}) => id === refId);
  const shown = cardsToShow(cards, ticket)
    .filter(({card}) => !only || REMINDERS.includes(card.kind) === (only === 'reminders'))
    .filter(({card}) =>
      besideAppointments
        ? BESIDE_APPOINTMENTS.includes(card.kind)
        : !(withoutAdvice && isAdvice(card.kind)) && !isToldByCopy(card),
    );
  if (shown.length === 0) return null;

  const actionsFor = ({id, kind, refId}: Card): Partial<Record<CardType, MessageCardProps['action']>> => ({
    form: {
      label: t('cards.openForm'),
      onPress: () => (refId ? navigate('FillForm', {code, formId: refId, invitation: id}) : navigate('Forms', {code})),
    },
    prescription: {label: t('cards.openRequest'), onPress: () => navigate('Prescription', {code})},
    request: {label: t('cards.openRequest'), onPress: () => navigate('Requests', {code})},
    booking: {
      label: t(kind === 'earlier_slot' ? 'cards.openEarlier' : 'cards.openAppointments'),
      onPress: () => navigate('MyAppointments', {code}),
    },
  });
  const endedAfterCall = {
    title: t('cards.endedAfterCall'),
    text: t('cards.endedAfterCallText'),
    tone: 'neutral',
  } as const;
  async function dismiss(ids: string[]): Promise<void> {
    for (const id of ids) if (!(await act('patient', cardRoutes.dismiss, {params: {code, id}})).ok) return;
  }

  return (
    <Stack gap="s" role="list" aria-label={t('cards.list')} aria-live="polite">
      {shown.map(({card, ids}) => (
        <MessageCard
          key={card.id}
          {...LOOKS[card.kind]}
          person={card.person ?? sentFor(card.refId)}
          title={t(card.preset === 'same_time' ? 'cards.sameTime' : `cards.${card.kind}`)}
          text={adviceOf(card, t, time) ?? textOf(card, t, when)}
          {...(card.kind === 'day_ended' && card.at && endedAfterCall)}
          action={besideAppointments ? undefined : actionsFor(card)[card.type]}
          onDismiss={offline ? undefined : () => void dismiss(ids)}
        />
      ))}
    </Stack>
  );
}
