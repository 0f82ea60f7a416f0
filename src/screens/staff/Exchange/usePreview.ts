import {useEffect, useState} from 'react';
import {asApiProblem} from '#common/client/ApiProblem';
import {call} from '#common/client/call';
import {importRoutes, type ImportChoices, type ImportPreview} from '#common/contract/imports';
import {problemText} from '#common/data/problemText';

export interface OpenFile {
  name: string;
  bytes: ArrayBuffer;
}

interface Result {
  /** That it is the result of. */
  choices?: ImportChoices;
  preview?: ImportPreview;
  errorText?: string;
  mayPass?: boolean;
}

/** The file stays in memory here, and is read anew with each choice. The last preview stays on screen meanwhile. */
export function usePreview({bytes}: OpenFile, choices: ImportChoices): Result & {isReading: boolean} {
  const [result, setResult] = useState<Result>({});
  useEffect(() => {
    const outdated = new AbortController();
    const {signal} = outdated;
    call('staff', importRoutes.preview, {body: bytes, query: {...choices, questions: 'ask'}}, {signal}).then(
      ({answer}) => signal.aborted || setResult({choices, preview: answer}),
      (error: unknown) => {
        if (signal.aborted) return;
        const problem = asApiProblem(error);
        setResult(({preview}) => ({choices, preview, errorText: problemText(problem), mayPass: problem.isTransient}));
      },
    );
    return () => outdated.abort();
  }, [bytes, choices]);
  return {...result, isReading: result.choices !== choices};
}
