import {expect, test} from '#test/support/browser';
import {button} from '#test/support/locators';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';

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
