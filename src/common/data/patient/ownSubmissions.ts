import {submissionRoutes, type OwnSubmission} from '#common/contract/forms';
import {useView, type View} from '../useView';
import {useReceiptStatuses} from './receipts';

/** The forms that this device has sent. Updates their receipts, so that a read form is never shown as expired. */
export function useOwnSubmissions(code: string | null): View<{items: OwnSubmission[]}> {
  const view = useView('patient', submissionRoutes.own, code === null ? null : {params: {code}});
  useReceiptStatuses(receipt => (view.data?.items.find(({id}) => id === receipt.id)?.read ? 'read' : undefined));
  return view;
}

export const formDraft = (formId: string): string => `form/${formId}`;
