import {useState, type ReactElement} from 'react';
import type {PublicQueue} from '#common/contract/queues';
import {usePractice} from '#common/data/practice';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {headlineFor} from '#common/domain/queue/waitAdvice';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {Icon} from '#components/ui/Icon';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {useHoldUp} from '../shared/HoldUp';
import {useLengthSentence} from '../shared/ticketWords';
import {useWhen} from '../shared/useWhen';

const isFull = ({closedReason}: PublicQueue): boolean => closedReason === 'full' || closedReason === 'after_closing';

/** One sentence on one queue or on several: "14 waiting, about 10–60 min", or "Open again Mon from 7:00". */
function useStanding(): (queues: PublicQueue[]) => string {
  const t = useWords();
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
    return `${length}, ${t('wait.about', {minutes: least === most ? most : `${least}–${most}`})}`;
  };
}

/** What holds all these queues up alike. */
function HoldUp({queues}: {queues: PublicQueue[]}): ReactElement | null {
  const [text, ...others] = queues.filter(queue => queue.open).map(useHoldUp());
  if (!text || others.some(other => other !== text)) return null;
  return <Status plain tone="warning" icon="pause-circle" label={text} />;
}

/** When someone who joins now would be called, unless the sentence says so already. */
function Outlook({queue}: {queue: PublicQueue}): ReactElement | null {
  const t = useWords();
  const {time} = useTimes();
  const {likelyAt, latestAt, vague} = queue;
  const namesTime = headlineFor(queue, {likely: likelyAt, vague}).turnAt !== null;
  const outlook = vague
    ? latestAt && t('wait.vague.text', {time: time(latestAt)})
    : likelyAt && queue.calling && queue.length > 0 && !namesTime && t('home.likelyAt', {time: time(likelyAt)});
  return outlook ? <Note>{outlook}</Note> : null;
}

/** One line on all queues. Of several, it unfolds to each, where a tap joins that one. */
export function Queues({onJoin}: {onJoin: (queueId: string) => void}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const offline = useOffline();
  const standing = useStanding();
  const {queues} = usePractice();
  const [unfolded, setUnfolded] = useState(false);
  const open = queues.filter(queue => queue.open);
  const only = open.length === 1 ? open[0] : undefined;
  const line = (
    <Stack gap="none" grow>
      <Note>{open.length === 0 ? t('home.allClosed') : only && queues.length > 1 ? only.name : t('home.queues')}</Note>
      <Text variant="label">{standing(queues)}</Text>
      <HoldUp queues={open} />
      {only && <Outlook queue={only} />}
    </Stack>
  );
  return (
    <Stack gap="s" role="region" aria-label={t('home.queues')}>
      <Card flush tinted={open.length > 0}>
        {queues.length > 1 ? (
          <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.line}>
            {line}
            <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="brand" />
          </Touchable>
        ) : (
          <Row style={styles.line}>{line}</Row>
        )}
      </Card>
      {unfolded && queues.length > 1 && (
        <List>
          {queues.map(queue => (
            <ListRow
              key={queue.id}
              title={queue.name}
              detail={standing([queue])}
              onPress={queue.open && !offline ? () => onJoin(queue.id) : undefined}
            >
              <HoldUp queues={[queue]} />
            </ListRow>
          ))}
        </List>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({radius, space}) => ({
  line: {flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.m, borderRadius: radius.card},
}));
