import {useState, type ReactElement} from 'react';
import {useDevice} from '../../../common/api/identity';
import {NewPrescription, prescriptionRoutes} from '../../../common/contract/prescriptions';
import {checkFields} from '../../../common/data/checkFields';
import {showRequest} from '../../../common/data/patient/ownPrescriptions';
import {usePractice} from '../../../common/data/practice';
import {keepReceipt} from '../../../common/data/patient/receipts';
import {useAction} from '../../../common/data/useAction';
import {dropDraft, useKeepDraft, useSavedDraft} from '../../../common/data/patient/useDraft';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {useRetention} from '../../../common/data/patient/useRetention';
import {useWords} from '../../../common/i18n';
import {Button} from '../../../components/Button';
import {RetentionNotice} from '../../../components/expiry/RetentionNotice';
import {LinkText} from '../../../components/LinkText';
import {Notice} from '../../../components/Notice';
import {Stack} from '../../../components/Stack';
import {TextField} from '../../../components/fields/TextField';

export const DRAFT = 'prescription';

type Values = Record<'patientName' | 'medication' | 'note' | 'birthDate', string>;

interface Props {
  onSent: () => void;
  onPrivacy: () => void;
}

export function RequestForm({onSent, onPrivacy}: Props): ReactElement {
  const t = useWords();
  const {id: practiceId, code} = usePractice();
  const offline = useOffline();
  const {warning, maySend} = useRetention();
  const request = useAction('patient', prescriptionRoutes.request, {inline: true});
  const [blank] = useState(() => ({
    patientName: useDevice.getState().lastName,
    medication: '',
    note: '',
    birthDate: '',
  }));
  const fields = useFields(NewPrescription, useSavedDraft<Values>(DRAFT) ?? blank, typed => ({...typed, practiceId}));
  const {medication, note, birthDate} = fields.values;
  useKeepDraft(DRAFT, medication || note || birthDate ? fields.values : null);

  async function send(): Promise<void> {
    const valid = await checkFields(fields);
    if (!valid || !(await maySend())) return;
    const outcome = await fields.submit(body => request.run({body}));
    if (!outcome?.ok) return;
    useDevice.setState({lastName: valid.patientName});
    await Promise.all([
      keepReceipt('prescription', code, outcome.answer.id, outcome.answer.createdAt),
      dropDraft(code, DRAFT),
    ]);
    showRequest(code, outcome.answer);
    onSent();
  }

  const refused = request.problem && request.problem.status !== 0 && !request.problem.fields;
  return (
    <Stack gap="xl">
      {warning && <RetentionNotice warning={warning} />}
      <TextField
        {...fields.text('medication')}
        label={t('prescriptions.medication')}
        hint={t('prescriptions.medicationHint')}
        autoCorrect={false}
        multiline
      />
      <TextField {...fields.text('patientName')} label={t('prescriptions.name')} keypad="name" autoComplete="name" />
      <TextField
        {...fields.text('birthDate')}
        label={t('prescriptions.birthDate')}
        hint={t('prescriptions.birthDateHint')}
        keypad="date"
        width={220}
        optional
      />
      <TextField {...fields.text('note')} label={t('prescriptions.note')} multiline optional />
      {refused && <Notice tone="error" text={request.errorText} />}
      <Stack gap="m">
        <Button
          label={t('prescriptions.send')}
          busy={request.busy}
          busyLabel={t('common.sending')}
          disabledReason={offline?.reason}
          onPress={() => void send()}
        />
        <Stack gap="none">
          <RetentionNotice />
          <LinkText small label={t('home.privacy')} onPress={onPrivacy} />
        </Stack>
      </Stack>
    </Stack>
  );
}
