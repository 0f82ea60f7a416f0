import {useEffect, useEffectEvent, useRef} from 'react';
import {serverNow} from '#common/client/connection';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {tellScreenReader, chime, vibrate} from '#common/platform/attention';
import {placeSentence} from '#components/patient/WaitHero';
import {callSentence} from './shared/ticketWords';
import {useDelayAlert} from './useDelayAlert';

/** Older than this, it comes from the device's cache and is no news. */
const NEWS_FOR = 30 * MINUTE;

/** Outlives the screens, so that moving between them repeats no alert. */
const raised = new Set<string>();

function isNews(kind: string, at: string | null | undefined): boolean {
  if (!at || raised.has(kind + at) || serverNow() - Date.parse(at) > NEWS_FOR) return false;
  raised.add(kind + at);
  return true;
}

function ring(kind: 'call' | 'message', sentence: string): void {
  chime(kind);
  vibrate();
  tellScreenReader(sentence, 'assertive');
}

/** The same alert for a booked patient, who has no ticket yet. */
export function useLeaveAlert(alertedAt: string | null): void {
  const sentence = useWords()('wait.advice.leaveNow');
  useEffect(() => {
    if (isNews('leave', alertedAt)) ring('message', sentence);
  }, [alertedAt, sentence]);
}

interface Listeners {
  onCall: () => void;
  onTimeToLeave: () => void;
}

/** One chime, one vibration and one announcement for each call, and for the time to leave. */
export function useTicketAlerts(ticket: CurrentTicket | null | undefined, {onCall, onTimeToLeave}: Listeners): void {
  const t = useWords();
  const waiting = ticket?.state === 'waiting' ? ticket : undefined;
  const calledAt = ticket?.state === 'called' && !ticket.callSeen ? ticket.lastCalledAt : null;
  const alertedAt = waiting?.presence === 'home' ? waiting.alertedAt : null;
  const ahead = waiting?.ahead;

  const raise = useEffectEvent((kind: 'call' | 'message') => {
    ring(kind, kind === 'call' ? callSentence(t, ticket?.roomName ?? null) : t('wait.advice.leaveNow'));
    (kind === 'call' ? onCall : onTimeToLeave)();
  });
  useEffect(() => {
    if (isNews('call', calledAt)) raise('call');
    if (isNews('leave', alertedAt)) raise('message');
  }, [calledAt, alertedAt]);

  useDelayAlert(ticket);

  const tellPlace = useEffectEvent(() => waiting && tellScreenReader(placeSentence(t, waiting)));
  const told = useRef(ahead);
  useEffect(() => {
    if (told.current !== undefined && told.current !== ahead) tellPlace();
    told.current = ahead;
  }, [ahead]);
}
