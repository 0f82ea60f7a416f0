import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {BookedKind} from '#common/contract/bookings';
import {useTimes} from '#common/data/useTimes';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';

interface Props {
  slot: {start: string; minutes: number; kind?: BookedKind | null};
  queueName?: string;
  /** For an appointment that will not take place. */
  struck?: boolean;
  children?: ReactNode;
}

/** An appointment as a leaf from a calendar, with its time and day in words beside it. */
export function SlotSummary({slot, queueName, struck, children}: Props): ReactElement {
  const t = useWords();
  const language = useLanguage();
  const times = useTimes();
  const styles = useStyles();
  const start = times.moment(slot.start);
  return (
    <Row wrap gap="l" align="flex-start">
      <View aria-hidden style={styles.leaf}>
        <Text
          variant="small"
          bold
          center
          color={struck ? 'quiet' : 'onBrand'}
          style={struck ? styles.grey : styles.month}
        >
          {start.format('MMM')}
        </Text>
        <Text variant="title" center color={struck ? 'quiet' : 'text'} style={styles.date}>
          {start.format('D')}
        </Text>
      </View>
      <View style={styles.words}>
        <Text variant="heading" style={struck && styles.struck}>
          {times.time(slot.start)}
        </Text>
        <Text style={struck && styles.struck}>{times.day(slot.start)}</Text>
        {slot.kind && <Text>{kindWords(slot.kind, language).name}</Text>}
        <Note>{[queueName, t('common.minutes', {count: slot.minutes})].filter(Boolean).join(' · ')}</Note>
        {children}
      </View>
    </Row>
  );
}

const useStyles = makeStyles(({boxes, colors, space}) => ({
  leaf: {...boxes.control, minWidth: 60, marginTop: space.xs, overflow: 'hidden'},
  month: {paddingHorizontal: space.xs, backgroundColor: colors.brand},
  grey: {paddingHorizontal: space.xs, backgroundColor: colors.neutral.tint},
  date: {padding: space.xs},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 170},
  struck: {textDecorationLine: 'line-through'},
}));
