import {useEffect, useEffectEvent, useRef} from 'react';
import type {CurrentTicket} from '#common/data/patient/myTicket';
import {useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {chime, vibrate} from '#common/platform/attention';

type Stage = 'atHome' | 'sentOff' | 'onWay' | 'delayed';

export function stageOf(ticket: CurrentTicket | null | undefined): Stage | undefined {
  if (ticket?.state !== 'waiting' || ticket.presence === 'here') return undefined;
  if (ticket.presence === 'home') return ticket.alertedAt ? 'sentOff' : 'atHome';
  return ticket.delayed ? 'delayed' : 'onWay';
}

/** Chimes when the time moves for a patient who was told to leave, since their phone is probably in a pocket. */
export function useDelayAlert(stage: Stage | undefined): void {
  const t = useWords();
  const before = useRef(stage);
  const raise = useEffectEvent((kind: 'leave_later' | 'delayed') => {
    chime('message');
    vibrate();
    toast(t(`cards.${kind}`));
  });
  useEffect(() => {
    if (before.current === 'sentOff' && stage === 'atHome') raise('leave_later');
    if (before.current === 'onWay' && stage === 'delayed') raise('delayed');
    before.current = stage;
  }, [stage]);
}
