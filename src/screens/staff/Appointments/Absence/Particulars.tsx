import type {ReactElement} from 'react';
import type {StaffBooking} from '#common/contract/bookings';
import {kindWords} from '#common/domain/booking/starterKinds';
import {useLanguage, useStaffWords} from '#common/i18n';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';

/** What the desk needs for a phone call: the number, and what the visit is about. */
export function Particulars({booking: {phone, kind, reason}}: {booking: StaffBooking}): ReactElement {
  const t = useStaffWords();
  const language = useLanguage();
  const about = [kind && kindWords(kind, language).name, reason].filter(Boolean).join(' · ');
  return (
    <Row wrap gap="m">
      {phone ? <PhoneLink small number={phone} /> : <Note>{t('appointments.untold.noPhone')}</Note>}
      {about ? <Note>{about}</Note> : null}
    </Row>
  );
}
