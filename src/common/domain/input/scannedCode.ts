import {readPracticeCode} from '../practice/practiceCode';

export interface ScannedCode {
  code: string;
  /** From a walk-in's slip: takes that ticket onto this device. */
  claimToken?: string;
  /** From a personal link: opens that ticket, booking or request. */
  linkToken?: string;
}

const OUR_PATHS = /^\/p\/([a-z\d]+)(?:\/claim\/([\w.-]+)|\/link#(\w+))?\/?(?:[?#].*)?$/i;

/** Anyone can put a sticker on a door, so only a bare code or a link to our own server counts. */
export function readScannedCode(scanned: string, serverUrl: string): ScannedCode | null {
  const text = scanned.trim();
  if (!text.includes('/')) return withCode(text);
  if (text.slice(0, serverUrl.length).toLowerCase() !== serverUrl.toLowerCase()) return null;
  const [, code = '', claimToken, linkToken] = OUR_PATHS.exec(text.slice(serverUrl.length)) ?? [];
  const found = withCode(code);
  return found && {...found, ...(claimToken && {claimToken}), ...(linkToken && {linkToken})};
}

function withCode(text: string): ScannedCode | null {
  const code = readPracticeCode(text);
  return code ? {code} : null;
}
