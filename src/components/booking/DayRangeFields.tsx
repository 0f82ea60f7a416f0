import type {ReactElement} from 'react';
import {useTimes} from '../../common/data/useTimes';
import {readDate} from '../../common/domain/typed';
import {useStaffWords} from '../../common/i18n';
import {TextField, type TextFieldProps} from '../fields/TextField';
import {Row} from '../Row';
import {Stack} from '../Stack';
import {Text} from '../Text';

type DayField = Omit<TextFieldProps, 'label'>;

/** Shares a line with its neighbours where there is room. */
export const SHARED_LINE = {flexGrow: 1, flexShrink: 1, flexBasis: 130} as const;

/** Two typed dates. Each shows its weekday, which gives a slip of the finger away. */
export function DayRangeFields({from, until}: {from: DayField; until: DayField}): ReactElement {
  const t = useStaffWords();
  const times = useTimes();
  const field = (label: string, props: DayField): ReactElement => {
    const day = readDate(props.value).value;
    return (
      <Stack gap="xs" style={SHARED_LINE}>
        <TextField label={label} keypad="date" autoComplete="off" {...props} />
        <Text variant="small" color="quiet">
          {day ? times.moment(day).format('dddd') : t('appointments.dateForm')}
        </Text>
      </Stack>
    );
  };
  return (
    <Row wrap gap="m" align="flex-start">
      {field(t('appointments.firstDay'), from)}
      {field(t('appointments.lastDay'), until)}
    </Row>
  );
}
