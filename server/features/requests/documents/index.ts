import {requestFileRoutes} from '#common/contract/files';
import {staffLanguageFor} from '#common/domain/languages';
import {idIn, implement, type Feature} from '#server/core/feature';
import {download} from '../files';
import {findRequest} from '../records/rows';
import {recordPdf, recordToPrint} from './recordPdf';

/** A record's files, and the record as a PDF. Both are put together after the transaction has ended. */
export const documents: Feature = {
  endpoints: implement(requestFileRoutes, {
    attachment: {
      via: idIn('requests'),
      unscoped: ({caller, params, services, read}) =>
        download({services, read}, async scope =>
          scope.open(await findRequest(scope, caller, params.id), 'files')?.find(({id}) => id === params.fileId),
        ),
    },
    pdf: {
      async unscoped({caller, params, query, language, services, read}) {
        const chosen = query.language ?? staffLanguageFor(language);
        const record = await read(scope => recordToPrint(scope, caller, params.id, chosen));
        return {bytes: await recordPdf(services, record), name: 'record.pdf'};
      },
    },
  }),
};
