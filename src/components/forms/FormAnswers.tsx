import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {answerInWords, photosOf, signatureOf, type Answer} from '#common/domain/requests/formFields';
import {useLanguage, useWords} from '#common/i18n';
import {Note} from '#components/ui/Note';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {SIGNATURE_SHAPE, SignatureLines} from './SignatureLines';

export function useAnswerInWords(): (answer: Answer) => string {
  const t = useWords();
  const language = useLanguage();
  return answer =>
    answerInWords(answer, {
      language,
      yes: t('common.yes'),
      no: t('common.no'),
      noAnswer: t('forms.noAnswer'),
      files: count => t('files.count', {count}),
      drawn: t('signature.drawn'),
      typed: name => t('signature.typed', {name}),
    });
}

interface Props {
  answers: readonly Answer[];
  /** Shows a photo question's files. Without it, they are only counted. */
  showFiles?: (ids: string[]) => ReactNode;
}

/** A sent form: each answer under its question, and the texts that the patient was shown. */
export function FormAnswers({answers, showFiles}: Props): ReactElement[] {
  const inWords = useAnswerInWords();

  function show(answer: Answer): ReactNode {
    const signature = signatureOf(answer);
    if (answer.type === 'info') return null;
    if (showFiles && photosOf(answer).length > 0) return showFiles(photosOf(answer));
    return signature && 'strokes' in signature ? (
      <View accessible role="img" aria-label={inWords(answer)} style={[SIGNATURE_SHAPE, {maxWidth: 300}]}>
        <SignatureLines strokes={signature.strokes} />
      </View>
    ) : (
      <Text bold={answer.value !== null} selectable>
        {inWords(answer)}
      </Text>
    );
  }

  return answers.map(answer => (
    <Stack key={answer.key} gap={answer.type === 'photo' ? 'xs' : 'none'}>
      <Note selectable>{answer.label}</Note>
      {show(answer)}
    </Stack>
  ));
}
