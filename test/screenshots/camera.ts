import {chromium, type Page} from '@playwright/test';
import type {Entry} from '#test/support/catalogue';
import {practicesOn} from '#test/support/catalogue/practices';
import {stageIn} from '#test/support/catalogue/stage';
import {doubleTextSize} from '#test/support/largeText';
import {atHumanPace} from '#test/support/pace';
import {startTestServer} from '#test/support/server';
import {launchOptions} from '../../scripts/chromium.cjs';

export const SIZES = {
  small: {viewport: {width: 320, height: 568}, hasTouch: true},
  phone: {viewport: {width: 390, height: 844}, hasTouch: true},
  tablet: {viewport: {width: 820, height: 1180}, hasTouch: true},
  desk: {viewport: {width: 1440, height: 900}},
  tv: {viewport: {width: 1920, height: 1080}},
};

const TALLEST = 2000;

/** The page itself never scrolls, only its parts do, so the window grows until they fit. */
async function unroll(page: Page) {
  const hidden = await page.evaluate(() => {
    const parts = [...(document.querySelector('dialog[open]') ?? document).querySelectorAll('div')];
    const scrollers = parts.filter(part => part.checkVisibility() && getComputedStyle(part).overflowY === 'auto');
    return Math.max(0, ...scrollers.map(part => part.scrollHeight - part.clientHeight));
  });
  const {width, height} = page.viewportSize();
  await page.setViewportSize({width, height: Math.min(TALLEST, height + hidden)});
}

export async function openCamera() {
  const server = await startTestServer();
  const browser = atHumanPace(await chromium.launch(launchOptions()));
  const practices = {};

  async function at(size: string, {language = 'en', dark = false, largeText = false, whole = false, ...more} = {}) {
    const context = await browser.newContext({
      ...SIZES[size],
      baseURL: server.url,
      locale: language,
      colorScheme: dark ? 'dark' : 'light',
      reducedMotion: 'reduce',
      ...more,
    });
    context.setDefaultTimeout(15_000);
    practices[language] ??= practicesOn(server, {brandColor: '#0B7A75', language});
    const {play, settle} = await stageIn(context, practices[language], language);
    return async function shoot(entry: Entry, path?: string) {
      const page = await play(entry);
      const viewport = page.viewportSize();
      if (largeText) await doubleTextSize(page);
      if (whole && entry.screen !== 'Board') await unroll(page);
      await settle();
      const picture = await page.screenshot({path});
      await page.setViewportSize(viewport);
      return picture;
    };
  }

  return {at, browser, close: () => browser.close().then(server.close)};
}

export type Camera = Awaited<ReturnType<typeof openCamera>>;
