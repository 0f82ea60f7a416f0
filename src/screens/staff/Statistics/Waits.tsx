import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Statistics} from '#common/contract/statistics';
import {useTimes} from '#common/data/useTimes';
import {meanWait, total, totalsBy} from '#common/domain/queue/statistics';
import {useStaffWords} from '#common/i18n';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {ChartCard} from './ChartCard';
import {Table, type Cell} from './Table';
import {hourLabel, useFigures} from './useFigures';

type Props = Pick<Statistics, 'hours'>;

const HALF = {flexGrow: 1, flexShrink: 1, flexBasis: 420, minWidth: 0};
const LAST_WORKING_DAY = 5;

const range = (first: number, last: number): number[] =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

function openHours({hours}: Props): number[] {
  const busy = hours.map(({hour}) => hour);
  return range(Math.min(...busy), Math.max(...busy));
}

function ByHour({hours}: Props): ReactElement {
  const t = useStaffWords();
  const {whole, minutes} = useFigures();
  const bars = openHours({hours}).map(hour => {
    const counts = total(hours.filter(each => each.hour === hour));
    const cells = [hourLabel(hour), minutes(meanWait(counts)), whole(counts.seen)];
    return {tick: hourLabel(hour), value: meanWait(counts) ?? 0, cells};
  });
  const head = [t('statistics.hour'), t('statistics.wait'), t('statistics.seen')];
  return <ChartCard title={t('statistics.waitByHour')} hint={t('statistics.byHourJoined')} head={head} bars={bars} />;
}

function ByWeekday({hours}: Props): ReactElement {
  const t = useStaffWords();
  const {moment} = useTimes();
  const {whole, minutes} = useFigures();
  const weekdays = range(1, Math.max(LAST_WORKING_DAY, ...hours.map(({weekday}) => weekday)));
  const longest = Math.max(1, ...hours.map(counts => meanWait(counts) ?? 0));
  const byWeekday = new Map(totalsBy(hours, ({weekday}) => weekday));

  function cell(counts: Parameters<typeof meanWait>[0] | undefined, coloured: boolean): Cell {
    const wait = counts ? meanWait(counts) : null;
    if (wait === null) return {text: whole(null), spoken: t('statistics.none')};
    return {text: whole(wait), spoken: minutes(wait), heat: coloured ? wait / longest : undefined};
  }
  const head = weekdays.map(weekday => {
    const day = moment(0).isoWeekday(weekday);
    return {text: day.format('ddd'), spoken: day.format('dddd')};
  });
  const rows = openHours({hours}).map(hour => [
    {text: hourLabel(hour)},
    ...weekdays.map(weekday =>
      cell(
        hours.find(each => each.hour === hour && each.weekday === weekday),
        true,
      ),
    ),
  ]);
  const allDay = [{text: t('statistics.allDay')}, ...weekdays.map(weekday => cell(byWeekday.get(weekday), false))];
  const title = t('statistics.waitByWeekday');
  return (
    <Card style={{flexGrow: 1}}>
      <Section title={title} hint={t('statistics.byHourJoined')}>
        <Table
          label={title}
          head={[{text: t('statistics.hour')}, ...head]}
          rows={[...rows, allDay]}
          firstWidth={68}
          cellWidth={32}
        />
      </Section>
    </Card>
  );
}

export function Waits({hours}: Props): ReactElement {
  return (
    <Row wrap gap="l" align="stretch">
      <View style={HALF}>
        <ByHour hours={hours} />
      </View>
      <View style={HALF}>
        <ByWeekday hours={hours} />
      </View>
    </Row>
  );
}
