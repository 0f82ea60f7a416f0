import {useId, type ReactElement} from 'react';
import {View} from 'react-native';
import type {FieldBinding} from '#common/data/useFields';
import {useTimes} from '#common/data/useTimes';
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

/** As typed, so not yet checked. A schedule's blocks have minutes too. */
type TypedTime = OpeningTime & {minutes?: string};

const PARTS = ['from', 'until', 'minutes'] as const;
type Part = (typeof PARTS)[number];

interface Props<Time> {
  /** The list's name in the form, by which its problems are found. */
  path: string;
  hours: Time[];
  onChange: (hours: Time[]) => void;
  mostADay: number;
  /** What a day without times says. */
  emptyText: string;
  /** The rest of a time that is added. */
  defaults: Omit<Time, keyof OpeningTime>;
  /** More controls in a time's row. */
  settings?: (time: Time, name: string, onChange: (changes: Partial<Time>) => void) => ReactElement;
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

export const MORNINGS: OpeningTime[] = MONDAY_TO_FRIDAY.map(weekday => ({weekday, from: '08:00', until: '12:00'}));

export function useWeekdayName(): (weekday: number) => string {
  const {moment} = useTimes();
  return weekday => moment(0).isoWeekday(weekday).format('dddd');
}

function TimeRow<Time extends TypedTime>(props: Props<Time> & {time: Time; name: string}): ReactElement {
  const {path, hours, onChange, at, onSubmit, settings, time, name} = props;
  const t = useStaffWords();
  const styles = useStyles();
  const {invalid} = useBoxStyles();
  const errorId = useId();
  const markOf = (part: Part): FieldBinding => at(`${path}.${hours.indexOf(time)}.${part}`);
  const change = (changes: Partial<Time>): void =>
    onChange(hours.map(each => (each === time ? {...time, ...changes} : each)));
  // A time's field is too narrow for a sentence, so the error stands under the whole row.
  const faulty = PARTS.find(part => markOf(part).error);
  const error = faulty && markOf(faulty).error;
  const field = (part: Part): ReactElement => (
    <View style={part === 'minutes' ? styles.minutes : [styles.time, settings && styles.narrow]}>
      <TextField
        ref={markOf(part).ref}
        label={t(`hours.${part}`, {name})}
        hideLabel
        keypad={part === 'minutes' ? 'number' : 'date'}
        selectTextOnFocus
        onSubmitEditing={onSubmit}
        value={time[part] ?? ''}
        onChangeText={typed => change({[part]: typed} as Partial<Time>)}
        {...(part === faulty && {
          style: invalid,
          accessibilityHint: error,
          ...webProps({'aria-invalid': true, 'aria-describedby': errorId}),
        })}
      />
    </View>
  );
  const remove = (
    <IconButton
      icon="x"
      label={t('hours.removeTime', {name})}
      onPress={() => onChange(hours.filter(each => each !== time))}
    />
  );
  return (
    <Stack gap="xs">
      <Row wrap>
        {field('from')}
        <Text aria-hidden color="quiet">
          –
        </Text>
        {field('until')}
        {time.minutes !== undefined && (
          <Row gap="xs">
            {field('minutes')}
            <Text aria-hidden color="quiet">
              {t('schedule.minutesUnit')}
            </Text>
          </Row>
        )}
        {settings ? (
          <Row gap="xs" justify="space-between" style={styles.settings}>
            <View style={styles.shrinking}>{settings(time, name, change)}</View>
            {remove}
          </Row>
        ) : (
          remove
        )}
      </Row>
      {error ? <FieldError id={errorId} text={error} /> : null}
    </Stack>
  );
}

function DayRow<Time extends TypedTime>({weekday, ...week}: Props<Time> & {weekday: number}): ReactElement {
  const t = useStaffWords();
  const styles = useStyles();
  const isWide = useLayout() === 'wide';
  const nameOf = useWeekdayName();
  const {hours, onChange, mostADay, emptyText, defaults} = week;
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
        <TimeRow key={place} {...week} time={time} name={place === 0 ? day : `${day} (${place + 1})`} />
      ))}
      {times.length === 0 && (
        <View style={styles.line}>
          <Text color="quiet">{emptyText}</Text>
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
            disabled={times.length >= mostADay}
            onPress={() =>
              onChange([...hours, {...defaults, weekday, from: '', until: '', ...SUGGESTED[times.length]} as Time])
            }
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

export function WeekEditor<Time extends TypedTime>(props: Props<Time>): ReactElement {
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
  minutes: {width: textWidth(52)},
  narrow: {maxWidth: textWidth(84)},
  shrinking: {flexShrink: 1, minWidth: 0},
  settings: {minWidth: 0, flexGrow: 1, flexShrink: 1, flexBasis: textWidth(170)},
  time: {flexGrow: 1, flexBasis: textWidth(68), maxWidth: textWidth(120)},
}));
