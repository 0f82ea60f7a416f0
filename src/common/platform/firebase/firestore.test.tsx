import {NativeModules} from 'react-native';
import {emitFromFirebase} from '#test/components/firebaseBuild';
import {signInToMirror, signOutOfMirror} from './firestore';

const native = name => NativeModules[`NativeRNFBTurbo${name}`];
const DOUBLE = 7;
const documentAt = (path, rev) => ({path, exists: true, data: {rev: [DOUBLE, rev]}});

test('staff get an app of their own in a project without Realtime Database, also after a failed try', async () => {
  native('App').initializeApp.mockRejectedValueOnce(new Error('busy'));
  await expect(signInToMirror('staff', 'first')).rejects.toThrow('busy');
  await signInToMirror('staff', 'second');
  expect(native('Auth').signInWithCustomToken.mock.calls).toEqual([['staff', 'second']]);
  expect(native('Firestore').settings).toHaveBeenCalledWith('staff', '(default)', {persistence: false});
  await signOutOfMirror('staff');
  expect(native('Auth').signOut.mock.calls).toEqual([['staff']]);
});

test('a listener hears each revision, a deletion and a refusal', async () => {
  const mirror = await signInToMirror('patient', 'token');
  const heard = [];
  const hear = what => heard.push(what ?? 'refused');
  const stops = ['tickets/1', 'practices/1/queues'].map(path => mirror.listen(path, hear, () => hear(undefined)));
  const emit = (kind, listenerId, body) =>
    emitFromFirebase(`firestore_${kind}_sync_event`, {appName: '[DEFAULT]', databaseId: '(default)', listenerId, body});
  const ticketListener = native('FirestoreDocument').documentOnSnapshot.mock.lastCall[3];
  const queuesListener = native('FirestoreCollection').collectionOnSnapshot.mock.lastCall.at(-2);
  const change = (type, rev) => ({
    snapshot: {
      documents: [],
      excludesMetadataChanges: true,
      changes: [{type, doc: documentAt('practices/1/queues/2', rev)}],
    },
  });

  emit('document', ticketListener, {snapshot: documentAt('tickets/1', 4)});
  emit('document', ticketListener, {snapshot: {path: 'tickets/1', exists: false}});
  emit('collection', queuesListener, change('m', 5));
  emit('collection', queuesListener, change('r', 5));
  emit('document', ticketListener, {error: {code: 'permission-denied', message: 'no'}});
  stops.forEach(stop => stop());
  emit('collection', queuesListener, change('m', 6));
  expect(heard).toEqual([4, Infinity, 5, Infinity, 'refused']);
});
