import type {Page} from '@playwright/test';
import {pairTv} from '#test/support/board';
import {expect, test} from '#test/support/browser';
import {storedOn} from '#test/support/chatScreens';
import {button, heading} from '#test/support/locators';
import {joinOnScreen} from '#test/support/patientScreens';

async function tabBeside(page: Page, path: string) {
  const tab = await page.context().newPage();
  await tab.goto(path);
  return tab;
}

test('a second tab brings back nothing that Delete my data took, and loses no later ticket', async ({server, open}) => {
  const {code} = await server.createPractice();
  const {deviceId} = server.patient();
  const first = await open.phone(`/p/${code}`, {deviceId});
  await joinOnScreen(first, 'Zoë Weiß');
  const second = await tabBeside(first, `/p/${code}/prescription`);
  await second.getByLabel('Which medicine do you need?').fill('Kanarie 400');
  await expect.poll(() => storedOn(second)).toContain('Kanarie 400');
  await button(second, 'Back').click();

  await first.goto(`/p/${code}/privacy`);
  await button(first, 'Delete my data').click();
  await button(first, 'Delete everything').click();
  await expect(first.getByText('Your data is deleted.')).toBeVisible();
  await expect(heading(second, 'Find practice')).toBeVisible();
  await second.reload();
  await expect(heading(second, 'Find practice')).toBeVisible();
  expect(await storedOn(second)).not.toContain(code);
  await second.goto(`/p/${code}`);
  await first.goto(`/p/${code}`);
  await joinOnScreen(first, 'Anna Berg');

  await second.getByRole('button', {name: /^Prescription/}).click();
  await expect(second.getByLabel('What is the patient’s name?')).toHaveValue('Anna Berg');
  await expect(second.getByLabel('Which medicine do you need?')).toHaveValue('');
  await second.getByLabel('Which medicine do you need?').fill('Ibuprofen');
  await button(second, 'Send request').click();
  await expect.poll(() => second.evaluate(() => JSON.parse(localStorage.kept).sent)).toHaveLength(1);
  const stored = await storedOn(second);
  expect([deviceId, 'Weiß', 'Kanarie'].filter(trace => stored.includes(trace))).toEqual([]);
  await first.reload();
  await expect(button(first, /^Leave/)).toBeVisible();
});

test('signing out reaches every tab, and leaves a TV of the same browser paired', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const desk = await open.desk('/staff/settings/account', {token: admin.token});
  await expect(button(desk, 'Sign out')).toBeVisible();
  const board = await tabBeside(desk, '/staff/board');
  await expect(board.getByRole('tab', {name: /^Chat/})).toBeVisible();
  const tv = await tabBeside(desk, '/tv');
  await pairTv(tv, admin);

  // The server never hears of it, so only the browser can tell the other tab.
  await desk.route('/auth/signed-out', route => route.abort());
  await button(desk, 'Sign out').click();
  await expect(button(desk, 'Send code')).toBeVisible();
  await tv.reload();
  await expect(tv.getByTestId('next-numbers')).toBeVisible();
  await expect(button(board, 'Send code')).toBeVisible();
});
