import {useState, type ReactElement} from 'react';
import {practiceRoutes, type PracticeSettings} from '../../../common/contract/practices';
import {useStaff} from '../../../common/data/practice';
import {useAction} from '../../../common/data/useAction';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {COUNTRY_FACTS} from '../../../common/domain/countries';
import {useStaffWords, useWords} from '../../../common/i18n';
import {toast} from '../../../common/overlays';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {TextField} from '../../../components/fields/TextField';
import {Row} from '../../../components/Row';
import {Section} from '../../../components/Section';
import {StaffScreen} from '../shared/StaffScreen';
import {useKeepTyped} from '../shared/useKeepTyped';
import {DeletePractice} from './DeletePractice';

const DETAILS = ['name', 'city', 'address', 'phone', 'onCallPhone', 'email', 'imprint'] as const;
type Details = Record<(typeof DETAILS)[number], string>;

const detailsOf = (practice: PracticeSettings): Details =>
  Object.fromEntries(DETAILS.map(name => [name, practice[name] ?? ''])) as Details;

/** Only these are sent, so that another admin's change to another field stays. */
const changesIn = (typed: Details, saved: Details): Partial<Details> =>
  Object.fromEntries(DETAILS.filter(name => typed[name] !== saved[name]).map(name => [name, typed[name]]));

export default function Practice(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const {practice} = useStaff();
  const [saved, setSaved] = useState(detailsOf(practice));
  const fields = useFields(practiceRoutes.change.body, saved, typed => changesIn(typed, saved));
  const change = useAction('staff', practiceRoutes.change);
  const unsaved = Object.keys(changesIn(fields.values, saved)).length > 0;
  useKeepTyped(unsaved);

  async function save(): Promise<void> {
    const sent = fields.values;
    if (unsaved && !(await fields.submit(body => change.run({body})))?.ok) return;
    setSaved(sent);
    toast(words('common.saved'));
  }

  const line = (name: keyof Details): ReturnType<typeof fields.text> & {onSubmitEditing: () => void} => ({
    ...fields.text(name),
    onSubmitEditing: () => void save(),
  });
  const {onCall} = COUNTRY_FACTS[practice.country];
  return (
    <StaffScreen
      title={t('shell.pages.Practice')}
      subtitle={t('settings.practice.lead')}
      footer={
        <Row wrap>
          <Button
            label={words('common.save')}
            onPress={() => void save()}
            busy={change.busy}
            disabledReason={offline?.reason}
          />
        </Row>
      }
    >
      <Card>
        <TextField label={t('account.create.name')} {...line('name')} />
        <TextField label={t('account.create.city')} {...line('city')} />
        <TextField
          label={t('settings.practice.address')}
          hint={t('settings.practice.addressHint')}
          optional
          multiline
          {...fields.text('address')}
        />
        <TextField label={t('settings.practice.phone')} keypad="phone" width={260} optional {...line('phone')} />
        <TextField
          label={t('settings.practice.onCallPhone')}
          hint={onCall ? t('settings.practice.onCallInstead', {number: onCall}) : t('settings.practice.onCallRegional')}
          keypad="phone"
          width={260}
          optional
          {...line('onCallPhone')}
        />
      </Card>
      <Section title={t('settings.practice.legal')} hint={t('settings.practice.legalHint')}>
        <Card>
          <TextField label={t('account.signIn.email')} keypad="email" optional {...line('email')} />
          <TextField
            label={t('settings.practice.imprint')}
            hint={t('settings.practice.imprintHint')}
            optional
            multiline
            numberOfLines={6}
            {...fields.text('imprint')}
          />
        </Card>
      </Section>
      <DeletePractice />
    </StaffScreen>
  );
}
