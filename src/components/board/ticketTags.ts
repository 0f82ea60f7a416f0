import type {BoardTicket} from '#common/contract/tickets';
import type {Language} from '#common/domain/languages';
import {isUrgent} from '#common/domain/notifications/channels';
import {UNANSWERED_CALL_MINUTES} from '#common/domain/queue/states';
import type {StaffKey, Translate} from '#common/i18n';
import type {Tone} from '#common/theme';
import {CHANNEL_ICONS, reachTag} from '#components/reach/reachTag';
import type {IconName} from '#components/ui/Icon';

export interface Tag {
  label: string;
  icon: IconName;
  tone: Tone;
}

export interface Wording {
  t: Translate<StaffKey>;
  time: (instant: string) => string;
  language: Language;
}

const PRESENCE = {
  home: {icon: 'home', tone: 'neutral'},
  on_way: {icon: 'navigation', tone: 'info'},
  here: {icon: 'map-pin', tone: 'success'},
} as const;

export const REACH_ICONS = {...CHANNEL_ICONS, screen: 'smartphone', phone: 'phone', none: 'bell-off'} as const;
type Way = keyof typeof REACH_ICONS;

/** How the call would reach this patient. A number or address that has just failed is not counted on. */
export function wayOf({reach, textChannel, told}: BoardTicket): Way {
  const hasFailed = told.state === 'failed' && told.channel === textChannel;
  return reach === 'push' || !textChannel || hasFailed ? reach : textChannel;
}

export const wayLabel = (t: Wording['t'], way: Way): string =>
  t(way === 'mail' || way === 'sms' ? `reach.ready.${way}` : `board.reach.${way}`);

export const hasDevice = ({reach}: BoardTicket): boolean => reach === 'push' || reach === 'screen';

const tag = (label: string, icon: IconName, tone: Tone = 'neutral'): Tag => ({label, icon, tone});

function progressOf(ticket: BoardTicket, {t}: Wording): Tag[] {
  const {state, presence} = ticket;
  const place = {label: t(`board.presence.${presence}`), ...PRESENCE[presence]};
  if (state === 'waiting') return [place];
  if (state === 'in_room') return [tag(t('board.state.in_room'), 'log-in', 'info')];
  if (state === 'done') return [tag(t('board.state.done'), 'check', 'success')];
  if (state === 'no_show') return [tag(t('board.state.no_show'), 'user-x', 'warning')];
  if (state === 'left') return [tag(t(`board.left.${ticket.endReason ?? 'by_patient'}`), 'log-out')];
  const away = presence === 'here' ? [] : [place];
  if (ticket.callSeen) return [tag(t('board.tag.seen'), 'eye', 'success'), ...away];
  if (hasDevice(ticket)) return [tag(t('board.tag.unseen'), 'eye-off'), ...away];
  // Calling out reaches nobody at home.
  return wayOf(ticket) !== 'none' && presence !== 'here' ? away : [tag(t('board.tag.callOut'), 'volume-2'), ...away];
}

/** A push that went out is the usual case, and a confirmation says nothing about the turn: neither earns a tag. */
function toldTag({told, presence, state}: BoardTicket, {t}: Wording): Tag | false {
  if (presence === 'here' && state === 'waiting' && told.topic && isUrgent(told.topic)) return false;
  const wentWrong = told.state === 'failed' || told.state === 'delayed';
  const isText = told.channel !== null && told.channel !== 'push';
  if (!told.topic || !(wentWrong || (isText && told.topic !== 'confirmed'))) return false;
  const {label, ...look} = reachTag(t, told);
  return {label: `${t(`reach.topics.${told.topic}`)}: ${label}`, ...look};
}

/** What reception must know of a ticket, each as an icon and a word. */
export function tagsOf(ticket: BoardTicket, wording: Wording): Tag[] {
  const {t, time} = wording;
  const {persons, bookedFor, language, travelMinutes: minutes} = ticket;
  const late = ticket.state === 'waiting' && ticket.presence !== 'here';
  return [
    ticket.unanswered &&
      tag(t('board.tag.unanswered', {minutes: UNANSWERED_CALL_MINUTES}), 'alert-triangle', 'warning'),
    ...progressOf(ticket, wording),
    ticket.urgent && tag(t('board.tag.urgent'), 'zap', 'error'),
    ticket.infectious && tag(t('board.tag.infectious'), 'thermometer', 'error'),
    ticket.backFrom !== undefined && tag(t('myRoom.backFrom', {queue: ticket.backFrom}), 'corner-up-left', 'info'),
    ticket.returnsTo !== undefined && tag(t('myRoom.returnsTo', {queue: ticket.returnsTo}), 'repeat', 'info'),
    ticket.ringNow && tag(t('board.tag.ringNow'), 'phone-call', 'warning'),
    ticket.ringAboutDelay && tag(t('board.tag.ringAboutDelay'), 'phone-call', 'warning'),
    toldTag(ticket, wording),
    ticket.wantsFetching
      ? tag(t('board.tag.wantsFetching'), 'user-check', 'warning')
      : ticket.needsFetching && tag(t('board.tag.needsFetching'), 'user-check', 'warning'),
    late && ticket.passedOver
      ? tag(t('board.tag.passedOver'), 'corner-down-right', 'warning')
      : late && ticket.cannotBeHereYet && Boolean(minutes) && tag(t('board.tag.travel', {minutes}), 'clock'),
    bookedFor !== null && tag(t('board.tag.booked', {time: time(bookedFor)}), 'calendar', 'info'),
    persons > 1 && tag(t('board.tag.persons', {persons}), 'users'),
    language !== null && language !== wording.language && tag(t(`chat.languages.${language}`), 'globe'),
  ].filter(one => one !== false);
}
