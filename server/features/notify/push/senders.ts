import {createECDH} from 'node:crypto';
import type {PushAddress, PushOffer} from '#common/contract/push';
import {readFirebaseSettings} from '#server/adapters/firebase/settings';
import type {Fcm} from '#server/adapters/push/fcm';
import type {Push, Receipt} from '#server/adapters/push/push';
import {perServer} from '#server/core/perServer';

export interface Senders {
  offer: PushOffer;
  send: (address: PushAddress, push: Push) => Promise<Receipt>;
}

/** The SDKs are loaded with the first push, so that the server starts quickly. */
export const sendersOf = perServer((services): Senders => {
  const {account, pushStandIn: standIn} = readFirebaseSettings(services.config.env);
  // Derived, so that Web Push needs no set-up, and every process and every restored backup has the same pair.
  const secret = services.keys.derive('vapid');
  const pair = createECDH('prime256v1');
  pair.setPrivateKey(secret);
  const vapidKeys = {publicKey: pair.getPublicKey('base64url'), privateKey: secret.toString('base64url')};

  let fcm: Promise<Fcm> | undefined;
  services.onClose(async () => (await fcm)?.close());

  async function send({token, keys}: PushAddress, push: Push): Promise<Receipt> {
    if (keys) {
      const {sendWebPush} = await import('#server/adapters/push/webPush');
      const subject = services.publicUrl.startsWith('https:') ? services.publicUrl : 'mailto:no-reply@localhost';
      return sendWebPush({vapid: {subject, ...vapidKeys}, standIn}, {endpoint: token, keys}, push, services.clock());
    }
    // Registered while the server still had a Firebase project.
    if (!account) return {outcome: 'gone'};
    fcm ??= import('#server/adapters/push/fcm').then(adapter => new adapter.Fcm(account, standIn));
    return (await fcm).send(token, push, services.clock());
  }

  return {offer: {webPushKey: vapidKeys.publicKey, fcm: account !== undefined}, send};
});
