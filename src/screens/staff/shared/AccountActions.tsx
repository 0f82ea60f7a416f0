import type {ReactElement} from 'react';
import type {Account} from '#common/contract/accounts';
import {signOut, switchPractice} from '#common/data/staff/account';
import {useStaffWords} from '#common/i18n';
import {Button} from '#components/ui/Button';
import {Divider} from '#components/ui/Divider';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Note} from '#components/ui/Note';
import {Row} from '#components/ui/Row';
import {Stack} from '#components/ui/Stack';
import {DeleteAccountButton} from './DeleteAccountButton';

export function PracticeChoice({practices}: Pick<Account, 'practices'>): ReactElement | null {
  const t = useStaffWords();
  if (practices.length === 0) return null;
  return (
    <List label={t('account.practices.title')}>
      {practices.map(({id, name}) => (
        <ListRow
          key={id}
          icon="home"
          title={t('account.practices.switchTo', {name})}
          onPress={() => void switchPractice(id)}
        />
      ))}
    </List>
  );
}

/** What the Account page offers, for someone who cannot reach it. */
export function AccountActions({
  account,
  withoutPractices,
}: {
  account?: Account;
  withoutPractices?: boolean;
}): ReactElement {
  const t = useStaffWords();
  return (
    <Stack gap="m">
      <Divider />
      {account && <Note>{t('account.signedInAs', {email: account.email})}</Note>}
      {account && !withoutPractices && (
        <PracticeChoice practices={account.practices.filter(({id}) => id !== account.practiceId)} />
      )}
      <Row wrap>
        <Button variant="quiet" icon="log-out" label={t('shell.signOut')} onPress={signOut} />
      </Row>
      {account?.practices.length === 0 && <DeleteAccountButton />}
    </Stack>
  );
}
