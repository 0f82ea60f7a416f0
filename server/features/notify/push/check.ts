import {readFirebaseSettings} from '#server/adapters/firebase/settings';
import type {Receipt} from '#server/adapters/push/push';
import type {Config} from '#server/config';
import {messageOf, SetupError} from '#server/core/setupError';

const faultOf = (receipt: Receipt): string | undefined =>
  receipt.outcome === 'sent' ? undefined : 'code' in receipt ? receipt.code : receipt.outcome;

/** FCM tries a message without delivering it. */
export async function checkPush({env}: Pick<Config, 'env'>): Promise<string> {
  const {account, pushStandIn} = readFirebaseSettings(env);
  const standIn = pushStandIn ? '; PUSH_STAND_IN_HOST is set, so none reaches a real device' : '';
  if (!account) return `browsers get Web Push; the phone apps need FIREBASE_KEY_FILE${standIn}`;
  const fcm = new (await import('#server/adapters/push/fcm')).Fcm(account, pushStandIn);
  const fault = await fcm.dryRun().then(faultOf, messageOf);
  fcm.close();
  if (fault) {
    throw new SetupError(
      `FCM takes no message (${fault}). Check FIREBASE_KEY_FILE, and that the project has Cloud Messaging.`,
    );
  }
  return `browsers get Web Push; FCM accepts the key of ${account.projectId}${standIn}`;
}
