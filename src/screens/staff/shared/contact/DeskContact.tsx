import type {ReactElement} from 'react';
import {printRoutes} from '#common/contract/print';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {printPdf} from '#common/platform/files';
import {toastIfFailed} from '#common/toastIfFailed';
import {Button} from '#components/ui/Button';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {useDeskContact} from './useDeskContact';

async function printAppointmentSlip(id: string): Promise<void> {
  const slip = await act('staff', printRoutes.appointmentSlip, {params: {id}, query: {}});
  if (slip.ok) await toastIfFailed(printPdf({name: 'appointment.pdf', bytes: slip.answer}));
}

interface Props {
  recordId: string;
  /** A standing booking also has a message and a slip. */
  isBooking?: boolean;
  /** The screen shows it already. */
  withoutPhone?: boolean;
}

/** All the desk's ways to one record's patient. */
export function DeskContact({recordId, isBooking, withoutPhone}: Props): ReactElement {
  const t = useStaffWords();
  const {isLoaded, details, open} = useDeskContact(recordId, {withoutPhone});
  const button = {small: true, variant: 'secondary', disabled: Boolean(useOffline()) || !isLoaded} as const;
  return (
    <Stack gap="s" role="group" aria-label={t('contact.title')}>
      {details}
      <Row wrap>
        {isBooking && (
          <Button {...button} icon="message-circle" label={t('contact.write.action')} onPress={() => open('write')} />
        )}
        <Button {...button} icon="at-sign" label={t('contact.edit')} onPress={() => open('address')} />
        <Button {...button} icon="link" label={t('contact.link')} onPress={() => open('link')} />
        {isBooking && (
          <Button
            {...button}
            icon="printer"
            label={t('contact.slip')}
            onPress={() => void printAppointmentSlip(recordId)}
          />
        )}
      </Row>
    </Stack>
  );
}
