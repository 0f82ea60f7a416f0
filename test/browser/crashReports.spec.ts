import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {Page} from '@playwright/test';
import {WITHHELD} from '#common/platform/crashReports/scrub';
import {SCREEN_PATHS} from '#common/routes';
import {openCalendar} from '#test/support/appointments';
import {tuesdayAt} from '#test/support/bookingScreens';
import {expect, expectAccessible, test as base} from '#test/support/browser';

const CANARY = 'Kanarienvogel';
const DEVICE_ID = '0b9f7c1e-52aa-4d7e-9c11-7f3a5e8d2b64';

const SETTINGS = {
  Bugsnag: (host: string) => ({BUGSNAG_API_KEY: 'a'.repeat(32), BUGSNAG_URL: `http://${host}`}),
  Sentry: (host: string) => ({SENTRY_DSN: `http://key@${host}/1`}),
};

const test = base.extend<{reporter: keyof typeof SETTINGS; collector: {host: string; received: string[]}}>({
  reporter: ['Bugsnag', {option: true}],

  // Keeps each request whole: address, headers and body.
  async collector({reporter}, provide) {
    const received: string[] = [];
    const collector = createServer(async (request, response) => {
      const whole = [reporter, request.url, ...request.rawHeaders, await text(request)].join('\n');
      if (request.method !== 'OPTIONS') received.push(whole);
      response.writeHead(200, {'access-control-allow-origin': '*', 'access-control-allow-headers': '*'}).end('{}');
    });
    await once(collector.listen(0, '127.0.0.1'), 'listening');
    await provide({host: `127.0.0.1:${(collector.address() as AddressInfo).port}`, received});
    collector.close().closeAllConnections();
  },

  serverEnv: ({reporter, collector}, provide) => provide(SETTINGS[reporter](collector.host)),
});

/** How many text fields each screen has, so that none goes untried because it was not on show. */
const FIELDS = {
  FindPractice: 1,
  JoinQueue: 2,
  MyWait: 1,
  Chat: 2,
  Book: 5,
  Prescription: 6,
  NewRequest: 5,
  FillForm: 3,
};

/** The taps that bring a screen's fields on show. */
const REVEAL = {
  MyWait: (page: Page) => page.getByRole('button', {name: /^Add travel time/}).click(),
  Book: (page: Page) => tuesdayAt(page, '09:00').click(),
};

async function typeIntoEveryField(page: Page, count = 0) {
  await expect(page.getByRole('textbox')).toHaveCount(count);
  for (const field of await page.getByRole('textbox').all()) await field.fill(CANARY);
}

/** Fails in every way that a page can, quoting all that it knows. */
function crashCarelessly() {
  const typed = [...document.querySelectorAll<HTMLInputElement>('input, textarea')].map(field => field.value);
  const everything = JSON.stringify([typed, location.href, {...localStorage}]);
  console.error(everything);
  void Promise.reject({config: {data: everything}});
  setTimeout(() => {
    const message = `${everything}\n    at ${typed[0]} (${location.href}:1:1)`;
    throw Object.assign(new TypeError(message, {cause: new Error(everything)}), {config: {headers: everything}});
  });
}

for (const reporter of ['Bugsnag', 'Sentry'] as const) {
  test.describe(reporter, () => {
    test.use({reporter});

    test('reports crashes on every patient screen, and nothing that was typed or stored', async ({
      browser,
      server,
      collector,
    }) => {
      const {code, admin, queueId, addSlots} = await openCalendar(server);
      await addSlots();
      const fields = ['text', 'date'].map(type => ({key: type, label: type, type}));
      const ids = {
        code,
        token: CANARY,
        kind: 'referral',
        formId: (await admin.post('/forms', {title: 'Form', fields, published: true})).id,
      };
      const join = async () => (await server.patient(DEVICE_ID).post('/tickets', {queueId, patientName: CANARY})).id;
      const stored = {device: {deviceId: DEVICE_ID}, tokens: {staff: admin.token}};
      const localStorage = Object.entries(stored).map(([name, state]) => ({
        name,
        value: JSON.stringify({state, version: 0}),
      }));
      // Not through `open`, which takes a crash for a failed test.
      const page = await browser.newPage({storageState: {cookies: [], origins: [{origin: server.url, localStorage}]}});
      const paths = Object.entries(SCREEN_PATHS).filter(
        ([, path]) => typeof path === 'string' && /^(p\/|$)/.test(path),
      );

      for (const [index, [screen, path]] of paths.entries()) {
        if (screen === 'MyWait') ids.ticketId = await join();
        await page.goto(`${server.url}/${path.replace(/:(\w+)/g, (_, name) => ids[name])}`, {waitUntil: 'networkidle'});
        await REVEAL[screen]?.(page);
        await typeIntoEveryField(page, FIELDS[screen]);
        await page.evaluate(crashCarelessly);
        await expect.poll(() => collector.received.length).toBe(2 * (index + 1));
      }
      await page.close();

      expect(collector.received.filter(report => report.includes('"TypeError"'))).toHaveLength(paths.length);
      for (const report of collector.received) {
        expect(report).toContain(WITHHELD);
        for (const secret of [DEVICE_ID, admin.token, ...Object.values(ids)]) expect(report).not.toContain(secret);
      }
    });

    test('reports a server failure by its route, with its place in our code', async ({server, open, collector}) => {
      const {code} = await server.createPractice();
      const page = await open.phone('/', {deviceId: DEVICE_ID, serviceWorkers: 'block'});
      await page.route(`**/practices/${code}`, route =>
        route.fulfill({status: 500, json: {code: 'internal', message: CANARY}}),
      );
      await page.getByRole('textbox').fill(code);
      await page.keyboard.press('Enter');

      await expect.poll(() => collector.received[0]).toContain('GET /practices/:code answered 500');
      expect(collector.received[0]).toMatch(/"(file|filename)":"(app:\/\/)?\/assets\/[\w.-]+\.js"/);
      for (const secret of [CANARY, DEVICE_ID, code]) expect(collector.received[0]).not.toContain(secret);
    });
  });
}

base('without a key, a crash downloads no reporter and sends nothing', async ({browser, server}) => {
  const page = await browser.newPage();
  const requests: string[] = [];
  page.on('request', request => requests.push(request.url()));
  await page.addInitScript(`addEventListener('load', ${crashCarelessly})`);
  await page.goto(server.url, {waitUntil: 'networkidle'});
  await page.close();

  expect(requests).toContain(`${server.url}/crash-reporting`);
  expect(requests.filter(url => !url.startsWith(server.url) || /bugsnag|sentry/i.test(url))).toEqual([]);
});

base('a script that fails to load shows a way on, which works once the script is back', async ({open}) => {
  const page = await open.phone('/', {serviceWorkers: 'block'});
  await page.route('**/assets/ScanDialog-*', route => route.abort());
  const scan = page.getByRole('button', {name: /scan/i});
  await scan.click();
  await expect(page.getByRole('heading', {name: 'Something went wrong'})).toBeFocused();
  await expectAccessible(page);

  await page.unrouteAll();
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', {name: 'Try again'}).click()]);
  const [script] = await Promise.all([page.waitForResponse('**/assets/ScanDialog-*'), scan.click()]);
  expect(script.ok()).toBe(true);
});
