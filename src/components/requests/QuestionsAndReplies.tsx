import type {ReactElement} from 'react';
import type {Question} from '#common/contract/requests';
import {useWords} from '#common/i18n';
import {makeStyles} from '#common/theme';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {questionText} from './RequestStatus';

/** What the practice asked back, each with its reply. Both sides see the same, in their own language. */
export function QuestionsAndReplies({questions}: {questions: readonly Question[]}): ReactElement[] {
  const t = useWords();
  const styles = useStyles();
  return questions.map((question, index) => (
    <Stack key={index} gap="none" style={styles.quoted}>
      <Text color={question.reply === null ? 'text' : 'quiet'} bold={question.reply === null} selectable>
        {questionText(t, question)}
      </Text>
      {question.reply !== null && <Text selectable>{question.reply}</Text>}
    </Stack>
  ));
}

const useStyles = makeStyles(({colors, space}) => ({
  quoted: {borderStartWidth: 3, borderColor: colors.hairline, paddingStart: space.m},
}));
