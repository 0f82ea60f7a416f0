import {submissionRoutes} from '#common/contract/forms';
import {requestRoutes} from '#common/contract/requests';
import type {Input} from '#common/contract/route';
import {act} from '../useAction';
import {queueMessage} from './chatOutbox';
import type {SentCopy, UnsentMessage} from './localRecords';
import {deleteCopy, keepCopy, newCopy} from './sentCopies';

type Posted = {id: string; expiresAt: string} & ({createdAt: string} | {submittedAt: string});

/** Keeps what was posted on the device. */
export function keepSent(
  sent: Posted,
  copy: Pick<SentCopy, 'kind' | 'code' | 'text' | 'formId' | 'body'>,
): Promise<void> {
  const {kind, code, text, formId, body} = copy;
  const sentAt = Date.parse('createdAt' in sent ? sent.createdAt : sent.submittedAt);
  return keepCopy({...newCopy(kind, code, sent.id, sentAt), endsAt: Date.parse(sent.expiresAt), text, formId, body});
}

/** One press: the copy goes again as it is, and is held if the practice is closed. False after a failure, which is a toast. */
export async function sendAgain(copy: SentCopy): Promise<boolean> {
  const {id, code, kind, formId} = copy;
  const body: unknown = {...copy.body, deliver: 'auto'};
  if (kind === 'message') {
    await deleteCopy(copy);
    await queueMessage(code, copy.body as Pick<UnsentMessage, 'patientName' | 'body'>);
    return true;
  }
  // From any tab, and after a lost answer, it arrives once.
  const options = {idempotencyKey: `again-${id}`};
  const outcome = await (formId
    ? act(
        'patient',
        submissionRoutes.submit,
        {params: {id: formId}, body} as Input<typeof submissionRoutes.submit>,
        options,
      )
    : act('patient', requestRoutes.send, {body} as Input<typeof requestRoutes.send>, options));
  if (outcome.ok) await Promise.all([keepSent(outcome.answer, copy), deleteCopy(copy)]);
  return outcome.ok;
}
