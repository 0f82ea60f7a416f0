import type {ComponentProps, ReactElement} from 'react';
import {photosOf, type Answer} from '#common/domain/requests/formFields';
import {FormAnswers} from '#components/forms/FormAnswers';
import {RequestFiles} from './RequestFiles';

interface Props extends Pick<ComponentProps<typeof RequestFiles>, 'request'> {
  answers: readonly Answer[];
}

/** A sent form's answers, each photo under its question, and then the files that belong to none. */
export function SentAnswers({request, answers}: Props): ReactElement {
  return (
    <>
      <FormAnswers
        answers={answers}
        showFiles={ids => <RequestFiles request={request} only={id => ids.includes(id)} />}
      />
      <RequestFiles request={request} only={id => !answers.flatMap(photosOf).includes(id)} />
    </>
  );
}
