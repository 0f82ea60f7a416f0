import type {ReactElement} from 'react';
import type {ViewStyle} from 'react-native';
import {useTimes, useToday} from '#common/data/useTimes';
import {withYears} from '#common/domain/booking/plannedDays';
import {readDate} from '#common/domain/input/typed';
import {useStaffWords} from '#common/i18n';
import {textWidth} from '#common/theme';
import {TextField, type TextFieldProps} from '#components/fields/TextField';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';

type DayField = Omit<TextFieldProps, 'label'>;

/** Shares a line with its neighbours where there is room. */
export const sharedLine = (least: number): ViewStyle => ({flexGrow: 1, flexShrink: 1, flexBasis: textWidth(least)});

interface Props {
  from: DayField;
  until: DayField;
  onSubmit?: () => void;
}

/** Two typed dates. Each shows its weekday and year, which gives a slip of the finger away. */
export function DayRangeFields({from, until, onSubmit}: Props): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const meant = withYears({from: from.value, until: until.value}, useToday());
  const field = (label: string, props: DayField, date: string): ReactElement => {
    const day = readDate(date).value;
    return (
      <Stack gap="xs" style={sharedLine(130)}>
        <TextField label={label} keypad="date" autoComplete="off" onSubmitEditing={onSubmit} {...props} />
        <Note>{day ? times.briefDay(day) : t('appointments.dateForm')}</Note>
      </Stack>
    );
  };
  return (
    <Row wrap gap="m" align="flex-start">
      {field(t('appointments.firstDay'), from, meant.from)}
      {field(t('appointments.lastDay'), until, meant.until)}
    </Row>
  );
}
