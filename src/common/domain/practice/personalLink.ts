import {practiceLink} from './practiceCode';

export const RECORD_KINDS = ['ticket', 'booking', 'request'] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

/** After this many wrong dates of birth, a link opens nothing until it is renewed. */
export const BIRTH_DATE_TRIES = 5;

/** The token stands after the `#`, which browsers never send, so it reaches no log on the way. */
export const personalLink = (serverUrl: string, code: string, token: string): string =>
  `${practiceLink(serverUrl, code)}/link#${token}`;

export const tokenOf = ({link}: {link: string}): string => link.slice(link.indexOf('#') + 1);
