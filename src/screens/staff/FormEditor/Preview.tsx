import {useState, type ReactElement} from 'react';
import {askedFields, type AnswerValue, type FormField} from '#common/domain/requests/formFields';
import {useStaffWords} from '#common/i18n';
import {Question} from '#components/forms/Question';

/** The form to try out, so that staff see which answers lead to which questions. */
export function Preview({fields}: {fields: readonly FormField[]}): ReactElement[] {
  const t = useStaffWords();
  // By key and type, since an answer does not fit its question once that has another type.
  const [tried, setTried] = useState<Record<string, AnswerValue>>({});
  const answers = Object.fromEntries(fields.map(({key, type}) => [key, tried[key + type]]));
  return askedFields(fields, answers).map(field => (
    <Question
      key={field.key + field.type}
      field={field.label ? field : {...field, label: t('forms.question', {number: fields.indexOf(field) + 1})}}
      value={answers[field.key]}
      onChange={value => setTried(before => ({...before, [field.key + field.type]: value}))}
    />
  ));
}
