import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Statistics} from '#common/contract/statistics';
import {useTimes} from '#common/data/useTimes';
import {addMonths, mondayOf} from '#common/domain/booking/calendar';
import {meanWait, totalsBy} from '#common/domain/queue/statistics';
import type {Day} from '#common/domain/time';
import {useStaffWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {ChartCard} from './ChartCard';
import {useFigures} from './useFigures';

/** A long period gets wider bars, so that they stay readable on a phone. */
const STEPS = [
  {upToDays: 31, title: 'statistics.patientsByDay', tick: 'DD.MM.', start: (day: Day) => day},
  {upToDays: 120, title: 'statistics.patientsByWeek', tick: 'DD.MM.', start: mondayOf},
  {upToDays: Infinity, title: 'statistics.patientsByMonth', tick: 'MMM', start: (day: Day) => addMonths(day, 0)},
] as const;

export function PatientsChart({days}: Pick<Statistics, 'days'>): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {moment, comma, dayAndMonth} = useTimes();
  const {whole, minutes} = useFigures();
  const step = STEPS.find(({upToDays}) => days.length <= upToDays) ?? STEPS[2];
  const nameOf = (start: Day): string => {
    if (step === STEPS[0]) return moment(start).format('ddd') + comma + dayAndMonth(start);
    return step === STEPS[1] ? t('statistics.weekOf', {day: dayAndMonth(start)}) : moment(start).format('MMMM YYYY');
  };
  const bars = totalsBy(days, ({day}) => step.start(day)).map(([start, counts]) => ({
    tick: moment(start).format(step.tick),
    value: counts.seen,
    extra: counts.noShows,
    cells: [nameOf(start), whole(counts.seen), whole(counts.noShows), minutes(meanWait(counts))],
  }));
  const legend = (
    <Row wrap gap="l">
      {(['seen', 'noShows'] as const).map(series => (
        <Row key={series}>
          <View style={[styles.swatch, styles[series]]} />
          <Note>{t(`statistics.${series}`)}</Note>
        </Row>
      ))}
    </Row>
  );
  const head = [t('statistics.date'), t('statistics.seen'), t('statistics.noShows'), t('statistics.wait')];
  return <ChartCard title={t(step.title)} head={head} bars={bars} legend={legend} />;
}

const useStyles = makeStyles(({colors, space}) => ({
  swatch: {width: space.m, height: space.m, borderRadius: 2},
  seen: {backgroundColor: colors.brand},
  noShows: {backgroundColor: colors.warning.line, borderWidth: 1, borderColor: colors.warning.text},
}));
