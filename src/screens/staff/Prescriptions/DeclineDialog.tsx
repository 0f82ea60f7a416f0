import {useState, type ReactElement} from 'react';
import {PrescriptionAnswer, type StaffPrescription} from '../../../common/contract/prescriptions';
import {useFields} from '../../../common/data/useFields';
import {useOffline} from '../../../common/data/useOffline';
import {DECLINE_PRESETS, type DeclinePreset} from '../../../common/domain/presets';
import {useStaffWords, useWords} from '../../../common/i18n';
import {ChoiceGroup} from '../../../components/fields/ChoiceGroup';
import {TextField} from '../../../components/fields/TextField';
import {FormDialog} from '../../../components/overlays/FormDialog';
import {Text} from '../../../components/Text';
import {answerRequest} from './answerRequest';

interface Values {
  reasonPreset: DeclinePreset | null;
  reason: string;
}

export function DeclineDialog({request, onClose}: {request: StaffPrescription; onClose: () => void}): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const [busy, setBusy] = useState(false);
  const initial: Values = {reasonPreset: DECLINE_PRESETS[0], reason: ''};
  const fields = useFields(PrescriptionAnswer, initial, values => ({...values, state: 'declined'}));

  async function decline(): Promise<void> {
    setBusy(true);
    const outcome = await fields.submit(body => answerRequest(request, body));
    setBusy(false);
    if (outcome?.ok) onClose();
  }

  const presets = DECLINE_PRESETS.map(preset => ({value: preset, label: words(`presets.${preset}`)}));
  return (
    <FormDialog
      title={t('prescriptions.declineTitle')}
      submit={{
        label: t('prescriptions.decline'),
        variant: 'danger',
        busy,
        disabledReason: offline?.reason,
        onPress: () => void decline(),
      }}
      changed={fields.values.reason !== ''}
      onClose={onClose}
    >
      <Text>{`${request.patientName}: ${request.medication}`}</Text>
      <ChoiceGroup
        {...fields.choice('reasonPreset')}
        label={t('prescriptions.why')}
        hint={t('prescriptions.whyHint')}
        options={[...presets, {value: null, label: t('prescriptions.otherReason')}]}
      />
      <TextField {...fields.text('reason')} label={t('prescriptions.ownWords')} optional multiline />
    </FormDialog>
  );
}
