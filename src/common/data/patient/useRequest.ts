import {useDevice} from '#common/client/identity';
import type {RequestKind} from '#common/domain/requests/expiry';
import {usePractice} from '../practice';
import type {Outcome, RunOptions} from '../useAction';
import type {Fields} from '../useFields';
import {changeLocalRecords} from './localRecords';
import {keepReceipt} from './receipts';
import {draftOf, dropDraft} from './useDraft';
import {useRetention, type Retention} from './useRetention';

interface Request<Values, Valid, Sent> {
  kind: RequestKind;
  draftName: string;
  fields: Fields<Values, Valid>;
  post: (valid: Valid, options: RunOptions) => Promise<Outcome<Sent>>;
  sentAt: (sent: Sent) => string;
}

/** Checks the fields, asks if the practice stays closed, sends, and leaves a receipt in place of the draft. */
export function useRequest<Values, Valid extends {patientName: string}, Sent extends {id: string}>({
  kind,
  draftName,
  fields,
  post,
  sentAt,
}: Request<Values, Valid, Sent>): {warning: Retention['warning']; send: () => Promise<Sent | undefined>} {
  const {code} = usePractice();
  const {warning, maySend} = useRetention();

  async function send(): Promise<Sent | undefined> {
    const valid = fields.check();
    if (!valid || !(await maySend())) return undefined;
    // The last edit may still be on its way into the draft.
    await changeLocalRecords();
    const idempotencyKey = draftOf(code, draftName)?.idempotencyKey;
    const outcome = await fields.submit(checked => post(checked, {idempotencyKey}));
    if (!outcome?.ok) return undefined;
    const sent = outcome.answer;
    useDevice.setState({typedName: valid.patientName});
    await Promise.all([keepReceipt(kind, code, sent.id, sentAt(sent)), dropDraft(code, draftName)]);
    return sent;
  }

  return {warning, send};
}
