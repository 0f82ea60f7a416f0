// Shows pushes, and keeps the app's own files for offline use. It never sees inside an API answer.
import type {PushData, WebPushBody} from '#common/contract/push';

// TypeScript's own types for workers cannot be loaded beside those of the page.
interface Lasting {
  waitUntil(work: Promise<unknown>): void;
}
interface Tab {
  url: string;
  focus(): Promise<unknown>;
  postMessage(message: {tapped: boolean; push: PushData}): void;
}
interface WorkerEvents {
  install: Lasting;
  message: Lasting & {data: string[]};
  fetch: Lasting & {request: Request; respondWith(response: Promise<Response>): void};
  push: Lasting & {data: {json(): WebPushBody}};
  notificationclick: Lasting & {notification: Notification};
}
declare const self: {
  registration: ServiceWorkerRegistration;
  clients: {matchAll(options: object): Promise<Tab[]>; openWindow(url: string): Promise<unknown>};
  skipWaiting(): Promise<void>;
  addEventListener<Type extends keyof WorkerEvents>(type: Type, listener: (event: WorkerEvents[Type]) => void): void;
};

const SCREENS = /^\/($|p\/|staff(\/|$)|tv$)/;
const PATIENT_SCREENS = /^\/($|p\/)/;
const SHELL = '/';
/** Present once a newer shell is known to exist. */
const OUTDATED = '/outdated';
const PATIENCE_MS = 2000;

const openCache = (): Promise<Cache> => caches.open('app');
/** A full disk must not break the page. */
const keep = (cache: Cache, url: string, response: Response): Promise<void> =>
  cache.put(url, response.clone()).catch(() => {});
const isAsset = (url: string): boolean => url.startsWith(`${location.origin}/assets/`);

/** A new shell names new files, so the old ones go. While a page still runs on them, they stay for this once. */
async function fetchShell(isOldOneInUse: () => boolean): Promise<Response> {
  const response = await fetch(SHELL);
  if (!response.ok) throw new Error('The server is down');
  const cache = await openCache();
  if ((await (await cache.match(SHELL))?.text()) === (await response.clone().text())) return response;
  if (isOldOneInUse()) {
    await cache.put(OUTDATED, new Response());
  } else {
    await Promise.all((await cache.keys()).map(request => cache.delete(request)));
    await keep(cache, SHELL, response);
  }
  return response;
}

/** The server's, unless it is away or slow. Slowness excuses an outdated shell once. */
async function shell(event: WorkerEvents['fetch']): Promise<Response> {
  const cache = await openCache();
  const [kept, outdated] = await Promise.all([cache.match(SHELL), cache.match(OUTDATED)]);
  let gaveUp = false;
  const fresh = fetchShell(() => gaveUp).catch(() => kept ?? fetch(event.request));
  event.waitUntil(fresh);
  if (!kept || outdated) return fresh;
  const response = await Promise.race([fresh, new Promise<void>(resolve => setTimeout(resolve, PATIENCE_MS))]);
  gaveUp = !response;
  return response ?? kept;
}

/** An asset's name changes with its content. Only what a page has asked for is kept: a patient gets no staff code. */
async function asset(url: string): Promise<Response> {
  const cache = await openCache();
  const kept = await cache.match(url, {ignoreVary: true});
  if (kept) return kept;
  const response = await fetch(url);
  if (response.ok && response.headers.get('cache-control') !== 'no-store') await keep(cache, url, response);
  return response;
}

const tabs = (): Promise<Tab[]> => self.clients.matchAll({type: 'window', includeUncontrolled: true});

async function show({title, body, lang, tag, urgent, data}: WebPushBody): Promise<void> {
  // Always, also beside an open page: browsers end a subscription whose pushes show nothing.
  const options = {body, lang, tag, data, icon: '/icon-192.png', badge: '/badge.png', renotify: true};
  await self.registration.showNotification(title, {...options, requireInteraction: urgent});
  for (const tab of await tabs()) tab.postMessage({tapped: false, push: data});
}

async function open(push: PushData): Promise<unknown> {
  const patientTabs = (await tabs()).filter(tab => PATIENT_SCREENS.test(new URL(tab.url).pathname));
  const tab = patientTabs.find(({url}) => url.endsWith(push.path)) ?? patientTabs[0];
  if (!tab) return self.clients.openWindow(push.path);
  tab.postMessage({tapped: true, push});
  return tab.focus();
}

self.addEventListener('install', event => event.waitUntil(fetchShell(() => false).then(() => self.skipWaiting())));

// The first visit began before this worker, so its page says what it has loaded.
self.addEventListener('message', event => event.waitUntil(Promise.allSettled(event.data.filter(isAsset).map(asset))));

self.addEventListener('fetch', event => {
  const {url, method, mode} = event.request;
  if (method !== 'GET') return;
  const {pathname, search} = new URL(url);
  if (isAsset(url)) event.respondWith(asset(url));
  else if (mode === 'navigate' && SCREENS.test(pathname) && search !== '?plain') event.respondWith(shell(event));
});

self.addEventListener('push', event => event.waitUntil(show(event.data.json())));

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(open(event.notification.data as PushData));
});
