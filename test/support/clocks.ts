import type {BrowserContext, Page} from '@playwright/test';
import {SECOND} from '#common/domain/time';
import {makeRequestsHoldable, withoutRequests} from './heldRequests';
import type {TestServer} from './server';

/** Within this time, the app looks for what has expired. */
const ONE_ROUND = 3 * SECOND;

/**
 * Playwright installs its clock at first use. Under a running app, the date would read 1970 for a moment and the
 * events' times would start again, so it is installed before the first page or never.
 */
export async function settleClock(context: BrowserContext, movable: boolean) {
  const {clock} = context;
  if (movable) return context.addInitScript(makeRequestsHoldable).then(() => clock.install());
  for (const method of ['install', 'setSystemTime', 'setFixedTime', 'runFor', 'fastForward', 'pauseAt', 'resume'])
    clock[method] = () => Promise.reject(new Error('Open the page with `movableClock: true`'));
}

/**
 * Moves the server's clock and those of the given browsers together. Every answer tells the app how far apart the two
 * are, so one that arrived between the moves would make it count the time twice, or not at all.
 */
export const letTimePass = (server: TestServer, pages: Page[], milliseconds: number) =>
  withoutRequests(pages, async () => {
    server.clock.advance(milliseconds);
    for (const page of pages) {
      await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + milliseconds - ONE_ROUND);
      await page.clock.runFor(ONE_ROUND);
    }
    await server.catchUp();
  });

/** Stops a page's timers until `resume`. `pauseAt` alone throws once a slow machine has let its instant go by. */
export async function stopClock(page: Page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}
