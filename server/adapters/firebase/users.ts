import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import type {ServiceAccount} from './settings';
import {wayToGoogle} from './standIn';

const USERS_AT_ONCE = 500;

/** Shows `choose` the users that custom tokens made, a page at a time, and deletes those that it returns. */
export async function deleteUsers(
  account: ServiceAccount,
  standIn: string | undefined,
  choose: (uids: string[]) => Promise<string[]>,
): Promise<void> {
  const way = wayToGoogle(account, standIn);
  const app = initializeApp({...way, projectId: account.projectId}, randomUUID());
  try {
    let pageToken: string | undefined;
    do {
      const page = await getAuth(app).listUsers(USERS_AT_ONCE, pageToken);
      const chosen = await choose(page.users.filter(user => user.providerData.length === 0).map(({uid}) => uid));
      if (chosen.length > 0) await getAuth(app).deleteUsers(chosen);
      pageToken = page.pageToken;
    } while (pageToken);
  } finally {
    way.httpAgent.destroy();
    await deleteApp(app);
  }
}
