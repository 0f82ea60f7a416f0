import type {Identity} from '../api/identity';
import {hasFirebase} from '../platform/firebase';
import {FirestoreTransport} from './firestore';
import type {Transport} from './transport';

export const withMirror = (identity: Identity, socket: Transport): Transport =>
  identity !== 'display' && hasFirebase() ? new FirestoreTransport(identity, socket) : socket;
