import {useEffect} from 'react';
import {ApiProblem, asApiProblem} from '#common/client/ApiProblem';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import {identityStore} from '#common/client/identity';
import {refetch} from '#common/client/views/cache';
import {isLive} from '#common/client/views/subscriptions';
import {gdtInRoutes} from '#common/contract/gdt';
import {LARGEST_GDT_FILE} from '#common/domain/gdt/files';
import {useTranslations} from '#common/i18n';
import {toast} from '#common/overlays';
import {folders} from '#common/platform/folder';
import type {DiskFile, Folder} from '#common/platform/folder/types';
import {newId} from '#common/platform/storage/ids';
import {useStaff} from '../../practice';
import {problemText} from '../../problemText';
import {changeGdtDesk, folderKeyOf, gdtDeskOf, useGdtDesk} from './desk';
import {FolderReader, type BadFile, type Take} from './FolderReader';

export interface FolderState {
  /** `none` where files go by hand. */
  connection: 'none' | 'opening' | 'connected' | 'notAllowed' | 'lost';
  folder?: Folder;
  badFiles: BadFile[];
  /** That page shows the folder's troubles itself. */
  isOnSettingsPage?: boolean;
}

const NO_FOLDER: FolderState = {connection: 'none', folder: undefined, badFiles: []};

export const useFolder = identityStore<FolderState>('staff', () => NO_FOLDER);

const takeFor =
  (practiceId: string): Take =>
  async (body, about) => {
    const {ownName, queueId} = gdtDeskOf(practiceId);
    const old = about.isOld ? ('true' as const) : undefined;
    const query = {ownName, version: about.version, queueId: queueId ?? undefined, old};
    try {
      const {answer} = await callWhileCurrent('staff', gdtInRoutes.take, {query, body}, {});
      if (!isLive('staff')) void refetch({queryKey: ['staff']});
      return answer;
    } catch (error) {
      if (!queueId || asApiProblem(error).status !== 404) throw error;
      changeGdtDesk(practiceId, {queueId: null});
      toast(useTranslations.getState().staff('gdt.queueGone'), {failed: gdtInRoutes.take});
      return takeFor(practiceId)(body, about);
    }
  };

/** Files that were dropped or chosen. Each time is a wish of its own, and the file stays where it is. */
export async function takeByHand(practiceId: string, files: DiskFile[]): Promise<void> {
  for (const file of files) {
    try {
      if (file.size > LARGEST_GDT_FILE) throw new ApiProblem(413, {code: 'gdt_too_large'});
      await takeFor(practiceId)(await file.read(), {version: newId(), isOld: false});
    } catch (error) {
      const problem = error instanceof ApiProblem ? error : new ApiProblem(400, {code: 'gdt_locked'});
      toast(`${file.name}: ${problemText(problem)}`, {failed: gdtInRoutes.take});
    }
  }
}

async function lookInto(folder: Folder, reader: FolderReader): Promise<FolderState['connection']> {
  if (!(await folder.isAllowed())) return 'notAllowed';
  await reader.look();
  return 'connected';
}

const summaryOf = ({connection, badFiles}: FolderState): string =>
  JSON.stringify([connection, badFiles.map(({name, problem}) => [name, problem.code])]);

/** Takes the practice software's files for as long as the staff screens are open. */
export function useIncomingFiles(): void {
  const {id} = useStaff().practice;
  const {folderId, ownName, softwareName} = useGdtDesk();

  useEffect(() => folders.onFilesDropped(files => void takeByHand(id, files)), [id]);

  useEffect(() => {
    if (!folderId) return;
    let opened: {folder: Folder; reader: FolderReader} | undefined;
    let [isLooking, hasEnded] = [false, false];

    async function connect(): Promise<FolderState['connection']> {
      const folder = opened?.folder ?? (await folders.kept(folderKeyOf(id)));
      if (!folder) return 'lost';
      opened ??= {folder, reader: new FolderReader(folder, {ownName, softwareName}, takeFor(id))};
      return lookInto(folder, opened.reader);
    }

    async function look(): Promise<void> {
      if (isLooking) return;
      isLooking = true;
      const connection = await connect().catch(() => 'lost' as const);
      isLooking = false;
      const badFiles = (connection === 'connected' && opened?.reader.badFiles) || [];
      const state = {connection, badFiles, folder: opened?.folder};
      if (!hasEnded && summaryOf(state) !== summaryOf(useFolder.getState())) useFolder.setState(state);
    }

    useFolder.setState({...NO_FOLDER, connection: 'opening'});
    void look();
    const stop = folders.watch(() => void look());
    return () => {
      hasEnded = true;
      stop();
      useFolder.setState(NO_FOLDER);
    };
  }, [id, folderId, ownName, softwareName]);
}
