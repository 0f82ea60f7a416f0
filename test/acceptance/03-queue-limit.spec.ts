import {expect, expectAccessible, test} from '#test/support/browser';

test('3. Queue limit', async ({server, open}) => {
  const {admin} = await server.createPractice();
  for (let number = 2; number <= 10; number++) await admin.post('/queues', {name: `Queue ${number}`});
  const page = await open.desk('/staff/settings/queues', {token: admin.token});

  await page.getByRole('button', {name: 'Add queue'}).click();

  await expect(page.getByText('10 queues is the limit')).toBeInViewport();
  await expectAccessible(page);
  expect((await admin.get('/queues')).items).toHaveLength(10);
});
