import {appendToView} from '#common/client/views/cachedList';
import {cardRoutes} from '#common/contract/cards';
import {prescriptionRoutes, type Prescription} from '#common/contract/prescriptions';
import {addressOf} from '#common/contract/route';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useView, type View} from '../useView';
import {useReceiptStatuses} from './receipts';

const STATUS_OF_CARD = {ready: 'ready', declined: 'declined', card_needed: 'card_needed', reopened: 'open'} as const;

/** A patient's requests to a practice. Pass `null` to read nothing. */
export function useOwnPrescriptions(code: string | null): View<{items: Prescription[]}> {
  const input = code === null ? null : {params: {code}};
  const view = useView('patient', prescriptionRoutes.own, input);
  // A card outlives its request, so it can still tell a device that was away.
  const cards = useView('patient', cardRoutes.list, input).data?.items;
  useReceiptStatuses(({id}) => {
    const request = view.data?.items.find(item => item.id === id);
    const card = cards?.find(item => item.type === 'prescription' && item.refId === id);
    return request ? statusOf(request) : card && STATUS_OF_CARD[card.kind as keyof typeof STATUS_OF_CARD];
  });
  return view;
}

/** Puts a new request into the held list, so that its status shows even if the connection drops now. */
export function showRequest(code: string, request: Prescription): void {
  appendToView(['patient', addressOf(prescriptionRoutes.own, {params: {code}})], request);
}
