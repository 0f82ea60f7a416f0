import type {ReactElement} from 'react';
import type {Fields} from '#common/data/useFields';
import {useStaffWords, useWords} from '#common/i18n';
import {sharedLine} from '#components/booking/DayRangeFields';
import {TextField} from '#components/fields/TextField';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';

export const NOBODY = {name: '', phone: '', birthDate: '', reason: ''};

interface Props {
  fields: Pick<Fields<typeof NOBODY, unknown>, 'text'>;
  autoFocus: boolean;
  onSubmit: () => void;
}

export function PatientFields({fields, autoFocus, onSubmit}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  // The browser must not offer, or keep, one patient's details for the next.
  const typing = {onSubmitEditing: onSubmit, autoComplete: 'off'} as const;
  return (
    <>
      <TextField
        label={words('booking.name')}
        keypad="name"
        autoFocus={autoFocus}
        {...typing}
        {...fields.text('name')}
      />
      <Row wrap gap="m" align="flex-start">
        <Stack style={sharedLine(150)}>
          <TextField label={t('appointments.phone')} optional keypad="phone" {...typing} {...fields.text('phone')} />
        </Stack>
        <Stack style={sharedLine(170)}>
          <TextField
            label={words('booking.birthDate')}
            optional
            keypad="date"
            {...typing}
            {...fields.text('birthDate')}
          />
        </Stack>
      </Row>
      <TextField label={words('booking.reason')} optional {...typing} {...fields.text('reason')} />
    </>
  );
}
