import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import type {FieldBinding} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
import {LIMITS} from '#common/domain/limits';
import type {OpeningTime} from '#common/domain/queue/hours';
import {useStaffWords} from '#common/i18n';
import {makeStyles, textWidth, useLayout} from '#common/theme';
import {useBoxStyles} from '#components/fields/boxStyles';
import {FieldError} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {Menu} from '#components/overlays/Menu';
import {IconButton} from '#components/ui/IconButton';
import {List} from '#components/ui/List';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {webProps} from '#components/ui/webProps';

interface Props {
  /** As typed, so not yet checked. */
  hours: OpeningTime[];
  onChange: (hours: OpeningTime[]) => void;
  at: (path: string) => FieldBinding;
  onSubmit: () => void;
}

const WEEK = [1, 2, 3, 4, 5, 6, 7];
const MONDAY_TO_FRIDAY = WEEK.slice(0, 5);
/** What a day's first and second time start as. */
const SUGGESTED = [
  {from: '08:00', until: '12:00'},
  {from: '15:00', until: '18:00'},
];

export function useWeekdayName(): (weekday: number) => string {
  const {moment} = useTimes();
  return weekday => moment(0).isoWeekday(weekday).format('dddd');
}

function TimeRow({hours, onChange, at, onSubmit, index, name}: Props & {index: number; name: string}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const {invalid} = useBoxStyles();
  const errorId = useId();
  const marks = {from: at(`hours.${index}.from`), until: at(`hours.${index}.until`)};
  // A time's field is too narrow for a sentence, so the error stands under the whole row.
  const faulty = marks.from.error ? 'from' : 'until';
  const {error} = marks[faulty];
  const field = (end: 'from' | 'until'): ReactElement => (
    <View style={styles.time}>
      <TextField
        ref={marks[end].ref}
        label={t(`hours.${end}`, {name})}
        hideLabel
        keypad="date"
        selectTextOnFocus
        onSubmitEditing={onSubmit}
        value={hours[index]?.[end] ?? ''}
        onChangeText={typed => onChange(hours.map((time, each) => (each === index ? {...time, [end]: typed} : time)))}
        {...(error &&
          end === faulty && {
            style: invalid,
            accessibilityHint: error,
            ...webProps({'aria-invalid': true, 'aria-describedby': errorId}),
          })}
      />
    </View>
  );
  return (
    <Stack gap="xs">
      <Row wrap>
        {field('from')}
        <Text aria-hidden color="quiet">
          –
        </Text>
        {field('until')}
        <IconButton
          icon="x"
          label={t('hours.removeTime', {name})}
          onPress={() => onChange(hours.filter((_, each) => each !== index))}
        />
      </Row>
      {error ? <FieldError id={errorId} text={error} /> : null}
    </Stack>
  );
}

function DayRow({weekday, ...week}: Props & {weekday: number}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const isWide = useLayout() === 'wide';
  const nameOf = useWeekdayName();
  const {hours, onChange} = week;
  const day = nameOf(weekday);
  const times = hours.filter(time => time.weekday === weekday);
  const copyTo = (days: number[]): void =>
    onChange([
      ...hours.filter(time => !days.includes(time.weekday)),
      ...days.flatMap(other => times.map(time => ({...time, weekday: other}))),
    ]);

  const timeRows = (
    <Stack gap="s" grow={isWide}>
      {times.map((time, place) => (
        <TimeRow key={place} {...week} index={hours.indexOf(time)} name={place === 0 ? day : `${day} (${place + 1})`} />
      ))}
      {times.length === 0 && (
        <View style={styles.line}>
          <Text color="quiet">{t('hours.closed')}</Text>
        </View>
      )}
    </Stack>
  );

  return (
    <Stack gap="xs" role="group" aria-label={day} style={styles.day}>
      <Row wrap={!isWide} align="flex-start" justify="space-between">
        <View style={[styles.line, styles.name]}>
          <Text variant="label">{day}</Text>
        </View>
        {isWide && timeRows}
        <Row gap="xs">
          <IconButton
            icon="plus"
            label={t('hours.addTime', {day})}
            disabled={times.length >= LIMITS.openingTimesADay}
            onPress={() => onChange([...hours, {weekday, from: '', until: '', ...SUGGESTED[times.length]}])}
          />
          <Menu
            icon="copy"
            label={t('hours.copy', {day})}
            disabled={times.length === 0}
            items={[
              {label: t('hours.workdays'), onPress: () => copyTo(MONDAY_TO_FRIDAY)},
              ...WEEK.filter(other => other !== weekday).map((other, place) => ({
                label: nameOf(other),
                divided: place === 0,
                onPress: () => copyTo([other]),
              })),
            ]}
          />
        </Row>
      </Row>
      {!isWide && timeRows}
    </Stack>
  );
}

export function WeekEditor(props: Props): ReactElement {
  return (
    <List>
      {WEEK.map(weekday => (
        <DayRow key={weekday} weekday={weekday} {...props} />
      ))}
    </List>
  );
}

const useStyles = makeStyles(({size, space}) => ({
  day: {paddingHorizontal: space.m, paddingVertical: space.s},
  line: {minHeight: size.control, justifyContent: 'center'},
  name: {minWidth: 110},
  time: {flexGrow: 1, flexBasis: textWidth(68), maxWidth: textWidth(120)},
}));
