import {expect, test} from '../support/browser';
import {button, joinOnScreen, practiceWithQueue} from '../support/patientScreens';

test('1. Empty start', async ({open}) => {
  const page = await open.phone('/');
  await expect(page.getByRole('heading', {name: 'Find practice', level: 1})).toBeVisible();
  await expect(page.getByText('No saved practices yet')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(0);
});

test('4. Wait estimate', async ({open, server}) => {
  const {code} = await practiceWithQueue(server, 3);
  const page = await open.phone(`/p/${code}`);
  await joinOnScreen(page);
  await expect(page.getByRole('main').getByText('3 ahead, about 36 min', {exact: true})).toBeVisible();
});

test('5. Live position', async ({open, server}) => {
  const {code, callNext} = await practiceWithQueue(server, 3);
  const page = await open.phone(`/p/${code}`);
  await joinOnScreen(page);
  const screen = page.getByRole('main');
  await expect(screen.getByText('3 ahead, about 36 min')).toBeVisible();

  await callNext();
  await expect(screen.getByText('2 ahead, about 24 min')).toBeVisible({timeout: 3000});
  await expect(page.locator('body > [aria-live=polite]')).toContainText('2 ahead, about 24 min');
});

test('11. Offline', async ({open, server}) => {
  const {code} = await practiceWithQueue(server, 3);
  const page = await open.phone(`/p/${code}`);
  await joinOnScreen(page);
  await expect(button(page, 'Leave')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline, updated 09:0\d$/)).toBeVisible();
  await expect(page.getByRole('main').getByText('3 ahead, about 36 min')).toBeVisible();
  await expect(button(page, 'Leave')).toBeDisabled();
  await expect(button(page, 'Leave')).toHaveAccessibleDescription('Not possible while you are offline');

  await page.context().setOffline(false);
  await expect(button(page, 'Leave')).toBeEnabled();
});
