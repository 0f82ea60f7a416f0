import type {Page} from '@playwright/test';

export const doubleTextSize = (page: Page) => page.evaluate(() => (document.documentElement.style.fontSize = '200%'));

/** The text of whatever reaches past the left or right edge of the window. */
export const cutOffOn = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('main *')]
      .filter(part => part.getBoundingClientRect().right > innerWidth + 0.5 || part.getBoundingClientRect().left < -0.5)
      .map(part => part.textContent),
  );
