import {prescriptionRoutes, type PrescriptionAnswer, type StaffPrescription} from '#common/contract/prescriptions';
import {act, type Action, type Outcome} from '#common/data/useAction';
import {statusOf} from '#common/domain/requests/prescriptions';
import {useTranslations} from '#common/i18n';
import {toastWithUndo} from '#common/overlays';

type Send = Action<typeof prescriptionRoutes.answer, StaffPrescription>['run'];

const sendWithToast: Send = input => act('staff', prescriptionRoutes.answer, input);

/** All that the practice has told the patient about a request. */
export const answerOf = ({
  state,
  pickup,
  reason,
  reasonPreset,
  cardNeeded,
}: StaffPrescription): Required<PrescriptionAnswer> => ({state, pickup, reason, reasonPreset, cardNeeded});

/** Replaces the answer that was shown, and no other. Says what the patient was told, and offers to take it back. */
export async function answerRequest(
  before: StaffPrescription,
  body: PrescriptionAnswer,
  send: Send = sendWithToast,
): Promise<Outcome<StaffPrescription>> {
  const params = {id: before.id};
  const outcome = await send({params, body, shown: answerOf(before)});
  if (!outcome.ok) return outcome;
  const t = useTranslations.getState().staff;
  toastWithUndo(t(`prescriptions.told.${statusOf(outcome.answer)}`, {name: before.patientName}), () =>
    sendWithToast({params, body: answerOf(before), shown: answerOf(outcome.answer)}),
  );
  return outcome;
}
