import {hasFirebase} from '#common/platform/firebase/firebase';
import type {Identity} from '../identity';
import {FirestoreTransport} from './firestore';
import type {Transport} from './transport';

export const withMirror = (identity: Identity, socket: Transport): Transport =>
  identity !== 'display' && hasFirebase() ? new FirestoreTransport(identity, socket) : socket;
