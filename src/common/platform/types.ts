import type {PushData} from '#common/contract/push';

/** What the phone's and the browser's modules have in common. */

export interface Store {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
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

/** `unavailable`: this browser or build cannot get pushes at all. */
export type PushPermission = 'granted' | 'undecided' | 'denied' | 'unavailable';

export interface PushListeners {
  /** While the app is open. `unshownText` is given where the system has displayed nothing. */
  onPush: (data: PushData, unshownText?: string) => void;
  /** Also for the tap that started the app. */
  onTap: (data: PushData) => void;
  onNewAddress: () => void;
}
