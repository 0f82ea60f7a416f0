import {cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import type {Page} from '@playwright/test';
import {expect, expectAccessible} from '#test/support/browser';
import {button} from '#test/support/locators';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';
import {allowPushes, test} from '#test/support/pushInBrowser';
import {startTestServer} from '#test/support/server';

const cached = (page: Page) =>
  page.evaluate(async () => (await (await caches.open('app')).keys()).map(({url}) => new URL(url).pathname));

const loadedAssets = (page: Page) =>
  page.evaluate(() =>
    performance
      .getEntriesByType('resource')
      .map(({name}) => new URL(name).pathname)
      .filter(path => path.startsWith('/assets/')),
  );

test('permission is asked after the first join; without it, My wait says to stay and keeps the screen on', async ({
  open,
  server,
}) => {
  const {code, admin} = await practiceWithQueue(server, 2);
  const page = await open.phone(`/p/${code}`);
  await page.addInitScript(() => {
    const count = (step: number) => void (sessionStorage.locks = Number(sessionStorage.locks ?? 0) + step);
    navigator.wakeLock.request = async () => (count(1), {release: async () => count(-1)}) as never;
  });
  const browser = await allowPushes(page, ['default', 'granted']);
  await expect(button(page, 'Join queue')).toBeVisible();
  expect(await browser.timesAsked()).toBe(0);

  const id = await joinOnScreen(page);
  await expect.poll(browser.timesAsked).toBe(1);
  await expect(page.getByText('Keep this page open')).toBeVisible();
  await expect.poll(() => page.evaluate(() => sessionStorage.locks)).toBe('1');
  expect((await admin.get(`/tickets/${id}`)).reach).toBe('screen');
  await expectAccessible(page);

  await button(page, 'Turn on notifications').click();
  await expect(page.getByText('Keep this page open')).toBeHidden();
  await expect.poll(() => page.evaluate(() => sessionStorage.locks)).toBe('0');
  expect((await admin.get(`/tickets/${id}`)).reach).toBe('push');

  await page.evaluate(() => (sessionStorage.permission = 'denied'));
  await page.reload();
  await expect(page.getByText('Or allow notifications in your settings.')).toBeVisible();
  expect((await admin.get(`/tickets/${id}`)).reach).toBe('screen');
});

test('a browser whose push service never answers is told to keep the page open', async ({open, server}) => {
  const {code} = await practiceWithQueue(server, 2);
  const page = await open.phone(`/p/${code}`, {movableClock: true});
  await allowPushes(page);
  await page.evaluate(() => {
    sessionStorage.permission = 'granted';
    PushManager.prototype.subscribe = () => new Promise(() => (sessionStorage.subscribing = 'yes'));
  });
  await joinOnScreen(page);
  await expect.poll(() => page.evaluate(() => sessionStorage.subscribing)).toBe('yes');
  await page.clock.runFor(10_000);
  await expect(page.getByText('Keep this page open')).toBeVisible();
});

test('a tap on a push takes an open page to its screen', async ({open, server, pushService}) => {
  const {code, admin, callNext} = await practiceWithQueue(server, 0);
  const page = await open.phone(`/p/${code}`);
  const browser = await allowPushes(page);
  const id = await joinOnScreen(page);
  await expect.poll(async () => (await admin.get(`/tickets/${id}`)).reach).toBe('push');
  await page.goto('/');
  await expect(page.getByRole('heading', {name: 'Find practice'})).toBeVisible();
  await callNext();
  await browser.receive(pushService, 'called');

  await page.context().serviceWorkers()[0].evaluate(`(async () => {
    const [notification] = await registration.getNotifications({tag: 'turn-${id}'});
    // Only a real tap may focus a window or prolong an event.
    WindowClient.prototype.focus = ExtendableEvent.prototype.waitUntil = async () => {};
    dispatchEvent(new NotificationEvent('notificationclick', {notification}));
  })()`);
  await expect(page.getByRole('heading', {name: 'Please come to reception'})).toBeVisible();
  await expect(page).toHaveURL(`/p/${code}/wait/${id}`);
});

test('after one visit My wait opens without the server, from only what that visit loaded', async ({open, server}) => {
  const {code} = await practiceWithQueue(server, 3);
  const page = await open.phone(`/p/${code}`);
  await joinOnScreen(page);
  await expect(page.getByRole('main').getByText('3 ahead, about 36 min')).toBeVisible();
  await expect(async () =>
    expect((await cached(page)).sort()).toEqual([...new Set(['/', ...(await loadedAssets(page))])].sort()),
  ).toPass();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('views'))).toContain('"address":"tickets/');

  await server.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(page.getByRole('main').getByText('3 ahead, about 36 min')).toBeVisible();
  await expect(page.getByText(/^Offline, updated/)).toBeVisible();
  expect((await cached(page)).filter(path => !path.startsWith('/assets/'))).toEqual(['/']);
});

test('a new release is shown on the next load, and the old files go', async ({page}) => {
  const webRoot = mkdtempSync(join(tmpdir(), 'waiting-room-web-'));
  cpSync('dist/web', webRoot, {recursive: true, filter: file => !/\.(gz|br)$/.test(file)});
  writeFileSync(join(webRoot, 'assets/old.js'), '');
  const server = await startTestServer({webRoot});
  try {
    await page.goto(server.url);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await page.reload();
    await page.evaluate(() => fetch('/assets/old.js'));
    expect(await cached(page)).toContain('/assets/old.js');

    const shell = join(webRoot, 'index.html');
    writeFileSync(shell, readFileSync(shell, 'utf8').replace('<body', '<body data-release="new"'));
    // On a slow machine the first load may give up waiting, and the second may not.
    await page.reload();
    await expect
      .poll(() => cached(page).then(paths => paths.includes('/outdated') || !paths.includes('/assets/old.js')))
      .toBe(true);
    if ((await cached(page)).includes('/outdated')) await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'new');
    expect(await cached(page)).not.toContain('/assets/old.js');
  } finally {
    await server.close();
    rmSync(webRoot, {recursive: true});
  }
});

test('a page that was open over an upgrade reloads for a screen that has gone, but only once', async ({page}) => {
  const webRoot = mkdtempSync(join(tmpdir(), 'waiting-room-web-'));
  cpSync('dist/web', webRoot, {recursive: true, filter: file => !/\.(gz|br)$|\/ScanDialog-/.test(file)});
  const server = await startTestServer({webRoot});
  try {
    await page.goto(server.url);
    await page.evaluate(() => navigator.serviceWorker.ready);
    const scan = page.getByRole('button', {name: /scan/i});
    await Promise.all([page.waitForEvent('load'), scan.click()]);
    await scan.click();
    await expect(page.getByRole('heading', {name: 'Something went wrong'})).toBeVisible();
    expect((await cached(page)).filter(path => path.includes('ScanDialog'))).toEqual([]);
  } finally {
    await server.close();
    rmSync(webRoot, {recursive: true});
  }
});

test('Chromium finds the page installable', async ({open}) => {
  const page = await open.phone('/');
  const devTools = await page.context().newCDPSession(page);
  const {errors, data} = await devTools.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  for (const {src} of JSON.parse(data).icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  const {installabilityErrors} = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({errorId}) => errorId !== 'in-incognito')).toEqual([]);
});
