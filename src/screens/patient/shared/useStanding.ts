import type {PublicQueue} from '#common/contract/queues';
import {useComma, useWords} from '#common/i18n';
import {useLengthSentence} from './ticketWords';
import {useWhen} from './useWhen';

const isFull = ({closedReason}: PublicQueue): boolean => closedReason === 'full' || closedReason === 'after_closing';

/** One sentence on one queue or on several: "14 waiting, about 10–60 min", or "Open again Mon from 7:00". */
export function useStanding(): (queues: PublicQueue[]) => string {
  const t = useWords();
  const comma = useComma();
  const from = useWhen('From');
  const lengthSentence = useLengthSentence();
  return queues => {
    const walkIn = queues.filter(({access}) => access === 'walk_in');
    const open = walkIn.filter(queue => queue.open);
    if (!open[0]) {
      if (queues.length > 0 && walkIn.length === 0) return t('home.byAppointment');
      if (walkIn.some(({closedReason}) => closedReason === 'full')) return t('home.full');
      const [opensAt] = walkIn.flatMap(queue => queue.opensAt ?? []).sort();
      return opensAt ? t('home.opens', {when: from(opensAt)}) : t(walkIn.some(isFull) ? 'home.full' : 'home.closed');
    }
    if (open.length === 1) return lengthSentence(open[0]);
    const count = open.reduce((sum, {length}) => sum + length, 0);
    const length = count === 0 ? t('home.nobodyWaiting') : t('home.waiting', {count});
    const waits = open.map(({waitMinutes}) => waitMinutes);
    const [least, most] = [Math.min(...waits), Math.max(...waits)];
    if (most === 0 || open.some(({vague}) => vague)) return length;
    return `${length}${comma}${t('wait.about', {minutes: least === most ? most : `${least}–${most}`})}`;
  };
}
