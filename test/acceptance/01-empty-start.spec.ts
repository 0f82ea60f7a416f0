import {expect, test} from '#test/support/browser';

test('1. Empty start', async ({open}) => {
  const page = await open.phone('/');
  await expect(page.getByRole('heading', {name: 'Find practice', level: 1})).toBeVisible();
  await expect(page.getByText('No saved practices yet')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(0);
});
