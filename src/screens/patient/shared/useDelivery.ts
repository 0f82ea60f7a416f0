import {deliveryRoutes, type Holding, type OfferedDelivery} from '#common/contract/requests';
import {useKeepDraft} from '#common/data/patient/useDraft';
import {usePractice} from '#common/data/practice';
import {useNow, useTimes} from '#common/data/useTimes';
import {useView} from '#common/data/useView';
import {DAY, HOUR} from '#common/domain/time';
import {useWords} from '#common/i18n';

/** When something sent now reaches the practice. Undefined until the server has said. */
export function useDelivery(): (OfferedDelivery & {closedText: string}) | undefined {
  const t = useWords();
  const {shortDayAndTime} = useTimes();
  const {code} = usePractice();
  const delivery = useView('patient', deliveryRoutes.offered, {params: {code}}, {memoryOnly: true}).data;
  if (!delivery) return undefined;
  const {opensAt, mode} = delivery;
  const undated = t(mode === 'when_active' ? 'delivery.quiet' : 'delivery.closed');
  return {...delivery, closedText: opensAt ? t('delivery.closedUntil', {when: shortDayAndTime(opensAt)}) : undated};
}

/** A practice that names no opening may be away for months. A form's earlier version is kept longer than this. */
const UNKNOWN_CLOSURE = 85 * DAY;

/** `useKeepDraft` for a request or form, which may have to wait out a closure that is too long to hold it. */
export function useKeepRequestDraft<Values>(
  name: string,
  values: Values | null,
  restore: (values: Values | undefined) => void,
): void {
  const {mode, opensAt} = useDelivery() ?? {};
  const now = useNow(HOUR);
  const closedUntil = opensAt ? Date.parse(opensAt) : now + UNKNOWN_CLOSURE;
  useKeepDraft(name, values, restore, mode === 'closed' ? closedUntil : undefined);
}

export function useHeldText(): (held: Holding) => string {
  const t = useWords();
  const {shortDayAndTime} = useTimes();
  return ({deliverAt}) =>
    deliverAt ? t('delivery.heldUntil', {when: shortDayAndTime(deliverAt)}) : t('delivery.heldUntilBack');
}
