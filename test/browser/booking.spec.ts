import {readFileSync} from 'node:fs';
import type {Locator, Page} from '@playwright/test';
import {openCalendar} from '#test/support/appointments';
import {chooseAndName, tuesdayAt} from '#test/support/bookingScreens';
import {expect, expectAccessible, test} from '#test/support/browser';
import {button, heading} from '#test/support/locators';

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return readFileSync(await file.path(), 'utf8');
}

async function tabTo(page: Page, target: Locator) {
  await target.waitFor();
  for (let presses = 0; presses < 30 && !(await target.evaluate(node => node === document.activeElement)); presses++) {
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('from the QR link, a booking takes a name and four taps, without scrolling', async ({open, server}) => {
  const {admin, addSlots, addQueue, calendar} = await openCalendar(server);
  await addSlots();
  await addSlots({queueId: await addQueue('Labor'), startTime: '11:00', endTime: '12:00'});
  const page = await open.phone((await admin.get('/practice')).link);
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate("addEventListener('touchstart', () => countTap(), true)");

  const name = page.getByLabel('Name', {exact: true});
  for (const target of [button(page, /^Book/), button(page, /^Take this appointment/), name]) {
    await expect(target).toBeInViewport();
    await target.tap();
  }
  await page.keyboard.type('Zoë D’Angelo-Weiß');
  await button(page, 'Confirm booking').tap();

  await expect(heading(page, 'Appointment booked')).toBeVisible();
  expect(taps).toBe(4);
  await expect(
    page.getByText('until 24 hours after the appointment (Wednesday, 3 February 2027, 09:15)'),
  ).toBeVisible();
  expect((await calendar())[0].booking.name).toBe('Zoë D’Angelo-Weiß');
});

test("a phone on Istanbul time books in the practice's time", async ({open, server}) => {
  server.clock.set('2027-01-29T08:00:00Z');
  const {code, admin, addSlots, calendar} = await openCalendar(server);
  await addSlots({from: '2027-02-01'});
  const abroad = {timezoneId: 'Europe/Istanbul'};
  const page = await open.phone(`/p/${code}/book`, abroad);
  await button(page, 'Monday, 1 February 2027, 09:00').click();
  await page.getByLabel('Name', {exact: true}).fill('Ayşe Yılmaz');
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('The practice expects Ayşe Yılmaz on Monday, 1 February 2027, 09:00.')).toBeVisible();

  expect((await calendar('2027-02-01'))[0].booking.start).toBe('2027-02-01T08:00:00.000Z');
  const desk = await open.desk('/staff/appointments?day=2027-02-01', {token: admin.token, ...abroad});
  await expect(button(desk, /^09:00 Ayşe Yılmaz/)).toBeVisible();
});

test('2 February is booked from January by keyboard; the result is announced and stays', async ({open, server}) => {
  server.clock.set('2027-01-11T08:00:00Z');
  const {code, addSlots} = await openCalendar(server);
  await addSlots({from: '2027-01-12', until: '2027-02-09', endTime: '09:30'});
  const page = await open.phone(`/p/${code}/book`, {hasTouch: false});
  await tabTo(page, page.getByLabel('From when?'));
  await expectAccessible(page);
  await page.keyboard.press('ArrowDown');
  await tabTo(page, tuesdayAt(page, '09:00'));
  await page.keyboard.press('Enter');
  await tabTo(page, page.getByLabel('Name', {exact: true}));
  await expectAccessible(page);
  await page.keyboard.type('Karl Roth\n');

  await expect(heading(page, 'Appointment booked')).toBeFocused();
  await expect(page.getByRole('status').filter({hasText: 'Tuesday, 2 February 2027, 09:00'})).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', {name: 'Tell me if an earlier slot opens'}).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await expect(heading(page, 'Appointment booked')).toBeVisible();
});

test('the list is live, and "Slot just taken" keeps what was typed and offers the nearest', async ({open, server}) => {
  const {code, addSlots, book, calendar} = await openCalendar(server);
  const slots = await addSlots({endTime: '11:00'});
  const page = await open.phone(`/p/${code}/book`);
  await expect(tuesdayAt(page, '09:00')).toBeVisible();
  await book(slots[0]);
  await expect(tuesdayAt(page, '09:00')).toBeHidden();

  await chooseAndName(page, '10:00', 'Ben Roth');
  await page.getByLabel('Reason for the visit').fill('Husten');
  await page.getByLabel('Date of birth').fill('03/04/48');
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('It is not clear which is the day')).toBeVisible();
  await page.getByLabel('Date of birth').fill('3.4.1948');
  await book(slots[4]);
  await button(page, 'Confirm booking').click();

  await expect(heading(page, 'Slot just taken')).toBeFocused();
  await expect(button(page, /^Tuesday/)).toHaveText([/09:30/, /09:45/, /10:15/, /10:30/]);
  await expectAccessible(page);
  await tuesdayAt(page, '10:15').click();
  await button(page, 'Confirm booking').click();
  await expect(heading(page, 'Appointment booked')).toBeVisible();
  expect((await calendar())[5].booking).toMatchObject({name: 'Ben Roth', reason: 'Husten', birthDate: '1948-04-03'});
});

test('a booking whose every answer is lost is still confirmed', async ({open, server}) => {
  const {code, addSlots} = await openCalendar(server);
  await addSlots();
  const page = await open.phone(`/p/${code}/book`);
  await page.route('**/slots/*/book', async route => {
    await route.fetch();
    await route.abort();
  });
  await chooseAndName(page, '09:00', 'Ben Roth');
  await button(page, 'Confirm booking').click();
  await expect(heading(page, 'Appointment booked')).toBeVisible();
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('shows few days at first, more on request, and one doctor when asked', async ({open, server}) => {
  const {code, addSlots, addQueue} = await openCalendar(server);
  const page = await open.phone(`/p/${code}/book`);
  await expect(page.getByText('No free appointments')).toBeVisible();
  await addSlots({until: '2027-02-12'});
  await addSlots({queueId: await addQueue('Dr. Berg'), from: '2027-12-06'});
  const days = page.getByRole('heading', {level: 3});
  await expect(days).toHaveCount(3);
  await button(page, 'Show more days').click();
  await expect(days).toHaveCount(10);
  await page.getByLabel('Who would you like to see?').selectOption({label: 'Dr. Berg'});
  await expect(button(page, 'Take this appointment: Monday, 6 December 2027, 09:00')).toBeVisible();
});

test('offline, the times stay and booking says why it cannot', async ({open, server}) => {
  const {code, addSlots} = await openCalendar(server);
  await addSlots();
  const page = await open.phone(`/p/${code}/book`);
  await expect(tuesdayAt(page, '09:15')).toBeVisible();
  await page.context().setOffline(true);
  await chooseAndName(page, '09:15', 'Ben Roth');
  await expect(page.getByText(/^Offline, updated/)).toBeVisible();
  await expect(button(page, 'Confirm booking')).toBeDisabled();
});

test('an appointment is moved and cancelled, and the calendar entry follows', async ({open, server}) => {
  const {code, addSlots, book, free} = await openCalendar(server);
  const {id, device} = await book((await addSlots())[0]);
  const page = await open.phone(`/p/${code}/appointments`, {deviceId: device.deviceId});
  const files = [await download(page, 'Add to calendar')];
  await expectAccessible(page);

  await button(page, 'Move').click();
  await tuesdayAt(page, '09:45').click();
  await button(page, 'Move appointment').click();
  await expect(heading(page, 'Appointment moved')).toBeVisible();
  files.push(await download(page, 'Update in calendar'));

  await button(page, 'My appointments').click();
  await button(page, 'Cancel appointment').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Cancel appointment'}).click();
  await expect(page.getByText('Appointment cancelled')).toBeVisible();
  files.push(await download(page, 'Remove from calendar'));

  files.forEach((file, sequence) => expect(file).toContain(`UID:${id}@waiting-room\r\nSEQUENCE:${sequence}`));
  expect(files[2]).toContain('STATUS:CANCELLED');
  expect(await free()).toHaveLength(4);
});

test('the card about an earlier slot leads to it', async ({open, server}) => {
  const {code, addSlots, book} = await openCalendar(server);
  const {device, path, mine} = await book((await addSlots({from: '2027-02-09'}))[0]);
  await device.patch(path, {wantsEarlier: true});
  const page = await open.phone(`/p/${code}`, {deviceId: device.deviceId});
  const [earlier] = await addSlots();
  await page
    .getByRole('listitem')
    .filter({hasText: 'An earlier appointment is free'})
    .getByRole('button', {name: /^(?!Dismiss)/})
    .click();
  // The push opens this screen too.
  await expect(page).toHaveURL(/\/appointments$/);
  await button(page, 'Tue 2 Feb, 09:00').click();
  await button(page, 'Move appointment').click();
  await expect(page.getByText('Appointment moved')).toBeVisible();
  expect(await mine()).toMatchObject([{slotId: earlier.id}]);
});

test('checking in leads to My wait', async ({open, server}) => {
  const {code, addSlots, book} = await openCalendar(server);
  const {device} = await book((await addSlots({from: '2027-02-01', startTime: '09:25'}))[0]);
  const page = await open.phone(`/p/${code}/appointments`, {deviceId: device.deviceId});
  await button(page, 'Check in').click();
  await page.waitForURL('**/wait/*');
  await expect(page.getByRole('main').getByText('A01')).toBeVisible();
});

test("the browser's Back returns to the times, and keeps what was typed", async ({open, server}) => {
  const {code, addSlots} = await openCalendar(server);
  await addSlots();
  const page = await open.phone(`/p/${code}`);
  await button(page, /^Book/).click();
  await chooseAndName(page, '09:15', 'Ben Roth');
  await page.evaluate(() => history.back());
  await expect(heading(page, 'Book appointment')).toBeVisible();
  await expect(page).toHaveURL(/\/book$/);
  await tuesdayAt(page, '09:30').click();
  await expect(page.getByLabel('Name', {exact: true})).toHaveValue('Ben Roth');
  await button(page, 'Confirm booking').click();
  await button(page, 'Praxis Nord').click();
  await expect(page).toHaveURL(`/p/${code}`);
  await expect(page.getByText('tomorrow at 09:30').first()).toBeVisible();
});

test('the confirmation follows a move and a cancellation', async ({open, server}) => {
  const {admin, code, addSlots, calendar} = await openCalendar(server);
  const slots = await addSlots();
  const page = await open.phone(`/p/${code}/book`);
  await chooseAndName(page, '09:00', 'Ben Roth');
  await button(page, 'Confirm booking').click();
  await expect(heading(page, 'Appointment booked')).toBeVisible();

  await admin.patch(`/bookings/${(await calendar())[0].booking.id}`, {slotId: slots[2].id});
  await expect(page.getByText('The practice expects Ben Roth on Tuesday, 2 February 2027, 09:30.')).toBeVisible();
  await admin.delete(`/slots/${slots[2].id}/booking`);
  await expect(page.getByText('The practice has cancelled your appointment')).toBeVisible();
  await expect(page.getByText('The practice expects')).toBeHidden();
});
