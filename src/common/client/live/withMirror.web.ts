import type {Identity} from '../identity';
import type {Transport} from './transport';

/** Firestore's SDK would add 155 kB to the page, so browsers use the socket alone. */
export const withMirror = (_identity: Identity, socket: Transport): Transport => socket;
