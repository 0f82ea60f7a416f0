import type {ReactElement} from 'react';
import type {Account} from '#common/contract/accounts';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {EntryScreen} from './shared/EntryScreen';
import {LostNotice} from './shared/LostNotice';
import {useNewPractice} from './shared/useNewPractice';
import {PracticeChoice, AccountActions} from './shared/AccountActions';

/** For someone who has lost a practice, but has others. None opens unasked: the next press might be meant for the last. */
export function ChoosePractice({account}: {account: Account}): ReactElement {
  const t = useStaffWords();
  return (
    <EntryScreen title={t('account.practices.title')}>
      <LostNotice account={account} />
      <PracticeChoice practices={account.practices} />
      {account.canCreatePractice && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('account.practices.add')}
          onPress={() => useNewPractice.setState({adding: true})}
        />
      )}
      <AccountActions account={account} withoutPractices />
    </EntryScreen>
  );
}
