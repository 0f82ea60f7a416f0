import type {ReactElement} from 'react';
import {contactRoutes} from '#common/contract/contacts';
import {useContact} from '#common/data/patient/contact';
import {usePractice} from '#common/data/practice';
import {act} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {needsHomeScreen} from '#common/platform/device/homeScreen';
import {useDialog} from '#components/overlays/useDialog';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {ContactDialog} from './ContactDialog';
import {HomeScreenDialog} from './HomeScreenDialog';
import {LinkDialog} from './LinkDialog';

/** The ways to one ticket, booking or request: its addresses and its link. They need the server, and show once it has answered. */
export function RecordOptions({recordId}: {recordId: string}): ReactElement | null {
  const t = useWords();
  const {code} = usePractice();
  const contact = useContact(recordId).data;
  const {subject: dialog, open, close} = useDialog<'contact' | 'link' | 'homeScreen'>();
  if (!contact) return null;
  const {access, phone, email} = contact;

  async function leave(): Promise<void> {
    if ((await act('patient', contactRoutes.leave, {params: {code, id: recordId}})).ok) toast(t('link.left'));
  }

  return (
    <>
      <List>
        {needsHomeScreen() && <ListRow icon="bell" title={t('link.iphone.title')} onPress={() => open('homeScreen')} />}
        {access !== 'limited' && (
          <ListRow
            icon="at-sign"
            title={t('contact.title')}
            detail={[phone, email].filter(Boolean).join('\n')}
            onPress={() => open('contact')}
          />
        )}
        <ListRow icon="smartphone" title={t('link.share.title')} onPress={() => open('link')} />
        {access !== 'own' && <ListRow icon="log-out" title={t('link.leave')} onPress={() => void leave()} />}
      </List>
      {dialog === 'contact' && <ContactDialog contact={contact} onClose={close} />}
      {dialog === 'link' && <LinkDialog contact={contact} onClose={close} />}
      {dialog === 'homeScreen' && <HomeScreenDialog link={contact.link} onClose={close} />}
    </>
  );
}
