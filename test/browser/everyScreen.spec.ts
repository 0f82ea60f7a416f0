import type {Page} from '@playwright/test';
import {DESK, expect, test, violationsOn} from '#test/support/browser';
import {CATALOGUE, IN_TROUBLE, USUAL, type Entry} from '#test/support/catalogue';
import {practicesOn} from '#test/support/catalogue/practices';
import {rawTextOn} from '#test/support/catalogue/rawText';
import {stageIn} from '#test/support/catalogue/stage';
import {cutOffOn, doubleTextSize} from '#test/support/largeText';

test.describe.configure({timeout: 15 * 60_000});

/** A key press and `page.evaluate` have no limit of their own. */
const SCENE_TIMEOUT = 90_000;

const SMALL_AND_GERMAN = {viewport: {width: 320, height: 568}, hasTouch: true, locale: 'de-DE'};

/** `SCENES=Board npx playwright test everyScreen` plays only some. */
const chosen = (entries: Entry[], area: string) =>
  entries.filter(entry => entry.area === area && new RegExp(process.env.SCENES ?? '').test(entry.name));

/** Plays the scenes in one browser, and reports the faults of all of them together. */
async function playAll({open, server}, entries: Entry[], {brandColor = '#0B7A75', ...options}, faultsOn) {
  const first = await open.desk('/health', options);
  const language = options.locale?.slice(0, 2) ?? 'en';
  const stage = await stageIn(first.context(), practicesOn(server, {brandColor, language}), language);
  const faults = [];
  for (const entry of entries) {
    await test.step(
      entry.name,
      async () => {
        const found = await faultsOn(await stage.play(entry), stage, entry);
        faults.push(...found.map(fault => `${entry.name}: ${JSON.stringify(fault)}`));
      },
      {timeout: SCENE_TIMEOUT},
    );
  }
  expect(faults).toEqual([]);
}

async function inLightAndDark(page: Page, {settle}) {
  const light = await violationsOn(page);
  await page.emulateMedia({colorScheme: 'dark'});
  await settle();
  // Only colours differ in the dark.
  const dark = await violationsOn(page, ['color-contrast', 'link-in-text-block']);
  await page.emulateMedia({colorScheme: 'light'});
  return [...light, ...dark.map(violation => ({dark: violation}))];
}

for (const area of ['patient', 'staff']) {
  test(`${area} screens, yellow, on a desk: axe finds nothing in light or dark`, ({open, server}) =>
    playAll({open, server}, chosen(CATALOGUE, area), {...DESK, brandColor: '#FFFF00'}, async (page, stage) => [
      ...(await inLightAndDark(page, stage)),
      ...(await rawTextOn(page)),
    ]));

  test(`${area} screens, black, in German at 320 px: axe finds nothing, and 200% text fits`, ({open, server}) =>
    playAll(
      {open, server},
      chosen(CATALOGUE, area),
      {...SMALL_AND_GERMAN, brandColor: '#000000'},
      async (page, stage, {screen}) => {
        const faults = [...(await inLightAndDark(page, stage)), ...(await rawTextOn(page))];
        if (screen === 'Display') return faults;
        await doubleTextSize(page);
        await stage.settle();
        return [
          ...faults,
          ...(await cutOffOn(page, {mayScrollSideways: screen === 'Board' || screen === 'Statistics'})),
        ];
      },
    ));

  test(`${area} screens open from a link under a title of their own, and survive reload and Back`, ({open, server}) => {
    const titles = new Map<string, string>();
    return playAll({open, server}, chosen(USUAL, area), {}, async (page: Page, {settle}, {screen, pattern}) => {
      const place = async () => [new URL(page.url()).pathname, await page.title()];
      const [path, title] = await place();
      const faults = titles.has(title) ? [`the title of ${titles.get(title)}: ${title}`] : [];
      titles.set(title, screen);
      const wanted = new RegExp(`^${pattern.replace(/\/:\w+\?|\/$/, '').replace(/:\w+/g, '[^/]+')}/?$`);
      if (!wanted.test(path)) faults.push(`led to ${path}`);
      for (const leaveAndReturn of [() => page.reload(), () => page.goto('/health').then(() => page.goBack())]) {
        await leaveAndReturn();
        await settle();
        await expect.poll(place).toEqual([path, title]);
      }
      return faults;
    });
  });

  test(`${area} screens while loading, failed and offline: axe finds nothing, and the words are ours`, ({
    open,
    server,
  }) =>
    playAll({open, server}, chosen(IN_TROUBLE, area), SMALL_AND_GERMAN, async (page, stage) => [
      ...(await inLightAndDark(page, stage)),
      ...(await rawTextOn(page)),
    ]));
}

test('axe does not wait for an animation that never ends', async ({page}) => {
  await page.setContent('<button></button>');
  await page.evaluate(() => document.body.animate({opacity: [0, 1]}, 100).pause());
  expect(await violationsOn(page, ['button-name'])).toMatchObject([{id: 'button-name'}]);
});

test('the checks find what they look for', async ({page}) => {
  await page.setContent(`<div id="root" style="width: 100px; height: 100px; overflow: hidden">
    <p style="white-space: nowrap">Arbeitsunfähigkeitsbescheinigung</p>
    <p style="width: 20px; overflow: hidden; text-overflow: ellipsis">Speichern</p>
    <p style="margin-top: 200px">chat.send {{name}} queue_full</p>
    <input style="width: 30px" value="01.02.2027">`);
  expect(await cutOffOn(page)).toEqual([
    'too wide: Arbeitsunfähigkeitsbescheinigung',
    'too wide: Speichern',
    'too tall: chat.send {{name}} queue_full',
    'field too narrow: 01.02.2027',
  ]);
  expect(await rawTextOn(page)).toEqual(['chat.send', '{{', '}}', 'queue_full']);
});
