import type {ReactElement} from 'react';
import {useDevice} from '../../../common/api/identity';
import {filledIn, submissionRoutes, type AnswerValue, type Form} from '../../../common/contract/forms';
import {checkFields} from '../../../common/data/checkFields';
import {formDraft} from '../../../common/data/patient/ownSubmissions';
import {usePractice} from '../../../common/data/practice';
import {keepReceipt} from '../../../common/data/patient/receipts';
import {useAction} from '../../../common/data/useAction';
import {dropDraft, useKeepDraft} from '../../../common/data/patient/useDraft';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useRetention} from '../../../common/data/patient/useRetention';
import {useWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {RetentionNotice} from '../../../components/expiry/RetentionNotice';
import {Question} from '../../../components/forms/Question';
import {LinkText} from '../../../components/LinkText';
import {Notice} from '../../../components/Notice';
import {Stack} from '../../../components/Stack';
import {TextField} from '../../../components/fields/TextField';

/** Named as their problems are, so that each finds its field. */
type Values = {patientName: string} & Record<`answers.${string}`, AnswerValue | undefined>;

/** A draft holds its form too, so that its answers stay under their questions. */
export interface Draft {
  form: Form;
  values?: Values;
}

interface Props {
  draft: Draft;
  onBegin: () => void;
  onSent: () => void;
  onPrivacy: () => void;
}

export function Questions({draft, onBegin, onSent, onPrivacy}: Props): ReactElement {
  const t = useWords();
  const {code} = usePractice();
  const offline = useOffline();
  const {warning, maySend} = useRetention();
  const {form} = draft;
  const submit = useAction('patient', submissionRoutes.submit, {inline: true});
  const answersOf = (values: Values): Record<string, AnswerValue> =>
    Object.fromEntries(form.fields.map(({key}) => [key, values[`answers.${key}`] ?? null]));
  const initial: Values = draft.values ?? {patientName: useDevice.getState().lastName};
  const fields = useFields(filledIn(form.fields), initial, values => ({
    patientName: values.patientName,
    answers: answersOf(values),
  }));
  const answers = answersOf(fields.values);
  const hasAnswers = Object.values(answers).some(answer => answer !== null && answer !== '');
  useKeepDraft(formDraft(form.id), hasAnswers ? {form, values: fields.values} : null);

  async function send(): Promise<void> {
    const valid = await checkFields(fields);
    if (!valid || !(await maySend())) return;
    const body = {patientName: valid.patientName, answers, version: form.version};
    const outcome = await fields.submit(() => submit.run({params: {id: form.id}, body}));
    if (!outcome?.ok) return;
    useDevice.setState({lastName: valid.patientName});
    await Promise.all([
      keepReceipt('form', code, outcome.answer.id, outcome.answer.submittedAt),
      dropDraft(code, formDraft(form.id)),
    ]);
    onSent();
  }

  const refused = submit.problem && submit.problem.status !== 0 && !submit.problem.fields;
  return (
    <Stack gap="xl">
      {warning && <RetentionNotice warning={warning} />}
      <TextField {...fields.text('patientName')} label={t('forms.name')} keypad="name" autoComplete="name" />
      {form.fields.map(field => {
        const control = fields.choice(`answers.${field.key}`);
        const answer = (value: AnswerValue): void => {
          onBegin();
          control.onChange(value);
        };
        return <Question key={field.key} field={field} {...control} onChange={answer} />;
      })}
      {refused && (
        <Notice tone="error" text={submit.problem?.code === 'not_found' ? t('forms.gone') : submit.errorText} />
      )}
      <Stack gap="m">
        <Button
          label={t('forms.send')}
          busy={submit.busy}
          busyLabel={t('common.sending')}
          disabledReason={offline?.reason}
          onPress={() => void send()}
        />
        <Stack gap="none">
          <RetentionNotice />
          <LinkText small label={t('home.privacy')} onPress={onPrivacy} />
        </Stack>
      </Stack>
    </Stack>
  );
}
