import {useState, type ReactElement} from 'react';
import {FIELD_LIMITS, type FormField} from '#common/domain/requests/formFields';
import {useStaffWords} from '#common/i18n';
import {newId} from '#common/platform/storage/ids';
import {FieldError} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {Button} from '#components/ui/Button';
import {IconButton} from '#components/ui/IconButton';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import type {BindPart} from './parts';

type Options = NonNullable<FormField['options']>;

export const blankOption = (): Options[number] => ({key: newId().slice(0, 8), label: ''});

interface Props {
  options: Options;
  at: BindPart;
  onChange: (options: Options) => void;
}

export function OptionsEditor({options, at, onChange}: Props): ReactElement {
  const t = useStaffWords();
  const [addedKey, setAddedKey] = useState<string>();
  const isFull = options.length >= FIELD_LIMITS.options;
  const {error, ref} = at('options');

  function add(): void {
    const option = blankOption();
    setAddedKey(option.key);
    onChange([...options, option]);
  }

  return (
    <Stack gap="s">
      {options.map((option, index) => (
        <Row key={option.key} align="flex-start">
          <Stack grow>
            <TextField
              {...at(`options.${index}.label`)}
              hideLabel
              label={t('fields.option', {number: index + 1})}
              placeholder={t('fields.option', {number: index + 1})}
              autoFocus={option.key === addedKey}
              value={option.label}
              onChangeText={label => onChange(options.map(other => (other === option ? {...option, label} : other)))}
              onSubmitEditing={() => option === options.at(-1) && option.label && !isFull && add()}
            />
          </Stack>
          <IconButton
            icon="x"
            label={t('fields.removeOption', {number: index + 1})}
            onPress={() => onChange(options.filter(other => other !== option))}
          />
        </Row>
      ))}
      {error ? <FieldError text={error} /> : null}
      <Row>
        <Button
          ref={ref}
          small
          variant="quiet"
          icon="plus"
          label={t('fields.addOption')}
          disabledReason={isFull && t('fields.mostOptions', {limit: FIELD_LIMITS.options})}
          onPress={add}
        />
      </Row>
    </Stack>
  );
}
