import type {ReactElement} from 'react';
import {contactRoutes, type StaffContact} from '#common/contract/contacts';
import {useStaff} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {showReply} from '#common/data/useView';
import {useStaffWords, useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {LinkCode} from '#components/contact/LinkCode';
import {Dialog} from '#components/overlays/Dialog';
import {Notice} from '#components/ui/Notice';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

export function DeskLinkDialog({contact, onClose}: {contact: StaffContact; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const params = {code: useStaff().practice.code, id: contact.id};
  const withdraw = useAction('staff', contactRoutes.withdraw);
  const label = words('link.withdraw.action');

  async function askAndWithdraw(): Promise<void> {
    const question = {title: words('link.withdraw.question'), body: t('contact.withdrawBody'), confirmLabel: label};
    const outcome = (await confirm({...question, destructive: true})) && (await withdraw.run({params}));
    if (!outcome || !outcome.ok) return;
    showReply('staff', contactRoutes.get, {params}, outcome);
    toast(words('link.withdraw.done'));
  }

  return (
    <Dialog title={t('contact.link')} onClose={onClose}>
      {contact.locked ? <Notice tone="warning" text={t('contact.locked')} /> : <Text>{t('contact.linkText')}</Text>}
      <LinkCode contact={contact} />
      <OnlineButton variant="quietDanger" label={label} busy={withdraw.busy} onPress={askAndWithdraw} />
    </Dialog>
  );
}
