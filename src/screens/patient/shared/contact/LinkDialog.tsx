import type {ReactElement} from 'react';
import {contactRoutes, type OwnContact} from '#common/contract/contacts';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {showReply} from '#common/data/useView';
import {useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {LinkCode} from '#components/contact/LinkCode';
import {Dialog} from '#components/overlays/Dialog';
import {Note} from '#components/ui/Note';
import {Text} from '#components/ui/Text';
import {OnlineButton} from '#screens/OnlineButton';

export function LinkDialog({contact, onClose}: {contact: OwnContact; onClose: () => void}): ReactElement {
  const t = useWords();
  const params = {code: usePractice().code, id: contact.id};
  const withdraw = useAction('patient', contactRoutes.withdraw);

  async function askAndWithdraw(): Promise<void> {
    const question = {title: t('link.withdraw.question'), body: t('link.withdraw.body')};
    if (!(await confirm({...question, confirmLabel: t('link.withdraw.action'), destructive: true}))) return;
    const outcome = await withdraw.run({params});
    if (!outcome.ok) return;
    showReply('patient', contactRoutes.get, {params}, outcome);
    toast(t('link.withdraw.done'));
  }

  return (
    <Dialog title={t('link.share.title')} onClose={onClose}>
      <Text>{t('link.share.text')}</Text>
      <LinkCode contact={contact} />
      <Note>{t('link.share.private')}</Note>
      {contact.access !== 'limited' && (
        <OnlineButton
          variant="quietDanger"
          label={t('link.withdraw.action')}
          busy={withdraw.busy}
          onPress={askAndWithdraw}
        />
      )}
    </Dialog>
  );
}
