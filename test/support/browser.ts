import {readFileSync} from 'node:fs';
import {test as base, expect, type BrowserContext, type BrowserContextOptions, type Page} from '@playwright/test';
import type axe from 'axe-core';
import {settleClock} from './clocks';
import {atHumanPace} from './pace';
import {startTestServer, type TestServer} from './server';
import {storedIn} from './stored';

export {expect};

export const PHONE = {viewport: {width: 390, height: 844}, hasTouch: true};
export const DESK = {viewport: {width: 1440, height: 900}};

interface Options extends BrowserContextOptions {
  /** Lets the test use `page.clock`. */
  movableClock?: boolean;
}

/** A route's handler that is still fetching would fail the test when its page closes. */
async function close(context: BrowserContext) {
  for (const page of context.pages()) await page.unrouteAll({behavior: 'ignoreErrors'});
  await context.close();
}

/** Each call is another browser, with its own storage. */
interface Browsers {
  /** A patient's phone; with `deviceId`, the device that an API client also uses. */
  phone(path: string, options?: Options & {deviceId?: string}): Promise<Page>;
  /** A desk; with `token`, already signed in. */
  desk(path: string, options?: Options & {token?: string}): Promise<Page>;
}

export const test = base.extend<{serverEnv: Record<string, string>; server: TestServer; open: Browsers}>({
  serverEnv: [{}, {option: true}],

  browser: [({browser}, provide) => provide(atHumanPace(browser)), {scope: 'worker'}],

  async server({serverEnv}, provide) {
    const server = await startTestServer({env: serverEnv});
    await provide(server);
    await server.close();
    expect(server.errors()).toEqual([]);
  },

  // A crash, or anything that the content security policy blocks, fails the test.
  async open({browser, server}, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    async function openPage(path: string, {movableClock, ...options}: Options, stored: Parameters<typeof storedIn>[1]) {
      const storageState = storedIn(server.url, stored);
      const context = await browser.newContext({baseURL: server.url, locale: 'en-GB', storageState, ...options});
      contexts.push(context);
      context.on('weberror', error => faults.push(String(error.error().stack)));
      context.on('console', message => /Content Security Policy/.test(message.text()) && faults.push(message.text()));
      await settleClock(context, movableClock);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    }
    await provide({
      phone: (path, {deviceId, ...options} = {}) => openPage(path, {...PHONE, ...options}, {deviceId}),
      desk: (path, {token, ...options} = {}) => openPage(path, {...DESK, ...options}, {token}),
    });
    await Promise.all(contexts.map(close));
    expect(faults).toEqual([]);
  },
});

export const copiedOn = (page: Page) => page.evaluate(() => navigator.clipboard.readText());

const AXE_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa', 'best-practice'];

const AXE_SOURCE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
const AXE_TIMEOUT = 60_000;

/** What axe-core finds on the page as it is now: by WCAG 2.2 AA and its best practices, or by the given rules. */
export const violationsOn = (page: Page, runOnly = AXE_TAGS) =>
  base.step('axe', () => runAxe(page, runOnly), {timeout: AXE_TIMEOUT});

async function runAxe(page: Page, runOnly: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  // Ended, not awaited: `finished` never settles for an animation that is paused, or that the browser no longer draws.
  await page.evaluate(() => {
    for (const one of document.getAnimations()) if (one.effect.getComputedTiming().endTime !== Infinity) one.finish();
  });
  return page.evaluate(async runOnly => {
    const result = await (window as unknown as {axe: typeof axe}).axe.run({runOnly, resultTypes: ['violations']});
    return result.violations.map(({id, nodes}) => ({
      id,
      nodes: nodes.slice(0, 3).map(node => `${node.html.slice(0, 200)} ${node.failureSummary}`),
    }));
  }, runOnly);
}

export const expectAccessible = async (page: Page) => expect(await violationsOn(page)).toEqual([]);
