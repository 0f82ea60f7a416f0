import type {ReactElement} from 'react';
import {accountRoutes} from '#common/contract/accounts';
import {signOut, switchPractice} from '#common/data/staff/account';
import {chooseLanguage} from '#common/data/startData';
import {useView} from '#common/data/useView';
import {STAFF_LANGUAGES, staffLanguageFor} from '#common/domain/languages';
import {useLanguage, useStaffWords, useWords} from '#common/i18n';
import {Segmented} from '#components/fields/Segmented';
import {LANGUAGE_NAMES} from '#components/screen/LanguageSwitch';
import {Loaded} from '#components/screen/Loaded';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {List} from '#components/ui/List';
import {ListRow} from '#components/ui/ListRow';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {Status} from '#components/ui/Status';
import {Text} from '#components/ui/Text';
import {DeleteAccountButton} from '../shared/DeleteAccountButton';
import {StaffScreen} from '../shared/StaffScreen';
import {useNewPractice} from '../shared/useNewPractice';

export default function Account(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const language = staffLanguageFor(useLanguage());
  const view = useView('staff', accountRoutes.me, {});
  return (
    <StaffScreen title={t('shell.pages.Account')}>
      <Loaded view={view}>
        {({email, practices, practiceId, canCreatePractice}) => (
          <>
            <Card>
              <Row wrap justify="space-between">
                <Text variant="label">{t('account.signedInAs', {email})}</Text>
                <Button variant="secondary" icon="log-out" label={t('shell.signOut')} onPress={signOut} />
              </Row>
            </Card>
            <Segmented
              label={words('common.language')}
              options={STAFF_LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
              value={language}
              onChange={next => void chooseLanguage(next)}
            />
            <Section title={t('account.practices.title')}>
              <List label={t('account.practices.title')}>
                {practices.map(({id, name, role}) => (
                  <ListRow
                    key={id}
                    icon="home"
                    title={name}
                    detail={t(`settings.roles.${role}`)}
                    trailing={id === practiceId && <Status tone="success" label={t('account.practices.current')} />}
                    actions={
                      id !== practiceId && (
                        <Button
                          small
                          variant="secondary"
                          label={t('account.practices.switch')}
                          aria-label={t('account.practices.switchTo', {name})}
                          onPress={() => void switchPractice(id)}
                        />
                      )
                    }
                  />
                ))}
              </List>
              <Row wrap>
                <Button
                  variant="secondary"
                  icon="plus"
                  label={t('account.practices.add')}
                  onPress={() => useNewPractice.setState({adding: true})}
                  disabledReason={!canCreatePractice && t('account.problems.sign_up_closed')}
                />
              </Row>
            </Section>
            <Section title={t('account.delete.title')} hint={t('account.delete.hint')}>
              <DeleteAccountButton />
            </Section>
          </>
        )}
      </Loaded>
    </StaffScreen>
  );
}
