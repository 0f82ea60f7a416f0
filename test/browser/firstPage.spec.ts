import {readdirSync, readFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {flatWords} from '#common/i18n/dictionary';
import {words as lateWords} from '#common/i18n/en/late';
import {expect, test} from '#test/support/browser';
import {ENCODINGS} from '../../scripts/encodings.mjs';

const MOST_BYTES = {br: 220_000, gz: 250_000};

/** Words that only such code holds. */
const LOADS_LATE = {
  'the staff screens': 'shell.tabs.',
  "the staff's words": 'Call next',
  gestures: 'GestureDetector',
  animations: '[Reanimated]',
  Bugsnag: 'notify.bugsnag.com',
  Sentry: '__SENTRY__',
};

const built = (path: string) => readFileSync(`dist/web${path}`, 'utf8');

const LATE_KEYS = flatWords(lateWords).map(([key]) => key.replace(/_(one|other)$/, ''));

/** Goes from the QR code's link to Join's form, and returns each script that was asked for until then. */
async function scriptsUntilJoin(page: Page, code: string): Promise<string[]> {
  await page.addInitScript(() =>
    new MutationObserver((_, observer) => {
      if (!document.querySelector('input')) return;
      performance.mark('form');
      observer.disconnect();
    }).observe(document, {childList: true, subtree: true}),
  );
  await page.goto(`/p/${code}`);
  await page.getByRole('region').getByRole('button').first().click();
  await expect(page.getByRole('textbox').first()).toBeEditable();
  return page.evaluate(async () => {
    const formAt = performance.getEntriesByName('form')[0].startTime;
    const urls = performance.getEntriesByType('resource').flatMap(one => (one.startTime < formAt ? [one.name] : []));
    const worker = (await navigator.serviceWorker.ready).active.scriptURL;
    return [...new Set([...urls, worker])].map(url => new URL(url).pathname).filter(path => path.endsWith('.js'));
  });
}

// Ukrainian and Arabic have the most bytes.
for (const locale of ['de-DE', 'uk-UA', 'ar-SY']) {
  test(`Join needs at most 220 kB of script with brotli and 250 kB with gzip, in ${locale}`, async ({server, open}) => {
    const {code} = await server.createPractice();
    const scripts = await scriptsUntilJoin(await open.phone('about:blank', {locale}), code);
    expect(scripts).toContainEqual(expect.stringContaining(`/assets/${locale.slice(0, 2)}-`));
    expect(scripts.length).toBeLessThanOrEqual(5);
    for (const [ending, encode] of Object.entries(ENCODINGS)) {
      const files = await Promise.all(scripts.map(path => encode(Buffer.from(built(path)))));
      const bytes = Buffer.concat(files).length;
      console.log(`${locale}, ${ending}: ${bytes} bytes`);
      expect(bytes).toBeLessThanOrEqual(MOST_BYTES[ending]);
    }
  });
}

test('no staff, gesture, Firestore or crash-reporter code comes before Join, and no late word is asked for', async ({
  server,
  open,
}) => {
  const {code} = await server.createPractice();
  const first = (await scriptsUntilJoin(await open.phone('about:blank'), code)).map(built).join();
  const all = readdirSync('dist/web/assets')
    .filter(name => name.endsWith('.js'))
    .map(name => built(`/assets/${name}`))
    .join();
  const heldBy = (code: string) => Object.keys(LOADS_LATE).filter(what => code.includes(LOADS_LATE[what]));
  expect(heldBy(all)).toEqual(Object.keys(LOADS_LATE));
  expect(heldBy(first)).toEqual([]);
  const askedIn = (code: string) => LATE_KEYS.filter(key => code.includes(`\`${key}\``));
  expect(askedIn(all)).toContain('booking.nextFree');
  expect(askedIn(first)).toEqual([]);
  expect(all.includes('firestore.googleapis.com')).toBe(false);
});

test('the practice and the words are asked for before the app has arrived, and then used', async ({server, open}) => {
  const {code} = await server.createPractice();
  const page = await open.phone('about:blank', {serviceWorkers: 'block'});
  const early = Promise.all([page.waitForResponse(`/practices/${code}`), page.waitForResponse('/assets/en-*.js')]);
  await page.route('/assets/index-*.js', async route => {
    await early;
    // From here on nothing could tell the page about the practice.
    await page.route(`/practices/${code}`, () => {});
    await route.continue();
  });
  await page.routeWebSocket('/live', () => {});
  await page.goto(`/p/${code.toLowerCase()}`);
  await expect(page.getByRole('button', {name: 'Join queue'})).toBeEnabled();
});

test('My wait is loaded while the patient types', async ({server, open}) => {
  const {code} = await server.createPractice();
  const page = await open.phone('about:blank', {serviceWorkers: 'block'});
  const asked = page.waitForRequest('/assets/MyWait-*.js');
  await page.goto(`/p/${code}/join`);
  expect((await (await asked).response()).ok()).toBe(true);
});
