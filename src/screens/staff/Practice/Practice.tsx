import type {ReactElement} from 'react';
import {practiceRoutes, type PracticeSettings} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {useEditor} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {COUNTRY_FACTS} from '#common/domain/practice/countries';
import {useStaffWords, useWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {Button} from '#components/ui/Button';
import {Card} from '#components/ui/Card';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {StaffScreen} from '../shared/StaffScreen';
import {useConfirmLeave} from '../shared/useConfirmLeave';
import {DeletePractice} from './DeletePractice';

const DETAILS = ['name', 'city', 'address', 'phone', 'onCallPhone', 'email', 'imprint'] as const;
type Details = Record<(typeof DETAILS)[number], string>;

const detailsOf = (practice: PracticeSettings): Details =>
  Object.fromEntries(DETAILS.map(name => [name, practice[name] ?? ''])) as Details;

export default function Practice(): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const {practice} = useStaff();
  const change = useAction('staff', practiceRoutes.change, {inline: true});
  const editor = useEditor({
    record: practice,
    schema: practiceRoutes.change.body,
    valuesOf: detailsOf,
    fields: {
      name: {label: t('account.create.name')},
      city: {label: t('account.create.city')},
      address: {label: t('settings.practice.address')},
      phone: {label: t('settings.practice.phone')},
      onCallPhone: {label: t('settings.practice.onCallPhone')},
      email: {label: t('account.signIn.email')},
      imprint: {label: t('settings.practice.imprint')},
    },
    change: change.run,
    actions: [change],
  });
  useConfirmLeave(editor.changed);

  async function save(): Promise<void> {
    if (await editor.save()) toast(words('common.saved'));
  }

  const line = (name: keyof Details): ReturnType<typeof editor.text> & {onSubmitEditing: () => void} => ({
    ...editor.text(name),
    onSubmitEditing: () => void save(),
  });
  const {onCall} = COUNTRY_FACTS[practice.country];
  return (
    <StaffScreen
      title={t('shell.pages.Practice')}
      subtitle={t('settings.practice.lead')}
      footer={
        <Row wrap>
          <Button {...editor.saveButton} onPress={save} />
        </Row>
      }
    >
      <EditorNotices editor={editor} />
      <Card>
        <TextField label={t('account.create.name')} {...line('name')} />
        <TextField label={t('account.create.city')} {...line('city')} />
        <TextField
          label={t('settings.practice.address')}
          hint={t('settings.practice.addressHint')}
          optional
          multiline
          {...editor.text('address')}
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
            {...editor.text('imprint')}
          />
        </Card>
      </Section>
      <DeletePractice />
    </StaffScreen>
  );
}
