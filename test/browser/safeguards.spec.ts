import {openCalendar, TUESDAY} from '#test/support/appointments';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, inDialog} from '#test/support/locators';

const IN_USE = 'This name is already in use';

test('a room cannot be given the name of another', async ({server, open}) => {
  const {admin} = await server.createPractice();
  for (const name of ['Lab 1', 'Lab 2']) await admin.post('/rooms', {name});
  const page = await open.desk('/staff/settings/rooms', {token: admin.token});
  await page.getByLabel('Name of the new room').fill(' lab1');
  await button(page, 'Add room').click();
  await expect(page.getByText(IN_USE)).toBeVisible();

  await button(page, 'Rename Lab 2').click();
  await page.getByLabel('Room name').fill('LAB  1');
  await inDialog(page, 'Save').click();
  await expect(page.getByRole('dialog').getByText(IN_USE)).toBeVisible();
  await page.getByLabel('Room name').fill('LAB 2');
  await inDialog(page, 'Save').click();
  await expect(button(page, 'Rename LAB 2')).toBeVisible();
  expect((await admin.get('/rooms')).items.filter(({name}) => /lab/i.test(name))).toHaveLength(2);
});

test('the form refuses a second queue of one name, and still edits twins from the API', async ({server, open}) => {
  const {admin} = await server.createPractice();
  for (const name of ['Lab', 'Lab']) await admin.post('/queues', {name, avgMinutes: 10});
  const page = await open.desk('/staff/settings/queues', {token: admin.token});
  await button(page, 'Edit Lab').first().click();
  await page.getByLabel('How many minutes').fill('7');
  await inDialog(page, 'Save').click();
  await expect(page.getByText('7 min a visit')).toBeVisible();

  await button(page, 'Add queue').click();
  await page.getByLabel('Queue name').fill('l a b');
  await inDialog(page, 'Save').click();
  await expect(page.getByText(IN_USE)).toBeVisible();
});

test('Delete practice counts the appointments to come, and leads to the first', async ({server, open}) => {
  const {admin, addSlots, book} = await openCalendar(server);
  const slots = await addSlots();
  await book(slots[0]);
  await book(slots[1], {name: 'Renate Vogel'}, admin);
  const page = await open.desk('/staff/settings/practice', {token: admin.token});
  await button(page, 'Delete practice').click();
  await expect(page.getByText('2 appointments are still to come')).toBeVisible();
  await expectAccessible(page);
  await inDialog(page, 'Open appointments').click();
  await expect(page).toHaveURL(new RegExp(`/staff/appointments.*${TUESDAY}`));
  await expect(page.getByText('Renate Vogel')).toBeVisible();
});
