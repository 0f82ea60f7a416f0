import type {Page} from '@playwright/test';
import {launchOptions} from '../../scripts/chromium.cjs';
import {expect, test as base} from './browser';
import {browserSubscription, startPushService} from './pushService';

/** With a stand-in for the push services, in a browser that shows notifications. */
export const test = base.extend<{pushService: Awaited<ReturnType<typeof startPushService>>}>({
  launchOptions: [launchOptions(), {scope: 'worker'}],
  // eslint-disable-next-line no-empty-pattern
  async pushService({}, provide) {
    const service = await startPushService();
    await provide(service);
    service.close();
  },
  serverEnv: ({pushService}, provide) => provide(pushService.env),
});

/**
 * Subscribing would call Google, so the page gets a subscription of the test's own, and the test carries each message
 * from the stand-in to the real service worker. The patient gives the `answers` in turn.
 */
export async function allowPushes(page: Page, answers: NotificationPermission[] = ['granted']) {
  const subscription = browserSubscription();
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(
    ({address: {token: endpoint, keys}, answers}) => {
      PushManager.prototype.subscribe = async () => ({endpoint, toJSON: () => ({keys})}) as never;
      Object.defineProperty(Notification, 'permission', {get: () => sessionStorage.permission ?? 'default'});
      Notification.requestPermission = async () => {
        sessionStorage.asked = Number(sessionStorage.asked ?? 0) + 1;
        return (sessionStorage.permission = answers[sessionStorage.asked - 1]);
      };
    },
    {address: subscription.address, answers},
  );
  await page.reload();

  const devTools = await page.context().newCDPSession(page);
  const registered = new Promise<string>(resolve =>
    devTools.on(
      'ServiceWorker.workerRegistrationUpdated',
      ({registrations: [one]}) => one && resolve(one.registrationId),
    ),
  );
  await devTools.send('ServiceWorker.enable');

  return {
    address: subscription.address,
    timesAsked: () => page.evaluate(() => Number(sessionStorage.asked ?? 0)),
    /** Delivers the next message of this type, and returns what the browser then shows. */
    async receive(service, type: string) {
      const find = () =>
        service
          .acceptedFor(subscription.address.token)
          .map(({bytes}) => subscription.decrypt(bytes))
          .find(({data}) => data.type === type);
      await expect.poll(find).toBeDefined();
      const {origin} = new URL(page.url());
      // Asked while a notification is still on its way to the screen, Chromium forgets it. The worker reports afterwards.
      const reported = await page.evaluateHandle(() => ({
        done: new Promise(done => navigator.serviceWorker.addEventListener('message', () => done(true), {once: true})),
      }));
      await devTools.send('ServiceWorker.deliverPushMessage', {
        origin,
        registrationId: await registered,
        data: JSON.stringify(find()),
      });
      await reported.evaluate(({done}) => done);
      const shown = () =>
        page.evaluate(async tag => {
          const [one] = await (await navigator.serviceWorker.ready).getNotifications({tag});
          return one && {title: one.title, body: one.body};
        }, find().tag);
      await expect.poll(shown).toBeDefined();
      return shown();
    },
  };
}
