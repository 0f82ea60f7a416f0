import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import type {Page} from '@playwright/test';
import {WITHHELD} from '../../src/common/platform/crashReports/scrub';
import {SCREEN_PATHS} from '../../src/common/routes';
import {test as base, expect, expectAccessible} from '../support/browser';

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

async function typeIntoEveryField(page: Page) {
  const fields = await page.getByRole('textbox').all();
  for (const field of fields) await field.fill(CANARY);
  return fields.length;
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
      const {code, admin} = await server.createPractice();
      const stored = {device: {deviceId: DEVICE_ID, lastName: CANARY}, tokens: {staff: admin.token}};
      const localStorage = Object.entries(stored).map(([name, state]) => ({
        name,
        value: JSON.stringify({state, version: 0}),
      }));
      // Not through `open`, which takes a crash for a failed test.
      const page = await browser.newPage({storageState: {cookies: [], origins: [{origin: server.url, localStorage}]}});
      const paths = Object.values(SCREEN_PATHS).filter(path => typeof path === 'string' && /^(p\/|$)/.test(path));

      let fields = 0;
      for (const [index, path] of paths.entries()) {
        await page.goto(`${server.url}/${path.replace(':code', code).replace(/:\w+/, CANARY)}`, {
          waitUntil: 'networkidle',
        });
        fields += await typeIntoEveryField(page);
        await page.evaluate(crashCarelessly);
        await expect.poll(() => collector.received.length).toBe(2 * (index + 1));
      }
      await page.close();

      expect(fields).toBeGreaterThan(0);
      expect(collector.received.filter(report => report.includes('"TypeError"'))).toHaveLength(paths.length);
      for (const report of collector.received) {
        expect(report).toContain(WITHHELD);
        for (const secret of [CANARY, DEVICE_ID, admin.token, code]) expect(report).not.toContain(secret);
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
