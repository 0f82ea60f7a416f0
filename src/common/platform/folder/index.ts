import type {Folders} from './types';

const never = (): (() => void) => () => {};

/** A phone shares no folder with the practice's computers. */
export const folders: Folders = {
  canKeep: false,
  canTakeFiles: false,
  pick: async () => false,
  onFolderDropped: never,
  kept: async () => undefined,
  forget: async () => {},
  pickFiles: async () => [],
  onFilesDropped: never,
  watch: never,
};
