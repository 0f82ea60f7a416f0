import {Fragment, type ReactElement} from 'react';
import type {PublicQueue} from '../../../common/contract/queues';
import {usePractice} from '../../../common/data/practice';
import {useOffline} from '../../../common/data/useOffline';
import {useTimes} from '../../../common/data/useTimes';
import {useWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {Status} from '../../../components/Status';
import {Text} from '../../../components/Text';
import {useHoldUp} from '../shared/HoldUp';
import {lengthSentence} from '../shared/ticketWords';
import {useWhen} from '../shared/useWhen';

function QueueLine({queue}: {queue: PublicQueue}): ReactElement {
  const t = useWords();
  const when = useWhen();
  const {time} = useTimes();
  const holdUp = useHoldUp()(queue);
  const full = queue.closedReason === 'full' || queue.closedReason === 'after_closing';
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between">
        <Text variant="label">{queue.name}</Text>
        {queue.open ? (
          <Status tone="success" label={t('home.open')} />
        ) : (
          <Status icon={full ? 'users' : 'lock'} label={t(full ? 'home.full' : 'home.closed')} />
        )}
      </Row>
      {queue.open && (
        <Text variant="heading" color="brand">
          {lengthSentence(t, queue)}
        </Text>
      )}
      {queue.open && holdUp && <Status plain tone="warning" icon="pause-circle" label={holdUp} />}
      {queue.open && queue.calling && queue.likelyAt && queue.length > 0 && (
        <Text variant="small" color="quiet">
          {t('home.likelyAt', {time: time(queue.likelyAt)})}
        </Text>
      )}
      {!queue.open && queue.opensAt && <Text color="quiet">{t('home.opens', {when: when(queue.opensAt)})}</Text>}
    </Stack>
  );
}

export function Queues({onJoin}: {onJoin: () => void}): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const {queues} = usePractice();
  const open = queues.filter(queue => queue.open);
  return (
    <Card tinted={open.length > 0} gap="l" role="region" aria-label={t('home.queues')}>
      {[...open, ...queues.filter(queue => !queue.open)].map((queue, index) => (
        <Fragment key={queue.id}>
          {index > 0 && <Divider />}
          <QueueLine queue={queue} />
        </Fragment>
      ))}
      {open.length === 0 ? (
        <Text color="quiet">{t('home.allClosed')}</Text>
      ) : (
        <Button label={t('home.join')} disabledReason={offline?.reason} onPress={onJoin} />
      )}
    </Card>
  );
}
