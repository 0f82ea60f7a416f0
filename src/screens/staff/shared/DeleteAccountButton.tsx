import type {ReactElement} from 'react';
import {accountRoutes} from '#common/contract/accounts';
import {enterWith} from '#common/data/staff/account';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useStaffWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Button} from '#components/ui/Button';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';

export function DeleteAccountButton(): ReactElement {
  const t = useStaffWords();
  const offline = useOffline();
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
        <Button
          variant="quietDanger"
          icon="trash-2"
          label={label}
          onPress={() => void ask()}
          busy={remove.busy}
          disabledReason={offline?.reason}
        />
      </Row>
    </>
  );
}
