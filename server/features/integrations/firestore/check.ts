import {readFirebaseSettings} from '#server/adapters/firebase/settings';
import type {Config} from '#server/config';
import {messageOf, SetupError} from '#server/core/setupError';

export async function checkFirestore({env}: Pick<Config, 'env'>): Promise<string> {
  const {mirror} = readFirebaseSettings(env);
  if (!mirror) return 'no mirror; phones use the WebSocket';
  const firestore = new (await import('#server/adapters/firebase/firestore')).FirestoreMirror(mirror);
  try {
    await firestore.ping();
    return `the database of ${mirror.account.projectId} answers`;
  } catch (error) {
    throw new SetupError(
      `Firestore cannot be read (${messageOf(error)}). Create the project's database, or set FIRESTORE_MIRROR=off.`,
    );
  } finally {
    firestore.close();
  }
}
