import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {useTimes} from '#common/data/useTimes';
import {addMonths, daysBetween, mondayOf} from '#common/domain/booking/calendar';
import {addDays, type Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Chip} from '#components/ui/Chip';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';

interface Props {
  value: Day;
  today: Day;
  onChange: (day: Day) => void;
}

/** Always six weeks high, so that the arrows stay under the pointer. */
const DAYS_SHOWN = 42;

export function MonthGrid({value, today, onChange}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const styles = useStyles();
  const [month, setMonth] = useState(() => addMonths(value, 0));
  const days = daysBetween(mondayOf(month), addDays(mondayOf(month), DAYS_SHOWN - 1));
  return (
    <Stack gap="s">
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          repeats
          label={t('appointments.monthBefore')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <Text variant="subheading" aria-live="polite">
          {times.moment(month).format('MMMM YYYY')}
        </Text>
        <IconButton
          icon="chevron-right"
          repeats
          label={t('appointments.monthAfter')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row wrap gap="none">
        {days.slice(0, 7).map(day => (
          <Text key={`name ${day}`} aria-hidden variant="small" color="quiet" center style={styles.cell}>
            {times.moment(day).format('dd')}
          </Text>
        ))}
        {days.map(day => (
          <View key={day} style={styles.cell}>
            {addMonths(day, 0) === month && (
              <Chip
                label={String(Number(day.slice(8)))}
                aria-label={times.day(day)}
                chosen={day === value}
                onPress={() => onChange(day)}
                style={[styles.day, day === today && styles.today]}
              />
            )}
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({colors, size}) => ({
  cell: {width: '14.28%', minHeight: size.control},
  day: {minWidth: 0, paddingHorizontal: 0, borderColor: 'transparent'},
  today: {borderColor: colors.brand},
}));
