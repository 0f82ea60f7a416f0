import type {Page} from '@playwright/test';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, heading} from '#test/support/locators';
import type {TestServer} from '#test/support/server';

/** A receptionist at Praxis Nord, where Zoë waits, who is also the admin of Praxis Süd. */
async function twoPractices(server: TestServer) {
  const north = await server.createPractice();
  const staff = await north.addStaff();
  await staff.post('/practices', {name: 'Praxis Süd', country: 'AT', city: 'Graz'});
  await north.walkIn('Zoë Weiß');
  return {north, staff};
}

const practiceMenu = (page: Page, name: string) => button(page, `Switch practice: ${name}`);

async function callAndAskToClose(page: Page) {
  await page.getByRole('button', {name: /^Call next/}).click();
  await expect(page.getByRole('button', {name: /^Undo: .*Zoë/})).toBeEnabled();
  await page.getByRole('button', {name: 'More for the whole board'}).click();
  await page.getByRole('menuitem', {name: /^Close the day/}).click();
  await expect(heading(page, 'Close the day?')).toBeVisible();
}

async function expectNothingOfNorth(page: Page) {
  // Not waited for: a toast goes by itself in the end.
  expect(await page.locator('dialog').count()).toBe(0);
  expect(await page.content()).not.toContain('Zoë');
}

test('the board names its practice and switches, and every tab drops what it showed', async ({server, open}) => {
  const {staff} = await twoPractices(server);
  const first = await open.desk('/staff/board', {token: staff.token});
  await callAndAskToClose(first);
  const second = await first.context().newPage();
  await second.goto('/staff/board');
  await practiceMenu(second, 'Praxis Nord').click();
  await expectAccessible(second);
  await second.getByRole('menuitem', {name: 'Praxis Süd'}).click();

  for (const page of [first, second]) {
    await expect(practiceMenu(page, 'Praxis Süd')).toBeVisible();
    await expectNothingOfNorth(page);
    await expect(button(page, 'Undo')).toBeDisabled();
  }
});

test('a removed colleague is told, keeps nothing, and goes on in their other practice', async ({server, open}) => {
  const {north, staff} = await twoPractices(server);
  const page = await open.desk('/staff/board', {token: staff.token});
  await callAndAskToClose(page);
  await north.admin.delete(`/members/${staff.memberId}`);

  const told = page.getByText('You are no longer on the team of Praxis Nord');
  await expect(told).toBeVisible();
  await expectNothingOfNorth(page);
  await page.reload();
  await expect(told).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Switch to Praxis Süd'}).click();
  await expect(heading(page, 'Queue board')).toBeVisible();
  await expect(page.getByText('Praxis Süd', {exact: true})).toBeVisible();
});

test('whoever signs in afresh after a removal is told before their other practice opens', async ({server, open}) => {
  const {north, staff} = await twoPractices(server);
  await north.admin.delete(`/members/${staff.memberId}`);
  const page = await open.desk('/staff/board', {token: (await server.signIn(staff.email)).token});
  await expect(page.getByText('You are no longer on the team of Praxis Nord')).toBeVisible();
  await page.getByRole('button', {name: 'Switch to Praxis Süd'}).click();
  await expect(heading(page, 'Queue board')).toBeVisible();
});

test('signing out offline keeps no token, and ends the session once the network is back', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings/account', {token: admin.token});
  await expect(button(page, 'Sign out')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(admin.token);
  const status = async () => (await admin.request('GET', '/account')).status;
  expect(await status()).toBe(200);

  // The tab is closed first, and the next page is a patient's.
  const next = await page.context().newPage();
  await page.close();
  await next.context().setOffline(false);
  await next.goto('/');
  await expect.poll(status).toBe(401);
  await expect.poll(() => next.evaluate(() => JSON.parse(localStorage.tokens).state.signedOut)).toEqual([]);
});
