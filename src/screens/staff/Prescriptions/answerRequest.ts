import {
  prescriptionRoutes,
  type PrescriptionAnswer,
  type StaffPrescription,
} from '../../../common/contract/prescriptions';
import {act, type Outcome} from '../../../common/data/useAction';
import {statusOf} from '../../../common/domain/prescriptions';
import {useSpeech} from '../../../common/i18n';
import {toast} from '../../../common/overlays';

/** Says what the patient was told, and offers to put the answer before it back. */
export async function answerRequest(
  before: StaffPrescription,
  body: PrescriptionAnswer,
): Promise<Outcome<StaffPrescription>> {
  const {id, state, pickup, reason, reasonPreset, cardNeeded, patientName} = before;
  const outcome = await act('staff', prescriptionRoutes.answer, {params: {id}, body});
  if (!outcome.ok) return outcome;
  const {staff: t, patient: words} = useSpeech.getState();
  const earlier = {params: {id}, body: {state, pickup, reason, reasonPreset, cardNeeded}};
  toast(t(`prescriptions.told.${statusOf(outcome.answer)}`, {name: patientName}), {
    action: {label: words('common.undo'), onPress: () => void act('staff', prescriptionRoutes.answer, earlier)},
  });
  return outcome;
}
