import type {ReactElement} from 'react';
import {FIELD_TYPES, type FormField} from '#common/contract/forms';
import type {FieldBinding} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {Checkbox} from '#components/fields/Checkbox';
import {Segmented} from '#components/fields/Segmented';
import {TextField} from '#components/fields/TextField';
import {Card} from '#components/ui/Card';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {memoRow} from '#components/ui/memoRow';

interface Props extends FieldBinding {
  field: FormField;
  number: number;
  isLast: boolean;
  isNew: boolean;
  onChange: (changes: Partial<FormField>) => void;
  onMove: (by: -1 | 1) => void;
  onRemove: () => void;
}

export const QuestionCard = memoRow(function QuestionCard({
  field,
  number,
  isLast,
  isNew,
  onChange,
  onMove,
  onRemove,
  ...marked
}: Props): ReactElement {
  const t = useStaffWords();
  const name = t('forms.question', {number});
  return (
    <Card gap="m" role="group" aria-label={name}>
      <TextField
        {...marked}
        label={name}
        autoFocus={isNew}
        value={field.label}
        onChangeText={label => onChange({label})}
      />
      <Row wrap gap="l" justify="space-between">
        <Segmented
          hideLabel
          label={t('forms.answerKind', {number})}
          options={FIELD_TYPES.map(value => ({value, label: t(`forms.types.${value}`)}))}
          value={field.type}
          onChange={type => onChange({type})}
        />
        <Checkbox label={t('forms.required')} value={field.required} onChange={required => onChange({required})} />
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
    </Card>
  );
});
