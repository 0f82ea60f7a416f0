import {ApiProblem} from '#common/client/ApiProblem';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import {gdtOutRoutes, type Subject} from '#common/contract/gdt';
import {nextFileName} from '#common/domain/gdt/files';
import {saveFile} from '#common/platform/files';
import {fromBase64} from '#common/platform/files/base64';
import {problemText} from '../../problemText';
import type {GdtDesk} from './desk';
import {useFolder} from './incoming';
import {writeToFolder, type Outgoing} from './writeToFolder';

/** Without `fileName`, the files were downloaded. */
export type Handed = {ok: true; fileName?: string} | {ok: false; errorText: string};

async function download(desk: GdtDesk, {record, pdf}: Outgoing): Promise<undefined> {
  if (pdf) await saveFile({...pdf, type: 'application/pdf'});
  const name = desk.fileName || (nextFileName(desk, []) ?? '');
  await saveFile({name, type: 'application/octet-stream', bytes: record});
}

async function handOver(desk: GdtDesk, make: () => Promise<Outgoing>): Promise<Handed> {
  const {connection, folder} = useFolder.getState();
  try {
    if (!desk.folderId) return {ok: true, fileName: await download(desk, await make())};
    if (!folder || connection !== 'connected') throw new ApiProblem(409, {code: 'gdt_not_connected'});
    return {ok: true, fileName: await writeToFolder(folder, desk, await make())};
  } catch (error) {
    const problem = error instanceof ApiProblem ? error : new ApiProblem(409, {code: 'gdt_not_written'});
    return {ok: false, errorText: problemText(problem)};
  }
}

export const askForPatient = (desk: GdtDesk): Promise<Handed> =>
  handOver(desk, async () => {
    const {ownName, softwareName, charset} = desk;
    const {answer} = await callWhileCurrent('staff', gdtOutRoutes.ask, {query: {ownName, softwareName, charset}}, {});
    return {record: fromBase64(answer.base64)};
  });

/** Without a subject it is a test result. */
export async function sendResult(
  desk: GdtDesk,
  {subject, ...patient}: {subject?: Subject; sentPatientId: string; confirmed?: boolean},
): Promise<Handed> {
  const handed = await handOver(desk, async () => {
    const {answer} = await callWhileCurrent('staff', gdtOutRoutes.result, {body: {...desk, ...patient, subject}}, {});
    const pdf = await callWhileCurrent('staff', gdtOutRoutes.pdf, {query: {...subject}}, {});
    return {record: fromBase64(answer.base64), pdf: {name: answer.pdfName, bytes: pdf.answer}};
  });
  // The result is out, and an error here would only lead to a second one.
  if (handed.ok && subject)
    void callWhileCurrent('staff', gdtOutRoutes.filed, {body: {...patient, subject}}, {}).catch(() => {});
  return handed;
}
