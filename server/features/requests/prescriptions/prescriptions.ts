import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  prescriptionProblems,
  type NewPrescription,
  type PrescriptionAnswer,
  type StaffPrescription,
} from '#common/contract/prescriptions';
import type {Language} from '#common/domain/languages';
import {LIMITS} from '#common/domain/limits';
import {statusOf, type PrescriptionState} from '#common/domain/requests/prescriptions';
import {iso, RETENTION, type Instant} from '#common/domain/time';
import type {Sealed} from '#server/adapters/crypto/seal';
import {refuseFutureBirth} from '#server/core/birthDate';
import {found, Refusal} from '#server/core/refusal';
import {keptFor} from '#server/db/retention';
import type {Scope} from '#server/db/scope';
import type {Row} from '#server/db/tables';
import {addCard, withdrawCardsAbout} from '#server/features/notify';

type Details = Pick<StaffPrescription, 'pickup' | 'reason' | 'reasonPreset'>;

declare module '#server/db/tables' {
  interface Tables {
    prescriptions: {
      id: string;
      practiceId: string;
      deviceRef: string;
      language: Language;
      request: Sealed<Pick<StaffPrescription, 'patientName' | 'birthDate' | 'medication' | 'note'>>;
      state: PrescriptionState;
      cardNeeded: boolean;
      /** Of the practice's answer. */
      details: Sealed<Details>;
      rev: number;
      createdAt: Instant;
      expiresAt: Instant;
    };
  }
}

const prescriptionExpiry = keptFor(RETENTION);

const NO_DETAILS: Details = {pickup: null, reason: null, reasonPreset: null};

export const viewOf = (scope: Scope, row: Row<'prescriptions'>): StaffPrescription => ({
  id: row.id,
  state: row.state,
  cardNeeded: row.cardNeeded,
  language: row.language,
  ...scope.open(row, 'request'),
  ...scope.open(row, 'details'),
  createdAt: iso(row.createdAt),
  expiresAt: iso(row.expiresAt),
});

export const findPrescription = async (scope: Scope, id: string): Promise<Row<'prescriptions'>> =>
  found(await scope.findRow('prescriptions', id));

export async function listPrescriptions(scope: Scope, deviceRef?: string): Promise<StaffPrescription[]> {
  const all = scope.from('prescriptions').selectAll().orderBy('rev');
  const rows = await (deviceRef ? all.where('deviceRef', '=', deviceRef) : all).execute();
  return rows.map(row => viewOf(scope, row));
}

export async function requestPrescription(
  scope: Scope,
  sender: {deviceRef: string; language: Language},
  {patientName, medication, note = null, birthDate = null}: NewPrescription,
): Promise<StaffPrescription> {
  refuseFutureBirth(scope, birthDate);
  const own = scope.from('prescriptions').select('id').where('deviceRef', '=', sender.deviceRef);
  if ((await own.where('state', '=', 'open').execute()).length >= LIMITS.openPrescriptions) {
    throw new Refusal(prescriptionProblems.prescription_limit);
  }
  const id = randomUUID();
  const added = scope.insert('prescriptions', {
    ...sender,
    id,
    request: scope.seal(id, 'request', {patientName, birthDate, medication, note}),
    state: 'open',
    cardNeeded: false,
    details: scope.seal(id, 'details', NO_DETAILS),
    rev: scope.rev,
    createdAt: scope.now,
    expiresAt: prescriptionExpiry(scope.now),
  });
  return viewOf(scope, await added.returningAll().executeTakeFirstOrThrow());
}

function detailsOf({state, pickup = null, reason = null, reasonPreset = null}: PrescriptionAnswer): Details {
  return {...NO_DETAILS, ...(state === 'ready' && {pickup}), ...(state === 'declined' && {reason, reasonPreset})};
}

export async function answerPrescription(
  scope: Scope,
  id: string,
  answer: PrescriptionAnswer,
): Promise<StaffPrescription> {
  const before = await findPrescription(scope, id);
  const details = detailsOf(answer);
  const changes = {state: answer.state, cardNeeded: answer.state === 'open' && answer.cardNeeded === true};
  const status = statusOf(changes);
  if (status === statusOf(before) && isDeepStrictEqual(details, scope.open(before, 'details'))) {
    return viewOf(scope, before);
  }

  const sealed = {...changes, details: scope.seal(id, 'details', details)};
  await scope.updateRow('prescriptions', id, sealed);
  // A "ready" that was taken back must not go on sending the patient to the pharmacy.
  await withdrawCardsAbout(scope, before.deviceRef, id);
  const kind = status === 'open' ? 'reopened' : status;
  await addCard(scope, {
    type: 'prescription',
    kind,
    deviceRef: before.deviceRef,
    refId: id,
    ...(kind === 'reopened' && {expiresAt: before.expiresAt}),
  });
  return viewOf(scope, {...before, ...sealed});
}
