import type {ReactElement} from 'react';
import {usePractice} from '#common/data/practice';
import {useTimes, useToday, withoutLeadingZero} from '#common/data/useTimes';
import {weekdayOf} from '#common/domain/time';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Text} from '#components/ui/Text';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const FRIDAY = 5;

/** The usual week, with today marked. A weekend day is listed only where it has hours, or is today. */
export function WeekHours(): ReactElement | null {
  const t = useWords();
  const styles = useStyles();
  const times = useTimes();
  const today = useToday();
  const {hours, queues} = usePractice();
  if (hours.length === 0) return null;
  const isHoliday = queues.some(({closedReason}) => closedReason === 'holiday');
  return (
    <Section title={t('home.hours')}>
      <Card flush gap="none" role="list" style={styles.week}>
        {WEEKDAYS.map(weekday => {
          const isToday = weekday === weekdayOf(today);
          const spans = hours
            .filter(time => time.weekday === weekday && !(isToday && isHoliday))
            .map(({from, until}) => `${withoutLeadingZero(from)}–${withoutLeadingZero(until)}`);
          if (spans.length === 0 && weekday > FRIDAY && !isToday) return null;
          return (
            <Row
              key={weekday}
              wrap
              gap="none"
              role="listitem"
              justify="space-between"
              style={[styles.day, isToday && styles.today]}
            >
              <Text variant="small" bold={isToday}>
                {isToday ? t('common.today') : times.moment(today).isoWeekday(weekday).format('dddd')}
              </Text>
              <Text variant="small" bold={isToday}>
                {spans.join(times.comma) || t('home.closed')}
              </Text>
            </Row>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = makeStyles(({colors, radius, space}) => ({
  week: {padding: space.xs},
  day: {columnGap: space.m, padding: space.s, borderRadius: radius.control},
  today: {backgroundColor: colors.brandTint},
}));
