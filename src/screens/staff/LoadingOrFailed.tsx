import type {ReactElement} from 'react';
import type {Account} from '#common/contract/accounts';
import {useWords} from '#common/i18n';
import {Failed} from '#components/screen/Failed';
import {LoadingScreen} from '#components/screen/LoadingScreen';
import {EntryScreen} from './shared/EntryScreen';
import {AccountActions} from './shared/AccountActions';

interface Props {
  /** Without it, the screen is still loading. */
  errorText?: string;
  retry: () => void;
  account?: Account;
}

export function LoadingOrFailed({errorText, retry, account}: Props): ReactElement {
  const t = useWords();
  if (!errorText) return <LoadingScreen />;
  return (
    <EntryScreen title={t('common.appName')}>
      <Failed text={errorText} onRetry={retry} />
      <AccountActions account={account} />
    </EntryScreen>
  );
}
