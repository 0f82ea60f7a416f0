import type {ApiProblem} from '../api/ApiProblem';
import type {FieldProblem} from '../contract/problems';
import {useSpeech} from '../i18n';

/** Our own words for a code; never the code itself or the server's English. */
function wordsFor(code: string, values: ApiProblem['details'], otherwise: string): string {
  const {problem} = useSpeech.getState();
  return problem(code, values) ?? problem(otherwise) ?? '';
}

export const problemText = ({code, details}: ApiProblem): string => wordsFor(code, details, 'unknown');

export const fieldProblemText = ({code, limit}: FieldProblem): string =>
  wordsFor(code, limit === undefined ? undefined : {limit}, 'invalid');
