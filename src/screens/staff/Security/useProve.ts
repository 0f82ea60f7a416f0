import {useState} from 'react';
import {secondFactorRoutes} from '#common/contract/secondFactor';
import {useAction, type Outcome} from '#common/data/useAction';
import {newId} from '#common/platform/storage/ids';

interface Prove {
  run: (code: string) => Promise<Outcome<undefined>>;
  busy: boolean;
  errorText?: string;
}

/** One form is one attempt, so a right code whose answer got lost is still right when it is sent again. */
export function useProve(): Prove {
  const [attempt] = useState(newId);
  const {run, busy, errorText} = useAction('staff', secondFactorRoutes.prove, {inline: true});
  return {run: code => run({body: {code, attempt}}), busy, errorText};
}
