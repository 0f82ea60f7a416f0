import type {Deliver} from '#common/contract/requests';
import {usePractice} from '../practice';
import type {Outcome, RunOptions} from '../useAction';
import type {Fields} from '../useFields';
import {changeLocalRecords, type SentCopy} from './localRecords';
import {rememberPerson} from './people';
import {keepSent} from './sendAgain';
import {draftOf, dropDraft} from './useDraft';

interface Request<Values, Valid, Body, Sent> {
  draftName: string;
  fields: Fields<Values, Valid>;
  bodyOf: (valid: Valid) => Body;
  post: (body: Body & {deliver: Deliver}, options: RunOptions) => Promise<Outcome<Sent>>;
  /** What the device's copy is listed as. */
  about: Pick<SentCopy, 'kind' | 'text' | 'formId'>;
}

/** Checks the fields, sends a request or a form, and keeps a copy in place of the draft. */
export function useRequest<
  Values,
  Valid,
  Body extends {patientName: string; birthDate?: string | null},
  Sent extends Parameters<typeof keepSent>[0],
>({
  draftName,
  fields,
  bodyOf,
  post,
  about,
}: Request<Values, Valid, Body, Sent>): (deliver: Deliver) => Promise<Sent | undefined> {
  const {code} = usePractice();
  return async deliver => {
    const valid = fields.check();
    if (!valid) return undefined;
    const body = bodyOf(valid);
    // The last edit may still be on its way into the draft.
    await changeLocalRecords();
    const idempotencyKey = draftOf(code, draftName)?.idempotencyKey;
    const outcome = await fields.submit(() => post({...body, deliver}, {idempotencyKey}));
    if (!outcome?.ok) return undefined;
    rememberPerson(body.patientName, body.birthDate);
    // In this order, since a file leaves the device as soon as neither names it.
    await keepSent(outcome.answer, {...about, code, body});
    await dropDraft(code, draftName);
    return outcome.answer;
  };
}
