import {useEffect, useEffectEvent, useRef} from 'react';
import {serverNow} from '#common/client/connection';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {MINUTE} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {tellScreenReader, chime, vibrate} from '#common/platform/attention';
import {placeSentence} from '#components/patient/WaitHero';
import {callSentence} from './shared/ticketWords';
import {stageOf, useDelayAlert} from './useDelayAlert';

/** An older call or alert comes from the device's cache, and does not ring. */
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

/** For a ticket, or for an appointment that is not checked in. */
export function useLeaveAlert(alertedAt: string | null | undefined, onTimeToLeave: () => void): void {
  const t = useWords();
  const raise = useEffectEvent(() => {
    ring('message', t('wait.advice.leaveNow'));
    onTimeToLeave();
  });
  useEffect(() => {
    if (isNews('leave', alertedAt)) raise();
  }, [alertedAt]);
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
  const [id, ahead] = [ticket?.id, waiting?.ahead];

  const raise = useEffectEvent(() => {
    ring('call', callSentence(t, ticket?.roomName ?? null));
    onCall();
  });
  useEffect(() => {
    if (isNews(`call ${id}`, calledAt)) raise();
  }, [id, calledAt]);

  useLeaveAlert(waiting?.presence === 'home' ? waiting.alertedAt : null, onTimeToLeave);
  useDelayAlert(stageOf(ticket));

  const tellPlace = useEffectEvent(() => waiting && tellScreenReader(placeSentence(t, waiting)));
  const told = useRef(ahead);
  useEffect(() => {
    if (told.current !== undefined && told.current !== ahead) tellPlace();
    told.current = ahead;
  }, [ahead]);
}
