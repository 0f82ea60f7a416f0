export interface DiskFile {
  name: string;
  size: number;
  modifiedAt: number;
  /** Rejects if the file has changed since it was looked up. */
  read: () => Promise<ArrayBuffer>;
}

/** A folder on this computer, or on a share, that the person has opened to the app. */
export interface Folder {
  name: string;
  isAllowed: () => Promise<boolean>;
  /** Only in answer to a press. */
  askToAllow: () => Promise<unknown>;
  fileNames: () => Promise<string[]>;
  /** Undefined if it is not there. */
  file: (name: string) => Promise<DiskFile | undefined>;
  write: (name: string, bytes: ArrayBuffer) => Promise<void>;
  /** Replaces a file that has the new name. */
  rename: (name: string, newName: string) => Promise<void>;
  /** A file that is gone already is no failure. */
  remove: (name: string) => Promise<void>;
}

export interface Folders {
  /** Chrome and Edge on a computer. */
  canKeep: boolean;
  /** Any browser. */
  canTakeFiles: boolean;
  /** These two keep the folder under `key`, also over a restart. False if the person cancels. */
  pick: (key: string) => Promise<boolean>;
  onFolderDropped: (key: string, onKept: () => void) => () => void;
  kept: (key: string) => Promise<Folder | undefined>;
  forget: (key: string) => Promise<void>;
  pickFiles: () => Promise<DiskFile[]>;
  onFilesDropped: (listener: (files: DiskFile[]) => void) => () => void;
  /** Calls twice a second, also in a background tab. Returns the way to stop. */
  watch: (look: () => void) => () => void;
}
