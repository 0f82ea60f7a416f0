import type {ReactElement} from 'react';
import {privacyRoutes} from '#common/contract/privacy';
import {forgetDevice} from '#common/data/patient/forgetDevice';
import {useAction} from '#common/data/useAction';
import {useWords} from '#common/i18n';
import {confirm, toast} from '#common/overlays';
import {OnlineButton} from '#screens/OnlineButton';

export function DeleteMyData(): ReactElement {
  const t = useWords();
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
    <OnlineButton
      variant="secondary"
      icon="trash-2"
      label={t('privacy.delete.button')}
      onPress={ask}
      busy={erase.busy}
    />
  );
}
