import {Fragment, type ReactElement} from 'react';
import type {PublicQueue} from '#common/contract/queues';
import {usePractice} from '#common/data/practice';
import {useOffline} from '#common/data/useOffline';
import {useTimes} from '#common/data/useTimes';
import {headlineFor} from '#common/domain/queue/waitAdvice';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Divider} from '#components/ui/Divider';
import {Icon} from '#components/ui/Icon';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import {OnlineButton} from '#screens/OnlineButton';
import {useHoldUp} from '../shared/HoldUp';
import {useLengthSentence} from '../shared/ticketWords';
import {useWhen} from '../shared/useWhen';

/** With `compact`, one of several: the numbers are smaller, and the chevron says that it is open. */
function QueueLine({queue, compact}: {queue: PublicQueue; compact?: boolean}): ReactElement {
  const t = useWords();
  const when = useWhen();
  const {time} = useTimes();
  const lengthSentence = useLengthSentence();
  const holdUp = useHoldUp()(queue);
  const full = queue.closedReason === 'full' || queue.closedReason === 'after_closing';
  const byAppointment = queue.access === 'appointments';
  const {likelyAt, latestAt, vague} = queue;
  const namesTime = headlineFor(queue, {likely: likelyAt, vague}).turnAt !== null;
  const outlook = vague
    ? latestAt && t('wait.vague.text', {time: time(latestAt)})
    : likelyAt && queue.calling && queue.length > 0 && !namesTime && t('home.likelyAt', {time: time(likelyAt)});
  return (
    <Stack gap={compact ? 'none' : 'xs'} grow={compact}>
      <Row wrap justify="space-between">
        <Text variant="label">{queue.name}</Text>
        {queue.open && !compact && <Status tone="success" label={t('home.open')} />}
        {byAppointment && <Status icon="calendar" label={t('home.byAppointment')} />}
        {!queue.open && !byAppointment && (
          <Status icon={full ? 'users' : 'lock'} label={t(full ? 'home.full' : 'home.closed')} />
        )}
      </Row>
      {queue.open && (
        <Text variant={compact ? 'body' : 'heading'} color="brand">
          {lengthSentence(queue)}
        </Text>
      )}
      {queue.open && holdUp && <Status plain tone="warning" icon="pause-circle" label={holdUp} />}
      {!compact && outlook && <Note>{outlook}</Note>}
      {!queue.open && !byAppointment && queue.opensAt && (
        <Text color="quiet">{t('home.opens', {when: when(queue.opensAt)})}</Text>
      )}
    </Stack>
  );
}

/** Where several queues are open, a tap on one joins that one, which saves choosing it again. */
export function Queues({onJoin, onBook}: {onJoin: (queueId?: string) => void; onBook: () => void}): ReactElement {
  const t = useWords();
  const styles = useStyles();
  const offline = useOffline();
  const {queues} = usePractice();
  const open = queues.filter(queue => queue.open);
  const bookable = queues.filter(queue => queue.access === 'appointments').length;
  const choices = open.length > 1 ? open : [];
  const lines = [...open, ...queues.filter(queue => !queue.open)].slice(choices.length);
  return (
    <Card tinted={open.length > 0} gap="l" role="region" aria-label={t('home.queues')}>
      {choices.length > 0 && (
        <Stack gap="s">
          <Text variant="heading" level={2}>
            {t('home.queues')}
          </Text>
          {choices.map(queue => (
            <Touchable
              key={queue.id}
              disabled={Boolean(offline)}
              onPress={() => onJoin(queue.id)}
              style={styles.choice}
            >
              <QueueLine queue={queue} compact />
              <Icon name="chevron-right" color="brand" />
            </Touchable>
          ))}
        </Stack>
      )}
      {lines.map((queue, index) => (
        <Fragment key={queue.id}>
          {index > 0 && <Divider />}
          <QueueLine queue={queue} />
        </Fragment>
      ))}
      {open.length === 0 && (bookable === 0 || bookable < queues.length) && (
        <Text color="quiet">{t('home.allClosed')}</Text>
      )}
      {open.length > 0 && <OnlineButton label={t('home.join')} onPress={() => onJoin()} />}
      {open.length === 0 && bookable > 0 && <Button label={t('home.bookHint')} onPress={onBook} />}
    </Card>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
}));
