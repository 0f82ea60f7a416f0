import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {FormDetails, formRoutes, type Form} from '#common/contract/forms';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {LIMITS} from '#common/domain/limits';
import {possibleAnswers, type FormField} from '#common/domain/requests/formFields';
import {useStaffWords, useWords} from '#common/i18n';
import {toastWithUndo} from '#common/overlays';
import {newId} from '#common/platform/storage/ids';
import {space} from '#common/theme';
import {FieldError} from '#components/fields/Field';
import {TextField} from '#components/fields/TextField';
import {Toggle} from '#components/fields/Toggle';
import {EditorNotices} from '#components/forms/EditorNotices';
import {PatientPreview} from '#components/patient/PatientPreview';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {useViewport} from '#components/ui/useViewport';
import {VirtualRows} from '#components/ui/VirtualRows';
import {StaffScreen} from '../shared/StaffScreen';
import {useConfirmLeave} from '../shared/useConfirmLeave';
import {partsOf} from './parts';
import {Preview} from './Preview';
import {QuestionCard} from './QuestionCard';

const CARD_HEIGHT = 170;

export const blankField = (): FormField => ({key: newId().slice(0, 8), label: '', type: 'text', required: false});

function withInserted(fields: FormField[], index: number, field: FormField): FormField[] {
  const others = fields.filter(({key}) => key !== field.key);
  return [...others.slice(0, index), field, ...others.slice(index)];
}

interface Props {
  /** Missing for a new form, and once another desk has deleted it. */
  form?: Form;
  /** What a new form starts as. */
  draft: Required<FormDetails>;
  onSaved: () => void;
}

export function Editor({form, draft, onSaved}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const add = useAction('staff', formRoutes.add, {inline: true});
  const change = useAction('staff', formRoutes.change, {inline: true});
  function describeQuestion({label, type, required, options, unit, dateRange, showIf}: FormField): string {
    const details = [
      t(`fields.types.${type}`),
      options?.map(option => option.label).join(' / '),
      unit,
      dateRange && t(`fields.dateRanges.${dateRange}`),
      required && t('forms.required'),
      showIf && t('fields.conditional'),
    ];
    return `${label} (${details.filter(Boolean).join(', ')})`;
  }
  const editor = useEditor({
    record: form,
    schema: FormDetails,
    valuesOf(stored: Form | undefined) {
      const {title, fields, published} = stored ?? draft;
      return {title, fields, published};
    },
    fields: {
      title: {label: t('forms.title')},
      published: {label: t('forms.published')},
      fields: {
        label: t('meanwhile.questions'),
        keyOf: ({key}) => key,
        describe: all => all.map(describeQuestion).join('\n'),
      },
    },
    change: (changes, {id}) => change.run({params: {id}, ...changes}),
    add: body => add.run({body}),
    actions: [change, add],
  });
  const {title, fields} = editor.values;
  const {viewport, props: scrolling} = useViewport();
  const [addedKey, setAddedKey] = useState<string>();
  const [saved, setSaved] = useState(false);
  useConfirmLeave(!saved && editor.changed);
  // After a render, so that leaving no longer asks about unsaved changes.
  useEffect(() => void (saved && onSaved()), [saved, onSaved]);
  // For Undo, which may be pressed after further edits.
  const latest = useRef(editor);
  useEffect(() => void (latest.current = editor));

  function addQuestion(): void {
    const field = blankField();
    setAddedKey(field.key);
    editor.set({fields: [...fields, field]});
  }

  function remove(field: FormField, index: number): void {
    editor.set({fields: fields.filter(other => other !== field)});
    if (field.label)
      toastWithUndo(t('forms.removed'), () =>
        latest.current.set({fields: withInserted(latest.current.values.fields, index, field)}),
      );
  }

  const save = async (): Promise<void> => setSaved(Boolean(await editor.save()));

  const sources = fields.map(field => (possibleAnswers(field).length > 0 ? field : undefined));
  const errorsOf = (field: FormField, index: number): Record<string, string | undefined> =>
    Object.fromEntries(partsOf(field).map(part => [part, editor.at(`fields.${index}.${part}`).error]));
  const faulty = fields.find((field, index) => Object.values(errorsOf(field, index)).some(Boolean));

  function drawCard(index: number): ReactNode {
    const field = fields[index];
    return (
      field && (
        <View style={index > 0 && {paddingTop: space.m}}>
          <QuestionCard
            field={field}
            earlier={sources.slice(0, index)}
            isLast={index === fields.length - 1}
            isNew={field.key === addedKey}
            errors={errorsOf(field, index)}
            onControl={(part, control) => editor.at(`fields.${index}.${part}`).ref(control)}
            onChange={changes => editor.set({fields: withInserted(fields, index, {...field, ...changes})})}
            onMove={by => editor.set({fields: withInserted(fields, index + by, field)})}
            onRemove={() => remove(field, index)}
          />
        </View>
      )
    );
  }

  const listError = editor.at('fields').error;
  const preview = (
    <>
      <Text variant="heading">{title || t('forms.add')}</Text>
      <Preview {...{fields, viewport}} />
    </>
  );
  const footer = (
    <Row wrap>
      <Button {...editor.saveButton} busyLabel={words('common.saving')} onPress={save} />
    </Row>
  );
  return (
    <StaffScreen mode="wide" title={t(form || editor.gone ? 'forms.edit' : 'forms.add')} {...{footer, scrolling}}>
      <EditorNotices editor={editor} />
      <PatientPreview title={t('forms.preview')} preview={preview}>
        <Card gap="m">
          <TextField {...editor.text('title')} label={t('forms.title')} />
          <Toggle
            label={t('forms.published')}
            hint={t('forms.publishedHint')}
            value={editor.values.published}
            onChange={published => editor.set({published})}
          />
        </Card>
        <Stack gap="m">
          <VirtualRows
            layered
            ids={fields.map(({key}) => key)}
            keptIds={[addedKey, faulty?.key]}
            usualHeight={CARD_HEIGHT}
            viewport={viewport}
            drawRow={drawCard}
          />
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
