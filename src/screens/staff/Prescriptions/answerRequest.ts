import {
  prescriptionRoutes,
  type PrescriptionAnswer,
  type StaffPrescription,
} from '../../../common/contract/prescriptions';
import {act, type Outcome} from '../../../common/data/useAction';
import {statusOf} from '../../../common/domain/prescriptions';
import {useSpeech} from '../../../common/i18n';
import {toastWithUndo} from '../../../common/overlays';

/** Says what the patient was told, and offers to put the answer before it back. */
export async function answerRequest(
  before: StaffPrescription,
  body: PrescriptionAnswer,
): Promise<Outcome<StaffPrescription>> {
  const {id, state, pickup, reason, reasonPreset, cardNeeded, patientName} = before;
  const outcome = await act('staff', prescriptionRoutes.answer, {params: {id}, body});
  if (!outcome.ok) return outcome;
  const t = useSpeech.getState().staff;
  const earlier = {params: {id}, body: {state, pickup, reason, reasonPreset, cardNeeded}};
  toastWithUndo(t(`prescriptions.told.${statusOf(outcome.answer)}`, {name: patientName}), () =>
    act('staff', prescriptionRoutes.answer, earlier),
  );
  return outcome;
}
