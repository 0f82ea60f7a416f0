import type {Page} from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', {name, exact: true});

export const heading = (page: Page, name: string) => page.getByRole('heading', {name, exact: true});

/** Presses an item in the More menu of the dialog on top. */
export async function chooseFromMore(page: Page, name: string) {
  await inDialog(page, 'More').click();
  await page.getByRole('menuitem', {name, exact: true}).click();
}

/** A button in the dialog on top. */
export const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').last().getByRole('button', {name, exact: true});
