import {expect} from '@playwright/test';
import type {Driver} from './driver';

const PATIENCE = {timeout: 60_000, intervals: [50, 100, 250]};

/** Runs in the page: the middle of the first enabled control whose name matches, once it stands still and is on top. */
async function placeOf(selector: string, pattern: string) {
  const nameOf = (one: HTMLElement) => {
    const label = document.getElementById(one.getAttribute('aria-labelledby'));
    return (one.getAttribute('aria-label') ?? (label ?? one).innerText).replace(/[\uE000-\uF8FF]/g, '').trim();
  };
  const control = [...document.querySelectorAll<HTMLElement>(selector)].find(
    one => one.offsetParent && one.getAttribute('aria-disabled') !== 'true' && new RegExp(pattern).test(nameOf(one)),
  );
  if (!control) return null;
  control.scrollIntoView({block: 'center'});
  const before = control.getBoundingClientRect();
  await new Promise(resolve => setTimeout(resolve, 150));
  const {x, y, width, height} = control.getBoundingClientRect();
  const middle = {x: Math.round(x + width / 2), y: Math.round(y + height / 2)};
  return y === before.y && control.contains(document.elementFromPoint(middle.x, middle.y)) ? middle : null;
}

/** What a patient does, with real clicks and keys. A name is matched by its beginning. */
export function screenOf(driver: Driver) {
  const text = async () => String(await driver.evaluate('document.body.innerText')).replace(/\s+/g, ' ');

  async function click(selector: string, name: string | RegExp) {
    const pattern = typeof name === 'string' ? `^${name.replace(/[^\p{L}\d ]/gu, '.')}` : name.source;
    let place: unknown;
    await expect(async () => {
      place = await driver.evaluate(`(${placeOf})(${JSON.stringify(selector)}, ${JSON.stringify(pattern)})`);
      if (!place) throw new Error(`No "${name}" in: ${await text()}`);
    }).toPass(PATIENCE);
    const actions = [
      {type: 'pointerMove', ...(place as object)},
      {type: 'pointerDown', button: 0},
      {type: 'pointerUp', button: 0},
    ];
    await driver.perform({type: 'pointer', id: 'mouse', actions});
  }

  const press = (name: string | RegExp) => click('button, [role=button]', name);

  return {
    ...driver,
    press,
    async type(label: string, value: string) {
      await click('input, textarea', label);
      const actions = [...value].flatMap(key => [
        {type: 'keyDown', value: key},
        {type: 'keyUp', value: key},
      ]);
      await driver.perform({type: 'key', id: 'keyboard', actions});
    },
    shows: (words: string) => expect.poll(text, PATIENCE).toContain(words),
    noLongerShows: (words: string) => expect.poll(text, PATIENCE).not.toContain(words),
    /** Waits until an expression in the page has this value. */
    has: (expression: string, value: unknown) =>
      expect.poll(() => driver.evaluate(expression), PATIENCE).toEqual(value),
  };
}

export type Screen = ReturnType<typeof screenOf>;
