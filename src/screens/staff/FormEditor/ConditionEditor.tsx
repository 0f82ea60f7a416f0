import type {ReactElement} from 'react';
import {possibleAnswers, type Condition, type FormField} from '#common/domain/requests/formFields';
import {useStaffWords, useWords} from '#common/i18n';
import {CheckboxGroup} from '#components/fields/CheckboxGroup';
import {Select} from '#components/fields/Select';
import type {BindPart} from './parts';

interface Props {
  showIf: Condition | undefined;
  earlier: (FormField | undefined)[];
  at: BindPart;
  onChange: (showIf: Condition | undefined) => void;
}

const ALWAYS = '';

/** Offered only once an earlier question has answers to choose from. */
export function ConditionEditor({showIf, earlier, at, onChange}: Props): ReactElement | null {
  const t = useStaffWords();
  const words = useWords();
  const sources = earlier.filter(field => field !== undefined);
  if (sources.length === 0 && !showIf) return null;
  const source = sources.find(({key}) => key === showIf?.key);

  const nameOf = (answer: string | boolean, index: number): string =>
    typeof answer === 'boolean'
      ? words(answer ? 'common.yes' : 'common.no')
      : source?.options?.[index]?.label || t('fields.option', {number: index + 1});

  function dependOn(key: string): void {
    const chosen = sources.find(field => field.key === key);
    onChange(chosen && {key, anyOf: possibleAnswers(chosen).slice(0, 1)});
  }

  return (
    <>
      <Select
        {...at('showIf.key')}
        label={t('fields.when')}
        options={[
          {value: ALWAYS, label: t('fields.always')},
          ...sources.map(field => ({
            value: field.key,
            label: t('fields.dependsOn', {number: earlier.indexOf(field) + 1, label: field.label}),
          })),
        ]}
        value={showIf ? source?.key : ALWAYS}
        onChange={dependOn}
      />
      {showIf && source && (
        <CheckboxGroup
          {...at('showIf.anyOf')}
          label={t('fields.afterAnswers')}
          options={possibleAnswers(source).map((value, index) => ({value, label: nameOf(value, index)}))}
          value={showIf.anyOf}
          onChange={anyOf => onChange({key: source.key, anyOf})}
        />
      )}
    </>
  );
}
