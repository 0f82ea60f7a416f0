import {getApp, initializeApp, type FirebaseApp} from '@react-native-firebase/app';
import {getAuth, signInWithCustomToken, signOut} from '@react-native-firebase/auth';
import {collection, doc, getFirestore, initializeFirestore, onSnapshot} from '@react-native-firebase/firestore';

export interface MirrorSession {
  /** Tells the revision of each change, and Infinity for a deletion. Returns the way to stop. */
  listen(path: string, onChange: (rev: number) => void, onRefused: () => void): () => void;
}

const apps = new Map<string, FirebaseApp>();

function secondApp(name: string): Promise<FirebaseApp> {
  const {options} = getApp();
  // The library wants these two, which a project without Realtime Database and Storage does not have.
  const unused = {databaseURL: options.databaseURL ?? '', storageBucket: options.storageBucket ?? ''};
  return initializeApp({...options, ...unused}, {name, automaticDataCollectionEnabled: false});
}

/** A Firebase app has one user, and one phone may be a patient's and a staff member's at once. */
async function openApp(name: string): Promise<FirebaseApp> {
  const app = name === 'patient' ? getApp() : await secondApp(name);
  // Firestore would keep what it has seen on disk, past its expiry.
  initializeFirestore(app, {persistence: false});
  apps.set(name, app);
  return app;
}

export async function signInToMirror(name: string, customToken: string): Promise<MirrorSession> {
  const app = apps.get(name) ?? (await openApp(name));
  await signInWithCustomToken(getAuth(app), customToken);
  const firestore = getFirestore(app);
  return {
    listen(path, onChange, onRefused) {
      const isDocument = path.split('/').length % 2 === 0;
      if (isDocument) {
        return onSnapshot(doc(firestore, path), one => onChange(Number(one.data()?.rev ?? Infinity)), onRefused);
      }
      return onSnapshot(
        collection(firestore, path),
        all => {
          const revs = all
            .docChanges()
            .map(change => (change.type === 'removed' ? Infinity : Number(change.doc.data().rev)));
          onChange(Math.max(0, ...revs));
        },
        onRefused,
      );
    },
  };
}

export async function signOutOfMirror(name: string): Promise<void> {
  const app = apps.get(name);
  if (app && getAuth(app).currentUser) await signOut(getAuth(app));
}
