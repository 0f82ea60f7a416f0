import type {ReactElement} from 'react';
import type {Account} from '#common/contract/accounts';
import {practiceRoutes} from '#common/contract/practices';
import {enterWith} from '#common/data/staff/account';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {COUNTRIES, type Country} from '#common/domain/practice/countries';
import {showCountry, useStaffWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {TextField} from '#components/fields/TextField';
import {Notice} from '#components/ui/Notice';
import {OnlineButton} from '#screens/OnlineButton';
import {EntryScreen} from '../shared/EntryScreen';
import {LostNotice} from '../shared/LostNotice';
import {useNewPractice} from '../shared/useNewPractice';
import {AccountActions} from '../shared/AccountActions';

export default function CreatePractice({account}: {account: Account}): ReactElement {
  const t = useStaffWords();
  const fields = useFields(practiceRoutes.create.body, {name: '', country: 'DE' as Country, city: ''});
  const create = useAction('staff', practiceRoutes.create);

  async function submit(): Promise<void> {
    const outcome = await fields.submit(body => create.run({body}));
    if (!outcome?.ok) return;
    showCountry(outcome.answer.practice.country);
    enterWith(outcome.answer.token);
    useNewPractice.setState({created: outcome.answer.practice});
  }

  const onBack = account.practices.length > 0 ? () => useNewPractice.setState({adding: false}) : undefined;
  if (!account.canCreatePractice) {
    return (
      <EntryScreen title={t('account.create.title')} onBack={onBack}>
        {!onBack && <LostNotice account={account} />}
        <Notice silent title={t('account.problems.sign_up_closed')} text={t('account.create.askForInvitation')} />
        <AccountActions account={account} />
      </EntryScreen>
    );
  }
  return (
    <EntryScreen title={t('account.create.title')} subtitle={t('account.create.lead')} onBack={onBack}>
      {!onBack && <LostNotice account={account} />}
      <TextField label={t('account.create.name')} onSubmitEditing={submit} {...fields.text('name')} />
      <ChoiceGroup
        label={t('account.create.country')}
        hint={t('account.create.countryHint')}
        options={COUNTRIES.map(value => ({value, label: t(`account.countries.${value}`)}))}
        {...fields.choice('country')}
      />
      <TextField label={t('account.create.city')} onSubmitEditing={submit} {...fields.text('city')} />
      <OnlineButton label={t('account.create.title')} onPress={submit} busy={create.busy} />
      {!onBack && <AccountActions account={account} />}
    </EntryScreen>
  );
}
