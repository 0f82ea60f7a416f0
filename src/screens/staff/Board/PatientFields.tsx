import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {Fields} from '#common/data/useFields';
import {LIMITS} from '#common/domain/limits';
import {useStaffWords} from '#common/i18n';
import {Stepper} from '#components/fields/Stepper';
import {TextField} from '#components/fields/TextField';
import {Row} from '#components/ui/Row';

export interface PatientValues {
  patientName: string;
  phone: string;
  birthDate: string;
  note: string;
  persons: number;
}

interface Props {
  fields: Pick<Fields<PatientValues, unknown>, 'text' | 'choice'>;
  onSubmit: () => void;
  /** More fields, after the phone. */
  children?: ReactNode;
}

const HALF = {flexGrow: 1, flexShrink: 1, flexBasis: 180};

export function PatientFields({fields, onSubmit, children}: Props): ReactElement {
  const t = useStaffWords();
  // The browser must not offer, or keep, one patient's details for the next.
  const typing = {onSubmitEditing: onSubmit, autoComplete: 'off'} as const;
  return (
    <>
      <TextField label={t('board.walkIn.name')} keypad="name" autoFocus {...typing} {...fields.text('patientName')} />
      <Row wrap gap="l" align="flex-start">
        <View style={HALF}>
          <TextField label={t('board.ticket.phone')} optional keypad="phone" {...typing} {...fields.text('phone')} />
        </View>
        <View style={HALF}>
          <TextField
            label={t('board.ticket.birthDate')}
            optional
            keypad="date"
            {...typing}
            {...fields.text('birthDate')}
          />
        </View>
      </Row>
      {children}
      <TextField label={t('board.note')} hint={t('board.noteHint')} optional {...typing} {...fields.text('note')} />
      <Stepper label={t('board.walkIn.persons')} min={1} max={LIMITS.persons} {...fields.choice('persons')} />
    </>
  );
}
