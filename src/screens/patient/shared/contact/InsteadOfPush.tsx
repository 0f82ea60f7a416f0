import type {ReactElement} from 'react';
import type {OwnContact} from '#common/contract/contacts';
import {usePractice} from '#common/data/practice';
import {useWords} from '#common/i18n';
import {needsHomeScreen} from '#common/platform/device/homeScreen';
import {useDialog} from '#components/overlays/useDialog';
import {Button} from '#components/ui/Button';
import {ContactDialog} from './ContactDialog';
import {HomeScreenDialog} from './HomeScreenDialog';

/** What a device without push can do about it. Offered after joining, so that joining asks for no more than a name. */
export function InsteadOfPush({contact}: {contact: OwnContact}): ReactElement {
  const t = useWords();
  const offersSms = usePractice().channels.sms && contact.access !== 'limited';
  const {subject: dialog, open, close} = useDialog<'sms' | 'homeScreen'>();
  return (
    <>
      {offersSms && <Button small variant="secondary" label={t('contact.offerSms')} onPress={() => open('sms')} />}
      {needsHomeScreen() && (
        <Button small variant="secondary" label={t('link.iphone.title')} onPress={() => open('homeScreen')} />
      )}
      {dialog === 'sms' && <ContactDialog contact={contact} forSms onClose={close} />}
      {dialog === 'homeScreen' && <HomeScreenDialog link={contact.link} onClose={close} />}
    </>
  );
}
