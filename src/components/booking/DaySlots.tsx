import {useState, type ReactElement} from 'react';
import type {FreeSlot} from '#common/contract/slots';
import {useTimes} from '#common/data/useTimes';
import {gapFreeFirst} from '#common/domain/booking/fitting';
import {addDays, type Day} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {space} from '#common/theme';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {TimeChips} from './TimeChips';

interface Props {
  day: Day;
  today: Day;
  slots: FreeSlot[];
  /** In the practice's order. Without names where only one queue is shown. */
  queues: {id: string; name?: string}[];
  onChoose: (slot: FreeSlot) => void;
}

const IN_A_ROW = 4;

/** One day's free times. A long day starts folded, to those that leave no gap, so that the next day stays within reach. */
export function DaySlots({day, today, slots, queues, onChoose}: Props): ReactElement {
  const t = useWords();
  const times = useTimes();
  const [unfolded, setUnfolded] = useState(false);
  const groups = queues
    .map(queue => ({...queue, slots: slots.filter(({queueId}) => queueId === queue.id)}))
    .filter(group => group.slots.length > 0);
  const folded = groups.length > 1 ? IN_A_ROW : 2 * IN_A_ROW;
  const nearby = {[today]: t('common.today'), [addDays(today, 1)]: t('common.tomorrow')}[day];
  const more = unfolded ? t('booking.fewerTimes') : t('booking.allTimes', {count: slots.length});
  return (
    <Card>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="subheading" level={3}>
          {times.day(day)}
        </Text>
        {nearby && (
          <Text variant="small" bold color="brand">
            {nearby}
          </Text>
        )}
      </Row>
      {groups.map(group => (
        <TimeChips
          key={group.id}
          caption={group.name}
          queueName={group.name}
          slots={unfolded ? group.slots : gapFreeFirst(group.slots, folded)}
          onChoose={onChoose}
        />
      ))}
      {groups.some(group => gapFreeFirst(group.slots, folded).length < group.slots.length) && (
        <Button
          small
          variant="quiet"
          icon={unfolded ? 'chevron-up' : 'chevron-down'}
          label={more}
          aria-label={`${more}${times.comma}${times.day(day)}`}
          aria-expanded={unfolded}
          onPress={() => setUnfolded(!unfolded)}
          style={{marginTop: -space.xs, marginBottom: -space.s}}
        />
      )}
    </Card>
  );
}
