import type {ReactElement} from 'react';
import {useDevice} from '#common/client/identity';
import {filledIn, isBlank} from '#common/contract/filledIn';
import {submissionRoutes, type Form, type OwnSubmission} from '#common/contract/forms';
import type {WhoseDraft} from '#common/data/patient/formDrafts';
import {useRequest} from '#common/data/patient/useRequest';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useToday} from '#common/data/useTimes';
import {askedFields, photosOf, type AnswerValue, type FormField} from '#common/domain/requests/formFields';
import {useWords} from '#common/i18n';
import {TextField} from '#components/fields/TextField';
import {Question} from '#components/forms/Question';
import {Stack} from '#components/ui/Stack';
import {Attachments} from '../shared/Attachments';
import {ClosedForLong} from '../shared/ClosedForLong';
import ForWhom from '../shared/ForWhom';
import {SendRequest} from '../shared/SendRequest';
import {useKeepRequestDraft} from '../shared/useDelivery';

/** Named as their problems are, so that each finds its field. */
type Values = {patientName: string; attachments?: string[]} & Record<`answers.${string}`, AnswerValue | undefined>;

/** A draft holds its form too, so that its answers stay under their questions. */
export interface Draft extends WhoseDraft {
  form: Form;
  values?: Values;
}

interface Props {
  draftName: string;
  draft: Draft;
  onBegin: () => void;
  onSent: (sent: OwnSubmission) => void;
}

export function Questions({draftName, draft, onBegin, onSent}: Props): ReactElement {
  const t = useWords();
  const {form, invited} = draft;
  const submit = useAction('patient', submissionRoutes.submit, {inline: true});
  const answersOf = (values: Values): Record<string, AnswerValue> =>
    Object.fromEntries(form.fields.map(({key}) => [key, values[`answers.${key}`] ?? null]));
  const initial: Values = draft.values ?? {patientName: invited ?? useDevice.getState().typedName};
  const fields = useFields(filledIn(form.fields, useToday()), initial, values => ({
    patientName: values.patientName,
    answers: answersOf(values),
  }));
  const answers = answersOf(fields.values);
  const {attachments} = fields.values;
  const hasAnswers = ![...Object.values(answers), attachments].every(isBlank);
  const asked = askedFields(form.fields, answers);
  const filesOf = ({key, type}: FormField): string[] => photosOf({type, value: answers[key] ?? null});
  useKeepRequestDraft(draftName, hasAnswers ? {form, invited, values: fields.values} : null, other => {
    const blank = Object.fromEntries(form.fields.map(({key}) => [`answers.${key}`, null]));
    fields.set({...blank, attachments: [], ...other?.values});
  });

  const send = useRequest({
    draftName,
    fields,
    bodyOf: valid => ({...valid, attachments, version: form.version}),
    post: (body, options) => submit.run({params: {id: form.id}, body, ...options}),
    about: {kind: 'form', text: form.title, formId: form.id},
  });

  const name = fields.text('patientName');
  return (
    <Stack gap="xl">
      <ClosedForLong />
      <ForWhom name={name.value} onChoose={person => name.onChangeText(person.name)} />
      <TextField {...name} label={t('forms.name')} keypad="name" autoComplete="name" />
      {asked.map(field => {
        const control = fields.choice(`answers.${field.key}`);
        const answer = (value: AnswerValue): void => {
          onBegin();
          control.onChange(value);
        };
        if (field.type !== 'photo') return <Question key={field.key} field={field} {...control} onChange={answer} />;
        const others = asked.filter(other => other !== field).flatMap(filesOf);
        return (
          <Attachments
            key={field.key}
            {...control}
            label={field.label}
            required={field.required}
            value={filesOf(field)}
            others={others}
            onChange={answer}
          />
        );
      })}
      {!form.fields.some(({type}) => type === 'photo') && (
        <Attachments
          value={attachments}
          onChange={ids => {
            onBegin();
            fields.set({attachments: ids});
          }}
        />
      )}
      <SendRequest
        label={t('forms.send')}
        action={submit}
        goneText={t('forms.gone')}
        onSend={deliver => void send(deliver).then(sent => sent && onSent(sent))}
      />
    </Stack>
  );
}
