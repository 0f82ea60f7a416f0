import {useState, type ReactElement} from 'react';
import {useTimes} from '#common/data/useTimes';
import {addDays, type Day} from '#common/domain/time';
import {useStaffWords, useWords} from '#common/i18n';
import {makeStyles, useLayout} from '#common/theme';
import {MonthGrid} from '#components/booking/MonthGrid';
import {optionsOf} from '#components/fields/Field';
import {Segmented} from '#components/fields/Segmented';
import {Select} from '#components/fields/Select';
import {Dialog} from '#components/overlays/Dialog';
import {Button} from '#components/ui/Button';
import {Icon} from '#components/ui/Icon';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {Touchable} from '#components/ui/Touchable';
import type {Calendar} from './useCalendar';

interface Props {
  calendar: Calendar;
  /** The first day on which a patient could book. */
  nextFree?: Day;
  zoom: number;
  onDay: (day: Day) => void;
  onZoom: (zoom: number) => void;
}

const ZOOMS = [1, 1.5, 2.5];

export function Toolbar({calendar, nextFree, zoom, onDay, onZoom}: Props): ReactElement {
  const {day, today, span, from, until, queues, queueId} = calendar;
  const t = useStaffWords();
  const words = useWords();
  const times = useTimes();
  const styles = useStyles();
  const wide = useLayout() === 'wide';
  const [picking, setPicking] = useState(false);
  const step = span === 'week' ? 7 : 1;
  const dayTitle = wide ? times.day(day) : times.briefDay(day);
  const title = span === 'week' ? `${times.moment(from).format('ll')} – ${times.moment(until).format('ll')}` : dayTitle;
  const allQueues = span === 'day' ? [{value: '', label: t('appointments.allQueues')}] : [];

  const before = (
    <IconButton
      icon="chevron-left"
      repeats
      label={t(`appointments.before.${span}`)}
      onPress={() => onDay(addDays(day, -step))}
    />
  );
  const after = (
    <IconButton
      icon="chevron-right"
      repeats
      label={t(`appointments.after.${span}`)}
      onPress={() => onDay(addDays(day, step))}
    />
  );
  const date = (
    <Touchable aria-label={`${title}, ${t('appointments.goTo')}`} onPress={() => setPicking(true)} style={styles.date}>
      <Text variant="heading" aria-live="polite">
        {title}
      </Text>
      <Icon name="chevron-down" color="quiet" />
    </Touchable>
  );
  const toToday = <Button variant="secondary" label={words('common.today')} onPress={() => onDay(today)} />;
  const toFree = nextFree && (nextFree < from || nextFree > until) && (
    <Button
      variant="quiet"
      icon="corner-down-right"
      label={t('appointments.nextFree', {day: times.shortDay(nextFree)})}
      onPress={() => onDay(nextFree)}
    />
  );
  const spans = (
    <Segmented
      label={t('appointments.view')}
      hideLabel
      options={(['day', 'week'] as const).map(value => ({value, label: t(`appointments.spans.${value}`)}))}
      value={span}
      onChange={chosen => {
        calendar.setSpan(chosen);
        if (!wide) calendar.setQueueId(undefined);
      }}
    />
  );
  const zoomButton = (way: 'in' | 'out'): ReactElement => {
    const next = ZOOMS[ZOOMS.indexOf(zoom) + (way === 'in' ? 1 : -1)];
    return (
      <IconButton
        icon={`zoom-${way}`}
        label={t(`appointments.zoom.${way}`)}
        disabled={next === undefined}
        onPress={() => onZoom(next ?? zoom)}
      />
    );
  };
  // On a phone, a day's doctors are chosen above their column.
  const filter = queues.length > 1 && (wide || span === 'week') && (
    <Select
      label={t('appointments.queue')}
      hideLabel
      options={[...allQueues, ...optionsOf(queues)]}
      value={queueId ?? ''}
      onChange={calendar.setQueueId}
    />
  );

  return (
    <Stack gap="s">
      {wide ? (
        <Row wrap>
          {toToday}
          <Row gap="none">
            {before}
            {after}
          </Row>
          {date}
          <Row wrap justify="flex-end" style={styles.rest}>
            {toFree}
            <Row gap="none">
              {zoomButton('out')}
              {zoomButton('in')}
            </Row>
            {filter && <Stack style={styles.filter}>{filter}</Stack>}
            {spans}
          </Row>
        </Row>
      ) : (
        <>
          <Row gap="none" justify="space-between">
            {before}
            {date}
            {after}
          </Row>
          <Row wrap justify="space-between">
            {toToday}
            {spans}
          </Row>
          {filter}
          {toFree}
        </>
      )}
      {picking && (
        <Dialog title={t('appointments.goTo')} onClose={() => setPicking(false)}>
          <MonthGrid
            value={day}
            today={today}
            onChange={picked => {
              setPicking(false);
              onDay(picked);
            }}
          />
        </Dialog>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({size, space, radius}) => ({
  date: {
    flexShrink: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    borderRadius: radius.control,
  },
  rest: {flexGrow: 1},
  filter: {width: 220},
}));
