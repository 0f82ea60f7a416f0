// A draft, and the copy of what was sent, name their files by id. The files themselves are kept here for as long as one
// of them does, and are uploaded again whenever the server no longer has them.
import {create} from 'zustand';
import {ApiProblem, asApiProblem} from '#common/client/ApiProblem';
import {callWhileCurrent} from '#common/client/callWhileCurrent';
import {onIdentityEnd} from '#common/client/identity';
import {uploadRoutes} from '#common/contract/files';
import {kindOfFile, problemOfFiles, type FileKind} from '#common/domain/requests/attachments';
import {PickRefusal, refuseIfTooLarge} from '#common/platform/camera/pickRefusal';
import {jpegUri} from '#common/platform/files/base64';
import {fileStore} from '#common/platform/storage/fileStore';
import type {PickedFile} from '#common/platform/types';
import {fileIdsIn, practiceOfFile} from './fileIds';
import {useLocalRecords} from './localRecords';

export interface DeviceFile {
  state: 'preparing' | 'uploading' | 'ready' | 'lost';
  kind?: FileKind;
  /** Of a photo that can be shown. */
  uri?: string;
  /** Of the upload, from 0 to 1. */
  progress?: number;
}

export const useDeviceFiles = create<Record<string, DeviceFile>>(() => ({}));

/** With a full or blocked storage, this is the only copy. */
const inMemory = new Map<string, ArrayBuffer>();
/** So that one that is removed while it is being prepared goes no further. */
const removed = new Set<string>();
/** One file after another, so that an old phone never holds five decoded photos. */
let turn: Promise<unknown> = Promise.resolve();

function inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
  const done = turn.then(work);
  turn = done.catch(() => {});
  return done;
}

const show = (id: string, changes: DeviceFile): void =>
  useDeviceFiles.setState(files => ({[id]: {...files[id], ...changes}}));

const addressOf = (id: string): {params: {code: string; id: string}} => ({params: {code: practiceOfFile(id), id}});

function lookOf(bytes: ArrayBuffer): Omit<DeviceFile, 'state'> {
  const start = new Uint8Array(bytes);
  return {kind: kindOfFile(start), uri: start[0] === 0xff && start[1] === 0xd8 ? jpegUri(bytes) : undefined};
}

const bytesOf = async (id: string): Promise<ArrayBuffer | undefined> =>
  inMemory.get(id) ?? fileStore.get(id).catch(() => undefined);

async function keep(id: string, bytes: ArrayBuffer): Promise<void> {
  if (removed.has(id)) throw new ApiProblem(0, {});
  inMemory.set(id, bytes);
  await fileStore.put(id, bytes).catch(() => {});
}

async function upload(id: string, body: ArrayBuffer): Promise<void> {
  const onProgress = (progress: number): void => show(id, {state: 'uploading', progress});
  onProgress(0);
  try {
    await callWhileCurrent('patient', uploadRoutes.put, {...addressOf(id), body}, {onProgress});
  } finally {
    show(id, {state: 'ready'});
  }
}

/** Keeps and uploads a picked file. Gives the problem if it is refused; without a connection it is only kept. */
export function addFile(id: string, read: PickedFile, others: () => string[]): Promise<ApiProblem | undefined> {
  async function add(): Promise<void> {
    const {bytes, isShrunk} = await read().catch((error: unknown) => {
      throw error instanceof PickRefusal ? error : new ApiProblem(400, {code: 'file_unreadable'});
    });
    refuseIfTooLarge(bytes.byteLength);
    const look = lookOf(bytes);
    show(id, {...look, state: 'preparing'});
    const problem = problemOfFiles(others().flatMap(other => useDeviceFiles.getState()[other]?.kind ?? []));
    if (problem) throw new ApiProblem(422, {code: problem});
    await keep(id, bytes);
    await upload(id, bytes);
    if (isShrunk || look.kind === 'pdf') return;
    // The server's version can be shown, is small, and has no location.
    const {answer} = await callWhileCurrent('patient', uploadRoutes.file, addressOf(id), {});
    show(id, {...lookOf(answer), state: 'ready'});
    await keep(id, answer);
  }
  show(id, {state: 'preparing'});
  return inTurn(add).then(
    () => undefined,
    (error: unknown) => {
      const problem = error instanceof PickRefusal ? new ApiProblem(400, {code: error.code}) : asApiProblem(error);
      return problem.isTransient ? undefined : problem;
    },
  );
}

/** For a draft that was opened again, or changed in another tab. */
export async function loadFile(id: string): Promise<void> {
  if (useDeviceFiles.getState()[id]) return;
  show(id, {state: 'preparing'});
  const bytes = await bytesOf(id);
  show(id, bytes ? {...lookOf(bytes), state: 'ready'} : {state: 'lost'});
}

/** Where this does not get through, the upload expires by itself. */
export function withdrawFile(id: string): void {
  removed.add(id);
  inTurn(() => callWhileCurrent('patient', uploadRoutes.remove, addressOf(id), {retries: 0})).catch(() => {});
}

/** Sees to it that the server has these files. Rejects with an `ApiProblem`. */
export const uploadMissing = (ids: string[]): Promise<void> =>
  inTurn(async () => {
    const params = {code: practiceOfFile(ids[0] ?? '')};
    const {answer} = await callWhileCurrent('patient', uploadRoutes.list, {params}, {});
    for (const id of ids.filter(each => !answer.items.some(item => item.id === each))) {
      const bytes = await bytesOf(id);
      if (!bytes) throw new ApiProblem(404, {code: 'file_gone'});
      show(id, {...lookOf(bytes), state: 'ready'});
      await upload(id, bytes);
    }
  });

useLocalRecords.subscribe((records, before) => {
  const named = fileIdsIn(records);
  const gone = fileIdsIn(before).filter(id => !named.includes(id));
  for (const id of gone) inMemory.delete(id);
  const stillShown = Object.entries(useDeviceFiles.getState()).filter(([id]) => !gone.includes(id));
  if (gone.length > 0) useDeviceFiles.setState(Object.fromEntries(stillShown), true);
});

onIdentityEnd('patient', () => {
  // What was under way never settles.
  turn = Promise.resolve();
  inMemory.clear();
  useDeviceFiles.setState({}, true);
});
