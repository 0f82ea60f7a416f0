import {useState, type ReactElement} from 'react';
import {PrescriptionAnswer, prescriptionRoutes, type StaffPrescription} from '#common/contract/prescriptions';
import type {Clash} from '#common/data/staff/useEditor';
import {useAction} from '#common/data/useAction';
import {useFields} from '#common/data/useFields';
import {useOffline} from '#common/data/useOffline';
import {unlessTyped} from '#common/discard';
import {isSame, type Side} from '#common/domain/input/merge';
import {DECLINE_PRESETS, type DeclinePreset} from '#common/domain/notices/presets';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useStaffWords, useWords} from '#common/i18n';
import {ChoiceGroup} from '#components/fields/ChoiceGroup';
import {TextField} from '#components/fields/TextField';
import {EditorNotices} from '#components/forms/EditorNotices';
import {FormDialog} from '#components/overlays/FormDialog';
import {declineReason} from '#components/prescriptions/PrescriptionStatus';
import {Text} from '#components/ui/Text';
import {answerOf, answerRequest} from './answerRequest';

interface Values {
  reasonPreset: DeclinePreset | null;
  reason: string;
}

interface Props {
  /** As it was when the dialog opened. */
  opened: StaffPrescription;
  requests: StaffPrescription[];
  onClose: () => void;
}

export function DeclineDialog({opened, requests, onClose}: Props): ReactElement {
  const t = useStaffWords();
  const words = useWords();
  const offline = useOffline();
  const {run, busy, problem, formError} = useAction('staff', prescriptionRoutes.answer, {inline: true});
  const initial: Values = {reasonPreset: DECLINE_PRESETS[0], reason: ''};
  const fields = useFields(PrescriptionAnswer, initial, values => ({...values, state: 'declined'}));
  const typed = fields.values.reason !== '';
  const request = requests.find(({id}) => id === opened.id);
  // The answer that this person means to replace.
  const [replaced, setReplaced] = useState(opened);

  async function decline(): Promise<void> {
    if ((await fields.submit(body => answerRequest(replaced, body, run)))?.ok) onClose();
  }

  const describe = (answer: StaffPrescription): string =>
    [
      words(`expiry.status.${statusOf(answer)}`),
      answer.pickup ? t(`prescriptions.pickup.${answer.pickup}`) : declineReason(words, answer),
    ]
      .filter(Boolean)
      .join('\n');

  /** None where the other answer is this very one, as after a press whose reply was lost. */
  function clashesWith(other: StaffPrescription): Clash[] {
    const theirs = describe(other);
    const mine = describe({...other, ...fields.values, state: 'declined', pickup: null});
    if (busy || theirs === mine || isSame(answerOf(other), answerOf(replaced))) return [];
    const keep = (side: Side): void => (side === 'mine' ? setReplaced(other) : unlessTyped(typed, onClose)());
    return [{label: t('meanwhile.answer'), theirs, mine, keep}];
  }

  const clashes = request ? clashesWith(request) : [];
  // A clash, a deletion and a failure to reach the server are each told in their own way.
  const refusal = request && problem?.status && !problem.current ? formError : undefined;
  const obstacle = request ? clashes.length > 0 && t('meanwhile.chooseFirst') : t('meanwhile.cannotSave');
  const presets = DECLINE_PRESETS.map(preset => ({value: preset, label: words(`presets.${preset}`)}));
  return (
    <FormDialog
      title={t('prescriptions.declineTitle')}
      submit={{
        label: t('prescriptions.decline'),
        variant: 'danger',
        busy,
        disabledReason: offline?.reason ?? obstacle,
        onPress: () => void decline(),
      }}
      changed={typed}
      onClose={onClose}
    >
      {request && <Text>{`${request.patientName}: ${request.medication}`}</Text>}
      <EditorNotices editor={{clashes, gone: !request, canAdd: false, formError: refusal, stops: 0}} />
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
