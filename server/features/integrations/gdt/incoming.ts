import {gdtInRoutes, gdtProblems} from '#common/contract/gdt';
import type {Route} from '#common/contract/route';
import {implement, type OwnTransactions} from '#server/core/feature';
import {found, Refusal} from '#server/core/refusal';
import type {Scope} from '#server/db/scope';
import {findQueue} from '#server/features/queue';
import type {PatientRecord} from './format/readPatients';
import {addSentPatient, isExpected, listSentPatients, putAway, setExpected} from './sentPatients';
import {takenFileExpiry} from './tables';
import {receive} from './visits';

async function patientsIn(file: Buffer, read: OwnTransactions<Route>['read']): Promise<PatientRecord[]> {
  const country = await read(async ({practice}) => practice.country);
  return (await import('./format')).readPatients(file, country);
}

export const incomingEndpoints = implement(gdtInRoutes, {
  read: {
    async unscoped({body, read}) {
      const [patient, other] = await patientsIn(body, read);
      if (other) throw new Refusal(gdtProblems.gdt_several_patients);
      return found(patient);
    },
  },
  take: {
    async unscoped({caller, query: {ownName, version, queueId, old}, body, language, services, read, write}) {
      const patients = await patientsIn(body, read);
      const file = [caller.practiceId, version, body.toString('base64')];
      const id = services.keys.hash('gdt file', JSON.stringify(file));

      async function take(scope: Scope, refused?: string): Promise<{takenBefore: boolean}> {
        if (queueId) await findQueue(scope, queueId);
        if (await scope.findRow('gdtFiles', id)) return {takenBefore: true};
        // The sweep may not have come to an expired one yet.
        await scope.shared.deleteFrom('gdtFiles').where('id', '=', id).execute();
        await scope.insertRow('gdtFiles', {id, expiresAt: takenFileExpiry(scope.now)});
        const isAnswer = await isExpected(scope, ownName);
        if (isAnswer) await setExpected(scope, ownName, false);
        const obstacle = isAnswer ? 'gdt_expected' : old === 'true' ? 'gdt_old_file' : refused;
        for (const patient of patients) {
          const isHere = !obstacle && !patient.onlyToShow;
          const effect = isHere ? await receive(scope, caller, patient, {queueId, language}) : {obstacle};
          await addSentPatient(scope, ownName, {...patient, ...effect});
        }
        return {takenBefore: false};
      }

      try {
        return await write(caller.practiceId, take);
      } catch (error) {
        // A closed or full queue must not lose the patient: the desk gets them, with the reason.
        if (!(error instanceof Refusal) || error.status >= 500) throw error;
        return write(caller.practiceId, scope => take(scope, error.body.code));
      }
    },
  },
  sent: async ({scope, query}) => ({items: await listSentPatients(scope, query.ownName)}),
  putAway: ({scope, params, body}) => putAway(scope, params.id, body.recordIds ?? []),
  expect: ({scope, body}) => setExpected(scope, body.ownName, body.expected),
});
