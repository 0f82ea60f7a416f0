import {deliveryRoutes, type Holding, type OfferedDelivery} from '#common/contract/requests';
import {usePractice} from '#common/data/practice';
import {useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {useWords} from '#common/i18n';

/** When something sent now reaches the practice. Undefined until the server has said. */
export function useDelivery(): (OfferedDelivery & {closedText: string}) | undefined {
  const t = useWords();
  const {dayAndTime} = useTimes();
  const {code} = usePractice();
  const delivery = useView('patient', deliveryRoutes.offered, {params: {code}}, {memoryOnly: true}).data;
  if (!delivery) return undefined;
  const {opensAt, mode} = delivery;
  const undated = t(mode === 'when_active' ? 'delivery.quiet' : 'delivery.closed');
  return {...delivery, closedText: opensAt ? t('delivery.closedUntil', {when: dayAndTime(opensAt)}) : undated};
}

export function useHeldText(): (held: Holding) => string {
  const t = useWords();
  const {dayAndTime} = useTimes();
  return ({deliverAt}) =>
    deliverAt ? t('delivery.heldUntil', {when: dayAndTime(deliverAt)}) : t('delivery.heldUntilBack');
}
