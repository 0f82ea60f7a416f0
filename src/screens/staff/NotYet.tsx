import type {ReactElement} from 'react';
import type {Account} from '#common/contract/accounts';
import {useWords} from '#common/i18n';
import {Failed} from '#components/screen/Failed';
import {LoadingScreen} from '#components/screen/LoadingScreen';
import {DoorScreen} from './shared/DoorScreen';
import {WaysOut} from './shared/WaysOut';

interface Props {
  /** Without it, the screen is still loading. */
  errorText?: string;
  retry: () => void;
  account?: Account;
}

export function NotYet({errorText, retry, account}: Props): ReactElement {
  const t = useWords();
  if (!errorText) return <LoadingScreen />;
  return (
    <DoorScreen title={t('common.appName')}>
      <Failed text={errorText} onRetry={retry} />
      <WaysOut account={account} />
    </DoorScreen>
  );
}
