import type {ReactElement} from 'react';
import {privacyRoutes} from '#common/contract/privacy';
import {forgetDevice} from '#common/data/patient/forgetDevice';
import {useAction} from '#common/data/useAction';
import {useOffline} from '#common/data/useOffline';
import {useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {Button} from '#components/ui/Button';

export function DeleteMyData(): ReactElement {
  const t = useWords();
  const offline = useOffline();
  const erase = useAction('patient', privacyRoutes.erase);

  async function ask(): Promise<void> {
    const question = {
      title: t('privacy.delete.question'),
      body: t('privacy.delete.warning'),
      confirmLabel: t('privacy.delete.confirm'),
    };
    // The server comes first: without the old device id, nothing there could be found again.
    if (!(await confirm({...question, destructive: true})) || !(await erase.run({})).ok) return;
    const said = await forgetDevice().then(
      () => t('privacy.delete.done'),
      () => t('privacy.delete.onlyOnServer'),
    );
    toast(said);
  }

  return (
    <Button
      variant="secondary"
      icon="trash-2"
      label={t('privacy.delete.button')}
      onPress={() => void ask()}
      busy={erase.busy}
      disabledReason={offline?.reason}
    />
  );
}
