import type {ReactElement} from 'react';
import type {BookedKind} from '#common/contract/bookings';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useWords} from '#common/i18n';
import {Notice} from '#components/ui/Notice';

/** How a patient prepares for this kind of visit. */
export function KindAdvice({kind}: {kind?: BookedKind | null}): ReactElement | null {
  const t = useWords();
  const language = useLanguage();
  const lines = [kind && kindWords(kind, language).hint, kind?.needsReferral && t('booking.kind.referral')];
  const text = lines.filter(Boolean).join('\n');
  return text ? <Notice silent text={text} /> : null;
}
