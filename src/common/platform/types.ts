import type {ReactNode} from 'react';
import type {PushData} from '#common/contract/push';

/** What the phone's and the browser's modules have in common. */

export interface Store {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** What a patient has added to a request or form, by id. */
export interface FileStore {
  put(id: string, bytes: ArrayBuffer): Promise<void>;
  get(id: string): Promise<ArrayBuffer | undefined>;
  keepOnly(isWanted: (id: string) => boolean): Promise<void>;
}

export type Chime = 'call' | 'message';
export type Urgency = 'polite' | 'assertive';

export interface FileToSave {
  name: string;
  type: string;
  bytes: ArrayBuffer;
}

export interface PrintableDocument {
  title: string;
  sections: {heading?: string; lines: string[]}[];
}

export interface ScannerProps {
  /** Called once for each different code that the camera sees. */
  onCode: (text: string) => void;
  /** The camera was refused, is missing or has failed. */
  onUnavailable: () => void;
}

export interface PickedPicture {
  file: Blob;
  /** A phone crops while picking; a browser leaves that to us. */
  isCropped: boolean;
}

export type FileSource = 'camera' | 'gallery' | 'pdf';

/** Reads the file, which takes a moment. A shrunk photo is a JPEG without a location. */
export type PickedFile = () => Promise<{bytes: ArrayBuffer; isShrunk: boolean}>;

/** Places are in pixels from the surface's top left corner. `onMove` may also come while the pen is up. */
export interface PenSurfaceProps {
  onDown: (x: number, y: number) => void;
  onMove: (x: number, y: number) => void;
  onUp: () => void;
  children: ReactNode;
}

/** `unavailable`: this browser or build cannot get pushes at all. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

export interface PushListeners {
  /** While the app is open. `unshownText` is given where the system has displayed nothing. */
  onPush: (data: PushData, unshownText?: string) => void;
  /** Also for the tap that started the app. */
  onTap: (data: PushData) => void;
  onNewAddress: () => void;
}

/** `change`: a later file updates or withdraws the entry. */
export type CalendarAccess = 'none' | 'add' | 'change';

export interface ChosenFile {
  name: string;
  /** Null for a file that is too large to be read. */
  bytes: ArrayBuffer | null;
}
