import type {ReactElement} from 'react';
import {useWords} from '#common/i18n';
import {Notice} from '#components/ui/Notice';
import AbsenceNotices from './AbsenceNotices';
import {useDelivery} from './useDelivery';

/** Above a request or form, where the practice is closed for longer than one can be held: until when, and who covers. */
export function ClosedForLong(): ReactElement | null {
  const t = useWords();
  const delivery = useDelivery();
  if (delivery?.mode !== 'closed') return null;
  return (
    <>
      <Notice silent tone="warning" icon="moon" title={delivery.closedText} text={t('delivery.tooLong')} />
      <AbsenceNotices />
    </>
  );
}
