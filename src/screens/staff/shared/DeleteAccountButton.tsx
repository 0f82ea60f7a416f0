import type {ReactElement} from 'react';
import {accountRoutes} from '#common/contract/accounts';
import {enterWith} from '#common/data/staff/account';
import {useAction} from '#common/data/useAction';
import {useStaffWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {OnlineButton} from '#screens/OnlineButton';

export function DeleteAccountButton(): ReactElement {
  const t = useStaffWords();
  const remove = useAction('staff', accountRoutes.delete, {inline: true});
  const label = t('account.delete.button');

  async function ask(): Promise<void> {
    const question = {title: t('account.delete.question'), body: t('account.delete.hint'), confirmLabel: label};
    if (!(await confirm({...question, destructive: true})) || !(await remove.run({})).ok) return;
    enterWith(null);
    toast(t('account.delete.done'));
  }

  return (
    <>
      {remove.errorText && <Notice tone="error" text={remove.errorText} />}
      <Row wrap>
        <OnlineButton variant="quietDanger" icon="trash-2" label={label} onPress={ask} busy={remove.busy} />
      </Row>
    </>
  );
}
