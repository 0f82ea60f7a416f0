import type {Page} from '@playwright/test';
import {button} from './locators';

export const conversation = (page: Page) => page.getByRole('region', {name: 'Messages'});

/** On the patient's Chat screen. The name is asked only before the first message. */
export async function writeOnScreen(page: Page, text: string, name?: string) {
  if (name) await page.getByLabel('What is your name?').fill(name);
  await page.getByLabel('Your message').fill(text);
  await button(page, 'Send').click();
}

export async function askOnScreen(page: Page, medication: string) {
  await page.getByLabel('Which medicine do you need?').fill(medication);
  await page.getByLabel('What is the patient’s name?').fill('Anna Berg');
  await button(page, 'Send request').click();
}

export const storedOn = (page: Page) => page.evaluate(() => JSON.stringify({...localStorage, ...sessionStorage}));

/** The page and its scripts still load, but the API and the socket do not answer. Returns the way back. */
export async function cutOffApi(page: Page) {
  let cut = true;
  await page.route('**/*', route =>
    cut && ['xhr', 'fetch'].includes(route.request().resourceType()) ? route.abort() : route.continue(),
  );
  await page.routeWebSocket('**/live', socket => (cut ? socket.close() : void socket.connectToServer()));
  return () => void (cut = false);
}
