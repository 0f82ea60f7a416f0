import {useEffect, useRef, useState, type ReactElement} from 'react';
import {FormDetails, formRoutes, type AnswerValue, type FormField} from '../../../common/contract/forms';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {LIMITS} from '../../../common/domain/limits';
import {useStaffWords, useWords} from '../../../common/i18n';
import {toastWithUndo} from '../../../common/overlays';
import {newId} from '../../../common/platform/ids';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {FieldError} from '../../../components/fields/Field';
import {Question} from '../../../components/forms/Question';
import {Notice} from '../../../components/Notice';
import {PatientPreview} from '../../../components/patient/PatientPreview';
import {Row} from '../../../components/Row';
import {Stack} from '../../../components/Stack';
import {steadyRow} from '../../../components/steadyRow';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/fields/TextField';
import {Toggle} from '../../../components/fields/Toggle';
import {useTopFirst} from '../../../components/useTopFirst';
import {StaffScreen} from '../shared/StaffScreen';
import {useKeepTyped} from '../shared/useKeepTyped';
import {QuestionCard} from './QuestionCard';

export const blankField = (): FormField => ({key: newId().slice(0, 8), label: '', type: 'text', required: false});

function withInserted(fields: FormField[], index: number, field: FormField): FormField[] {
  const others = fields.filter(({key}) => key !== field.key);
  return [...others.slice(0, index), field, ...others.slice(index)];
}

const TriedQuestion = steadyRow(function TriedQuestion({field}: {field: FormField}): ReactElement {
  const [value, setValue] = useState<AnswerValue>();
  return <Question field={field} value={value} onChange={setValue} />;
});

interface Props {
  /** Missing for a new form. */
  id?: string;
  initial: Required<FormDetails>;
  onSaved: () => void;
}

export function Editor({id, initial, onSaved}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const add = useAction('staff', formRoutes.add, {inline: true});
  const change = useAction('staff', formRoutes.change, {inline: true});
  const action = id ? change : add;
  const form = useFields(FormDetails, initial);
  const {title, fields} = form.values;
  const drawn = useTopFirst(fields, 6);
  const [addedKey, setAddedKey] = useState<string>();
  const [saved, setSaved] = useState(false);
  useKeepTyped(!saved && form.changed);
  // After a render, so that leaving no longer asks about unsaved changes.
  useEffect(() => void (saved && onSaved()), [saved, onSaved]);
  // For Undo, which may be pressed after further edits.
  const latest = useRef(fields);
  useEffect(() => void (latest.current = fields), [fields]);

  function addQuestion(): void {
    const field = blankField();
    setAddedKey(field.key);
    form.set({fields: [...fields, field]});
  }

  function remove(field: FormField, index: number): void {
    form.set({fields: fields.filter(other => other !== field)});
    if (field.label)
      toastWithUndo(t('forms.removed'), () => form.set({fields: withInserted(latest.current, index, field)}));
  }

  async function save(): Promise<void> {
    const outcome = await form.submit(body => (id ? change.run({params: {id}, body}) : add.run({body})));
    setSaved(outcome?.ok === true);
  }

  const listError = form.at('fields').error;
  const preview = (
    <>
      <Text variant="heading">{title || t('forms.add')}</Text>
      {drawn.map((field, index) => (
        <TriedQuestion
          key={field.key + field.type}
          field={{...field, label: field.label || t('forms.question', {number: index + 1})}}
        />
      ))}
    </>
  );
  const footer = (
    <Row wrap>
      <Button
        label={words('common.save')}
        busy={action.busy}
        busyLabel={words('common.saving')}
        disabledReason={offline?.reason}
        onPress={() => void save()}
      />
    </Row>
  );
  return (
    <StaffScreen mode="wide" title={t(id ? 'forms.edit' : 'forms.add')} footer={footer}>
      {action.formError && action.problem?.status !== 0 ? <Notice tone="error" text={action.formError} /> : null}
      <PatientPreview title={t('forms.preview')} preview={preview}>
        <Card gap="m">
          <TextField {...form.text('title')} label={t('forms.title')} />
          <Toggle
            label={t('forms.published')}
            hint={t('forms.publishedHint')}
            value={form.values.published}
            onChange={published => form.set({published})}
          />
        </Card>
        <Stack gap="m">
          {drawn.map((field, index) => (
            <QuestionCard
              key={field.key}
              field={field}
              number={index + 1}
              isLast={index === fields.length - 1}
              isNew={field.key === addedKey}
              {...form.at(`fields.${index}.label`)}
              onChange={changes => form.set({fields: withInserted(fields, index, {...field, ...changes})})}
              onMove={by => form.set({fields: withInserted(fields, index + by, field)})}
              onRemove={() => remove(field, index)}
            />
          ))}
          {listError ? <FieldError text={listError} /> : null}
          <Button
            variant="secondary"
            icon="plus"
            label={t('forms.addQuestion')}
            disabledReason={fields.length >= LIMITS.formFields && t('forms.mostQuestions', {limit: LIMITS.formFields})}
            onPress={addQuestion}
          />
        </Stack>
      </PatientPreview>
    </StaffScreen>
  );
}
