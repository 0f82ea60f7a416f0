import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {DisplayQueue} from '#common/contract/displays';
import {useTimes} from '#common/data/useTimes';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

/** Nobody scrolls a TV, so the more queues there are, the less each one shows. */
function roomFor(queues: number): {numbers: number; variant: 'title' | 'heading' | 'label'; oneLine: boolean} {
  if (queues === 1) return {numbers: 11, variant: 'title', oneLine: false};
  return queues <= 4 ? {numbers: 4, variant: 'heading', oneLine: false} : {numbers: 2, variant: 'label', oneLine: true};
}

export function NextNumbers({queues}: {queues: readonly DisplayQueue[]}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {time} = useTimes();
  const busy = queues.filter(queue => queue.length > 0 || queue.pausedUntil);
  const {numbers, variant, oneLine} = roomFor(busy.length);
  return (
    <Card gap={oneLine ? 'xs' : 'l'} style={styles.card} testID="next-numbers">
      <Text variant="subheading" level={2} color="quiet">
        {t('display.next')}
      </Text>
      {busy.length === 0 && <Text color="quiet">{t('display.nobody')}</Text>}
      {busy.map(({id, name, next, length, pausedUntil}) => {
        const shown = next.slice(0, oneLine && pausedUntil ? 0 : numbers);
        return (
          <View key={id} style={oneLine && styles.line}>
            <Row gap="l" justify="space-between" grow={oneLine}>
              {queues.length > 1 && (
                <Text color="brand" bold variant={oneLine ? 'small' : 'body'} numberOfLines={1}>
                  {name ?? t('queues.otherNumbers')}
                </Text>
              )}
              {pausedUntil && (
                <Text color="warning" bold variant="small" style={styles.whole}>
                  {t('display.pausedUntil', {time: time(pausedUntil)})}
                </Text>
              )}
            </Row>
            <Row wrap={!oneLine} align="baseline" style={styles.numbers}>
              {shown.map(number => (
                <Text key={number} variant={variant}>
                  {number}
                </Text>
              ))}
              {shown.length > 0 && length > shown.length && <Text color="quiet">+{length - shown.length}</Text>}
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  card: {flex: 1, overflow: 'hidden'},
  line: {flexDirection: 'row', alignItems: 'center', gap: space.l},
  whole: {flexShrink: 0},
  numbers: {columnGap: space.xl},
}));
