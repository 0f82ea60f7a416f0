import type {Browser, BrowserContext, Locator, Page} from '@playwright/test';

/**
 * Dates each press a second after the one before. The second half of a `dblclick` keeps its time. A tap never does:
 * Chromium itself counts two scripted taps near each other as a double one.
 */
export function datePressesApart() {
  let delay = 0;
  let byFinger = false;
  window.addEventListener('pointerdown', ({pointerType}) => (byFinger = pointerType === 'touch'), true);
  for (const type of ['mousedown', 'click', 'keydown']) {
    const redate = (event: UIEvent) => {
      if ('hurried' in window) return;
      if (type !== 'click' && (event.detail < 2 || byFinger)) delay += 1000;
      Object.defineProperty(event, 'timeStamp', {value: event.timeStamp + delay});
    };
    window.addEventListener(type, redate, true);
  }
}

/** A script presses faster than any person, and the app would take its next press for half a double click. */
export function atHumanPace(browser: Browser) {
  const newContext = browser.newContext.bind(browser);
  browser.newContext = async (options): Promise<BrowserContext> => {
    const context = await newContext(options);
    await context.addInitScript(datePressesApart);
    return context;
  };
  return browser;
}

type Point = {x: number; y: number};

export async function middleOf(control: Locator): Promise<Point> {
  // Waits until it stands still and nothing covers it.
  await control.hover();
  const {x, y, width, height} = await control.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** A hand whose presses carry the times that it gives them, in ms from now, however slow the machine is. */
export async function hurriedHandOn(page: Page) {
  const session = await page.context().newCDPSession(page);
  await page.evaluate(() => Object.assign(window, {hurried: true}));
  const start = Date.now();
  const dated = (at: number) => ({timestamp: (start + at) / 1000});
  return {
    calmDown: () => page.evaluate(() => delete window['hurried']),
    async click(point: Point, at: number) {
      for (const type of ['mousePressed', 'mouseReleased'] as const)
        await session.send('Input.dispatchMouseEvent', {type, button: 'left', clickCount: 1, ...point, ...dated(at)});
    },
    async tap(point: Point, at: number) {
      await session.send('Input.dispatchTouchEvent', {type: 'touchStart', touchPoints: [point], ...dated(at)});
      await session.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: [], ...dated(at)});
    },
    async strike(key: string, at: number) {
      const event = {key, text: key === 'Enter' ? '\r' : key, ...dated(at)};
      for (const type of ['keyDown', 'keyUp'] as const) await session.send('Input.dispatchKeyEvent', {type, ...event});
    },
  };
}
