import type {ReactElement} from 'react';
import type {PublicQueue} from '#common/contract/queues';
import {useTimes} from '#common/data/useTimes';
import {useWords} from '#common/i18n';
import {Notice} from '#components/ui/Notice';
import {useWhen} from './useWhen';

export type QueueState = Pick<PublicQueue, 'calling' | 'pausedUntil' | 'startsAt'>;

/** Why nobody is being called just now, if so. */
export function useHoldUp(): (queue: QueueState) => string | undefined {
  const t = useWords();
  const {time} = useTimes();
  const when = useWhen();
  return ({calling, pausedUntil, startsAt}) => {
    if (pausedUntil) return t('home.pausedUntil', {time: time(pausedUntil)});
    if (startsAt) return t('home.startsAt', {when: when(startsAt)});
    return calling ? undefined : t('home.notCalling');
  };
}

export function HoldUpNotice({queue}: {queue: QueueState}): ReactElement | null {
  const text = useHoldUp()(queue);
  return text ? <Notice tone={queue.calling ? 'info' : 'warning'} icon="pause-circle" title={text} /> : null;
}
