import {hash} from 'node:crypto';
import {randomCode} from './randomCode';

/** 97 bits, in characters that fit an SMS and that no mail program takes for the end of a link. */
export const newLinkToken = (): string => randomCode(20);

/** A token is too long to guess, so its hash needs no key. */
export const hashOfToken = (token: string): string => hash('sha256', token).slice(0, 32);
