import {useState, type ReactElement} from 'react';
import {useDevice} from '#common/client/identity';
import {NewPrescription, prescriptionRoutes} from '#common/contract/prescriptions';
import {showRequest} from '#common/data/patient/ownPrescriptions';
import {useKeepDraft, useSavedDraft} from '#common/data/patient/useDraft';
import {useRequest} from '#common/data/patient/useRequest';
import {usePractice} from '#common/data/practice';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useWords} from '#common/i18n';
import {RetentionNotice} from '#components/expiry/RetentionNotice';
import {TextField} from '#components/fields/TextField';
import {Stack} from '#components/ui/Stack';
import {BirthDateField} from '../shared/BirthDateField';
import {SendRequest} from '../shared/SendRequest';

export const DRAFT = 'prescription';

type Values = Record<'patientName' | 'medication' | 'note' | 'birthDate', string>;

export function RequestForm({onSent}: {onSent: () => void}): ReactElement {
  const t = useWords();
  const {id: practiceId, code} = usePractice();
  const request = useAction('patient', prescriptionRoutes.request, {inline: true});
  const [blank] = useState(() => ({
    patientName: useDevice.getState().typedName,
    medication: '',
    note: '',
    birthDate: '',
  }));
  const fields = useFields(NewPrescription, useSavedDraft<Values>(DRAFT) ?? blank, typed => ({...typed, practiceId}));
  const {medication, note, birthDate} = fields.values;
  useKeepDraft(DRAFT, medication || note || birthDate ? fields.values : null, typed => fields.set(typed ?? blank));

  const {warning, send} = useRequest({
    kind: 'prescription',
    draftName: DRAFT,
    fields,
    post: (body, options) => request.run({body, ...options}),
    sentAt: sent => sent.createdAt,
  });

  async function sendAndShow(): Promise<void> {
    const sent = await send();
    if (!sent) return;
    showRequest(code, sent);
    onSent();
  }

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
      <BirthDateField {...fields.text('birthDate')} />
      <TextField {...fields.text('note')} label={t('prescriptions.note')} multiline optional />
      <SendRequest label={t('prescriptions.send')} action={request} onSend={() => void sendAndShow()} />
    </Stack>
  );
}
