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
import {useStanding} from '../shared/useStanding';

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
