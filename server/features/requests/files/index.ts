import {uploadProblems, uploadRoutes} from '#common/contract/files';
import {Id} from '#common/contract/fields';
import type {Route} from '#common/contract/route';
import {inFileWorker, UnusableFile} from '#server/adapters/files';
import {implement, type Feature, type FileAnswer, type OwnTransactions} from '#server/core/feature';
import {found, invalidInput, Refusal} from '#server/core/refusal';
import type {Services} from '#server/core/services';
import {readBlob, writeBlob} from '#server/db/blobs';
import type {Scope} from '#server/db/scope';
import {
  addUpload,
  findUpload,
  refuseUploadBeyondLimits,
  removeUpload,
  uploadsOf,
  uploadView,
  type StoredFile,
} from './uploads';

/** `find` runs in the practice's transaction, and the bytes are read after it. */
export async function download(
  {services, read}: Pick<OwnTransactions<Route>, 'read'> & {services: Services},
  find: (scope: Scope) => Promise<StoredFile | undefined>,
): Promise<FileAnswer> {
  const {practiceId, kind, blob} = await read(async scope => ({
    ...found(await find(scope)),
    practiceId: scope.practice.id,
  }));
  return {bytes: await readBlob(services, practiceId, blob), name: kind === 'pdf' ? 'attachment.pdf' : 'photo.jpg'};
}

export const files: Feature = {
  endpoints: implement(uploadRoutes, {
    put: {
      // The file is worked on and stored before the practice is locked, so that it holds up no call.
      async unscoped({caller: {deviceRef}, params: {id}, body, address, services, read, write}) {
        if (!Id.safeParse(id).success) throw invalidInput({id: {code: 'invalid'}});
        const practiceId = await read(async scope => {
          await refuseUploadBeyondLimits({scope, address, deviceRef}, id);
          return scope.practice.id;
        });
        const {bytes, ...file} = await inFileWorker(practiceId, 'clean', () => body).catch((error: unknown) => {
          throw error instanceof UnusableFile ? new Refusal(uploadProblems[error.fault]) : error;
        });
        const blob = await writeBlob(services, practiceId, bytes);
        return write(practiceId, scope => addUpload({scope, address, deviceRef}, {...file, id, blob}));
      },
    },
    list: async ({scope, caller}) => ({items: (await uploadsOf(scope, caller.deviceRef)).map(uploadView)}),
    file: {
      unscoped: async ({caller, params, services, read}) =>
        download({services, read}, async scope => (await findUpload(scope, caller.deviceRef, params.id))?.file),
    },
    async remove({scope, caller, params}) {
      await removeUpload(scope, found(await findUpload(scope, caller.deviceRef, params.id)));
    },
  }),
};
