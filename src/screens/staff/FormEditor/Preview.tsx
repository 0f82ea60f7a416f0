import {useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {askedFields, type AnswerValue, type FormField} from '#common/domain/requests/formFields';
import {useStaffWords} from '#common/i18n';
import {space} from '#common/theme';
import {Question} from '#components/forms/Question';
import type {Viewport} from '#components/ui/useViewport';
import {VirtualRows} from '#components/ui/VirtualRows';

const QUESTION_HEIGHT = 110;

/** The form to try out, so that staff see which answers lead to which questions. */
export function Preview({fields, viewport}: {fields: readonly FormField[]; viewport: Viewport}): ReactElement {
  const t = useStaffWords();
  // By key and type, since an answer does not fit its question once that has another type.
  const [tried, setTried] = useState<Record<string, AnswerValue>>({});
  const answers = Object.fromEntries(fields.map(({key, type}) => [key, tried[key + type]]));
  const asked = askedFields(fields, answers);

  function drawQuestion(index: number): ReactNode {
    const field = asked[index];
    return (
      field && (
        <View style={index > 0 && {paddingTop: space.xl}}>
          <Question
            field={field.label ? field : {...field, label: t('forms.question', {number: fields.indexOf(field) + 1})}}
            value={answers[field.key]}
            onChange={value => setTried(before => ({...before, [field.key + field.type]: value}))}
          />
        </View>
      )
    );
  }

  return (
    <VirtualRows
      layered
      ids={asked.map(({key, type}) => key + type)}
      usualHeight={QUESTION_HEIGHT}
      viewport={viewport}
      drawRow={drawQuestion}
    />
  );
}
