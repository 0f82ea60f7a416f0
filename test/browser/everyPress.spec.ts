// A hurried hand and a line that loses answers, on every screen of the catalogue.
import type {Page, Request} from '@playwright/test';
import {expect, test} from '#test/support/browser';
import {CATALOGUE, USUAL, WRITES, type Write} from '#test/support/catalogue';
import {practicesOn} from '#test/support/catalogue/practices';
import {stageIn} from '#test/support/catalogue/stage';
import {hurriedHandOn, middleOf} from '#test/support/pace';

/** The only controls that may count a quick second press. */
const REPEATING =
  /^(More|Fewer|Older|Newer|(Previous|Next) (day|week|month)|Move (up|down)|Move question \d+ (up|down))$/;
const BROKEN = {status: 500, json: {code: 'server_error', message: 'Broken'}};
const FAILURE = 'Something went wrong on our side';

/** Clicks everything that can be pressed twice, keeps the clicks from it, and names what would have got both. */
const pressedTwiceOn = (page: Page) =>
  page.evaluate(() => {
    const roles = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'menuitem'].map(role => `[role=${role}]`);
    const controls = [...document.querySelectorAll<HTMLElement>(`button, a, ${roles}`)];
    let clicks = 0;
    const count = (event: Event) => (clicks++, event.preventDefault(), event.stopPropagation());
    Object.assign(window, {hurried: true});
    window.addEventListener('click', count, true);
    const twice = controls.filter((control, index) => {
      clicks = 0;
      for (const type of ['mousedown', 'click', 'mousedown', 'click']) {
        const event = new MouseEvent(type, {detail: 1, cancelable: true});
        control.dispatchEvent(Object.defineProperty(event, 'timeStamp', {value: -1000 * (index + 1)}));
      }
      return clicks > 1;
    });
    window.removeEventListener('click', count, true);
    delete window['hurried'];
    return twice.map(control => control.ariaLabel ?? control.innerText);
  });

/** Marking as read and registering for pushes happen without a press. */
const isPressed = (request: Request) => request.method() !== 'GET' && !/\/(read|push)$/.test(request.url());

/** The first try never arrives. The second does, but its answer is lost, as is that to the first question about it. */
async function onBadLine(page: Page) {
  const keys: string[] = [];
  let questions = 0;
  await page.route('**', async route => {
    const isQuestion = keys.length === 2 && route.request().url().includes('/idempotency-keys');
    if (isQuestion && questions++ === 0) return route.fulfill(BROKEN);
    if (!isPressed(route.request())) return route.continue();
    const tries = keys.push(route.request().headers()['idempotency-key']);
    if (tries > 2) return route.continue();
    if (tries === 2) expect((await route.fetch()).status()).toBeLessThan(300);
    return route.fulfill(BROKEN);
  });
  return keys;
}

async function tryOnBadLine(
  page: Page,
  stage: Awaited<ReturnType<typeof stageIn>>,
  {fill = [], press, back = []}: Write,
) {
  const steps = press.map(name => (typeof name === 'string' ? {press: name} : {pressNamed: name}));
  const failure = page.getByText(FAILURE).first();
  for (const step of fill) await stage.take(step);
  const keys = await onBadLine(page);

  for (const step of steps.slice(0, -1)) await stage.take(step);
  const spot = await middleOf(await stage.controlOf(steps.at(-1)));
  const hand = await hurriedHandOn(page);
  await hand.click(spot, 0);
  await expect(failure).toBeVisible();
  await hand.click(spot, 150);
  await stage.settle();
  expect(keys, 'a double click sends once').toHaveLength(1);
  await hand.calmDown();

  for (const step of [...back, ...steps]) await stage.take(step);
  await expect
    .poll(() => keys.length, {message: 'the app fetches the lost answer', intervals: [50]})
    .toBeGreaterThan(2);
  await stage.settle();
  await expect(failure).toBeHidden();
  expect(keys.slice(0, 3), 'every try has the same key').toEqual(Array(3).fill(keys[0]));
  await page.unrouteAll({behavior: 'ignoreErrors'});
}

for (const area of ['patient', 'staff']) {
  test(`${area} screens: a double click counts once, and a write whose answer is lost happens once`, async ({
    open,
    server,
  }) => {
    test.setTimeout(10 * 60_000);
    const context = (await open.desk('/health')).context();
    const stage = await stageIn(context, practicesOn(server, {brandColor: '#0B7A75', language: 'en'}));
    const screens = USUAL.filter(entry => entry.area === area && new RegExp(process.env.SCENES ?? '').test(entry.name));
    for (const {screen} of screens) {
      const listed: Write[] | string = WRITES[screen];
      for (const write of typeof listed === 'string' ? [undefined] : listed) {
        const entry = CATALOGUE.find(({name}) => name === `${screen}-${write?.from ?? 'usual'}`);
        await test.step(entry.name, async () => {
          const page = await stage.play(entry);
          expect((await pressedTwiceOn(page)).filter(name => !REPEATING.test(name))).toEqual([]);
          if (write) await tryOnBadLine(page, stage, write);
        });
      }
    }
  });
}
