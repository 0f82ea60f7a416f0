import type {Page} from '@playwright/test';
import {pairTv, practiceWith} from '#test/support/board';
import {expect, expectAccessible, test} from '#test/support/browser';
import {stopClock} from '#test/support/clocks';
import {button} from '#test/support/locators';
import {practiceWithQueue, ticketFor} from '#test/support/patientScreens';

/** The server starts at 09:00 sharp, and a device knows its clock only to within two seconds. */
const mark = (page: Page) => page.getByText(/^(Not up to date, as of|Last updated) (08:59|09:0\d)$/);
const AT_ONCE = {timeout: 2000};

/** Stands between a page and the server from the next load on. The page's own files always get through. */
async function lineOf(page: Page) {
  let state: 'working' | 'silent' | 'refusing' = 'working';
  let pongs = 0;
  const sockets = [];
  const held = [];
  await page.route('**', route => {
    if (state === 'working' || !['xhr', 'fetch'].includes(route.request().resourceType())) return route.continue();
    if (state === 'silent') return void held.push(route);
    return route.fulfill({status: 503, json: {code: 'unavailable', message: 'Try again'}});
  });
  await page.routeWebSocket('**/live', socket => {
    sockets.push(socket);
    if (state === 'refusing') return socket.close();
    socket.connectToServer().onMessage(message => {
      if (state !== 'working') return;
      socket.send(message);
      if (String(message).includes('pong')) pongs++;
    });
  });
  return {
    pongs: () => pongs,
    async become(next: typeof state) {
      state = next;
      if (next === 'silent') return;
      for (const socket of sockets.splice(0)) await socket.close();
      for (const route of held.splice(0)) await route.continue().catch(() => {});
    },
  };
}

test('on a line that drops everything, the patient, the desk and the TV are told within 15 seconds', async ({
  open,
  server,
}) => {
  const practice = await practiceWith(server, 'Paul Krause');
  const {deviceId, path} = await ticketFor(server, practice);
  const tv = await open.desk('/tv', {movableClock: true});
  await pairTv(tv, practice.admin);
  const screens = [
    {page: await open.phone('/health', {deviceId, movableClock: true}), path, shows: '1 ahead'},
    {
      page: await open.desk('/health', {token: practice.token, movableClock: true}),
      path: '/staff',
      shows: 'Paul Krause',
    },
    {page: tv, path: '/tv', shows: 'A01'},
  ];
  for (const {page, path: address, shows} of screens) {
    const line = await lineOf(page);
    await page.goto(address);
    await expect(page.getByText(shows).first()).toBeVisible();
    await stopClock(page);

    // A queue in which nothing happens is not stale.
    for (let round = 0; round < 2; round++) {
      const before = line.pongs();
      await expect(async () => {
        await page.clock.runFor(1000);
        expect(line.pongs()).toBeGreaterThan(before);
      }).toPass({intervals: [20]});
      await expect(mark(page)).toBeHidden();
    }

    await line.become('silent');
    await page.clock.runFor(15_000);
    await expect(mark(page)).toBeVisible();
    await expect(page.getByText(shows).first()).toBeVisible();

    await line.become('working');
    await page.clock.resume();
    await expect(mark(page)).toBeHidden();
  }
});

test('values are marked at once when the server refuses or they come from disk, for as long as that lasts', async ({
  open,
  server,
}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const page = await open.phone('/health', {deviceId, movableClock: true});
  const line = await lineOf(page);
  await page.goto(path);
  await expect(button(page, "I'm here")).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('views'))).toContain('"tickets/');

  await line.become('refusing');
  await expect(mark(page)).toBeVisible(AT_ONCE);
  await page.clock.runFor(30_000);
  await expect(mark(page)).toBeVisible();
  await line.become('working');
  await expect(mark(page)).toBeHidden();

  await line.become('silent');
  await page.reload();
  await expect(page.getByRole('main').getByText('2 ahead, about 24 min')).toBeVisible();
  await expect(mark(page)).toBeVisible(AT_ONCE);
  await expectAccessible(page);
  await line.become('working');
  await expect(mark(page)).toBeHidden();
});

test('without a socket, the first read that is refused marks the values, before its retries', async ({
  open,
  server,
}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const page = await open.phone('/health', {deviceId});
  await page.addInitScript('WebSocket = class { close() {} }');
  await page.goto(path);
  await expect(button(page, "I'm here")).toBeVisible();
  await expect(mark(page)).toBeHidden();
  // The retry is never answered, so only the first refusal can have set the mark.
  await page.route('**/tickets/*', () => {});
  const refused = page.waitForResponse(response => response.status() === 503);
  await page.route('**/tickets/*', route => route.fulfill({status: 503, json: {code: 'unavailable'}}), {times: 1});
  await refused;
  await expect(mark(page)).toBeVisible(AT_ONCE);
});

test('a server that answers pings but has lost its database says so', async ({open, server}) => {
  const {deviceId, path} = await ticketFor(server, await practiceWithQueue(server, 2));
  const page = await open.phone(path, {deviceId});
  await expect(button(page, "I'm here")).toBeVisible();
  // Only the socket can tell: the page has no reason to ask for anything.
  await page.route('**', route => route.fulfill({status: 503, json: {code: 'unavailable', message: 'Try again'}}));
  const {schema} = server.services.database.db;
  await schema.alterTable('serverSettings').renameTo('unreachable').execute();
  await expect(mark(page)).toBeVisible({timeout: 5000});
  await schema.alterTable('unreachable').renameTo('serverSettings').execute();
  await expect(mark(page)).toBeHidden({timeout: 5000});
});
