import {expect, test} from '#test/support/browser';
import {joinOnScreen, practiceWithQueue} from '#test/support/patientScreens';

test('4. Wait estimate', async ({open, server}) => {
  const {code} = await practiceWithQueue(server, 3);
  const page = await open.phone(`/p/${code}`);
  await joinOnScreen(page);
  await expect(page.getByRole('main').getByText('3 ahead, about 36 min', {exact: true})).toBeVisible();
});
