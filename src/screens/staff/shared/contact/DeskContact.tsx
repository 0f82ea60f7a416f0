import type {ReactElement} from 'react';
import {contactRoutes} from '#common/contract/contacts';
import {printRoutes} from '#common/contract/print';
import {useStaff} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {printPdf} from '#common/platform/files';
import {toastIfFailed} from '#common/toastIfFailed';
import {useDialog} from '#components/overlays/useDialog';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {Text} from '#components/ui/Text';
import {AddressDialog} from './AddressDialog';
import {DeskLinkDialog} from './DeskLinkDialog';
import {WriteDialog} from './WriteDialog';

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
  const params = {code: useStaff().practice.code, id: recordId};
  const contact = useView('staff', contactRoutes.get, {params}, {memoryOnly: true}).data;
  const {subject: dialog, open, close} = useDialog<'address' | 'link' | 'write'>();
  const phone = withoutPhone ? null : contact?.phone;
  const button = {small: true, variant: 'secondary', disabled: Boolean(useOffline()) || !contact} as const;
  return (
    <Stack gap="s" role="group" aria-label={t('contact.title')}>
      {contact && (phone ?? contact.email) ? (
        <Row wrap gap="l">
          {phone && <PhoneLink number={phone} label={t('contact.ring', {phone})} />}
          {contact.email && <Text selectable>{contact.email}</Text>}
        </Row>
      ) : null}
      {contact?.locked && <Notice silent tone="warning" text={t('contact.locked')} />}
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
      {contact && dialog === 'address' && <AddressDialog contact={contact} onClose={close} />}
      {contact && dialog === 'link' && <DeskLinkDialog contact={contact} onClose={close} />}
      {contact && dialog === 'write' && <WriteDialog contact={contact} onClose={close} />}
    </Stack>
  );
}
