import type {CardKind} from '#common/contract/cards';
import type {PushData} from '#common/contract/push';
import {URGENT_LIFETIME} from '#common/domain/notifications/channels';
import {isAdvice, type AdviceKind} from '#common/domain/queue/waitAdvice';
import {RETENTION, wallTimeOf, type Instant} from '#common/domain/time';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {GERMAN_PAPERS} from '#server/words';
import type {PushWords} from '#server/words/types';
import type {OpenCard} from '../cards/cards';

/** What there is to tell a device. It is worked out anew for each try, so nothing that was taken back goes out. */
export interface News {
  data: PushData;
  tag: string;
  /** It is about the patient's turn: it rings louder, and is worthless after ten minutes. */
  urgent: boolean;
  /** Of the record that it is about. */
  expiresAt: Instant;
  say: (words: PushWords) => {title?: string; body: string};
}

export const endOfNews = ({urgent, expiresAt}: News, happenedAt: Instant): Instant =>
  Math.min(expiresAt, happenedAt + (urgent ? URGENT_LIFETIME : RETENTION));

export const screenPath = ({practice}: Scope, ...parts: string[]): string => ['/p', practice.code, ...parts].join('/');

/** The call takes the place of "Time to leave". */
export const aboutTurn = (ticketId: string): Pick<News, 'tag' | 'urgent'> => ({tag: `turn-${ticketId}`, urgent: true});

/** Each advice takes the place of the one before, so a locked phone never goes on saying "Time to leave". */
function newsOfAdvice(scope: Scope, card: OpenCard, kind: AdviceKind): News {
  const {expiresAt, at, minutes} = card;
  const ticketId = card.refId ?? '';
  const path = card.bookingId ? screenPath(scope, 'appointments') : screenPath(scope, 'wait', ticketId);
  const time = at && wallTimeOf(Date.parse(at), scope.practice.timeZone);
  return {
    ...aboutTurn(ticketId),
    expiresAt,
    data: kind === 'leave_now' ? {type: 'reminder', kind, path} : {type: 'notice', path},
    say(words) {
      if (card.preset === 'hold') return {body: words.hold};
      const advice = kind === 'leave_now' ? words.leave_now : words[kind](time);
      return {body: minutes ? `${advice} ${words.assumedJourney(minutes)}` : advice};
    },
  };
}

/** After these, "Time to leave" no longer holds, so their push takes its place. */
const ENDS_TURN: readonly CardKind[] = ['removed', 'queue_cleared', 'day_closed', 'cancelled', 'moved'];

function screenOfCard(scope: Scope, {id, type, refId}: OpenCard): string {
  if (type === 'form' && refId) return `${screenPath(scope, 'forms', refId)}?invitation=${id}`;
  if (type === 'prescription') return screenPath(scope, 'prescription');
  if (type === 'request') return screenPath(scope, 'requests');
  return type === 'booking' ? screenPath(scope, 'appointments') : screenPath(scope);
}

/** Of a card as its readers have left it. */
export function newsOfCard(scope: Scope, card: OpenCard): News {
  const {type, kind, expiresAt} = card;
  if (isAdvice(kind)) return newsOfAdvice(scope, card, kind);
  const path = screenOfCard(scope, card);
  const subject = card.refId ?? card.id;
  const tag = ENDS_TURN.includes(kind) ? aboutTurn(subject).tag : `${type}-${subject}`;
  const news = {expiresAt, urgent: false, tag};
  // Only a reminder tells its kind: that a request was declined is not the push service's business.
  // Every kind of request has the sentence and the tag of a prescription, so that one push replaces the other.
  if (type === 'request')
    return {...news, tag: `prescription-${subject}`, data: {type, path}, say: words => ({body: words.prescription})};
  if (type !== 'reminder') return {...news, data: {type, path}, say: words => ({body: words[type]})};
  const sentence = kind === 'insurance_card' ? kind : 'insurance_card_and_referral';
  return {
    ...news,
    data: {type, kind, path},
    say: words => ({body: words[sentence](GERMAN_PAPERS[scope.practice.country])}),
  };
}

export const newsOfMessage = (scope: Scope, {threadId, expiresAt}: Row<'messages'>): News => ({
  expiresAt,
  urgent: false,
  tag: `chat-${threadId}`,
  data: {type: 'chat', path: screenPath(scope, 'chat')},
  say: words => ({body: words.chat}),
});
