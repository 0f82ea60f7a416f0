import type {ReactElement} from 'react';
import type {Focusable} from '#common/data/useFields';
import {
  DATE_RANGES,
  dateRangeOf,
  FIELD_TYPES,
  hasOptions,
  type FieldType,
  type FormField,
} from '#common/domain/requests/formFields';
import {useStaffWords} from '#common/i18n';
import {Checkbox} from '#components/fields/Checkbox';
import {Select} from '#components/fields/Select';
import {TextField} from '#components/fields/TextField';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {memoRow} from '#components/ui/memoRow';
import {ConditionEditor} from './ConditionEditor';
import {blankOption, OptionsEditor} from './OptionsEditor';
import type {BindPart} from './parts';

interface Props {
  field: FormField;
  /** The questions before it. Those on which nothing can depend are left empty, so that typing there redraws no other card. */
  earlier: (FormField | undefined)[];
  isLast: boolean;
  isNew: boolean;
  /** By part. */
  errors: Record<string, string | undefined>;
  /** Hands over the control that takes the focus when this part has a problem. */
  onControl: (part: string, control: Focusable | null) => void;
  onChange: (changes: Partial<FormField>) => void;
  onMove: (by: -1 | 1) => void;
  onRemove: () => void;
}

export const QuestionCard = memoRow(function QuestionCard({
  field,
  earlier,
  isLast,
  isNew,
  onChange,
  onMove,
  onRemove,
  errors,
  onControl,
}: Props): ReactElement {
  const t = useStaffWords();
  const number = earlier.length + 1;
  const name = t('forms.question', {number});
  const at: BindPart = part => ({error: errors[part], ref: control => onControl(part, control)});

  function changeType(type: FieldType): void {
    const options = hasOptions({type}) ? (field.options ?? [blankOption(), blankOption()]) : undefined;
    onChange({type, options, unit: undefined, dateRange: undefined});
  }

  return (
    <Card gap="m" role="group" aria-label={name}>
      <TextField
        {...at('label')}
        label={name}
        multiline={field.type === 'info'}
        autoFocus={isNew}
        value={field.label}
        onChangeText={label => onChange({label})}
      />
      <Row wrap gap="l" justify="space-between">
        <Select
          hideLabel
          label={t('forms.answerKind', {number})}
          options={FIELD_TYPES.map(value => ({value, label: t(`fields.types.${value}`)}))}
          value={field.type}
          onChange={changeType}
        />
        {field.type !== 'info' && (
          <Checkbox label={t('forms.required')} value={field.required} onChange={required => onChange({required})} />
        )}
        <Row gap="none">
          <IconButton
            icon="arrow-up"
            repeats
            label={t('forms.up', {number})}
            disabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-down"
            repeats
            label={t('forms.down', {number})}
            disabled={isLast}
            onPress={() => onMove(1)}
          />
          <IconButton icon="trash-2" label={t('forms.removeQuestion', {number})} onPress={onRemove} />
        </Row>
      </Row>
      {field.options && <OptionsEditor options={field.options} at={at} onChange={options => onChange({options})} />}
      {field.type === 'date' && (
        <Select
          label={t('fields.dateRange')}
          options={DATE_RANGES.map(value => ({value, label: t(`fields.dateRanges.${value}`)}))}
          value={dateRangeOf(field)}
          onChange={dateRange => onChange({dateRange})}
        />
      )}
      {field.type === 'number' && (
        <TextField
          {...at('unit')}
          optional
          label={t('fields.unit')}
          width={120}
          value={field.unit ?? ''}
          onChangeText={unit => onChange({unit})}
        />
      )}
      <ConditionEditor showIf={field.showIf} earlier={earlier} at={at} onChange={showIf => onChange({showIf})} />
    </Card>
  );
});
