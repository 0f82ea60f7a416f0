import {useState, type ReactElement} from 'react';
import {practiceRoutes} from '#common/contract/practices';
import {useStaff} from '#common/data/practice';
import {enterWith} from '#common/data/staff/account';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useStaffWords} from '#common/i18n';
import {toast} from '#common/overlays';
import {TextField} from '#components/fields/TextField';
import {FormDialog} from '#components/overlays/FormDialog';
import {Notice} from '#components/ui/Notice';
import {Row} from '#components/ui/Row';
import {Section} from '#components/ui/Section';
import {OnlineButton} from '#screens/OnlineButton';
import {BookingsToTell} from './BookingsToTell';

function Question({onClose}: {onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const {name, code} = useStaff().practice;
  const fields = useFields(practiceRoutes.delete.query, {code: ''});
  const remove = useAction('staff', practiceRoutes.delete, {inline: true});
  const typed = fields.text('code');

  async function submit(): Promise<void> {
    const outcome = await fields.submit(query => remove.run({query}));
    if (!outcome?.ok) return;
    enterWith(outcome.answer.token);
    toast(t('settings.delete.done', {name}));
  }

  return (
    <FormDialog
      title={t('settings.delete.question', {name})}
      submit={{variant: 'danger', label: t('settings.delete.confirm'), busy: remove.busy, onPress: submit}}
      onClose={onClose}
    >
      <BookingsToTell onLeave={onClose} />
      <Notice silent tone="warning" text={t('settings.delete.warning')} />
      <TextField
        label={t('settings.delete.typeCode', {code})}
        keypad="code"
        width={180}
        {...typed}
        error={typed.error ?? remove.formError}
      />
    </FormDialog>
  );
}

export function DeletePractice(): ReactElement {
  const t = useStaffWords();
  const [asking, setAsking] = useState(false);
  return (
    <Section title={t('settings.delete.title')} hint={t('settings.delete.hint')}>
      <Row wrap>
        <OnlineButton
          variant="quietDanger"
          icon="trash-2"
          label={t('settings.delete.button')}
          onPress={() => setAsking(true)}
        />
      </Row>
      {asking && <Question onClose={() => setAsking(false)} />}
    </Section>
  );
}
