import type {Locator} from '@playwright/test';
import {openCalendar} from '#test/support/appointments';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, inDialog} from '#test/support/locators';

test('from an empty practice, three doctors and a lab are set up in a few presses', async ({open, server}) => {
  const {admin, code, free} = await openCalendar(server);
  const page = await open.desk('/staff/board', {token: admin.token});
  const effort = {presses: 0, typed: 0};
  async function press(control: Locator) {
    effort.presses++;
    await control.click();
  }
  async function type(field: Locator, text: string) {
    effort.typed += text.length;
    await field.fill(text);
  }
  async function describeQueue(name: string, access?: string) {
    await type(page.getByLabel('Queue name'), name);
    if (access) await press(page.getByRole('radio', {name: access}));
    await press(inDialog(page, 'Save'));
    await expect(page.getByRole('radio', {name, exact: true})).toBeChecked();
  }
  async function saveWeek() {
    const saved = page.waitForResponse(response => response.request().method() === 'PUT');
    await press(button(page, 'Save'));
    expect((await saved).status()).toBe(200);
    await expect(button(page, 'Save')).toBeVisible();
  }
  async function copyMondayToWorkdays() {
    await press(button(page, 'Copy Monday to'));
    await press(page.getByRole('menuitem', {name: 'Monday to Friday'}));
  }

  await press(button(page, 'Finish setting up'));
  await press(page.getByRole('button', {name: 'Set up doctors and their weeks'}));
  await press(button(page, 'Edit Sprechstunde'));
  await describeQueue('Dr. Albers');
  await press(button(page, 'Set the week'));
  await press(button(page, 'Add a time on Monday'));
  await press(button(page, 'Online: Monday (2)'));
  await press(page.getByRole('radio', {name: 'Online on the day'}));
  await press(inDialog(page, 'Done'));
  await copyMondayToWorkdays();
  await press(button(page, 'Remove time: Friday (2)'));
  await saveWeek();
  await expectAccessible(page);

  for (const [name, dayOff] of [
    ['Dr. Berg', 'Wednesday'],
    ['Dr. Celik', 'Monday'],
  ]) {
    await press(button(page, 'Add doctor or lab'));
    await describeQueue(name, 'Appointments only');
    await press(button(page, 'Copy a colleague’s week'));
    await press(page.getByRole('menuitem', {name: 'Dr. Albers'}));
    await press(button(page, `Remove time: ${dayOff} (2)`));
    await saveWeek();
  }

  await press(button(page, 'Add doctor or lab'));
  await describeQueue('Labor', 'Internal');
  await press(button(page, 'Set the week'));
  for (const [label, text] of [
    ['Monday from', '7.30'],
    ['Monday until', '9'],
    ['Monday: minutes a slot', '5'],
  ]) {
    await press(page.getByLabel(label));
    await type(page.getByLabel(label), text);
  }
  await copyMondayToWorkdays();
  await saveWeek();

  expect(effort).toEqual({presses: 37, typed: 38});
  const {items} = await admin.get('/schedules');
  expect(items.map(({week}) => week.length)).toEqual([9, 8, 8, 5]);
  expect(items[3].week[4]).toMatchObject({weekday: 5, from: '07:30', until: '09:00', minutes: 5});
  // A morning of ten-minute slots: the afternoon waits for its day.
  expect(await free(`from=2028-01-31&until=2028-01-31&queueId=${items[1].queueId}`)).toHaveLength(24);

  const phone = await open.phone(`/p/${code}`);
  const queues = phone.getByRole('region', {name: 'Waiting now'});
  await queues.getByRole('button', {expanded: false}).click();
  await expect(queues.getByRole('list').getByText('By appointment')).toHaveCount(2);
  await expect(queues).not.toContainText(/Closed|Labor/);
});

test('a change from a date onward lists who is left outside, and keeps what a colleague changed', async ({
  open,
  server,
}) => {
  const {admin, queueId, free, book} = await openCalendar(server);
  const block = (weekday: number, until = '12:00') => ({weekday, from: '08:00', until, minutes: 60});
  const store = (...week: object[]) => admin.put(`/queues/${queueId}/schedule`, {week});
  await store(block(2), block(3));
  await book((await free('from=2027-03-02&until=2027-03-02'))[0], {name: 'Anna Roth'});
  const page = await open.desk('/staff/settings/schedule', {token: admin.token});
  await page.getByLabel('Tuesday from').fill('13');
  await button(page, 'Save').click();
  await expect(page.getByText('The end must be later than the start.')).toBeVisible();

  await page.getByLabel('Tuesday from').fill('10');
  await page.getByLabel('From which day?').fill('1.3.');
  await store(block(2), block(3, '13:00'));
  await expect(page.getByLabel('Wednesday until')).toHaveValue('13:00');
  await button(page, 'Save').click();
  await expect(page.getByText('This week begins on Monday, 1 March 2027')).toBeVisible();
  await expect(page.getByRole('heading', {name: '1 booking lies outside these times'})).toBeVisible();
  expect((await admin.get('/schedules')).items[0].week).toMatchObject([{from: '10:00'}, {until: '13:00'}]);

  await button(page, 'Edit the present week').click();
  const keep = page.getByRole('checkbox', {name: 'Keep the changes planned for later'});
  await keep.click();
  await expect(page.getByText('Saving discards what is planned from Monday, 1 March 2027')).toBeVisible();
  await keep.click();
  await page.getByLabel('Tuesday from').fill('9');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Tuesday from')).toHaveValue('10:00');
  expect((await admin.get('/schedules')).items).toMatchObject([
    {from: '2027-03-01', earlier: [{week: [{from: '09:00'}, {}]}]},
  ]);

  await page.getByRole('button', {name: /Anna Roth/}).click();
  await expect(page).toHaveURL(/appointments\?day=2027-03-02/);
});
