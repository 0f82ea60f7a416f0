import {del, get, set} from 'idb-keyval';
import {chooseFiles} from '../camera/chooseFiles.web';
import type {DiskFile, Folder, Folders} from './types';

const READ_AND_WRITE = {mode: 'readwrite'} as const;

/** The parts of the File System Access API that only Chromium has, and TypeScript's types lack. */
interface Directory extends FileSystemDirectoryHandle {
  queryPermission(mode: typeof READ_AND_WRITE): Promise<PermissionState>;
  requestPermission(mode: typeof READ_AND_WRITE): Promise<PermissionState>;
}
type MovableFile = FileSystemFileHandle & {move(name: string): Promise<void>};
type DroppedItem = DataTransferItem & {getAsFileSystemHandle?(): Promise<FileSystemHandle | null>};
const {showDirectoryPicker} = window as {showDirectoryPicker?: (options: object) => Promise<Directory>};

const unless =
  (...names: string[]) =>
  (error: unknown): undefined => {
    if (error instanceof DOMException && names.includes(error.name)) return undefined;
    throw error;
  };

const diskFile = (file: File): DiskFile => ({
  name: file.name,
  size: file.size,
  modifiedAt: file.lastModified,
  read: () => file.arrayBuffer(),
});

const folderOf = (directory: Directory): Folder => ({
  name: directory.name,
  isAllowed: async () => (await directory.queryPermission(READ_AND_WRITE)) === 'granted',
  askToAllow: () => directory.requestPermission(READ_AND_WRITE),
  async fileNames() {
    const names: string[] = [];
    for await (const {kind, name} of directory.values()) if (kind === 'file') names.push(name);
    return names;
  },
  file: name =>
    directory
      .getFileHandle(name)
      .then(handle => handle.getFile())
      .then(diskFile, unless('NotFoundError')),
  async write(name, bytes) {
    const stream = await (await directory.getFileHandle(name, {create: true})).createWritable();
    await stream.write(bytes);
    await stream.close();
  },
  rename: async (name, newName) => ((await directory.getFileHandle(name)) as MovableFile).move(newName),
  remove: name => directory.removeEntry(name).catch(unless('NotFoundError')),
});

/** The items can only be read while the event lasts. */
function onDrop(listener: (items: DroppedItem[]) => void): () => void {
  function handle(event: DragEvent): void {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // Or the browser would leave the page, to show the file.
    event.preventDefault();
    if (event.type === 'drop') listener([...event.dataTransfer.items]);
  }
  const listening = new AbortController();
  for (const type of ['dragover', 'drop'] as const) window.addEventListener(type, handle, {signal: listening.signal});
  return () => listening.abort();
}

const isFolder = (item: DataTransferItem): boolean => item.webkitGetAsEntry()?.isDirectory ?? false;

export const folders: Folders = {
  canKeep: showDirectoryPicker !== undefined,
  canTakeFiles: true,
  async pick(key) {
    const directory = await showDirectoryPicker?.call(window, READ_AND_WRITE).catch(unless('AbortError'));
    if (directory) await set(key, directory);
    return directory !== undefined;
  },
  onFolderDropped: (key, onKept) =>
    onDrop(items => {
      const dropped = items.find(isFolder)?.getAsFileSystemHandle?.();
      void dropped?.then(directory => directory && set(key, directory).then(onKept));
    }),
  kept: async key => {
    const directory = await get<Directory>(key);
    return directory && folderOf(directory);
  },
  forget: del,
  pickFiles: async () => (await chooseFiles({accept: '', multiple: true})).map(diskFile),
  onFilesDropped: listener =>
    onDrop(items => listener(items.flatMap(item => (isFolder(item) ? [] : (item.getAsFile() ?? []))).map(diskFile))),
  watch(look) {
    const ticks = new Worker(new URL('./ticks.web.ts', import.meta.url));
    ticks.onmessage = look;
    // Browsers are slower to put a tab to sleep while it holds a lock.
    let release = (): void => {};
    const stopped = new Promise<void>(resolve => (release = resolve));
    void navigator.locks.request('folder', {mode: 'shared'}, () => stopped);
    return () => {
      ticks.terminate();
      release();
    };
  },
};
