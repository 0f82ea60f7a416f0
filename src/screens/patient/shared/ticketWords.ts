import type {PublicQueue} from '#common/contract/queues';
import {useTimes} from '#common/data/useTimes';
import {headlineFor} from '#common/domain/queue/waitAdvice';
import {useComma, useWords, type PatientKey, type Translate} from '#common/i18n';

export const callSentence = (t: Translate<PatientKey>, roomName: string | null): string =>
  roomName ? t('wait.called.room', {room: roomName}) : t('wait.called.reception');

/** "3 waiting, about 36 min", or past an hour "Walk-ins: at about 16:00 (3 waiting)" */
export function useLengthSentence(): (queue: PublicQueue) => string {
  const t = useWords();
  const comma = useComma();
  const {time} = useTimes();
  return queue => {
    const {minutes, turnAt} = headlineFor(queue, {likely: queue.likelyAt, vague: queue.vague});
    const length = queue.length === 0 ? t('home.nobodyWaiting') : t('home.waiting', {count: queue.length});
    if (minutes === null)
      return queue.length === 0 ? t('wait.vague.title') : `${length}${comma}${t('wait.vague.short')}`;
    if (turnAt) return t('home.walkInAt', {time: time(turnAt)}) + (queue.length === 0 ? '' : ` (${length})`);
    return minutes === 0 ? length : `${length}${comma}${t('wait.about', {minutes})}`;
  };
}
