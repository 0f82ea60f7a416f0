import type {Page} from '@playwright/test';
import {button} from './locators';

/** A free time on Tuesday, in the list of Book. */
export const tuesdayAt = (page: Page, time: string) => button(page, `Tuesday, 2 February 2027, ${time}`);

/** On Book: up to the last tap. */
export async function chooseAndName(page: Page, time: string, name: string) {
  await tuesdayAt(page, time).click();
  await page.getByLabel('Name', {exact: true}).fill(name);
}
