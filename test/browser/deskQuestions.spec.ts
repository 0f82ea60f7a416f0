import {openCalendar} from '#test/support/appointments';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, inDialog} from '#test/support/locators';

test('the board asks about namesakes, finds next week, and counts appointments at closing', async ({open, server}) => {
  const {admin, addSlots, book, walkIn} = await openCalendar(server);
  const today = await addSlots({from: '2027-02-01', startTime: '14:00', endTime: '15:00'});
  for (const [place, name] of ['Ayşe Yılmaz', 'Karl Roth', 'Eva Lang'].entries()) await book(today[place], {name});
  await book((await addSlots({from: '2027-02-09'}))[0], {name: 'Otto Brandt'});
  await walkIn('Karl Roth');
  const page = await open.desk('/staff/board', {token: admin.token});
  const names = async () => (await admin.get('/tickets')).items.map(({patientName}) => patientName);

  await button(page, 'Check in Karl Roth').click();
  await expect(page.getByRole('dialog', {name: 'Check in Karl Roth?'})).toContainText('already holds ticket A01');
  await inDialog(page, 'Cancel').click();

  await button(page, /^Add walk-in/).click();
  await page.getByLabel('Name', {exact: true}).fill('yilmaz ayse');
  await inDialog(page, 'Add').click();
  await expect(page.getByText('Ayşe Yılmaz has an appointment today at 14:00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Check in for 14:00').click();
  await expect.poll(names).toEqual(['Karl Roth', 'Ayşe Yılmaz']);

  await expect(button(page, 'Check in Ayşe Yılmaz')).toBeHidden();
  await page.getByRole('main').getByRole('button', {name: 'More for the whole board'}).click();
  await page.getByRole('menuitem', {name: 'Close the day'}).click();
  await expect(page.getByText('2 appointments are still to come today.')).toBeVisible();
  await inDialog(page, 'Cancel').click();

  await page.getByPlaceholder('Search name or number').fill('brandt');
  await button(page, /^Otto Brandt Tuesday, 9 February 2027/).click();
  await expect(page.getByRole('dialog', {name: 'Otto Brandt'})).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Find a patient').click();
  await page.keyboard.type('a01');
  await inDialog(page, /^Karl Roth Today/).click();
  await expect(page.getByRole('dialog', {name: 'A01 Karl Roth'})).toBeVisible();
});
