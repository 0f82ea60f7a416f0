import {expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {doubleTextSize} from '#test/support/largeText';
import {button, heading, inDialog} from '#test/support/locators';

test("practice details are checked, saved and guarded, and another admin's change stays", async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings', {token: admin.token});
  await button(page, /^Practice details/).click();
  await page.getByLabel(/^Phone/).fill('call us');
  await button(page, 'Save').click();
  await expect(page.getByLabel(/^Phone/)).toBeFocused();
  await expectAccessible(page);

  await button(page, 'Back').click();
  await page.getByRole('dialog').getByRole('button', {name: /^Keep/}).click();
  const asked = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await asked).dismiss();
  await admin.patch('/practice', {city: 'Altona'});
  await page.getByLabel(/^Phone/).fill('040 123456');
  await button(page, 'Save').click();
  await expect(page.getByText('Saved', {exact: true})).toBeVisible();
  expect(await admin.get('/practice')).toMatchObject({phone: '040 123456', city: 'Altona'});
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test("an admin invites, promotes and removes; the member's open screen follows", async ({server, open}) => {
  const {admin} = await server.createPractice();
  const email = 'mia@praxis.example';
  const page = await open.desk('/staff/settings/team', {token: admin.token});
  await page.getByLabel('Email address').fill(email);
  await button(page, 'Send invitation').click();
  await expect(page.getByText('Invited', {exact: true})).toBeVisible();
  await expectAccessible(page);

  const mia = await open.desk('/staff/settings', {token: (await server.signIn(email)).token});
  await expect(button(mia, /^Account/)).toBeVisible();
  await expect(button(mia, /^Team/)).toBeHidden();
  await button(page, `Actions for ${email}`).click();
  await page.getByRole('menuitem', {name: 'Make admin'}).click();
  await expect(button(mia, /^Team/)).toBeVisible();

  await button(page, `Actions for ${email}`).click();
  await page.getByRole('menuitem', {name: 'Remove from team'}).click();
  await inDialog(page, 'Remove').click();
  await expect(mia.getByText('You are no longer on the team of Praxis Nord')).toBeVisible();
  await page.goto('/staff/settings/security');
  await expect(page.getByText(`Role changed: ${email}, Admin`)).toBeVisible();
});

test('an account adds a second practice and switches back', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings/account', {token: admin.token});
  await button(page, 'Add a practice').click();
  await page.getByLabel('Practice name').fill('Praxis Süd');
  await page.getByLabel('City').fill('München');
  await button(page, 'Create practice').click();
  await button(page, 'Continue to setup').click();
  await button(page, 'Back').click();
  await expect(page.getByText(/^Praxis Süd ·/)).toBeVisible();

  await button(page, /^Account/).click();
  await button(page, 'Switch to Praxis Nord').click();
  await expect(page.getByRole('navigation').getByRole('img', {name: 'Praxis Nord'})).toBeVisible();
  await expect(page).toHaveURL(/\/staff\/board$/);
});

test('the tabs work by keyboard, and a tab that was left is out of reach', async ({server, open}) => {
  const {admin, id} = await server.createPractice();
  await server
    .patient()
    .post('/prescriptions', {practiceId: id, patientName: 'Anna Berg', medication: 'Ibuprofen 400'});
  const page = await open.desk('/staff', {token: admin.token});
  await expect(heading(page, 'Queue board')).toBeFocused();
  for (const name of ['Chat', 'Settings']) {
    await page.getByRole('tab', {name}).press('Enter');
    await expect(heading(page, name)).toBeFocused();
  }
  await expect(page.getByRole('tab', {name: 'Prescriptions, 1 to do'})).toBeVisible();
  await expect(page.locator('main:visible')).toHaveCount(1);
  await expectAccessible(page);
  await page.goBack();
  await expect(heading(page, 'Chat')).toBeVisible();
});

test("a phone's tab labels grow with the text size, and all stay in view", async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings', {...PHONE, token: admin.token});
  const label = page.getByRole('tab').getByText('Prescriptions');
  await expect(label).toHaveCSS('font-size', '11px');
  await doubleTextSize(page);
  await expect(label).toHaveCSS('font-size', '20px');
  for (const tab of await page.getByRole('tab').all()) await expect(tab).toBeInViewport({ratio: 0.99});
});

test('the last admin deletes the practice first, then the account', async ({server, open}) => {
  const {admin, code, addStaff} = await server.createPractice();
  const colleague = await open.desk('/staff/settings', {token: (await addStaff()).token});
  await expect(heading(colleague, 'Settings')).toBeVisible();
  const page = await open.desk('/staff/settings/account', {token: admin.token});
  await button(page, 'Delete account').click();
  await inDialog(page, 'Delete account').click();
  await expect(page.getByText('You are the last admin of Praxis Nord')).toBeVisible();

  await page.goto('/staff/settings/practice');
  await button(page, 'Delete practice').click();
  await page.getByLabel('Type the practice code').fill('no');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('This is not the code of this practice')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Type the practice code').fill(code);
  await button(page, 'Delete for good').click();
  await expect(heading(page, 'Create practice')).toBeVisible();
  for (const told of [page, colleague]) await expect(told.getByText('Praxis Nord was deleted')).toBeVisible();

  await button(page, 'Delete account').click();
  await inDialog(page, 'Delete account').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect((await admin.request('GET', '/account')).status).toBe(401);
});

test('a suspended practice says so, and is live again after a retry', async ({server, open}) => {
  const {admin, id} = await server.createPractice();
  const suspend = (suspendedAt: number | null) =>
    server.services.store.write(id, scope => scope.updatePractice({suspendedAt}));
  const page = await open.desk('/staff/settings', {token: admin.token});
  await expect(heading(page, 'Settings')).toBeVisible();
  await suspend(1);
  await expect(page.getByText('has suspended the practice')).toBeVisible();
  await expectAccessible(page);

  await suspend(null);
  await button(page, 'Try again').click();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await admin.patch('/practice', {name: 'Praxis am Hafen'});
  await expect(page.getByText(/^Praxis am Hafen ·/)).toBeVisible();
});

test('a settings page opened from another tab has its URL, and a way back that stays', async ({server, open}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/board', {token: admin.token});
  await button(page, 'Finish setting up').click();
  await expect(heading(page, 'Setup checklist')).toBeVisible();
  await expect(page).toHaveURL(/\/settings\/setup$/);
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  for (const name of ['Chat', 'Settings']) {
    await page.getByRole('tab', {name}).click();
    await expect(heading(page, name)).toBeVisible();
  }
});

test('on a desk the menu goes from page to page, asks about what was typed, and leads back to the overview', async ({
  server,
  open,
}) => {
  const {admin} = await server.createPractice();
  const page = await open.desk('/staff/settings/practice', {token: admin.token});
  const rooms = page.getByRole('navigation', {name: 'Settings'}).getByRole('link', {name: 'Rooms'});
  await page.getByLabel('City').fill('Kiel');
  await rooms.click();
  await page.getByRole('button', {name: 'Keep editing'}).click();
  await expect(page.getByLabel('City')).toHaveValue('Kiel');
  await rooms.press('Enter');
  await page.getByRole('button', {name: 'Discard', exact: true}).click();
  await expect(page).toHaveURL('/staff/settings/rooms');
  await expect(rooms).toHaveAttribute('aria-current', 'true');
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(heading(page, 'Settings')).toBeVisible();
});
