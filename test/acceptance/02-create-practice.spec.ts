import {expect, expectAccessible, test} from '#test/support/browser';
import {clientOf} from '#test/support/client';

test('2. Create practice', async ({server, open}) => {
  const account = await server.signIn();
  const page = await open.desk('/staff', {token: account.token});

  await page.getByLabel('Practice name').fill('Praxis Nord');
  await page.getByRole('radio', {name: 'Germany'}).click();
  await page.getByLabel('City').fill('Hamburg');
  await expectAccessible(page);
  await page.getByRole('button', {name: 'Create practice'}).click();

  await expect(page.getByTestId('practice-code')).toHaveText(/^[A-Z\d]{6}$/);
  await expectAccessible(page);
  const practice = await server.nobody.get(`/practices/${await page.getByTestId('practice-code').textContent()}`);
  expect(practice).toMatchObject({name: 'Praxis Nord', country: 'DE', city: 'Hamburg', queues: [{open: true}]});

  await page.getByRole('button', {name: 'Continue to setup'}).click();
  await expect(page.getByRole('tab', {name: 'Settings'})).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('heading', {name: 'Setup checklist'})).toBeVisible();
  await expect(page).toHaveURL(/\/staff\/settings\/setup$/);
  await expectAccessible(page);
  const admin = clientOf(server.url, await account.post('/auth/switch', {practiceId: practice.id}));
  expect((await admin.get('/queues')).items).toHaveLength(1);
  const triggers = (await admin.get('/workflows')).items.map(workflow => workflow.trigger);
  expect(triggers.sort()).toEqual(['slot_booked', 'slot_tomorrow', 'ticket_created']);
});
