import {expect, test} from '#test/support/browser';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';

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
