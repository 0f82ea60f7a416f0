import type {ReactElement} from 'react';
import {contactRoutes} from '#common/contract/contacts';
import {useStaff} from '#common/data/practice';
import {useView} from '#common/data/useView';
import {useStaffWords} from '#common/i18n';
import {useDialog} from '#components/overlays/useDialog';
import {PhoneLink} from '#components/patient/PhoneLink';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Text} from '#components/ui/Text';
import {AddressDialog} from './AddressDialog';
import {DeskLinkDialog} from './DeskLinkDialog';
import {WriteDialog} from './WriteDialog';

export type ContactDialog = 'address' | 'link' | 'write';

interface DeskContact {
  isLoaded: boolean;
  /** The patient's number and address, and whichever dialog is open. */
  details: ReactElement;
  /** The dialog shows as soon as the contact has loaded. */
  open: (dialog: ContactDialog) => void;
}

/** One record's contact, for a screen that places the buttons itself. */
export function useDeskContact(recordId: string, {withoutPhone = false} = {}): DeskContact {
  const t = useStaffWords();
  const params = {code: useStaff().practice.code, id: recordId};
  const contact = useView('staff', contactRoutes.get, {params}, {memoryOnly: true}).data;
  const {subject: dialog, open, close} = useDialog<ContactDialog>();
  const phone = withoutPhone ? null : contact?.phone;
  const details = (
    <>
      {contact && (phone ?? contact.email) ? (
        <Row wrap gap="l">
          {phone && <PhoneLink number={phone} label={t('contact.ring', {phone})} />}
          {contact.email && <Text selectable>{contact.email}</Text>}
        </Row>
      ) : null}
      {contact?.locked && <Notice silent tone="warning" text={t('contact.locked')} />}
      {contact && dialog === 'address' && <AddressDialog contact={contact} onClose={close} />}
      {contact && dialog === 'link' && <DeskLinkDialog contact={contact} onClose={close} />}
      {contact && dialog === 'write' && <WriteDialog contact={contact} onClose={close} />}
    </>
  );
  return {isLoaded: contact !== undefined, details, open};
}
