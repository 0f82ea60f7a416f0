import type {Page} from '@playwright/test';
import {pairTv} from '#test/support/board';
import {expect, expectAccessible, test} from '#test/support/browser';
import {firstToHave, missingForScripts, missingForStyles} from '#test/support/compatibility';
import {button, heading} from '#test/support/locators';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';
import OLDEST_BROWSERS from '../../web/oldestBrowsers.json';

/** The caller asks first whether the browser has it, or never runs that code. */
const OPTIONAL = [
  /^api\.(reportError|Navigator\.(connection|wakeLock))$/,
  /^javascript\.builtins\.(Error\.(captureStackTrace|stackTraceLimit)|Uint8Array\.fromHex)$/,
  // Only for the GDT folder, which is offered only where a browser can open folders.
  /^api\.Navigator\.locks$/,
  // Reanimated's sensors.
  /^api\.(\w+Sensor|Accelerometer|Gyroscope|Magnetometer)$/,
  // Another object's `show`.
  /^api\.HTMLDialogElement\.show$/,
];

const KNOWN_STYLES = {
  'web/polyfills/flexGap.ts makes margins of it': /gap\.flex_context$/,
  'react-native-web rewrites it':
    /\.(inset|(inset|margin|padding|border)-(block|inline|start|end).*|user-select|backface-visibility)$/,
  'the build adds a prefix': /\.(hyphens|text-size-adjust|-webkit-.*)$/,
  'it stands inside a transform': /\.(rotate|scale)$/,
  'only a refinement': /\.(scroll-behavior|text-wrap-style|backdrop|focus-visible)$/,
  'Safari 15 has it, and the TV does not use it': /\.aspect-ratio$/,
};

const except = (known: RegExp[], features: string[]) => features.filter(one => !known.some(rule => rule.test(one)));

/** Takes the features out of the browser before each page runs, and returns how to ask which of them are still missing. */
async function takeAway(page: Page, features: string[]) {
  await page.addInitScript(features => {
    const isThere = features.map(feature => {
      const [type, member] = feature.replace(/^(api|javascript\.builtins)\.|_static$/g, '').split('.');
      const isDialog = type === 'HTMLDialogElement';
      const owners = () => (member ? [window[type], window[type]?.prototype] : [window]).filter(Boolean);
      for (const owner of owners()) delete owner[member ?? type];
      return () =>
        (isDialog && member ? [document.createElement('dialog')] : owners()).some(owner => owner[member ?? type]);
    });
    window['stillMissing'] = () => features.filter((_, index) => !isThere[index]());
    // A browser without <dialog> makes an unknown element of it.
    const create = document.createElement.bind(document);
    document.createElement = tag =>
      tag === 'dialog' ? Object.setPrototypeOf(create(tag), HTMLUnknownElement.prototype) : create(tag);
  }, features);
  return () => page.evaluate('stillMissing()');
}

test('what the built scripts use and Safari 15 or Chromium 79 lacks is filled in, and a patient gets by with that', async ({
  open,
  server,
}) => {
  const needed = except(OPTIONAL, missingForScripts(OLDEST_BROWSERS));
  expect(
    needed.filter(feature => !/^(api|javascript\.builtins)\./.test(feature)),
    'syntax',
  ).toEqual([]);
  // index.html gives no polyfills to a browser that has this method.
  const withoutPolyfills = firstToHave('javascript.builtins.Set.union', OLDEST_BROWSERS);
  expect(except(OPTIONAL, missingForScripts(withoutPolyfills)), 'too new for web/polyfills').toEqual([]);

  const {code, admin} = await practiceWithQueue(server, 1);
  const page = await open.phone('about:blank');
  const stillMissing = await takeAway(page, [...needed, 'javascript.builtins.Set.union']);
  await page.goto(`/p/${code}`);
  expect(await stillMissing(), 'add these to web/polyfills').toEqual([]);

  const id = await joinOnScreen(page);
  await button(page, /^Leave/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /^Leave/})
    .click();
  await expect.poll(async () => (await admin.get(`/tickets/${id}`)).state).toBe('left');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the built styles need nothing that Safari 15 or Chromium 79 lacks', () => {
  const missing = missingForStyles(OLDEST_BROWSERS);
  expect(missing).toContain('css.properties.gap.flex_context');
  expect(except(Object.values(KNOWN_STYLES), missing)).toEqual([]);
});

/** As in Chromium 79, a gap can be read but takes no room. */
function ignoreGaps() {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync('* {gap: 0 !important}');
  document.adoptedStyleSheets = [sheet];
  const computed = getComputedStyle;
  window.getComputedStyle = element =>
    new Proxy(computed(element), {
      get(style, name: string) {
        sheet.disabled = name.endsWith('Gap');
        const value = style[name];
        sheet.disabled = false;
        return typeof value === 'function' ? value.bind(style) : value;
      },
    });
  delete Set.prototype['union'];
}

test('without flex gaps, everything on the TV stands where it does with them', async ({open, server}) => {
  const {admin, callNext} = await practiceWithQueue(server, 6);
  await callNext();
  await callNext();
  const tv = await open.desk('/tv');
  await pairTv(tv, admin);
  const places = () =>
    tv
      .getByText(/^A0\d$/)
      .evaluateAll(all =>
        all.map(
          one =>
            `${one.textContent} ${Math.round(one.getBoundingClientRect().x)} ${Math.round(one.getBoundingClientRect().y)}`,
        ),
      );
  await expect(tv.getByText('A03')).toBeVisible();
  await tv.evaluate(() => document.fonts.ready);
  const withGaps = await places();

  await tv.addInitScript(ignoreGaps);
  await tv.reload();
  await expect(tv.locator('[data-gap-right]').first()).toBeAttached();
  await expect.poll(places).toEqual(withGaps);
});

for (const [browser, javaScriptEnabled] of [
  ['without script', false],
  ['older than Chromium 79', true],
] as const)
  test(`a browser ${browser} gets the practice's phone number`, async ({open, server}) => {
    const {code, admin} = await server.createPractice({name: 'Praxis Süd'});
    await admin.patch('/practice', {phone: '030 23125000'});
    const page = await open.phone('about:blank', {javaScriptEnabled, locale: 'de-DE'});
    if (javaScriptEnabled) await page.addInitScript('CSS.supports = () => false');
    await page.goto(`/p/${code}/book`, {waitUntil: 'commit'});
    await expect(heading(page, 'Praxis Süd')).toBeVisible();
    await expect(page.getByRole('link', {name: '030 23125000'})).toHaveAttribute('href', 'tel:03023125000');
    if (javaScriptEnabled) await expectAccessible(page);
  });

test('a wrong address gets a page, and the bare code leads to its practice', async ({open, server}) => {
  const {code} = await server.createPractice({name: 'Praxis Süd'});
  const page = await open.phone('/opening-hours');
  await expect(heading(page, 'Page not found')).toBeVisible();
  await page.getByRole('link', {name: 'Find practice'}).click();
  await expect(heading(page, 'Find practice')).toBeVisible();

  for (const path of [`/${code.toLowerCase()}`, `/p/${code}/no-such-screen`]) {
    await page.goto(path);
    await expect(heading(page, 'Praxis Süd')).toBeVisible();
    await expect(page).toHaveURL(`/p/${code}`);
  }
});
