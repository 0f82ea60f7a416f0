import {openCalendar, TUESDAY} from '#test/support/appointments';
import {DESK, expect, expectAccessible, PHONE, test} from '#test/support/browser';
import {button, inDialog} from '#test/support/locators';

const ON_TUESDAY = `/staff/appointments?day=${TUESDAY}`;

test('a series is previewed, refused where it clashes, and added', async ({open, server}) => {
  const {admin, addSlots, free} = await openCalendar(server);
  await addSlots({from: '2027-04-05', startTime: '08:40', endTime: '08:55'});
  const page = await open.desk('/staff/appointments', {token: admin.token});
  await button(page, 'Add slots').first().click();
  await page.getByLabel('First day').fill('22.3.2027');
  await page.getByLabel('Last day').fill('1.3.2027');
  await inDialog(page, 'Add slots').click();
  await expect(page.getByText('The end must come after the start.')).toBeVisible();

  await page.getByLabel('Last day').fill('5.4.');
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday']) await page.getByRole('checkbox', {name}).click();
  await page.getByLabel('Until', {exact: true}).fill('9');
  await expect(page.getByText('8 slots on 2 days')).toBeVisible();
  await expect(page.getByText('Skipped: Mon 29 Mar (Easter Monday)')).toBeVisible();
  await inDialog(page, 'Add slots').click();
  await expect(page.getByRole('alert')).toContainText('Monday, 5 April 2027, 08:40–08:55');
  await expectAccessible(page);

  await page.getByLabel('Until', {exact: true}).fill('8.30');
  await page.getByLabel('Last day').press('Enter');
  await expect(button(page, /^08:15 Free, Monday, 22 March 2027/)).toBeVisible();
  expect(await free()).toHaveLength(5);
});

for (const [size, device] of Object.entries({desk: DESK, phone: PHONE})) {
  test(`on a ${size}, staff book for a caller, find the booking, move it and check it in`, async ({open, server}) => {
    const {admin, addSlots, addQueue} = await openCalendar(server);
    await addQueue('Labor');
    await addSlots({from: '2027-02-01', until: TUESDAY, startTime: '14:00', endTime: '15:00'});
    const page = await open.desk(ON_TUESDAY, {token: admin.token, ...device});
    await button(page, /^14:15 Free/).click();
    await expect(page.getByLabel('Name', {exact: true})).toBeFocused();
    await page.keyboard.type('Ayşe Yılmaz');
    await page.keyboard.press('Tab');
    await page.keyboard.type('040 123456\n');
    await expect(button(page, /^14:15 Ayşe Yılmaz, Booked/)).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Next day').click();
    await button(page, 'Find a patient').click();
    await page.getByLabel('Name, number, phone or date of birth').fill('yilmaz');
    await inDialog(page, /^Ayşe Yılmaz/).click();
    await expect(page.getByRole('link', {name: '040 123456'})).toBeVisible();
    await expectAccessible(page);
    await inDialog(page, 'Move').click();
    await page.getByRole('radio', {name: 'Week'}).click();
    await button(page, /^14:30 Free, Monday/).click();
    await inDialog(page, 'Move').click();

    await button(page, /^14:30 Ayşe Yılmaz, Booked, Monday/).click();
    await inDialog(page, 'Check in').click();
    await expect(button(page, /^14:30 Ayşe Yılmaz, Checked in/)).toBeVisible();
    await expectAccessible(page);
    expect((await admin.get('/tickets')).items).toMatchObject([{patientName: 'Ayşe Yılmaz', state: 'waiting'}]);
  });
}

test('arrow keys walk the week, and a cancelled slot comes back with Undo', async ({open, server}) => {
  const {admin, addSlots} = await openCalendar(server);
  await addSlots({until: '2027-02-03'});
  const page = await open.desk(ON_TUESDAY, {token: admin.token});
  await page.getByRole('radio', {name: 'Week'}).click();
  await expect(button(page, /^09:00 Free, Wednesday/)).toBeVisible();
  await button(page, /^09:00 Free, Tuesday/).focus();
  for (const key of ['ArrowDown', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await inDialog(page, 'Cancel slot').click();
  await expect(button(page, /^09:15 Cancelled, Wednesday/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^09:15 Free, Wednesday/)).toBeVisible();
});

test("a doctor's day is cancelled in one step, and staff see whom to tell", async ({open, server}) => {
  const {code, admin, addSlots, book} = await openCalendar(server);
  const slots = await addSlots();
  const {device} = await book(slots[0]);
  await book(slots[1], {name: 'Karl Roth', phone: '040 123456'}, admin);
  const phone = await open.phone(`/p/${code}/appointments`, {deviceId: device.deviceId});
  const desk = await open.desk(ON_TUESDAY, {token: admin.token});
  await button(desk, 'More calendar actions').click();
  await desk.getByRole('menuitem', {name: 'Cancel a whole day'}).click();
  await expect(desk.getByText('2 patients lose their appointments.')).toBeVisible();
  await inDialog(desk, 'Cancel appointments').click();

  await expect(desk.getByRole('list', {name: 'Please phone'})).toContainText(/Karl Roth.*040 123456/);
  await expect(desk.getByRole('list', {name: 'Message not seen yet'})).toContainText('Ayşe Yılmaz');
  await expectAccessible(desk);
  await expect(phone.getByText('The practice has cancelled your appointment')).toBeVisible();
  await button(phone, 'Got it').click();
  await button(desk, 'Told: Karl Roth').click();
  await inDialog(desk, 'Told').click();
  await expect(desk.getByText('Everyone has been told')).toBeVisible();
});

test('the owner sets state, closed days and notice, and hears of bookings on a closed day', async ({open, server}) => {
  const {admin, addSlots, book, free} = await openCalendar(server);
  await book((await addSlots())[0]);
  const page = await open.desk('/staff/settings/booking', {token: admin.token});
  await page.getByLabel('In which state is the practice?').selectOption({label: 'Bayern'});
  await expect(page.getByRole('checkbox', {name: 'Corpus Christi'})).toBeChecked();
  await page.getByRole('checkbox', {name: 'Christmas Eve', checked: false}).click();
  await expect(page.getByRole('checkbox', {name: 'Christmas Eve'})).toBeChecked();
  await page.getByLabel('How much notice do you need?').selectOption({label: '2 hours'});
  await page.getByLabel('First day').fill('2.2.27');
  await button(page, 'Add closed days').click();
  await expect(page.getByText('1 booking falls on a closed day.')).toBeVisible();
  await expectAccessible(page);
  expect(await free()).toEqual([]);
  expect(await admin.get('/practice')).toMatchObject({region: 'BY', bookingNoticeMinutes: 120});

  await button(page, 'Remove: Tuesday, 2 February 2027').click();
  await expect.poll(free).toHaveLength(3);
});

test('"Cancel the booking of Anna?" never cancels whoever has her slot by then', async ({open, server}) => {
  const {admin, addSlots, book, calendar} = await openCalendar(server);
  const [slot] = await addSlots();
  const anna = await book(slot, {name: 'Anna'});
  const page = await open.desk('/staff/appointments?day=2027-02-02', {token: admin.token});
  await button(page, /^09:00 Anna/).click();
  await button(page, 'Cancel booking').click();
  const question = page.getByRole('dialog', {name: 'Cancel the booking of Anna?'});
  await expect(question).toBeVisible();

  await anna.device.delete(`/slots/${slot.id}/booking`);
  await book(slot, {name: 'Ben'});
  await question.getByRole('button', {name: 'Cancel booking'}).click();
  await expect(page.getByText('this slot now belongs to Ben, no longer to Anna')).toBeVisible();
  expect((await calendar())[0].booking).toMatchObject({name: 'Ben'});
});
