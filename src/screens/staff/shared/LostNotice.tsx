import type {ReactElement} from 'react';
import type {Account} from '#common/contract/accounts';
import {useStaffWords} from '#common/i18n';
import {Notice} from '#components/ui/Notice';

/** Says why the account is no longer in its practice. */
export function LostNotice({account: {lost}}: {account: Account}): ReactElement | null {
  const t = useStaffWords();
  if (!lost) return null;
  const {name, reason} = lost;
  return <Notice tone="warning" title={t(`account.lost.${reason}`, {name})} text={t(`account.lost.${reason}Hint`)} />;
}
