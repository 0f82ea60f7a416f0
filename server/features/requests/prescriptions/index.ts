// The specification's routes for prescriptions, on the records that all requests share.
import {prescriptionProblems, prescriptionRoutes, type StaffPrescription} from '#common/contract/prescriptions';
import type {StaffRequest} from '#common/contract/requests';
import {PICKUPS} from '#common/domain/requests/kinds';
import type {Patient, Staff} from '#server/core/caller';
import {idIn, implement, type Feature} from '#server/core/feature';
import type {Scope} from '#server/db/scope';
import {linkToRecord} from '#server/features/notify';
import {answerRequest} from '../records/answer';
import {findRequest, listRequests, viewOf, viewsOf} from '../records/rows';
import {sendRequest} from '../records/send';

interface Call {
  scope: Scope;
  caller: Patient | Staff;
}

const asPrescription = (request: StaffRequest): StaffPrescription => ({
  ...request,
  medication: request.text,
  pickup: PICKUPS.find(pickup => pickup === request.outcome) ?? null,
  reason: request.state === 'declined' ? request.message : null,
});

const list = async ({scope, caller}: Call): Promise<{items: StaffPrescription[]}> => ({
  items: await scope.mapInTurns(
    await viewsOf(scope, await listRequests(scope, caller, ['prescription'])),
    asPrescription,
  ),
});

const current = async ({scope, caller, params}: Call & {params: {id: string}}): Promise<StaffPrescription> =>
  asPrescription(await viewOf(scope, await findRequest(scope, caller, params.id, 'prescription')));

export const prescriptions: Feature = {
  endpoints: implement(prescriptionRoutes, {
    request: {
      via: ({body}) => ['practices', body.practiceId],
      async run({scope, caller: {deviceRef}, language, address, services, body: {medication, ...rest}}) {
        const request = {...rest, kind: 'prescription', text: medication} as const;
        const row = await sendRequest(
          scope,
          {deviceRef, language, address},
          request,
          prescriptionProblems.prescription_limit,
        );
        return {
          ...asPrescription(await viewOf(scope, row)),
          link: await linkToRecord(scope, services.publicUrl, row.id),
        };
      },
    },
    own: list,
    list,
    one: {via: idIn('requests'), run: current},
    answer: {
      current,
      async run({scope, caller, params, body: {pickup, reason, ...rest}}) {
        const row = await findRequest(scope, caller, params.id, 'prescription');
        const answer = {...rest, outcome: pickup, message: rest.state === 'declined' ? reason : null};
        return asPrescription(await viewOf(scope, await answerRequest(scope, row, answer)));
      },
    },
  }),
};
